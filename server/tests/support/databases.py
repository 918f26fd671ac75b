import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg

SERVER_DIRECTORY = Path(__file__).parents[2]
CLUSTER_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost/nitida_dev"


def build_database_url(name):
    url = urlsplit(CLUSTER_URL)
    return f"{url.scheme}://{url.netloc}/{name}" + (f"?{url.query}" if url.query else "")


def execute_on_cluster(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_database(template_url=None):
    """Yield the URL of a new database: an empty one, or a copy of `template_url`."""
    name = f"nitida_test_{uuid4().hex[:12]}"
    template_name = urlsplit(template_url).path[1:] if template_url else "template0"
    execute_on_cluster(f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'")
    try:
        yield build_database_url(name)
    finally:
        execute_on_cluster(f"DROP DATABASE {name} WITH (FORCE)")


def run_alembic(database_url, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
        stdout=subprocess.PIPE,
        text=True,
    ).stdout
