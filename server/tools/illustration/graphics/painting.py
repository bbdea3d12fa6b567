"""Cairo fill, stroke and shading primitives."""

import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import TypeAlias

import cairo
from PIL import Image

from tools.illustration.graphics.colors import parse_color
from tools.illustration.graphics.geometry import Polygon, orient_counterclockwise
from tools.illustration.graphics.point import ORIGIN, Point

Context: TypeAlias = "cairo.Context[cairo.ImageSurface]"

SOFT_EDGE_STEP_COUNT = 6


def trace_union(context: Context, polygons: Sequence[Polygon], *, offset: Point = ORIGIN) -> None:
    """Add `polygons` to the path with one winding direction, so that overlaps leave no holes."""
    for polygon in polygons:
        context.new_sub_path()
        for point in orient_counterclockwise(polygon):
            context.line_to(point.x + offset.x, point.y + offset.y)
        context.close_path()


def fill_union(
    context: Context, polygons: Sequence[Polygon], color: str, *, alpha: float = 1, offset: Point = ORIGIN
) -> None:
    trace_union(context, polygons, offset=offset)
    context.set_source_rgba(*parse_color(color), alpha)
    context.fill()


def fill_polygon(context: Context, polygon: Polygon, color: str, *, alpha: float = 1) -> None:
    fill_union(context, [polygon], color, alpha=alpha)


def fill_gradient(
    context: Context,
    polygon: Polygon,
    *,
    start: Point,
    end: Point,
    start_color: str,
    end_color: str,
    start_alpha: float = 1,
    end_alpha: float = 1,
) -> None:
    gradient = cairo.LinearGradient(start.x, start.y, end.x, end.y)
    gradient.add_color_stop_rgba(0, *parse_color(start_color), start_alpha)
    gradient.add_color_stop_rgba(1, *parse_color(end_color), end_alpha)
    trace_union(context, [polygon])
    context.set_source(gradient)
    context.fill()


def stroke_line(context: Context, points: Polygon, color: str, *, width: float, alpha: float = 1) -> None:
    context.new_path()
    for point in points:
        context.line_to(point.x, point.y)
    context.set_line_cap(cairo.LINE_CAP_ROUND)
    context.set_line_join(cairo.LINE_JOIN_ROUND)
    context.set_line_width(width)
    context.set_source_rgba(*parse_color(color), alpha)
    context.stroke()


def fill_soft_ellipse(
    context: Context,
    center: Point,
    color: str,
    *,
    radius_x: float,
    radius_y: float,
    alpha: float,
    solid_ratio: float = 0,
) -> None:
    """Fill an ellipse whose opacity falls from `alpha` at `solid_ratio` of the radius to 0 at the edge."""
    with use_transform(context, center):
        context.scale(radius_x, radius_y)
        gradient = cairo.RadialGradient(0, 0, solid_ratio, 0, 0, 1)
        for step in range(SOFT_EDGE_STEP_COUNT + 1):
            ratio = step / SOFT_EDGE_STEP_COUNT
            smoothstep = ratio * ratio * (3 - 2 * ratio)
            gradient.add_color_stop_rgba(ratio, *parse_color(color), alpha * (1 - smoothstep))
        context.set_source(gradient)
        context.arc(0, 0, 1, 0, math.tau)
        context.fill()


@contextmanager
def use_transform(
    context: Context, origin: Point = ORIGIN, *, angle: float = 0, scale: float = 1, is_mirrored: bool = False
) -> Iterator[None]:
    """Draw the block in a local frame at `origin`; `is_mirrored` negates local x."""
    context.save()
    context.translate(origin.x, origin.y)
    context.rotate(math.radians(angle))
    context.scale(-scale if is_mirrored else scale, scale)
    yield
    context.restore()


@contextmanager
def use_mask(context: Context, polygons: Sequence[Polygon], color: str) -> Iterator[None]:
    """Fill the union of `polygons` with `color` and restrict drawing in the block to that union."""
    context.save()
    trace_union(context, polygons)
    outline = context.copy_path()
    left, bottom, right, top = context.path_extents()
    context.new_path()
    # The clip limits the size of the group's intermediate surface.
    context.rectangle(left - 1, bottom - 1, right - left + 2, top - bottom + 2)
    context.clip()
    context.push_group()
    context.set_operator(cairo.OPERATOR_OVER)
    context.append_path(outline)
    context.set_source_rgb(*parse_color(color))
    context.fill()
    context.set_operator(cairo.OPERATOR_ATOP)
    yield
    context.pop_group_to_source()
    context.paint()
    context.restore()


def shade_edge(
    context: Context, polygons: Sequence[Polygon], color: str, *, offset: Point, alpha: float
) -> None:
    """Inside `use_mask`, tint the region that `polygons` translated by `offset` leave uncovered."""
    context.push_group()
    context.set_operator(cairo.OPERATOR_OVER)
    context.set_source_rgb(*parse_color(color))
    context.paint()
    context.set_operator(cairo.OPERATOR_DEST_OUT)
    fill_union(context, polygons, color, offset=offset)
    context.pop_group_to_source()
    context.paint_with_alpha(alpha)


def convert_to_image(surface: cairo.ImageSurface) -> Image.Image:
    """Convert an opaque 32-bit `surface` to a Pillow RGB image."""
    surface.flush()
    size = (surface.get_width(), surface.get_height())
    return Image.frombytes("RGB", size, bytes(surface.get_data()), "raw", "BGRX", surface.get_stride())
