import asyncio

import pytest
from sqlalchemy import exc

from nitida.database import Database


@pytest.fixture
def run_with_exhausted_pool(override_settings):
    """Run `scenario(database, connection)` while both connections of the pool are in use."""

    async def run(scenario):
        database = Database(override_settings(database_pool_size=2))
        try:
            async with database.connect(), database.connect() as connection:
                return await scenario(database, connection)
        finally:
            await database.engine.dispose()

    return lambda scenario: asyncio.run(run(scenario))


def test_new_caller_does_not_overtake_a_waiter(run_with_exhausted_pool):
    async def scenario(database, held_connection):
        served_indexes = []

        async def use_connection(index):
            async with database.connect():
                served_indexes.append(index)

        # One caller arrives in each loop iteration, so some coincide with a connection's return.
        async with asyncio.TaskGroup() as task_group:
            for index in range(100):
                task_group.create_task(use_connection(index))
                await asyncio.sleep(0)
                if index == 5:
                    task_group.create_task(held_connection.close())
        return served_indexes

    assert run_with_exhausted_pool(scenario) == list(range(100))


def test_every_waiter_times_out_when_no_connection_returns(run_with_exhausted_pool, monkeypatch):
    monkeypatch.setattr("nitida.database.POOL_TIMEOUT_SECONDS", 0.05)

    async def scenario(database, held_connection):
        attempts = [database.connect().start() for _ in range(3)]
        return await asyncio.gather(*attempts, return_exceptions=True)

    assert [type(error) for error in run_with_exhausted_pool(scenario)] == [exc.TimeoutError] * 3
