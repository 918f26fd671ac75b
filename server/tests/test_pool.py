import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import exc

from nitida.database import Database


@pytest.fixture
def run_with_exhausted_pool(override_settings):
    """Run `scenario(database, release_connections)` while the pool's connections are in use."""

    async def run_scenario(scenario):
        database = Database(override_settings(database_pool_size=2))
        try:
            async with AsyncExitStack() as stack:
                for _ in range(2):
                    await stack.enter_async_context(database.connect())
                return await scenario(database, stack.aclose)
        finally:
            await database.engine.dispose()

    return lambda scenario: asyncio.run(run_scenario(scenario))


def test_new_caller_does_not_overtake_a_waiter(run_with_exhausted_pool):
    async def record_service_order(database, release_connections):
        caller_names = []

        async def use_connections(name, checkout_count):
            for _ in range(checkout_count):
                async with database.connect():
                    caller_names.append(name)

        # Each busy caller asks again in the loop iteration in which it returns a connection.
        await asyncio.gather(
            use_connections("busy", 50),
            use_connections("busy", 50),
            use_connections("waiter", 1),
            release_connections(),
        )
        return caller_names

    assert "waiter" in run_with_exhausted_pool(record_service_order)[:50]


def test_every_waiter_times_out_when_no_connection_returns(run_with_exhausted_pool, monkeypatch):
    async def collect_errors(database, release_connections):
        monkeypatch.setattr("nitida.database.POOL_TIMEOUT_SECONDS", 0.05)
        attempts = [AsyncExitStack().enter_async_context(database.connect()) for _ in range(3)]
        return await asyncio.gather(*attempts, return_exceptions=True)

    errors = run_with_exhausted_pool(collect_errors)

    assert [type(error) for error in errors] == [exc.TimeoutError] * 3
