import datetime as dt
from collections import Counter
from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Date, Text, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.service import get_user
from bluebell.points import rules
from bluebell.points.ledger import SELECT_BALANCE, LockedLedger, lock_ledger
from bluebell.points.models import ActiveDate, LedgerEntry, LedgerReason
from bluebell.points.rules import Activity, CompletedWorkout, FinishedWalk
from bluebell.points.schemas import ActiveDay, EarningRules, PointsSummary
from bluebell.profiles.models import Profile

_SELECT_ACTIVE_DATES = select(func.array_agg(ActiveDate.date)).where(
    ActiveDate.user_id == bindparam("user_id")
)
_SELECT_STREAK_STATE = select(
    _SELECT_ACTIVE_DATES.scalar_subquery(),
    select(func.count())
    .where(LedgerEntry.user_id == bindparam("user_id"), LedgerEntry.reason == LedgerReason.STREAK)
    .scalar_subquery(),
)
_SELECT_RELATED_ENTRIES = select(LedgerEntry.idempotency_key, LedgerEntry.date, LedgerEntry.delta).where(
    LedgerEntry.user_id == bindparam("user_id"),
    or_(
        LedgerEntry.date == any_(bindparam("dates", type_=ARRAY(Date))),
        LedgerEntry.idempotency_key == any_(bindparam("keys", type_=ARRAY(Text))),
    ),
)
_SELECT_SUMMARY = select(
    SELECT_BALANCE.scalar_subquery(),
    select(Profile.time_zone).where(Profile.user_id == bindparam("user_id")).scalar_subquery(),
    _SELECT_ACTIVE_DATES.scalar_subquery(),
)


def _get_idempotency_key(activity: CompletedWorkout | FinishedWalk) -> str:
    if isinstance(activity, CompletedWorkout):
        return f"workout:{activity.video_id}:{activity.date}"
    return f"walk:{activity.walk_id}"


async def _award_activity_points(
    ledger: LockedLedger, activities: Sequence[CompletedWorkout | FinishedWalk]
) -> None:
    related_entries = await ledger.session.execute(
        _SELECT_RELATED_ENTRIES,
        {
            "user_id": ledger.user_id,
            "dates": [activity.date for activity in activities],
            "keys": [_get_idempotency_key(activity) for activity in activities],
        },
    )
    awarded_keys = set()
    points_by_date: Counter[dt.date | None] = Counter()
    for key, date, delta in related_entries:
        awarded_keys.add(key)
        points_by_date[date] += delta

    for activity in activities:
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


async def _award_streak_bonuses(ledger: LockedLedger, dates: set[dt.date]) -> None:
    """Record `dates` as active, and pay the bonuses that they add, whatever order dates arrive in."""
    session, user_id = ledger.session, ledger.user_id
    date_array, paid_bonus_count = (await session.execute(_SELECT_STREAK_STATE, {"user_id": user_id})).one()
    stored_dates = set(date_array or ())
    if dates <= stored_dates:
        return
    session.add_all(ActiveDate(user_id=user_id, date=date) for date in dates - stored_dates)

    for bonus_index in range(paid_bonus_count, rules.count_streak_bonuses(stored_dates | dates)):
        ledger.add_entry(rules.STREAK_POINTS, LedgerReason.STREAK, f"streak:{bonus_index}")


async def award_activities(
    session: AsyncSession, user_id: UUID, activities: Sequence[Activity], now: dt.datetime
) -> None:
    """Award the points and streak bonuses of `activities`. Ineligible or repeated ones earn nothing."""
    if not activities:
        return
    user = await get_user(session, user_id)
    eligible = [activity for activity in activities if rules.is_eligible(activity, user.created_at, now)]
    if not eligible:
        return

    ledger = await lock_ledger(session, user_id, now)
    await _award_activity_points(
        ledger, [activity for activity in eligible if isinstance(activity, CompletedWorkout | FinishedWalk)]
    )
    await _award_streak_bonuses(ledger, {activity.date for activity in eligible})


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
