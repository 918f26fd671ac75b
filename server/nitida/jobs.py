"""Scheduled work. Every process runs every job, so each job is safe to run concurrently."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

import anyio
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from nitida.database import UNAVAILABLE_ERRORS
from nitida.photos.orphans import remove_orphaned_files
from nitida.reports.emails import send_report_emails
from nitida.resources import Resources
from nitida.retention import delete_expired_rows, expire_access_grants
from nitida.settings import Settings
from nitida.tasks.emails import send_assignment_emails

logger = logging.getLogger(__name__)

Job = Callable[[Resources], Awaitable[None]]

SHUTDOWN_TIMEOUT_SECONDS = 15


def build_schedule(settings: Settings) -> dict[Job, BaseTrigger]:
    email_trigger = IntervalTrigger(seconds=settings.email_poll_seconds, timezone=UTC)
    minute_trigger = IntervalTrigger(minutes=1, timezone=UTC)
    return {
        send_assignment_emails: email_trigger,
        send_report_emails: email_trigger,
        expire_access_grants: minute_trigger,
        delete_expired_rows: minute_trigger,
        remove_orphaned_files: CronTrigger(hour=2, timezone=UTC),
    }


@asynccontextmanager
async def run_jobs(resources: Resources) -> AsyncIterator[None]:
    """Run the jobs on their schedule for as long as the context is open."""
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
    for job, trigger in build_schedule(resources.settings).items():
        scheduler.add_job(run_job, trigger, args=[job], name=job.__name__)
    scheduler.start()
    try:
        yield
    finally:
        # APScheduler cancels running jobs. An e-mail cancelled between delivery and commit would
        # be sent twice, so they get time to finish first, also inside a cancelled task group.
        scheduler.pause()
        if running_tasks:
            with anyio.CancelScope(shield=True):
                await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
