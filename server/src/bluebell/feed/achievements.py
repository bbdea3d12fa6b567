"""Snapshots of the author's own records. They hold no coordinates and no absolute weight."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.errors import NotFoundError
from bluebell.feed.schemas import (
    Achievement,
    AttachmentReference,
    WalkAchievement,
    WeightAchievement,
    WorkoutAchievement,
)
from bluebell.signing import UrlBuilder
from bluebell.trackers.records import WEIGHT
from bluebell.videos.models import Video
from bluebell.videos.service import build_thumbnail_url
from bluebell.walks.models import Walk
from bluebell.workouts.models import WorkoutSession

_ACHIEVEMENT_ADAPTER: TypeAdapter[Achievement] = TypeAdapter(Achievement)


async def _find_workout(session: AsyncSession, user_id: UUID, record_id: UUID) -> Achievement | None:
    statement = (
        select(
            Video.id.label("video_id"),
            Video.title,
            WorkoutSession.completed_sec.label("duration_sec"),
            WorkoutSession.kcal_burned,
        )
        .join_from(WorkoutSession, Video, Video.id == WorkoutSession.video_id)
        .where(
            WorkoutSession.user_id == user_id,
            WorkoutSession.id == record_id,
            WorkoutSession.completed.is_(True),
        )
    )
    row = (await session.execute(statement)).first()
    return WorkoutAchievement.model_validate(row) if row else None


async def _find_walk(session: AsyncSession, user_id: UUID, record_id: UUID) -> Achievement | None:
    statement = select(Walk.distance_m, Walk.duration_sec, Walk.elevation_gain_m).where(
        Walk.user_id == user_id, Walk.id == record_id, ~Walk.is_deleted
    )
    row = (await session.execute(statement)).first()
    return WalkAchievement.model_validate(row) if row else None


async def _find_weight(session: AsyncSession, user_id: UUID, record_id: UUID) -> Achievement | None:
    """Return the change from her first weight entry to the entry `record_id`."""
    entries = await WEIGHT.list_records(session, user_id)
    entry = next((entry for entry in entries if entry.id == record_id), None)
    if entry is None:
        return None
    first_entry = min(entries, key=lambda entry: entry.at)
    return WeightAchievement(
        change_kg=round(entry.weight_kg - first_entry.weight_kg, 2),
        day_count=(entry.date - first_entry.date).days,
    )


_FINDERS = {"workout": _find_workout, "walk": _find_walk, "weight": _find_weight}


async def create_snapshot(
    session: AsyncSession, user_id: UUID, reference: AttachmentReference
) -> dict[str, Any]:
    achievement = await _FINDERS[reference.type](session, user_id, reference.ref_id)
    if achievement is None:
        raise NotFoundError(
            "attachment_not_found", f"The caller has no {reference.type} with id {reference.ref_id}"
        )
    return achievement.model_dump(mode="json")


def build_achievement(snapshot: dict[str, Any], urls: UrlBuilder) -> Achievement:
    achievement = _ACHIEVEMENT_ADAPTER.validate_python(snapshot)
    if isinstance(achievement, WorkoutAchievement):
        achievement.thumb_url = build_thumbnail_url(urls, achievement.video_id)
    return achievement
