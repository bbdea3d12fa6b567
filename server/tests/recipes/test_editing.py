from uuid import uuid4

import pytest
from sqlalchemy import update

from bluebell.recipes.editing import seed_recipes
from bluebell.recipes.models import Recipe
from tests.media.helpers import upload_photo
from tests.recipes.test_catalogue_routes import SHAKSHUKA_ID, list_titles


def build_ingredient(food_id="oats", grams=100):
    measure = {"quantity": 1, "unit": "cup"}
    return {"foodId": food_id, "name": food_id, "measure": measure, "grams": grams, "note": ""}


def build_recipe(**fields):
    return {
        "title": "Cranachan",
        "summary": "",
        "category": "dessert",
        "servings": 2,
        "minutes": 10,
        "ingredients": [build_ingredient()],
        "instructions": "Toast the oats.",
        "imageMediaId": None,
        "isPublished": False,
        **fields,
    }


async def save_recipe(admin, recipe_id=None, **fields):
    return await admin.put(f"/admin/recipes/{recipe_id or uuid4()}", json=build_recipe(**fields))


async def test_nutrition_is_computed_per_serving(admin):
    recipe = (await save_recipe(admin, ingredients=[build_ingredient("oats", 200)], servings=4)).json()

    # 50 g of oats, at 389 kcal, 16.89 g protein, 66.27 g carbohydrate and 6.9 g fat per 100 g.
    assert [recipe[name] for name in ("kcalPerServing", "proteinG", "carbG", "fatG")] == pytest.approx(
        [194.5, 8.4, 33.1, 3.45], rel=0.02
    )


@pytest.mark.parametrize(
    ("food_id", "expected_diet"),
    [("banana", "vegan"), ("honey", "vegetarian"), ("fish_sauce", "pescatarian"), ("gelatine", "omnivore")],
)
async def test_diet_follows_most_restrictive_ingredient(admin, food_id, expected_diet):
    response = await save_recipe(admin, ingredients=[build_ingredient(), build_ingredient(food_id, 1)])

    assert response.json()["diet"] == expected_diet


@pytest.mark.parametrize(
    ("food_id", "grams", "is_expected"),
    [("cod_raw", 300, True), ("cod_raw", 100, False), ("oats", 400, False)],
)
async def test_high_protein_needs_both_grams_and_energy_share(admin, food_id, grams, is_expected):
    response = await save_recipe(admin, ingredients=[build_ingredient(food_id, grams)])

    assert response.json()["isHighProtein"] is is_expected


async def test_preview_equals_saved_nutrition(admin):
    preview = (await admin.post("/admin/recipe-nutrition", json=build_recipe())).json()

    assert preview.items() <= (await save_recipe(admin)).json().items()


async def test_published_recipe_is_searchable_with_its_image(admin, member, client):
    await save_recipe(admin, imageMediaId=await upload_photo(admin, "recipe"), isPublished=True)

    [recipe] = (await member.get("/recipes", params={"query": "cranachen"})).json()["items"]

    assert (await client.get(recipe["imageUrl"])).headers["content-type"] == "image/jpeg"


async def test_draft_is_hidden_from_members(admin, member):
    recipe_id = (await save_recipe(admin)).json()["id"]

    assert (await member.get(f"/recipes/{recipe_id}")).status_code == 404
    assert await list_titles(member, query="cranachan") == []


async def test_retried_save_creates_one_draft(admin):
    recipe_id = str(uuid4())
    for _ in range(2):
        await save_recipe(admin, recipe_id)

    drafts = (await admin.get("/admin/recipes", params={"published": False})).json()["items"]

    assert [draft["id"] for draft in drafts] == [recipe_id]


async def test_publishing_needs_an_image(admin):
    assert (await save_recipe(admin, isPublished=True)).json()["code"] == "recipe_image_required"


async def test_replaced_image_is_deleted(admin):
    first_media_id = await upload_photo(admin, "recipe")
    await save_recipe(admin, SHAKSHUKA_ID, imageMediaId=first_media_id)

    await save_recipe(admin, SHAKSHUKA_ID, imageMediaId=await upload_photo(admin, "recipe"))

    assert (await admin.get(f"/media/{first_media_id}")).status_code == 404


async def test_removing_the_image_restores_the_starter_cover(admin, client):
    await save_recipe(admin, SHAKSHUKA_ID, imageMediaId=await upload_photo(admin, "recipe"))

    recipe = (await save_recipe(admin, SHAKSHUKA_ID, imageMediaId=None)).json()

    assert (await client.get(recipe["imageUrl"])).headers["content-type"] == "image/webp"


async def test_image_outlives_the_admin_who_uploaded_it(admin, client, run_jobs):
    recipe = (await save_recipe(admin, imageMediaId=await upload_photo(admin, "recipe"))).json()

    (await admin.delete("/me")).raise_for_status()
    await run_jobs()

    assert (await client.get(recipe["imageUrl"])).headers["content-type"] == "image/jpeg"


async def test_member_photo_cannot_become_a_cover(admin, member):
    media_id = await upload_photo(member)

    assert (await save_recipe(admin, imageMediaId=media_id)).json()["code"] == "media_not_found"


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "   "},
        {"servings": 0},
        {"ingredients": []},
        {"ingredients": [build_ingredient("unicorn")]},
        {"ingredients": [build_ingredient(grams=0)]},
    ],
)
async def test_invalid_recipe_is_refused(admin, fields):
    assert (await save_recipe(admin, **fields)).status_code == 422


async def test_member_cannot_save_a_recipe(member):
    assert (await save_recipe(member, SHAKSHUKA_ID)).status_code == 403


async def test_seed_keeps_admin_edits(admin, context):
    edited_recipe = (await save_recipe(admin, SHAKSHUKA_ID)).json()

    await seed_recipes(context)

    assert (await admin.get(f"/recipes/{SHAKSHUKA_ID}")).json() == edited_recipe


async def test_seed_updates_unedited_recipes(member, context):
    async with context.begin() as session:
        await session.execute(update(Recipe).values(minutes=999))

    await seed_recipes(context)

    assert (await member.get(f"/recipes/{SHAKSHUKA_ID}")).json()["minutes"] == 30
