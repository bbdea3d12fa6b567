import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from bluebell.plans.rules import DayOutcome
from bluebell.records import RecordModel


class DifficultyRating(StrEnum):
    TOO_EASY = "too_easy"
    RIGHT = "right"
    TOO_HARD = "too_hard"


class WorkoutSession(RecordModel):
    __tablename__ = "workout_sessions"

    video_id: Mapped[UUID | None]
    plan_day_id: Mapped[UUID | None]
    date: Mapped[dt.date | None]
    started_at: Mapped[dt.datetime | None]
    completed_sec: Mapped[int | None]
    completed: Mapped[bool | None]
    kcal_burned: Mapped[int | None]
    title: Mapped[str | None]
    rating: Mapped[DifficultyRating | None]


class PlanDayLog(RecordModel):
    """What a phone reported for the plan day with the same id. `plan_days` holds what took effect."""

    __tablename__ = "plan_day_logs"

    date: Mapped[dt.date | None]
    state: Mapped[DayOutcome | None]
