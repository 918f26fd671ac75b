from uuid import UUID

from sqlalchemy import delete, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.errors import ApiError, ErrorCode
from nitida.models import ProblemReportRecord, ReportPhotoRecord, TaskPhotoRecord, TaskRecord
from nitida.photos.schemas import TaskPhotoForm
from nitida.photos.store import PhotoStore
from nitida.photos.uploads import store_upload
from nitida.tasks.rules import UNFINISHED_STATUSES, WORKING_STATUSES
from nitida.tasks.service import build_conflict, lock_task, require_status

MAX_PHOTOS_PER_KIND = 30


class PhotoNotFoundError(ApiError):
    def __init__(self, photo_id: UUID) -> None:
        super().__init__(ErrorCode.PHOTO_NOT_FOUND, f"this worker has no photo with id={photo_id}")


async def add_task_photo(
    session: AsyncSession, store: PhotoStore, *, worker_id: UUID, task_id: UUID, form: TaskPhotoForm
) -> tuple[TaskPhotoRecord, bool]:
    async def check_upload() -> TaskPhotoRecord | None:
        task = await lock_task(session, worker_id=worker_id, task_id=task_id)
        if photo := await session.get(TaskPhotoRecord, form.id):
            if (photo.task_id, photo.worker_id) == (task_id, worker_id):
                return photo
            message = f"photo id={form.id} belongs to another task or worker"
            raise await build_conflict(session, task, ErrorCode.ID_CONFLICT, message)

        await require_status(session, task, WORKING_STATUSES)
        photo_count = await session.scalar(
            select(func.count())
            .select_from(TaskPhotoRecord)
            .filter_by(task_id=task_id, worker_id=worker_id, kind=form.kind)
        )
        if photo_count and photo_count >= MAX_PHOTOS_PER_KIND:
            message = (
                f"photo_count={photo_count} reached the limit of {MAX_PHOTOS_PER_KIND} "
                f'for kind="{form.kind}"'
            )
            raise await build_conflict(session, task, ErrorCode.PHOTO_LIMIT_REACHED, message)
        return None

    record = TaskPhotoRecord(task_id=task_id, worker_id=worker_id, kind=form.kind)
    return await store_upload(session, store, form=form, record=record, check_upload=check_upload)


async def get_storage_path(session: AsyncSession, *, worker_id: UUID, photo_id: UUID) -> str:
    """Find a photo that the worker took, on a task that is still theirs or on their report."""
    task_photo = (
        select(TaskPhotoRecord.storage_path)
        .join(TaskRecord)
        .where(
            TaskPhotoRecord.id == photo_id,
            TaskPhotoRecord.worker_id == worker_id,
            TaskRecord.worker_id == worker_id,
        )
    )
    report_photo = (
        select(ReportPhotoRecord.storage_path)
        .join(ProblemReportRecord)
        .where(ReportPhotoRecord.id == photo_id, ProblemReportRecord.worker_id == worker_id)
    )
    storage_path: str | None = await session.scalar(union_all(task_photo, report_photo))
    if storage_path is None:
        raise PhotoNotFoundError(photo_id)
    return storage_path


async def delete_task_photo(session: AsyncSession, *, worker_id: UUID, photo_id: UUID) -> None:
    """Delete the record. The orphan job removes the files, so an earlier backup stays whole."""
    photo = await session.get(TaskPhotoRecord, photo_id)
    if photo is None or photo.worker_id != worker_id:
        raise PhotoNotFoundError(photo_id)
    task = await lock_task(session, worker_id=worker_id, task_id=photo.task_id)
    await require_status(session, task, UNFINISHED_STATUSES)
    await session.execute(delete(TaskPhotoRecord).filter_by(id=photo_id))
    await session.commit()
