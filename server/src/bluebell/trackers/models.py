import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped

from bluebell.records import RecordModel


class FastState(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    BROKEN = "broken"


class StepSource(StrEnum):
    HEALTH_STORE = "health_store"
    DEVICE = "device"


class WaterLog(RecordModel):
    __tablename__ = "water_logs"

    at: Mapped[dt.datetime | None]
    date: Mapped[dt.date | None]
    ml: Mapped[int | None]


class WeightEntry(RecordModel):
    __tablename__ = "weight_entries"

    at: Mapped[dt.datetime | None]
    date: Mapped[dt.date | None]
    weight_kg: Mapped[float | None]


class Fast(RecordModel):
    __tablename__ = "fasts"

    start_at: Mapped[dt.datetime | None]
    end_at: Mapped[dt.datetime | None]
    date: Mapped[dt.date | None]
    target_hours: Mapped[int | None]
    state: Mapped[FastState | None]


class StepDay(RecordModel):
    """One installation's count for one date. A date's total is the largest of its rows."""

    __tablename__ = "step_days"

    date: Mapped[dt.date | None]
    steps: Mapped[int | None]
    source: Mapped[StepSource | None]
    is_partial: Mapped[bool | None]
