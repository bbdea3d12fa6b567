from uuid import UUID

from pydantic import Field

from bluebell.schemas import RequestSchema, Schema


class MealAnalysisRequest(RequestSchema):
    media_id: UUID


class EstimatedNutrients(Schema):
    kcal: float
    protein_g: float
    carb_g: float
    fat_g: float


class FoodEstimate(EstimatedNutrients):
    """A food of the food table, with the nutrients of `grams` of it."""

    label: str
    food_id: str
    name: str
    grams: int
    confidence: float
    per100g: EstimatedNutrients = Field(alias="per100g")


class AnalysedItem(FoodEstimate):
    alternatives: list[FoodEstimate]


class MealAnalysis(Schema):
    """`items` is empty when nothing is recognised.

    `suggestions` has the whole-dish candidates when `items` is empty or lists a plate's separate foods.
    """

    items: list[AnalysedItem]
    suggestions: list[FoodEstimate]
