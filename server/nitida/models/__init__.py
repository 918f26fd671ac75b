"""The ORM view of the schema. Check constraints and triggers are in `migrations/sql/`."""

from nitida.models.auth import AuthSessionRecord, SignInAttemptRecord, SignInCodeRecord
from nitida.models.base import Base
from nitida.models.checklists import (
    ChecklistItemRecord,
    ChecklistTickRecord,
    CompletedChecklistItemRecord,
)
from nitida.models.photos import OrphanedFileRecord, PhotoRecord, ReportPhotoRecord, TaskPhotoRecord
from nitida.models.properties import AccessGrantRecord, PropertyRecord, PropertySecretRecord
from nitida.models.reports import FormerAssignmentRecord, ProblemReportRecord, ReportEmailRecord
from nitida.models.tasks import AssignmentEmailRecord, TaskCancellationRecord, TaskRecord
from nitida.models.workers import WorkerRecord

__all__ = [
    "AccessGrantRecord",
    "AssignmentEmailRecord",
    "AuthSessionRecord",
    "Base",
    "ChecklistItemRecord",
    "ChecklistTickRecord",
    "CompletedChecklistItemRecord",
    "FormerAssignmentRecord",
    "OrphanedFileRecord",
    "PhotoRecord",
    "ProblemReportRecord",
    "PropertyRecord",
    "PropertySecretRecord",
    "ReportEmailRecord",
    "ReportPhotoRecord",
    "SignInAttemptRecord",
    "SignInCodeRecord",
    "TaskCancellationRecord",
    "TaskPhotoRecord",
    "TaskRecord",
    "WorkerRecord",
]
