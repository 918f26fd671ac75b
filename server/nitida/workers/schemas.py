from nitida.enums import Locale
from nitida.schemas import ApiModel, ResponseId


class Worker(ApiModel):
    id: ResponseId
    display_name: str
    email: str
    locale: Locale


class WorkerUpdate(ApiModel):
    locale: Locale
