from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nitida.enums import ReportCategory
from nitida.models.base import Base, CreationTime, PrimaryKey, TextEnum
from nitida.models.photos import ReportPhotoRecord


class ProblemReportRecord(Base):
    __tablename__ = "problem_reports"
    __table_args__ = (Index("problem_reports_task_index", "task_id"),)

    id: Mapped[PrimaryKey]
    task_id: Mapped[UUID]
    property_id: Mapped[UUID]
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"))
    category: Mapped[ReportCategory] = mapped_column(TextEnum(ReportCategory))
    description: Mapped[str] = mapped_column(server_default="")
    urgent: Mapped[bool] = mapped_column(server_default="false")
    photo_count: Mapped[int] = mapped_column(server_default="0")
    reported_at: Mapped[CreationTime]
    received_at: Mapped[CreationTime]

    photos: Mapped[list[ReportPhotoRecord]] = relationship(
        lazy="selectin", order_by=(ReportPhotoRecord.taken_at, ReportPhotoRecord.id), viewonly=True
    )


class ReportEmailRecord(Base):
    """A report that has not yet been e-mailed to the coordinator."""

    __tablename__ = "report_emails"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("problem_reports.id", ondelete="CASCADE"), primary_key=True
    )
    next_attempt_at: Mapped[CreationTime]


class FormerAssignmentRecord(Base):
    """An assignment that ended by reassignment or deletion. A trigger inserts it."""

    __tablename__ = "former_assignments"

    task_id: Mapped[UUID] = mapped_column(primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(primary_key=True)
    property_id: Mapped[UUID]
    ended_at: Mapped[CreationTime]
