import os
from datetime import timedelta

import pytest

from nitida.photos.orphans import remove_orphaned_files
from tests.support.servers import run_job


@pytest.fixture
def phone(sign_in, worker, start_server, tmp_path):
    return sign_in(worker, server=start_server(photo_directory=tmp_path))


@pytest.fixture
def task(create_task):
    return create_task(status="accepted")


@pytest.fixture
def photo(phone, task, back_office):
    return back_office.select_row("task_photos", id=phone.upload_photo(task.id).json()["id"])


@pytest.fixture
def list_files(tmp_path):
    return lambda photo: list(tmp_path.glob(photo.storage_path[:-4] + "*"))


@pytest.fixture
def remove_orphans_after(override_settings, tmp_path, back_office):
    settings = override_settings(photo_directory=tmp_path)

    def run_orphan_job(days):
        run_job(remove_orphaned_files, settings)
        back_office.execute(
            "UPDATE orphaned_files SET detected_at = now() - %s", timedelta(days=days)
        )
        run_job(remove_orphaned_files, settings, process_count=2)

    return run_orphan_job


@pytest.mark.parametrize(("days", "expected_file_count"), [(29, 2), (30, 0)])
def test_orphaned_files_are_removed_30_days_after_detection(
    photo, back_office, list_files, remove_orphans_after, days, expected_file_count
):
    for path in list_files(photo):
        os.utime(path, (0, 0))
    back_office.delete_row("tasks", photo.task_id)

    remove_orphans_after(days)

    assert len(list_files(photo)) == expected_file_count


def test_files_with_a_record_are_kept(
    photo, phone, task, back_office, list_files, remove_orphans_after
):
    report_id = phone.post_report(task.id).json()["id"]
    phone.upload_report_photo(report_id)
    photos = [photo, back_office.select_row("report_photos", report_id=report_id)]
    # As after a restore, which brings back the records of files already marked as orphans.
    for row in photos:
        back_office.insert_row(
            "orphaned_files", storage_path=row.storage_path, detected_at="2020-01-01"
        )

    remove_orphans_after(days=365)

    assert [len(list_files(row)) for row in photos] == [2, 2]


def test_files_of_other_programs_are_kept(photo, list_files, remove_orphans_after):
    foreign_path = list_files(photo)[0].with_name("invoice.jpg")
    foreign_path.touch()

    remove_orphans_after(days=365)

    assert foreign_path.exists()
