"""Arrangements of liquids, noodles and marks. Their names are keys of `SAUCE_COLORS`."""

import math
from itertools import takewhile
from random import Random

from tools.illustration.covers.artwork import SAUCE_COLORS
from tools.illustration.covers.artwork.shapes import (
    SHADE_COLOR,
    darken_color,
    lighten_color,
)
from tools.illustration.covers.description import Step
from tools.illustration.covers.pieces import LIGHT_DIRECTION, draw_drop_shadow
from tools.illustration.covers.region import Region
from tools.illustration.graphics.geometry import (
    build_ellipse,
    build_ribbon,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    fill_soft_ellipse,
    shade_edge,
    stroke_line,
    use_mask,
)
from tools.illustration.graphics.point import Point


def draw_fill(context: Context, random: Random, region: Region, step: Step) -> None:
    """Fill a vessel to its wall, or pour an irregular pool."""
    color = SAUCE_COLORS[step.names[0]]
    outline = region.wall or region.build_blob(random)
    if region.wall is None:
        draw_drop_shadow(context, [outline], height=7, alpha=0.2)
    with use_mask(context, [outline], color):
        fill_soft_ellipse(
            context,
            region.center,
            lighten_color(color, 0.2),
            radius_x=region.half_width,
            radius_y=region.half_height,
            alpha=0.7,
        )
        for center in region.sample_spaced_points(random, 16):
            size = region.half_height * random.uniform(0.1, 0.24)
            fill_soft_ellipse(
                context, center, darken_color(color, 0.2), radius_x=size, radius_y=size, alpha=0.2
            )
        if region.wall is not None:
            for depth in (5, 10, 15, 20):
                shade_edge(context, [outline], SHADE_COLOR, offset=-LIGHT_DIRECTION * depth, alpha=0.045)


def draw_swirl(context: Context, random: Random, region: Region, step: Step) -> None:
    point_count = 24
    start_angle = random.uniform(0, 360)
    center = region.to_point(Point(-0.14, 0))
    radius = region.half_height
    centerline = [
        center + Point.from_angle(start_angle + index * 36, radius * (0.04 + index * 0.026))
        for index in range(point_count)
    ]
    half_widths = [
        radius * 0.034 * math.sin(math.pi * index / (point_count - 1)) * (1 + 0.45 * math.sin(index * 0.9))
        for index in range(point_count)
    ]
    fill_polygon(context, build_ribbon(centerline, half_widths), SAUCE_COLORS[step.names[0]], alpha=0.78)


def draw_drizzle(context: Context, random: Random, region: Region, step: Step) -> None:
    positions = [-0.72 + 0.16 * index for index in range(10)]
    turns = [
        region.to_point(
            Point(x + 0.12 * (-1) ** index, (-1) ** index * math.sqrt(1 - x * x) * random.uniform(0.5, 0.7))
        )
        for index, x in enumerate(positions)
    ]
    line = build_ribbon(turns, [random.uniform(2.5, 6) for _ in turns])
    draw_drop_shadow(context, [line], height=3, alpha=0.15)
    fill_polygon(context, line, SAUCE_COLORS[step.names[0]], alpha=0.92)


def draw_browning(context: Context, random: Random, region: Region, step: Step) -> None:
    color = darken_color(SAUCE_COLORS[step.names[0]], 0.15)
    for center in region.inset(70).sample_spaced_points(random, 44):
        size = random.uniform(14, 46)
        fill_soft_ellipse(
            context, center, color, radius_x=size, radius_y=size * 0.75, alpha=0.55, solid_ratio=0.2
        )


def draw_cuts(context: Context, random: Random, region: Region, step: Step) -> None:
    start_angle = random.uniform(0, 360)
    for index in range(step.count):
        edge = region.get_edge_point(start_angle + 360 * index / step.count, 0.95)
        stroke_line(context, [region.center, edge], SHADE_COLOR, width=5, alpha=0.32)


def draw_dip(context: Context, random: Random, region: Region, step: Step) -> None:
    """Draw a small pot of sauce."""
    radius = min(region.half_width, region.half_height, 150) * 0.86
    pot = build_ellipse(region.center, radius)
    draw_drop_shadow(context, [pot], height=20, alpha=0.3)
    fill_polygon(context, pot, "#7fa6d9")
    fill_polygon(context, build_ellipse(region.center, radius - 7), "#dbe7f7")
    inside = Region(region.center, radius - 17, radius - 17, wall=build_ellipse(region.center, radius - 17))
    draw_fill(context, random, inside, step)
    draw_swirl(context, random, inside, Step("swirl", ("cream",)))


def draw_noodles(context: Context, random: Random, region: Region, step: Step) -> None:
    color = SAUCE_COLORS[step.names[0]]
    fill_polygon(context, region.inset(22).build_blob(random), darken_color(color, 0.3))
    bounds = region.inset(8)
    for center in region.sample_spaced_points(random, round(region.area / 3400)):
        radius, start_angle = random.uniform(45, 125), random.uniform(0, 360)
        # Parallel strands follow each other, as lifted noodles do.
        for strand_radius in (radius, radius + 13, radius + 26):
            arc = [
                center + Point.from_angle(start_angle + angle, strand_radius + angle / 9)
                for angle in range(0, 200, 6)
            ]
            strand = list(takewhile(bounds.contains, arc))
            if len(strand) > 7:
                stroke_line(context, strand, darken_color(color, 0.24), width=14)
                stroke_line(context, strand, color, width=10.5)
                stroke_line(context, strand, lighten_color(color, 0.3), width=3)
