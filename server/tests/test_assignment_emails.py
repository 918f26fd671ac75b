from datetime import timedelta

import pytest

from nitida.clock import get_utc_now
from nitida.enums import Locale
from nitida.localization import load_strings
from nitida.tasks.emails import send_assignment_emails
from tests.support.inbox import get_text
from tests.support.servers import run_job, wait_until


@pytest.fixture
def assign_task(create_task, back_office):
    back_office.execute("DELETE FROM assignment_emails")

    def insert_task(age_seconds=125, **values):
        return create_task(assigned_at=get_utc_now() - timedelta(seconds=age_seconds), **values)

    return insert_task


@pytest.fixture
def send_emails(settings, inbox, worker):
    """Run the job, and return all that the worker has received."""

    def run_email_job(process_count=1):
        run_job(send_assignment_emails, settings, process_count)
        return inbox.get_messages(worker.email)

    return run_email_job


def test_scheduler_sends_the_email(assign_task, start_server, inbox, worker):
    start_server(email_poll_seconds=0.1)

    task = assign_task()

    [message] = wait_until(lambda: inbox.get_messages(worker.email))
    assert f"https://nitida.example.com/open/tasks/{task.id}" in get_text(message)


def test_recent_assignment_is_not_emailed(assign_task, send_emails):
    assign_task(age_seconds=80)

    assert send_emails() == []


def test_batch_gives_one_message_once_despite_several_processes(assign_task, send_emails):
    tasks = [assign_task() for _ in range(3)]
    send_emails(process_count=3)

    [message] = send_emails()

    assert message["Subject"] == "3 new tasks to accept"
    assert all(str(task.id) in get_text(message) for task in tasks)


def test_message_waits_for_the_rest_of_its_batch(assign_task, send_emails):
    assign_task(age_seconds=121)
    assign_task(age_seconds=91)

    assert send_emails() == []


def test_steady_assignments_delay_the_message_by_at_most_five_minutes(assign_task, send_emails):
    assign_task(age_seconds=300)
    assign_task(age_seconds=91)

    assert len(send_emails()) == 1


def test_long_batch_lists_the_first_20_tasks(assign_task, send_emails):
    for _ in range(23):
        assign_task()

    [message] = send_emails()

    assert get_text(message).count("/open/tasks/") == 20
    assert "More tasks in the app: 3" in get_text(message)


@pytest.mark.parametrize("change", ["acceptance", "cancellation", "reassignment", "deactivation"])
def test_ended_assignment_is_not_emailed(
    assign_task, send_emails, phone, back_office, worker, other_worker, change
):
    task = assign_task()

    {
        "acceptance": lambda: phone.post_transition(task.id, "accept"),
        "cancellation": lambda: back_office.delete_row("tasks", task.id),
        "reassignment": lambda: back_office.update_row("tasks", task.id, worker_id=other_worker.id),
        "deactivation": lambda: back_office.update_row("workers", worker.id, active=False),
    }[change]()

    assert send_emails() == []
    assert back_office.select_rows("assignment_emails", worker_id=worker.id) == []


def test_new_assignee_is_emailed_too(assign_task, send_emails, back_office, worker, other_worker):
    task = assign_task(worker_id=other_worker.id)
    send_emails()

    back_office.update_row("tasks", task.id, worker_id=worker.id)
    back_office.update_row("tasks", task.id, assigned_at=task.assigned_at)

    assert len(send_emails()) == 1


def test_failed_email_waits_for_the_retry_delay(
    assign_task, send_emails, inbox, worker, monkeypatch
):
    monkeypatch.setattr("nitida.tasks.emails.RETRY_DELAY", timedelta(hours=1))
    assign_task()
    with inbox.refuse_address(worker.email):
        send_emails()

    assert send_emails() == []


def test_email_is_retried_after_an_smtp_failure(
    assign_task, send_emails, inbox, worker, back_office
):
    assign_task()
    with inbox.refuse_address(worker.email):
        assert send_emails() == []

    back_office.execute("UPDATE assignment_emails SET next_attempt_at = now()")

    assert len(send_emails()) == 1


def test_refused_address_does_not_block_other_workers(
    assign_task, send_emails, inbox, other_worker
):
    assign_task(worker_id=other_worker.id)
    assign_task()

    with inbox.refuse_address(other_worker.email):
        assert len(send_emails()) == 1


def test_email_contains_no_notes_or_secret(assign_task, send_emails, secret):
    assign_task(notes="Key under the mat")

    [message] = send_emails()

    for value in ("Key under the mat", secret.access_code, secret.wifi_password):
        assert value not in get_text(message) + get_text(message, "html")


def test_property_name_stays_text(assign_task, send_emails, back_office, site):
    back_office.update_row("properties", site.id, name="<b>Côte</b>\r\nBcc: x@example.com")
    assign_task()

    [message] = send_emails()

    assert message["Subject"] == "New task: <b>Côte</b> Bcc: x@example.com"
    assert "<b>" not in get_text(message, "html")


def test_encoded_word_in_a_property_name_adds_no_header(
    assign_task, send_emails, back_office, site
):
    back_office.update_row("properties", site.id, name="=?utf-8?q?a=0D=0AX-Added:_b?=")
    assign_task()

    [message] = send_emails()

    assert "X-Added" not in message


@pytest.mark.parametrize("locale", Locale)
def test_email_is_in_the_workers_language(assign_task, send_emails, back_office, worker, locale):
    back_office.update_row("workers", worker.id, locale=locale.value)
    assign_task()

    [message] = send_emails()

    assert load_strings(locale)["assignment"]["footer"] in get_text(message)
