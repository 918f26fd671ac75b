import asyncio
import socket
import threading
import time
from contextlib import contextmanager
from dataclasses import dataclass

import uvicorn

from nitida.app import create_app
from nitida.resources import create_resources
from nitida.settings import Settings

WAIT_TIMEOUT_SECONDS = 30


def wait_until(get_result, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"timed out after {timeout_seconds} s"
        time.sleep(0.02)
    return result


def bind_free_port():
    """Return a loopback socket that refuses connections until it listens."""
    bound_socket = socket.socket(proto=socket.IPPROTO_TCP)
    bound_socket.bind(("127.0.0.1", 0))
    return bound_socket


def find_free_port():
    with bind_free_port() as bound_socket:
        return bound_socket.getsockname()[1]


def build_settings(database_url, photo_directory, smtp_port, **overrides):
    return Settings(
        database_url=database_url,
        jwt_secret="a-secret-of-at-least-32-characters",
        photo_directory=photo_directory,
        public_url="https://nitida.example.com",
        mail_from="Nitida <nitida@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        coordinator_email="coordinator@example.com",
        **overrides,
    )


@dataclass
class Server:
    url: str


@contextmanager
def run_server(settings):
    """Serve the application with uvicorn on a thread, with its own pool and LISTEN connection."""
    with bind_free_port() as bound_socket:
        server = uvicorn.Server(uvicorn.Config(create_app(settings), log_config=None))
        url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=[[bound_socket]], daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        try:
            yield Server(url)
        finally:
            server.should_exit = True
            thread.join(WAIT_TIMEOUT_SECONDS)
            assert not thread.is_alive(), "the server did not shut down"


def run_job(job, settings, process_count=1):
    """Run `job` once for each simulated server process, concurrently."""

    async def run_once():
        resources = create_resources(settings)
        try:
            await job(resources)
        finally:
            await resources.database.engine.dispose()

    async def run_all():
        await asyncio.gather(*(run_once() for _ in range(process_count)))

    asyncio.run(run_all())
