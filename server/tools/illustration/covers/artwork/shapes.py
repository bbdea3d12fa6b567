"""The model of a drawable piece of food, and the shapes that pieces are built from.

Artwork coordinates span about -10 to 10, with the piece's long axis along x.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from random import Random

from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import (
    Polygon,
    build_ellipse,
    build_ribbon,
    sample_spline,
    to_points,
    transform_points,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import ORIGIN, Point

ARTWORK_RADIUS = 10
SHADE_COLOR = "#4a2410"

CUBE = "M-8,-5 Q-8,-8 -5,-8 L5.5,-7.5 Q8,-7.5 8,-5 L7.5,5.5 Q7.5,8 5,8 L-5,7.5 Q-7.5,7.5 -7.5,5Z"
CHUNK = "M-9,-3 Q-9,-7 -4,-7.5 L5,-7 Q10,-6 9.5,0 Q10,6 4,7.5 L-3,7 Q-10,7 -9,-3Z"
SEED = "M-9,0 C-9,7 3,7 11,0 C3,-7 -9,-7 -9,0Z"
BEAN = "M-10,0 C-10,8 10,8 10,0 C10,-7 3,-4 0,-4 C-3,-4 -10,-7 -10,0Z"
CRESCENT = "M-10,-2.5 C-7,6.5 7,6.5 10,-2.5 C5,-1.5 -5,-1.5 -10,-2.5Z"
LEAF = "M-9,0 C-8,8 4,7.5 11,0 C4,-7.5 -8,-8 -9,0Z"


@dataclass(frozen=True)
class Layer:
    polygons: Sequence[Polygon]
    color: str
    alpha: float = 1


@dataclass(frozen=True, eq=False)
class Piece:
    """One piece of food. The first layer is its silhouette, which clips the other layers."""

    # In cover pixels.
    radius: float
    layers: Sequence[Layer]
    # Strength of the edge shading: 0 is a flat slice, 1 a sphere.
    roundness: float = 0.3
    # Half the width and height of the area that holds toppings, in artwork units.
    topping_size: tuple[float, float] = (7, 4)
    # Drawn over the toppings, such as the fold of a wrap.
    overlay: "Piece | None" = None

    @property
    def color(self) -> str:
        return self.layers[0].color

    @cached_property
    def half_size(self) -> Point:
        """Half the width and height of the silhouette, in cover pixels."""
        points = [point for polygon in self.layers[0].polygons for point in polygon]
        extent = Point(max(abs(point.x) for point in points), max(abs(point.y) for point in points))
        return extent * (self.radius / ARTWORK_RADIUS)


def lighten_color(color: str, ratio: float) -> str:
    return mix_colors(color, WHITE, ratio)


def darken_color(color: str, ratio: float) -> str:
    return mix_colors(color, SHADE_COLOR, ratio)


def fill_path(path_data: str, color: str, *, scale: float = 1, alpha: float = 1) -> Layer:
    return Layer([transform_points(parse_path(path_data), scale=scale)], color, alpha)


def fill_disc(radius: float, color: str, *, x: float = 0, y: float = 0) -> Layer:
    return Layer([build_ellipse(Point(x, y), radius)], color)


def fill_oval(radius_x: float, radius_y: float, color: str, *, x: float = 0, y: float = 0) -> Layer:
    return Layer([build_ellipse(Point(x, y), radius_x, radius_y)], color)


def fill_box(half_width: float, half_height: float, color: str, *, corner: float = 1.2) -> Layer:
    corner_centers = to_points((1, 1), (-1, 1), (-1, -1), (1, -1))
    outline = [
        Point(sign.x * (half_width - corner), sign.y * (half_height - corner))
        + Point.from_angle(90 * quadrant + angle, corner)
        for quadrant, sign in enumerate(corner_centers)
        for angle in range(0, 91, 15)
    ]
    return Layer([outline], color)


def fill_lobes(count: int, outer: float, inner: float, color: str, *, aspect: float = 1) -> Layer:
    """Fill a wavy disc whose height is `aspect` times its width."""
    tips = [
        Point.from_angle(180 * index / count, inner if index % 2 else outer) for index in range(2 * count)
    ]
    outline = [Point(point.x, point.y * aspect) for point in sample_spline(tips, is_closed=True)]
    return Layer([outline], color)


def fill_petals(count: int, distance: float, size: tuple[float, float], color: str) -> Layer:
    """Fill `count` ellipses that point away from the origin."""
    angles = [360 * index / count for index in range(count)]
    petals = [build_ellipse(Point.from_angle(angle, distance), *size, angle=angle) for angle in angles]
    return Layer(petals, color)


def fill_segments(count: int, inner: float, outer: float, color: str) -> Layer:
    """Fill the segments of a cut fruit."""
    half_angle = 144 / count
    corners = ((inner, 0), (outer * 0.86, -1), (outer, -0.55), (outer, 0.55), (outer * 0.86, 1))
    segment = [Point.from_angle(side * half_angle, radius) for radius, side in corners]
    outline = sample_spline(segment, is_closed=True)
    return Layer([transform_points(outline, angle=360 * index / count) for index in range(count)], color)


def fill_speckles(count: int, size: float, color: str, *, alpha: float = 0.8) -> Layer:
    random = Random(f"{count} {color}")
    centers = [Point(random.uniform(-9, 9), random.uniform(-9, 9)) for _ in range(count)]
    speckles = [
        build_ellipse(center, size * random.uniform(0.6, 1.4), size * 0.7, angle=random.uniform(0, 180))
        for center in centers
    ]
    return Layer(speckles, color, alpha)


def stroke_paths(paths: Iterable[str], half_width: float, color: str, *, alpha: float = 1) -> Layer:
    centerlines = [parse_path(path_data) for path_data in paths]
    return Layer([build_ribbon(line, [half_width] * len(line)) for line in centerlines], color, alpha)


def stroke_stripes(count: int, slant: float, half_width: float, color: str, *, alpha: float = 0.7) -> Layer:
    """Stroke `count` bowed lines across the piece, such as grill marks or flakes."""
    positions = [-9 + 18 * (index + 0.5) / count for index in range(count)]
    paths = [f"M{x - slant},-10 Q{x + 1.5},0 {x + slant},10" for x in positions]
    return stroke_paths(paths, half_width, color, alpha=alpha)


def create_cube(radius: float, color: str, *details: Layer) -> Piece:
    face = fill_path(CUBE, lighten_color(color, 0.18), scale=0.72)
    return Piece(radius, (fill_path(CUBE, color), face, *details), roundness=0.5)


def create_chunk(radius: float, crust: str, flesh: str, *details: Layer) -> Piece:
    return Piece(radius, (fill_path(CHUNK, crust), fill_path(CHUNK, flesh, scale=0.76), *details), 0.5)


def create_slice(radius: float, skin: str, flesh: str, *details: Layer) -> Piece:
    return Piece(radius, (fill_disc(10, skin), fill_disc(9, flesh), *details), 0.12, topping_size=(6, 6))


def create_ball(radius: float, color: str, *details: Layer, aspect: float = 1) -> Piece:
    return Piece(radius, (fill_oval(10, 10 * aspect, color), *details), roundness=1)


def create_grain(radius: float, color: str, aspect: float) -> Piece:
    return Piece(radius, (fill_oval(10, 10 * aspect, color),), roundness=0.3)


def create_strip(radius: float, color: str, half_width: float, *, bend: float = 3) -> Piece:
    path = f"M-10,{-bend / 2} Q0,{bend * 1.5} 10,{-bend / 2}"
    highlight = stroke_paths([path], half_width * 0.3, lighten_color(color, 0.3))
    return Piece(radius, (stroke_paths([path], half_width, color), highlight), roundness=0.1)


def create_wedge(radius: float, skin: str, flesh: str, *details: Layer) -> Piece:
    inside = Layer([transform_points(parse_path(CRESCENT), Point(0, -0.9))], flesh)
    return Piece(radius, (fill_path(CRESCENT, skin), inside, *details), roundness=0.1)


def create_leaf(radius: float, color: str, outline: Layer | None = None) -> Piece:
    veins = [
        f"M{x},0 Q{x + 2},{side * 2} {x + 4.4},{side * 3.3}" for x in (-6, -2.6, 0.8) for side in (1, -1)
    ]
    layers = (
        outline or fill_path(LEAF, color),
        fill_path("M-12,0 H12 V-11 H-12Z", "#14532d", alpha=0.16),
        stroke_paths(["M-9,0 L9,0"], 0.24, "#e3f5c0", alpha=0.7),
        stroke_paths(veins, 0.12, "#e3f5c0", alpha=0.45),
    )
    return Piece(radius, layers, roundness=0.2)


def create_sprig(radius: float, color: str, leaf_size: tuple[float, float]) -> Piece:
    leaves = [
        build_ellipse(Point(x, 0) + Point.from_angle(angle, leaf_size[0]), *leaf_size, angle=angle)
        for x in range(-7, 8, 2)
        for angle in (38 - x, x - 38)
    ]
    stem = build_ellipse(ORIGIN, 10, 0.3)
    return Piece(radius, (Layer([stem, *leaves], color),), roundness=0.05)
