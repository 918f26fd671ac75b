from pydantic import AwareDatetime, Field

from nitida.enums import WifiSecurity
from nitida.errors import ErrorBody
from nitida.schemas import ApiModel

MAX_REPORTED_ACCURACY_M = 40_000_000


class AccessRequest(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float = Field(ge=0, le=MAX_REPORTED_ACCURACY_M)


class AccessDetails(ApiModel):
    access_code: str = Field(repr=False)
    wifi_ssid: str | None = Field(repr=False)
    wifi_password: str | None = Field(repr=False)
    wifi_security: WifiSecurity | None
    expires_at: AwareDatetime


class AccessRefusal(ErrorBody):
    distance_m: float
