from uuid import UUID

from fastapi import APIRouter

from nitida.access import service
from nitida.access.schemas import AccessDetails, AccessRefusal, AccessRequest
from nitida.auth.dependencies import CurrentIdentity
from nitida.dependencies import DatabaseSession
from nitida.errors import describe_errors
from nitida.tasks.schemas import TaskConflict

router = APIRouter(tags=["access"], responses=describe_errors(401, 404))


@router.post(
    "/tasks/{task_id}/access",
    responses=describe_errors(403, model=AccessRefusal) | describe_errors(409, model=TaskConflict),
)
async def request_access(
    task_id: UUID, body: AccessRequest, identity: CurrentIdentity, session: DatabaseSession
) -> AccessDetails:
    """Check the worker's position, record a 4-hour grant and return the property's secrets."""
    return await service.grant_access(
        session, worker_id=identity.worker_id, task_id=task_id, fix=body
    )
