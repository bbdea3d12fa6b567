"""Derives a recipe's nutrition and tags from its ingredients and the food table."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from bluebell.content.food_table import FoodOrigin, load_foods
from bluebell.schemas import Schema

MAX_INGREDIENT_GRAMS = 10_000
KCAL_PER_PROTEIN_GRAM = 4
HIGH_PROTEIN_MIN_GRAMS = 20
HIGH_PROTEIN_MIN_ENERGY_SHARE = 0.25


class Diet(StrEnum):
    """Strictest first: a recipe suits its own diet and every later one."""

    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    PESCATARIAN = "pescatarian"
    OMNIVORE = "omnivore"


DIETS_BY_ORIGIN: dict[FoodOrigin, Diet] = {
    "plant": Diet.VEGAN,
    "honey": Diet.VEGETARIAN,
    "dairy": Diet.VEGETARIAN,
    "egg": Diet.VEGETARIAN,
    "fish": Diet.PESCATARIAN,
    "meat": Diet.OMNIVORE,
}


def _validate_food_id(food_id: str) -> str:
    if food_id not in load_foods():
        raise ValueError("must be the id of a food in the food table")
    return food_id


class WeighedFood(Schema):
    food_id: Annotated[str, AfterValidator(_validate_food_id)]
    grams: Annotated[float, Field(gt=0, le=MAX_INGREDIENT_GRAMS)]


class RecipeNutrition(Schema):
    """Nutrients are per serving."""

    kcal_per_serving: int
    protein_g: float
    carb_g: float
    fat_g: float
    diet: Diet
    is_high_protein: bool


def list_diets_within(diet: Diet) -> list[Diet]:
    """Return the diets whose recipes someone who follows `diet` can eat."""
    diets = list(Diet)
    return diets[: diets.index(diet) + 1]


def calculate_nutrition(ingredients: Sequence[WeighedFood], servings: int) -> RecipeNutrition:
    foods = load_foods()
    # Each food, with the multiple of 100 g of it that one serving holds.
    amounts = [(foods[ingredient.food_id], ingredient.grams / 100 / servings) for ingredient in ingredients]
    kcal = sum(food.kcal * amount for food, amount in amounts)
    protein_g = sum(food.protein_g * amount for food, amount in amounts)
    return RecipeNutrition(
        kcal_per_serving=round(kcal),
        protein_g=round(protein_g, 1),
        carb_g=round(sum(food.carb_g * amount for food, amount in amounts), 1),
        fat_g=round(sum(food.fat_g * amount for food, amount in amounts), 1),
        diet=max((DIETS_BY_ORIGIN[food.origin] for food, _ in amounts), key=list(Diet).index),
        is_high_protein=protein_g >= HIGH_PROTEIN_MIN_GRAMS
        and protein_g * KCAL_PER_PROTEIN_GRAM >= kcal * HIGH_PROTEIN_MIN_ENERGY_SHARE,
    )
