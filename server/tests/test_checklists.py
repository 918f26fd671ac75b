from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image

from nitida.clock import get_utc_now
from tests.support.images import create_jpeg, decode_image, encode_image
from tests.support.phone import get_refusal


@pytest.fixture
def task(create_task, phone):
    """An accepted task whose photos do not block completion."""
    task = create_task(status="accepted", accepted_at=get_utc_now() - timedelta(hours=1))
    phone.upload_required_photos(task.id)
    return task


@pytest.fixture
def item(create_item):
    return create_item(required=True)


@pytest.fixture
def started_task(task, item, phone):
    phone.post_transition(task.id, "start", requiredItemIds=[str(item.id)]).raise_for_status()
    return task


def test_items_are_in_sort_order_then_insertion_order(phone, task, create_item):
    for text, sort_order in [("third", 2), ("first", 1), ("second", 1)]:
        create_item(text=text, sort_order=sort_order)

    checklist = phone.get_task(task.id)["checklist"]

    assert [item["text"] for item in checklist] == ["first", "second", "third"]


def test_repeated_tick_keeps_its_first_time(phone, started_task, item):
    checklists = [phone.put_tick(started_task.id, item.id).json()["checklist"] for _ in range(2)]

    assert checklists[0][0]["checkedAt"] is not None
    assert checklists[0] == checklists[1]


def test_item_can_be_unticked(phone, started_task, item):
    phone.put_tick(started_task.id, item.id)

    [body] = phone.put_tick(started_task.id, item.id, checked=False).json()["checklist"]

    assert body["checkedAt"] is None


def test_tick_belongs_to_one_task(phone, started_task, item, create_task):
    phone.put_tick(started_task.id, item.id)

    assert phone.get_task(create_task().id)["checklist"][0]["checkedAt"] is None


@pytest.mark.parametrize("status", ["assigned", "accepted", "completed"])
def test_tick_needs_a_task_in_progress(phone, create_task, item, status):
    response = phone.put_tick(create_task(status=status).id, item.id)

    assert get_refusal(response) == (409, "wrong_task_status")
    assert response.json()["task"]["status"] == status


def test_tick_of_a_deleted_item_is_ignored(phone, started_task, back_office):
    assert phone.put_tick(started_task.id, uuid4()).status_code == 200
    assert back_office.select_rows("checklist_ticks", task_id=started_task.id) == []


def test_unticked_required_item_blocks_completion(phone, started_task):
    response = phone.post_transition(started_task.id, "complete")

    assert get_refusal(response) == (409, "checklist_incomplete")


def test_unticked_optional_item_does_not_block_completion(phone, started_task, item, create_item):
    create_item(required=False)
    phone.put_tick(started_task.id, item.id)

    assert phone.post_transition(started_task.id, "complete").status_code == 200


def test_item_that_the_phone_lacked_at_start_is_not_required(phone, task, item):
    body = phone.post_transition(task.id, "start", requiredItemIds=[]).json()

    assert body["checklist"][0]["required"] is False
    assert phone.post_transition(task.id, "complete").status_code == 200


def test_start_without_ids_requires_the_items_that_existed_then(phone, task, create_item):
    started_at = get_utc_now() - timedelta(minutes=30)
    create_item(required=True, created_at=started_at - timedelta(days=1))
    create_item(required=True, created_at=started_at + timedelta(minutes=1))

    body = phone.post_transition(task.id, "start", started_at).json()

    assert [item["required"] for item in body["checklist"]] == [True, False]


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM checklist_items WHERE id = %s",
        "UPDATE checklist_items SET required = false WHERE id = %s",
    ],
)
def test_withdrawn_requirement_stops_blocking(phone, started_task, item, back_office, statement):
    back_office.execute(statement, item.id)

    assert phone.post_transition(started_task.id, "complete").status_code == 200


def test_later_edits_do_not_change_a_completed_task(
    phone, started_task, item, create_item, back_office
):
    checklist = phone.put_tick(started_task.id, item.id).json()["checklist"]
    phone.post_transition(started_task.id, "complete").raise_for_status()

    back_office.delete_row("checklist_items", item.id)
    create_item(text="Water the plants")

    assert phone.get_task(started_task.id)["checklist"] == checklist


def test_reassignment_clears_ticks(
    phone, other_phone, other_worker, started_task, item, back_office
):
    phone.put_tick(started_task.id, item.id)

    back_office.update_row("tasks", started_task.id, worker_id=other_worker.id)

    assert other_phone.get_task(started_task.id)["checklist"][0]["checkedAt"] is None


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (2048, 1024)), ("thumbnail", (400, 200))]
)
def test_reference_photo_is_served_as_a_normalized_jpeg(
    phone, task, create_item, size, expected_size
):
    item = create_item(reference_photo=encode_image(Image.new("RGBA", (3000, 1500)), "PNG"))

    image = decode_image(phone.get(f"/checklist-items/{item.id}/photo?size={size}").content)

    assert (image.format, image.size) == ("JPEG", expected_size)


@pytest.mark.parametrize("content", [None, create_jpeg()[:100]], ids=["absent", "truncated"])
def test_unusable_reference_photo_is_not_found(phone, task, create_item, content):
    response = phone.get(f"/checklist-items/{create_item(reference_photo=content).id}/photo")

    assert get_refusal(response) == (404, "photo_not_found")


def test_task_in_the_history_gives_no_reference_photo(phone, create_task, create_item):
    create_task(status="completed", completed_at=get_utc_now() - timedelta(days=8))
    item = create_item(reference_photo=create_jpeg())

    assert get_refusal(phone.get(f"/checklist-items/{item.id}/photo")) == (404, "photo_not_found")


def test_digest_changes_with_the_reference_photo(phone, task, item, back_office):
    digests = set()
    for content in (None, create_jpeg(8, 8), create_jpeg(9, 9)):
        back_office.update_row("checklist_items", item.id, reference_photo=content)
        digests.add(phone.get_task(task.id)["checklist"][0]["referencePhotoDigest"])

    assert len(digests) == 3
