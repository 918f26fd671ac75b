import asyncio
from contextlib import contextmanager, suppress
from urllib.parse import urlencode

import psycopg
from anyio.from_thread import start_blocking_portal
from psycopg.conninfo import conninfo_to_dict


class DatabaseRelay:
    """A TCP relay to PostgreSQL that simulates an outage without touching the cluster."""

    def __init__(self, database_url, portal):
        with psycopg.connect(database_url) as connection:
            self._host, self._port = connection.info.host, connection.info.port
        self._portal = portal
        self._writers = []
        self._is_down = False
        self.server = portal.call(asyncio.start_server, self._relay_connection, "127.0.0.1", 0)
        address = {"host": "127.0.0.1", "port": self.server.sockets[0].getsockname()[1]}
        self.url = "postgresql:///?" + urlencode(conninfo_to_dict(database_url) | address)

    def stop(self):
        self._is_down = True
        self._portal.call(self._drop_connections)

    def start(self):
        self._is_down = False

    def _drop_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()

    async def _relay_connection(self, client_reader, client_writer):
        if self._is_down:
            client_writer.close()
            return
        self._writers.append(client_writer)
        if self._host.startswith("/"):
            streams = await asyncio.open_unix_connection(f"{self._host}/.s.PGSQL.{self._port}")
        else:
            streams = await asyncio.open_connection(self._host, self._port)
        database_reader, database_writer = streams
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


@contextmanager
def run_relay(database_url):
    with start_blocking_portal() as portal:
        relay = DatabaseRelay(database_url, portal)
        yield relay
        relay.stop()
        portal.call(relay.server.close)
