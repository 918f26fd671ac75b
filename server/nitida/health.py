from fastapi import APIRouter
from sqlalchemy import select

from nitida.dependencies import AppResources

router = APIRouter(tags=["health"])


@router.head("/health", status_code=204, include_in_schema=False)
@router.get("/health", status_code=204)
async def check_health(resources: AppResources) -> None:
    """Answer 204 when this process can query the database, and 503 otherwise."""
    async with resources.database.connect() as connection:
        await connection.execute(select(1))
