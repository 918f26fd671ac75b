from pydantic import AwareDatetime

from nitida.schemas import ApiModel, ResponseId


class ChecklistItem(ApiModel):
    id: ResponseId
    section: str
    text: str
    required: bool
    reference_photo_digest: str | None
    checked_at: AwareDatetime | None


class ChecklistTickRequest(ApiModel):
    checked: bool
    at: AwareDatetime
