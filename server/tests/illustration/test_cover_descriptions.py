import pytest

from bluebell.content.recipe_catalogue import load_recipes
from tools.illustration.covers.description import Step, parse_description, parse_step


def test_parse_step_reads_every_part():
    step = parse_step("row toast x2 at front with pale_green egg")

    assert step == Step("row", ("toast",), count=2, region="front", toppings=("pale_green", "egg"))


def test_parse_description_rejects_missing_props():
    with pytest.raises(ValueError, match="must end with a props clause"):
        parse_description("bowl; fill red")


def test_every_recipe_has_a_different_scene():
    descriptions = [parse_description(recipe.cover) for recipe in load_recipes()]

    assert len({(description.vessel, description.steps) for description in descriptions}) == len(descriptions)
