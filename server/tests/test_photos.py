import errno
from functools import partial
from uuid import uuid4

import pytest

from nitida.photos import store
from nitida.photos.images import MAX_FILE_BYTES
from tests.support.images import create_jpeg, decode_image
from tests.support.phone import get_refusal, get_sorted_statuses, send_concurrently


@pytest.fixture
def task(create_task):
    return create_task(status="in_progress")


@pytest.fixture
def count_new_files(settings):
    initial_paths = set(settings.photo_directory.rglob("*.jpg"))
    return lambda: len(set(settings.photo_directory.rglob("*.jpg")) - initial_paths)


@pytest.fixture
def insert_photo_rows(back_office, task):
    def insert_rows(row_count, *, worker_id=task.worker_id):
        back_office.execute(
            """
            INSERT INTO task_photos
                (task_id, worker_id, kind, storage_path, taken_at, width, height)
            SELECT %s, %s, 'before', 'absent.jpg', now(), 1, 1 FROM generate_series(1, %s)
            """,
            *(task.id, worker_id, row_count),
        )

    return insert_rows


def test_upload_stores_a_record_and_its_file(phone, task, back_office, settings):
    response = phone.upload_photo(task.id, "after", content=create_jpeg(3000, 2000))

    row = back_office.select_row("task_photos", id=response.json()["id"])
    stored_image = decode_image((settings.photo_directory / row.storage_path).read_bytes())
    assert response.status_code == 201
    assert (row.kind, row.worker_id) == ("after", task.worker_id)
    assert stored_image.size == (row.width, row.height) == (2048, 1365)


@pytest.mark.parametrize(
    ("query", "expected_size"), [("", (800, 600)), ("?size=thumbnail", (400, 300))]
)
def test_photo_is_served_in_both_sizes(phone, task, query, expected_size):
    photo_id = phone.upload_photo(task.id, content=create_jpeg(800, 600)).json()["id"]

    response = phone.get(f"/photos/{photo_id}{query}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).size == expected_size


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [
        ("assigned", (409, "wrong_task_status")),
        ("accepted", (201, None)),
        ("in_progress", (201, None)),
        ("completed", (409, "wrong_task_status")),
    ],
)
def test_upload_depends_on_the_status(phone, create_task, status, expected_outcome):
    assert get_refusal(phone.upload_photo(create_task(status=status).id)) == expected_outcome


def test_concurrent_repeats_store_one_photo(phone, task, count_new_files):
    responses = send_concurrently([partial(phone.upload_photo, task.id, id=str(uuid4()))] * 4)

    assert get_sorted_statuses(responses) == [200, 200, 200, 201]
    assert count_new_files() == 2


def test_repeat_succeeds_at_the_limit_and_after_completion(
    phone, task, insert_photo_rows, back_office
):
    photo = phone.upload_photo(task.id).json()
    insert_photo_rows(29)
    back_office.update_row("tasks", task.id, status="completed")

    response = phone.upload_photo(task.id, id=photo["id"])

    assert (response.status_code, response.json()) == (200, photo)


def test_id_of_another_tasks_photo_is_a_conflict(phone, task, create_task):
    photo_id = phone.upload_photo(task.id).json()["id"]

    response = phone.upload_photo(create_task(status="accepted").id, id=photo_id)

    assert get_refusal(response) == (409, "id_conflict")


def test_limit_of_30_holds_under_concurrent_uploads(
    phone, task, insert_photo_rows, count_new_files
):
    insert_photo_rows(28)

    responses = send_concurrently([partial(phone.upload_photo, task.id)] * 6)

    refusals = sorted(get_refusal(response) for response in responses)
    assert refusals == [(201, None)] * 2 + [(409, "photo_limit_reached")] * 4
    assert count_new_files() == 4


def test_limit_is_per_kind(phone, task, insert_photo_rows):
    insert_photo_rows(30)

    assert phone.upload_photo(task.id, "after").status_code == 201


def test_previous_workers_photos_are_hidden(phone, task, insert_photo_rows, other_worker):
    insert_photo_rows(1, worker_id=other_worker.id)

    assert phone.get_task(task.id)["photos"] == []


def test_previous_workers_photos_do_not_count_toward_the_limit(
    phone, task, insert_photo_rows, other_worker
):
    insert_photo_rows(30, worker_id=other_worker.id)

    assert phone.upload_photo(task.id).status_code == 201


def test_photo_is_unreadable_by_both_workers_after_reassignment(
    phone, other_phone, other_worker, task, back_office
):
    photo_id = phone.upload_photo(task.id).json()["id"]

    back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert phone.get(f"/photos/{photo_id}").status_code == 404
    assert other_phone.get(f"/photos/{photo_id}").status_code == 404


def test_photo_can_be_deleted_before_completion(phone, task):
    photo_id = phone.upload_photo(task.id).json()["id"]

    assert phone.delete(f"/photos/{photo_id}").status_code == 204
    assert get_refusal(phone.get(f"/photos/{photo_id}")) == (404, "photo_not_found")


def test_photo_cannot_be_deleted_after_completion(phone, task):
    phone.upload_required_photos(task.id)
    photos = phone.post_transition(task.id, "complete").json()["photos"]

    response = phone.delete(f"/photos/{photos[0]['id']}")

    assert get_refusal(response) == (409, "wrong_task_status")
    assert response.json()["task"]["photos"] == photos


@pytest.mark.parametrize(
    ("byte_count", "expected_outcome"),
    [
        (0, (422, "photo_empty")),
        (MAX_FILE_BYTES, (422, "photo_invalid")),
        (MAX_FILE_BYTES + 1, (413, "photo_too_large")),
        (MAX_FILE_BYTES * 2, (413, "photo_too_large")),
    ],
)
def test_unusable_file_is_refused_by_name(phone, task, byte_count, expected_outcome):
    assert get_refusal(phone.upload_photo(task.id, content=bytes(byte_count))) == expected_outcome


def test_full_disk_leaves_no_record_and_no_file(phone, task, count_new_files, monkeypatch):
    def raise_disk_full(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(store.os, "fsync", raise_disk_full)

    response = phone.upload_photo(task.id)

    assert get_refusal(response) == (507, "storage_full")
    assert phone.get_task(task.id)["photos"] == []
    assert count_new_files() == 0


def test_record_whose_file_is_missing_is_not_found(phone, task, insert_photo_rows):
    insert_photo_rows(1)
    [photo] = phone.get_task(task.id)["photos"]

    assert get_refusal(phone.get(f"/photos/{photo['id']}")) == (404, "photo_not_found")
