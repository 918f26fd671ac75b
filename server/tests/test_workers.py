import pytest


@pytest.fixture
def get_device_ids(back_office, worker):
    return lambda: back_office.select_row("workers", id=worker.id).push_device_ids


def test_locale_is_saved(phone):
    assert phone.patch("/me", json={"locale": "de"}).json()["locale"] == "de"
    assert phone.get("/me").json()["locale"] == "de"


def test_device_is_registered_once(phone, get_device_ids):
    for _ in range(2):
        assert phone.put("/me/devices/phone-1").status_code == 204

    assert get_device_ids() == ["phone-1"]


def test_unregistering_keeps_other_devices(phone, get_device_ids):
    phone.put("/me/devices/phone-1")
    phone.put("/me/devices/phone-2")

    assert phone.delete("/me/devices/phone-1").status_code == 204
    assert get_device_ids() == ["phone-2"]


def test_only_the_latest_20_devices_are_kept(phone, get_device_ids):
    device_ids = [f"phone-{index}" for index in range(21)]
    for device_id in device_ids:
        phone.put(f"/me/devices/{device_id}")

    assert get_device_ids() == device_ids[1:]
