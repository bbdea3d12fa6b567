from sqlalchemy import select

from bluebell.feed.tasks import delete_unused_post_photos
from bluebell.media.models import Media
from bluebell.media.service import UNUSED_MEDIA_RETENTION
from tests.feed.helpers import create_post
from tests.media.helpers import upload_photo


async def test_cleanup_deletes_only_the_photo_that_no_post_uses(author, context, clock):
    posted_media_id = await upload_photo(author, "post")
    await create_post(author, photoMediaId=posted_media_id)
    await upload_photo(author, "post")
    clock.advance(2 * UNUSED_MEDIA_RETENTION)

    await delete_unused_post_photos.run(context)

    async with context.begin() as session:
        media_ids = await session.scalars(select(Media.id).where(Media.user_id == author.id))
        assert [str(media_id) for media_id in media_ids] == [posted_media_id]
