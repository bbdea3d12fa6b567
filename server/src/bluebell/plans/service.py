from collections.abc import Collection, Sequence
from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.database import AnyRow, acquire_lock
from bluebell.errors import ConflictError
from bluebell.plans import rules, schemas
from bluebell.plans.models import PlanDay
from bluebell.plans.rules import Candidate, DayOutcome
from bluebell.profiles.models import Profile
from bluebell.profiles.service import (
    PlanPreferences,
    create_profile_not_found_error,
    get_plan_preferences,
    get_profile,
)
from bluebell.videos.models import Video, VideoStatus
from bluebell.videos.schemas import VideoSummary
from bluebell.videos.service import Viewer, get_summaries

_days, _profiles, _videos = PlanDay.__table__.c, Profile.__table__.c, Video.__table__.c
_IS_OWNED = _days.user_id == bindparam("user_id")
_IS_CURRENT = _IS_OWNED & (_days.cycle == select(func.max(_days.cycle)).where(_IS_OWNED).scalar_subquery())
_SELECT_CURRENT_DAYS = select(PlanDay).where(_IS_CURRENT).order_by(_days.day_index)
# Reading the plan needs no ORM objects, and they would be most of its cost.
_SELECT_CURRENT_DAY_ROWS = (
    select(
        *_days["id", "cycle", "day_index", "video_id", "outcome", "done_at"],
        *_profiles["goal", "level", "low_impact"],
    )
    .where(_IS_CURRENT, _profiles.user_id == _days.user_id)
    .order_by(_days.day_index)
)
_SELECT_DAYS_BY_ID = select(PlanDay).where(_IS_OWNED, _days.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
_SELECT_CANDIDATES = (
    select(*_videos[Candidate._fields])
    .where(_videos.status == VideoStatus.PUBLISHED)
    .order_by(_videos.sequence_number)
)


async def _lock_plan(session: AsyncSession, user_id: UUID) -> None:
    await acquire_lock(session, f"plan:{user_id}")


async def _list_day_rows(session: AsyncSession, user_id: UUID) -> Sequence[AnyRow]:
    """Return the current cycle's days, each with the profile's plan preferences."""
    days = (await session.execute(_SELECT_CURRENT_DAY_ROWS, {"user_id": user_id})).all()
    if not days:
        raise create_profile_not_found_error()
    return days


async def _schedule_videos(
    session: AsyncSession, profile: Profile, cycle: int, kept_video_ids: dict[int, UUID]
) -> dict[int, UUID]:
    candidates = [Candidate(*row) for row in (await session.execute(_SELECT_CANDIDATES)).all()]
    random = Random(f"{profile.user_id}:{cycle}")
    return rules.schedule_videos(get_plan_preferences(profile), candidates, kept_video_ids, random)


async def _create_cycle(session: AsyncSession, profile: Profile, cycle: int) -> None:
    video_ids = await _schedule_videos(session, profile, cycle, kept_video_ids={})
    days = [
        {"user_id": profile.user_id, "cycle": cycle, "day_index": index, "video_id": video_ids.get(index)}
        for index in rules.DAY_INDEXES
    ]
    await session.execute(insert(PlanDay).execution_options(render_nulls=True), days)


async def _regenerate_days(session: AsyncSession, profile: Profile) -> None:
    """Choose another video for each unfinished day of the current cycle."""
    await _lock_plan(session, profile.user_id)
    days = (await session.scalars(_SELECT_CURRENT_DAYS, {"user_id": profile.user_id})).all()
    kept_video_ids = {day.day_index: day.video_id for day in days if day.outcome and day.video_id}
    video_ids = await _schedule_videos(session, profile, days[0].cycle, kept_video_ids)
    for day in days:
        video_id = video_ids.get(day.day_index)
        if day.video_id and day.video_id != video_id:
            day.replaced_video_ids = list({*day.replaced_video_ids, day.video_id})
            day.video_id = video_id


async def apply_profile(
    session: AsyncSession, profile: Profile, previous: PlanPreferences | None, now: datetime
) -> None:
    """Generate the plan when `previous` is None, or its remaining days when the preferences changed."""
    if previous == get_plan_preferences(profile):
        return
    if previous is None:
        await _create_cycle(session, profile, cycle=1)
    else:
        await _regenerate_days(session, profile)


async def start_next_cycle(session: AsyncSession, user_id: UUID) -> None:
    await _lock_plan(session, user_id)
    profile = await get_profile(session, user_id)
    last_day = (await _list_day_rows(session, user_id))[-1]
    if last_day.outcome is None:
        raise ConflictError("plan_not_finished", f"Day 30 of cycle={last_day.cycle} is not done or skipped")
    await _create_cycle(session, profile, last_day.cycle + 1)


async def _load_days(
    session: AsyncSession, viewer: Viewer
) -> tuple[Sequence[AnyRow], dict[UUID, VideoSummary]]:
    days = await _list_day_rows(session, viewer.user.id)
    return days, await get_summaries(session, viewer, {day.video_id for day in days if day.video_id})


async def read_plan(session: AsyncSession, viewer: Viewer) -> schemas.Plan:
    days, videos = await _load_days(session, viewer)
    preferences = PlanPreferences(days[0].goal, days[0].level, days[0].low_impact)
    # An admin may have made a scheduled video premium or high impact since the plan was generated.
    open_videos = {day.day_index: videos[day.video_id] for day in days if day.video_id and not day.outcome}
    if not all(rules.is_allowed(video, index, preferences) for index, video in open_videos.items()):
        await _regenerate_days(session, await get_profile(session, viewer.user.id))
        await session.flush()
        days, videos = await _load_days(session, viewer)

    states = rules.derive_day_states([day.outcome for day in days])
    return schemas.Plan(
        cycle=days[0].cycle,
        goal=preferences.goal,
        level=preferences.level,
        low_impact=preferences.low_impact,
        is_finished=days[-1].outcome is not None,
        days=[
            schemas.PlanDay(
                id=day.id,
                user_id=viewer.user.id,
                day_index=day.day_index,
                kind=rules.get_day_kind(day.day_index),
                state=state,
                done_at=day.done_at,
                premium=rules.is_premium_day(day.day_index),
                requires_premium=rules.is_premium_day(day.day_index) and not viewer.access.has_premium,
                video_ids=[day.video_id] if day.video_id else [],
                video=videos[day.video_id] if day.video_id else None,
            )
            for day, state in zip(days, states, strict=True)
        ],
    )


async def lock_days(session: AsyncSession, user_id: UUID, day_ids: Collection[UUID]) -> dict[UUID, PlanDay]:
    """Return those of `day_ids` that belong to `user_id`, in any cycle, locked against regeneration."""
    if not day_ids:
        return {}
    await _lock_plan(session, user_id)
    days = await session.scalars(_SELECT_DAYS_BY_ID, {"user_id": user_id, "ids": list(day_ids)})
    return {day.id: day for day in days}


def complete_day(day: PlanDay, video_id: UUID | None, done_at: datetime) -> bool:
    """Mark `day` done by `video_id`, which is None for a rest day. Return whether that changed it.

    The previous day need not be finished, because offline records arrive in any order.
    """
    if day.outcome is DayOutcome.DONE or video_id not in (day.video_id, *day.replaced_video_ids):
        return False
    day.outcome, day.video_id, day.done_at = DayOutcome.DONE, video_id, done_at
    return True


def skip_day(day: PlanDay) -> None:
    """A done day never reverts."""
    day.outcome = day.outcome or DayOutcome.SKIPPED
