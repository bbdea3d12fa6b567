from uuid import UUID

from bluebell.pagination import Page
from bluebell.points import rules
from bluebell.points.models import LedgerReason
from bluebell.schemas import Instant, LocalDate, Schema


class EarningRules(Schema):
    workout_points: int = rules.WORKOUT_POINTS
    walk_points: int = rules.WALK_POINTS
    min_walk_distance_m: int = rules.MIN_WALK_DISTANCE_M
    streak_points: int = rules.STREAK_POINTS
    streak_length_days: int = rules.STREAK_LENGTH_DAYS
    max_activity_points_per_date: int = rules.MAX_ACTIVITY_POINTS_PER_DATE


class PointsSummary(Schema):
    balance: int
    streak_days: int
    is_active_today: bool
    rules: EarningRules


class ActiveDay(Schema):
    date: LocalDate
    streak_days: int


class ActiveDayList(Schema):
    items: list[ActiveDay]


class PointsLedgerEntry(Schema):
    id: UUID
    delta: int
    reason: LedgerReason
    ref_id: UUID | None
    date: LocalDate | None
    created_at: Instant


class PointsLedgerPage(Page[PointsLedgerEntry]):
    pass
