"""Vessels seen from the side. Each function draws one and returns the regions that hold food."""

from random import Random

from tools.illustration.covers.artwork import SAUCE_COLORS
from tools.illustration.covers.artwork.shapes import (
    lighten_color,
)
from tools.illustration.covers.pieces import SHADOW_COLOR
from tools.illustration.covers.region import RECTANGLE_EXPONENT, Region
from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import (
    build_ellipse,
    build_rectangle,
    build_symmetric_polygon,
    to_points,
    transform_points,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_gradient,
    fill_polygon,
    fill_soft_ellipse,
    stroke_line,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

COUNTER_Y = -300
GLASS_THICKNESS = 12


def draw_counter_backdrop(context: Context, random: Random, tint: str) -> None:
    wall = build_rectangle(left=-700, bottom=-500, right=700, top=500)
    fill_gradient(
        context,
        wall,
        start=Point(-600, 450),
        end=Point(600, -450),
        start_color=lighten_color(tint, 0.7),
        end_color=lighten_color(tint, 0.5),
    )
    if random.random() < 0.5:
        fill_polygon(context, build_ellipse(Point(0, 10), 400), WHITE, alpha=0.35)
    else:
        for x in range(-600, 601, 120):
            stroke_line(context, to_points((x, -500), (x, 500)), WHITE, width=5, alpha=0.4)
            stroke_line(context, to_points((-700, x), (700, x)), WHITE, width=5, alpha=0.4)
    fill_polygon(
        context, build_rectangle(left=-700, bottom=-500, right=700, top=-200), lighten_color(tint, 0.86)
    )


def _draw_contact_shadow(context: Context, x: float, half_width: float) -> None:
    fill_soft_ellipse(
        context,
        Point(x + 24, COUNTER_Y),
        SHADOW_COLOR,
        radius_x=half_width * 1.5,
        radius_y=34,
        alpha=0.25,
        solid_ratio=0.3,
    )


def _build_glass(x: float, *, base: float, mouth: float, bottom: float, top: float) -> list[Point]:
    half_outline = parse_path(
        f"M0,{bottom} H{base - 34} Q{base},{bottom} {base + 2},{bottom + 34} L{mouth},{top}"
    )
    return transform_points(build_symmetric_polygon(half_outline), Point(x, 0))


def _draw_glass(context: Context, x: float, *, base: float, mouth: float, top: float) -> Region:
    """Draw an empty glass whose half widths are `base` and `mouth`."""
    _draw_contact_shadow(context, x, base)
    outline = _build_glass(x, base=base, mouth=mouth, bottom=COUNTER_Y, top=top)
    fill_polygon(context, outline, WHITE, alpha=0.6)
    stroke_line(context, [*outline, outline[0]], "#8fa3bd", width=4, alpha=0.5)
    bottom, surface = COUNTER_Y + 30, top - 26
    inside = _build_glass(
        x, base=base - GLASS_THICKNESS, mouth=mouth - GLASS_THICKNESS, bottom=bottom, top=surface
    )
    return Region(
        Point(x, (bottom + surface) / 2),
        (base + mouth) / 2 - GLASS_THICKNESS,
        (surface - bottom) / 2,
        RECTANGLE_EXPONENT,
        inside,
    )


def draw_reflection(context: Context, region: Region) -> None:
    """Draw the highlight on the front of a glass, over its contents."""
    streak = [region.to_point(Point(-0.68, -0.72)), region.to_point(Point(-0.8, 0.66))]
    stroke_line(context, streak, WHITE, width=18, alpha=0.35)


def draw_tall_glass(context: Context, random: Random) -> list[Region]:
    region = _draw_glass(context, 0, base=140, mouth=185, top=270)
    start, end = Point(50, 200), Point(140, 410)
    stroke_line(context, [start, end], WHITE, width=26)
    stripe_color = random.choice(("#2563eb", "#e8557a", "#14b8a6"))
    for index in range(1, 7):
        center = start.interpolate(end, index / 7)
        stroke_line(context, [center + Point(-9, -2), center + Point(9, 2)], stripe_color, width=10)
    return [region]


def draw_tumblers(context: Context, _random: Random) -> list[Region]:
    return [_draw_glass(context, x, base=135, mouth=170, top=top) for x, top in ((-190, 190), (190, 110))]


def draw_jar(context: Context, _random: Random) -> list[Region]:
    region = _draw_glass(context, 0, base=215, mouth=215, top=220)
    stroke_line(context, to_points((90, 150), (215, 390)), "#d9b56f", width=28)
    for y in (214, 194):
        stroke_line(context, to_points((-221, y), (221, y)), "#dbe4ef", width=15)
    return [region]


def draw_mug(context: Context, _random: Random) -> list[Region]:
    handle = parse_path("M205,70 C390,100 380,-190 185,-170")
    stroke_line(context, handle, "#aab9cd", width=44)
    stroke_line(context, handle, "#f4f7fb", width=36)
    for x in (-80, 10, 100):
        steam = parse_path(f"M{x},200 C{x - 50},260 {x + 50},300 {x},370")
        stroke_line(context, steam, WHITE, width=14, alpha=0.7)
    return [_draw_glass(context, 0, base=180, mouth=220, top=160)]


def _draw_serving_plate(context: Context) -> None:
    _draw_contact_shadow(context, 0, 300)
    fill_polygon(context, build_ellipse(Point(0, COUNTER_Y + 22), 380, 72), "#dfe5ee")
    fill_polygon(context, build_ellipse(Point(0, COUNTER_Y + 34), 384, 70), WHITE)


def draw_counter(context: Context, _random: Random) -> list[Region]:
    _draw_serving_plate(context)
    return [Region(Point(0, -45), 330, 290)]


def draw_pancake_stack(context: Context, random: Random) -> list[Region]:
    _draw_serving_plate(context)
    levels = range(-215, 130, 66)
    for y in levels:
        center = Point(random.uniform(-14, 14), y)
        fill_polygon(context, Region(center, 280, 78, exponent=2.8).build_outline(), "#c98a3c")
        fill_polygon(context, Region(center + Point(0, 9), 282, 72, exponent=2.8).build_outline(), "#f7dc9c")
        fill_polygon(context, build_ellipse(center + Point(0, 30), 268, 62), "#dd9f4a")
    top = Point(0, levels[-1] + 34)
    for x, length in ((-120, 150), (-20, 250), (110, 110)):
        stroke_line(context, [top + Point(x, -20), top + Point(x, -length)], SAUCE_COLORS["amber"], width=30)
    return [Region(top, 215, 56)]
