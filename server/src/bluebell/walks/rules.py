import datetime as dt
from itertools import pairwise

from gpxpy.geo import haversine_distance

from bluebell.points.rules import FinishedWalk
from bluebell.walks.schemas import WalkRecord

# The app measures on the WGS 84 ellipsoid and the server on a sphere; they differ by less than 1%.
DISTANCE_TOLERANCE = 1.01


def build_finished_walk(walk: WalkRecord) -> FinishedWalk | None:
    """Return `walk` with no more distance or duration than its track shows, or None without a track."""
    steps = [(start, end) for start, end in pairwise(walk.track) if end.break_before is None]
    if not steps:
        return None
    track_distance_m = sum(haversine_distance(start.lat, start.lng, end.lat, end.lng) for start, end in steps)
    track_duration_sec = sum(end.t - start.t for start, end in steps) / 1000
    return FinishedWalk(
        at=dt.datetime.fromtimestamp(walk.track[-1].t / 1000, dt.UTC),
        date=walk.date,
        walk_id=walk.id,
        distance_m=min(walk.distance_m, track_distance_m * DISTANCE_TOLERANCE),
        duration_sec=min(walk.duration_sec, track_duration_sec),
    )
