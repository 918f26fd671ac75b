"""The steps that every write to a task shares."""

import json
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.enums import TaskStatus
from nitida.errors import ApiError, ErrorCode
from nitida.models import TaskRecord
from nitida.tasks.queries import TaskNotFoundError, fetch_task


async def lock_task(session: AsyncSession, *, worker_id: UUID, task_id: UUID) -> TaskRecord:
    """Lock the worker's task, which serializes its transitions, photos, ticks and grants."""
    task = await session.scalar(
        select(TaskRecord)
        .where(TaskRecord.id == task_id, TaskRecord.worker_id == worker_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if task is None:
        raise TaskNotFoundError(task_id)
    return task


async def build_conflict(
    session: AsyncSession, task: TaskRecord, code: ErrorCode, message: str
) -> ApiError:
    """Build a 409 whose body is a `TaskConflict`."""
    document = await fetch_task(session, worker_id=task.worker_id, task_id=task.id)
    return ApiError(code, message, fields={"task": json.loads(document)})


async def require_status(
    session: AsyncSession, task: TaskRecord, allowed_statuses: Collection[TaskStatus]
) -> None:
    if task.status not in allowed_statuses:
        message = f'status="{task.status}", expected one of: {", ".join(allowed_statuses)}'
        raise await build_conflict(session, task, ErrorCode.WRONG_TASK_STATUS, message)


async def commit_task(session: AsyncSession, task: TaskRecord) -> str:
    """Commit, and return the task's JSON as it was while the lock was still held."""
    await session.flush()
    document = await fetch_task(session, worker_id=task.worker_id, task_id=task.id)
    await session.commit()
    return document
