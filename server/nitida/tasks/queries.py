"""Task reads. PostgreSQL builds the JSON, which the endpoints return without parsing it.

The keys follow `schemas.Task`. Every array has a total order, because the sync cursor is a digest
of the text.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from nitida.errors import ApiError, ErrorCode

HISTORY_PAGE_SIZE = 30
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

PROPERTY_JSON = """
    SELECT to_json(property) FROM (
        SELECT id, name, address_line AS "addressLine", city, postcode, country, lat, lng,
            checkin_instructions AS "checkinInstructions", linen_settings AS "linenSettings"
        FROM properties WHERE id = task.property_id
    ) AS property
"""

PHOTOS_JSON = """
    SELECT photo FROM (
        SELECT id, task_id AS "taskId", kind, taken_at AS "takenAt", width, height
        FROM task_photos WHERE task_id = task.id AND worker_id = task.worker_id
    ) AS photo ORDER BY "takenAt", id
"""

LIVE_CHECKLIST_JSON = """
    SELECT item FROM (
        SELECT item_id AS id, section, text, required,
            reference_photo_digest AS "referencePhotoDigest", checked_at AS "checkedAt"
        FROM get_live_checklist(task.id, task.property_id, task.required_item_ids)
        ORDER BY display_index
    ) AS item
"""

COMPLETED_CHECKLIST_JSON = """
    SELECT item FROM (
        SELECT item_id AS id, section, text, required,
            NULL AS "referencePhotoDigest", checked_at AS "checkedAt"
        FROM completed_checklist_items WHERE task_id = task.id
        ORDER BY display_index, item_id
    ) AS item
"""

REPORTS_JSON = """
    SELECT report FROM (
        SELECT id, task_id AS "taskId", category, description, urgent, reported_at AS "reportedAt",
            ARRAY(
                SELECT photo FROM (
                    SELECT id, report_id AS "reportId", taken_at AS "takenAt", width, height
                    FROM report_photos WHERE report_id = problem_reports.id
                ) AS photo ORDER BY "takenAt", id
            ) AS photos
        FROM problem_reports WHERE task_id = task.id AND worker_id = task.worker_id
    ) AS report ORDER BY "reportedAt", id
"""

# The JSON of the row that the enclosing query calls `task`.
TASK_JSON = f"""(
    SELECT to_json(document) FROM (
        SELECT task.id, task.property_id AS "propertyId", task.worker_id AS "workerId", task.status,
            task.window_start AS "windowStart", task.window_end AS "windowEnd", task.notes,
            task.assigned_at AS "assignedAt", task.accepted_at AS "acceptedAt",
            task.started_at AS "startedAt", task.completed_at AS "completedAt",
            task.updated_at AS "updatedAt", task.next_arrival_at AS "nextArrivalAt",
            task.guest_count AS "guestCount",
            ({PROPERTY_JSON}) AS property,
            ARRAY({PHOTOS_JSON}) AS photos,
            CASE task.status
                WHEN 'completed' THEN to_json(ARRAY({COMPLETED_CHECKLIST_JSON}))
                ELSE to_json(ARRAY({LIVE_CHECKLIST_JSON}))
            END AS checklist,
            ARRAY({REPORTS_JSON}) AS reports
    ) AS document
)"""

SELECT_TASK = text(f"""
    SELECT {TASK_JSON}::text FROM tasks AS task WHERE id = :task_id AND worker_id = :worker_id
""")

SELECT_TASK_LIST = text(f"""
    WITH content AS MATERIALIZED (
        SELECT
            to_json(ARRAY(
                SELECT {TASK_JSON} FROM tasks AS task
                WHERE worker_id = :worker_id AND is_task_synced(completed_at)
                ORDER BY window_start, id
            )) AS tasks,
            to_json(ARRAY(
                SELECT task_id FROM task_cancellations
                WHERE worker_id = :worker_id AND NOT EXISTS (SELECT FROM tasks WHERE id = task_id)
                ORDER BY task_id
            )) AS cancelled_task_ids
    ), digest AS MATERIALIZED (
        SELECT md5(tasks::text || cancelled_task_ids::text) AS cursor FROM content
    )
    SELECT to_json(response)::text FROM (
        SELECT cursor, tasks, cancelled_task_ids AS "cancelledTaskIds"
        FROM digest LEFT JOIN content ON cursor <> :since
    ) AS response
""")

SELECT_HISTORY_PAGE = text(f"""
    SELECT {TASK_JSON}::text AS document, completed_at, id FROM tasks AS task
    WHERE worker_id = :worker_id
        AND NOT is_task_synced(completed_at)
        AND (completed_at, id) < (:before_time, :before_id)
    ORDER BY completed_at DESC, id DESC
    LIMIT {HISTORY_PAGE_SIZE + 1}
""")


class TaskNotFoundError(ApiError):
    def __init__(self, task_id: UUID) -> None:
        super().__init__(ErrorCode.TASK_NOT_FOUND, f"this worker has no task with id={task_id}")


async def fetch_task(
    connection: AsyncConnection | AsyncSession, *, worker_id: UUID, task_id: UUID
) -> str:
    """Return the JSON of a `Task`."""
    document: str | None = await connection.scalar(
        SELECT_TASK, {"worker_id": worker_id, "task_id": task_id}
    )
    if document is None:
        raise TaskNotFoundError(task_id)
    return document


async def fetch_task_list(
    connection: AsyncConnection, *, worker_id: UUID, since: str | None
) -> str:
    """Return the JSON of a `TaskList`."""
    document: str = await connection.scalar(
        SELECT_TASK_LIST, {"worker_id": worker_id, "since": since or ""}
    )
    return document


async def fetch_history(connection: AsyncConnection, *, worker_id: UUID, before: str | None) -> str:
    """Return the JSON of a `TaskHistoryPage`."""
    before_time, before_id = decode_history_cursor(before)
    result = await connection.execute(
        SELECT_HISTORY_PAGE,
        {"worker_id": worker_id, "before_time": before_time, "before_id": before_id},
    )
    rows = result.all()
    page = rows[:HISTORY_PAGE_SIZE]
    next_cursor = "null"
    if len(rows) > len(page):
        next_cursor = f'"{encode_history_cursor(page[-1].completed_at, page[-1].id)}"'
    return f'{{"tasks":[{",".join(row.document for row in page)}],"nextCursor":{next_cursor}}}'


def encode_history_cursor(completed_at: datetime, task_id: UUID) -> str:
    return f"{(completed_at - UNIX_EPOCH) // timedelta(microseconds=1)}_{task_id.hex}"


def decode_history_cursor(cursor: str | None) -> tuple[datetime, UUID]:
    if cursor is None:
        return datetime.max.replace(tzinfo=UTC), UUID(int=0)
    microseconds, task_id = cursor.split("_")
    return UNIX_EPOCH + timedelta(microseconds=int(microseconds)), UUID(task_id)
