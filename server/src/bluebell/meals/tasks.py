from datetime import timedelta

from sqlalchemy import exists, select

from bluebell.context import Context
from bluebell.jobs import define_job
from bluebell.meals.models import FoodEntry
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import delete_media

# The app keeps a photo until it is reviewed, and uploads it again if the review comes late.
UNUSED_PHOTO_RETENTION = timedelta(days=30)


@define_job(interval=timedelta(hours=6))
async def delete_unused_meal_photos(context: Context) -> None:
    """Delete the meal photos that were discarded, or whose diary entries were all deleted."""
    is_in_diary = exists().where(FoodEntry.user_id == Media.user_id, FoodEntry.media_id == Media.id)
    async with context.begin() as session:
        photos = await session.execute(
            select(Media.user_id, Media.id).where(
                Media.purpose == MediaPurpose.MEAL,
                Media.created_at < context.clock.now() - UNUSED_PHOTO_RETENTION,
                ~is_in_diary,
            )
        )
        for user_id, media_id in photos.all():
            await delete_media(session, user_id, media_id)
