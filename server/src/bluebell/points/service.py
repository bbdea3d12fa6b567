import datetime as dt
from collections import Counter
from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.database import AnyRow
from bluebell.points import rules
from bluebell.points.ledger import SELECT_BALANCE, LockedLedger, acquire_ledger_lock
from bluebell.points.models import ActiveDate, LedgerEntry, LedgerReason
from bluebell.points.rules import Activity, CompletedWorkout, FinishedWalk
from bluebell.points.schemas import ActiveDay, EarningRules, PointsSummary
from bluebell.profiles.models import Profile

_USER_ID = bindparam("user_id", type_=Uuid)
_entries = LedgerEntry.__table__.c
_SELECT_ACTIVE_DATES = select(func.array_agg(ActiveDate.date)).where(ActiveDate.user_id == _USER_ID)
_dated_entries = (
    select(func.array_agg(_entries.date).label("entry_dates"), func.array_agg(_entries.delta).label("deltas"))
    .where(
        _entries.user_id == _USER_ID,
        _entries.reason.in_([LedgerReason.WORKOUT, LedgerReason.WALK]),
        _entries.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .subquery()
)
# Everything that an award depends on, in one round trip.
_SELECT_AWARD_STATE = select(
    select(User.created_at).where(User.id == _USER_ID).label("account_created_at"),
    SELECT_BALANCE.label("balance"),
    _SELECT_ACTIVE_DATES.label("active_dates"),
    select(func.count())
    .where(_entries.user_id == _USER_ID, _entries.reason == LedgerReason.STREAK)
    .label("paid_bonus_count"),
    select(func.array_agg(_entries.idempotency_key))
    .where(
        _entries.user_id == _USER_ID, _entries.idempotency_key == any_(bindparam("keys", type_=ARRAY(Text)))
    )
    .label("awarded_keys"),
    *_dated_entries.c,
)
_SELECT_SUMMARY = select(
    SELECT_BALANCE.scalar_subquery(),
    select(Profile.time_zone).where(Profile.user_id == _USER_ID).scalar_subquery(),
    _SELECT_ACTIVE_DATES.scalar_subquery(),
)


def _get_idempotency_key(activity: CompletedWorkout | FinishedWalk) -> str:
    if isinstance(activity, CompletedWorkout):
        return f"workout:{activity.video_id}:{activity.date}"
    return f"walk:{activity.walk_id}"


def _select_rewarded(activities: Sequence[Activity]) -> list[CompletedWorkout | FinishedWalk]:
    return [activity for activity in activities if isinstance(activity, CompletedWorkout | FinishedWalk)]


def _award_activity_points(ledger: LockedLedger, state: AnyRow, activities: Sequence[Activity]) -> None:
    awarded_keys = set(state.awarded_keys or ())
    points_by_date: Counter[dt.date] = Counter()
    for date, delta in zip(state.entry_dates or (), state.deltas or (), strict=True):
        points_by_date[date] += delta

    for activity in _select_rewarded(activities):
        key = _get_idempotency_key(activity)
        if key in awarded_keys:
            continue
        if isinstance(activity, CompletedWorkout):
            points, reason, ref_id = rules.WORKOUT_POINTS, LedgerReason.WORKOUT, activity.video_id
        else:
            points, reason, ref_id = rules.WALK_POINTS, LedgerReason.WALK, activity.walk_id
        delta = min(points, rules.MAX_ACTIVITY_POINTS_PER_DATE - points_by_date[activity.date])
        points_by_date[activity.date] += ledger.add_entry(
            delta, reason, key, ref_id=ref_id, date=activity.date
        )
        awarded_keys.add(key)


def _award_streak_bonuses(ledger: LockedLedger, state: AnyRow, dates: set[dt.date]) -> None:
    """Record `dates` as active, and pay the bonuses that they add, whatever order dates arrive in."""
    stored_dates = set(state.active_dates or ())
    if dates <= stored_dates:
        return
    ledger.session.add_all(ActiveDate(user_id=ledger.user_id, date=date) for date in dates - stored_dates)

    for bonus_index in range(state.paid_bonus_count, rules.count_streak_bonuses(stored_dates | dates)):
        ledger.add_entry(rules.STREAK_POINTS, LedgerReason.STREAK, f"streak:{bonus_index}")


async def award_activities(
    session: AsyncSession, user_id: UUID, activities: Sequence[Activity], now: dt.datetime
) -> None:
    """Award the points and streak bonuses of `activities`. Ineligible or repeated ones earn nothing."""
    if not activities:
        return
    await acquire_ledger_lock(session, user_id)
    parameters = {
        "user_id": user_id,
        "first_date": min(activity.date for activity in activities),
        "last_date": max(activity.date for activity in activities),
        "keys": [_get_idempotency_key(activity) for activity in _select_rewarded(activities)],
    }
    state = (await session.execute(_SELECT_AWARD_STATE, parameters)).one()

    ledger = LockedLedger(session, user_id, now, state.balance or 0)
    eligible = [
        activity for activity in activities if rules.is_eligible(activity, state.account_created_at, now)
    ]
    _award_activity_points(ledger, state, eligible)
    _award_streak_bonuses(ledger, state, {activity.date for activity in eligible})


async def get_summary(session: AsyncSession, user_id: UUID, now: dt.datetime) -> PointsSummary:
    balance, time_zone, dates = (await session.execute(_SELECT_SUMMARY, {"user_id": user_id})).one()
    today = now.astimezone(ZoneInfo(time_zone or "UTC")).date()
    active_dates = set(dates or ())
    # The phone's date is ahead of the profile's when the member has travelled east.
    if today + rules.ONE_DAY in active_dates:
        today += rules.ONE_DAY
    return PointsSummary(
        balance=balance or 0,
        streak_days=rules.count_current_streak_days(active_dates, today),
        is_active_today=today in active_dates,
        rules=EarningRules(),
    )


async def list_active_days(session: AsyncSession, user_id: UUID, since: dt.date) -> list[ActiveDay]:
    dates = await session.scalar(_SELECT_ACTIVE_DATES, {"user_id": user_id})
    return [
        ActiveDay(date=date, streak_days=streak_days)
        for date, streak_days in rules.map_streak_days(dates or ()).items()
        if date >= since
    ]
