import asyncio
import os
from collections.abc import AsyncIterable
from functools import lru_cache
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.context import Context
from bluebell.database import acquire_lock
from bluebell.errors import ConflictError, create_field_error
from bluebell.jobs import enqueue_after_commit
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.profiles.models import Level
from bluebell.signing import UrlBuilder
from bluebell.videos.admin.schemas import AdminVideo, AdminVideoPage, TimedCue, VideoInput
from bluebell.videos.admin.tasks import transcode_upload
from bluebell.videos.models import RELEASED_STATUSES, Category, Focus, StoredCue, Video, VideoStatus
from bluebell.videos.service import (
    build_list_query,
    build_stream_url,
    build_thumbnail_url,
    create_not_found_error,
    fetch_list_rows,
)
from bluebell.videos.storage import get_filmed_files, get_upload_directory

FILMED_FIELD_NAMES = {"has_own_audio", "cues"}
# A filmed video has no exercise list, so its kcal estimate uses a typical value for its category.
CATEGORY_METS = {
    Category.WALL_PILATES: 2.8,
    Category.HIIT: 5.0,
    Category.TONING: 3.2,
    Category.CORE: 3.0,
    Category.MOBILITY: 2.3,
    Category.FULL_BODY: 3.8,
}


def build_admin_video(video: Video, urls: UrlBuilder) -> AdminVideo:
    return AdminVideo(
        **{name: getattr(video, name) for name in VideoInput.model_fields},
        id=video.id,
        status=video.status,
        failure=video.failure,
        is_filmed=video.is_filmed,
        duration_sec=video.duration_sec,
        thumb_url=build_thumbnail_url(urls, video.id) if video.is_playable else None,
        stream_url=build_stream_url(urls, video.id) if video.is_playable else None,
    )


@lru_cache(maxsize=64)
def _get_list_query(statuses: frozenset[VideoStatus], *, is_search: bool) -> PagedQuery:
    return build_list_query(select(Video).where(Video.status.in_(statuses)), is_search=is_search)


async def list_videos(
    session: AsyncSession, query: str, statuses: list[VideoStatus], page: PageRequest, urls: UrlBuilder
) -> AdminVideoPage:
    list_query = _get_list_query(frozenset(statuses or VideoStatus), is_search=bool(query))
    rows, next_cursor = await fetch_list_rows(session, list_query, query, page)
    return AdminVideoPage(items=[build_admin_video(row.Video, urls) for row in rows], next_cursor=next_cursor)


async def get_video(session: AsyncSession, video_id: UUID, *, lock: bool = False) -> Video:
    video = await session.get(Video, video_id, with_for_update={"key_share": True} if lock else None)
    if video is None:
        raise create_not_found_error(video_id)
    return video


async def _write_chunks(chunks: AsyncIterable[bytes], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        async for chunk in chunks:
            await asyncio.to_thread(file.write, chunk)
        file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


def _create_processing_video(video_id: UUID, title: str) -> Video:
    return Video(
        id=video_id,
        status=VideoStatus.PROCESSING,
        is_filmed=True,
        title=title,
        description="",
        category=Category.FULL_BODY,
        level=Level.BEGINNER,
        focus=Focus.FULL_BODY,
        premium=False,
        low_impact=False,
        duration_sec=0,
        met=CATEGORY_METS[Category.FULL_BODY],
        exercise_names="",
    )


async def receive_upload(context: Context, video_id: UUID, title: str, chunks: AsyncIterable[bytes]) -> Video:
    """Stream `chunks` to disk, then create the video. A repeated `video_id` returns the existing video."""
    upload_path = get_upload_directory(context.settings) / uuid4().hex
    try:
        await _write_chunks(chunks, upload_path)
        async with context.begin() as session:
            await acquire_lock(session, f"video_upload:{video_id}")
            if existing_video := await session.get(Video, video_id):
                return existing_video
            files = get_filmed_files(context.settings, video_id)
            files.directory.mkdir(parents=True, exist_ok=True)
            upload_path.replace(files.source_path)
            video = _create_processing_video(video_id, title)
            session.add(video)
            enqueue_after_commit(session, transcode_upload.bind(video_id))
            return video
    finally:
        upload_path.unlink(missing_ok=True)


def _require_playable(video: Video) -> None:
    if not video.is_playable:
        raise ConflictError("video_not_ready", f"Video id={video.id} has status={video.status}")


def _validate_cues(cues: list[TimedCue], duration_sec: int) -> list[StoredCue]:
    """Return `cues` in time order."""
    seen_times = set()
    for index, cue in enumerate(cues):
        if cue.at_sec >= duration_sec or cue.at_sec in seen_times:
            message = f"must be unique and less than {duration_sec}, got {cue.at_sec}"
            raise create_field_error("cue_time_invalid", f"cues.{index}.atSec", message)
        seen_times.add(cue.at_sec)
    ordered_cues = sorted(cues, key=lambda cue: cue.at_sec)
    return [StoredCue(at_sec=cue.at_sec, name=cue.name, tip=cue.tip) for cue in ordered_cues]


def update_video(video: Video, video_input: VideoInput) -> None:
    _require_playable(video)
    for name, value in video_input.model_dump(exclude=FILMED_FIELD_NAMES).items():
        setattr(video, name, value)
    if video.is_filmed:
        video.cues = _validate_cues(video_input.cues, video.duration_sec)
        video.has_own_audio = video_input.has_own_audio
        video.exercise_names = " ".join(cue.name for cue in video_input.cues)
        video.met = CATEGORY_METS[video_input.category]


def publish_video(video: Video) -> None:
    _require_playable(video)
    video.status = VideoStatus.PUBLISHED


def unpublish_video(video: Video) -> None:
    if video.status is VideoStatus.PUBLISHED:
        video.status = VideoStatus.UNPUBLISHED


async def delete_video(context: Context, video_id: UUID) -> None:
    async with context.begin() as session:
        video = await get_video(session, video_id, lock=True)
        if video.status in RELEASED_STATUSES:
            raise ConflictError(
                "video_released", f"Video id={video_id} has been published; unpublish it instead"
            )
        await session.delete(video)
    await asyncio.to_thread(get_filmed_files(context.settings, video_id).delete)
