from collections import Counter

import pytest

from bluebell.content.food_table import FOODS_DIRECTORY, load_foods
from bluebell.foods.schemas import FoodGroup


def test_table_has_at_least_1200_foods():
    assert len(load_foods()) >= 1200


def test_food_names_are_unique():
    name_counts = Counter(food.name.casefold() for food in load_foods().values())

    assert [name for name, count in name_counts.items() if count > 1] == []


def test_macronutrients_fit_in_100_grams():
    slugs = [food.slug for food in load_foods().values() if food.protein_g + food.carb_g + food.fat_g > 101]

    assert slugs == []


def test_each_food_group_has_a_source_file():
    source_files = {food.source_file for food in load_foods().values()}

    assert set(FoodGroup) - source_files == {FoodGroup.OTHER}


def test_load_foods_rejects_repeated_slug(tmp_path):
    content = (FOODS_DIRECTORY / "drinks.csv").read_bytes()
    (tmp_path / "first.csv").write_bytes(content)
    (tmp_path / "second.csv").write_bytes(content)

    with pytest.raises(ValueError, match=r"slug must be unique.*second\.csv"):
        load_foods(tmp_path)
