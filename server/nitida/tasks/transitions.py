from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.checklists.service import count_unticked_required_items, select_required_item_ids
from nitida.clock import clamp_client_time
from nitida.enums import PhotoKind, TransitionAction
from nitida.errors import ErrorCode
from nitida.models import TaskPhotoRecord, TaskRecord
from nitida.tasks.rules import get_next_status, is_start_allowed
from nitida.tasks.schemas import TransitionRequest
from nitida.tasks.service import build_conflict, commit_task, lock_task


async def apply_transition(
    session: AsyncSession, *, worker_id: UUID, task_id: UUID, request: TransitionRequest
) -> str:
    """Return the JSON of the updated task, or raise a 409 with the current one."""
    task = await lock_task(session, worker_id=worker_id, task_id=task_id)
    next_status = get_next_status(task.status, request.action)
    if next_status is None:
        message = f'action="{request.action}" is not allowed from status="{task.status}"'
        raise await build_conflict(session, task, ErrorCode.INVALID_TRANSITION, message)

    previous_at = task.started_at or task.accepted_at or task.assigned_at
    at = clamp_client_time(request.at, earliest=previous_at)
    match request.action:
        case TransitionAction.ACCEPT:
            task.accepted_at = at
        case TransitionAction.START:
            await require_start_allowed(session, task, at)
            task.required_item_ids = await select_required_item_ids(
                session, task, held_item_ids=request.required_item_ids, started_at=at
            )
            task.started_at = at
        case TransitionAction.COMPLETE:
            await require_both_photo_kinds(session, task)
            await require_checklist_complete(session, task)
            task.completed_at = at
    task.status = next_status
    return await commit_task(session, task)


async def require_start_allowed(session: AsyncSession, task: TaskRecord, at: datetime) -> None:
    if not is_start_allowed(at, window_start=task.window_start):
        message = (
            f"at={at.isoformat()} is more than 60 minutes before "
            f"window_start={task.window_start.isoformat()}"
        )
        raise await build_conflict(session, task, ErrorCode.START_TOO_EARLY, message)


async def require_both_photo_kinds(session: AsyncSession, task: TaskRecord) -> None:
    stored_kinds = await session.scalars(
        select(TaskPhotoRecord.kind).where(
            TaskPhotoRecord.task_id == task.id, TaskPhotoRecord.worker_id == task.worker_id
        )
    )
    if missing_kinds := set(PhotoKind) - set(stored_kinds):
        message = f"completion needs a photo of kind: {', '.join(sorted(missing_kinds))}"
        raise await build_conflict(session, task, ErrorCode.PHOTOS_MISSING, message)


async def require_checklist_complete(session: AsyncSession, task: TaskRecord) -> None:
    if unticked_count := await count_unticked_required_items(session, task):
        message = f"completion needs every required item ticked; unticked_count={unticked_count}"
        raise await build_conflict(session, task, ErrorCode.CHECKLIST_INCOMPLETE, message)
