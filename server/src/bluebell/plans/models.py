from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId
from bluebell.plans.rules import DayOutcome
from bluebell.videos.models import Video


class PlanDay(Base):
    __tablename__ = "plan_days"
    __table_args__ = (
        UniqueConstraint("user_id", "cycle", "day_index"),
        CheckConstraint("day_index BETWEEN 1 AND 30", name="day_index_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    # Counts from 1. The highest cycle is the current plan, and earlier ones are history.
    cycle: Mapped[int]
    day_index: Mapped[int]
    # Null on a rest day.
    video_id: Mapped[UUID | None] = mapped_column(ForeignKey(Video.id), index=True)
    # The day's videos before each regeneration. A phone that was offline may still play one of them.
    replaced_video_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    outcome: Mapped[DayOutcome | None]
    done_at: Mapped[datetime | None]
