from functools import partial
from uuid import uuid4

import pytest

from nitida.enums import TaskStatus
from tests.support.images import decode_image
from tests.support.phone import get_refusal, get_sorted_statuses, send_concurrently


@pytest.fixture
def task(create_task):
    return create_task(status="accepted")


@pytest.fixture
def report_id(phone, task):
    return phone.post_report(task.id).json()["id"]


@pytest.mark.parametrize("status", TaskStatus)
def test_report_is_accepted_in_any_status_and_listed(phone, create_task, status):
    task = create_task(status=status.value)

    response = phone.post_report(task.id, category="supplies_low", urgent=True)

    [report] = phone.get_task(task.id)["reports"]
    assert response.status_code == 201
    assert (report["category"], report["urgent"]) == ("supplies_low", True)


def test_concurrent_repeats_store_one_report(phone, task):
    responses = send_concurrently([partial(phone.post_report, task.id, id=str(uuid4()))] * 4)

    assert get_sorted_statuses(responses) == [200, 200, 200, 201]
    assert len(phone.get_task(task.id)["reports"]) == 1


def test_id_of_another_workers_report_is_a_conflict(
    other_phone, other_worker, create_task, report_id
):
    response = other_phone.post_report(create_task(worker_id=other_worker.id).id, id=report_id)

    assert get_refusal(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("description", "expected_description"),
    [("  Leak\n", "Leak"), ("", ""), ("Le\0ak\ud83d", "Leak"), (" " + "🗝" * 2000, "🗝" * 2000)],
    ids=["spaces", "empty", "unstorable characters", "longest"],
)
def test_description_is_cleaned(phone, task, description, expected_description):
    body = phone.post_report(task.id, description=description).json()

    assert body["description"] == expected_description


def test_description_over_2000_characters_is_refused(phone, task):
    response = phone.post_report(task.id, description="x" * 2001)

    assert get_refusal(response) == (422, "invalid_request")


def test_former_assignee_can_report_unseen_by_the_new_one(
    phone, other_phone, other_worker, task, back_office
):
    back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert phone.post_report(task.id).status_code == 201
    assert other_phone.get_task(task.id)["reports"] == []


def test_report_and_photo_are_accepted_after_cancellation(phone, task, back_office):
    back_office.delete_row("tasks", task.id)

    report_id = phone.post_report(task.id).json()["id"]

    assert phone.upload_report_photo(report_id).status_code == 201
    assert back_office.select_row("problem_reports", id=report_id).property_id == task.property_id


def test_report_photo_outlives_the_task(phone, task, report_id, back_office):
    photo_id = phone.upload_report_photo(report_id).json()["id"]

    back_office.delete_row("tasks", task.id)

    assert decode_image(phone.get(f"/photos/{photo_id}").content).format == "JPEG"


def test_report_photo_is_hidden_from_other_workers(phone, other_phone, report_id):
    photo_id = phone.upload_report_photo(report_id).json()["id"]

    assert get_refusal(other_phone.get(f"/photos/{photo_id}")) == (404, "photo_not_found")


def test_limit_of_five_photos_holds_under_concurrent_uploads(phone, report_id):
    responses = send_concurrently([partial(phone.upload_report_photo, report_id)] * 8)

    refusals = sorted(get_refusal(response) for response in responses)
    assert refusals == [(201, None)] * 5 + [(409, "photo_limit_reached")] * 3


def test_repeated_photo_succeeds_at_the_limit(phone, report_id):
    photos = [phone.upload_report_photo(report_id).json() for _ in range(5)]

    response = phone.upload_report_photo(report_id, id=photos[0]["id"])

    assert (response.status_code, response.json()) == (200, photos[0])
