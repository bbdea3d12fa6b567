from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class Package(Base):
    __tablename__ = "packages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    video_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class MemberEntitlement(Base):
    """Derived from the member's purchase events, and rewritten whenever one arrives."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    premium_expires_at: Mapped[datetime | None]
    owned_package_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
