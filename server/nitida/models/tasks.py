from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from nitida.enums import TaskStatus
from nitida.models.base import Base, CreationTime, PrimaryKey, TextEnum


class TaskRecord(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index("tasks_worker_index", "worker_id", "completed_at", "id"),
        Index("tasks_property_index", "property_id", "completed_at"),
    )

    id: Mapped[PrimaryKey]
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"))
    status: Mapped[TaskStatus] = mapped_column(TextEnum(TaskStatus), server_default="assigned")
    window_start: Mapped[datetime]
    window_end: Mapped[datetime]
    notes: Mapped[str | None]
    assigned_at: Mapped[CreationTime]
    accepted_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    updated_at: Mapped[CreationTime]
    next_arrival_at: Mapped[datetime | None]
    guest_count: Mapped[int | None]
    required_item_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))


class TaskCancellationRecord(Base):
    __tablename__ = "task_cancellations"

    worker_id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[UUID] = mapped_column(primary_key=True)
    cancelled_at: Mapped[CreationTime]


class AssignmentEmailRecord(Base):
    """An assignment that the worker has not yet been e-mailed about. A trigger inserts it."""

    __tablename__ = "assignment_emails"
    __table_args__ = (Index("assignment_emails_worker_index", "worker_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    task_id: Mapped[UUID]
    worker_id: Mapped[UUID]
    next_attempt_at: Mapped[CreationTime]
