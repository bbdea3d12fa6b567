from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_until_deleted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case. Deletion clears it, so the address can register again before the purge.
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    display_name: Mapped[str] = mapped_column(default="")
    avatar_media_id: Mapped[UUID | None]
    has_profile: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


Index("ix_users_deleted_at", User.deleted_at, postgresql_where=User.deleted_at.is_not(None))
Index("ix_users_suspended_at", User.suspended_at, postgresql_where=User.suspended_at.is_not(None))


class DeletedAccount(Base):
    """Outlives the purge, so that a phone with an old token is still told to erase its data.

    A missing user row cannot signal that: it is also missing after a restore from an older backup.
    """

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Identity(Base):
    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)


class AppleToken(Base):
    """Kept only so that it can be revoked when the account is deleted."""

    __tablename__ = "apple_tokens"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    client_id: Mapped[str]
    refresh_token: Mapped[str]


class EmailCode(Base):
    __tablename__ = "email_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # A keyed hash of the address and of what the code authorises.
    subject_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
