import os
import shutil
import subprocess
import sys

import pytest
from pydantic import ValidationError

from nitida.api import create_api
from nitida.resources import create_resources
from nitida.settings import Settings, load_settings
from tests.support.databases import SERVER_DIRECTORY, create_database
from tests.support.openapi import DOCUMENT
from tests.support.phone import get_refusal, receive_close_code
from tests.support.processes import build_environment
from tests.support.servers import WAIT_TIMEOUT_SECONDS, Server, bind_free_port


@pytest.fixture
def environment(settings):
    return build_environment(settings)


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
        ("MAIL_FROM", "Casas do Rio, Lda <nitida@example.com>"),
        ("COORDINATOR_EMAIL", "ana@example.com; luca@example.com"),
        ("COORDINATOR_EMAIL", "inês@example.com"),
        ("SMTP_HOST", "smtp://mail.example.com:587"),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, monkeypatch, capsys, name, value):
    for variable in (environment | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    output = capsys.readouterr().err
    assert name in output
    assert not value or value not in output


def test_invalid_setting_stops_a_server_with_several_workers(environment, exit_stack):
    arguments = ["--factory", "nitida.app:create_app", "--workers", "2", "--port", "0"]
    process = subprocess.Popen(
        [sys.executable, "-m", "uvicorn", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment | {"JWT_SECRET": ""},
        stderr=subprocess.PIPE,
        text=True,
    )
    exit_stack.callback(process.terminate)

    _, log = process.communicate(timeout=4 * WAIT_TIMEOUT_SECONDS)

    assert "JWT_SECRET" in log


def test_smtp_password_that_smtplib_cannot_encode_is_refused(override_settings):
    with pytest.raises(ValidationError, match="SMTP_PASSWORD must be ASCII"):
        override_settings(smtp_username="nitida", smtp_password="sécurité")


@pytest.mark.parametrize("mailbox", ['"Casas do Rio, Lda" <a@example.com>', "Inês <a@example.com>"])
def test_sender_can_have_a_display_name(override_settings, mailbox):
    assert override_settings(mail_from=mailbox).mail_from == mailbox


def test_unusable_photo_directory_is_named(override_settings, tmp_path, capsys):
    (tmp_path / "file").touch()

    with pytest.raises(SystemExit):
        create_resources(override_settings(photo_directory=tmp_path / "file" / "photos"))

    assert "PHOTO_DIRECTORY" in capsys.readouterr().err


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
