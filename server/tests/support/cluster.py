import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.support.databases import run_alembic
from tests.support.servers import find_free_port


def find_binary_directory():
    """Debian keeps initdb and pg_ctl off PATH, in the directory that pg_config names."""
    if path := shutil.which("initdb"):
        return Path(path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class Cluster:
    """A private PostgreSQL cluster on loopback, which a test may stop or crash."""

    def __init__(self, directory, configuration):
        self._directory = directory
        self._port = find_free_port()
        self._account_options = {}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            account = pwd.getpwnam("nobody")
            os.chown(directory, account.pw_uid, -1)
            self._account_options = {"user": account.pw_uid, "group": account.pw_gid}

        self._password = os.urandom(16).hex()
        (directory / "password").write_text(self._password)
        (directory / "password").chmod(0o644)
        self._run_program(
            "initdb --username=nitida --auth=scram-sha-256 --pwfile=password"
            " --encoding=UTF8 --no-locale --no-sync"
        )
        address = {"listen_addresses": "127.0.0.1", "port": self._port}
        with (directory / "data" / "postgresql.conf").open("a") as file:
            for name, value in (address | {"unix_socket_directories": ""} | configuration).items():
                print(f"{name} = '{value}'", file=file)

    def build_url(self, name):
        return f"postgresql://nitida:{self._password}@127.0.0.1:{self._port}/{name}"

    def create_database(self, name):
        """Return the URL of a new, migrated database."""
        with psycopg.connect(self.build_url("postgres"), autocommit=True) as connection:
            connection.execute(f"CREATE DATABASE {name}")
        run_alembic(self.build_url(name), "upgrade", "head")
        return self.build_url(name)

    def start(self):
        self._run_program("pg_ctl start --log=postgresql.log")

    def stop(self, mode="immediate"):
        """`mode="immediate"` skips the checkpoint, so the next start runs crash recovery."""
        if (self._directory / "data" / "postmaster.pid").exists():
            self._run_program(f"pg_ctl stop --mode={mode}")

    def _run_program(self, command):
        name, *arguments = command.split()
        subprocess.run(
            [find_binary_directory() / name, *arguments, "--pgdata=data"],
            cwd=self._directory,
            check=True,
            stdout=subprocess.DEVNULL,
            **self._account_options,
        )


@contextmanager
def run_cluster(**configuration):
    # pg_ctl detaches PostgreSQL, so SIGTERM has to unwind the stack as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with TemporaryDirectory(prefix="nitida-cluster-") as directory:
        cluster = Cluster(Path(directory), configuration)
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop()
