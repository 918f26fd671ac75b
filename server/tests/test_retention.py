from datetime import timedelta
from uuid import uuid4

import pytest

from nitida.clock import get_utc_now
from nitida.retention import delete_expired_rows, expire_access_grants
from tests.support.servers import run_job


@pytest.mark.parametrize(
    ("table", "time_column", "lifetime"),
    [
        ("sign_in_codes", "expires_at", timedelta(0)),
        ("auth_sessions", "expires_at", timedelta(0)),
        ("task_cancellations", "cancelled_at", timedelta(days=30)),
    ],
)
def test_only_expired_rows_are_deleted(settings, back_office, worker, table, time_column, lifetime):
    def insert_row(time):
        values = {
            "sign_in_codes": {"code_hash": "hash"},
            "task_cancellations": {"task_id": uuid4()},
        }.get(table, {})
        return back_office.insert_row(table, worker_id=worker.id, **{time_column: time}, **values)

    insert_row(get_utc_now() - lifetime - timedelta(minutes=5))
    current_row = insert_row(get_utc_now() - lifetime + timedelta(minutes=5))

    run_job(delete_expired_rows, settings, process_count=2)

    assert back_office.select_rows(table, worker_id=worker.id) == [current_row]


def test_expired_grant_becomes_inactive_and_remains(
    settings, back_office, phone, create_task, secret
):
    tasks = [create_task(status="accepted") for _ in range(2)]
    for task in tasks:
        phone.request_access(task.id)
    back_office.execute(
        "UPDATE access_grants SET expires_at = now() WHERE task_id = %s", tasks[0].id
    )

    run_job(expire_access_grants, settings, process_count=2)

    grants = [back_office.select_row("access_grants", task_id=task.id) for task in tasks]
    assert [grant.active for grant in grants] == [False, True]


def test_only_attempts_outside_the_rate_window_are_deleted(settings, back_office, worker):
    def insert_attempt(age):
        return back_office.insert_row(
            "sign_in_attempts",
            kind="code_request",
            email=worker.email,
            client_key="192.0.2.1",
            created_at=get_utc_now() - age,
        )

    insert_attempt(timedelta(minutes=65))
    current_row = insert_attempt(timedelta(minutes=55))

    run_job(delete_expired_rows, settings)

    assert back_office.select_rows("sign_in_attempts", email=worker.email) == [current_row]
