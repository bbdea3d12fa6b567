from collections.abc import Sequence

from bluebell.database import AnyRow
from bluebell.recipes.models import Recipe
from bluebell.recipes.schemas import RecipeDetail, RecipePage
from bluebell.signing import UrlBuilder


def _build_image_url(urls: UrlBuilder, recipe: Recipe | AnyRow) -> str | None:
    """The URL never expires, so cached covers show offline. It changes with the image."""
    url = urls.build_url(f"/recipes/{recipe.id}/image")
    if recipe.image_media_id is not None:
        return f"{url}?version={recipe.image_media_id.hex}"
    return None if recipe.external_id is None else url


def build_page(urls: UrlBuilder, rows: Sequence[AnyRow], next_cursor: str | None) -> RecipePage:
    column_names = rows[0]._fields if rows else ()
    items = [dict(zip(column_names, row, strict=True), image_url=_build_image_url(urls, row)) for row in rows]
    return RecipePage.model_validate({"items": items, "next_cursor": next_cursor})


def build_detail(urls: UrlBuilder, recipe: Recipe) -> RecipeDetail:
    return RecipeDetail.model_validate(recipe).model_copy(
        update={"image_url": _build_image_url(urls, recipe)}
    )
