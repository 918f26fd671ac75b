import subprocess
from datetime import timedelta

import pytest
from psycopg.types.json import Jsonb

from nitida.clock import get_utc_now
from nitida.tasks.queries import HISTORY_PAGE_SIZE
from nitida.tasks.schemas import TaskList
from tests.support.databases import create_database
from tests.support.images import create_jpeg


def get_task_ids(body):
    return [task["id"] for task in body["tasks"]]


@pytest.fixture
def create_completed_task(create_task):
    return lambda **age: create_task(
        status="completed", completed_at=get_utc_now() - timedelta(**age)
    )


@pytest.fixture
def detailed_task(phone, create_task, create_item, back_office, site):
    """A task in progress in which every optional part is filled."""
    linen_settings = {"beds": 2, "bedType": "Queen", "towelsPerGuest": 2, "extraNotes": "Cot"}
    back_office.update_row("properties", site.id, linen_settings=Jsonb(linen_settings))
    item = create_item(reference_photo=create_jpeg())
    task = create_task(
        status="in_progress", notes='Clé "B" \\ 🗝', guest_count=3, next_arrival_at=get_utc_now()
    )
    phone.upload_required_photos(task.id)
    phone.put_tick(task.id, item.id)
    phone.upload_report_photo(phone.post_report(task.id).json()["id"])
    return task


def list_key_paths(value, prefix=""):
    if isinstance(value, list):
        return [path for item in value for path in list_key_paths(item, prefix)]
    if isinstance(value, dict):
        return [path for key in value for path in list_key_paths(value[key], f"{prefix}.{key}")]
    return [prefix]


@pytest.mark.parametrize("status", ["in_progress", "completed"])
def test_json_built_in_sql_has_exactly_the_schemas_keys(phone, detailed_task, back_office, status):
    back_office.update_row("tasks", detailed_task.id, status=status)

    body = phone.sync_tasks()

    expected_body = TaskList.model_validate(body).model_dump(by_alias=True)
    assert sorted(list_key_paths(body)) == sorted(list_key_paths(expected_body))
    assert {".tasks.reports.photos.id", ".tasks.checklist.id"} <= set(list_key_paths(body))


def test_list_and_detail_return_the_same_task(phone, detailed_task):
    [task] = phone.sync_tasks()["tasks"]

    assert task == phone.get_task(detailed_task.id)
    assert task["notes"] == detailed_task.notes


def test_worker_without_tasks_gets_empty_lists(phone):
    body = phone.sync_tasks()

    assert (body["tasks"], body["cancelledTaskIds"]) == ([], [])


def test_unchanged_cursor_gives_a_short_body(phone, detailed_task):
    cursor = phone.sync_tasks()["cursor"]

    response = phone.get("/tasks", params={"since": cursor})

    assert response.json() == {"cursor": cursor, "tasks": None, "cancelledTaskIds": None}
    assert len(response.content) < 200


def test_list_is_compressed(phone, detailed_task):
    assert phone.get("/tasks").headers["Content-Encoding"] == "gzip"


def test_completed_task_moves_to_the_history_after_7_days(phone, create_completed_task):
    recent_task = create_completed_task(days=6, hours=23)
    old_task = create_completed_task(days=7, minutes=1)

    assert get_task_ids(phone.sync_tasks()) == [str(recent_task.id)]
    assert get_task_ids(phone.get("/tasks/history").json()) == [str(old_task.id)]


def test_unfinished_task_stays_listed_however_old(phone, create_task):
    task = create_task(window_start=get_utc_now() - timedelta(days=90))

    assert get_task_ids(phone.sync_tasks()) == [str(task.id)]


def test_history_pages_hold_each_task_once_newest_first(phone, create_task):
    # Three tasks share each completion time, so a page boundary falls inside a tie.
    latest_time = get_utc_now() - timedelta(days=8)
    tasks = [
        create_task(
            status="completed", completed_at=latest_time - timedelta(hours=(index + 1) // 3)
        )
        for index in range(2 * HISTORY_PAGE_SIZE)
    ]

    first_page = phone.get("/tasks/history").json()
    last_page = phone.get("/tasks/history", params={"before": first_page["nextCursor"]}).json()

    tasks.sort(key=lambda task: (task.completed_at, task.id), reverse=True)
    assert get_task_ids(first_page) + get_task_ids(last_page) == [str(task.id) for task in tasks]
    assert last_page["nextCursor"] is None


def test_deleted_task_is_listed_as_cancelled(phone, detailed_task, back_office):
    back_office.delete_row("tasks", detailed_task.id)

    body = phone.sync_tasks()

    assert (body["tasks"], body["cancelledTaskIds"]) == ([], [str(detailed_task.id)])


def test_reassigned_task_leaves_without_a_cancellation(
    phone, create_task, other_worker, back_office
):
    back_office.update_row("tasks", create_task().id, worker_id=other_worker.id)

    body = phone.sync_tasks()

    assert (body["tasks"], body["cancelledTaskIds"]) == ([], [])


def test_purged_history_is_not_listed_as_cancelled(phone, create_completed_task, back_office):
    back_office.delete_row("tasks", create_completed_task(days=400).id)

    assert phone.sync_tasks()["cancelledTaskIds"] == []


def test_transaction_that_commits_late_is_not_missed(
    phone, create_task, connect_back_office, worker, site
):
    slow_writer = connect_back_office()
    with slow_writer.connection.transaction():
        late_task = slow_writer.insert_task(worker_id=worker.id, property_id=site.id)
        create_task()
        cursor = phone.sync_tasks()["cursor"]

    assert str(late_task.id) in get_task_ids(phone.sync_tasks(cursor))


@pytest.fixture
def restore_database(settings, exit_stack):
    def restore_dump():
        url = exit_stack.enter_context(create_database())
        dump = subprocess.check_output(["pg_dump", settings.database_url.get_secret_value()])
        psql_command = ["psql", "--no-psqlrc", "--set=ON_ERROR_STOP=1", url]
        subprocess.run(psql_command, input=dump, check=True, stdout=subprocess.DEVNULL)
        return url

    return restore_dump


def test_sync_continues_after_a_dump_and_restore(
    phone, detailed_task, restore_database, start_server, create_phone, connect_back_office
):
    cursor = phone.sync_tasks()["cursor"]
    restored_url = restore_database()
    restored_phone = create_phone(phone.token, start_server(database_url=restored_url))
    assert restored_phone.sync_tasks(cursor)["tasks"] is None

    connect_back_office(restored_url).delete_row("tasks", detailed_task.id)

    assert restored_phone.sync_tasks(cursor)["cancelledTaskIds"] == [str(detailed_task.id)]
