import os
import shutil
import subprocess
import sys

import pytest

from nitida.api import create_api
from nitida.settings import Settings, load_settings
from tests.support.databases import SERVER_DIRECTORY, create_database
from tests.support.openapi import DOCUMENT
from tests.support.phone import get_refusal, receive_close_code
from tests.support.servers import WAIT_TIMEOUT_SECONDS, Server, bind_free_port


@pytest.fixture
def environment(settings):
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "PUBLIC_URL": str(settings.public_url),
        "MAIL_FROM": settings.mail_from,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": "none",
    }


def test_committed_openapi_document_is_current():
    assert create_api().openapi() == DOCUMENT


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "too-short-secret"),
        ("DATABASE_URL", "mysql://user:password@localhost/nitida"),
        ("PUBLIC_URL", "nitida.example.com"),
        ("SMTP_SECURITY", "ssl3"),
        ("SMTP_PASSWORD", "without-username"),
        ("MAIL_FROM", "nobody"),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, monkeypatch, name, value):
    for variable in (environment | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit, match=name) as failure:
        load_settings(Settings)

    assert not value or value not in str(failure.value)


def test_unexpected_exception_gives_a_json_error(phone, monkeypatch):
    monkeypatch.delattr("nitida.workers.service.get_worker")

    assert get_refusal(phone.get("/me")) == (500, "internal_error")


def test_wheel_migrates_serves_and_shuts_down(
    environment, tmp_path, exit_stack, connect_back_office, create_phone, inbox
):
    build_command = [sys.executable, "-m", "hatchling", "build", "-t", "wheel", "-d", tmp_path]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = tmp_path.glob("*.whl")
    # The working directory is the only import path that holds the package.
    shutil.unpack_archive(wheel_path, tmp_path, "zip")
    database_url = exit_stack.enter_context(create_database())
    options = {"cwd": tmp_path, "env": os.environ | environment | {"DATABASE_URL": database_url}}
    subprocess.run([sys.executable, "-m", "nitida.migrate"], check=True, **options)
    worker = connect_back_office(database_url).insert_worker()

    with bind_free_port() as listener:
        listener.listen()
        server = Server(f"http://127.0.0.1:{listener.getsockname()[1]}")
        arguments = ["--factory", "nitida.app:create_app", "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            pass_fds=[listener.fileno()],
            stderr=subprocess.PIPE,
            text=True,
            **options,
        )
    exit_stack.callback(process.kill)
    phone = create_phone(server=server)
    phone.request_code(worker.email).raise_for_status()
    token = phone.verify_code(worker.email, inbox.get_latest_code(worker.email)).json()["token"]

    with create_phone(token, server).subscribe() as socket:
        process.terminate()
        assert receive_close_code(socket) == 1012
    _, log = process.communicate(timeout=WAIT_TIMEOUT_SECONDS)
    assert "Application shutdown complete" in log
    assert "Traceback" not in log
