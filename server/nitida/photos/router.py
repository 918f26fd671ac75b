from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from nitida.auth.dependencies import CurrentIdentity
from nitida.dependencies import AppResources, DatabaseSession, ReadSession
from nitida.enums import PhotoSize
from nitida.errors import describe_errors
from nitida.photos import service
from nitida.photos.forms import describe_form, read_form
from nitida.photos.schemas import TaskPhoto, TaskPhotoForm
from nitida.responses import JPEG_MEDIA_TYPE, JPEG_RESPONSES
from nitida.tasks.schemas import TaskConflict

router = APIRouter(tags=["photos"], responses=describe_errors(401, 404))


@router.post(
    "/tasks/{task_id}/photos",
    status_code=201,
    responses={200: {"model": TaskPhoto, "description": "The photo was already stored."}}
    | describe_errors(409, model=TaskConflict)
    | describe_errors(413, 507),
    openapi_extra=describe_form(TaskPhotoForm),
)
async def upload_task_photo(
    task_id: UUID,
    request: Request,
    response: Response,
    identity: CurrentIdentity,
    session: DatabaseSession,
    resources: AppResources,
) -> TaskPhoto:
    async with read_form(request, TaskPhotoForm) as form:
        photo, is_created = await service.add_task_photo(
            session, resources.photo_store, worker_id=identity.worker_id, task_id=task_id, form=form
        )
    response.status_code = 201 if is_created else 200
    return TaskPhoto.model_validate(photo)


@router.get("/photos/{photo_id}", response_class=Response, responses=JPEG_RESPONSES)
async def get_photo(
    photo_id: UUID,
    identity: CurrentIdentity,
    session: ReadSession,
    resources: AppResources,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    """Download one of the worker's own task photos or report photos."""
    storage_path = await service.get_storage_path(
        session, worker_id=identity.worker_id, photo_id=photo_id
    )
    path = await resources.photo_store.locate_file(storage_path, size)
    return FileResponse(path, media_type=JPEG_MEDIA_TYPE)


@router.delete(
    "/photos/{photo_id}", status_code=204, responses=describe_errors(409, model=TaskConflict)
)
async def delete_photo(photo_id: UUID, identity: CurrentIdentity, session: DatabaseSession) -> None:
    """Delete a task photo before the task is completed."""
    await service.delete_task_photo(session, worker_id=identity.worker_id, photo_id=photo_id)
