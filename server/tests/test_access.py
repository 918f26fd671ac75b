import math
from datetime import datetime, timedelta

import pytest

from nitida.access.proximity import (
    EARTH_RADIUS_M,
    Coordinates,
    compute_distance_m,
    is_within_access_radius,
)
from nitida.clock import get_utc_now
from tests.support.back_office import PROPERTY_LAT
from tests.support.phone import get_refusal
from tests.support.rule_cases import RULE_CASES


@pytest.fixture
def task(create_task, secret):
    return create_task(status="accepted")


def get_lat_at_distance(distance_m):
    return PROPERTY_LAT + math.degrees(distance_m / EARTH_RADIUS_M)


@pytest.mark.parametrize("case", RULE_CASES["distances"], ids=str)
def test_great_circle_distance(case):
    distance_m = compute_distance_m(Coordinates(**case["from"]), Coordinates(**case["to"]))

    assert distance_m == pytest.approx(case["distanceM"], abs=0.01)


@pytest.mark.parametrize("case", RULE_CASES["proximity"], ids=str)
def test_proximity_rule(case):
    assert is_within_access_radius(case["distanceM"], case["accuracyM"]) == case["allowed"]


def test_nearby_worker_gets_the_secrets_uncached(phone, task, secret):
    response = phone.request_access(task.id, lat=get_lat_at_distance(50))

    assert response.headers["Cache-Control"] == "no-store"
    assert response.json() == {
        "accessCode": secret.access_code,
        "wifiSsid": secret.wifi_ssid,
        "wifiPassword": secret.wifi_password,
        "wifiSecurity": "WPA",
        "expiresAt": response.json()["expiresAt"],
    }


def test_access_writes_a_four_hour_grant(phone, task, back_office):
    body = phone.request_access(task.id, lat=get_lat_at_distance(50)).json()

    grant = back_office.select_row("access_grants", task_id=task.id, worker_id=task.worker_id)
    assert (grant.distance_m, grant.accuracy_m) == (pytest.approx(50), 20)
    assert grant.expires_at == grant.granted_at + timedelta(hours=4)
    assert grant.expires_at == datetime.fromisoformat(body["expiresAt"])


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected_outcome"),
    [
        (199.99, 0, (200, None)),
        (200.01, 0, (403, "too_far")),
        (299.99, 100, (200, None)),
        (300.01, 100, (403, "too_far")),
        (0, 100.01, (403, "location_imprecise")),
    ],
)
def test_access_boundaries(phone, task, distance_m, accuracy_m, expected_outcome):
    response = phone.request_access(
        task.id, lat=get_lat_at_distance(distance_m), accuracyM=accuracy_m
    )

    assert get_refusal(response) == expected_outcome


def test_refusal_gives_the_distance_and_no_grant(phone, task, back_office):
    body = phone.request_access(task.id, lat=get_lat_at_distance(5000)).json()

    assert set(body) == {"code", "message", "distanceM"}
    assert body["distanceM"] == pytest.approx(5000)
    assert back_office.select_rows("access_grants", task_id=task.id) == []


@pytest.mark.parametrize("status", ["assigned", "completed"])
def test_access_needs_an_accepted_or_started_task(phone, create_task, secret, status):
    response = phone.request_access(create_task(status=status).id)

    assert get_refusal(response) == (409, "wrong_task_status")


def test_property_without_a_secret_is_reported(phone, create_task):
    response = phone.request_access(create_task(status="in_progress").id)

    assert get_refusal(response) == (404, "secret_not_found")


@pytest.mark.parametrize(
    "fields",
    [
        '"lat": NaN, "lng": 2, "accuracyM": 5',
        '"lat": 48, "lng": Infinity, "accuracyM": 5',
        '"lat": 48, "lng": 2, "accuracyM": "nan"',
        '"lat": 48, "lng": 2, "accuracyM": 1e999',
        '"lat": 90.1, "lng": 2, "accuracyM": 5',
        '"lat": 48, "lng": -180.1, "accuracyM": 5',
        '"lat": 48, "lng": 2, "accuracyM": -1',
    ],
)
def test_non_finite_or_out_of_range_number_is_refused(phone, task, fields):
    response = phone.post_json(f"/tasks/{task.id}/access", f"{{{fields}}}")

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize("change", ["reassignment", "completion", "deletion"])
def test_grant_ends_but_remains_on_record(phone, task, back_office, other_worker, change):
    phone.request_access(task.id)

    {
        "reassignment": lambda: back_office.update_row("tasks", task.id, worker_id=other_worker.id),
        "completion": lambda: back_office.update_row("tasks", task.id, status="completed"),
        "deletion": lambda: back_office.delete_row("tasks", task.id),
    }[change]()

    grant = back_office.select_row("access_grants", task_id=task.id)
    assert not grant.active
    assert grant.expires_at <= get_utc_now()
