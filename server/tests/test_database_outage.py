from functools import partial

import pytest

from tests.support.phone import (
    get_refusal,
    get_sorted_statuses,
    receive_close_code,
    receive_event,
    send_concurrently,
)
from tests.support.relay import run_relay


@pytest.fixture
def relay(settings, exit_stack):
    return exit_stack.enter_context(run_relay(settings.database_url.get_secret_value()))


@pytest.fixture
def phone(relay, start_server, sign_in, worker):
    return sign_in(worker, server=start_server(database_url=relay.url))


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_follows_the_database(phone, relay, method):
    assert phone.request(method, "/health").status_code == 204

    relay.stop()

    assert phone.request(method, "/health").status_code == 503


def test_outage_is_not_reported_as_a_bad_token(phone, relay):
    relay.stop()

    assert get_refusal(phone.get("/tasks")) == (503, "database_unavailable")


def test_first_request_after_a_restart_succeeds(phone, relay, create_task):
    phone.post_transition(create_task().id, "accept").raise_for_status()

    relay.stop()
    relay.start()

    assert phone.post_transition(create_task().id, "accept").status_code == 200


def test_sessions_are_transactional_after_a_restart(phone, relay, create_task):
    task = create_task(status="accepted")
    phone.get("/me")
    relay.stop()
    relay.start()

    responses = send_concurrently([partial(phone.post_transition, task.id, "start")] * 5)

    assert get_sorted_statuses(responses) == [200, 409, 409, 409, 409]


def test_outage_closes_sockets_so_that_phones_resync(phone, relay):
    with phone.subscribe() as socket:
        relay.stop()

        assert receive_close_code(socket) == 1013


def test_events_resume_after_a_restart(phone, relay, create_task):
    with phone.subscribe() as socket:
        relay.stop()
        receive_close_code(socket)
    relay.start()

    with phone.subscribe() as socket:
        task = create_task()

        assert receive_event(socket) == {"type": "task_assigned", "taskId": str(task.id)}


def test_server_starts_before_its_database(relay, start_server, sign_in, worker):
    relay.stop()
    phone = sign_in(worker, server=start_server(database_url=relay.url))

    relay.start()

    assert phone.get("/tasks").status_code == 200
