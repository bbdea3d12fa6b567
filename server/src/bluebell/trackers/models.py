import datetime as dt

from sqlalchemy.orm import Mapped

from bluebell.records import RecordModel


class WaterLog(RecordModel):
    __tablename__ = "water_logs"

    at: Mapped[dt.datetime | None]
    date: Mapped[dt.date | None]
    ml: Mapped[int | None]
