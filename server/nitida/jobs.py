"""Scheduled work. Every process runs every job, so each job is safe to run concurrently."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from nitida.clock import get_utc_now
from nitida.database import UNAVAILABLE_ERRORS
from nitida.photos.orphans import remove_orphaned_files
from nitida.reports.emails import send_report_emails
from nitida.resources import Resources
from nitida.retention import delete_expired_rows, expire_access_grants
from nitida.tasks.emails import send_assignment_emails

logger = logging.getLogger(__name__)

Job = Callable[[Resources], Awaitable[None]]

SHUTDOWN_TIMEOUT_SECONDS = 15


def get_job_intervals(resources: Resources) -> dict[Job, timedelta]:
    email_interval = timedelta(seconds=resources.settings.email_poll_seconds)
    return {
        send_assignment_emails: email_interval,
        send_report_emails: email_interval,
        expire_access_grants: timedelta(minutes=1),
        delete_expired_rows: timedelta(minutes=10),
        remove_orphaned_files: timedelta(days=1),
    }


@asynccontextmanager
async def run_jobs(resources: Resources) -> AsyncIterator[None]:
    """Run each job at once and then at its interval, for as long as the context is open."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.ensure_future(job(resources))
        running_tasks.add(task)
        try:
            await task
        except UNAVAILABLE_ERRORS:
            logger.warning("job %s skipped: database unavailable", job.__name__)
        finally:
            running_tasks.discard(task)

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in get_job_intervals(resources).items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_utc_now(),
        )
    scheduler.start()
    try:
        yield
    finally:
        # APScheduler cancels running jobs. An e-mail cancelled between delivery and commit would
        # be sent twice, so they get time to finish first.
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
