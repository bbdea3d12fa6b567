import time
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from filelock import FileLock, Timeout
from sqlalchemy import select, update

from bluebell.context import Context
from bluebell.jobs import define_job, enqueue_after_commit
from bluebell.videos.models import TranscodeFailure, Video, VideoStatus
from bluebell.videos.storage import FilmedFiles, get_filmed_files, get_upload_directory

MAX_TRANSCODE_ATTEMPTS = 3
STALE_UPLOAD_AGE_SEC = 24 * 60 * 60

logger = structlog.get_logger()


async def _update_processing_video(context: Context, video_id: UUID, **values: object) -> Video | None:
    async with context.begin() as session:
        return await session.scalar(
            update(Video)
            .where(Video.id == video_id, Video.status == VideoStatus.PROCESSING)
            .values(values)
            .returning(Video)
        )


async def _run_transcode(context: Context, video_id: UUID, files: FilmedFiles) -> None:
    # Imported here, so that FFmpeg takes no memory in the API, which only enqueues this job.
    from bluebell.videos.admin.transcode import TranscodeError, transcode_video

    # Counted first, so that a file that crashes the worker is not retried for ever.
    video = await _update_processing_video(
        context, video_id, transcode_attempt_count=Video.transcode_attempt_count + 1
    )
    if video is None:
        return
    try:
        if video.transcode_attempt_count > MAX_TRANSCODE_ATTEMPTS:
            raise TranscodeError(
                TranscodeFailure.INTERRUPTED, f"{MAX_TRANSCODE_ATTEMPTS} attempts did not finish"
            )
        result = await context.cpu.run(
            transcode_video, files.source_path, files.video_path, files.thumbnail_path
        )
    except TranscodeError as error:
        logger.warning("transcode_failed", video_id=str(video_id), reason=str(error))
        files.video_path.unlink(missing_ok=True)
        await _update_processing_video(context, video_id, status=VideoStatus.FAILED, failure=error.failure)
    else:
        await _update_processing_video(
            context,
            video_id,
            status=VideoStatus.DRAFT,
            duration_sec=result.duration_sec,
            has_own_audio=result.has_audio,
        )
    files.source_path.unlink(missing_ok=True)


@define_job()
async def transcode_upload(context: Context, video_id: UUID) -> None:
    """Make a processing video a draft, or mark it failed. It does nothing while another worker has it."""
    files = get_filmed_files(context.settings, video_id)
    if files.directory.is_dir():
        with suppress(Timeout), FileLock(files.directory / "transcode.lock", blocking=False):
            await _run_transcode(context, video_id, files)


@define_job(interval=timedelta(minutes=2))
async def recover_uploads(context: Context) -> None:
    """Requeue transcodes whose job was lost, and delete what a terminated API process left behind."""
    async with context.begin() as session:
        for video_id in await session.scalars(select(Video.id).where(Video.status == VideoStatus.PROCESSING)):
            enqueue_after_commit(session, transcode_upload.bind(video_id))
    for path in get_upload_directory(context.settings).glob("*"):
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > STALE_UPLOAD_AGE_SEC:
                path.unlink()
