"""Holds this process's LISTEN connection."""

import asyncio
import logging

import psycopg
from psycopg.conninfo import make_conninfo
from pydantic import ValidationError

from nitida.database import CONNECTION_PARAMETERS
from nitida.push.hub import DatabaseEvent, EventHub
from nitida.settings import Settings

logger = logging.getLogger(__name__)

LISTEN_STATEMENT = "LISTEN nitida_events"
PROBE_INTERVAL_SECONDS = 10
PROBE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1


async def listen_for_events(settings: Settings, hub: EventHub) -> None:
    """Forward notifications to `hub` until cancelled, reconnecting after any failure."""
    conninfo = make_conninfo(settings.database_url.get_secret_value(), **CONNECTION_PARAMETERS)
    while True:
        try:
            connection = await psycopg.AsyncConnection.connect(conninfo, autocommit=True)
            async with connection:
                await forward_events(connection, hub)
        except (psycopg.Error, TimeoutError) as error:
            logger.warning("LISTEN connection failed: %s", str(error).partition("\n")[0])
        hub.stop_listening()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def forward_events(connection: psycopg.AsyncConnection, hub: EventHub) -> None:
    while True:
        # A stalled connection raises nothing while idle, so LISTEN is repeated as a probe.
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
            await connection.execute(LISTEN_STATEMENT)
        hub.is_listening.set()
        async for notification in connection.notifies(timeout=PROBE_INTERVAL_SECONDS):
            try:
                hub.publish_event(DatabaseEvent.model_validate_json(notification.payload))
            except ValidationError:
                logger.warning("ignored a malformed notification from pid=%d", notification.pid)
