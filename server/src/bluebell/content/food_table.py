"""The food table: Bluebell's names and portions with USDA's nutrient figures."""

import csv
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, field_validator

FOODS_DIRECTORY = Path(__file__).parent / "foods"

FoodOrigin = Literal["plant", "honey", "dairy", "egg", "fish", "meat"]


class FoodPortion(BaseModel):
    """A household measure, such as "1 medium" or "1 cup"."""

    model_config = ConfigDict(frozen=True)

    label: str = Field(min_length=1)
    grams: float = Field(gt=0)


class FoodDefinition(BaseModel):
    """One CSV row. Nutrients are per 100 g, and the first portion is the default."""

    model_config = ConfigDict(frozen=True)

    slug: str = Field(pattern=r"^[a-z0-9]+(_[a-z0-9]+)*$")
    name: str = Field(min_length=1)
    aliases: tuple[str, ...]
    # 1: the plain food; 2: a variant or a dish; 3: an ingredient that is not eaten as it is.
    rank: int = Field(ge=1, le=3)
    # The most restrictive origin that the food contains.
    origin: FoodOrigin
    kcal: float = Field(ge=0)
    protein_g: float = Field(ge=0, le=100)
    carb_g: float = Field(ge=0, le=100)
    fat_g: float = Field(ge=0, le=100)
    portions: tuple[FoodPortion, ...] = Field(min_length=1)
    usda_source: Literal["fndds", "sr28"]
    usda_code: str
    usda_description: str
    # The name of the food's CSV file, such as "vegetables".
    source_file: str = ""

    @field_validator("aliases", mode="before")
    @classmethod
    def parse_aliases(cls, cell: str) -> list[str]:
        """Parse `zucchini;baby marrow`."""
        return cell.split(";") if cell else []

    @field_validator("portions", mode="before")
    @classmethod
    def parse_portions(cls, cell: str) -> list[dict[str, str]]:
        """Parse `1 medium=118;1 cup=150`."""
        pairs = (portion.split("=") for portion in cell.split(";"))
        return [{"label": label, "grams": grams} for label, grams in pairs]


@cache
def load_foods(directory: Path = FOODS_DIRECTORY) -> dict[str, FoodDefinition]:
    """Return the foods of every CSV file in `directory`, keyed by slug."""
    foods: dict[str, FoodDefinition] = {}
    for path in sorted(directory.glob("*.csv")):
        with path.open(encoding="utf-8", newline="") as file:
            for row in csv.DictReader(file):
                food = FoodDefinition.model_validate({**row, "source_file": path.stem})
                if food.slug in foods:
                    raise ValueError(f"slug must be unique, got {food.slug!r} again in {path.name}")
                foods[food.slug] = food
    return foods
