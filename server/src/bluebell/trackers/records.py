from typing import Annotated

from pydantic import Field

from bluebell.records import Record, RecordType
from bluebell.schemas import Instant, LocalDate
from bluebell.trackers.models import WaterLog


class WaterRecord(Record):
    at: Instant
    date: LocalDate
    ml: Annotated[int, Field(ge=1, le=5000)]


WATER = RecordType("water", WaterLog, WaterRecord)
