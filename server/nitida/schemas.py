"""The base class and field types of every request and response body."""

from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, WithJsonSchema
from pydantic.alias_generators import to_camel

# Declared without `format: uuid`, because generated clients then check the RFC 9562 version bits,
# while PostgreSQL accepts any 128-bit value from the back office.
ResponseId = Annotated[UUID, WithJsonSchema({"type": "string"})]


class ApiModel(BaseModel):
    """A body with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )
