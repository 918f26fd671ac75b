"""The upload sequence that task photos and report photos share."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from nitida.clock import clamp_client_time
from nitida.database import build_lock_statement
from nitida.errors import ApiError
from nitida.models import PhotoRecord
from nitida.photos.schemas import PhotoForm
from nitida.photos.store import PhotoStore

RecordT = TypeVar("RecordT", bound=PhotoRecord)


async def store_upload(
    session: AsyncSession,
    store: PhotoStore,
    *,
    form: PhotoForm,
    record: RecordT,
    check_upload: Callable[[], Awaitable[RecordT | None]],
) -> tuple[RecordT, bool]:
    """Store the file, then complete and insert `record`. Return the photo and whether it is new.

    `check_upload` locks the photo's parent, and returns the record of a repeated upload or raises a
    refusal. It runs twice, so that no lock or connection is held while the image is processed.
    """
    if existing_record := await check_upload():
        return existing_record, False
    await session.commit()

    photo = await store.save_photo(form.file.file)
    try:
        # The parent's lock does not cover an upload of the same id to another parent.
        await session.execute(build_lock_statement(f"photo {form.id}"))
        existing_record = await check_upload()
    except ApiError:
        await store.delete_photo(photo.storage_path)
        raise
    if existing_record:
        await store.delete_photo(photo.storage_path)
        return existing_record, False

    record.id = form.id
    record.taken_at = clamp_client_time(form.taken_at)
    record.storage_path = photo.storage_path
    record.width = photo.width
    record.height = photo.height
    session.add(record)
    # A commit that raises may still have succeeded, so its files are left to the orphan job.
    await session.commit()
    return record, True
