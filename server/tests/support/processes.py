import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr

from tests.support.databases import SERVER_DIRECTORY
from tests.support.servers import WAIT_TIMEOUT_SECONDS, Server, find_free_port, wait_until

# The options that docs/deployment.md gives.
UVICORN_OPTIONS = (
    *("--ws-per-message-deflate", "false", "--ws-max-size", "4096"),
    *("--ws-ping-interval", "60", "--timeout-graceful-shutdown", "20"),
)


@dataclass
class ServerProcess(Server):
    process: subprocess.Popen
    log_path: Path

    def list_worker_pids(self):
        """List every uvicorn worker that has started, oldest first."""
        pids = re.findall(r"Started server process \[(\d+)]", self.log_path.read_text())
        return [int(pid) for pid in pids]


def build_environment(settings):
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@contextmanager
def run_server_process(settings, log_directory, factory="nitida.app:create_app", worker_count=1):
    """Run uvicorn as in production. With several workers, it replaces any that dies."""
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, *UVICORN_OPTIONS]
    with log_path.open("w") as log:
        process = subprocess.Popen(
            [*command, f"--port={port}", f"--workers={worker_count}"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | build_environment(settings),
            stdout=log,
            stderr=log,
            start_new_session=True,
        )

    def has_started():
        log_text = log_path.read_text()
        assert process.poll() is None, f"uvicorn exited:\n{log_text}"
        return "running on" in log_text and log_text.count("startup complete") >= worker_count

    try:
        wait_until(has_started)
        yield ServerProcess(f"http://127.0.0.1:{port}", process, log_path)
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait(WAIT_TIMEOUT_SECONDS)
