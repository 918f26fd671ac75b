from sqlalchemy import ARRAY, FetchedValue, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from nitida.enums import Locale
from nitida.models.base import Base, PrimaryKey, TextEnum


class WorkerRecord(Base):
    __tablename__ = "workers"
    __table_args__ = (Index("workers_email_unique", text("lower(btrim(email))"), unique=True),)

    id: Mapped[PrimaryKey]
    auth_user_id: Mapped[str] = mapped_column(unique=True, server_default=FetchedValue())
    display_name: Mapped[str]
    email: Mapped[str]
    locale: Mapped[Locale] = mapped_column(TextEnum(Locale), server_default="en")
    push_device_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    active: Mapped[bool] = mapped_column(server_default="true")
