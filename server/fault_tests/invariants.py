"""What must hold after any fault."""

from nitida.enums import PhotoSize
from tests.support.images import decode_image


def list_acknowledged_ids(load, path_suffix):
    return sorted(
        response.json()["id"]
        for assignment in load.assignments
        for response in assignment.responses
        if response.request.url.path.endswith(path_suffix)
    )


def select_ids(back_office, statement):
    return sorted(str(row[0]) for row in back_office.execute(statement))


def assert_writes_are_stored_once(load, back_office):
    photo_ids = select_ids(
        back_office, "SELECT id FROM task_photos UNION ALL SELECT id FROM report_photos"
    )
    assert photo_ids == list_acknowledged_ids(load, "/photos")
    report_ids = select_ids(back_office, "SELECT id FROM problem_reports")
    assert report_ids == list_acknowledged_ids(load, "/reports")

    for assignment in load.assignments:
        for task_id in assignment.completed_task_ids:
            assert back_office.select_row("tasks", id=task_id).status == "completed"
            assert back_office.select_rows("access_grants", task_id=task_id)
            ticks = back_office.select_rows("checklist_ticks", task_id=task_id)
            assert {tick.item_id for tick in ticks} == set(assignment.item_ids)


def assert_photos_are_readable(load):
    for assignment in load.assignments:
        for task in assignment.phone.sync_tasks()["tasks"]:
            report_photos = [photo for report in task["reports"] for photo in report["photos"]]
            for photo in task["photos"] + report_photos:
                for size in PhotoSize:
                    response = assignment.phone.get(f"/photos/{photo['id']}?size={size}")
                    decode_image(response.raise_for_status().content).load()


def assert_full_recovery(load, back_office):
    """Every phone goes on without help, and nothing acknowledged is lost or duplicated."""
    load.wait_for_progress()
    load.stop()
    assert_writes_are_stored_once(load, back_office)
    assert_photos_are_readable(load)
