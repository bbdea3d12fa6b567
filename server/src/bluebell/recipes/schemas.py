from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.content.recipe_catalogue import MeasureUnit, RecipeCategory
from bluebell.pagination import Page
from bluebell.recipes.nutrition import RecipeNutrition, WeighedFood
from bluebell.schemas import Schema, Text

MAX_INGREDIENT_COUNT = 40
MAX_MINUTES = 48 * 60

Servings = Annotated[int, Field(ge=1, le=24)]


class Measure(Schema):
    quantity: Annotated[float, Field(gt=0, le=1000)]
    unit: MeasureUnit


class RecipeIngredient(WeighedFood):
    name: Annotated[Text, Field(min_length=1, max_length=80)]
    measure: Measure
    # How to prepare it, such as "finely chopped".
    note: Annotated[Text, Field(max_length=120)]


class RecipeContent(Schema):
    """What an author writes. Nutrition and tags are derived from it."""

    title: Annotated[Text, Field(min_length=1, max_length=80)]
    summary: Annotated[Text, Field(max_length=200)]
    category: RecipeCategory
    servings: Servings
    minutes: Annotated[int, Field(ge=1, le=MAX_MINUTES)]
    ingredients: Annotated[list[RecipeIngredient], Field(min_length=1, max_length=MAX_INGREDIENT_COUNT)]
    # One step per line.
    instructions: Annotated[Text, Field(min_length=1, max_length=5000)]


class RecipeInput(RecipeContent):
    image_media_id: UUID | None
    is_published: bool


class RecipeNutritionInput(Schema):
    servings: Servings
    ingredients: Annotated[list[WeighedFood], Field(min_length=1, max_length=MAX_INGREDIENT_COUNT)]


class RecipeSummary(RecipeNutrition):
    id: UUID
    title: str
    category: RecipeCategory
    minutes: int
    is_published: bool
    image_url: str | None = None


class RecipePage(Page[RecipeSummary]):
    pass


class RecipeDetail(RecipeSummary, RecipeInput):
    external_id: str | None


class FavouriteRecipeIds(Schema):
    ids: list[UUID]
