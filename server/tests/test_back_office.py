import psycopg
import pytest
from psycopg.types.json import Jsonb

from tests.support.phone import get_refusal

UNUSABLE_EMAILS = [
    "no address",
    "a@example.com, b@example.com",
    "Ana <ana@example.com>",
    "ana@example.com.",
    "ana@example..com",
    "ana@example.com\r",
    "ana@example.com\u00a0",
    "\ufeffana@example.com",
    "inês@example.com",
]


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


def test_task_reopened_for_another_worker_must_be_accepted(create_task, back_office, other_worker):
    task = create_task(status="completed")

    row = back_office.update_row("tasks", task.id, worker_id=other_worker.id, status="in_progress")

    assert (row.status, row.accepted_at, row.started_at) == ("assigned", None, None)


def test_reopened_task_can_be_completed_again(create_task, back_office, phone):
    task = create_task(status="in_progress")
    phone.upload_required_photos(task.id)
    phone.post_transition(task.id, "complete").raise_for_status()

    back_office.update_row("tasks", task.id, status="in_progress")

    assert phone.post_transition(task.id, "complete").status_code == 200


@pytest.mark.parametrize("column", ["accepted_at", "started_at", "completed_at"])
def test_null_does_not_replace_a_recorded_time(create_task, back_office, column):
    task = create_task(
        status="completed",
        accepted_at="2024-05-01 09:00Z",
        started_at="2024-05-01 10:00Z",
        completed_at="2024-05-01 12:00Z",
    )

    assert back_office.update_row("tasks", task.id, **{column: None}) == task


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
        *(("workers", {"email": email}, "workers_email_valid") for email in UNUSABLE_EMAILS),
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


def test_country_is_stored_in_upper_case(back_office):
    assert back_office.insert_property(country="pt").country == "PT"


def test_unusual_but_deliverable_email_can_sign_in(back_office, anonymous_phone):
    worker = back_office.insert_worker(email="sean.o'neil+work_2@mail-1.example.co.uk")

    assert anonymous_phone.request_code(worker.email).status_code == 204


def test_new_email_ends_the_sessions_of_the_previous_one(back_office, worker, phone):
    back_office.update_row("workers", worker.id, email=f"new.{worker.email}")

    assert get_refusal(phone.get("/me")) == (401, "unauthorized")


def test_new_email_revokes_the_code_sent_to_the_previous_one(
    back_office, worker, anonymous_phone, inbox
):
    anonymous_phone.request_code(worker.email)
    new_email = back_office.update_row("workers", worker.id, email=f"new.{worker.email}").email

    response = anonymous_phone.verify_code(new_email, inbox.get_latest_code(worker.email))

    assert get_refusal(response) == (401, "invalid_code")


def test_same_email_in_another_case_keeps_the_sessions(back_office, worker, phone):
    back_office.update_row("workers", worker.id, email=f" {worker.email.upper()} ")

    assert phone.get("/me").status_code == 200


def test_deleting_a_worker_without_tasks_ends_their_access(back_office, worker, phone):
    back_office.delete_row("workers", worker.id)

    assert get_refusal(phone.get("/me")) == (401, "unauthorized")
