from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from nitida.models.base import Base, CreationTime, PrimaryKey


class ChecklistItemRecord(Base):
    __tablename__ = "checklist_items"
    __table_args__ = (Index("checklist_items_property_index", "property_id"),)

    id: Mapped[PrimaryKey]
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    section: Mapped[str]
    text: Mapped[str]
    sort_order: Mapped[int] = mapped_column(server_default="0")
    required: Mapped[bool] = mapped_column(server_default="false")
    reference_photo: Mapped[bytes | None] = mapped_column(deferred=True)
    reference_photo_digest: Mapped[str | None] = mapped_column(
        Computed("encode(sha256(reference_photo), 'hex'::text)", persisted=True)
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class ChecklistTickRecord(Base):
    __tablename__ = "checklist_ticks"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    checked_at: Mapped[CreationTime]


class CompletedChecklistItemRecord(Base):
    """A copy of an item and its tick, taken by a trigger when the task is completed."""

    __tablename__ = "completed_checklist_items"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    section: Mapped[str]
    text: Mapped[str]
    display_index: Mapped[int]
    required: Mapped[bool]
    checked_at: Mapped[datetime | None]
