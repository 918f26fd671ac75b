import logging
from datetime import datetime
from io import BytesIO
from uuid import UUID

from sqlalchemy import delete, exists, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.checklists.schemas import ChecklistTickRequest
from nitida.clock import clamp_client_time
from nitida.enums import PhotoSize, TaskStatus
from nitida.errors import ApiError, ErrorCode
from nitida.models import ChecklistItemRecord, ChecklistTickRecord, TaskRecord
from nitida.photos.images import ImageProcessor
from nitida.tasks.service import commit_task, lock_task, require_status

logger = logging.getLogger(__name__)

COUNT_UNTICKED_REQUIRED_ITEMS = text("""
    SELECT count(*)
    FROM tasks, get_live_checklist(tasks.id, tasks.property_id, tasks.required_item_ids) AS item
    WHERE tasks.id = :task_id AND item.required AND item.checked_at IS NULL
""")


async def select_required_item_ids(
    session: AsyncSession,
    task: TaskRecord,
    *,
    held_item_ids: list[UUID] | None,
    started_at: datetime,
) -> list[UUID]:
    """Return the required items that the phone held at Start, or else those that existed then."""
    item_ids = await session.scalars(
        select(ChecklistItemRecord.id).where(
            ChecklistItemRecord.property_id == task.property_id,
            ChecklistItemRecord.required,
            ChecklistItemRecord.created_at <= started_at
            if held_item_ids is None
            else ChecklistItemRecord.id.in_(held_item_ids),
        )
    )
    return list(item_ids)


async def count_unticked_required_items(session: AsyncSession, task: TaskRecord) -> int:
    item_count: int = await session.scalar(COUNT_UNTICKED_REQUIRED_ITEMS, {"task_id": task.id})
    return item_count


async def set_tick(
    session: AsyncSession,
    *,
    worker_id: UUID,
    task_id: UUID,
    item_id: UUID,
    request: ChecklistTickRequest,
) -> str:
    """Return the JSON of the updated task. A repeated tick keeps its first time."""
    task = await lock_task(session, worker_id=worker_id, task_id=task_id)
    await require_status(session, task, [TaskStatus.IN_PROGRESS])
    item = await session.get(ChecklistItemRecord, item_id)
    if not request.checked:
        await session.execute(
            delete(ChecklistTickRecord).filter_by(task_id=task_id, item_id=item_id)
        )
    elif item is not None and item.property_id == task.property_id:
        checked_at = clamp_client_time(request.at, earliest=task.started_at)
        await session.execute(
            insert(ChecklistTickRecord)
            .values(task_id=task_id, item_id=item_id, checked_at=checked_at)
            .on_conflict_do_nothing()
        )
    return await commit_task(session, task)


async def render_reference_photo(
    session: AsyncSession,
    image_processor: ImageProcessor,
    *,
    worker_id: UUID,
    item_id: UUID,
    size: PhotoSize,
) -> bytes:
    has_task_at_property = exists().where(
        TaskRecord.property_id == ChecklistItemRecord.property_id,
        TaskRecord.worker_id == worker_id,
        # Older tasks show no reference photo, and searching them slows down as the history grows.
        func.is_task_synced(TaskRecord.completed_at),
    )
    async with image_processor.buffer_semaphore:
        content = await session.scalar(
            select(ChecklistItemRecord.reference_photo).where(
                ChecklistItemRecord.id == item_id, has_task_at_property
            )
        )
        await session.close()
        if content is None:
            message = f"this worker has no reference photo for item_id={item_id}"
            raise ApiError(ErrorCode.PHOTO_NOT_FOUND, message)
        try:
            image = await image_processor.normalize_image(BytesIO(content))
        except ApiError as error:
            message = f"reference_photo of item_id={item_id} is unusable: {error.detail}"
            logger.warning(message)
            raise ApiError(ErrorCode.PHOTO_NOT_FOUND, message) from error
    return image.jpeg_by_size[size]
