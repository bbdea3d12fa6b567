"""A recipe's cover: the image that an admin uploaded, or else the starter illustration."""

import asyncio
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.content.recipe_catalogue import COVERS_DIRECTORY
from bluebell.errors import NotFoundError
from bluebell.media.models import MediaPurpose
from bluebell.media.service import delete_media, get_owned_media
from bluebell.media.storage import get_image_path
from bluebell.recipes.models import Recipe, RecipeImage
from bluebell.settings import Settings


async def replace_image(
    session: AsyncSession, settings: Settings, admin_id: UUID, recipe_id: UUID, media_id: UUID | None
) -> None:
    """Move the upload `media_id` of `admin_id` to the recipe. With None, remove the recipe's image."""
    await session.execute(delete(RecipeImage).where(RecipeImage.recipe_id == recipe_id))
    if media_id is None:
        return
    await get_owned_media(session, admin_id, media_id, MediaPurpose.RECIPE)
    jpeg = await asyncio.to_thread(get_image_path(settings, admin_id, media_id).read_bytes)
    session.add(RecipeImage(recipe_id=recipe_id, jpeg=jpeg))
    await delete_media(session, admin_id, media_id)


async def read_image(session: AsyncSession, recipe: Recipe) -> tuple[bytes, str]:
    """Return the cover of `recipe` and its media type."""
    if recipe.image_media_id is not None and (image := await session.get(RecipeImage, recipe.id)):
        return image.jpeg, "image/jpeg"
    if recipe.external_id is None:
        raise NotFoundError("recipe_image_not_found", f"Recipe {recipe.id} has no image")
    cover_path = COVERS_DIRECTORY / f"{recipe.external_id}.webp"
    return await asyncio.to_thread(cover_path.read_bytes), "image/webp"
