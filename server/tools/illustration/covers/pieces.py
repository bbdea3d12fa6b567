"""Draw one piece, lit from the upper left whatever its rotation."""

import math
from collections.abc import Sequence
from functools import lru_cache

import cairo

from tools.illustration.covers.artwork.shapes import ARTWORK_RADIUS, SHADE_COLOR, Piece
from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import Polygon, transform_points
from tools.illustration.graphics.painting import (
    Context,
    fill_soft_ellipse,
    fill_union,
    shade_edge,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.point import Point

LIGHT_DIRECTION = Point(-0.6, 0.8)
SHADOW_COLOR = "#2b1a1f"
SHADOW_STEP_COUNT = 5
# Sprites are lit for multiples of this angle, and the remainder is applied when they are drawn.
SPRITE_ANGLE_STEP = 45
SPRITE_RESOLUTION = 1.25


def draw_drop_shadow(context: Context, polygons: Sequence[Polygon], *, height: float, alpha: float) -> None:
    """Approximate a blur by stacking translated copies of `polygons`."""
    for step in range(SHADOW_STEP_COUNT):
        offset = -LIGHT_DIRECTION * (height * (0.35 + 0.65 * step / SHADOW_STEP_COUNT))
        fill_union(context, polygons, SHADOW_COLOR, alpha=alpha / SHADOW_STEP_COUNT, offset=offset)


@lru_cache(maxsize=600)
def _render_sprite(piece: Piece, angle: int) -> cairo.ImageSurface:
    shadow_height = min(16, 1.5 + piece.radius * 0.14)
    half_size = math.ceil((piece.half_size.length + shadow_height + 2) * SPRITE_RESOLUTION)
    surface = cairo.ImageSurface(cairo.FORMAT_ARGB32, 2 * half_size, 2 * half_size)
    context = cairo.Context(surface)
    context.translate(half_size, half_size)
    context.scale(SPRITE_RESOLUTION, SPRITE_RESOLUTION)

    silhouette, *details = piece.layers
    scale = piece.radius / ARTWORK_RADIUS
    outline = [transform_points(polygon, angle=angle, scale=scale) for polygon in silhouette.polygons]
    draw_drop_shadow(context, outline, height=shadow_height, alpha=0.3)
    with use_mask(context, outline, silhouette.color):
        with use_transform(context, angle=angle, scale=scale):
            for layer in details:
                fill_union(context, layer.polygons, layer.color, alpha=layer.alpha)
        shade_offset = LIGHT_DIRECTION * (piece.radius * piece.roundness * 0.3)
        shade_edge(context, outline, SHADE_COLOR, offset=shade_offset, alpha=0.16)
        shade_edge(context, outline, WHITE, offset=-LIGHT_DIRECTION * 1.8, alpha=0.22)
        if piece.roundness > 0.8:
            size = piece.radius / 2
            fill_soft_ellipse(
                context, LIGHT_DIRECTION * (size * 0.8), WHITE, radius_x=size, radius_y=size, alpha=0.4
            )
    return surface


def draw_piece(context: Context, piece: Piece, center: Point, *, angle: float, scale: float = 1) -> None:
    sprite_angle = round(angle / SPRITE_ANGLE_STEP) * SPRITE_ANGLE_STEP
    sprite = _render_sprite(piece, sprite_angle % 360)
    with use_transform(context, center, angle=angle - sprite_angle, scale=scale / SPRITE_RESOLUTION):
        context.set_source_surface(sprite, -sprite.get_width() / 2, -sprite.get_height() / 2)
        context.get_source().set_filter(cairo.FILTER_BILINEAR)
        context.paint()
