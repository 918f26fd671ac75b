"""Turns every exception into a JSON body with `code` and `message`."""

import errno
import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from nitida.database import UNAVAILABLE_ERRORS
from nitida.errors import ApiError, ErrorCode
from nitida.middleware import NO_STORE_HEADERS

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {404: ErrorCode.ROUTE_NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
MAX_REPORTED_ISSUES = 5


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, error.detail, headers=dict(error.headers or {}))
    if isinstance(error, RequestValidationError):
        # The input values are left out, since they can hold a sign-in code.
        issues = [
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
            for issue in error.errors()[:MAX_REPORTED_ISSUES]
        ]
        return ApiError(ErrorCode.INVALID_REQUEST, "; ".join(issues))
    if isinstance(error, ClientDisconnect):
        return ApiError(ErrorCode.INVALID_REQUEST, "the client disconnected during the request")
    if isinstance(error, UNAVAILABLE_ERRORS):
        logger.warning("database unavailable: %s", str(error).partition("\n")[0])
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unreachable or busy")
    if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
        return ApiError(ErrorCode.STORAGE_FULL, "the server has no disk space for the photo")
    return ApiError(ErrorCode.INTERNAL_ERROR, "the request failed; see the server log")


async def send_error(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    # Starlette sends the response to an unexpected exception from outside NoStoreMiddleware.
    headers = {**NO_STORE_HEADERS, **(api_error.headers or {})}
    return JSONResponse(api_error.body, api_error.status_code, headers)


async def log_and_send_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("file operation failed", exc_info=error)
    return await send_error(request, error)


def add_error_handlers(app: FastAPI) -> None:
    expected_errors = (HTTPException, RequestValidationError, ClientDisconnect, *UNAVAILABLE_ERRORS)
    for error_class in expected_errors:
        app.add_exception_handler(error_class, send_error)
    app.add_exception_handler(OSError, log_and_send_error)
    # Starlette re-raises after this handler, and uvicorn logs the traceback.
    app.add_exception_handler(Exception, send_error)
