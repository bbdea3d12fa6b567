import datetime as dt
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

WORKOUT_POINTS = 10
WALK_POINTS = 5
STREAK_POINTS = 20
STREAK_LENGTH_DAYS = 7
MAX_ACTIVITY_POINTS_PER_DATE = 100
MIN_WALK_DISTANCE_M = 1000
MAX_WALK_SPEED_KMH = 12
MAX_FUTURE_OFFSET = dt.timedelta(hours=24)

ONE_DAY = dt.timedelta(days=1)


@dataclass(frozen=True, kw_only=True)
class Activity:
    # The instant at which the activity ended, and the local date that the phone recorded for it.
    at: dt.datetime
    date: dt.date


@dataclass(frozen=True, kw_only=True)
class CompletedWorkout(Activity):
    video_id: UUID


@dataclass(frozen=True, kw_only=True)
class FinishedWalk(Activity):
    walk_id: UUID
    distance_m: float
    duration_sec: float


@dataclass(frozen=True, kw_only=True)
class FinishedRestDay(Activity):
    pass


def is_qualifying_walk(distance_m: float, duration_sec: float) -> bool:
    return distance_m >= MIN_WALK_DISTANCE_M and distance_m * 3600 < MAX_WALK_SPEED_KMH * 1000 * duration_sec


def is_eligible(activity: Activity, account_created_at: dt.datetime, now: dt.datetime) -> bool:
    if isinstance(activity, FinishedWalk) and not is_qualifying_walk(
        activity.distance_m, activity.duration_sec
    ):
        return False
    # In every time zone the local date is within a day of the UTC date. The profile's zone is not
    # used, because it is stale while the member travels.
    is_date_plausible = abs(activity.date - activity.at.astimezone(dt.UTC).date()) <= ONE_DAY
    return is_date_plausible and account_created_at <= activity.at <= now + MAX_FUTURE_OFFSET


def map_streak_days(active_dates: Iterable[dt.date]) -> dict[dt.date, int]:
    """Return, in date order, the length that its run had reached on each of `active_dates`."""
    streak_days_by_date: dict[dt.date, int] = {}
    for date in sorted(active_dates):
        streak_days_by_date[date] = streak_days_by_date.get(date - ONE_DAY, 0) + 1
    return streak_days_by_date


def count_streak_bonuses(active_dates: Iterable[dt.date]) -> int:
    """Return the sum of `run_length // 7` over the runs of consecutive dates."""
    return sum(day_count % STREAK_LENGTH_DAYS == 0 for day_count in map_streak_days(active_dates).values())


def count_current_streak_days(active_dates: Collection[dt.date], today: dt.date) -> int:
    """Return the length of the run that ends today, or yesterday while today is still open."""
    date = today if today in active_dates else today - ONE_DAY
    day_count = 0
    while date in active_dates:
        day_count += 1
        date -= ONE_DAY
    return day_count
