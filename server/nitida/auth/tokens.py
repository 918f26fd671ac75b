from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt

from nitida.errors import ApiError, ErrorCode
from nitida.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    worker_id: UUID
    session_id: UUID


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, message, headers={"WWW-Authenticate": "Bearer"})


def encode_token(identity: Identity, settings: Settings, *, expires_at: datetime) -> str:
    claims = {"sub": str(identity.worker_id), "sid": str(identity.session_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, settings: Settings) -> Identity:
    """Check the signature and expiry. `require_active_session` checks revocation."""
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("the token is malformed, expired or wrongly signed") from None
    return Identity(worker_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
