"""Plain ASGI middleware, which costs less per request than `BaseHTTPMiddleware`."""

import logging
import time
from dataclasses import dataclass
from urllib.parse import quote

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nitida.errors import ApiError, ErrorCode
from nitida.photos.images import MAX_FILE_BYTES

logger = logging.getLogger("nitida.requests")

MAX_JSON_BODY_BYTES = 128 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
NO_STORE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


@dataclass
class BodyLimitMiddleware:
    """Refuses an oversized body with a JSON error, where Starlette's limit answers plain text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if scope["path"].endswith("/photos"):
            max_bytes, code = MAX_UPLOAD_BODY_BYTES, ErrorCode.PHOTO_TOO_LARGE
        else:
            max_bytes, code = MAX_JSON_BODY_BYTES, ErrorCode.REQUEST_TOO_LARGE
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise ApiError(code, f"the request body exceeds the limit of {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class NoStoreMiddleware:
    """Keeps every response out of HTTP caches: a phone can be shared between workers."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(NO_STORE_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class RequestLogMiddleware:
    """Logs one line per request, without its query string, headers or body."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "%s %s status=%d duration_ms=%.1f client=%s",
                scope["method"],
                quote(scope["path"]),
                status_code,
                (time.perf_counter() - start_time) * 1000,
                scope["client"][0] if scope.get("client") else "-",
            )
