"""Most tests share one database and one server, and stay apart by creating their own rows."""

from contextlib import ExitStack, closing
from functools import partial

import pytest

from nitida.settings import Settings
from tests.support.back_office import BackOffice
from tests.support.databases import create_database, run_alembic
from tests.support.images import create_jpeg
from tests.support.inbox import run_inbox
from tests.support.phone import Phone
from tests.support.sample_requests import SampleRequests
from tests.support.servers import build_settings, run_server


@pytest.fixture(scope="session")
def template_url():
    with create_database() as url:
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture(scope="session")
def inbox():
    with run_inbox() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def settings(template_url, inbox, tmp_path_factory):
    with create_database(template_url) as url:
        photo_directory = tmp_path_factory.mktemp("photos")
        yield build_settings(
            url, photo_directory, inbox.port, database_pool_size=5, email_poll_seconds=86400
        )


@pytest.fixture(scope="session")
def server(settings):
    with run_server(settings) as server:
        yield server


@pytest.fixture(scope="session")
def back_office(settings):
    with closing(BackOffice(settings.database_url.get_secret_value())) as back_office:
        yield back_office


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def override_settings(settings):
    return lambda **overrides: Settings(**dict(settings) | overrides)


@pytest.fixture
def start_server(override_settings, exit_stack):
    """Start a further server on the same database, with some settings changed."""
    return lambda **overrides: exit_stack.enter_context(run_server(override_settings(**overrides)))


@pytest.fixture
def connect_back_office(settings, exit_stack):
    def open_connection(database_url=None):
        url = database_url or settings.database_url.get_secret_value()
        return exit_stack.enter_context(closing(BackOffice(url)))

    return open_connection


@pytest.fixture
def create_phone(server, exit_stack):
    def open_client(token=None, server=server):
        return exit_stack.enter_context(Phone(server, token))

    return open_client


@pytest.fixture
def sign_in(back_office, settings, create_phone):
    """Return a phone with a new session for the worker."""

    def create_signed_in_phone(worker, back_office=back_office, **phone_options):
        return create_phone(back_office.create_token(worker, settings), **phone_options)

    return create_signed_in_phone


@pytest.fixture
def worker(back_office):
    return back_office.insert_worker()


@pytest.fixture
def other_worker(back_office):
    return back_office.insert_worker(display_name="Luca Rossi")


@pytest.fixture
def phone(sign_in, worker):
    return sign_in(worker)


@pytest.fixture
def other_phone(sign_in, other_worker):
    return sign_in(other_worker)


@pytest.fixture
def anonymous_phone(create_phone):
    return create_phone()


@pytest.fixture
def site(back_office):
    return back_office.insert_property()


@pytest.fixture
def secret(back_office, site):
    return back_office.insert_row(
        "property_secrets",
        property_id=site.id,
        access_code="door-4821#",
        wifi_ssid="Marais-Guest",
        wifi_password="croissant-chaud",
        wifi_security="WPA",
    )


@pytest.fixture
def create_task(back_office, worker, site):
    return partial(back_office.insert_task, worker_id=worker.id, property_id=site.id)


@pytest.fixture
def create_item(back_office, site):
    return partial(back_office.insert_checklist_item, property_id=site.id)


@pytest.fixture
def sample_requests(phone, worker, create_task, create_item, secret):
    item = create_item(reference_photo=create_jpeg())
    return SampleRequests(phone, worker, create_task(status="in_progress"), item)
