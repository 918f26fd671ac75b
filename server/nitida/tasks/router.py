from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from nitida.auth.dependencies import CurrentIdentity
from nitida.dependencies import AppResources, DatabaseSession
from nitida.errors import describe_errors
from nitida.responses import SerializedJsonResponse
from nitida.tasks import queries, transitions
from nitida.tasks.schemas import Task, TaskConflict, TaskHistoryPage, TaskList, TransitionRequest

router = APIRouter(prefix="/tasks", tags=["tasks"], responses=describe_errors(401))


@router.get("", response_model=TaskList)
async def list_tasks(
    identity: CurrentIdentity,
    resources: AppResources,
    since: Annotated[str | None, Query(pattern=r"^[^\x00]*$")] = None,
) -> SerializedJsonResponse:
    """List the unfinished tasks and those completed in the last 7 days."""
    async with resources.database.connect() as connection:
        return SerializedJsonResponse(
            await queries.fetch_task_list(connection, worker_id=identity.worker_id, since=since)
        )


@router.get("/history", response_model=TaskHistoryPage)
async def list_task_history(
    identity: CurrentIdentity,
    resources: AppResources,
    before: Annotated[str | None, Query(pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$")] = None,
) -> SerializedJsonResponse:
    """Page through older completed tasks, newest first. `before` is a page's `nextCursor`."""
    async with resources.database.connect() as connection:
        return SerializedJsonResponse(
            await queries.fetch_history(connection, worker_id=identity.worker_id, before=before)
        )


@router.get("/{task_id}", response_model=Task, responses=describe_errors(404))
async def get_task(
    task_id: UUID, identity: CurrentIdentity, resources: AppResources
) -> SerializedJsonResponse:
    async with resources.database.connect() as connection:
        return SerializedJsonResponse(
            await queries.fetch_task(connection, worker_id=identity.worker_id, task_id=task_id)
        )


@router.post(
    "/{task_id}/transition",
    response_model=Task,
    responses=describe_errors(404) | describe_errors(409, model=TaskConflict),
)
async def transition_task(
    task_id: UUID, body: TransitionRequest, identity: CurrentIdentity, session: DatabaseSession
) -> SerializedJsonResponse:
    """Accept, start or complete. `at` is clamped between the previous transition and now."""
    return SerializedJsonResponse(
        await transitions.apply_transition(
            session, worker_id=identity.worker_id, task_id=task_id, request=body
        )
    )
