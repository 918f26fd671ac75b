from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from nitida.clock import get_utc_now
from tests.support.phone import get_refusal, get_sorted_statuses, send_concurrently
from tests.support.rule_cases import RULE_CASES


@pytest.mark.parametrize("case", RULE_CASES["transitions"], ids=str)
def test_transition_table(phone, create_task, back_office, case):
    task = create_task(status="accepted")
    phone.upload_required_photos(task.id)
    back_office.update_row("tasks", task.id, status=case["status"])

    response = phone.post_transition(task.id, case["action"])

    if case["expectedStatus"]:
        assert response.json()["status"] == case["expectedStatus"]
    else:
        assert get_refusal(response) == (409, "invalid_transition")
        assert response.json()["task"] == phone.get_task(task.id)
    stored_status = back_office.select_row("tasks", id=task.id).status
    assert stored_status == (case["expectedStatus"] or case["status"])


@pytest.mark.parametrize("case", RULE_CASES["startRule"], ids=str)
def test_start_rule(phone, create_task, case):
    at = get_utc_now()
    task = create_task(
        status="accepted",
        accepted_at=at,
        window_start=at + timedelta(minutes=case["minutesBeforeWindowStart"]),
    )

    response = phone.post_transition(task.id, "start", at)

    assert get_refusal(response) == ((200, None) if case["allowed"] else (409, "start_too_early"))


def test_future_time_does_not_bypass_the_start_rule(phone, create_task):
    task = create_task(status="accepted", window_start=get_utc_now() + timedelta(hours=5))

    response = phone.post_transition(task.id, "start", task.window_start)

    assert get_refusal(response) == (409, "start_too_early")


def test_offline_time_is_kept(phone, create_task, back_office):
    task = create_task(assigned_at=get_utc_now() - timedelta(hours=2))
    at = get_utc_now() - timedelta(hours=1)

    phone.post_transition(task.id, "accept", at)

    assert back_office.select_row("tasks", id=task.id).accepted_at == at


def test_early_time_is_clamped_to_the_previous_transition(phone, create_task):
    task = create_task(status="accepted")

    body = phone.post_transition(task.id, "start", datetime(1, 1, 1, tzinfo=UTC)).json()

    assert body["startedAt"] == body["acceptedAt"]


def test_future_time_is_clamped_to_now(phone, create_task):
    body = phone.post_transition(
        create_task().id, "accept", datetime.max.replace(tzinfo=UTC)
    ).json()

    assert datetime.fromisoformat(body["acceptedAt"]) <= get_utc_now()


@pytest.mark.parametrize("uploaded_kinds", [[], ["before"], ["after"]], ids=str)
def test_complete_needs_a_before_and_an_after_photo(phone, create_task, uploaded_kinds):
    task = create_task(status="in_progress")
    for kind in uploaded_kinds:
        phone.upload_photo(task.id, kind)

    response = phone.post_transition(task.id, "complete")

    assert get_refusal(response) == (409, "photos_missing")
    assert response.json()["task"]["status"] == "in_progress"


def test_previous_workers_photos_do_not_count(
    phone, other_phone, other_worker, create_task, back_office
):
    task = create_task(status="in_progress")
    phone.upload_required_photos(task.id)
    back_office.update_row("tasks", task.id, worker_id=other_worker.id)
    back_office.update_row("tasks", task.id, status="in_progress")

    assert get_refusal(other_phone.post_transition(task.id, "complete")) == (409, "photos_missing")


def test_racing_phones_apply_a_transition_once(phone, create_task):
    task = create_task()

    responses = send_concurrently([partial(phone.post_transition, task.id, "accept")] * 5)

    assert get_sorted_statuses(responses) == [200, 409, 409, 409, 409]


def test_completion_and_deleting_the_last_after_photo_exclude_each_other(phone, create_task):
    for _ in range(10):
        task = create_task(status="in_progress")
        phone.upload_photo(task.id, "before")
        photo_id = phone.upload_photo(task.id, "after").json()["id"]

        responses = send_concurrently(
            [
                partial(phone.post_transition, task.id, "complete"),
                partial(phone.delete, f"/photos/{photo_id}"),
            ]
        )

        assert [response.status_code for response in responses] in ([200, 409], [409, 204])
