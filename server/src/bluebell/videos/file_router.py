"""Files that players and image views fetch without a session. None of these routes reads the database."""

from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from bluebell.content.exercises import get_still_path
from bluebell.content.workouts import find_exercise, load_workouts
from bluebell.dependencies import ContextDependency
from bluebell.errors import NotFoundError
from bluebell.signing import verify_signed_url
from bluebell.videos.service import STREAM_URL_LIFETIME_SEC, create_not_found_error
from bluebell.videos.storage import get_assembled_file, get_filmed_files

IMAGE_MAX_AGE_SEC = 30 * 24 * 60 * 60

router = APIRouter(tags=["videos"], default_response_class=FileResponse)


def _require_file(path: Path, video_id: UUID) -> Path:
    if not path.is_file():
        raise create_not_found_error(video_id)
    return path


def _send_image(path: Path) -> FileResponse:
    headers = {"Cache-Control": f"public, max-age={IMAGE_MAX_AGE_SEC}"}
    return FileResponse(path, media_type="image/webp", headers=headers)


@router.get("/videos/{video_id}/stream", dependencies=[Depends(verify_signed_url)])
async def stream_video(video_id: UUID, context: ContextDependency) -> FileResponse:
    """Serve the MP4, with Range support. A starter workout is assembled on its first request."""
    if workout := load_workouts().get(video_id):
        path = await get_assembled_file(context, workout)
    else:
        path = _require_file(get_filmed_files(context.settings, video_id).video_path, video_id)
    headers = {"Cache-Control": f"private, max-age={STREAM_URL_LIFETIME_SEC}"}
    return FileResponse(path, media_type="video/mp4", headers=headers)


@router.get("/videos/{video_id}/thumbnail")
async def get_video_thumbnail(video_id: UUID, context: ContextDependency) -> FileResponse:
    if workout := load_workouts().get(video_id):
        return _send_image(get_still_path(workout.thumbnail.exercise, workout.thumbnail.theme))
    return _send_image(_require_file(get_filmed_files(context.settings, video_id).thumbnail_path, video_id))


@router.get("/exercises/{slug}/still")
async def get_exercise_still(slug: str) -> FileResponse:
    if (exercise := find_exercise(slug)) is None:
        raise NotFoundError("exercise_not_found", "No exercise has this slug")
    return _send_image(get_still_path(exercise.slug))
