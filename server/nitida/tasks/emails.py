"""The e-mail for unaccepted tasks, which reaches a phone whose app is suspended."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.database import build_try_lock_statement
from nitida.enums import TaskStatus
from nitida.links.urls import build_task_url
from nitida.mail.mailer import RETRY_DELAY, MailNotSentError
from nitida.mail.messages import TaskLink, build_assignment_message
from nitida.models import AssignmentEmailRecord, PropertyRecord, TaskRecord, WorkerRecord
from nitida.resources import Resources

EMAIL_DELAY = timedelta(minutes=2)
# Assignments that follow each other within BATCH_GAP share one message, unless that would delay the
# first one past MAX_EMAIL_DELAY.
BATCH_GAP = timedelta(seconds=30)
MAX_EMAIL_DELAY = timedelta(minutes=5)

IS_STILL_UNACCEPTED = and_(
    TaskRecord.id == AssignmentEmailRecord.task_id,
    TaskRecord.worker_id == AssignmentEmailRecord.worker_id,
    TaskRecord.status == TaskStatus.ASSIGNED,
)
TASK_AGE = func.now() - TaskRecord.assigned_at
IS_DUE = TASK_AGE >= EMAIL_DELAY
IS_ALMOST_DUE = and_(~IS_DUE, TASK_AGE >= EMAIL_DELAY - BATCH_GAP)

DELETE_OBSOLETE_ROWS = delete(AssignmentEmailRecord).where(
    AssignmentEmailRecord.id.in_(
        select(AssignmentEmailRecord.id)
        .where(~exists().where(IS_STILL_UNACCEPTED))
        .with_for_update(skip_locked=True)
    )
)

SELECT_DUE_WORKERS = (
    select(AssignmentEmailRecord.worker_id)
    .join(TaskRecord, IS_STILL_UNACCEPTED)
    .group_by(AssignmentEmailRecord.worker_id)
    .having(
        func.max(AssignmentEmailRecord.next_attempt_at) <= func.now(),
        func.bool_or(IS_DUE),
        or_(~func.bool_or(IS_ALMOST_DUE), func.max(TASK_AGE) >= MAX_EMAIL_DELAY),
    )
    .order_by(func.max(AssignmentEmailRecord.next_attempt_at))
)


async def send_assignment_emails(resources: Resources) -> None:
    async with resources.database.connect() as connection:
        await connection.execute(DELETE_OBSOLETE_ROWS)
        worker_ids = (await connection.scalars(SELECT_DUE_WORKERS)).all()

    for worker_id in worker_ids:
        async with resources.database.create_session.begin() as session:
            # A lock per worker, since row locks could split one batch between two processes.
            is_claimed = await session.scalar(build_try_lock_statement(f"assignments {worker_id}"))
            if is_claimed and not await send_batch(session, resources, worker_id):
                return


async def send_batch(session: AsyncSession, resources: Resources, worker_id: UUID) -> bool:
    """Send or postpone the worker's due assignments. Return false if the SMTP server is down."""
    worker = await session.get(WorkerRecord, worker_id)
    result = await session.execute(
        select(AssignmentEmailRecord.id, TaskRecord.id, PropertyRecord.name, PropertyRecord.city)
        .join(TaskRecord, IS_STILL_UNACCEPTED)
        .join(PropertyRecord)
        .where(AssignmentEmailRecord.worker_id == worker_id, IS_DUE)
        .order_by(TaskRecord.window_start, TaskRecord.id)
    )
    rows = result.all()
    is_in_batch = AssignmentEmailRecord.id.in_([email_id for email_id, *_ in rows])
    # A task that was reassigned away and back has two rows.
    links_by_task_id = {
        task_id: TaskLink(name, city, build_task_url(resources.settings, task_id))
        for _, task_id, name, city in rows
    }

    if worker and worker.active and links_by_task_id:
        try:
            await resources.mailer.send_message(
                build_assignment_message(worker, list(links_by_task_id.values()))
            )
        except MailNotSentError as error:
            await session.execute(
                update(AssignmentEmailRecord)
                .where(is_in_batch)
                .values(next_attempt_at=func.clock_timestamp() + RETRY_DELAY)
            )
            return not error.is_server_failure
    await session.execute(delete(AssignmentEmailRecord).where(is_in_batch))
    return True
