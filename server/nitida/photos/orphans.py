"""Removes photo files that have had no record for 30 days."""

import logging
from datetime import timedelta

from sqlalchemy import ARRAY, Text, all_, any_, delete, func, literal, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nitida.database import build_try_lock_statement
from nitida.models import OrphanedFileRecord, ReportPhotoRecord, TaskPhotoRecord
from nitida.photos.store import PhotoStore
from nitida.resources import Resources

logger = logging.getLogger(__name__)

# Counted from detection and not from the file's age, so that the photos of a task deleted by
# mistake, or of a server pointed at the wrong database, can still be recovered.
ORPHAN_RETENTION = timedelta(days=30)


async def remove_orphaned_files(resources: Resources) -> None:
    for shard_name in await resources.photo_store.list_shard_names():
        async with resources.database.create_session.begin() as session:
            if await session.scalar(build_try_lock_statement(f"orphaned files {shard_name}")):
                await clean_shard(session, resources.photo_store, shard_name)


async def clean_shard(session: AsyncSession, store: PhotoStore, shard_name: str) -> None:
    stored_paths = await store.list_storage_paths(shard_name)
    stored_path_array = literal(list(stored_paths), ARRAY(Text))
    recorded_paths = await session.scalars(
        union(
            *(
                select(model.storage_path).where(model.storage_path == any_(stored_path_array))
                for model in (TaskPhotoRecord, ReportPhotoRecord)
            )
        )
    )
    orphan_array = literal(list(stored_paths - set(recorded_paths)), ARRAY(Text))
    is_orphaned = OrphanedFileRecord.storage_path == any_(orphan_array)

    await session.execute(
        delete(OrphanedFileRecord).where(
            OrphanedFileRecord.storage_path.startswith(f"{shard_name}/"),
            OrphanedFileRecord.storage_path != all_(orphan_array),
        )
    )
    await session.execute(
        insert(OrphanedFileRecord)
        .from_select(["storage_path"], select(func.unnest(orphan_array)))
        .on_conflict_do_nothing()
    )
    expired_paths = await session.scalars(
        delete(OrphanedFileRecord)
        .where(is_orphaned, OrphanedFileRecord.detected_at <= func.now() - ORPHAN_RETENTION)
        .returning(OrphanedFileRecord.storage_path)
    )
    for storage_path in expired_paths.all():
        await store.delete_photo(storage_path)
        logger.info("removed orphaned photo storage_path=%s", storage_path)
