from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.billing.products import PriceTier
from bluebell.database import Base, UserId


class EventType(StrEnum):
    PURCHASE = "purchase"
    RENEWAL = "renewal"
    EXPIRY = "expiry"
    REFUND = "refund"


class Package(Base):
    __tablename__ = "packages"
    __table_args__ = (CheckConstraint("points_cost > 0", name="points_cost_positive"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    video_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    price_tier: Mapped[PriceTier] = mapped_column(default=PriceTier.SMALL)
    # A purchase that began before a change of tier must still be granted.
    previous_price_tiers: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    points_cost: Mapped[int] = mapped_column(default=150)
    # An unpublished package cannot be bought. Its owners keep it.
    is_published: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PurchaseEvent(Base):
    """A verified fact from the store. It names no member, so a refund stays final after a purge."""

    __tablename__ = "purchase_events"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[EventType] = mapped_column(primary_key=True)
    original_transaction_id: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    received_at: Mapped[datetime]


class Purchase(Base):
    """A member's points pack, package or subscription, in the state that its events add up to."""

    __tablename__ = "purchases"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    package_id: Mapped[UUID | None] = mapped_column(ForeignKey("packages.id"))
    is_granted: Mapped[bool] = mapped_column(default=False)
    # The change that granting made to the balance, which a refund reverses.
    points_delta: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime | None]


class MemberEntitlement(Base):
    """Derived from the member's purchases, and rewritten whenever one changes."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    premium_expires_at: Mapped[datetime | None]
    owned_package_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)


class PointsReservation(Base):
    """Points held for a discounted purchase while the store's sheet is open."""

    __tablename__ = "points_reservations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    package_id: Mapped[UUID] = mapped_column(ForeignKey("packages.id"), primary_key=True)
    points: Mapped[int]
    expires_at: Mapped[datetime]
