"""Every operation in `openapi.json`, called by its owner, anonymously and by another worker."""

import logging

import pytest
from jsonschema import validate

from tests.support.openapi import OPERATIONS, inline_references
from tests.support.phone import get_refusal

PUBLIC_OPERATIONS = {"POST /auth/code", "POST /auth/verify", "GET /health"}
PRIVATE_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
OWNED_OPERATIONS = [name for name in PRIVATE_OPERATIONS if "_id}" in name and "/me/" not in name]


@pytest.mark.parametrize("operation_name", PRIVATE_OPERATIONS)
def test_owner_gets_the_documented_response(sample_requests, phone, operation_name):
    response = sample_requests.send_request(phone, operation_name).raise_for_status()

    content = OPERATIONS[operation_name]["responses"][str(response.status_code)].get("content", {})
    assert response.headers["Cache-Control"] == "no-store"
    if "application/json" in content:
        validate(response.json(), inline_references(content["application/json"]["schema"]))


@pytest.mark.parametrize("operation_name", PRIVATE_OPERATIONS)
def test_anonymous_caller_is_unauthorized(sample_requests, anonymous_phone, operation_name):
    response = sample_requests.send_request(anonymous_phone, operation_name)

    assert get_refusal(response) == (401, "unauthorized")


@pytest.mark.parametrize("operation_name", OWNED_OPERATIONS)
def test_other_worker_finds_nothing(sample_requests, phone, other_phone, operation_name):
    cursor = phone.sync_tasks()["cursor"]

    response = sample_requests.send_request(other_phone, operation_name)

    assert response.status_code == 404
    assert response.json()["code"] in {"task_not_found", "photo_not_found", "report_not_found"}
    assert phone.sync_tasks()["cursor"] == cursor


@pytest.mark.parametrize("path", ["/tasks", "/tasks/history"])
def test_other_workers_lists_are_empty(create_task, other_phone, path):
    create_task()
    create_task(status="completed", completed_at="2020-01-01Z")

    assert other_phone.get(path).json()["tasks"] == []


@pytest.mark.parametrize(
    "operation_name", [name for name in PRIVATE_OPERATIONS if not name.endswith("/access")]
)
def test_no_other_response_contains_a_secret(sample_requests, phone, secret, operation_name):
    response = sample_requests.send_request(phone, operation_name)

    for value in (secret.access_code, secret.wifi_ssid, secret.wifi_password):
        assert value not in response.text


def test_log_contains_no_secret_code_or_token(
    anonymous_phone, create_phone, create_task, worker, secret, inbox, caplog, monkeypatch
):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(logging.getLogger("httpx2"), "disabled", True)
    monkeypatch.setattr("nitida.auth.codes.generate_code", lambda: "918273")
    anonymous_phone.request_code(worker.email)
    phone = create_phone(anonymous_phone.verify_code(worker.email, "918273").json()["token"])

    with phone.subscribe():
        phone.request_access(create_task(status="accepted").id).raise_for_status()
        phone.get("/me", params={"token": phone.token})
        phone.get("/health")

    assert "POST /auth/verify status=200" in caplog.text
    for value in ("918273", phone.token, secret.access_code, secret.wifi_password):
        assert value not in caplog.text


def test_validation_error_does_not_repeat_the_code(anonymous_phone):
    response = anonymous_phone.post("/auth/verify", json={"code": "918273"})

    assert response.json() == {"code": "invalid_request", "message": "body.email: Field required"}
