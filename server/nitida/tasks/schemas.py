from uuid import UUID

from pydantic import AwareDatetime, Field

from nitida.checklists.schemas import ChecklistItem
from nitida.enums import TaskStatus, TransitionAction
from nitida.errors import ErrorBody
from nitida.photos.schemas import TaskPhoto
from nitida.reports.schemas import ProblemReport
from nitida.schemas import ApiModel, ResponseId


class LinenSettings(ApiModel):
    beds: int | None = None
    bed_type: str | None = None
    towels_per_guest: int | None = None
    extra_notes: str | None = None


class Property(ApiModel):
    id: ResponseId
    name: str
    address_line: str
    city: str
    postcode: str
    country: str
    lat: float
    lng: float
    checkin_instructions: str | None
    linen_settings: LinenSettings | None


class Task(ApiModel):
    id: ResponseId
    property_id: ResponseId
    worker_id: ResponseId
    status: TaskStatus
    window_start: AwareDatetime
    window_end: AwareDatetime
    notes: str | None
    assigned_at: AwareDatetime
    accepted_at: AwareDatetime | None
    started_at: AwareDatetime | None
    completed_at: AwareDatetime | None
    updated_at: AwareDatetime
    next_arrival_at: AwareDatetime | None
    guest_count: int | None
    property: Property
    photos: list[TaskPhoto]
    checklist: list[ChecklistItem]
    reports: list[ProblemReport]


class TaskList(ApiModel):
    """`tasks` and `cancelledTaskIds` are null when `since` equals `cursor`."""

    cursor: str
    tasks: list[Task] | None
    cancelled_task_ids: list[ResponseId] | None


class TaskHistoryPage(ApiModel):
    tasks: list[Task]
    next_cursor: str | None


class TransitionRequest(ApiModel):
    action: TransitionAction
    at: AwareDatetime
    required_item_ids: list[UUID] | None = Field(
        default=None,
        description="With `start`: the required checklist items that the phone holds. "
        "No other item blocks completion.",
    )


class TaskConflict(ErrorBody):
    task: Task
