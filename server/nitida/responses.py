from typing import Any

from fastapi import Response

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


class SerializedJsonResponse(Response):
    """JSON text that PostgreSQL has already serialized."""

    media_type = "application/json"
