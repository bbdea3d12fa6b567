from typing import Annotated

from fastapi import APIRouter, Query

from bluebell.auth.dependencies import CurrentUser
from bluebell.foods import service
from bluebell.foods.schemas import FoodPage
from bluebell.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from bluebell.schemas import Text

MAX_QUERY_LENGTH = 100

router = APIRouter(prefix="/foods", tags=["foods"])


@router.get("")
async def search_foods(
    user: CurrentUser,
    query: Annotated[Text, Query(max_length=MAX_QUERY_LENGTH)] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{0,9}$")] = "",
) -> FoodPage:
    """Return the foods that match `query`, best first. Without `query`, return all, plain foods first."""
    return service.search_foods(query, int(cursor or 0), limit)
