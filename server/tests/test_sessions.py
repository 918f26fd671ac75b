from datetime import timedelta

import jwt
import pytest

from nitida.clock import get_utc_now
from tests.support.phone import get_refusal


@pytest.fixture
def renewed_phone(phone, create_phone):
    return create_phone(phone.post("/auth/refresh").json()["token"])


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_renewal_extends_token_and_session_to_30_days(renewed_phone, back_office, worker):
    expires_at = back_office.select_row("auth_sessions", worker_id=worker.id).expires_at

    assert timedelta(days=29) < expires_at - get_utc_now() <= timedelta(days=30)
    assert read_claims(renewed_phone.token)["exp"] == int(expires_at.timestamp())


def test_renewal_leaves_the_old_token_valid(phone, renewed_phone):
    assert phone.get("/me").status_code == 200
    assert renewed_phone.get("/me").status_code == 200


def test_sign_out_revokes_the_old_and_the_renewed_token(phone, renewed_phone):
    assert renewed_phone.post("/auth/sign-out").status_code == 204

    assert get_refusal(phone.get("/me")) == (401, "unauthorized")
    assert get_refusal(renewed_phone.get("/me")) == (401, "unauthorized")


def test_sign_out_leaves_the_workers_other_phone_signed_in(phone, sign_in, worker):
    sign_in(worker).post("/auth/sign-out")

    assert phone.get("/me").status_code == 200


def test_deactivation_ends_access_at_the_next_request(phone, back_office, worker):
    back_office.update_row("workers", worker.id, active=False)

    assert get_refusal(phone.get("/tasks")) == (401, "unauthorized")


def test_expired_token_is_refused(phone, create_phone, settings):
    claims = read_claims(phone.token) | {"exp": get_utc_now() - timedelta(seconds=1)}
    token = jwt.encode(claims, settings.jwt_secret.get_secret_value())

    assert get_refusal(create_phone(token).get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_our_signature_is_refused(phone, create_phone, key, algorithm):
    token = jwt.encode(read_claims(phone.token), key, algorithm)

    assert get_refusal(create_phone(token).get("/me")) == (401, "unauthorized")
