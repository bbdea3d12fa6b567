"""From the heads' outputs to one dish, a list of a plate's separate foods, or nothing."""

from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray

from bluebell.meals.analyser.backbone import FloatArray
from bluebell.meals.analyser.heads import BACKGROUND, NOT_FOOD, OTHER_FOOD
from bluebell.meals.analyser.recognition import Candidate, RecognisedItem, Recognition

MIN_CONFIDENCE = 0.5
MIN_ITEM_SHARE = 0.08
MIN_FOOD_COVERAGE = 0.1
MIN_LISTED_SHARE = 0.5
CANDIDATE_COUNT = 5
PLATE_ALTERNATIVE_COUNT = 3

# Cooked meats look alike, so they form one item whose other kinds are its alternatives.
MEAT_LABELS = ("chicken", "pork", "steak", "lamb", "schnitzel")


def rank_labels(probabilities: Mapping[str, FloatArray], is_item_cell: NDArray[np.bool_]) -> list[Candidate]:
    """Return the labels by their mean probability over an item's cells, highest first."""
    candidates = [
        Candidate(label, float(cells[is_item_cell].mean())) for label, cells in probabilities.items()
    ]
    return sorted(candidates, key=lambda candidate: -candidate.confidence)


def list_plate_items(cell_probabilities: Mapping[str, FloatArray]) -> list[RecognisedItem]:
    """Return the separate foods that pass MIN_ITEM_SHARE and MIN_CONFIDENCE, largest first."""
    food_probability = 1 - cell_probabilities[BACKGROUND]
    is_food_cell = food_probability >= 0.5
    if is_food_cell.mean() < MIN_FOOD_COVERAGE:
        return []

    # Conditional on food, so that a cell at the edge of an item does not lower its confidence.
    probabilities = {
        label: cells[is_food_cell] / food_probability[is_food_cell]
        for label, cells in cell_probabilities.items()
        if label != BACKGROUND
    }
    groups = [MEAT_LABELS, *((label,) for label in probabilities if label not in MEAT_LABELS)]
    group_probabilities = np.array([sum(probabilities[label] for label in group) for group in groups])
    cell_group_indexes = group_probabilities.argmax(axis=0)
    del probabilities[OTHER_FOOD]

    items = []
    for group_index in np.unique(cell_group_indexes):
        group = groups[group_index]
        is_item_cell = cell_group_indexes == group_index
        share = float(np.average(is_item_cell, weights=food_probability[is_food_cell]))
        confidence = float(group_probabilities[group_index, is_item_cell].mean())
        if OTHER_FOOD in group or share < MIN_ITEM_SHARE or confidence < MIN_CONFIDENCE:
            continue
        ranked = sorted(rank_labels(probabilities, is_item_cell), key=lambda item: item.label not in group)
        best, *alternatives = ranked[: max(len(group), PLATE_ALTERNATIVE_COUNT + 1)]
        items.append(RecognisedItem(best.label, confidence, tuple(alternatives), share))
    return sorted(items, key=lambda item: -(item.plate_share or 0))


def is_plate_of_separate_foods(dish: Candidate, plate_items: list[RecognisedItem]) -> bool:
    labels = {item.label for item in plate_items}
    if labels.intersection(MEAT_LABELS):
        labels.update(MEAT_LABELS)
    return (
        len(plate_items) >= 2
        and sum(item.plate_share or 0 for item in plate_items) >= MIN_LISTED_SHARE
        and (dish.confidence < MIN_CONFIDENCE or dish.label in labels)
    )


def decide_recognition(
    dish_confidences: Mapping[str, float], cell_probabilities: Mapping[str, FloatArray]
) -> Recognition:
    """Combine both heads. `dish_confidences` is ordered highest first."""
    if next(iter(dish_confidences)) == NOT_FOOD:
        return Recognition()

    dish, *alternatives = [
        Candidate(label, confidence) for label, confidence in dish_confidences.items() if label != NOT_FOOD
    ][:CANDIDATE_COUNT]
    plate_items = list_plate_items(cell_probabilities)
    if is_plate_of_separate_foods(dish, plate_items):
        return Recognition(items=tuple(plate_items), suggestions=(dish, *alternatives))
    if dish.confidence >= MIN_CONFIDENCE:
        return Recognition(items=(RecognisedItem(dish.label, dish.confidence, tuple(alternatives)),))
    return Recognition(suggestions=(dish, *alternatives))
