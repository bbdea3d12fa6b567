from datetime import UTC, datetime
from uuid import uuid4

START_MS = int(datetime(2027, 1, 11, 9, tzinfo=UTC).timestamp() * 1000)
METRES_PER_DEGREE = 111_250


def build_track(length_m, duration_sec, point_count=50):
    fractions = [index / (point_count - 1) for index in range(point_count)]
    return [
        {
            "lat": 51.45 + fraction * length_m / METRES_PER_DEGREE,
            "lng": -0.97,
            "ele": None,
            "t": START_MS + round(fraction * duration_sec * 1000),
            "breakBefore": None,
        }
        for fraction in fractions
    ]


def build_walk(distance_m=1200, duration_sec=900, **overrides):
    return {
        "id": str(uuid4()),
        "updatedAt": "2027-01-11T10:00:00.000Z",
        "isDeleted": False,
        "date": "2027-01-11",
        "mode": "free",
        "track": build_track(distance_m, duration_sec),
        "distanceM": distance_m,
        "durationSec": duration_sec,
        "elevationGainM": 0,
        "steps": 1700,
        **overrides,
    }


def build_route(**overrides):
    return {
        "id": str(uuid4()),
        "updatedAt": "2027-01-11T10:00:00.000Z",
        "isDeleted": False,
        "name": "Park loop",
        "points": [{"lat": 51.45, "lng": -0.97, "ele": None}, {"lat": 51.46, "lng": -0.97, "ele": 48.5}],
        "distanceM": 1113,
        "createdAt": "2027-01-11T10:00:00.000Z",
        **overrides,
    }
