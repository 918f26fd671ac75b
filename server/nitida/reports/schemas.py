from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, StringConstraints

from nitida.enums import ReportCategory
from nitida.schemas import ApiModel, ResponseId

MAX_PHOTOS_PER_REPORT = 5
MAX_DESCRIPTION_LENGTH = 2000


def remove_unstorable_characters(value: object) -> object:
    """Drop NUL and unpaired surrogates: PostgreSQL rejects both, and the report must be kept."""
    if isinstance(value, str):
        return value.replace("\0", "").encode(errors="ignore").decode()
    return value


Description = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_DESCRIPTION_LENGTH),
    BeforeValidator(remove_unstorable_characters),
]


class ReportPhoto(ApiModel):
    id: ResponseId
    report_id: ResponseId
    taken_at: AwareDatetime
    width: int
    height: int


class ProblemReport(ApiModel):
    id: ResponseId
    task_id: ResponseId
    category: ReportCategory
    description: str
    urgent: bool
    reported_at: AwareDatetime
    photos: list[ReportPhoto]


class ProblemReportRequest(ApiModel):
    id: UUID
    category: ReportCategory
    description: Description
    urgent: bool
    reported_at: AwareDatetime
    photo_count: int = Field(
        ge=0, le=MAX_PHOTOS_PER_REPORT, description="The number of photo uploads that will follow."
    )
