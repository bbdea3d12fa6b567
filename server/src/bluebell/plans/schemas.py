from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.plans.rules import DayKind, DayState
from bluebell.profiles.models import Goal, Level
from bluebell.schemas import Instant, Schema
from bluebell.videos.schemas import VideoSummary


class PlanDay(Schema):
    id: UUID
    user_id: UUID
    day_index: int
    kind: DayKind
    state: Annotated[DayState, Field(description="`locked` means not reached; it ignores Premium.")]
    done_at: Instant | None
    premium: Annotated[bool, Field(description="Days 4 to 30, whatever the member's entitlement.")]
    requires_premium: Annotated[bool, Field(description="A `premium` day, and the member lacks Premium.")]
    video_ids: list[UUID]
    video: Annotated[VideoSummary | None, Field(description="Null on a rest day.")]


class Plan(Schema):
    cycle: int
    goal: Goal
    level: Level
    low_impact: bool
    is_finished: Annotated[bool, Field(description="Day 30 is done or skipped, so a new cycle can start.")]
    days: list[PlanDay]
