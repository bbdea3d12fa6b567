import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.records import RecordModel


class WalkMode(StrEnum):
    ROUTE = "route"
    FREE = "free"


class Route(RecordModel):
    __tablename__ = "routes"

    name: Mapped[str | None]
    points: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)
    distance_m: Mapped[int | None]
    created_at: Mapped[dt.datetime | None]


class Walk(RecordModel):
    __tablename__ = "walks"

    date: Mapped[dt.date | None]
    started_at: Mapped[dt.datetime | None]
    mode: Mapped[WalkMode | None]
    # Not foreign keys: records sync in any order, and a walk outlives its route.
    route_id: Mapped[UUID | None]
    route_name: Mapped[str | None]
    track: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)
    distance_m: Mapped[int | None]
    duration_sec: Mapped[int | None]
    elevation_gain_m: Mapped[int | None]
    steps: Mapped[int | None]
    are_steps_estimated: Mapped[bool | None]
    share_media_id: Mapped[UUID | None]
