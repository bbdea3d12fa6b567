from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.foods.schemas import FoodGroup
from bluebell.meals.models import FoodEntry, FoodSource, Meal, MyFood
from bluebell.records import Record, RecordType
from bluebell.schemas import Amount, Instant, LocalDate, Text

Label = Annotated[Text, Field(min_length=1, max_length=200)]
WholeAmount = Annotated[int, Field(ge=0, le=1_000_000)]


class NutritionRecord(Record):
    """Nutrients are for the whole amount, not per 100 g."""

    name: Label
    grams: WholeAmount | None = None
    kcal: WholeAmount
    protein_g: Amount
    carb_g: Amount
    fat_g: Amount


class FoodRecord(NutritionRecord):
    """A diary entry. It keeps its own nutrients, so editing the food or recipe never rewrites a day."""

    date: LocalDate
    meal: Meal
    source: FoodSource
    # When it was logged, which can be after `date`.
    at: Instant | None = None
    media_id: UUID | None = None
    ai_confidence: Annotated[float, Field(ge=0, le=1)] | None = None
    food_id: Label | None = None
    food_group: FoodGroup | None = None
    recipe_id: UUID | None = None
    # The amount as she chose it: `portion_count` times `portion_label`, such as 2 times "1 slice".
    portion_label: Label | None = None
    portion_count: Annotated[Amount, Field(gt=0)] | None = None


class MyFoodRecord(NutritionRecord):
    """One serving of a food that she defined."""


FOOD = RecordType("food", FoodEntry, FoodRecord)
MY_FOOD = RecordType("my_food", MyFood, MyFoodRecord)
