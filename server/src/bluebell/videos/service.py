"""The catalogue as one member sees it: her locks, favourites and kcal estimates."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Integer, Select, Uuid, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.sessions import AuthenticatedUser
from bluebell.billing.service import VideoAccess
from bluebell.content.workouts import load_workouts
from bluebell.database import AnyRow
from bluebell.errors import NotFoundError
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.profiles.models import Profile
from bluebell.signing import UrlBuilder
from bluebell.videos.filters import IS_FAVOURITE, VideoListQuery
from bluebell.videos.models import RELEASED_STATUSES, Favourite, Video, VideoStatus
from bluebell.videos.schemas import VideoDetail, VideoPage, VideoSummary
from bluebell.videos.search import SearchDocument, rank_documents
from bluebell.videos.segments import build_filmed_segments, get_starter_segments

# Longer than any workout with its pauses, and short enough that an ended entitlement soon applies.
STREAM_URL_LIFETIME_SEC = 3 * 60 * 60
# Used for the kcal estimate until the member has a profile.
DEFAULT_WEIGHT_KG = 70.0

# These run for every catalogue page, so they are built once and load no ORM objects.
_videos, _profiles = Video.__table__.c, Profile.__table__.c
_SELECT_SUMMARIES = select(
    _videos.id,
    _videos.title,
    _videos.category,
    _videos.level,
    _videos.focus,
    _videos.duration_sec,
    _videos.premium,
    _videos.low_impact,
    _videos.met,
    IS_FAVOURITE.label("is_favourite"),
    select(_profiles.weight_kg).where(_profiles.user_id == bindparam("user_id")).label("weight_kg"),
)
_SUMMARY_LIST_ADAPTER = TypeAdapter(list[VideoSummary])
_SUMMARY_COLUMN_NAMES = _SELECT_SUMMARIES.selected_columns.keys()
_HAS_GIVEN_ID = _videos.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
_SELECT_SUMMARIES_BY_ID = _SELECT_SUMMARIES.where(_HAS_GIVEN_ID)
_SELECT_RELEASED_VIDEOS = select(Video).where(_HAS_GIVEN_ID, _videos.status.in_(RELEASED_STATUSES))
_SELECT_SEARCH_DOCUMENTS = select(
    _videos.id,
    _videos.title,
    func.concat_ws(" ", _videos.category, _videos.focus, _videos.level, _videos.duration_sec // 60),
    func.concat_ws(" ", _videos.description, _videos.exercise_names),
).order_by(_videos.sequence_number.desc())
_SEARCH_RANK = func.array_position(bindparam("ranked_ids", type_=ARRAY(Uuid)), _videos.id, type_=Integer)
_SELECT_DETAIL = _SELECT_SUMMARIES.add_columns(
    _videos.status, _videos.description, _videos.has_own_audio, _videos.cues
).where(_videos.id == bindparam("video_id"))


@dataclass(frozen=True)
class Viewer:
    user: AuthenticatedUser
    access: VideoAccess
    urls: UrlBuilder


def calculate_kcal(met: float, weight_kg: float, duration_sec: int) -> int:
    """One MET is 1 kcal per kilogram per hour."""
    return round(met * weight_kg * duration_sec / 3600)


def build_thumbnail_url(urls: UrlBuilder, video_id: UUID) -> str:
    return urls.build_url(f"/videos/{video_id}/thumbnail")


def build_stream_url(urls: UrlBuilder, video_id: UUID) -> str:
    return urls.build_signed_url(f"/videos/{video_id}/stream", STREAM_URL_LIFETIME_SEC)


def _build_summaries(viewer: Viewer, rows: Sequence[AnyRow]) -> list[VideoSummary]:
    """Each of `rows` starts with the columns of `_SELECT_SUMMARIES`."""
    summaries = [dict(zip(_SUMMARY_COLUMN_NAMES, row, strict=False)) for row in rows]
    for values in summaries:
        video_id, weight_kg = values["id"], values["weight_kg"] or DEFAULT_WEIGHT_KG
        values["is_locked"] = not viewer.access.can_access_video(video_id, is_premium=values["premium"])
        values["thumb_url"] = build_thumbnail_url(viewer.urls, video_id)
        values["stream_url"] = None if values["is_locked"] else build_stream_url(viewer.urls, video_id)
        values["kcal_estimate"] = calculate_kcal(values["met"], weight_kg, values["duration_sec"])
    return _SUMMARY_LIST_ADAPTER.validate_python(summaries)


async def _search_video_ids(session: AsyncSession, query: str) -> list[UUID]:
    """Return the ids of the videos that match `query`, best last."""
    rows = (await session.execute(_SELECT_SEARCH_DOCUMENTS)).all()
    return rank_documents(query, tuple(map(SearchDocument._make, rows)))[::-1]


def build_list_query(statement: Select[*tuple[Any, ...]], *, is_search: bool) -> PagedQuery:
    """Order `statement` by newest first, or for a search by best match first."""
    if is_search:
        return PagedQuery(statement.where(_SEARCH_RANK.is_not(None)), [_SEARCH_RANK], descending=True)
    return PagedQuery(statement, [_videos.sequence_number], descending=True)


async def fetch_list_rows(
    session: AsyncSession, list_query: PagedQuery, query: str, page: PageRequest, **parameters: object
) -> tuple[Sequence[AnyRow], str | None]:
    ranked_ids = await _search_video_ids(session, query) if query else []
    return await list_query.fetch_rows(session, page, ranked_ids=ranked_ids, **parameters)


@lru_cache(maxsize=128)
def _get_summary_query(request: VideoListQuery) -> PagedQuery:
    return build_list_query(
        _SELECT_SUMMARIES.where(*request.build_conditions()), is_search=bool(request.query)
    )


async def list_videos(session: AsyncSession, viewer: Viewer, request: VideoListQuery) -> VideoPage:
    list_query = _get_summary_query(request)
    page = PageRequest(request.limit, request.cursor)
    rows, next_cursor = await fetch_list_rows(
        session, list_query, request.query, page, user_id=viewer.user.id
    )
    return VideoPage(items=_build_summaries(viewer, rows), next_cursor=next_cursor)


async def get_summaries(
    session: AsyncSession, viewer: Viewer, video_ids: Collection[UUID]
) -> dict[UUID, VideoSummary]:
    result = await session.execute(
        _SELECT_SUMMARIES_BY_ID, {"user_id": viewer.user.id, "ids": list(video_ids)}
    )
    return {summary.id: summary for summary in _build_summaries(viewer, result.all())}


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
        **dict(_build_summaries(viewer, [video])[0]),
        description=video.description,
        has_own_audio=video.has_own_audio,
        segments=segments,
    )


async def find_released_videos(session: AsyncSession, video_ids: Collection[UUID]) -> dict[UUID, Video]:
    videos = await session.scalars(_SELECT_RELEASED_VIDEOS, {"ids": list(video_ids)})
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
