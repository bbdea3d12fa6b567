"""Compose a cover from its description. The same seed always gives the same picture."""

from collections.abc import Callable
from random import Random

from tools.illustration.covers import piles, portions, sauces, side_views, table, vessels
from tools.illustration.covers.description import CoverDescription, Step
from tools.illustration.covers.region import Region
from tools.illustration.graphics.geometry import (
    to_points,
)
from tools.illustration.graphics.painting import (
    Context,
    use_transform,
)
from tools.illustration.graphics.point import Point

# The scene's size in drawing units. The origin is its center.
WIDTH, HEIGHT = 1200, 900

TINTS = (
    "#5b93f0",
    "#4fb8a8",
    "#f08aa8",
    "#f2bf4b",
    "#f59b76",
    "#7d93b8",
    "#a08df0",
    "#8fc46a",
    "#56bde0",
    "#c9a27c",
)

ARRANGEMENTS: dict[str, Callable[[Context, Random, Region, Step], None]] = {
    "fill": sauces.draw_fill,
    "swirl": sauces.draw_swirl,
    "drizzle": sauces.draw_drizzle,
    "brown": sauces.draw_browning,
    "cut": sauces.draw_cuts,
    "dip": sauces.draw_dip,
    "noodles": sauces.draw_noodles,
    "heap": piles.draw_heap,
    "scatter": piles.draw_scatter,
    "sprinkle": piles.draw_sprinkle,
    "sectors": piles.draw_sectors,
    "stripes": piles.draw_stripes,
    "arc": piles.draw_arc,
    "spiral": piles.draw_spiral,
    "layers": piles.draw_layers,
    "garnish": piles.draw_garnish,
    "row": portions.draw_row,
    "ring": portions.draw_ring,
    "grid": portions.draw_grid,
    "skewers": portions.draw_skewers,
}

DrawVessel = Callable[[Context, Random], list[Region]]

TOP_VIEW_VESSELS: dict[str, DrawVessel] = {
    "plate": vessels.draw_plate,
    "platter": vessels.draw_platter,
    "bowl": vessels.draw_bowl,
    "skillet": vessels.draw_skillet,
    "pot": vessels.draw_pot,
    "dish": vessels.draw_baking_dish,
    "tray": vessels.draw_tray,
    "board": vessels.draw_board,
    "ramekins": vessels.draw_ramekins,
    "cup": vessels.draw_cup,
}
SIDE_VIEW_VESSELS: dict[str, DrawVessel] = {
    "glass": side_views.draw_tall_glass,
    "tumbler": side_views.draw_tumblers,
    "jar": side_views.draw_jar,
    "mug": side_views.draw_mug,
    "stack": side_views.draw_pancake_stack,
    "counter": side_views.draw_counter,
}

UTENSILS = ("fork", "spoon", "chopsticks")
# Only these vessels leave room for a utensil. A utensil among the props replaces the default.
UTENSILS_BY_VESSEL = {"plate": "fork", "bowl": "spoon", "cup": "spoon", "ramekins": "spoon"}

# For a table whose utensil is on the right.
TOP_VIEW_PROP_CENTERS = to_points(
    (-505, 335), (500, 365), (-500, -340), (-385, 400), (-545, 205), (-375, -405), (-550, -215)
)
SIDE_VIEW_PROP_CENTERS = to_points(
    (-480, -290), (470, -280), (-380, -370), (390, -375), (-530, -390), (530, -380)
)


def _draw_steps(context: Context, random: Random, region: Region, description: CoverDescription) -> None:
    for step in description.steps:
        ARRANGEMENTS[step.arrangement](
            context, random, region.select(step.region) if step.region else region, step
        )


def _draw_top_view(context: Context, random: Random, description: CoverDescription, tint: str) -> None:
    side = random.choice((1, -1))
    table.draw_backdrop(context, random, tint)
    angle = side * random.uniform(-12, -3)
    if random.random() < 0.7:
        table.draw_napkin(context, Point(side * 335, -190), tint, angle=angle)
    prop_names = [name for name in description.props if name not in UTENSILS]
    table.draw_props(
        context, random, prop_names, [Point(side * center.x, center.y) for center in TOP_VIEW_PROP_CENTERS]
    )
    if description.vessel in UTENSILS_BY_VESSEL:
        utensil = next(
            (name for name in description.props if name in UTENSILS), UTENSILS_BY_VESSEL[description.vessel]
        )
        table.draw_utensil(context, utensil, Point(side * 475, -110), angle=angle)
    with use_transform(context, angle=random.uniform(-13, 13)):
        for region in TOP_VIEW_VESSELS[description.vessel](context, random):
            _draw_steps(context, random, region, description)


def _draw_side_view(context: Context, random: Random, description: CoverDescription, tint: str) -> None:
    side_views.draw_counter_backdrop(context, random, tint)
    for region in SIDE_VIEW_VESSELS[description.vessel](context, random):
        _draw_steps(context, random, region, description)
        if region.wall is not None:
            side_views.draw_reflection(context, region)
    table.draw_props(context, random, description.props, SIDE_VIEW_PROP_CENTERS)


def draw_cover(context: Context, description: CoverDescription, seed: str) -> None:
    random = Random(seed)
    draw_view = _draw_side_view if description.vessel in SIDE_VIEW_VESSELS else _draw_top_view
    draw_view(context, random, description, random.choice(TINTS))
