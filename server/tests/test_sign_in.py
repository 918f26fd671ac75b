from datetime import timedelta
from functools import partial

import pytest

from nitida.auth import codes
from nitida.clock import get_utc_now
from nitida.enums import Locale
from nitida.localization import load_strings
from tests.support.inbox import get_text
from tests.support.phone import get_refusal, get_sorted_statuses, send_concurrently
from tests.support.servers import bind_free_port

WRONG_CODE = "wrong"


@pytest.fixture
def request_code(create_phone, worker, inbox):
    def fetch_code():
        create_phone().request_code(worker.email).raise_for_status()
        return inbox.get_latest_code(worker.email)

    return fetch_code


@pytest.fixture
def verify_code(anonymous_phone, worker):
    return partial(anonymous_phone.verify_code, worker.email)


def test_emailed_code_gives_a_working_token(request_code, verify_code, create_phone, worker):
    session = verify_code(request_code()).json()

    assert create_phone(session["token"]).get("/me").json() == session["worker"]
    assert session["worker"]["id"] == str(worker.id)


def test_email_matching_ignores_case_and_surrounding_spaces(anonymous_phone, back_office, inbox):
    back_office.insert_worker(email=" Mixed.Case@Example.com ")

    anonymous_phone.request_code("  mixed.CASE@example.com\n").raise_for_status()
    code = inbox.get_latest_code("Mixed.Case@Example.com")

    assert anonymous_phone.verify_code("MIXED.case@example.com ", code).status_code == 200


def test_pasted_code_may_contain_spaces(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]}\u00a0{code[3:]}\n").status_code == 200


def test_leading_zeros_are_part_of_the_code(request_code, verify_code, monkeypatch):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda limit: 42)

    assert request_code() == "000042"
    assert verify_code("42").status_code == 401
    assert verify_code("000042").status_code == 200


def test_unknown_email_is_not_found_each_time(anonymous_phone):
    responses = [anonymous_phone.request_code("nobody@example.com") for _ in range(2)]

    assert [get_refusal(response) for response in responses] == [(404, "account_not_found")] * 2


def test_inactive_worker_is_not_found(anonymous_phone, back_office):
    worker = back_office.insert_worker(active=False)

    assert get_refusal(anonymous_phone.request_code(worker.email)) == (404, "account_not_found")


def test_code_is_refused_after_deactivation(request_code, verify_code, back_office, worker):
    code = request_code()
    back_office.update_row("workers", worker.id, active=False)

    assert get_refusal(verify_code(code)) == (401, "invalid_code")


def test_code_does_not_sign_in_another_worker(request_code, anonymous_phone, other_worker):
    response = anonymous_phone.verify_code(other_worker.email, request_code())

    assert get_refusal(response) == (401, "invalid_code")


def test_code_is_stored_hashed_for_ten_minutes(request_code, back_office, worker):
    code = request_code()

    row = back_office.select_row("sign_in_codes", worker_id=worker.id)
    assert code not in row.code_hash
    assert timedelta(minutes=9) < row.expires_at - get_utc_now() <= timedelta(minutes=10)


def test_expired_code_is_refused(request_code, verify_code, back_office, worker):
    code = request_code()
    back_office.execute(
        "UPDATE sign_in_codes SET expires_at = now() WHERE worker_id = %s", worker.id
    )

    assert get_refusal(verify_code(code)) == (401, "invalid_code")


def test_code_works_once_under_concurrent_requests(request_code, create_phone, worker):
    code = request_code()

    responses = send_concurrently(
        [partial(create_phone().verify_code, worker.email, code) for _ in range(4)]
    )

    assert get_sorted_statuses(responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(request_code, verify_code, wrong_count, expected_status):
    code = request_code()
    for _ in range(wrong_count):
        verify_code(WRONG_CODE)

    assert verify_code(code).status_code == expected_status


def test_attempt_limit_holds_across_servers(
    request_code, create_phone, server, start_server, worker
):
    request_code()
    phones = [create_phone(server=target) for target in [server, start_server()] * 5]

    responses = send_concurrently(
        [partial(phone.verify_code, worker.email, WRONG_CODE) for phone in phones]
    )

    assert get_sorted_statuses(responses) == [401] * 5 + [429] * 5


def test_resend_leaves_the_earlier_code_valid(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 200


def test_wrong_attempts_count_against_every_code(request_code, verify_code):
    issued_codes = [request_code(), request_code()]
    for _ in range(5):
        verify_code(WRONG_CODE)

    refusals = [get_refusal(verify_code(code)) for code in issued_codes]

    assert refusals == [(429, "too_many_attempts")] * 2


def test_new_code_works_after_too_many_attempts(request_code, verify_code):
    request_code()
    for _ in range(6):
        verify_code(WRONG_CODE)

    assert verify_code(request_code()).status_code == 200


def test_failed_delivery_is_reported_and_can_be_retried_at_once(anonymous_phone, worker, inbox):
    with inbox.refuse_address(worker.email):
        response = anonymous_phone.request_code(worker.email)

    assert get_refusal(response) == (503, "mail_not_sent")
    assert anonymous_phone.request_code(worker.email).status_code == 204


@pytest.mark.parametrize("locale", Locale)
def test_code_email_is_in_the_workers_language(request_code, back_office, worker, inbox, locale):
    back_office.update_row("workers", worker.id, locale=locale.value)

    code = request_code()

    [message] = inbox.get_messages(worker.email)
    assert message["Subject"] == load_strings(locale)["code"]["subject"]
    assert f'lang="{locale}"' in get_text(message, "html")
    assert code in get_text(message, "html")


def test_stalled_smtp_server_is_reported(create_phone, start_server, worker, monkeypatch):
    monkeypatch.setattr("nitida.mail.mailer.INTERACTIVE_TIMEOUT_SECONDS", 0.05)
    with bind_free_port() as silent_socket:
        silent_socket.listen()
        phone = create_phone(server=start_server(smtp_port=silent_socket.getsockname()[1]))

        assert get_refusal(phone.request_code(worker.email)) == (503, "mail_not_sent")
