import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, exc
from sqlalchemy.pool import ConnectionPoolEntry
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order of the requests for them.

    The base class waits on an `asyncio.Queue`, where a new caller can take the connection that woke
    a waiter, which then goes to the back. Under sustained load, some waiters reach the timeout.
    `asyncio.Lock` is first in, first out, so here only its holder waits on that queue.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self._acquire_checkout_lock())
        try:
            return super()._do_get()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"no connection was free within {self.timeout()} s") from error
