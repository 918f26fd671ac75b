from typing import Annotated

from fastapi import APIRouter, Path

from nitida.auth.dependencies import CurrentIdentity
from nitida.dependencies import DatabaseSession, ReadSession
from nitida.errors import describe_errors
from nitida.workers import service
from nitida.workers.schemas import Worker, WorkerUpdate

router = APIRouter(prefix="/me", tags=["workers"], responses=describe_errors(401))

DeviceId = Annotated[str, Path(pattern=r"^[A-Za-z0-9._:-]{1,128}$")]


@router.get("")
async def get_worker(identity: CurrentIdentity, session: ReadSession) -> Worker:
    return await service.get_worker(session, worker_id=identity.worker_id)


@router.patch("")
async def update_worker(
    body: WorkerUpdate, identity: CurrentIdentity, session: DatabaseSession
) -> Worker:
    return await service.set_locale(session, worker_id=identity.worker_id, locale=body.locale)


@router.put("/devices/{device_id}", status_code=204)
async def register_device(
    device_id: DeviceId, identity: CurrentIdentity, session: DatabaseSession
) -> None:
    await service.add_device(session, worker_id=identity.worker_id, device_id=device_id)


@router.delete("/devices/{device_id}", status_code=204)
async def unregister_device(
    device_id: DeviceId, identity: CurrentIdentity, session: DatabaseSession
) -> None:
    await service.remove_device(session, worker_id=identity.worker_id, device_id=device_id)
