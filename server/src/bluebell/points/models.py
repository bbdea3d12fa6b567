import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class LedgerReason(StrEnum):
    WORKOUT = "workout"
    WALK = "walk"
    STREAK = "streak"
    PURCHASE = "purchase"
    REDEEM = "redeem"
    REFUND = "refund"


class LedgerEntry(Base):
    __tablename__ = "points_ledger"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "sequence_number"),
        Index(None, "user_id", "reason", "date"),
        CheckConstraint("balance_after >= 0", name="balance_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    delta: Mapped[int]
    # The sum of the member's deltas up to and including this entry.
    balance_after: Mapped[int]
    reason: Mapped[LedgerReason]
    # The video, walk or package that the entry is for.
    ref_id: Mapped[UUID | None]
    idempotency_key: Mapped[str]
    # The member's local date of a workout or walk.
    date: Mapped[dt.date | None]
    created_at: Mapped[dt.datetime]


class ActiveDate(Base):
    """A local date with a completed workout, a qualifying walk or a finished rest day."""

    __tablename__ = "active_dates"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
