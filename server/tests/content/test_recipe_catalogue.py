import re
from collections import Counter

import pytest

from bluebell.content.food_table import load_foods
from bluebell.content.recipe_catalogue import COVERS_DIRECTORY, load_recipes, parse_ingredient
from bluebell.foods.vocabulary import split_stems
from bluebell.recipes.editing import to_content
from bluebell.recipes.nutrition import calculate_nutrition

RECIPES = load_recipes()
FOODS = load_foods()
NUTRITION = {
    recipe.title: calculate_nutrition(to_content(recipe).ingredients, recipe.servings) for recipe in RECIPES
}

# Words of an ingredient's name that do not identify it.
QUALIFIER_STEMS = set(
    split_stems(
        "baby black brown cooked dark dried fat free fresh frozen green ground half lean light plain raw red "
        "smoked soft tinned white wholemeal yellow"
    )
)
MEAT_PATTERN = re.compile(r"chicken|turkey|beef|steak|lamb|pork|bacon|\bham\b|chorizo", re.IGNORECASE)
FISH_PATTERN = re.compile(
    r"fish|salmon|tuna|cod\b|haddock|mackerel|bass|sardine|anchov|prawn|mussel|scallop|oyster|worcestershire",
    re.IGNORECASE,
)
DAIRY_EGG_OR_HONEY_PATTERN = re.compile(
    r"^butter$|skimmed milk|yoghurt|cream|crème|cheese|cheddar|feta|mozzarella|ricotta|halloumi|paneer"
    r"|stilton|parmesan|gruyère|egg|mayonnaise|meringue|honey|gnocchi",
    re.IGNORECASE,
)


def get_method(recipe):
    return " ".join(recipe.steps)


def get_names(recipe):
    return [ingredient.name for ingredient in recipe.ingredients]


def get_slugs(recipe):
    return {ingredient.food_slug for ingredient in recipe.ingredients}


def infer_diet_from_names(recipe):
    patterns = {
        "omnivore": MEAT_PATTERN,
        "pescatarian": FISH_PATTERN,
        "vegetarian": DAIRY_EGG_OR_HONEY_PATTERN,
    }
    return next(
        (diet for diet, pattern in patterns.items() if any(map(pattern.search, get_names(recipe)))), "vegan"
    )


def test_catalogue_has_at_least_200_recipes():
    assert len(RECIPES) >= 200


def test_every_category_has_at_least_10_recipes():
    counts = Counter(recipe.category for recipe in RECIPES)

    assert len(counts) == 8
    assert min(counts.values()) >= 10


def test_catalogue_has_60_vegetarian_and_30_vegan_recipes():
    counts = Counter(nutrition.diet for nutrition in NUTRITION.values())

    assert counts["vegetarian"] >= 60
    assert counts["vegan"] >= 30


def test_every_ingredient_resolves_to_a_food():
    assert {slug for recipe in RECIPES for slug in get_slugs(recipe)} - FOODS.keys() == set()


def test_every_ingredient_is_used_in_the_steps():
    unused = [
        (recipe.title, name)
        for recipe in RECIPES
        for name in get_names(recipe)
        if not (set(split_stems(name)) - QUALIFIER_STEMS) & set(split_stems(get_method(recipe)))
    ]

    assert unused == []


@pytest.mark.parametrize("word", ["oil", "butter", "garlic", "onion", "stock", "flour", "sugar", "vinegar"])
def test_steps_use_no_unlisted_staple(word):
    titles = [
        recipe.title
        for recipe in RECIPES
        if re.search(rf"the (remaining )?{word}s?\b", get_method(recipe))
        and word not in " ".join(get_names(recipe)).lower()
    ]

    assert titles == []


def test_kcal_agrees_with_macros():
    # Fibre counts as carbohydrate but yields less energy, and wine yields energy from no macro.
    disagreements = []
    for recipe in RECIPES:
        nutrition = NUTRITION[recipe.title]
        macro_kcal = 4 * nutrition.protein_g + 4 * nutrition.carb_g + 9 * nutrition.fat_g
        wine_grams = sum(item.grams for item in recipe.ingredients if item.food_slug.endswith("_wine"))
        alcohol_kcal = 0.73 * wine_grams / recipe.servings
        if nutrition.kcal_per_serving != pytest.approx(macro_kcal + alcohol_kcal, rel=0.1, abs=20):
            disagreements.append(recipe.title)

    assert disagreements == []


def test_mains_have_at_most_550_kcal_and_the_rest_250():
    limits = {"snack": 250, "drink": 250, "dessert": 250}

    titles = [
        recipe.title
        for recipe in RECIPES
        if NUTRITION[recipe.title].kcal_per_serving > limits.get(recipe.category, 550)
    ]

    assert titles == []


