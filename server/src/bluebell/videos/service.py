"""The catalogue as one member sees it: her locks, favourites and kcal estimates."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Uuid, bindparam, delete, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.sessions import AuthenticatedUser
from bluebell.billing.service import VideoAccess, get_video_access
from bluebell.content.workouts import load_workouts
from bluebell.errors import NotFoundError
from bluebell.pagination import PageRequest, SortColumn, fetch_row_page
from bluebell.profiles.models import Profile
from bluebell.signing import UrlBuilder
from bluebell.videos.models import RELEASED_STATUSES, Favourite, Video, VideoStatus
from bluebell.videos.schemas import VideoDetail, VideoPage, VideoSummary
from bluebell.videos.search import SearchDocument, rank_documents
from bluebell.videos.segments import build_filmed_segments, get_starter_segments

# Longer than any workout with its pauses, and short enough that an ended entitlement soon applies.
STREAM_URL_LIFETIME_SEC = 3 * 60 * 60
# Used for the kcal estimate until the member has a profile.
DEFAULT_WEIGHT_KG = 70.0

# These run for every catalogue page, so they are built once and load no ORM objects.
IS_FAVOURITE = exists().where(Favourite.user_id == bindparam("user_id"), Favourite.video_id == Video.id)
_SELECT_SUMMARIES = select(
    Video.id,
    Video.title,
    Video.category,
    Video.level,
    Video.focus,
    Video.duration_sec,
    Video.premium,
    Video.low_impact,
    Video.met,
    IS_FAVOURITE.label("is_favourite"),
    select(Profile.weight_kg).where(Profile.user_id == bindparam("user_id")).label("weight_kg"),
)
_SUMMARY_COLUMN_NAMES = _SELECT_SUMMARIES.selected_columns.keys()
_SELECT_DETAIL = _SELECT_SUMMARIES.add_columns(
    Video.status, Video.description, Video.has_own_audio, Video.cues
).where(Video.id == bindparam("video_id"))


@dataclass(frozen=True)
class Viewer:
    user: AuthenticatedUser
    access: VideoAccess
    urls: UrlBuilder


async def load_viewer(
    session: AsyncSession, user: AuthenticatedUser, now: datetime, urls: UrlBuilder
) -> Viewer:
    return Viewer(user, await get_video_access(session, user, now), urls)


def calculate_kcal(met: float, weight_kg: float, duration_sec: int) -> int:
    """One MET is 1 kcal per kilogram per hour."""
    return round(met * weight_kg * duration_sec / 3600)


def build_thumbnail_url(urls: UrlBuilder, video_id: UUID) -> str:
    return urls.build_url(f"/videos/{video_id}/thumbnail")


def build_stream_url(urls: UrlBuilder, video_id: UUID) -> str:
    return urls.build_signed_url(f"/videos/{video_id}/stream", STREAM_URL_LIFETIME_SEC)


def _build_summary(viewer: Viewer, row: Sequence[Any]) -> VideoSummary:
    """`row` starts with the columns of `_SELECT_SUMMARIES`."""
    values = dict(zip(_SUMMARY_COLUMN_NAMES, row, strict=False))
    video_id, weight_kg = values["id"], values["weight_kg"] or DEFAULT_WEIGHT_KG
    is_locked = not viewer.access.can_access_video(video_id, is_premium=values["premium"])
    return VideoSummary.model_validate(
        values
        | {
            "thumb_url": build_thumbnail_url(viewer.urls, video_id),
            "stream_url": None if is_locked else build_stream_url(viewer.urls, video_id),
            "kcal_estimate": calculate_kcal(values["met"], weight_kg, values["duration_sec"]),
            "is_locked": is_locked,
        }
    )


async def _search_video_ids(session: AsyncSession, query: str) -> list[UUID]:
    tags = func.concat_ws(" ", Video.category, Video.focus, Video.level, Video.duration_sec // 60)
    body = func.concat_ws(" ", Video.description, Video.exercise_names)
    rows = await session.execute(
        select(Video.id, Video.title, tags, body).order_by(Video.sequence_number.desc())
    )
    return rank_documents(query, [SearchDocument(*row) for row in rows])


async def build_search(session: AsyncSession, query: str) -> tuple[list[ColumnElement[bool]], SortColumn]:
    """Return the conditions that `query` adds to a list, and the column to sort it by, descending."""
    if not query:
        return [], Video.sequence_number
    worst_first_ids = (await _search_video_ids(session, query))[::-1]
    rank = func.array_position(literal(worst_first_ids, ARRAY(Uuid)), Video.id, type_=Integer)
    return [rank.is_not(None)], rank


async def list_videos(
    session: AsyncSession,
    viewer: Viewer,
    query: str,
    conditions: Collection[ColumnElement[bool]],
    page: PageRequest,
) -> VideoPage:
    search_conditions, sort_column = await build_search(session, query)
    statement = _SELECT_SUMMARIES.where(*conditions, *search_conditions).params(user_id=viewer.user.id)
    rows, next_cursor = await fetch_row_page(session, statement, page, [sort_column], descending=True)
    return VideoPage(items=[_build_summary(viewer, row) for row in rows], next_cursor=next_cursor)


async def get_summaries(
    session: AsyncSession, viewer: Viewer, video_ids: Collection[UUID]
) -> dict[UUID, VideoSummary]:
    rows = await session.execute(
        _SELECT_SUMMARIES.where(Video.id.in_(video_ids)), {"user_id": viewer.user.id}
    )
    return {row.id: _build_summary(viewer, row) for row in rows}


def create_not_found_error(video_id: UUID) -> NotFoundError:
    return NotFoundError("video_not_found", f"No video has id={video_id}")


async def get_detail(session: AsyncSession, viewer: Viewer, video_id: UUID) -> VideoDetail:
    """Return a released video. An admin can also read a draft, to preview it."""
    statuses = (*RELEASED_STATUSES, VideoStatus.DRAFT) if viewer.user.is_admin else RELEASED_STATUSES
    result = await session.execute(_SELECT_DETAIL, {"user_id": viewer.user.id, "video_id": video_id})
    video = result.first()
    if video is None or video.status not in statuses:
        raise create_not_found_error(video_id)
    if video_id in load_workouts():
        segments = get_starter_segments(video_id, viewer.urls.base_url)
    else:
        segments = build_filmed_segments(video.cues, video.duration_sec, has_own_audio=video.has_own_audio)
    return VideoDetail(
        **dict(_build_summary(viewer, video)),
        description=video.description,
        has_own_audio=video.has_own_audio,
        segments=segments,
    )


async def find_released_videos(session: AsyncSession, video_ids: Collection[UUID]) -> dict[UUID, Video]:
    videos = await session.scalars(
        select(Video).where(Video.id.in_(video_ids), Video.status.in_(RELEASED_STATUSES))
    )
    return {video.id: video for video in videos}


async def add_favourite(session: AsyncSession, user_id: UUID, video_id: UUID) -> None:
    if not await find_released_videos(session, [video_id]):
        raise create_not_found_error(video_id)
    await session.execute(
        insert(Favourite).values(user_id=user_id, video_id=video_id).on_conflict_do_nothing()
    )


async def remove_favourite(session: AsyncSession, user_id: UUID, video_id: UUID) -> None:
    await session.execute(
        delete(Favourite).where(Favourite.user_id == user_id, Favourite.video_id == video_id)
    )
