from functools import cache

from bluebell.content.food_table import FoodDefinition, load_foods
from bluebell.foods.schemas import Food, FoodGroup, FoodPage, Portion
from bluebell.foods.search import FoodIndex

GROUPS_BY_SOURCE_FILE = {group.value: group for group in FoodGroup}


@cache
def get_food_index() -> FoodIndex:
    return FoodIndex(load_foods().values())


def _build_food(definition: FoodDefinition) -> Food:
    return Food(
        id=definition.slug,
        name=definition.name,
        group=GROUPS_BY_SOURCE_FILE.get(definition.source_file, FoodGroup.OTHER),
        kcal=definition.kcal,
        protein_g=definition.protein_g,
        carb_g=definition.carb_g,
        fat_g=definition.fat_g,
        portions=[Portion.model_validate(portion) for portion in definition.portions],
    )


def search_foods(query: str, offset: int, limit: int) -> FoodPage:
    """Return one page of matches. The table is fixed at run time, so an offset is a stable cursor."""
    matches = get_food_index().search_foods(query)
    end = offset + limit
    return FoodPage(
        items=[_build_food(definition) for definition in matches[offset:end]],
        next_cursor=str(end) if end < len(matches) else None,
    )
