"""Sends each problem report to the coordinator, with its photos attached."""

import logging
from datetime import timedelta

from anyio import to_thread
from sqlalchemy import case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.clock import get_utc_now
from nitida.enums import PhotoSize
from nitida.mail.mailer import RETRY_DELAY, MailNotSentError
from nitida.mail.messages import build_report_message
from nitida.models import (
    ProblemReportRecord,
    PropertyRecord,
    ReportEmailRecord,
    ReportPhotoRecord,
    WorkerRecord,
)
from nitida.photos.store import PhotoStore
from nitida.resources import Resources

logger = logging.getLogger(__name__)

# How long a message waits for the photos that the phone announced.
PHOTO_TIMEOUT = timedelta(minutes=10)
URGENT_PHOTO_TIMEOUT = timedelta(minutes=1)

UPLOADED_PHOTO_COUNT = (
    select(func.count())
    .where(ReportPhotoRecord.report_id == ProblemReportRecord.id)
    .scalar_subquery()
)

CLAIM_NEXT_EMAIL = (
    select(ReportEmailRecord)
    .join(ProblemReportRecord)
    .where(
        ReportEmailRecord.next_attempt_at <= func.now(),
        or_(
            ProblemReportRecord.photo_count <= UPLOADED_PHOTO_COUNT,
            func.now() - ProblemReportRecord.received_at
            >= case((ProblemReportRecord.urgent, URGENT_PHOTO_TIMEOUT), else_=PHOTO_TIMEOUT),
        ),
    )
    .order_by(ReportEmailRecord.next_attempt_at)
    .limit(1)
    .with_for_update(of=ReportEmailRecord, skip_locked=True)
)


async def send_report_emails(resources: Resources) -> None:
    """Send one message per transaction, until none is due or the SMTP server is down."""
    recipient = resources.settings.coordinator_email
    while recipient is not None:
        async with resources.database.create_session.begin() as session:
            email = await session.scalar(CLAIM_NEXT_EMAIL)
            if email is None:
                return
            try:
                await send_report(session, resources, email, recipient)
            except MailNotSentError as error:
                email.next_attempt_at = get_utc_now() + RETRY_DELAY
                if error.is_server_failure:
                    return
            else:
                await session.delete(email)


async def send_report(
    session: AsyncSession, resources: Resources, email: ReportEmailRecord, recipient: str
) -> None:
    report = await session.get_one(ProblemReportRecord, email.report_id)
    worker = await session.get_one(WorkerRecord, report.worker_id)
    property_record = await session.get(PropertyRecord, report.property_id)

    async def send_with_photos(size: PhotoSize) -> None:
        message = build_report_message(
            report,
            recipient=recipient,
            locale=resources.settings.coordinator_locale,
            worker=worker,
            property_record=property_record,
            photos=await to_thread.run_sync(read_photos, resources.photo_store, report, size),
        )
        await resources.mailer.send_message(message)

    try:
        await send_with_photos(PhotoSize.FULL)
    except MailNotSentError as error:
        if not error.is_size_exceeded:
            raise
        await send_with_photos(PhotoSize.THUMBNAIL)


def read_photos(store: PhotoStore, report: ProblemReportRecord, size: PhotoSize) -> list[bytes]:
    """Skip unreadable files. The message states how many photos are missing from it."""
    photos = []
    for photo in report.photos:
        try:
            photos.append(store.get_file_path(photo.storage_path, size).read_bytes())
        except OSError as error:
            logger.error("a photo of report id=%s is unreadable: %s", report.id, error)
    return photos
