from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nitida.enums import Locale
from nitida.models import WorkerRecord
from nitida.workers.schemas import Worker

# A reinstalled app cannot unregister its previous id, so only the latest ids are kept.
MAX_DEVICES_PER_WORKER = 20


async def lock_worker(session: AsyncSession, worker_id: UUID) -> WorkerRecord:
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the worker.
    return await session.get_one(WorkerRecord, worker_id, with_for_update={"key_share": True})


def exclude_device(worker: WorkerRecord, device_id: str) -> list[str]:
    return [other_id for other_id in worker.push_device_ids if other_id != device_id]


async def get_worker(session: AsyncSession, *, worker_id: UUID) -> Worker:
    return Worker.model_validate(await session.get_one(WorkerRecord, worker_id))


async def set_locale(session: AsyncSession, *, worker_id: UUID, locale: Locale) -> Worker:
    worker = await lock_worker(session, worker_id)
    worker.locale = locale
    await session.commit()
    return Worker.model_validate(worker)


async def add_device(session: AsyncSession, *, worker_id: UUID, device_id: str) -> None:
    worker = await lock_worker(session, worker_id)
    device_ids = [*exclude_device(worker, device_id), device_id]
    worker.push_device_ids = device_ids[-MAX_DEVICES_PER_WORKER:]
    await session.commit()


async def remove_device(session: AsyncSession, *, worker_id: UUID, device_id: str) -> None:
    worker = await lock_worker(session, worker_id)
    worker.push_device_ids = exclude_device(worker, device_id)
    await session.commit()
