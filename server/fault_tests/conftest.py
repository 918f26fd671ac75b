"""Each test gets its own database and a two-process server, on a cluster that it may crash."""

from contextlib import ExitStack, closing
from uuid import uuid4

import pytest

from fault_tests.load import Assignment, Load, RetryingPhone
from tests.support.back_office import BackOffice
from tests.support.cluster import run_cluster
from tests.support.inbox import run_inbox
from tests.support.processes import run_server_process
from tests.support.servers import build_settings

PHONE_COUNT = 12


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture
def smtp_stack():
    """Closing it stops the SMTP server."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def inbox(smtp_stack):
    return smtp_stack.enter_context(run_inbox())


@pytest.fixture
def settings(cluster, inbox, tmp_path):
    url = cluster.create_database(f"faults_{uuid4().hex}")
    return build_settings(url, tmp_path / "photos", inbox.port, email_poll_seconds=0.5)


@pytest.fixture
def connect_back_office(settings):
    with ExitStack() as stack:
        url = settings.database_url.get_secret_value()
        yield lambda: stack.enter_context(closing(BackOffice(url)))


@pytest.fixture
def back_office(connect_back_office):
    return connect_back_office()


@pytest.fixture
def server_factory():
    return "nitida.app:create_app"


@pytest.fixture
def server(settings, server_factory, tmp_path):
    with run_server_process(settings, tmp_path, server_factory, worker_count=2) as server:
        yield server


@pytest.fixture
def site(back_office):
    site = back_office.insert_property()
    back_office.insert_row("property_secrets", property_id=site.id, access_code="4821")
    return site


@pytest.fixture
def sign_in(server, back_office, settings):
    with ExitStack() as stack:
        yield lambda worker: stack.enter_context(
            RetryingPhone(server, back_office.create_token(worker, settings))
        )


@pytest.fixture
def load(sign_in, back_office, site, settings):
    """Running phones, each of which has completed a task already."""
    item_ids = [
        back_office.insert_checklist_item(property_id=site.id, required=True).id for _ in range(2)
    ]
    workers = [back_office.insert_worker() for _ in range(PHONE_COUNT)]
    assignments = [Assignment(sign_in(worker), worker.id, site.id, item_ids) for worker in workers]
    load = Load(settings.database_url.get_secret_value(), assignments)
    try:
        load.wait_for_progress()
        yield load
    finally:
        load.stop()
