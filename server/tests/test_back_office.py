import re
from uuid import uuid4

import psycopg
import pytest
from psycopg.types.json import Jsonb

from tests.support.databases import SERVER_DIRECTORY, create_database, execute_on_cluster

GUIDE_PATH = SERVER_DIRECTORY.parent / "docs" / "back-office.md"


def test_four_columns_are_a_complete_assignment(create_task, phone):
    body = phone.get_task(create_task().id)

    assert (body["status"], body["acceptedAt"], body["notes"]) == ("assigned", None, None)
    assert (body["photos"], body["checklist"], body["reports"]) == ([], [], [])


def test_update_advances_updated_at(create_task, back_office):
    task = create_task()

    assert back_office.update_row("tasks", task.id, notes="Ring").updated_at > task.updated_at


def test_reassignment_resets_an_unfinished_task(create_task, back_office, other_worker):
    task = create_task(status="in_progress")

    row = back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert (row.status, row.accepted_at, row.started_at) == ("assigned", None, None)
    assert row.assigned_at > task.assigned_at


def test_reassignment_keeps_a_completed_task_completed(create_task, back_office, other_worker):
    task = create_task(status="completed")

    row = back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert (row.status, row.completed_at) == ("completed", task.completed_at)


def test_reassignment_keeps_the_photos_for_the_back_office(
    create_task, phone, back_office, other_worker
):
    task = create_task(status="accepted")
    phone.upload_photo(task.id)

    back_office.update_row("tasks", task.id, worker_id=other_worker.id)

    assert back_office.select_row("task_photos", task_id=task.id).worker_id == task.worker_id


@pytest.mark.parametrize(
    ("table", "values", "expected_constraint"),
    [
        ("workers", {"email": "no address"}, "workers_email_valid"),
        ("workers", {"email": "a@example.com, b@example.com"}, "workers_email_valid"),
        ("workers", {"locale": "nl"}, "workers_locale_valid"),
        ("workers", {"display_name": " "}, "workers_display_name_not_blank"),
        ("properties", {"lat": 91}, "properties_lat_in_range"),
        ("properties", {"lng": float("nan")}, "properties_lng_in_range"),
        ("properties", {"country": "F"}, "properties_country_valid"),
        *(
            ("properties", {"linen_settings": Jsonb(value)}, "properties_linen_settings_valid")
            for value in ([], "2", {"beds": "2"}, {"beds": 1.5}, {"bedType": 1}, {"bed_type": "x"})
        ),
        ("tasks", {"status": "done"}, "tasks_status_valid"),
        ("tasks", {"window_end": "2020-01-01"}, "tasks_window_ordered"),
        ("tasks", {"window_end": "infinity"}, "tasks_times_in_range"),
        ("tasks", {"next_arrival_at": "-infinity"}, "tasks_next_arrival_in_range"),
        ("tasks", {"guest_count": -1}, "tasks_guest_count_in_range"),
        ("checklist_items", {"text": ""}, "checklist_items_text_not_blank"),
        ("checklist_items", {"reference_photo": b"GIF"}, "checklist_items_reference_photo_format"),
    ],
)
def test_bad_row_is_rejected_by_a_named_constraint(
    back_office, worker, site, create_task, create_item, table, values, expected_constraint
):
    rows = {
        "workers": worker,
        "properties": site,
        "tasks": create_task(),
        "checklist_items": create_item(),
    }

    with pytest.raises(psycopg.errors.CheckViolation) as violation:
        back_office.update_row(table, rows[table].id, **values)

    assert violation.value.diag.constraint_name == expected_constraint


def test_email_is_unique_whatever_its_case(back_office, worker):
    with pytest.raises(psycopg.errors.UniqueViolation, match="workers_email_unique"):
        back_office.insert_worker(email=worker.email.upper())


def test_protected_wifi_needs_a_password(back_office, secret):
    with pytest.raises(psycopg.errors.CheckViolation, match="property_secrets_wifi_complete"):
        back_office.execute(
            "UPDATE property_secrets SET wifi_password = NULL WHERE property_id = %s",
            secret.property_id,
        )


@pytest.fixture
def guide_examples():
    return re.findall(r"```sql\n(.*?)```", GUIDE_PATH.read_text(encoding="utf-8"), re.DOTALL)


@pytest.fixture
def restricted_back_office(guide_examples, template_url, connect_back_office, exit_stack):
    """A connection to a new database, as the role that the guide's first example creates."""
    role_name = f"nitida_test_{uuid4().hex[:12]}"
    exit_stack.callback(execute_on_cluster, f"DROP ROLE IF EXISTS {role_name}")
    back_office = connect_back_office(exit_stack.enter_context(create_database(template_url)))
    back_office.execute(guide_examples[0].replace("nitida_back_office", role_name))
    back_office.execute(f"GRANT {role_name} TO CURRENT_USER")
    back_office.execute(f"SET ROLE {role_name}")
    return back_office


def test_guide_examples_run_with_the_guides_role(restricted_back_office, guide_examples):
    for example in guide_examples[1:]:
        cursor = restricted_back_office.execute(example)

        is_write = example.startswith(("INSERT", "UPDATE", "DELETE"))
        assert cursor.rowcount > 0 or not is_write, example


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM sign_in_codes",
        "SELECT id FROM auth_sessions",
        "SELECT access_code FROM property_secrets",
        "DELETE FROM access_grants",
        "TRUNCATE tasks CASCADE",
    ],
)
def test_guides_role_has_no_further_privilege(restricted_back_office, statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        restricted_back_office.execute(statement)
