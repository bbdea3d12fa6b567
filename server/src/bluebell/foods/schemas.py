from enum import StrEnum

from bluebell.pagination import Page
from bluebell.schemas import Schema


class FoodGroup(StrEnum):
    """Each value but OTHER is the name of a CSV file of the food table."""

    BAKERY = "bakery"
    DAIRY_AND_EGGS = "dairy_and_eggs"
    DISHES = "dishes"
    DRINKS = "drinks"
    FISH = "fish"
    FRUIT_AND_NUTS = "fruit_and_nuts"
    GRAINS_AND_PULSES = "grains_and_pulses"
    MEAT = "meat"
    SNACKS_AND_SWEETS = "snacks_and_sweets"
    STORE_CUPBOARD = "store_cupboard"
    VEGETABLES = "vegetables"
    OTHER = "other"


class Portion(Schema):
    label: str
    grams: float


class Food(Schema):
    """Nutrients are per 100 g. The first portion is the default."""

    id: str
    name: str
    group: FoodGroup
    kcal: float
    protein_g: float
    carb_g: float
    fat_g: float
    portions: list[Portion]


class FoodPage(Page[Food]):
    pass
