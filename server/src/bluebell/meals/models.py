import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from bluebell.foods.schemas import FoodGroup
from bluebell.records import RecordModel


class Meal(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


class FoodSource(StrEnum):
    PHOTO = "photo"
    MANUAL = "manual"
    RECIPE = "recipe"


class NutritionColumns:
    name: Mapped[str | None]
    grams: Mapped[int | None]
    kcal: Mapped[int | None]
    protein_g: Mapped[float | None]
    carb_g: Mapped[float | None]
    fat_g: Mapped[float | None]


class FoodEntry(NutritionColumns, RecordModel):
    __tablename__ = "food_entries"

    at: Mapped[dt.datetime | None]
    date: Mapped[dt.date | None]
    meal: Mapped[Meal | None]
    source: Mapped[FoodSource | None]
    media_id: Mapped[UUID | None] = mapped_column(index=True)
    ai_confidence: Mapped[float | None]
    food_id: Mapped[str | None]
    food_group: Mapped[FoodGroup | None]
    recipe_id: Mapped[UUID | None]
    portion_label: Mapped[str | None]
    portion_count: Mapped[float | None]


class MyFood(NutritionColumns, RecordModel):
    __tablename__ = "my_foods"
