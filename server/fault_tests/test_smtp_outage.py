from datetime import timedelta

import pytest

from fault_tests.invariants import assert_full_recovery
from fault_tests.load import RECOVERY_TIMEOUT_SECONDS
from nitida.clock import get_utc_now
from tests.support.inbox import run_inbox
from tests.support.phone import Phone, get_refusal
from tests.support.servers import wait_until


def test_work_goes_on_and_queued_emails_arrive(
    load, smtp_stack, inbox, back_office, site, settings
):
    smtp_stack.close()
    worker = back_office.insert_worker()
    assigned_at = get_utc_now() - timedelta(minutes=3)
    back_office.insert_task(worker_id=worker.id, property_id=site.id, assigned_at=assigned_at)
    load.wait_for_progress()
    assert_full_recovery(load, back_office)
    assert load.list_failures() == []
    queued_report_count = len(back_office.select_rows("report_emails"))
    assert queued_report_count > 0

    with run_inbox(port=inbox.port) as new_inbox:
        wait_until(lambda: new_inbox.get_messages(worker.email), RECOVERY_TIMEOUT_SECONDS)
        wait_until(lambda: not back_office.select_rows("report_emails"), RECOVERY_TIMEOUT_SECONDS)

    assert len(new_inbox.get_messages(worker.email)) == 1
    message_count = sum(
        len(mailbox.get_messages(settings.coordinator_email)) for mailbox in (inbox, new_inbox)
    )
    # A message that was accepted just as the SMTP server stopped is sent again.
    assert message_count >= len(back_office.select_rows("problem_reports"))


@pytest.mark.usefixtures("load")
def test_sign_in_works_as_soon_as_smtp_is_back(server, smtp_stack, inbox, back_office):
    email = back_office.insert_worker().email
    with Phone(server) as phone:
        smtp_stack.close()
        assert get_refusal(phone.request_code(email)) == (503, "mail_not_sent")

        new_inbox = smtp_stack.enter_context(run_inbox(port=inbox.port))
        phone.request_code(email).raise_for_status()

        assert phone.verify_code(email, new_inbox.get_latest_code(email)).status_code == 200
