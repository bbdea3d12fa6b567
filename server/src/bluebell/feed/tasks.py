from datetime import timedelta

from sqlalchemy import exists

from bluebell.context import Context
from bluebell.feed.models import Post
from bluebell.jobs import define_job
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import delete_unused_media


@define_job(interval=timedelta(hours=6))
async def delete_unused_post_photos(context: Context) -> None:
    """Delete the photos that were uploaded for a post that was then refused or discarded."""
    await delete_unused_media(context, MediaPurpose.POST, exists().where(Post.photo_media_id == Media.id))
