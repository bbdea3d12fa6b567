import asyncio
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.context import Context
from bluebell.errors import ConflictError, NotFoundError
from bluebell.jobs import enqueue_after_commit
from bluebell.media.images import normalise_image
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.storage import get_image_path, write_file_atomically
from bluebell.media.tasks import delete_image_file

MAX_SIDE_PX = 1600
MAX_AVATAR_SIDE_PX = 512
# The app keeps a photo until it is logged or posted, and uploads it again if that comes late.
UNUSED_MEDIA_RETENTION = timedelta(days=30)


def _create_not_found_error(media_id: UUID) -> NotFoundError:
    return NotFoundError("media_not_found", f"Media {media_id} does not exist")


async def store_image(
    context: Context, user_id: UUID, media_id: UUID, purpose: MediaPurpose, file: BinaryIO
) -> None:
    """Store `file` as `media_id`. A repeated upload by the owner keeps the first image."""
    max_side_px = MAX_AVATAR_SIDE_PX if purpose is MediaPurpose.AVATAR else MAX_SIDE_PX
    image = await context.cpu.run(normalise_image, file, max_side_px)

    async with context.begin() as session:
        inserted_id = await session.scalar(
            insert(Media)
            .values(
                id=media_id,
                user_id=user_id,
                purpose=purpose,
                width=image.width,
                height=image.height,
                created_at=context.clock.now(),
            )
            .on_conflict_do_nothing()
            .returning(Media.id)
        )
        if inserted_id is not None:
            # Written before the commit, so that a row never exists without its file.
            path = get_image_path(context.settings, user_id, media_id)
            await asyncio.to_thread(write_file_atomically, path, image.content)
        elif (await session.get_one(Media, media_id)).user_id != user_id:
            raise ConflictError("media_id_in_use", f"id {media_id} belongs to another upload")


async def get_owned_media(
    session: AsyncSession, user_id: UUID, media_id: UUID, *purposes: MediaPurpose
) -> Media:
    """Return `media_id` if `user_id` owns it and it has one of `purposes` (any, when none is given)."""
    media = await session.get(Media, media_id)
    if media is None or media.user_id != user_id or (purposes and media.purpose not in purposes):
        raise _create_not_found_error(media_id)
    return media


async def get_served_media(session: AsyncSession, media_id: UUID) -> Media:
    """Return `media_id` unless its owner's account is deleted."""
    media = await session.scalar(
        select(Media).join(User).where(Media.id == media_id, User.deleted_at.is_(None))
    )
    if media is None:
        raise _create_not_found_error(media_id)
    return media


async def delete_media(session: AsyncSession, user_id: UUID, media_id: UUID) -> None:
    """Delete `media_id` if `user_id` owns it. Its URLs stop working at once; a job removes the file."""
    await session.execute(delete(Media).where(Media.id == media_id, Media.user_id == user_id))
    enqueue_after_commit(session, delete_image_file.bind(user_id, media_id))


async def delete_unused_media(context: Context, purpose: MediaPurpose, is_used: ColumnElement[bool]) -> None:
    """Delete the uploads of `purpose` that are older than the retention and do not meet `is_used`."""
    statement = select(Media.user_id, Media.id).where(
        Media.purpose == purpose, Media.created_at < context.clock.now() - UNUSED_MEDIA_RETENTION, ~is_used
    )
    async with context.begin() as session:
        for user_id, media_id in (await session.execute(statement)).all():
            await delete_media(session, user_id, media_id)
