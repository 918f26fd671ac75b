from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from nitida.links.urls import build_app_url
from nitida.localization import negotiate_locale, render_template

router = APIRouter(include_in_schema=False)

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}


@router.get("/open/tasks/{task_id}")
async def open_task(task_id: UUID, accept_language: Annotated[str, Header()] = "") -> HTMLResponse:
    """Redirect to the app. The page is public, so it reads nothing from the database."""
    page = render_template(
        "open_task.html", negotiate_locale(accept_language), app_url=build_app_url(task_id)
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
