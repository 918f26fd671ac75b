"""No request gives a 5xx. The requests are generated from `openapi.json`."""

import pytest

from nitida.errors import ErrorBody
from tests.support.openapi import OPERATIONS, get_body_schema
from tests.support.phone import get_refusal

MALFORMED_VALUES = [
    *(None, True, [], [None], {}, {"a": 1}),
    *(0, -1, 1.5, 5e-324, 1e308, 2**31, 10**400, float("nan"), float("-inf")),
    *("", " ", "\0", "a\0b@example.com", "\ud800", "🗝", "İ@example.com", "x" * 5000),
    *("a@example.com\r\nBcc: b@example.com", "'; DROP TABLE tasks; --", "%s {0} %(a)s", "../x"),
    "0000-01-01T00:00:00Z",
    *("2024-02-30T00:00:00Z", "2024-01-01T00:00:00", "2024-01-01T00:00:00+23:59", "infinity"),
    *("00000000-0000-0000-0000-000000000000", "9" * 16 + "_" + "f" * 32),
]

EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59"]
TIME_INPUT_NAMES = {"at", "takenAt", "reportedAt"}

MULTIPART_TYPE = "multipart/form-data; boundary=b"
MALFORMED_BODIES = [
    *(("application/json", body) for body in (b"", b"{", b"null", b"[]", b"{}", b"\xff\xfe\0")),
    ("application/json", b"[" * 50_000),
    ("application/json", b'{"lat": ' + b"9" * 5000 + b"}"),
    ("text/plain", b"\xff"),
    ("application/x-www-form-urlencoded", b"id=%00&file=%ff"),
    ("multipart/form-data", b"--b"),
    (MULTIPART_TYPE, b"\0\0"),
    (MULTIPART_TYPE, b"--b\r\nContent-Disposition: form-data\r\n\r\nx\r\n--b--"),
    (MULTIPART_TYPE, b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx'),
    *(
        (
            f"{MULTIPART_TYPE}; charset={charset}",
            b'--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n\xff\r\n--b--',
        )
        for charset in ("unknown", "hex", "undefined", "idna", "utf-16")
    ),
]


def list_input_names(operation):
    _, schema = get_body_schema(operation)
    body_names = list(schema["properties"]) if schema else []
    return [parameter["name"] for parameter in operation.get("parameters", [])] + body_names


INPUTS = [(name, field) for name in OPERATIONS for field in list_input_names(OPERATIONS[name])]


@pytest.mark.parametrize(("operation_name", "input_name"), INPUTS)
def test_malformed_value_is_handled(sample_requests, phone, operation_name, input_name):
    for value in MALFORMED_VALUES:
        response = sample_requests.send_request(phone, operation_name, **{input_name: value})

        assert response.status_code < 500, ascii(value)
        if response.is_error:
            ErrorBody.model_validate(response.json())


# Each case has rows of its own: after one success, a status or a limit would refuse the next value
# before it reached the database.
@pytest.mark.parametrize("value", EXTREME_TIMES)
@pytest.mark.parametrize(
    ("operation_name", "input_name"), [pair for pair in INPUTS if pair[1] in TIME_INPUT_NAMES]
)
def test_extreme_time_is_accepted(sample_requests, phone, operation_name, input_name, value):
    response = sample_requests.send_request(phone, operation_name, **{input_name: value})

    assert response.is_success, response.text


@pytest.mark.parametrize("code", ["", "\0", "🗝", "x" * 64], ids=ascii)
def test_malformed_code_is_compared_and_refused(anonymous_phone, worker, code):
    anonymous_phone.request_code(worker.email).raise_for_status()

    assert get_refusal(anonymous_phone.verify_code(worker.email, code)) == (401, "invalid_code")


@pytest.mark.parametrize(
    "operation_name", [name for name in OPERATIONS if "requestBody" in OPERATIONS[name]]
)
def test_malformed_body_is_an_invalid_request(sample_requests, phone, operation_name):
    method, path = operation_name.format(**sample_requests.values).split()
    for media_type, body in MALFORMED_BODIES:
        response = phone.request(method, path, content=body, headers={"Content-Type": media_type})

        assert get_refusal(response) == (422, "invalid_request"), (media_type, body[:80])


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff\xfe", b"Basic YTpi"])
def test_malformed_authorization_is_unauthorized(anonymous_phone, header):
    response = anonymous_phone.get("/me", headers={"Authorization": header})

    assert get_refusal(response) == (401, "unauthorized")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_json_body_is_refused(anonymous_phone, is_chunked):
    content = b" " * 200_000

    response = anonymous_phone.post_json("/auth/code", iter([content]) if is_chunked else content)

    assert get_refusal(response) == (413, "request_too_large")


def test_unknown_route_has_its_own_code(phone):
    assert get_refusal(phone.get("/task")) == (404, "route_not_found")


def test_unknown_method_has_its_own_code(phone):
    assert get_refusal(phone.delete("/tasks")) == (405, "method_not_allowed")
