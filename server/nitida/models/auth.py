from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nitida.models.base import Base, CreationTime, PrimaryKey


class AuthSessionRecord(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class SignInCodeRecord(Base):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index("sign_in_codes_worker_index", "worker_id"),)

    id: Mapped[PrimaryKey]
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("workers.id", ondelete="CASCADE"))
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class SignInAttemptRecord(Base):
    """One code request or verification, counted by the rate limits."""

    __tablename__ = "sign_in_attempts"
    __table_args__ = (
        Index("sign_in_attempts_email_index", "email"),
        Index("sign_in_attempts_client_index", "client_key"),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[str]
    email: Mapped[str]
    client_key: Mapped[str]
    created_at: Mapped[CreationTime]
