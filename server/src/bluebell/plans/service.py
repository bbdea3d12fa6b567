from collections.abc import Collection, Sequence
from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import array, insert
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
)
from bluebell.videos.models import Video, VideoStatus
from bluebell.videos.schemas import VideoSummary
from bluebell.videos.service import Viewer, get_summaries

_days, _profiles, _videos = PlanDay.__table__.c, Profile.__table__.c, Video.__table__.c
_IS_OWNED = _days.user_id == bindparam("user_id")
_IS_CURRENT = _IS_OWNED & (_days.cycle == select(func.max(_days.cycle)).where(_IS_OWNED).scalar_subquery())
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
_scheduled = (
    func.unnest(bindparam("day_indexes", type_=ARRAY(Integer)), bindparam("video_ids", type_=ARRAY(Uuid)))
    .table_valued("day_index", "video_id")
    .render_derived()
)
_INSERT_DAYS = insert(PlanDay).from_select(
    ["id", "user_id", "cycle", "day_index", "video_id", "replaced_video_ids"],
    select(
        func.gen_random_uuid(),
        bindparam("user_id", type_=Uuid),
        bindparam("cycle", type_=Integer),
        *_scheduled.c,
        array([], type_=Uuid),
    ),
)
# An existing day keeps its id, and lists each video that it had before once.
_SAVE_DAYS = _INSERT_DAYS.on_conflict_do_update(
    index_elements=_days["user_id", "cycle", "day_index"],
    set_={
        "video_id": _INSERT_DAYS.excluded.video_id,
        "replaced_video_ids": func.array_append(
            func.array_remove(_days.replaced_video_ids, _days.video_id), _days.video_id
        ),
    },
    where=_days.video_id != _INSERT_DAYS.excluded.video_id,
).execution_options(dml_strategy="raw")


async def _lock_plan(session: AsyncSession, user_id: UUID) -> None:
    await acquire_lock(session, f"plan:{user_id}")


async def _list_day_rows(session: AsyncSession, user_id: UUID) -> Sequence[AnyRow]:
    """Return the current cycle's days, each with the profile's plan preferences."""
    days = (await session.execute(_SELECT_CURRENT_DAY_ROWS, {"user_id": user_id})).all()
    if not days:
        raise create_profile_not_found_error()
    return days


def _get_preferences(day: AnyRow) -> PlanPreferences:
    return PlanPreferences(day.goal, day.level, day.low_impact)


async def _schedule_cycle(
    session: AsyncSession,
    user_id: UUID,
    preferences: PlanPreferences,
    cycle: int,
    kept_video_ids: dict[int, UUID],
) -> None:
    candidates = list(map(Candidate._make, (await session.execute(_SELECT_CANDIDATES)).all()))
    video_ids = rules.schedule_videos(preferences, candidates, kept_video_ids, Random(f"{user_id}:{cycle}"))
    await session.execute(
        _SAVE_DAYS,
        {
            "user_id": user_id,
            "cycle": cycle,
            "day_indexes": list(rules.DAY_INDEXES),
            "video_ids": [video_ids.get(index) for index in rules.DAY_INDEXES],
        },
    )


async def _regenerate_days(session: AsyncSession, user_id: UUID) -> None:
    """Choose another video for each unfinished day of the current cycle."""
    await _lock_plan(session, user_id)
    days = await _list_day_rows(session, user_id)
    kept_video_ids = {day.day_index: day.video_id for day in days if day.outcome and day.video_id}
    await _schedule_cycle(session, user_id, _get_preferences(days[0]), days[0].cycle, kept_video_ids)


async def apply_profile(session: AsyncSession, profile: Profile, previous: PlanPreferences | None) -> None:
    """Generate the plan when `previous` is None, or its remaining days when the preferences changed."""
    preferences = get_plan_preferences(profile)
    if previous is None:
        await _schedule_cycle(session, profile.user_id, preferences, cycle=1, kept_video_ids={})
    elif previous != preferences:
        await _regenerate_days(session, profile.user_id)


async def start_next_cycle(session: AsyncSession, user_id: UUID) -> None:
    await _lock_plan(session, user_id)
    last_day = (await _list_day_rows(session, user_id))[-1]
    if last_day.outcome is None:
        raise ConflictError("plan_not_finished", f"Day 30 of cycle={last_day.cycle} is not done or skipped")
    await _schedule_cycle(session, user_id, _get_preferences(last_day), last_day.cycle + 1, kept_video_ids={})


async def _load_days(
    session: AsyncSession, viewer: Viewer
) -> tuple[Sequence[AnyRow], dict[UUID, VideoSummary]]:
    days = await _list_day_rows(session, viewer.user.id)
    return days, await get_summaries(session, viewer, {day.video_id for day in days if day.video_id})


async def read_plan(session: AsyncSession, viewer: Viewer) -> schemas.Plan:
    days, videos = await _load_days(session, viewer)
    preferences = _get_preferences(days[0])
    # An admin may have made a scheduled video premium or high impact since the plan was generated.
    open_videos = {day.day_index: videos[day.video_id] for day in days if day.video_id and not day.outcome}
    if not all(rules.is_allowed(video, index, preferences) for index, video in open_videos.items()):
        await _regenerate_days(session, viewer.user.id)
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
