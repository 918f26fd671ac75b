import asyncio
import random
from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image

from nitida.clock import get_utc_now
from nitida.reports.emails import send_report_emails
from tests.support.images import decode_image, encode_image
from tests.support.inbox import get_text, run_inbox
from tests.support.servers import run_job, run_server, wait_until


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

    def run_email_job(process_count=1, **overrides):
        settings = override_settings(coordinator_email=coordinator_email, **overrides)
        run_job(send_report_emails, settings, process_count)
        return inbox.get_messages(coordinator_email)

    return run_email_job


@pytest.fixture
def delay_acknowledgements(inbox, monkeypatch):
    """Make the SMTP server keep each message at once, and acknowledge it a second later."""
    store_message = inbox.handle_DATA

    async def acknowledge_slowly(server, session, envelope):
        reply = await store_message(server, session, envelope)
        await asyncio.sleep(1)
        return reply

    monkeypatch.setattr(inbox, "handle_DATA", acknowledge_slowly)


def test_email_describes_the_report(phone, task, worker, send_emails):
    phone.post_report(task.id, urgent=True, description="Water everywhere")

    [message] = send_emails()

    assert message["Subject"] == "Urgent: Damage – Loft Marais"
    assert message["Reply-To"] == worker.email
    for expected_text in ("Water everywhere", "12 rue des Archives", "Ana Costa"):
        assert expected_text in get_text(message)


def test_email_reaches_each_listed_coordinator(phone, task, override_settings, inbox):
    addresses = [f"{uuid4().hex}@example.com" for _ in range(2)]
    phone.post_report(task.id)

    run_job(send_report_emails, override_settings(coordinator_email=", ".join(addresses)))

    assert [len(inbox.get_messages(address)) for address in addresses] == [1, 1]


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
def test_email_is_sent_without_photos_that_never_arrive(
    phone, task, send_emails, back_office, is_urgent, age_minutes
):
    report_id = phone.post_report(task.id, photoCount=2, urgent=is_urgent).json()["id"]
    received_at = get_utc_now() - timedelta(minutes=age_minutes)
    back_office.update_row("problem_reports", report_id, received_at=received_at)

    [message] = send_emails()

    assert "Photos not received yet: 2" in get_text(message)


def test_failed_email_waits_for_the_retry_delay(
    phone, task, send_emails, inbox, coordinator_email, monkeypatch
):
    monkeypatch.setattr("nitida.reports.emails.RETRY_DELAY", timedelta(hours=1))
    phone.post_report(task.id)
    with inbox.refuse_address(coordinator_email):
        send_emails()

    assert send_emails() == []


def test_email_is_retried_after_an_smtp_failure(
    phone, task, send_emails, inbox, coordinator_email, back_office
):
    phone.post_report(task.id)
    with inbox.refuse_address(coordinator_email):
        assert send_emails() == []

    back_office.execute("UPDATE report_emails SET next_attempt_at = now()")

    assert len(send_emails()) == 1


@pytest.mark.usefixtures("delay_acknowledgements")
def test_slow_smtp_server_gets_the_report_once(phone, task, send_emails, back_office, monkeypatch):
    monkeypatch.setattr("nitida.mail.mailer.INTERACTIVE_TIMEOUT_SECONDS", 0.25)
    phone.post_report(task.id)
    send_emails()

    back_office.execute("UPDATE report_emails SET next_attempt_at = now()")

    assert len(send_emails()) == 1


@pytest.mark.usefixtures("delay_acknowledgements")
def test_shutdown_during_delivery_does_not_repeat_the_email(
    phone, task, send_emails, inbox, coordinator_email, override_settings
):
    phone.post_report(task.id)
    settings = override_settings(coordinator_email=coordinator_email, email_poll_seconds=0.1)

    with run_server(settings):
        wait_until(lambda: inbox.get_messages(coordinator_email))

    assert len(send_emails()) == 1


def test_report_over_the_smtp_size_limit_is_sent_with_thumbnails(
    phone, task, send_emails, coordinator_email
):
    noise_image = Image.frombytes("L", (1200, 1200), random.Random(0).randbytes(1200 * 1200))
    report_id = phone.post_report(task.id, photoCount=1).json()["id"]
    phone.upload_report_photo(report_id, content=encode_image(noise_image))

    with run_inbox(data_size_limit=300_000) as limited_inbox:
        send_emails(smtp_port=limited_inbox.port)

    [message] = limited_inbox.get_messages(coordinator_email)
    [attachment] = message.iter_attachments()
    assert decode_image(attachment.get_content()).size == (400, 400)


def test_unreadable_photo_file_blocks_no_report(phone, task, send_emails, back_office, tmp_path):
    report_id = phone.post_report(task.id, photoCount=1).json()["id"]
    photo_id = phone.upload_report_photo(report_id).json()["id"]
    phone.post_report(task.id)
    # Reading a directory fails for root too, unlike reading a file without permissions.
    (tmp_path / back_office.select_row("report_photos", id=photo_id).storage_path).mkdir(
        parents=True
    )

    assert len(send_emails(photo_directory=tmp_path)) == 2


def test_email_is_sent_after_the_property_was_deleted(phone, task, send_emails, back_office):
    back_office.delete_row("tasks", task.id)
    back_office.delete_row("properties", task.property_id)
    phone.post_report(task.id)

    [message] = send_emails()

    assert str(task.property_id) in message["Subject"]


def test_nothing_is_queued_without_a_coordinator(task, sign_in, worker, start_server, send_emails):
    phone = sign_in(worker, server=start_server(coordinator_email=None))

    phone.post_report(task.id).raise_for_status()

    assert send_emails() == []
