"""Vessels seen from above. Each function draws one and returns the regions that hold food."""

from dataclasses import replace
from random import Random

from tools.illustration.covers.artwork.shapes import (
    SHADE_COLOR,
    darken_color,
    lighten_color,
)
from tools.illustration.covers.pieces import LIGHT_DIRECTION, SHADOW_COLOR, draw_drop_shadow
from tools.illustration.covers.region import RECTANGLE_EXPONENT, Region
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import (
    build_ellipse,
    build_rectangle,
    sample_spline,
    to_points,
    transform_points,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_gradient,
    fill_polygon,
    fill_union,
    shade_edge,
    stroke_line,
    use_mask,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import ORIGIN, Point

ENAMEL_COLORS = ("#3f6fc4", "#d9573b", "#2f8f83", "#e9a82e", "#7667bd", "#35507a")
GLAZE_COLORS = ("#4f79c2", "#3d9c8f", "#b3a8e3", "#a8d8cb", "#3f4a5c", "#35507a", "#a9c7e8", "#f3cdd1")
IRON_COLOR = "#343a46"
WOOD_COLOR = "#d6a56a"
RIM_WIDTH = 13


def _draw_body(
    context: Context,
    shape: Region,
    color: str,
    *,
    wall_width: float,
    height: float,
    floor_color: str | None = None,
) -> Region:
    """Draw the rim, wall and floor of `shape`, and return the floor."""
    draw_drop_shadow(context, [shape.inset(-3).build_outline()], height=height, alpha=0.2)
    lit_edge, shaded_edge = (
        shape.get_edge_point(LIGHT_DIRECTION.angle),
        shape.get_edge_point((-LIGHT_DIRECTION).angle),
    )
    fill_gradient(
        context,
        shape.build_outline(),
        start=lit_edge,
        end=shaded_edge,
        start_color=lighten_color(color, 0.35),
        end_color=mix_colors(color, "#94a3b8", 0.12),
    )
    inside_color = floor_color or color
    fill_gradient(
        context,
        shape.inset(RIM_WIDTH).build_outline(),
        start=lit_edge,
        end=shaded_edge,
        start_color=mix_colors(inside_color, "#475569", 0.2),
        end_color=inside_color,
    )
    floor = shape.inset(wall_width)
    fill_polygon(context, floor.build_outline(), mix_colors(inside_color, "#94a3b8", 0.05))
    return floor


def _add_wall(floor: Region) -> Region:
    return replace(floor, wall=floor.build_outline())


def _draw_rim_pattern(context: Context, random: Random, shape: Region, color: str) -> None:
    rim = shape.inset(27)
    pattern = random.choice(("none", "line", "dots", "dashes"))
    if pattern == "line":
        outline = rim.build_outline()
        stroke_line(context, [*outline, outline[0]], color, width=5, alpha=0.75)
    elif pattern == "dots":
        dots = [build_ellipse(rim.get_edge_point(angle), 5.5) for angle in range(0, 360, 6)]
        fill_union(context, dots, color, alpha=0.75)
    elif pattern == "dashes":
        for angle in range(0, 360, 4):
            stroke_line(
                context,
                [rim.get_edge_point(angle, 0.975), rim.get_edge_point(angle, 1.025)],
                color,
                width=4,
                alpha=0.6,
            )


def _draw_crockery(
    context: Context, random: Random, shape: Region, *, height: float, glaze_probability: float
) -> Region:
    glaze = random.choice(GLAZE_COLORS)
    is_glazed = random.random() < glaze_probability
    floor = _draw_body(context, shape, glaze if is_glazed else WHITE, wall_width=50, height=height)
    _draw_rim_pattern(context, random, shape, WHITE if is_glazed else glaze)
    return floor


def _draw_handle(context: Context, path_data: str, color: str, *, angle: float, width: float) -> None:
    line = transform_points(parse_path(path_data), angle=angle)
    stroke_line(context, transform_points(line, -LIGHT_DIRECTION * 16), SHADOW_COLOR, width=width, alpha=0.14)
    stroke_line(context, line, color, width=width)
    stroke_line(context, line, lighten_color(color, 0.2), width=width * 0.4)


def draw_plate(context: Context, random: Random) -> list[Region]:
    return [_draw_crockery(context, random, Region(ORIGIN, 395, 395), height=20, glaze_probability=0.3)]


def draw_platter(context: Context, random: Random) -> list[Region]:
    return [_draw_crockery(context, random, Region(ORIGIN, 490, 345), height=20, glaze_probability=0.45)]


def draw_bowl(context: Context, random: Random) -> list[Region]:
    return [
        _add_wall(_draw_crockery(context, random, Region(ORIGIN, 378, 378), height=40, glaze_probability=0.6))
    ]


def draw_skillet(context: Context, random: Random) -> list[Region]:
    angle = random.choice((24, 156, 204, 336))
    _draw_handle(context, "M360,0 L470,0", IRON_COLOR, angle=angle, width=58)
    _draw_handle(context, "M480,0 L760,0", random.choice((IRON_COLOR, "#b9803f")), angle=angle, width=78)
    return [_add_wall(_draw_body(context, Region(ORIGIN, 378, 378), IRON_COLOR, wall_width=42, height=30))]


def draw_pot(context: Context, random: Random) -> list[Region]:
    color = random.choice(ENAMEL_COLORS)
    for angle in (0, 180):
        _draw_handle(context, "M350,95 C470,105 470,-105 350,-95", color, angle=angle, width=32)
    return [
        _add_wall(
            _draw_body(
                context, Region(ORIGIN, 376, 376), color, wall_width=44, height=46, floor_color="#f7efdf"
            )
        )
    ]


def draw_baking_dish(context: Context, random: Random) -> list[Region]:
    color = random.choice(ENAMEL_COLORS)
    for angle in (0, 180):
        _draw_handle(context, "M420,100 C505,110 505,-110 420,-100", color, angle=angle, width=36)
    shape = Region(ORIGIN, 440, 325, exponent=6)
    return [_add_wall(_draw_body(context, shape, color, wall_width=38, height=34, floor_color="#fbf6ea"))]


def draw_tray(context: Context, _random: Random) -> list[Region]:
    floor = _draw_body(
        context, Region(ORIGIN, 475, 340, RECTANGLE_EXPONENT), "#8792a3", wall_width=30, height=18
    )
    paper = transform_points(build_rectangle(left=-432, bottom=-296, right=432, top=296), angle=1.2)
    fill_polygon(context, paper, "#f0e2c6")
    return [floor.inset(26)]


def draw_board(context: Context, random: Random) -> list[Region]:
    shape = Region(ORIGIN, 460, 325, RECTANGLE_EXPONENT)
    handle = Region(Point(-500, 0), 110, 52, exponent=4)
    outlines = [shape.build_outline(), handle.build_outline()]
    color = random.choice((WOOD_COLOR, "#b47c48", "#e3bd88"))
    draw_drop_shadow(context, outlines, height=22, alpha=0.26)
    with use_mask(context, outlines, color):
        for y in range(-320, 330, 24):
            grain = sample_spline([Point(x, y + random.uniform(-8, 8)) for x in range(-640, 641, 160)])
            stroke_line(context, grain, SHADE_COLOR, width=random.uniform(1, 4), alpha=0.08)
        fill_polygon(context, build_ellipse(Point(-560, 0), 17), darken_color(color, 0.45))
        shade_edge(context, outlines, SHADE_COLOR, offset=LIGHT_DIRECTION * 8, alpha=0.18)
    return [shape.inset(34)]


def draw_ramekins(context: Context, random: Random) -> list[Region]:
    color = random.choice((WHITE, *GLAZE_COLORS))
    centers = to_points((-205, 160), (205, 135), (-20, -195))
    return [
        _add_wall(_draw_body(context, Region(center, 192, 192), color, wall_width=30, height=34))
        for center in centers
    ]


def draw_cup(context: Context, random: Random) -> list[Region]:
    _draw_crockery(context, random, Region(ORIGIN, 385, 385), height=16, glaze_probability=0)
    color = random.choice(GLAZE_COLORS)
    _draw_handle(context, "M270,0 L385,0", color, angle=random.choice((-35, 215)), width=62)
    return [_add_wall(_draw_body(context, Region(ORIGIN, 290, 290), color, wall_width=32, height=48))]
