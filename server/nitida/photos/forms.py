"""Multipart parsing inside the endpoint.

FastAPI parses a declared form before it resolves dependencies, so it would spool a whole upload
from an unauthenticated client.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData

from nitida.errors import ApiError, ErrorCode
from nitida.photos.schemas import PhotoForm

FormT = TypeVar("FormT", bound=PhotoForm)

MAX_FIELD_COUNT = 10
MAX_FIELD_BYTES = 1024


@asynccontextmanager
async def read_form(request: Request, form_class: type[FormT]) -> AsyncIterator[FormT]:
    """Yield the validated form, and close its temporary file afterwards."""
    try:
        fields = await request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
        )
    except UnicodeError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "the form's charset is unusable") from error
    try:
        yield validate_form(fields, form_class)
    finally:
        await fields.close()


def validate_form(fields: FormData, form_class: type[FormT]) -> FormT:
    try:
        return form_class.model_validate(dict(fields))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def describe_form(form_class: type[PhotoForm]) -> dict[str, Any]:
    """Build the OpenAPI request body of an endpoint that calls `read_form`."""
    schema = form_class.model_json_schema(ref_template="#/components/schemas/{model}")
    # The referenced enumerations are already components, through the response models.
    schema.pop("$defs", None)
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}
