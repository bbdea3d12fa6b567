"""What a member does with recipes."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.content.recipe_catalogue import RecipeCategory
from bluebell.database import AnyRow
from bluebell.errors import NotFoundError
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.recipes.models import Recipe, RecipeFavourite
from bluebell.recipes.nutrition import Diet, list_diets_within
from bluebell.recipes.schemas import RecipeSummary
from bluebell.recipes.search import SearchTerms, parse_query

_recipes = Recipe.__table__.c
# What `RecipeSummary` and its image URL are built from.
_SELECT_SUMMARIES = select(
    *(column for column in _recipes if column.name in RecipeSummary.model_fields),
    *_recipes["external_id", "image_media_id"],
)
_SELECT_STEMS = select(func.unnest(_recipes.search_stems)).distinct()
_SELECT_FAVOURITE_IDS = select(RecipeFavourite.recipe_id).where(
    RecipeFavourite.user_id == bindparam("user_id")
)
_NEWEST_FIRST = (_recipes.created_at, _recipes.id)


@dataclass(frozen=True)
class RecipeFilter:
    is_published: bool | None = True
    category: RecipeCategory | None = None
    diet: Diet | None = None
    max_minutes: int | None = None
    max_kcal: int | None = None
    is_high_protein: bool = False
    is_favourite: bool = False


def _build_conditions(recipe_filter: RecipeFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if recipe_filter.is_published is not None:
        conditions.append(_recipes.is_published.is_(recipe_filter.is_published))
    if recipe_filter.category is not None:
        conditions.append(_recipes.category == recipe_filter.category)
    if recipe_filter.diet is not None:
        conditions.append(_recipes.diet.in_(list_diets_within(recipe_filter.diet)))
    if recipe_filter.max_minutes is not None:
        conditions.append(_recipes.minutes <= recipe_filter.max_minutes)
    if recipe_filter.max_kcal is not None:
        conditions.append(_recipes.kcal_per_serving <= recipe_filter.max_kcal)
    if recipe_filter.is_high_protein:
        conditions.append(_recipes.is_high_protein.is_(True))
    if recipe_filter.is_favourite:
        conditions.append(_recipes.id.in_(_SELECT_FAVOURITE_IDS))
    return conditions


@lru_cache(maxsize=128)
def _get_list_query(recipe_filter: RecipeFilter) -> PagedQuery:
    return PagedQuery(
        _SELECT_SUMMARIES.where(*_build_conditions(recipe_filter)), _NEWEST_FIRST, descending=True
    )


def _build_search_query(recipe_filter: RecipeFilter, terms: SearchTerms) -> PagedQuery:
    statement = _SELECT_SUMMARIES.where(
        *_build_conditions(recipe_filter),
        *(Recipe.search_stems.overlap(stems) for stems in terms.stem_groups),
        *(Recipe.diet.in_(list_diets_within(diet)) for diet in terms.diets),
    )
    title_matches = (Recipe.title_stems.overlap(stems) for stems in terms.stem_groups)
    return PagedQuery(statement, [*title_matches, *_NEWEST_FIRST], descending=True)


async def search_recipes(
    session: AsyncSession, user_id: UUID, query: str, recipe_filter: RecipeFilter, page: PageRequest
) -> tuple[Sequence[AnyRow], str | None]:
    """Return the newest recipes first, after those whose titles match the words of `query`."""
    if not query:
        return await _get_list_query(recipe_filter).fetch_rows(session, page, user_id=user_id)
    terms = parse_query(query, (await session.scalars(_SELECT_STEMS)).all())
    if not terms.stem_groups and not terms.diets:
        return [], None
    return await _build_search_query(recipe_filter, terms).fetch_rows(session, page, user_id=user_id)


async def get_recipe(session: AsyncSession, recipe_id: UUID, *, include_unpublished: bool) -> Recipe:
    recipe = await session.get(Recipe, recipe_id)
    if recipe is None or not (recipe.is_published or include_unpublished):
        raise NotFoundError("recipe_not_found", f"Recipe {recipe_id} does not exist")
    return recipe


async def list_favourite_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(await session.scalars(_SELECT_FAVOURITE_IDS, {"user_id": user_id}))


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
