"""Sign-in rate limits. The counters are rows, so they hold across processes."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from fastapi import Request
from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.clock import get_utc_now
from nitida.database import build_lock_statement
from nitida.errors import ApiError, ErrorCode
from nitida.models import SignInAttemptRecord

RATE_WINDOW = timedelta(hours=1)
RESEND_INTERVAL = timedelta(seconds=30)


class AttemptKind(StrEnum):
    CODE_REQUEST = "code_request"
    VERIFICATION = "verification"


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta = RATE_WINDOW
    is_per_email: bool = False
    is_per_client: bool = False


# The limits per address and client pair are the lowest, so that one client cannot exhaust a
# worker's allowance. The limits per client leave room for a whole team on one office network.
RATE_LIMITS = {
    AttemptKind.CODE_REQUEST: (
        RateLimit(1, RESEND_INTERVAL, is_per_email=True, is_per_client=True),
        RateLimit(5, is_per_email=True, is_per_client=True),
        RateLimit(20, is_per_email=True),
        RateLimit(200, is_per_client=True),
    ),
    AttemptKind.VERIFICATION: (
        RateLimit(15, is_per_email=True, is_per_client=True),
        RateLimit(500, is_per_client=True),
    ),
}


def get_client_key(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64. uvicorn resolves X-Forwarded-For."""
    try:
        address = ipaddress.ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, ipaddress.IPv6Address):
        return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
    return str(address)


async def record_attempt(
    session: AsyncSession, kind: AttemptKind, *, email: str, client_key: str
) -> SignInAttemptRecord:
    """Count one attempt, or raise 429. `email` stays locked until the transaction ends."""
    await session.execute(build_lock_statement(f"sign-in client {client_key}"))
    await session.execute(build_lock_statement(f"sign-in email {email}"))
    now = get_utc_now()
    rows = await session.scalars(
        select(SignInAttemptRecord)
        .where(
            SignInAttemptRecord.kind == kind,
            SignInAttemptRecord.created_at > now - RATE_WINDOW,
            or_(SignInAttemptRecord.email == email, SignInAttemptRecord.client_key == client_key),
        )
        .order_by(SignInAttemptRecord.created_at.desc())
    )
    recent_attempts = rows.all()

    retry_at = now
    for limit in RATE_LIMITS[kind]:
        counted_times = [
            attempt.created_at
            for attempt in recent_attempts
            if (not limit.is_per_email or attempt.email == email)
            and (not limit.is_per_client or attempt.client_key == client_key)
        ]
        if len(counted_times) >= limit.max_count:
            retry_at = max(retry_at, counted_times[limit.max_count - 1] + limit.window)
    if retry_at > now:
        retry_seconds = math.ceil((retry_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f'the limit for kind="{kind}" is reached; retry in {retry_seconds} s',
            headers={"Retry-After": str(retry_seconds)},
        )

    attempt = SignInAttemptRecord(kind=kind, email=email, client_key=client_key, created_at=now)
    session.add(attempt)
    return attempt


async def clear_attempts(session: AsyncSession, *, email: str, client_key: str) -> None:
    """Reset the counters of a client that has proved it can read the mailbox."""
    await session.execute(
        delete(SignInAttemptRecord).where(
            SignInAttemptRecord.email == email, SignInAttemptRecord.client_key == client_key
        )
    )
