"""Jobs that expire old rows. Reads check expiry themselves, so a late run changes no answer."""

from datetime import timedelta

from sqlalchemy import delete, func, select, update

from nitida.auth.rate_limits import RATE_WINDOW
from nitida.models import (
    AccessGrantRecord,
    AuthSessionRecord,
    SignInAttemptRecord,
    SignInCodeRecord,
    TaskCancellationRecord,
)
from nitida.resources import Resources

CANCELLATION_RETENTION = timedelta(days=30)


async def expire_access_grants(resources: Resources) -> None:
    """Mark grants past `expires_at` inactive. The rows remain as the audit trail."""
    expired_ids = (
        select(AccessGrantRecord.id)
        .where(AccessGrantRecord.active, AccessGrantRecord.expires_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    async with resources.database.connect() as connection:
        await connection.execute(
            update(AccessGrantRecord)
            .where(AccessGrantRecord.id.in_(expired_ids))
            .values(active=False)
        )


async def delete_expired_rows(resources: Resources) -> None:
    now = func.now()
    statements = (
        delete(SignInAttemptRecord).where(SignInAttemptRecord.created_at <= now - RATE_WINDOW),
        delete(SignInCodeRecord).where(SignInCodeRecord.expires_at <= now),
        delete(AuthSessionRecord).where(AuthSessionRecord.expires_at <= now),
        delete(TaskCancellationRecord).where(
            TaskCancellationRecord.cancelled_at <= now - CANCELLATION_RETENTION
        ),
    )
    async with resources.database.connect() as connection:
        for statement in statements:
            await connection.execute(statement)
