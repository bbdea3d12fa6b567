"""Where the files of starter and filmed videos are."""

import shutil
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from uuid import UUID

from bluebell.content.exercises import REST_SLUG, get_clip_path
from bluebell.content.workouts import StarterWorkout, load_workouts
from bluebell.context import Context
from bluebell.settings import Settings
from bluebell.videos.assembly import ClipInterval, calculate_content_hash
from bluebell.videos.cache import AssemblyCache


@dataclass(frozen=True)
class FilmedFiles:
    directory: Path

    @property
    def source_path(self) -> Path:
        """The upload as received. It may hold location metadata, so it is never served."""
        return self.directory / "source"

    @property
    def video_path(self) -> Path:
        return self.directory / "video.mp4"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail.webp"

    def delete(self) -> None:
        shutil.rmtree(self.directory, ignore_errors=True)


def get_upload_directory(settings: Settings) -> Path:
    """Return the directory of uploads that are still being received."""
    return settings.media_directory / "video_uploads"


def get_filmed_files(settings: Settings, video_id: UUID) -> FilmedFiles:
    return FilmedFiles(settings.media_directory / "videos" / video_id.hex)


def list_clip_intervals(workout: StarterWorkout) -> list[ClipInterval]:
    clip_intervals = []
    for interval in workout.list_intervals():
        clip_path = get_clip_path(interval.exercise.slug, interval.side)
        clip_intervals.append(ClipInterval(clip_path, interval.work_sec))
        if interval.rest_sec:
            clip_intervals.append(ClipInterval(get_clip_path(REST_SLUG), interval.rest_sec))
    return clip_intervals


@cache
def _get_content_hash(video_id: UUID) -> str:
    return calculate_content_hash(list_clip_intervals(load_workouts()[video_id]))


async def get_assembled_file(context: Context, workout: StarterWorkout) -> Path:
    """A cached file is returned without waiting for the CPU runner."""
    settings = context.settings
    assembly_cache = AssemblyCache(settings.media_directory / "video_cache", settings.video_cache_bytes)
    if cached_path := assembly_cache.find_file(_get_content_hash(workout.id)):
        return cached_path
    return await context.cpu.run(assembly_cache.get_or_assemble, list_clip_intervals(workout))
