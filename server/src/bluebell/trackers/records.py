from typing import Annotated, Self

from pydantic import Field, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.profiles.schemas import WeightKg
from bluebell.profiles.service import apply_weight
from bluebell.records import Record, RecordChanges, RecordType
from bluebell.schemas import Instant, LocalDate
from bluebell.trackers.models import Fast, FastState, StepDay, StepSource, WaterLog, WeightEntry


class WaterRecord(Record):
    at: Instant
    date: LocalDate
    ml: Annotated[int, Field(ge=1, le=5000)]


class WeightRecord(Record):
    at: Instant
    date: LocalDate
    weight_kg: WeightKg


class FastRecord(Record):
    start_at: Instant
    end_at: Instant | None = None
    date: LocalDate = Field(
        default_factory=lambda fields: fields["start_at"].date(),
        description="The member's local date at `startAt`. Defaults to its UTC date.",
    )
    target_hours: Annotated[int, Field(ge=1, le=24)] = 16
    state: FastState = Field(description="As of `updatedAt`. The timestamps give the current state.")

    @model_validator(mode="after")
    def validate_end(self) -> Self:
        if self.end_at is not None and self.end_at < self.start_at:
            raise ValueError("endAt must not precede startAt")
        return self


class StepsRecord(Record):
    date: LocalDate
    steps: Annotated[int, Field(ge=0, le=1_000_000)]
    source: StepSource
    is_partial: bool = Field(default=False, description="Counted only while the app was open.")


async def apply_latest_weight(session: AsyncSession, changes: RecordChanges[WeightRecord]) -> None:
    """Copy the latest entry to the profile. A changed entry can be an older one, or a deletion."""
    weight_kg = await session.scalar(
        select(WeightEntry.weight_kg)
        .where(WeightEntry.user_id == changes.user_id, ~WeightEntry.is_deleted)
        .order_by(WeightEntry.at.desc(), WeightEntry.id.desc())
        .limit(1)
    )
    if weight_kg is not None:
        await apply_weight(session, changes.user_id, weight_kg, changes.now)


WATER = RecordType("water", WaterLog, WaterRecord)
WEIGHT = RecordType("weight", WeightEntry, WeightRecord, after_upsert=apply_latest_weight)
FAST = RecordType("fast", Fast, FastRecord)
STEPS = RecordType("steps", StepDay, StepsRecord)
