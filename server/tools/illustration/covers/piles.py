"""Arrangements of loose pieces."""

import math
from collections.abc import Sequence
from itertools import cycle
from random import Random

from tools.illustration.covers.artwork import PIECES, SAUCE_COLORS
from tools.illustration.covers.artwork.shapes import (
    Piece,
    darken_color,
)
from tools.illustration.covers.description import Step
from tools.illustration.covers.pieces import draw_piece
from tools.illustration.covers.region import RECTANGLE_EXPONENT, Region
from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import (
    sample_spline,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    use_mask,
)
from tools.illustration.graphics.point import Point

# The combined area of a heap's pieces, as a multiple of the heap's area.
HEAP_DENSITY = 2.1
# Pieces at least this many times as long as they are wide are fanned rather than heaped.
FAN_ASPECT = 2.2
FAN_MIN_RADIUS = 64


def get_pieces(step: Step) -> list[Piece]:
    return [PIECES[name] for name in step.names]


def draw_loose_pieces(
    context: Context, random: Random, pieces: Sequence[Piece], centers: Sequence[Point], *, scale: float = 1
) -> None:
    for piece, center in zip(cycle(pieces), centers):
        draw_piece(
            context, piece, center, angle=random.uniform(0, 360), scale=scale * random.uniform(0.88, 1.1)
        )


def calculate_heap_spacing(pieces: Sequence[Piece]) -> float:
    mean_area = sum(math.pi * piece.half_size.x * piece.half_size.y for piece in pieces) / len(pieces)
    return math.sqrt(mean_area / HEAP_DENSITY)


def draw_heap(context: Context, random: Random, region: Region, step: Step) -> None:
    pieces = get_pieces(step)
    radius = max(piece.radius for piece in pieces)
    base = region.wall or region.inset(radius * 0.9).build_blob(random)
    fill_polygon(context, base, darken_color(pieces[0].color, 0.16))
    centers = region.inset(radius * 0.6).sample_dense_points(random, calculate_heap_spacing(pieces))
    draw_loose_pieces(context, random, pieces, centers)


def draw_scatter(context: Context, random: Random, region: Region, step: Step) -> None:
    pieces = get_pieces(step)
    area = region.inset(max(piece.radius for piece in pieces))
    centers = area.sample_spaced_points(random, step.count)
    draw_loose_pieces(context, random, pieces, centers, scale=1.22)


def draw_sprinkle(context: Context, random: Random, region: Region, step: Step) -> None:
    pieces = get_pieces(step)
    area = region.select("inner")
    count = round(area.area / (pieces[0].radius * 520)) + 6
    draw_loose_pieces(context, random, pieces, [area.sample_point(random) for _ in range(count)])


def draw_sectors(context: Context, random: Random, region: Region, step: Step) -> None:
    """Give each piece its own sector, as in a grain bowl."""
    pieces = get_pieces(step)
    sector_angle = 360 / len(pieces)
    start_angle = random.uniform(0, 360)
    for index, piece in sorted(enumerate(pieces), key=lambda item: item[1].radius):
        angle = start_angle + sector_angle * index
        if piece.radius >= FAN_MIN_RADIUS and piece.half_size.x > FAN_ASPECT * piece.half_size.y:
            for offset in range(3, -4, -1):
                center = region.get_edge_point(angle + offset * sector_angle / 9, 0.66)
                draw_piece(context, piece, center, angle=angle + offset * 6)
            continue
        points = region.inset(piece.radius * 0.7).sample_dense_points(random, calculate_heap_spacing([piece]))
        offsets = [(point, (point - region.center).rotate(-angle)) for point in points]
        centers = [
            point
            for point, offset in offsets
            if offset.length > 110 and abs(offset.angle) < sector_angle * 0.42
        ]
        draw_loose_pieces(context, random, [piece], centers)


def draw_stripes(context: Context, random: Random, region: Region, step: Step) -> None:
    pieces = get_pieces(step)
    for index, piece in enumerate(pieces):
        x = 1.56 * (index + 0.5) / len(pieces) - 0.78
        half_height = region.half_height * math.sqrt(1 - x * x) - piece.radius
        stripe = Region(
            region.to_point(Point(x, 0)), max(20, 62 - piece.radius), half_height, RECTANGLE_EXPONENT
        )
        count = round(half_height * 190 / piece.radius**2)
        draw_loose_pieces(context, random, [piece], stripe.sample_spaced_points(random, count))


def draw_arc(context: Context, random: Random, region: Region, step: Step) -> None:
    """Lay toppings in concentric bands along one side of a bowl."""
    distance = region.half_width - 14
    for piece in get_pieces(step):
        band_width = max(piece.half_size.y * 1.7, 58)
        distance -= band_width / 2
        count = round(distance * band_width * 0.8 / max(piece.half_size.x * piece.half_size.y, 250))
        jitter = max(0, band_width / 2 - piece.radius * 0.7)
        for index in range(count):
            angle = -68 + 136 * (index + 0.5) / count
            center = region.center + Point.from_angle(angle, distance + random.uniform(-jitter, jitter))
            draw_piece(context, piece, center, angle=angle + 180 + random.uniform(-jitter, jitter) * 5)
        distance -= band_width / 2


def draw_spiral(context: Context, _random: Random, region: Region, step: Step) -> None:
    """Overlap alternating slices in concentric rings."""
    pieces = cycle(get_pieces(step))
    for ratio, count in ((0.78, 27), (0.42, 15), (0.08, 3)):
        for index in range(count):
            angle = 360 * index / count
            draw_piece(context, next(pieces), region.get_edge_point(angle, ratio), angle=angle)


def draw_layers(context: Context, random: Random, region: Region, step: Step) -> None:
    """Fill a glass, seen from the side, with bands of sauces or pieces from the bottom up."""
    band_height = 2 * region.half_height / len(step.names)
    left, right = region.center.x - 2 * region.half_width, region.center.x + 2 * region.half_width
    with use_mask(context, [region.wall or region.build_outline()], WHITE):
        for index, name in reversed(list(enumerate(step.names))):
            bottom = region.center.y - region.half_height + index * band_height
            top = bottom + band_height + (40 if index == len(step.names) - 1 else 0)
            surface = [
                Point(left + (right - left) * step_index / 9, top + random.uniform(-11, 11))
                for step_index in range(10)
            ]
            band = [*sample_spline(surface), Point(right, bottom - 60), Point(left, bottom - 60)]
            if name in SAUCE_COLORS:
                fill_polygon(context, band, SAUCE_COLORS[name])
                continue
            piece = PIECES[name]
            area = Region(
                Point(region.center.x, (bottom + top) / 2),
                region.half_width * 1.4,
                band_height / 2 + 40,
                RECTANGLE_EXPONENT,
            )
            with use_mask(context, [band], darken_color(piece.color, 0.08)):
                draw_loose_pieces(
                    context, random, [piece], area.sample_dense_points(random, piece.radius * 1.4)
                )


def draw_garnish(context: Context, _random: Random, region: Region, step: Step) -> None:
    """Set one piece on the rim of a glass."""
    draw_piece(context, PIECES[step.names[0]], region.to_point(Point(-1, 1.08)), angle=110, scale=1.45)
