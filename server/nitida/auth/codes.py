"""Single-use sign-in codes."""

import secrets
from collections.abc import Sequence
from datetime import timedelta

from anyio import to_thread
from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.auth.rate_limits import RESEND_INTERVAL, AttemptKind, clear_attempts, record_attempt
from nitida.clock import get_utc_now
from nitida.errors import ApiError, ErrorCode
from nitida.mail.mailer import Mailer, MailNotSentError
from nitida.mail.messages import build_code_message
from nitida.models import SignInAttemptRecord, SignInCodeRecord, WorkerRecord

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def find_matching_code(code: str, records: Sequence[SignInCodeRecord]) -> SignInCodeRecord | None:
    return next(
        (record for record in records if pbkdf2_sha256.verify(code, record.code_hash)), None
    )


async def find_active_worker(session: AsyncSession, email: str) -> WorkerRecord | None:
    return await session.scalar(
        select(WorkerRecord).where(
            func.lower(func.btrim(WorkerRecord.email)) == email, WorkerRecord.active
        )
    )


async def send_code(session: AsyncSession, mailer: Mailer, *, email: str, client_key: str) -> None:
    attempt = await record_attempt(
        session, AttemptKind.CODE_REQUEST, email=email, client_key=client_key
    )
    worker = await find_active_worker(session, email)
    if worker is None:
        # Only the client's own limit applies: a repeated typo keeps getting the same answer, and a
        # worker who was just added to the roster need not wait.
        attempt.email = ""
        await session.commit()
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "no active worker has this email")

    code = generate_code()
    record = SignInCodeRecord(
        worker_id=worker.id,
        code_hash=await to_thread.run_sync(pbkdf2_sha256.hash, code),
        expires_at=get_utc_now() + CODE_LIFETIME,
    )
    session.add(record)
    await session.commit()

    message = build_code_message(worker, code=code, lifetime=CODE_LIFETIME)
    try:
        await mailer.send_message(message, is_interactive=True)
    except MailNotSentError as error:
        await session.execute(delete(SignInCodeRecord).where(SignInCodeRecord.id == record.id))
        await session.execute(
            delete(SignInAttemptRecord).where(SignInAttemptRecord.id == attempt.id)
        )
        await session.commit()
        raise ApiError(
            ErrorCode.MAIL_NOT_SENT, "the SMTP server did not accept the message"
        ) from error


async def consume_code(
    session: AsyncSession, *, email: str, code: str, client_key: str
) -> WorkerRecord:
    """Return the worker that `code` signs in. The caller commits the code's deletion."""
    await record_attempt(session, AttemptKind.VERIFICATION, email=email, client_key=client_key)
    worker = await find_active_worker(session, email)
    records = [] if worker is None else await lock_unexpired_codes(session, worker)
    usable_records = [record for record in records if record.attempt_count < MAX_ATTEMPTS_PER_CODE]

    matching_record = await to_thread.run_sync(find_matching_code, code, usable_records)
    if worker is not None and matching_record is not None:
        await session.delete(matching_record)
        await clear_attempts(session, email=email, client_key=client_key)
        return worker

    for record in usable_records:
        record.attempt_count += 1
    await session.commit()
    if records and not usable_records:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"attempt_count reached the limit of {MAX_ATTEMPTS_PER_CODE}; request a new code",
            headers={"Retry-After": str(RESEND_INTERVAL.seconds)},
        )
    raise ApiError(ErrorCode.INVALID_CODE, "the code is wrong, used or expired")


async def lock_unexpired_codes(
    session: AsyncSession, worker: WorkerRecord
) -> Sequence[SignInCodeRecord]:
    records = await session.scalars(
        select(SignInCodeRecord)
        .where(SignInCodeRecord.worker_id == worker.id, SignInCodeRecord.expires_at > func.now())
        .order_by(SignInCodeRecord.expires_at.desc())
        .with_for_update()
    )
    return records.all()
