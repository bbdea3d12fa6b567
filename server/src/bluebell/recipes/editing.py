"""Writes recipes, for an admin and for the content seed."""

from datetime import datetime
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.content.recipe_catalogue import RecipeDefinition, load_recipes
from bluebell.context import Context
from bluebell.database import acquire_lock
from bluebell.errors import create_field_error
from bluebell.foods.vocabulary import split_stems
from bluebell.recipes.images import replace_image
from bluebell.recipes.models import Recipe
from bluebell.recipes.nutrition import calculate_nutrition
from bluebell.recipes.schemas import Measure, RecipeContent, RecipeIngredient, RecipeInput
from bluebell.recipes.search import list_search_stems
from bluebell.settings import Settings


def _build_columns(content: RecipeContent) -> dict[str, Any]:
    """Return the fields of `content` with the columns that are derived from them."""
    return {
        **content.model_dump(),
        **calculate_nutrition(content.ingredients, content.servings).model_dump(),
        "title_stems": split_stems(content.title),
        "search_stems": list_search_stems(content),
    }


async def save_recipe(
    session: AsyncSession,
    settings: Settings,
    admin_id: UUID,
    recipe_id: UUID,
    recipe_input: RecipeInput,
    now: datetime,
) -> Recipe:
    """Create or replace `recipe_id`. The client chooses the id, so that a retry creates no duplicate."""
    await acquire_lock(session, f"recipes:{recipe_id}")
    recipe = await session.get(Recipe, recipe_id) or Recipe(id=recipe_id, created_at=now)
    previous_media_id, media_id = recipe.image_media_id, recipe_input.image_media_id
    if recipe_input.is_published and media_id is None and recipe.external_id is None:
        raise create_field_error("recipe_image_required", "imageMediaId", "is required to publish")

    recipe = await session.merge(
        Recipe(
            id=recipe_id,
            external_id=recipe.external_id,
            created_at=recipe.created_at,
            is_edited=True,
            **_build_columns(recipe_input),
        )
    )
    await session.flush()
    if media_id != previous_media_id:
        await replace_image(session, settings, admin_id, recipe_id, media_id)
    return recipe


def to_content(definition: RecipeDefinition) -> RecipeContent:
    return RecipeContent(
        title=definition.title,
        summary=definition.summary,
        category=definition.category,
        servings=definition.servings,
        minutes=definition.minutes,
        instructions="\n".join(definition.steps),
        ingredients=[
            RecipeIngredient(
                food_id=ingredient.food_slug,
                name=ingredient.name,
                measure=Measure(quantity=ingredient.quantity, unit=ingredient.unit),
                grams=ingredient.grams,
                note=ingredient.note,
            )
            for ingredient in definition.ingredients
        ],
    )


def get_starter_recipe_id(slug: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"bluebell:recipe:{slug}")


async def seed_recipes(context: Context) -> None:
    """Insert the missing starter recipes, and update those that no admin has edited."""
    columns_by_slug = {
        definition.slug: _build_columns(to_content(definition)) for definition in load_recipes()
    }
    statement = insert(Recipe).values(is_published=True, is_edited=False, created_at=context.clock.now())
    content_column_names = next(iter(columns_by_slug.values()))
    statement = statement.on_conflict_do_update(
        index_elements=[Recipe.id],
        set_={name: statement.excluded[name] for name in content_column_names},
        where=~Recipe.is_edited,
    )
    rows = [
        {"id": get_starter_recipe_id(slug), "external_id": slug, **columns}
        for slug, columns in columns_by_slug.items()
    ]
    async with context.begin() as session:
        await session.execute(statement, rows)
