from typing import Annotated

from pydantic import Field

from bluebell.profiles.schemas import WeightKg
from bluebell.records import Record, RecordType
from bluebell.schemas import Instant, LocalDate
from bluebell.trackers.models import WaterLog, WeightEntry


class WaterRecord(Record):
    at: Instant
    date: LocalDate
    ml: Annotated[int, Field(ge=1, le=5000)]


class WeightRecord(Record):
    at: Instant
    date: LocalDate
    weight_kg: WeightKg


WATER = RecordType("water", WaterLog, WaterRecord)
WEIGHT = RecordType("weight", WeightEntry, WeightRecord)
