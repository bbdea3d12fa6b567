"""Turns synced records into finished plan days and points. A record that earns nothing is still stored."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.auth.service import get_user
from bluebell.billing.service import get_video_access, has_premium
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


# Both checks take the instant of the activity, so a record that syncs after Premium ends still counts.
async def _was_video_unlocked(session: AsyncSession, user: User, video: Video, at: datetime) -> bool:
    if not video.premium:
        return True
    return (await get_video_access(session, user, at)).can_access_video(video.id, is_premium=True)


async def _was_day_unlocked(session: AsyncSession, user: User, day: PlanDay, at: datetime) -> bool:
    return not is_premium_day(day.day_index) or await has_premium(session, user, at)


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

    user = await get_user(session, changes.user_id)
    day_ids = {record.plan_day_id for record in completed_records if record.plan_day_id}
    days = await plans.lock_days(session, user.id, day_ids)
    activities = []
    for record in completed_records:
        if not await _was_video_unlocked(session, user, videos[record.video_id], record.started_at):
            continue
        ended_at = record.started_at + timedelta(seconds=record.completed_sec)
        activities.append(CompletedWorkout(at=ended_at, date=record.date, video_id=record.video_id))
        day = days.get(record.plan_day_id) if record.plan_day_id else None
        if day and await _was_day_unlocked(session, user, day, record.started_at):
            plans.complete_day(day, record.video_id, ended_at)
    await award_activities(session, user.id, activities, changes.now)


async def apply_plan_days(session: AsyncSession, changes: RecordChanges[PlanDayRecord]) -> None:
    user = await get_user(session, changes.user_id)
    days = await plans.lock_days(session, user.id, {record.id for record in changes.records})
    activities = []
    for record in changes.records:
        day = days.get(record.id)
        if day is None or not await _was_day_unlocked(session, user, day, record.updated_at):
            continue
        if record.state is DayOutcome.SKIPPED:
            plans.skip_day(day)
        elif plans.complete_day(day, video_id=None, done_at=record.updated_at):
            activities.append(FinishedRestDay(at=record.updated_at, date=record.date))
    await award_activities(session, user.id, activities, changes.now)
