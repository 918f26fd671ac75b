import pytest

from tests.support.phone import get_refusal


@pytest.fixture
def insert_attempts(back_office):
    def insert_rows(row_count, *, email, client_key, kind="code_request", age="1 minute"):
        back_office.execute(
            """
            INSERT INTO sign_in_attempts (kind, email, client_key, created_at)
            SELECT %s, %s, %s, now() - %s::interval FROM generate_series(1, %s)
            """,
            *(kind, email, client_key, age, row_count),
        )

    return insert_rows


@pytest.fixture
def client_key(anonymous_phone):
    return anonymous_phone.headers["X-Forwarded-For"]


def test_immediate_resend_is_refused_with_retry_after(anonymous_phone, worker):
    anonymous_phone.request_code(worker.email)

    response = anonymous_phone.request_code(worker.email)

    assert get_refusal(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 30


def test_resend_is_allowed_after_30_seconds(anonymous_phone, worker, insert_attempts, client_key):
    insert_attempts(1, email=worker.email, client_key=client_key, age="30 seconds")

    assert anonymous_phone.request_code(worker.email).status_code == 204


def test_signing_in_resets_the_resend_interval(anonymous_phone, worker, inbox):
    anonymous_phone.request_code(worker.email)
    anonymous_phone.verify_code(worker.email, inbox.get_latest_code(worker.email))

    assert anonymous_phone.request_code(worker.email).status_code == 204


def test_other_client_at_the_pair_limit_does_not_lock_the_worker_out(
    anonymous_phone, create_phone, worker, insert_attempts, client_key
):
    insert_attempts(5, email=worker.email, client_key=client_key)

    assert anonymous_phone.request_code(worker.email).status_code == 429
    assert create_phone().request_code(worker.email).status_code == 204


def test_other_client_at_the_verification_limit_cannot_use_up_a_code(
    anonymous_phone, create_phone, worker, inbox, insert_attempts, client_key
):
    insert_attempts(15, email=worker.email, client_key=client_key, kind="verification")
    phone = create_phone()
    phone.request_code(worker.email)

    for _ in range(5):
        anonymous_phone.verify_code(worker.email, "wrong")

    assert phone.verify_code(worker.email, inbox.get_latest_code(worker.email)).status_code == 200


@pytest.mark.parametrize(("request_count", "expected_status"), [(19, 204), (20, 429)])
def test_address_limit_counts_all_clients(
    anonymous_phone, worker, insert_attempts, request_count, expected_status
):
    insert_attempts(request_count, email=worker.email, client_key="other clients")

    assert anonymous_phone.request_code(worker.email).status_code == expected_status


@pytest.mark.parametrize(("request_count", "expected_status"), [(199, 204), (200, 429)])
def test_one_office_network_can_request_200_codes(
    anonymous_phone, worker, insert_attempts, client_key, request_count, expected_status
):
    insert_attempts(request_count, email="colleagues@example.com", client_key=client_key)

    assert anonymous_phone.request_code(worker.email).status_code == expected_status


def test_unknown_addresses_count_against_the_client(anonymous_phone, insert_attempts, client_key):
    insert_attempts(199, email="colleagues@example.com", client_key=client_key)

    assert anonymous_phone.request_code("first@example.com").status_code == 404
    assert anonymous_phone.request_code("second@example.com").status_code == 429


def test_limits_end_after_an_hour(anonymous_phone, worker, insert_attempts, client_key):
    insert_attempts(200, email=worker.email, client_key=client_key, age="1 hour")

    assert anonymous_phone.request_code(worker.email).status_code == 204


@pytest.mark.parametrize(
    "forwarded_for_values",
    [
        pytest.param(["2001:db8::1", "2001:db8::2"], id="one IPv6 network"),
        pytest.param(["192.0.2.1, 203.0.113.9", "192.0.2.2, 203.0.113.9"], id="forged first hop"),
    ],
)
def test_client_cannot_vary_its_key(anonymous_phone, worker, forwarded_for_values):
    statuses = []
    for value in forwarded_for_values:
        anonymous_phone.headers["X-Forwarded-For"] = value
        statuses.append(anonymous_phone.request_code(worker.email).status_code)

    assert statuses == [204, 429]
