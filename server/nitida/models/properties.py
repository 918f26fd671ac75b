from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CHAR, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nitida.enums import WifiSecurity
from nitida.models.base import Base, PrimaryKey, TextEnum


class PropertyRecord(Base):
    __tablename__ = "properties"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    address_line: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    country: Mapped[str] = mapped_column(CHAR(2))
    lat: Mapped[float]
    lng: Mapped[float]
    checkin_instructions: Mapped[str | None]
    linen_settings: Mapped[dict[str, Any] | None] = mapped_column(JSONB)


class PropertySecretRecord(Base):
    __tablename__ = "property_secrets"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    access_code: Mapped[str]
    wifi_ssid: Mapped[str | None]
    wifi_password: Mapped[str | None]
    wifi_security: Mapped[WifiSecurity | None] = mapped_column(TextEnum(WifiSecurity))


class AccessGrantRecord(Base):
    __tablename__ = "access_grants"
    __table_args__ = (Index("access_grants_active_index", "task_id", postgresql_where="active"),)

    id: Mapped[PrimaryKey]
    task_id: Mapped[UUID]
    worker_id: Mapped[UUID]
    property_id: Mapped[UUID | None]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    distance_m: Mapped[float]
    granted_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    active: Mapped[bool] = mapped_column(server_default="true")
