import json
from uuid import uuid4

import pytest

from tests.support.phone import receive_close_code, receive_event


@pytest.fixture
def subscribe(phone, exit_stack, back_office, worker, other_worker):
    sockets = []

    def open_subscription(phone=phone):
        """Read every socket up to a marker, since earlier writes' events can be in transit."""
        sockets.append(exit_stack.enter_context(phone.subscribe()))
        marker_id = str(uuid4())
        for worker_id in (worker.id, other_worker.id):
            back_office.execute(
                "SELECT notify_worker(%s, 'task_updated', %s)", worker_id, marker_id
            )
        for socket in sockets:
            while receive_event(socket).get("taskId") != marker_id:
                pass
        return sockets[-1]

    return open_subscription


def build_event(event_type, task):
    return {"type": event_type, "taskId": str(task.id)}


def test_insert_reaches_the_sockets_of_every_server(
    subscribe, create_task, sign_in, worker, start_server
):
    sockets = [subscribe(), subscribe(sign_in(worker, server=start_server()))]

    task = create_task()

    assert [receive_event(socket) for socket in sockets] == [build_event("task_assigned", task)] * 2


def test_update_sends_task_updated(subscribe, create_task, back_office):
    task = create_task()
    socket = subscribe()

    back_office.update_row("tasks", task.id, notes="Bring a ladder")

    assert receive_event(socket) == build_event("task_updated", task)


def test_delete_sends_task_cancelled(subscribe, create_task, back_office):
    task = create_task()
    socket = subscribe()

    back_office.delete_row("tasks", task.id)

    assert receive_event(socket) == build_event("task_cancelled", task)


def test_reassignment_reaches_both_workers(
    subscribe, create_task, back_office, other_worker, other_phone
):
    task = create_task(status="accepted")
    old_socket, new_socket = subscribe(), subscribe(other_phone)

    back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert receive_event(old_socket) == build_event("task_updated", task)
    assert receive_event(new_socket) == build_event("task_assigned", task)


def test_bulk_insert_sends_one_event_per_task(subscribe, back_office, worker, site):
    socket = subscribe()

    rows = back_office.execute(
        """
        INSERT INTO tasks (property_id, worker_id, window_start, window_end)
        SELECT %s, %s, now(), now() + interval '1 hour' FROM generate_series(1, 200) RETURNING id
        """,
        *(site.id, worker.id),
    ).fetchall()

    assert [receive_event(socket) for _ in rows] == [
        build_event("task_assigned", row) for row in rows
    ]


@pytest.mark.parametrize("change", ["property", "item", "tick", "photo", "report", "report photo"])
def test_change_to_a_part_of_the_task_sends_task_updated(
    subscribe, phone, create_task, create_item, back_office, site, change
):
    item = create_item()
    task = create_task(status="in_progress")
    report_id = phone.post_report(task.id).json()["id"]
    socket = subscribe()

    {
        "property": lambda: back_office.update_row("properties", site.id, name="Loft Bastille"),
        "item": create_item,
        "tick": lambda: phone.put_tick(task.id, item.id),
        "photo": lambda: phone.upload_photo(task.id),
        "report": lambda: phone.post_report(task.id),
        "report photo": lambda: phone.upload_report_photo(report_id),
    }[change]()

    assert receive_event(socket) == build_event("task_updated", task)


def test_other_workers_task_sends_nothing(subscribe, create_task, other_worker):
    socket = subscribe()

    create_task(worker_id=other_worker.id)
    own_task = create_task()

    assert receive_event(socket) == build_event("task_assigned", own_task)


def test_update_that_changes_nothing_sends_nothing(subscribe, create_task, back_office, worker):
    task = create_task()
    socket = subscribe()

    back_office.update_row("tasks", task.id, worker_id=worker.id)
    next_task = create_task()

    assert receive_event(socket) == build_event("task_assigned", next_task)


def test_malformed_notification_is_ignored(subscribe, create_task, back_office):
    socket = subscribe()

    back_office.execute("NOTIFY nitida_events, 'not JSON'")
    task = create_task()

    assert receive_event(socket) == build_event("task_assigned", task)


def test_heartbeat_repeats(subscribe, sign_in, worker, start_server):
    socket = subscribe(sign_in(worker, server=start_server(heartbeat_seconds=0.05)))

    assert [receive_event(socket) for _ in range(2)] == [{"type": "heartbeat"}] * 2


@pytest.mark.parametrize("message", [json.dumps({"token": "forged"}), "{}", "[", b"\x00"])
def test_first_message_without_a_valid_token_closes_with_4401(anonymous_phone, message):
    with anonymous_phone.open_socket() as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_revoked_token_cannot_subscribe(phone):
    phone.post("/auth/sign-out")
    with phone.open_socket() as socket:
        socket.send(json.dumps({"token": phone.token}))

        assert receive_close_code(socket) == 4401


def test_silent_client_is_closed_without_being_signed_out(anonymous_phone, monkeypatch):
    monkeypatch.setattr("nitida.push.router.HANDSHAKE_TIMEOUT_SECONDS", 0.05)

    with anonymous_phone.open_socket() as socket:
        assert receive_close_code(socket) == 1013


def test_deactivation_closes_the_socket(subscribe, back_office, worker):
    socket = subscribe()

    back_office.update_row("workers", worker.id, active=False)

    assert receive_close_code(socket) == 4401


def test_sign_out_closes_only_that_sessions_socket(subscribe, phone, sign_in, worker, create_task):
    socket, other_session_socket = subscribe(), subscribe(sign_in(worker))

    phone.post("/auth/sign-out")
    task = create_task()

    assert receive_close_code(socket) == 4401
    assert receive_event(other_session_socket) == build_event("task_assigned", task)
