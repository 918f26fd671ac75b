from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from nitida.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.create_session() as session:
        yield session


async def open_read_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.create_read_session() as session:
        yield session


# Services commit explicitly. The function scope returns the connection to the pool before the
# response is sent, so a slow client holds none.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
# For an endpoint that neither writes nor locks.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
