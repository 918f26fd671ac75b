import pytest

from fault_tests.full_disk import FULL_DISK_FLAG_NAME
from fault_tests.invariants import assert_full_recovery, list_acknowledged_ids
from nitida.enums import PhotoSize


@pytest.fixture
def server_factory():
    return "fault_tests.full_disk:create_app_with_fillable_disk"


def test_full_disk_loses_nothing_and_leaves_no_partial_file(load, settings, back_office):
    flag_path = settings.photo_directory / FULL_DISK_FLAG_NAME
    flag_path.touch()
    load.wait_for_failures()
    flag_path.unlink()

    assert_full_recovery(load, back_office)
    assert set(load.list_failures()) == {(507, "storage_full")}
    file_count = len(list(settings.photo_directory.glob("*/*")))
    assert file_count == len(list_acknowledged_ids(load, "/photos")) * len(PhotoSize)
