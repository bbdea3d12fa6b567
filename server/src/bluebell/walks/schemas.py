import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bluebell.records import Record
from bluebell.schemas import MAX_YEAR, Count, Instant, LocalDate, RequestSchema, Text
from bluebell.walks.models import WalkMode

MAX_TRACK_POINTS = 20_000
MAX_ROUTE_POINTS = 500
# Far beyond any terrain, so that a faulty altitude fix does not cost the member her walk.
MAX_ELEVATION_M = 100_000
MAX_EPOCH_MS = int(dt.datetime(MAX_YEAR, 1, 1, tzinfo=dt.UTC).timestamp() * 1000)

RouteName = Annotated[Text, Field(min_length=1, max_length=60)]


class RoutePoint(RequestSchema):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lng: Annotated[float, Field(ge=-180, le=180)]
    ele: Annotated[
        float | None, Field(ge=-MAX_ELEVATION_M, le=MAX_ELEVATION_M, description="Elevation in metres.")
    ] = None


class TrackPoint(RoutePoint):
    t: Annotated[int, Field(ge=0, le=MAX_EPOCH_MS, description="Milliseconds since the Unix epoch.")]
    break_before: Annotated[
        Literal["gap", "pause"] | None,
        Field(description="Set when the path from the previous point was not recorded."),
    ] = None


class RouteRecord(Record):
    name: RouteName
    points: Annotated[list[RoutePoint], Field(min_length=2, max_length=MAX_ROUTE_POINTS, fail_fast=True)]
    distance_m: Count
    created_at: Instant | None = None


class WalkRecord(Record):
    date: LocalDate
    started_at: Instant | None = None
    mode: WalkMode
    route_id: UUID | None = None
    route_name: RouteName | None = None
    track: Annotated[list[TrackPoint], Field(max_length=MAX_TRACK_POINTS, fail_fast=True)]
    distance_m: Count
    duration_sec: Count
    elevation_gain_m: Count
    steps: Count
    are_steps_estimated: bool = False
    share_media_id: UUID | None = None
