from datetime import timedelta
from uuid import uuid4

import pytest

from nitida.clock import get_utc_now
from nitida.reports.emails import send_report_emails
from tests.support.inbox import get_text
from tests.support.servers import run_job


@pytest.fixture
def task(create_task, back_office):
    back_office.execute("DELETE FROM report_emails")
    return create_task(status="accepted")


@pytest.fixture
def coordinator_email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def send_emails(override_settings, coordinator_email, inbox):
    """Run the job, and return all that the coordinator has received."""

    def send(process_count=1, **overrides):
        settings = override_settings(coordinator_email=coordinator_email, **overrides)
        run_job(send_report_emails, settings, process_count)
        return inbox.get_messages(coordinator_email)

    return send


def test_email_describes_the_report(phone, task, worker, send_emails):
    phone.post_report(task.id, urgent=True, description="Water everywhere")

    [message] = send_emails()

    assert message["Subject"] == "Urgent: Damage – Loft Marais"
    assert message["Reply-To"] == worker.email
    for expected_text in ("Water everywhere", "12 rue des Archives", "Ana Costa"):
        assert expected_text in get_text(message)


def test_email_is_in_the_coordinators_language(phone, task, send_emails):
    phone.post_report(task.id)

    [message] = send_emails(coordinator_locale="de")

    assert message["Subject"] == "Schaden – Loft Marais"


def test_description_stays_text_in_the_html_part(phone, task, send_emails):
    phone.post_report(task.id, description="<img src=x> {count}")

    [message] = send_emails()

    assert "&lt;img src=x&gt; {count}" in get_text(message, "html")


def test_report_is_sent_once_despite_repeats_and_several_processes(phone, task, send_emails):
    report_id = phone.post_report(task.id).json()["id"]
    send_emails(process_count=3)

    phone.post_report(task.id, id=report_id)

    assert len(send_emails()) == 1


def test_email_waits_for_the_announced_photos(phone, task, send_emails):
    report_id = phone.post_report(task.id, photoCount=2).json()["id"]
    phone.upload_report_photo(report_id)
    assert send_emails() == []

    phone.upload_report_photo(report_id)

    [message] = send_emails()
    assert [part.get_content_type() for part in message.iter_attachments()] == ["image/jpeg"] * 2


@pytest.mark.parametrize(("is_urgent", "age_minutes"), [(True, 1), (False, 10)])
def test_email_goes_without_photos_that_never_arrive(
    phone, task, send_emails, back_office, is_urgent, age_minutes
):
    report_id = phone.post_report(task.id, photoCount=2, urgent=is_urgent).json()["id"]
    received_at = get_utc_now() - timedelta(minutes=age_minutes)
    back_office.update_row("problem_reports", report_id, received_at=received_at)

    [message] = send_emails()

    assert "Photos not received yet: 2" in get_text(message)


def test_email_is_retried_after_an_smtp_failure(
    phone, task, send_emails, inbox, coordinator_email, back_office
):
    phone.post_report(task.id)
    with inbox.refuse_address(coordinator_email):
        assert send_emails() == []

    back_office.execute("UPDATE report_emails SET next_attempt_at = now()")

    assert len(send_emails()) == 1


def test_email_goes_after_the_property_was_deleted(phone, task, send_emails, back_office):
    back_office.delete_row("tasks", task.id)
    back_office.delete_row("properties", task.property_id)
    phone.post_report(task.id)

    [message] = send_emails()

    assert str(task.property_id) in message["Subject"]


def test_nothing_is_queued_without_a_coordinator(task, sign_in, worker, start_server, send_emails):
    phone = sign_in(worker, server=start_server(coordinator_email=None))

    phone.post_report(task.id).raise_for_status()

    assert send_emails() == []
