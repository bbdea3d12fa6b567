"""Turns synced records into finished plan days and points. A record that earns nothing is still stored."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.billing.schemas import Entitlement
from bluebell.billing.service import load_entitlement_history, resolve_video_access
from bluebell.plans import service as plans
from bluebell.plans.models import PlanDay
from bluebell.plans.rules import DayOutcome, is_premium_day
from bluebell.points.rules import CompletedWorkout, FinishedRestDay
from bluebell.points.service import award_activities
from bluebell.records import RecordChanges
from bluebell.videos.models import Video
from bluebell.videos.service import find_released_videos
from bluebell.workouts.schemas import PlanDayRecord, WorkoutRecord

COMPLETION_PERCENT = 80


def is_completed(completed_sec: int, duration_sec: int) -> bool:
    return completed_sec * 100 >= duration_sec * COMPLETION_PERCENT


async def _is_video_unlocked(session: AsyncSession, entitlement: Entitlement, video: Video) -> bool:
    if not video.premium:
        return True
    return (await resolve_video_access(session, entitlement)).can_access_video(video.id, is_premium=True)


def _is_day_unlocked(entitlement: Entitlement, day: PlanDay) -> bool:
    return entitlement.premium_active or not is_premium_day(day.day_index)


async def apply_workouts(session: AsyncSession, changes: RecordChanges[WorkoutRecord]) -> None:
    videos = await find_released_videos(session, {record.video_id for record in changes.records})
    completed_records = [
        record
        for record in sorted(changes.records, key=lambda record: record.started_at)
        if record.video_id in videos
        and is_completed(record.completed_sec, videos[record.video_id].duration_sec)
    ]
    if not completed_records:
        return

    get_entitlement_at = await load_entitlement_history(session, changes.user_id)
    day_ids = {record.plan_day_id for record in completed_records if record.plan_day_id}
    days = await plans.lock_days(session, changes.user_id, day_ids)
    activities = []
    for record in completed_records:
        # As of the activity, so that a record that syncs after Premium ends still counts.
        entitlement = get_entitlement_at(record.started_at)
        if not await _is_video_unlocked(session, entitlement, videos[record.video_id]):
            continue
        ended_at = record.started_at + timedelta(seconds=record.completed_sec)
        activities.append(CompletedWorkout(at=ended_at, date=record.date, video_id=record.video_id))
        day = days.get(record.plan_day_id) if record.plan_day_id else None
        if day and _is_day_unlocked(entitlement, day):
            plans.complete_day(day, record.video_id, ended_at)
    await award_activities(session, changes.user_id, activities, changes.now)


async def apply_plan_days(session: AsyncSession, changes: RecordChanges[PlanDayRecord]) -> None:
    get_entitlement_at = await load_entitlement_history(session, changes.user_id)
    days = await plans.lock_days(session, changes.user_id, {record.id for record in changes.records})
    activities = []
    for record in changes.records:
        day = days.get(record.id)
        if day is None or not _is_day_unlocked(get_entitlement_at(record.updated_at), day):
            continue
        if record.state is DayOutcome.SKIPPED:
            plans.skip_day(day)
        elif plans.complete_day(day, video_id=None, done_at=record.updated_at):
            activities.append(FinishedRestDay(at=record.updated_at, date=record.date))
    await award_activities(session, changes.user_id, activities, changes.now)
