from datetime import timedelta

from sqlalchemy import exists

from bluebell.context import Context
from bluebell.jobs import define_job
from bluebell.meals.models import FoodEntry
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import delete_unused_media


@define_job(interval=timedelta(hours=6))
async def delete_unused_meal_photos(context: Context) -> None:
    """Delete the meal photos that were discarded, or whose diary entries were all deleted."""
    is_in_diary = exists().where(FoodEntry.user_id == Media.user_id, FoodEntry.media_id == Media.id)
    await delete_unused_media(context, MediaPurpose.MEAL, is_in_diary)
