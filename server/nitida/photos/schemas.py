from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime

from nitida.enums import PhotoKind
from nitida.schemas import ApiModel, ResponseId


class TaskPhoto(ApiModel):
    id: ResponseId
    task_id: ResponseId
    kind: PhotoKind
    taken_at: AwareDatetime
    width: int
    height: int


class PhotoForm(ApiModel):
    id: UUID
    taken_at: AwareDatetime
    file: UploadFile


class TaskPhotoForm(PhotoForm):
    kind: PhotoKind
