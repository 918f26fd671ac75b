from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nitida.enums import PhotoKind
from nitida.models.base import Base, CreationTime, PrimaryKey, TextEnum


class PhotoRecord(Base):
    """The columns that task photos and report photos share."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    storage_path: Mapped[str]
    taken_at: Mapped[datetime]
    width: Mapped[int]
    height: Mapped[int]


class TaskPhotoRecord(PhotoRecord):
    __tablename__ = "task_photos"
    __table_args__ = (
        Index("task_photos_task_index", "task_id"),
        Index("task_photos_storage_path_index", "storage_path"),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id"))
    kind: Mapped[PhotoKind] = mapped_column(TextEnum(PhotoKind))


class ReportPhotoRecord(PhotoRecord):
    __tablename__ = "report_photos"
    __table_args__ = (
        Index("report_photos_report_index", "report_id"),
        Index("report_photos_storage_path_index", "storage_path"),
    )

    report_id: Mapped[UUID] = mapped_column(ForeignKey("problem_reports.id", ondelete="CASCADE"))


class OrphanedFileRecord(Base):
    """A photo file that has had no record since `detected_at`."""

    __tablename__ = "orphaned_files"

    storage_path: Mapped[str] = mapped_column(primary_key=True)
    detected_at: Mapped[CreationTime]
