import numpy as np
import pytest

from bluebell.meals.analyser.recognition import Recognition
from bluebell.meals.analyser.rules import MEAT_LABELS, decide_recognition, list_plate_items

LABELS = ["background", "other_food", "broccoli", "plain_rice", "tomato", *MEAT_LABELS]


def create_cells(*regions):
    """Return 100 cells from (cell count, {label: probability}) regions. The rest is background."""
    cells = [probabilities for count, probabilities in regions for _ in range(count)]
    cells += [{"background": 1}] * (100 - len(cells))
    return {label: np.array([cell.get(label, 0) for cell in cells], dtype=np.float32) for label in LABELS}


def list_labels(items):
    return [item.label for item in items]


RICE_AND_BROCCOLI = create_cells((30, {"plain_rice": 1}), (20, {"broccoli": 1}))


def test_confident_dish_is_one_item_with_alternatives():
    [item] = decide_recognition({"curry": 0.8, "not_food": 0.1, "soup": 0.05}, RICE_AND_BROCCOLI).items

    assert (item.label, item.plate_share, list_labels(item.alternatives)) == ("curry", None, ["soup"])


def test_dish_under_half_confidence_is_only_a_suggestion():
    recognition = decide_recognition({"curry": 0.49, "soup": 0.2}, create_cells())

    assert (recognition.items, list_labels(recognition.suggestions)) == ((), ["curry", "soup"])


def test_not_food_has_neither_items_nor_suggestions():
    assert decide_recognition({"not_food": 0.4, "soup": 0.2}, RICE_AND_BROCCOLI) == Recognition()


@pytest.mark.parametrize("dish_confidences", [{"curry": 0.4}, {"plain_rice": 0.9}])
def test_plate_is_listed_when_the_dish_is_uncertain_or_one_of_its_items(dish_confidences):
    recognition = decide_recognition(dish_confidences, RICE_AND_BROCCOLI)

    assert {item.label: item.plate_share for item in recognition.items} == pytest.approx(
        {"plain_rice": 0.6, "broccoli": 0.4}
    )
    assert list_labels(recognition.suggestions) == list(dish_confidences)


def test_plate_is_not_listed_when_most_of_its_food_has_no_label():
    cells = create_cells((10, {"plain_rice": 1}), (10, {"broccoli": 1}), (30, {"other_food": 1}))

    assert decide_recognition({"curry": 0.4}, cells).items == ()


def test_food_in_under_a_tenth_of_the_cells_lists_nothing():
    assert list_plate_items(create_cells((5, {"plain_rice": 1}), (4, {"broccoli": 1}))) == []


def test_garnish_is_not_listed():
    cells = create_cells((47, {"plain_rice": 1}), (3, {"tomato": 1}))

    assert list_labels(list_plate_items(cells)) == ["plain_rice"]


def test_uncertain_region_is_not_listed():
    cells = create_cells((30, {"plain_rice": 1}), (30, {"tomato": 0.4, "broccoli": 0.3, "other_food": 0.3}))

    assert list_labels(list_plate_items(cells)) == ["plain_rice"]


def test_meats_form_one_item_whose_alternatives_are_the_other_kinds():
    [item] = list_plate_items(create_cells((40, {"pork": 0.35, "chicken": 0.25, "tomato": 0.4})))

    assert (item.label, item.confidence) == ("pork", pytest.approx(0.6))
    assert list_labels(item.alternatives) == ["chicken", "steak", "lamb", "schnitzel"]
