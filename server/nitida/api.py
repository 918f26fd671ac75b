"""The routes and their OpenAPI description, independent of any settings."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from nitida import health
from nitida.access.router import router as access_router
from nitida.auth.router import router as auth_router
from nitida.checklists.router import router as checklists_router
from nitida.errors import describe_errors
from nitida.links.router import router as links_router
from nitida.photos.router import router as photos_router
from nitida.push.router import router as push_router
from nitida.reports.router import router as reports_router
from nitida.tasks.router import router as tasks_router
from nitida.workers.router import router as workers_router

ROUTERS = (
    tasks_router,
    auth_router,
    workers_router,
    photos_router,
    access_router,
    checklists_router,
    reports_router,
    push_router,
    links_router,
    health.router,
)


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Nitida",
        version="0.1.0",
        lifespan=lifespan,
        openapi_url=None,
        # Exported validation failures could contain a sign-in code.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        redirect_slashes=False,
        generate_unique_id_function=get_operation_id,
        responses=describe_errors(422, 503),
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
