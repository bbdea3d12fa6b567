from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from bluebell.auth.dependencies import Admin, CurrentUser
from bluebell.content.recipe_catalogue import RecipeCategory
from bluebell.dependencies import AUTOCOMMIT, ContextDependency, Now, SessionDependency
from bluebell.pagination import PageRequestDependency
from bluebell.recipes import editing, images, service
from bluebell.recipes.nutrition import Diet, RecipeNutrition, calculate_nutrition
from bluebell.recipes.responses import build_detail, build_page
from bluebell.recipes.schemas import (
    FavouriteRecipeIds,
    RecipeDetail,
    RecipeInput,
    RecipeNutritionInput,
    RecipePage,
)
from bluebell.schemas import Count, Text
from bluebell.signing import UrlBuilderDependency

IMAGE_CACHE_SEC = 7 * 24 * 60 * 60

SearchQuery = Annotated[Text, Query(max_length=100)]

router = APIRouter(tags=["recipes"])
favourites_router = APIRouter(prefix="/me/favourite-recipes", tags=["recipeFavourites"])


@router.get("/recipes", dependencies=[AUTOCOMMIT])
async def list_recipes(
    user: CurrentUser,
    session: SessionDependency,
    urls: UrlBuilderDependency,
    page: PageRequestDependency,
    query: SearchQuery = "",
    category: RecipeCategory | None = None,
    diet: Diet | None = None,
    max_minutes: Annotated[Count | None, Query(alias="maxMinutes")] = None,
    max_kcal: Annotated[Count | None, Query(alias="maxKcal")] = None,
    is_high_protein: Annotated[bool, Query(alias="highProtein")] = False,
    is_favourite: Annotated[bool, Query(alias="favourites")] = False,
) -> RecipePage:
    """List the published recipes. `query` searches titles and ingredients."""
    recipe_filter = service.RecipeFilter(
        category=category,
        diet=diet,
        max_minutes=max_minutes,
        max_kcal=max_kcal,
        is_high_protein=is_high_protein,
        is_favourite=is_favourite,
    )
    return build_page(urls, *await service.search_recipes(session, user.id, query, recipe_filter, page))


@router.get("/recipes/{recipe_id}")
async def get_recipe(
    recipe_id: UUID, user: CurrentUser, session: SessionDependency, urls: UrlBuilderDependency
) -> RecipeDetail:
    """Return a recipe. Only an admin can read one that is not published."""
    return build_detail(urls, await service.get_recipe(session, recipe_id, include_unpublished=user.is_admin))


@router.get("/recipes/{recipe_id}/image", dependencies=[AUTOCOMMIT], response_class=Response)
async def get_recipe_image(recipe_id: UUID, session: SessionDependency) -> Response:
    """Return a recipe's cover. It is public, because image views send no session."""
    # A diary entry keeps its thumbnail after the recipe is unpublished.
    recipe = await service.get_recipe(session, recipe_id, include_unpublished=True)
    content, media_type = await images.read_image(session, recipe)
    headers = {"Cache-Control": f"public, max-age={IMAGE_CACHE_SEC}"}
    return Response(content, media_type=media_type, headers=headers)


@favourites_router.get("")
async def list_favourite_recipes(user: CurrentUser, session: SessionDependency) -> FavouriteRecipeIds:
    return FavouriteRecipeIds(ids=await service.list_favourite_ids(session, user.id))


@favourites_router.put("/{recipe_id}", status_code=204)
async def add_favourite_recipe(recipe_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.add_favourite(session, user.id, recipe_id)


@favourites_router.delete("/{recipe_id}", status_code=204)
async def remove_favourite_recipe(recipe_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.remove_favourite(session, user.id, recipe_id)


@router.get("/admin/recipes")
async def list_admin_recipes(
    admin: Admin,
    session: SessionDependency,
    urls: UrlBuilderDependency,
    page: PageRequestDependency,
    query: SearchQuery = "",
    is_published: Annotated[bool | None, Query(alias="published")] = None,
) -> RecipePage:
    recipe_filter = service.RecipeFilter(is_published=is_published)
    return build_page(urls, *await service.search_recipes(session, admin.id, query, recipe_filter, page))


@router.put("/admin/recipes/{recipe_id}")
async def save_recipe(
    recipe_id: UUID,
    body: RecipeInput,
    admin: Admin,
    context: ContextDependency,
    session: SessionDependency,
    urls: UrlBuilderDependency,
    now: Now,
) -> RecipeDetail:
    """Create or replace a recipe, computing its nutrition and tags."""
    recipe = await editing.save_recipe(session, context.settings, admin.id, recipe_id, body, now)
    return build_detail(urls, recipe)


@router.post("/admin/recipe-nutrition")
async def calculate_recipe_nutrition(body: RecipeNutritionInput, admin: Admin) -> RecipeNutrition:
    """Return the nutrition that saving these ingredients would give."""
    return calculate_nutrition(body.ingredients, body.servings)
