"""Error codes, and the exception that carries one to the client."""

from enum import StrEnum
from typing import Any

from starlette.exceptions import HTTPException

from nitida.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_NOT_FOUND = "account_not_found"
    INVALID_CODE = "invalid_code"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    RATE_LIMITED = "rate_limited"
    MAIL_NOT_SENT = "mail_not_sent"
    TASK_NOT_FOUND = "task_not_found"
    PHOTO_NOT_FOUND = "photo_not_found"
    REPORT_NOT_FOUND = "report_not_found"
    ROUTE_NOT_FOUND = "route_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    ID_CONFLICT = "id_conflict"
    INVALID_TRANSITION = "invalid_transition"
    START_TOO_EARLY = "start_too_early"
    PHOTOS_MISSING = "photos_missing"
    CHECKLIST_INCOMPLETE = "checklist_incomplete"
    WRONG_TASK_STATUS = "wrong_task_status"
    PHOTO_LIMIT_REACHED = "photo_limit_reached"
    PHOTO_EMPTY = "photo_empty"
    PHOTO_INVALID = "photo_invalid"
    PHOTO_TOO_LARGE = "photo_too_large"
    STORAGE_FULL = "storage_full"
    TOO_FAR = "too_far"
    LOCATION_IMPRECISE = "location_imprecise"
    SECRET_NOT_FOUND = "secret_not_found"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


HTTP_STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.TOO_FAR: 403,
    ErrorCode.LOCATION_IMPRECISE: 403,
    ErrorCode.ACCOUNT_NOT_FOUND: 404,
    ErrorCode.TASK_NOT_FOUND: 404,
    ErrorCode.PHOTO_NOT_FOUND: 404,
    ErrorCode.REPORT_NOT_FOUND: 404,
    ErrorCode.ROUTE_NOT_FOUND: 404,
    ErrorCode.SECRET_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.INVALID_TRANSITION: 409,
    ErrorCode.START_TOO_EARLY: 409,
    ErrorCode.PHOTOS_MISSING: 409,
    ErrorCode.CHECKLIST_INCOMPLETE: 409,
    ErrorCode.WRONG_TASK_STATUS: 409,
    ErrorCode.PHOTO_LIMIT_REACHED: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.PHOTO_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.PHOTO_EMPTY: 422,
    ErrorCode.PHOTO_INVALID: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_NOT_SENT: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_FULL: 507,
}


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str


class ApiError(HTTPException):
    """A refusal. `fields` are added to the JSON body beside `code` and `message`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(HTTP_STATUS_BY_CODE[code], message, headers)
        self.code = code
        self.body = {"code": code, "message": message, **(fields or {})}


def describe_errors(
    *status_codes: int, model: type[ErrorBody] = ErrorBody
) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` entries for refusals that have the body `model`."""
    return {status_code: {"model": model} for status_code in status_codes}
