import pytest
from hypothesis import given
from hypothesis import strategies as st

from bluebell.content.food_table import load_foods
from bluebell.foods.service import get_food_index


def search_slugs(query):
    return [food.slug for food in get_food_index().search_foods(query)]


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("egg", "egg"),
        ("milk", "milk_semi_skimmed"),
        ("rice", "white_rice"),
        ("bread", "white_bread"),
        ("cheese", "cheddar"),
        ("coffee", "coffee_black"),
        ("chicken breast", "chicken_breast"),
        ("potato", "potato"),
        ("salmon", "salmon"),
        ("chocolate", "milk_chocolate"),
        ("orange", "orange"),
        ("beer", "beer"),
        ("pear", "pear"),
    ],
)
def test_search_ranks_plain_food_first(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("eggs", "egg"),
        ("tomatoes", "tomato"),
        ("strawberry", "strawberries"),
        ("cherry", "cherries"),
        ("scrambled egg", "scrambled_eggs"),
    ],
)
def test_search_ignores_plurals(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("bananna", "banana"),
        ("brocolli", "broccoli"),
        ("avacado", "avocado"),
        ("chiken", "chicken"),
        ("spagetti", "pasta"),
        ("cappucino", "cappuccino"),
        ("omlette", "omelette"),
        ("mlik", "milk_semi_skimmed"),
        ("rcie", "white_rice"),
        ("sheperds pie", "shepherds_pie"),
    ],
)
def test_search_tolerates_typos(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"), [("creme brulee", "creme_brulee"), ("JALAPEÑO", "jalapeno")]
)
def test_search_ignores_case_and_accents(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("breast chicken", "chicken_breast"),
        ("whole milk", "milk_whole"),
        ("icecream", "ice_cream"),
        ("peanutbutter", "peanut_butter"),
        ("mac & cheese", "macaroni_cheese"),
    ],
)
def test_search_ignores_word_order_and_spacing(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("yoghurt", "yoghurt_plain"),
        ("yogurt", "yoghurt_plain"),
        ("courgette", "courgette"),
        ("zucchini", "courgette"),
        ("zucchini raw", "courgette_raw"),
        ("ground beef", "beef_mince"),
        ("canned tuna", "tuna_tinned"),
        ("shrimp fried rice", "prawn_fried_rice"),
        ("french fries", "chips"),
    ],
)
def test_search_accepts_british_and_american_names(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("2 slices of toast", "toast"),
        ("100g rice", "white_rice"),
        ("glass of red wine", "red_wine"),
        ("fresh strawberries", "strawberries"),
        ("grilled courgette", "courgette"),
    ],
)
def test_search_ignores_amounts_and_unknown_words(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


@pytest.mark.parametrize(("query", "expected_slug"), [("chick", "chicken"), ("ban", "banana")])
def test_search_completes_partial_word(query, expected_slug):
    assert search_slugs(query)[0] == expected_slug


def test_search_does_not_treat_known_word_as_typo():
    assert "roast_beef" not in search_slugs("beer")


@pytest.mark.parametrize("query", ["qzxvwk", "%", "寿司"])
def test_search_returns_nothing_for_unmatched_query(query):
    assert search_slugs(query) == []


def test_search_finds_every_food_by_its_name():
    missed_names = [
        food.name for food in load_foods().values() if food.slug not in search_slugs(food.name)[:3]
    ]

    assert missed_names == []


@given(st.text(max_size=100))
def test_search_lists_each_food_once_for_any_text(query):
    slugs = search_slugs(query)

    assert len(slugs) == len(set(slugs))
