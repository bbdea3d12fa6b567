"""Synced records as the app sends them."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

Record = dict[str, Any]

TRACK_POINT_COUNT = 250
LATITUDE_STEP_PER_5_M = 0.000045


def get_now() -> datetime:
    return datetime.now(UTC)


def _build_record(at: datetime, /, **fields: object) -> Record:
    return {"id": str(uuid4()), "updatedAt": at, "isDeleted": False, **fields}


def _build_point(index: int) -> Record:
    return {
        "lat": round(51.5 + index * LATITUDE_STEP_PER_5_M, 6),
        "lng": round(-0.12 + index % 17 * 1e-6, 6),
        "ele": round(20 + index % 40 * 0.1, 1),
    }


def build_my_food(at: datetime) -> Record:
    return _build_record(at, name="Porridge", grams=250, kcal=310, proteinG=11.5, carbG=48.0, fatG=7.5)


def build_food(at: datetime) -> Record:
    return build_my_food(at) | {"at": at, "date": at.date(), "meal": "breakfast", "source": "manual"}


def build_water(at: datetime) -> Record:
    return _build_record(at, at=at, date=at.date(), ml=250)


def build_weight(at: datetime) -> Record:
    return _build_record(at, at=at, date=at.date(), weightKg=68 + at.microsecond % 30 / 10)


def build_fast(at: datetime) -> Record:
    return _build_record(at, startAt=at, date=at.date(), targetHours=16, state="active")


def build_steps(at: datetime) -> Record:
    return _build_record(at, date=at.date(), steps=8200, source="health_store")


def build_workout(at: datetime, video_id: UUID | str, plan_day_id: str | None = None) -> Record:
    return _build_record(
        at,
        videoId=video_id,
        planDayId=plan_day_id,
        date=at.date(),
        startedAt=at,
        completedSec=1800,
        completed=True,
        kcalBurned=150,
    )


def build_skipped_day(at: datetime, plan_day_id: str) -> Record:
    return _build_record(at, id=plan_day_id, date=at.date(), state="skipped")


def build_route(at: datetime, point_count: int = 12) -> Record:
    points = [_build_point(index * 20) for index in range(point_count)]
    return _build_record(at, name="Park loop", points=points, distanceM=point_count * 100)


def build_walk(at: datetime, point_count: int = TRACK_POINT_COUNT) -> Record:
    start_ms = int(at.timestamp() * 1000)
    return _build_record(
        at,
        date=at.date(),
        startedAt=at,
        mode="free",
        track=[_build_point(index) | {"t": start_ms + index * 4000} for index in range(point_count)],
        distanceM=point_count * 5,
        durationSec=point_count * 4,
        elevationGainM=12,
        steps=point_count * 7,
    )
