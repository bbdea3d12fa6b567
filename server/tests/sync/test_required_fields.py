"""A client that knows only the specification's fields can sync every type."""

from uuid import uuid4

import pytest

from tests.sync.helpers import pull_records, push_records

AT = "2027-01-11T10:00:00.000Z"
DATE = "2027-01-11"
POINTS = [{"lat": 51.5, "lng": 0.0, "ele": 10.0}, {"lat": 51.501, "lng": 0.0, "ele": None}]
TRACK = [{**point, "t": 1_799_661_600_000 + 80_000 * index} for index, point in enumerate(POINTS)]
NUTRITION = {"name": "Apple", "kcal": 95, "proteinG": 0.5, "carbG": 25.1, "fatG": 0.3}
WALK_TOTALS = {"distanceM": 111, "durationSec": 80, "elevationGainM": 0, "steps": 150}
WORKOUT_TOTALS = {"completedSec": 60, "completed": False, "kcalBurned": 5}

FIELDS_BY_TYPE = {
    "food": {"date": DATE, "meal": "snack", "source": "manual", "photoUrl": None, **NUTRITION},
    "water": {"date": DATE, "at": AT, "ml": 250},
    "fast": {"startAt": AT, "endAt": None, "targetHours": 16, "state": "active"},
    "walk": {"date": DATE, "mode": "free", "track": TRACK, "shareImageUrl": None, **WALK_TOTALS},
    "route": {"name": "Park", "points": POINTS, "distanceM": 111, "createdAt": AT},
    "weight": {"date": DATE, "at": AT, "weightKg": 68.4},
    "steps": {"date": DATE, "steps": 4200, "source": "device"},
    "workout": {"date": DATE, "videoId": str(uuid4()), "startedAt": AT, **WORKOUT_TOTALS},
    "plan_day": {"date": DATE, "dayIndex": 1, "videoIds": [], "state": "skipped", "doneAt": None},
}


@pytest.mark.parametrize("type_name", FIELDS_BY_TYPE)
async def test_record_with_only_the_specified_fields_is_stored(member, type_name):
    record_id = str(uuid4())
    sync_fields = {"id": record_id, "userId": str(member.id), "updatedAt": AT, "isDeleted": False}

    await push_records(member, type_name, sync_fields | FIELDS_BY_TYPE[type_name])

    assert [record["id"] for record in await pull_records(member, type_name)] == [record_id]
