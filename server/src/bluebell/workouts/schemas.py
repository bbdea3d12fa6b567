from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.plans.rules import DayOutcome
from bluebell.records import Record
from bluebell.schemas import Instant, LocalDate, Text
from bluebell.workouts.models import DifficultyRating

SECONDS_PER_DAY = 24 * 60 * 60


class WorkoutRecord(Record):
    video_id: UUID
    plan_day_id: UUID | None = None
    date: Annotated[LocalDate, Field(description="The member's local date at `startedAt`.")]
    started_at: Instant
    completed_sec: Annotated[int, Field(ge=0, le=SECONDS_PER_DAY, description="Distinct seconds played.")]
    completed: Annotated[bool, Field(description="For display. The server checks `completedSec` itself.")]
    kcal_burned: Annotated[int, Field(ge=0, le=20_000)]
    title: Annotated[Text, Field(max_length=200, description="The video's title at the time.")] = ""
    rating: DifficultyRating | None = None


class PlanDayRecord(Record):
    """Finishes a rest day or skips any day. `id` is the plan day's id."""

    date: LocalDate
    state: DayOutcome
