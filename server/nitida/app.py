"""The application factory: `uvicorn --factory nitida.app:create_app`."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from nitida.api import create_api
from nitida.error_handlers import add_error_handlers
from nitida.jobs import run_jobs
from nitida.middleware import BodyLimitMiddleware, NoStoreMiddleware, RequestLogMiddleware
from nitida.push.listener import listen_for_events
from nitida.resources import Resources, create_resources
from nitida.settings import Settings, load_settings

GZIP_LEVEL = 4


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("nitida").setLevel(logging.INFO)
    # RequestLogMiddleware replaces this log, and leaves out the query string.
    logging.getLogger("uvicorn.access").disabled = True


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with anyio.create_task_group() as task_group, run_jobs(resources):
        task_group.start_soon(listen_for_events, resources.settings, resources.event_hub)
        yield
        task_group.cancel_scope.cancel()
    await resources.database.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    configure_logging()
    app = create_api(lifespan=run_background_work)
    app.state.resources = create_resources(settings or load_settings(Settings))
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
