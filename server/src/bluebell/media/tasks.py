from uuid import UUID

from bluebell.context import Context
from bluebell.jobs import define_job
from bluebell.media.models import Media
from bluebell.media.storage import get_image_path


@define_job(retry_on=(OSError,))
async def delete_image_file(context: Context, user_id: UUID, media_id: UUID) -> None:
    async with context.begin() as session:
        is_uploaded_again = await session.get(Media, media_id) is not None
    if not is_uploaded_again:
        get_image_path(context.settings, user_id, media_id).unlink(missing_ok=True)
