"""The starter recipes, read from `recipes/dishes/*.yaml`."""

import re
import unicodedata
from enum import StrEnum, auto
from functools import cache
from pathlib import Path
from typing import Any

import yaml
from pydantic import BaseModel, ConfigDict, Field

RECIPES_DIRECTORY = Path(__file__).parent / "recipes"
COVERS_DIRECTORY = RECIPES_DIRECTORY / "covers"


class RecipeCategory(StrEnum):
    BREAKFAST = auto()
    LUNCH = auto()
    DINNER = auto()
    SOUP = auto()
    SALAD = auto()
    SNACK = auto()
    DRINK = auto()
    DESSERT = auto()


class MeasureUnit(StrEnum):
    # Counts the ingredient itself, as in "6 radishes".
    WHOLE = auto()
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()
    TSP = auto()
    TBSP = auto()
    CUP = auto()
    PINCH = auto()
    HANDFUL = auto()
    SLICE = auto()
    CLOVE = auto()
    TIN = auto()
    PACK = auto()
    FILLET = auto()
    BUNCH = auto()
    SPRIG = auto()
    STICK = auto()
    HEAD = auto()
    THUMB = auto()
    SHEET = auto()
    NEST = auto()
    BLOCK = auto()
    BALL = auto()
    SQUARE = auto()


INGREDIENT_PATTERN = re.compile(
    rf"(?P<quantity>[\d.]+) (?:(?P<unit>{'|'.join(MeasureUnit)})(?:e?s)? )?"
    r"(?P<name>.+?) (?P<grams>[\d.]+)g(?:, (?P<note>.+))?"
)


class IngredientDefinition(BaseModel):
    model_config = ConfigDict(frozen=True)

    food_slug: str
    name: str
    quantity: float = Field(gt=0)
    unit: MeasureUnit
    grams: float = Field(gt=0)
    note: str


class RecipeDefinition(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    title: str
    category: RecipeCategory
    summary: str
    servings: int = Field(ge=1)
    # From start to table, including any chilling.
    minutes: int = Field(ge=1)
    ingredients: tuple[IngredientDefinition, ...]
    steps: tuple[str, ...]
    # The scene that `tools.illustration.render_covers` draws.
    cover: str

    @property
    def slug(self) -> str:
        ascii_title = unicodedata.normalize("NFKD", self.title).encode("ascii", "ignore").decode()
        return re.sub(r"[^a-z0-9]+", "_", ascii_title.lower().replace("'", ""))


def parse_ingredient(line: str, food_slugs_by_name: dict[str, str]) -> IngredientDefinition:
    """Parse `2 cloves garlic 6g, crushed`. The unit and the note are optional."""
    match = INGREDIENT_PATTERN.fullmatch(line)
    if match is None:
        raise ValueError(f"line must read 'QUANTITY [UNIT] NAME GRAMSg[, NOTE]', got {line!r}")
    name = match["name"]
    if name not in food_slugs_by_name:
        raise ValueError(f"name must be a key of ingredients.yaml, got {name!r} in {line!r}")
    return IngredientDefinition.model_validate(
        {
            **match.groupdict(default=""),
            "unit": match["unit"] or MeasureUnit.WHOLE,
            "name": name[0].upper() + name[1:],
            "food_slug": food_slugs_by_name[name],
        }
    )


def _read_yaml(path: Path) -> Any:
    return yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)


@cache
def load_recipes() -> tuple[RecipeDefinition, ...]:
    food_slugs_by_name = _read_yaml(RECIPES_DIRECTORY / "ingredients.yaml")
    recipes = []
    for path in sorted((RECIPES_DIRECTORY / "dishes").glob("*.yaml")):
        document = _read_yaml(path)
        for fields in document["recipes"]:
            ingredients = [parse_ingredient(line, food_slugs_by_name) for line in fields["ingredients"]]
            recipes.append(
                RecipeDefinition.model_validate(
                    {**fields, "category": document["category"], "ingredients": ingredients}
                )
            )
    return tuple(recipes)
