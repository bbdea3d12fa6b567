import datetime as dt

from sqlalchemy.orm import Mapped

from bluebell.records import RecordModel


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
