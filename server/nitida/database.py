import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, Select, exc, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker, create_async_engine

from nitida.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 30

# A lost connection, a lock timeout, a deadlock or an exhausted pool: a retry can succeed.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

CONNECTION_PARAMETERS = {
    "application_name": "nitida",
    "client_encoding": "utf8",
    "connect_timeout": "5",
    "tcp_user_timeout": "10000",
    # timezone: the task JSON, and so the sync cursor, must not depend on the cluster's setting.
    # lock_timeout: a long back-office transaction must not exhaust the pool.
    # jit: compilation takes longer than any query here.
    # search_path: the database's default can start with a schema of the back office.
    "options": "-c timezone=UTC -c lock_timeout=5s -c jit=off -c search_path=public",
}


def build_engine_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


def build_lock_statement(name: str) -> Select[None]:
    """Lock `name` across all server processes until the transaction ends."""
    return select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0)))


def build_try_lock_statement(name: str) -> Select[bool]:
    """Like `build_lock_statement`, but select false instead of waiting."""
    return select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))


class Database:
    """One connection pool, used through autocommit connections or transactional sessions."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings),
            connect_args=CONNECTION_PARAMETERS,
            isolation_level="AUTOCOMMIT",
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
        )
        self.create_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="READ COMMITTED"), expire_on_commit=False
        )
        # No transaction, so no ROLLBACK, after which psycopg discards the connection's prepared
        # statements and PostgreSQL has to plan the task list again.
        self.create_read_session = async_sessionmaker(self.engine)
        self._connection_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Open a connection for single statements, which saves the BEGIN and ROLLBACK.

        SQLAlchemy's pool lets a new caller overtake its waiters, so in a long queue some of them
        reach the timeout. Authentication passes through here, so under load the requests wait on
        the semaphore instead, which is first in, first out.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._connection_semaphore.acquire()
        except TimeoutError as error:
            message = f"no connection was free within {POOL_TIMEOUT_SECONDS} s"
            raise exc.TimeoutError(message) from error
        try:
            async with self.engine.connect() as connection:
                yield connection
        finally:
            self._connection_semaphore.release()
