"""What a member does with recipes."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from bluebell.content.recipe_catalogue import COVERS_DIRECTORY, RecipeCategory
from bluebell.errors import NotFoundError
from bluebell.media.service import get_served_media
from bluebell.media.storage import get_image_path
from bluebell.pagination import PageRequest, SortColumn, fetch_page
from bluebell.recipes.models import Recipe, RecipeFavourite
from bluebell.recipes.nutrition import Diet, list_diets_within
from bluebell.recipes.search import parse_query
from bluebell.settings import Settings

LIST_OPTIONS = [
    defer(column)
    for column in (Recipe.ingredients, Recipe.instructions, Recipe.title_stems, Recipe.search_stems)
]


@dataclass(frozen=True)
class RecipeFilter:
    category: RecipeCategory | None = None
    diet: Diet | None = None
    max_minutes: int | None = None
    max_kcal: int | None = None
    is_high_protein: bool = False
    favourite_of: UUID | None = None


def _select_favourite_ids(user_id: UUID) -> Select[UUID]:
    return select(RecipeFavourite.recipe_id).where(RecipeFavourite.user_id == user_id)


def build_conditions(recipe_filter: RecipeFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [Recipe.is_published.is_(True)]
    if recipe_filter.category is not None:
        conditions.append(Recipe.category == recipe_filter.category)
    if recipe_filter.diet is not None:
        conditions.append(Recipe.diet.in_(list_diets_within(recipe_filter.diet)))
    if recipe_filter.max_minutes is not None:
        conditions.append(Recipe.minutes <= recipe_filter.max_minutes)
    if recipe_filter.max_kcal is not None:
        conditions.append(Recipe.kcal_per_serving <= recipe_filter.max_kcal)
    if recipe_filter.is_high_protein:
        conditions.append(Recipe.is_high_protein.is_(True))
    if recipe_filter.favourite_of is not None:
        conditions.append(Recipe.id.in_(_select_favourite_ids(recipe_filter.favourite_of)))
    return conditions


async def search_recipes(
    session: AsyncSession, query: str, conditions: list[ColumnElement[bool]], page: PageRequest
) -> tuple[list[Recipe], str | None]:
    """Return the newest recipes first, after those whose titles match the words of `query`."""
    statement = select(Recipe).options(*LIST_OPTIONS).where(*conditions)
    sort_columns: list[SortColumn] = [Recipe.created_at, Recipe.id]
    if query:
        catalogue_stems = await session.scalars(select(func.unnest(Recipe.search_stems)).distinct())
        terms = parse_query(query, catalogue_stems.all())
        if not terms.stem_groups and not terms.diets:
            return [], None
        statement = statement.where(
            *(Recipe.search_stems.overlap(stems) for stems in terms.stem_groups),
            *(Recipe.diet.in_(list_diets_within(diet)) for diet in terms.diets),
        )
        sort_columns = [*(Recipe.title_stems.overlap(stems) for stems in terms.stem_groups), *sort_columns]
    return await fetch_page(session, statement, page, sort_columns, descending=True)


async def get_recipe(session: AsyncSession, recipe_id: UUID, *, include_unpublished: bool) -> Recipe:
    recipe = await session.get(Recipe, recipe_id)
    if recipe is None or not (recipe.is_published or include_unpublished):
        raise NotFoundError("recipe_not_found", f"Recipe {recipe_id} does not exist")
    return recipe


async def get_recipe_image_path(session: AsyncSession, settings: Settings, recipe_id: UUID) -> Path:
    # A diary entry keeps its thumbnail after the recipe is unpublished.
    recipe = await get_recipe(session, recipe_id, include_unpublished=True)
    if recipe.image_media_id is not None:
        media = await get_served_media(session, recipe.image_media_id)
        return get_image_path(settings, media.user_id, media.id)
    if recipe.external_id is None:
        raise NotFoundError("recipe_image_not_found", f"Recipe {recipe_id} has no image")
    return COVERS_DIRECTORY / f"{recipe.external_id}.webp"


async def list_favourite_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(await session.scalars(_select_favourite_ids(user_id)))


async def add_favourite(session: AsyncSession, user_id: UUID, recipe_id: UUID) -> None:
    await get_recipe(session, recipe_id, include_unpublished=False)
    await session.execute(
        insert(RecipeFavourite).values(user_id=user_id, recipe_id=recipe_id).on_conflict_do_nothing()
    )


async def remove_favourite(session: AsyncSession, user_id: UUID, recipe_id: UUID) -> None:
    await session.execute(
        delete(RecipeFavourite).where(
            RecipeFavourite.user_id == user_id, RecipeFavourite.recipe_id == recipe_id
        )
    )
