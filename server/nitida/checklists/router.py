from uuid import UUID

from fastapi import APIRouter, Response

from nitida.auth.dependencies import CurrentIdentity
from nitida.checklists import service
from nitida.checklists.schemas import ChecklistTickRequest
from nitida.dependencies import AppResources, DatabaseSession, ReadSession
from nitida.enums import PhotoSize
from nitida.errors import describe_errors
from nitida.responses import JPEG_MEDIA_TYPE, JPEG_RESPONSES, SerializedJsonResponse
from nitida.tasks.schemas import Task, TaskConflict

router = APIRouter(tags=["checklists"], responses=describe_errors(401, 404))


@router.put(
    "/tasks/{task_id}/checklist/{item_id}",
    response_model=Task,
    responses=describe_errors(409, model=TaskConflict),
)
async def set_checklist_tick(
    task_id: UUID,
    item_id: UUID,
    body: ChecklistTickRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
) -> SerializedJsonResponse:
    """Tick or untick an item. An item that no longer exists is ignored."""
    return SerializedJsonResponse(
        await service.set_tick(
            session, worker_id=identity.worker_id, task_id=task_id, item_id=item_id, request=body
        )
    )


@router.get("/checklist-items/{item_id}/photo", response_class=Response, responses=JPEG_RESPONSES)
async def get_reference_photo(
    item_id: UUID,
    identity: CurrentIdentity,
    session: ReadSession,
    resources: AppResources,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    """Download an item's reference photo. The worker needs a task at the item's property."""
    content = await service.render_reference_photo(
        session, resources.image_processor, worker_id=identity.worker_id, item_id=item_id, size=size
    )
    return Response(content, media_type=JPEG_MEDIA_TYPE)
