"""Arrangements of large pieces, which are scaled to fit and can carry toppings."""

import math
from itertools import cycle
from random import Random

from tools.illustration.covers.artwork import PIECES, SAUCE_COLORS
from tools.illustration.covers.artwork.shapes import (
    ARTWORK_RADIUS,
    Piece,
)
from tools.illustration.covers.description import Step
from tools.illustration.covers.pieces import draw_piece
from tools.illustration.covers.piles import draw_loose_pieces, get_pieces
from tools.illustration.covers.region import Region
from tools.illustration.covers.sauces import draw_fill
from tools.illustration.graphics.painting import (
    Context,
    stroke_line,
    use_transform,
)
from tools.illustration.graphics.point import ORIGIN, Point

MAX_SCALE = 1.25
SEASONING_MAX_RADIUS = 10
GARNISH_MAX_RADIUS = 20
LARGE_TOPPING_MIN_RADIUS = 50


def _get_topping_coverage(piece: Piece, *, is_first: bool) -> float:
    """Return the share of the topping area that `piece` covers."""
    if piece.radius <= SEASONING_MAX_RADIUS:
        return 0.018
    if not is_first:
        return 0.26 if piece.radius > GARNISH_MAX_RADIUS else 0.11
    return 0.3 if piece.radius >= LARGE_TOPPING_MIN_RADIUS else 1.1


def _draw_toppings(context: Context, random: Random, area: Region, names: tuple[str, ...]) -> None:
    for name in names:
        if name in SAUCE_COLORS:
            draw_fill(context, random, area, Step("fill", (name,)))
    for index, piece in enumerate(PIECES[name] for name in names if name in PIECES):
        scale = min(1.2, 0.8 * min(area.half_width, area.half_height) / piece.radius)
        piece_area = math.pi * piece.half_size.x * max(piece.half_size.y, piece.radius / 2) * scale**2
        count = max(1, round(area.area * _get_topping_coverage(piece, is_first=index == 0) / piece_area))
        centers = (
            [area.center]
            if count == 1
            else area.inset(piece.radius * scale * 0.65).sample_spaced_points(random, count)
        )
        draw_loose_pieces(context, random, [piece], centers, scale=scale)


def _draw_portion(
    context: Context, random: Random, piece: Piece, step: Step, center: Point, *, angle: float, scale: float
) -> None:
    draw_piece(context, piece, center, angle=angle, scale=scale)
    half_width, half_height = (size * piece.radius / ARTWORK_RADIUS * scale for size in piece.topping_size)
    with use_transform(context, center, angle=angle):
        _draw_toppings(context, random, Region(ORIGIN, half_width, half_height, exponent=2.6), step.toppings)
    if piece.overlay is not None:
        draw_piece(context, piece.overlay, center, angle=angle, scale=scale)


def draw_row(context: Context, random: Random, region: Region, step: Step) -> None:
    """Lay pieces side by side, in whichever direction lets them be larger."""
    piece = PIECES[step.names[0]]
    pitch = piece.half_size.y * (2.05 if step.toppings else 1.8)
    half_span = piece.half_size.y + pitch * (step.count - 1) / 2
    # A row's corners would leave an ellipse of the same size.
    margin = 0.92 if region.is_elliptical and step.count > 1 else 1
    scales_by_angle = {
        0: min(
            MAX_SCALE, margin * region.half_width / piece.half_size.x, margin * region.half_height / half_span
        ),
        90: min(
            MAX_SCALE, margin * region.half_height / piece.half_size.x, margin * region.half_width / half_span
        ),
    }
    angle, scale = max(scales_by_angle.items(), key=lambda item: item[1])
    tilt = random.uniform(-9, 9) if step.count > 1 else 0
    for index in range(step.count):
        offset = Point.from_angle(angle + 90, ((step.count - 1) / 2 - index) * pitch * scale)
        _draw_portion(
            context,
            random,
            piece,
            step,
            region.center + offset,
            angle=angle + tilt + random.uniform(-3, 3),
            scale=scale,
        )


def draw_ring(context: Context, random: Random, region: Region, step: Step) -> None:
    start_angle = random.uniform(0, 360)
    for index, piece in zip(range(step.count), cycle(get_pieces(step))):
        angle = start_angle + 360 * index / step.count
        ratio = 0.54 if step.count <= 5 else 0.67
        center = region.get_edge_point(angle, ratio)
        _draw_portion(context, random, piece, step, center, angle=angle, scale=1.1)


def draw_grid(context: Context, random: Random, region: Region, step: Step) -> None:
    piece = PIECES[step.names[0]]
    row_count = 2 if step.count <= 8 else 3
    column_count = step.count // row_count
    area = region.select("inner") if region.is_elliptical else region
    cell = Point(area.half_width / column_count, area.half_height / row_count)
    scale = min(
        1.4, (0.94 if step.toppings else 1.1) * min(cell.x / piece.half_size.x, cell.y / piece.half_size.y)
    )
    for index in range(step.count):
        row, column = divmod(index, column_count)
        center = area.to_point(Point((2 * column + 1) / column_count - 1, 1 - (2 * row + 1) / row_count))
        _draw_portion(context, random, piece, step, center, angle=random.uniform(-9, 9), scale=scale)


def draw_skewers(context: Context, random: Random, region: Region, step: Step) -> None:
    pieces = cycle(get_pieces(step))
    half_length = region.half_width * 0.74
    chunk_count = round(half_length / 32)
    for index in range(step.count):
        center = region.to_point(Point(0, 1.5 * (0.5 - (index + 0.5) / step.count)))
        axis = Point.from_angle(random.uniform(4, 11), half_length)
        stroke_line(context, [center - axis * 1.4, center + axis * 1.2], "#b98a4e", width=9)
        for chunk_index in range(chunk_count):
            position = center + axis * (2 * (chunk_index + 0.5) / chunk_count - 1)
            draw_piece(context, next(pieces), position, angle=90 + random.uniform(-12, 12), scale=1.22)
