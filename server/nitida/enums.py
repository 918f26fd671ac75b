"""Enumerations shared by the database models and the API schemas."""

from enum import StrEnum


class Locale(StrEnum):
    FR = "fr"
    EN = "en"
    DE = "de"
    ES = "es"
    IT = "it"
    PT = "pt"


class TaskStatus(StrEnum):
    ASSIGNED = "assigned"
    ACCEPTED = "accepted"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"


class TransitionAction(StrEnum):
    ACCEPT = "accept"
    START = "start"
    COMPLETE = "complete"


class PhotoKind(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class WifiSecurity(StrEnum):
    WPA = "WPA"
    WPA3 = "WPA3"
    OPEN = "OPEN"


class ReportCategory(StrEnum):
    DAMAGE = "damage"
    NEEDS_REPAIR = "needs_repair"
    SUPPLIES_LOW = "supplies_low"
    LEFT_BY_GUEST = "left_by_guest"
    CANNOT_GET_IN = "cannot_get_in"
    OTHER = "other"