def test_diet_tags_agree_with_ingredient_names():
    expected_diets = {recipe.title: infer_diet_from_names(recipe) for recipe in RECIPES}

    assert {title: nutrition.diet for title, nutrition in NUTRITION.items()} == expected_diets


def test_vegetarian_recipes_name_no_cheese_that_needs_animal_rennet():
    titles = [
        recipe.title
        for recipe in RECIPES
        if NUTRITION[recipe.title].diet != "omnivore" and {"Parmesan", "Gruyère"} & set(get_names(recipe))
    ]

    assert titles == []


def test_no_two_recipes_share_a_title():
    assert len({recipe.slug for recipe in RECIPES}) == len(RECIPES)


def test_no_two_recipes_share_an_ingredient_set():
    assert len({frozenset(get_slugs(recipe)) for recipe in RECIPES}) == len(RECIPES)


def test_grains_that_are_boiled_are_weighed_dry():
    cooked_slugs = {"white_rice", "brown_rice", "pasta", "lentils", "quinoa", "couscous", "egg_noodles"}

    names = {item.name for recipe in RECIPES for item in recipe.ingredients if item.food_slug in cooked_slugs}

    assert all(name.startswith("Cooked") for name in names)


@pytest.mark.parametrize(
    ("unit", "min_grams", "max_grams"), [("tsp", 0.9, 7.5), ("tbsp", 1.9, 21), ("cup", 60, 275)]
)
def test_grams_are_plausible_for_the_measure(unit, min_grams, max_grams):
    implausible = [
        (recipe.title, item.name)
        for recipe in RECIPES
        for item in recipe.ingredients
        if item.unit == unit and not min_grams <= item.grams / item.quantity <= max_grams
    ]

    assert implausible == []


@pytest.mark.parametrize(
    ("slug_pattern", "temperature"),
    [
        (r"(chicken|turkey)_\w+_raw", "74°C/165°F"),
        (r"(beef|lamb|pork)_mince\w*_raw", "71°C/160°F"),
        (
            r"(sirloin_steak|pork_fillet|salmon|cod|haddock|mackerel|sea_bass)_raw|smoked_haddock",
            "63°C/145°F",
        ),
    ],
)
def test_raw_meat_and_fish_have_a_safe_internal_temperature(slug_pattern, temperature):
    recipes = [
        recipe for recipe in RECIPES if any(re.fullmatch(slug_pattern, slug) for slug in get_slugs(recipe))
    ]

    assert recipes
    assert [recipe.title for recipe in recipes if temperature not in get_method(recipe)] == []


def test_every_temperature_is_given_in_celsius_and_fahrenheit():
    methods = " ".join(map(get_method, RECIPES))

    pairs = re.findall(r"(\d+)°C/(\d+)°F", methods)

    assert len(pairs) == methods.count("°C") == methods.count("°F")
    assert all(abs(int(celsius) * 1.8 + 32 - int(fahrenheit)) <= 12 for celsius, fahrenheit in pairs)


def test_every_oven_recipe_states_its_temperature():
    baked_recipes = [
        recipe for recipe in RECIPES if re.search(r"\b(bake|roast) ", get_method(recipe).lower())
    ]

    assert [
        recipe.title for recipe in baked_recipes if "heat the oven to" not in get_method(recipe).lower()
    ] == []


def test_total_time_covers_the_longest_wait():
    def get_longest_wait(recipe):
        waits = re.findall(r"(\d+) (minute|hour)", get_method(recipe))
        return max((int(count) * (60 if unit == "hour" else 1) for count, unit in waits), default=0)

    assert [recipe.title for recipe in RECIPES if recipe.minutes <= get_longest_wait(recipe)] == []


def test_every_recipe_has_one_cover():
    assert {path.stem for path in COVERS_DIRECTORY.iterdir()} == {recipe.slug for recipe in RECIPES}


def test_covers_total_at_most_10_mb():
    assert sum(path.stat().st_size for path in COVERS_DIRECTORY.iterdir()) <= 10_000_000


def test_parse_ingredient_reads_plural_unit_and_note():
    ingredient = parse_ingredient("2 cloves garlic 6g, crushed", {"garlic": "garlic"})

    assert (ingredient.quantity, ingredient.unit, ingredient.grams, ingredient.note) == (
        2,
        "clove",
        6,
        "crushed",
    )


def test_parse_ingredient_rejects_unknown_name():
    with pytest.raises(ValueError, match="got 'garlick'"):
        parse_ingredient("2 cloves garlick 6g", {"garlic": "garlic"})
