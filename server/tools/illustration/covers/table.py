"""The table under a vessel: backdrop, napkin, utensil and loose ingredients."""

from collections.abc import Sequence
from random import Random

from tools.illustration.covers.artwork import PIECES
from tools.illustration.covers.artwork.shapes import (
    lighten_color,
)
from tools.illustration.covers.pieces import draw_drop_shadow
from tools.illustration.covers.piles import draw_loose_pieces
from tools.illustration.covers.region import Region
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
    fill_union,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

HANDLE = "C5,92 6,40 7,0 C9,-100 18,-210 14,-236 C12,-248 6,-252 0,-252"
HALF_OUTLINES = {
    "spoon": f"M0,250 C50,250 62,140 16,104 {HANDLE}",
    "fork": f"M0,160 H4 L7,250 H12 L15,160 H23 L26,250 H31 C38,170 40,126 16,104 {HANDLE}",
}
SMALL_PROP_MAX_RADIUS = 32


def _stroke_grid(context: Context, spacing: int, *, width: float, alpha: float, has_columns: bool) -> None:
    for offset in range(-840, 841, spacing):
        stroke_line(context, to_points((-900, offset), (900, offset)), WHITE, width=width, alpha=alpha)
        if has_columns:
            stroke_line(context, to_points((offset, -900), (offset, 900)), WHITE, width=width, alpha=alpha)


def draw_backdrop(context: Context, random: Random, tint: str) -> None:
    table = build_rectangle(left=-900, bottom=-900, right=900, top=900)
    fill_gradient(
        context,
        table,
        start=Point(-600, 450),
        end=Point(600, -450),
        start_color=lighten_color(tint, 0.68),
        end_color=lighten_color(tint, 0.48),
    )
    pattern = random.choice(("plain", "planks", "tiles", "gingham", "dots", "runner"))
    with use_transform(context, angle=random.choice((0, 18, -24, 45))):
        if pattern == "planks":
            _stroke_grid(context, 150, width=5, alpha=0.45, has_columns=False)
        elif pattern == "tiles":
            _stroke_grid(context, 190, width=6, alpha=0.4, has_columns=True)
        elif pattern == "gingham":
            _stroke_grid(context, 120, width=60, alpha=0.22, has_columns=True)
        elif pattern == "dots":
            dots = [build_ellipse(Point(x, y), 8) for x in range(-810, 811, 90) for y in range(-810, 811, 90)]
            fill_union(context, dots, WHITE, alpha=0.45)
        elif pattern == "runner":
            fill_polygon(
                context, build_rectangle(left=-900, bottom=-250, right=900, top=250), WHITE, alpha=0.4
            )


def draw_napkin(context: Context, center: Point, tint: str, *, angle: float) -> None:
    napkin = transform_points(
        build_rectangle(left=-245, bottom=-380, right=245, top=330), center, angle=angle
    )
    draw_drop_shadow(context, [napkin], height=9, alpha=0.12)
    with use_mask(context, [napkin], "#fbfaf7"), use_transform(context, center, angle=angle):
        for y, width in ((275, 9), (292, 3), (258, 3)):
            stroke_line(context, to_points((-300, y), (300, y)), tint, width=width, alpha=0.6)


def draw_utensil(context: Context, name: str, center: Point, *, angle: float) -> None:
    if name == "chopsticks":
        for offset, tilt in ((-20, -2), (20, 2)):
            stick = transform_points(
                to_points((-4, 320), (4, 320), (10, -300), (-10, -300)),
                center + Point(offset, 0),
                angle=angle + tilt,
            )
            draw_drop_shadow(context, [stick], height=10, alpha=0.25)
            fill_polygon(context, stick, "#7d3f2a")
        return
    outline = transform_points(build_symmetric_polygon(parse_path(HALF_OUTLINES[name])), center, angle=angle)
    draw_drop_shadow(context, [outline], height=10, alpha=0.25)
    fill_gradient(
        context,
        outline,
        start=center + Point(-60, 230),
        end=center + Point(60, -250),
        start_color="#efd59c",
        end_color="#c79c52",
    )
    if name == "spoon":
        bowl_center = center + Point(0, 184).rotate(angle)
        fill_gradient(
            context,
            build_ellipse(bowl_center, 33, 55, angle=angle),
            start=bowl_center + Point(-45, 40),
            end=bowl_center + Point(45, -40),
            start_color="#c79c52",
            end_color="#fbeac2",
        )


def draw_props(context: Context, random: Random, names: Sequence[str], centers: Sequence[Point]) -> None:
    """Draw one large piece, or a few small ones, near each of `centers`."""
    for index, center in enumerate(centers):
        piece = PIECES[names[index % len(names)]]
        count = 3 if piece.radius <= SMALL_PROP_MAX_RADIUS else 1
        spread = 46 if count > 1 else 16
        draw_loose_pieces(
            context,
            random,
            [piece],
            Region(center, spread, spread).sample_spaced_points(random, count),
            scale=1.15,
        )
