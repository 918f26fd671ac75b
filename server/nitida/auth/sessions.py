"""A session is one sign-in. Every token renewed from it is revoked with it."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.auth.tokens import Identity, UnauthorizedError, encode_token
from nitida.clock import get_utc_now
from nitida.database import Database
from nitida.models import AuthSessionRecord, WorkerRecord
from nitida.settings import Settings

TOKEN_LIFETIME = timedelta(days=30)

SELECT_ACTIVE_SESSION = (
    select(AuthSessionRecord.id)
    .join(WorkerRecord)
    .where(
        AuthSessionRecord.id == bindparam("session_id"),
        AuthSessionRecord.expires_at > func.now(),
        WorkerRecord.active,
    )
)


async def require_active_session(database: Database, identity: Identity) -> None:
    async with database.connect() as connection:
        row_id = await connection.scalar(SELECT_ACTIVE_SESSION, {"session_id": identity.session_id})
    if row_id is None:
        raise UnauthorizedError("the session has ended or the worker is inactive")


async def create_session(session: AsyncSession, settings: Settings, *, worker_id: UUID) -> str:
    """Commit a new session and return its first token."""
    identity = Identity(worker_id=worker_id, session_id=uuid4())
    expires_at = get_utc_now() + TOKEN_LIFETIME
    session.add(
        AuthSessionRecord(id=identity.session_id, worker_id=worker_id, expires_at=expires_at)
    )
    await session.commit()
    return encode_token(identity, settings, expires_at=expires_at)


async def renew_session(session: AsyncSession, settings: Settings, identity: Identity) -> str:
    expires_at = get_utc_now() + TOKEN_LIFETIME
    await session.execute(
        update(AuthSessionRecord)
        .where(AuthSessionRecord.id == identity.session_id)
        .values(expires_at=expires_at)
    )
    await session.commit()
    return encode_token(identity, settings, expires_at=expires_at)


async def revoke_session(session: AsyncSession, identity: Identity) -> None:
    await session.execute(
        delete(AuthSessionRecord).where(AuthSessionRecord.id == identity.session_id)
    )
    await session.commit()
