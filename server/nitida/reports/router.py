from uuid import UUID

from fastapi import APIRouter, Request, Response

from nitida.auth.dependencies import CurrentIdentity
from nitida.dependencies import AppResources, DatabaseSession
from nitida.errors import describe_errors
from nitida.photos.forms import describe_form, read_form
from nitida.photos.schemas import PhotoForm
from nitida.reports import service
from nitida.reports.schemas import ProblemReport, ProblemReportRequest, ReportPhoto

router = APIRouter(tags=["reports"], responses=describe_errors(401, 404, 409))


@router.post(
    "/tasks/{task_id}/reports",
    status_code=201,
    responses={200: {"model": ProblemReport, "description": "The report was already stored."}},
)
async def create_report(
    task_id: UUID,
    body: ProblemReportRequest,
    response: Response,
    identity: CurrentIdentity,
    session: DatabaseSession,
    resources: AppResources,
) -> ProblemReport:
    """Store a report from a current or former assignee, also after the task was deleted."""
    report, is_created = await service.add_report(
        session,
        worker_id=identity.worker_id,
        task_id=task_id,
        request=body,
        should_email=resources.settings.coordinator_email is not None,
    )
    response.status_code = 201 if is_created else 200
    return ProblemReport.model_validate(report)


@router.post(
    "/reports/{report_id}/photos",
    status_code=201,
    responses={
        200: {"model": ReportPhoto, "description": "The photo was already stored."},
        **describe_errors(413, 507),
    },
    openapi_extra=describe_form(PhotoForm),
)
async def upload_report_photo(
    report_id: UUID,
    request: Request,
    response: Response,
    identity: CurrentIdentity,
    session: DatabaseSession,
    resources: AppResources,
) -> ReportPhoto:
    async with read_form(request, PhotoForm) as form:
        photo, is_created = await service.add_report_photo(
            session,
            resources.photo_store,
            worker_id=identity.worker_id,
            report_id=report_id,
            form=form,
        )
    response.status_code = 201 if is_created else 200
    return ReportPhoto.model_validate(photo)
