"""From recognised labels to foods, grams and nutrients."""

from bluebell.content.food_table import load_foods
from bluebell.meals.analyser.portions import load_label_portions
from bluebell.meals.analyser.recognition import Candidate, RecognisedItem, Recognition
from bluebell.meals.analyser.schemas import AnalysedItem, EstimatedNutrients, FoodEstimate, MealAnalysis


def estimate_food(candidate: Candidate, plate_share: float | None = None) -> FoodEstimate:
    portion = load_label_portions()[candidate.label]
    food = load_foods()[portion.food_slug]
    grams = portion.estimate_grams(plate_share)
    return FoodEstimate(
        label=candidate.label,
        food_id=food.slug,
        name=food.name,
        grams=grams,
        kcal=round(food.kcal * grams / 100),
        protein_g=round(food.protein_g * grams / 100, 1),
        carb_g=round(food.carb_g * grams / 100, 1),
        fat_g=round(food.fat_g * grams / 100, 1),
        confidence=round(candidate.confidence, 3),
        per100g=EstimatedNutrients.model_validate(food),
    )


def estimate_item(item: RecognisedItem) -> AnalysedItem:
    return AnalysedItem(
        **dict(estimate_food(Candidate(item.label, item.confidence), item.plate_share)),
        alternatives=[estimate_food(alternative, item.plate_share) for alternative in item.alternatives],
    )


def estimate_meal(recognition: Recognition) -> MealAnalysis:
    return MealAnalysis(
        items=[estimate_item(item) for item in recognition.items],
        suggestions=[estimate_food(candidate) for candidate in recognition.suggestions],
    )
