from uuid import uuid4

import pytest

from bluebell.content.recipe_catalogue import load_recipes
from bluebell.recipes.editing import get_starter_recipe_id

SHAKSHUKA_ID = str(get_starter_recipe_id("shakshuka_with_feta"))


async def list_recipes(member, **params):
    response = await member.get("/recipes", params={"limit": 100, **params})
    return response.json()["items"]


async def list_titles(member, **params):
    return [recipe["title"] for recipe in await list_recipes(member, **params)]


async def list_all_ids(member, **params):
    page = (await member.get("/recipes", params=params)).json()
    remaining_ids = page["nextCursor"] and await list_all_ids(
        member, **params | {"cursor": page["nextCursor"]}
    )
    return [recipe["id"] for recipe in page["items"]] + (remaining_ids or [])


async def test_pages_list_every_recipe_once(member):
    ids = await list_all_ids(member, limit=60)

    assert len(ids) == len(set(ids)) == len(load_recipes())


async def test_search_pages_keep_their_order(member):
    assert await list_all_ids(member, query="chicken", limit=7) == await list_all_ids(
        member, query="chicken", limit=100
    )


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("shakshuka", "Shakshuka with feta"),
        ("  SHAKSHOUKA ", "Shakshuka with feta"),
        ("chiken tika", "Chicken tikka masala"),
        ("spagetti bolognaise", "Spaghetti bolognese"),
        ("nicoise", "Salade niçoise"),
        ("eggplant parmigiana", "Aubergine parmigiana"),
        ("shrimp pad thai", "Prawn pad Thai"),
        ("shepherd’s pie", "Lentil and sweet potato shepherd's pie"),
        ("pancake", "Blueberry oat pancakes"),
        ("easy minestrone recipe", "Minestrone"),
        ("tamarind", "Prawn pad Thai"),
    ],
)
async def test_search_ranks_intended_recipe_first(member, query, expected_title):
    assert (await list_titles(member, query=query))[0] == expected_title


async def test_title_matches_precede_ingredient_matches(member):
    has_title_match = ["feta" in title.lower() for title in await list_titles(member, query="feta")]

    assert has_title_match == sorted(has_title_match, reverse=True)
    assert set(has_title_match) == {True, False}


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("shak", "Shakshuka with feta"),
        ("pasta", "Garlic prawn linguine"),
        ("fish", "Lemon salmon with asparagus"),
        ("garbanzo", "Chana masala"),
    ],
)
async def test_search_finds_prefixes_and_related_names(member, query, expected_title):
    assert expected_title in await list_titles(member, query=query)


async def test_diet_word_in_query_filters_by_diet(member):
    recipes = await list_recipes(member, query="vegitarian soup")

    assert {recipe["diet"] for recipe in recipes} == {"vegan", "vegetarian"}


@pytest.mark.parametrize("query", ["zzzzqq", "%", "寿司"])
async def test_unrecognised_query_finds_nothing(member, query):
    assert await list_titles(member, query=query) == []


@pytest.mark.parametrize(
    ("params", "is_match"),
    [
        ({"category": "soup"}, lambda recipe: recipe["category"] == "soup"),
        ({"diet": "vegan"}, lambda recipe: recipe["diet"] == "vegan"),
        ({"maxMinutes": 15}, lambda recipe: recipe["minutes"] <= 15),
        ({"maxKcal": 200}, lambda recipe: recipe["kcalPerServing"] <= 200),
        ({"highProtein": True}, lambda recipe: recipe["proteinG"] >= 20),
    ],
)
async def test_filter_returns_only_matches(member, params, is_match):
    recipes = await list_recipes(member, **params)

    assert recipes
    assert all(map(is_match, recipes))


async def test_pescatarian_filter_includes_stricter_diets(member):
    recipes = await list_recipes(member, diet="pescatarian", category="dinner")

    assert {recipe["diet"] for recipe in recipes} == {"vegan", "vegetarian", "pescatarian"}


async def test_no_remaining_kcal_fits_nothing(member):
    assert await list_titles(member, maxKcal=0) == []


async def test_detail_has_measured_ingredients(member):
    recipe = (await member.get(f"/recipes/{SHAKSHUKA_ID}")).json()

    assert recipe["ingredients"][3] == {
        "foodId": "garlic",
        "name": "Garlic",
        "measure": {"quantity": 2, "unit": "clove"},
        "grams": 6,
        "note": "crushed",
    }


async def test_cover_is_served_without_session(member, client):
    recipe = (await member.get(f"/recipes/{SHAKSHUKA_ID}")).json()

    response = await client.get(recipe["imageUrl"])

    assert (response.headers["content-type"], response.content[8:12]) == ("image/webp", b"WEBP")


async def test_repeated_favourite_is_listed_once(member):
    for _ in range(2):
        await member.put(f"/me/favourite-recipes/{SHAKSHUKA_ID}")

    assert await list_titles(member, favourites=True) == ["Shakshuka with feta"]


async def test_removed_favourite_is_not_listed(member):
    await member.put(f"/me/favourite-recipes/{SHAKSHUKA_ID}")

    await member.delete(f"/me/favourite-recipes/{SHAKSHUKA_ID}")

    assert (await member.get("/me/favourite-recipes")).json() == {"ids": []}


async def test_unknown_recipe_cannot_be_favourite(member):
    assert (await member.put(f"/me/favourite-recipes/{uuid4()}")).status_code == 404


async def test_other_member_cannot_read_or_change_favourites(member, other_member):
    await member.put(f"/me/favourite-recipes/{SHAKSHUKA_ID}")

    assert await list_titles(other_member, favourites=True) == []
    await other_member.delete(f"/me/favourite-recipes/{SHAKSHUKA_ID}")

    assert (await member.get("/me/favourite-recipes")).json() == {"ids": [SHAKSHUKA_ID]}
