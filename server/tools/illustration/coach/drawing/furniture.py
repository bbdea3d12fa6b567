"""The room's props. Each is drawn upward from the origin."""

from tools.illustration.coach.drawing.theme import SHADOW_COLOR, Theme
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import (
    build_ellipse,
    build_rectangle,
    build_symmetric_polygon,
    sample_spline,
    transform_points,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_gradient,
    fill_polygon,
    fill_soft_ellipse,
    fill_union,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

WINDOW_PANE = parse_path("M-33,0 H33 V92 C33,136 -33,136 -33,92 V0")
WINDOW_BARS = (parse_path("M0,0 V124"), parse_path("M-33,46 H33"), parse_path("M-33,92 H33"))
CLOUD = (
    build_ellipse(Point(-16, 76), 6, 4.8),
    build_ellipse(Point(-8, 79), 8, 6.4),
    build_ellipse(Point(1, 76), 6, 4.8),
)
FAR_TREES = (
    build_ellipse(Point(-26, 14), 20),
    build_ellipse(Point(2, 4), 18),
    build_ellipse(Point(27, 22), 19),
    build_ellipse(Point(33, 40), 12),
)
NEAR_TREES = (
    build_ellipse(Point(-30, 0), 15),
    build_ellipse(Point(-10, -4), 14),
    build_ellipse(Point(22, 2), 16),
)

LEAF = parse_path("M0,0 C3,7.5 14,8.5 24,0 C14,-7 4,-7 0,0")
LEAF_COLORS = ("#4f9c83", "#6db598", "#3f8a75")
# (stem tip, leaf angle, leaf scale)
LEAVES = (
    (Point(-13, 44), 168, 0.85),
    (Point(12, 47), 12, 0.9),
    (Point(-11, 60), 140, 1),
    (Point(11, 66), 42, 1.05),
    (Point(-4, 76), 112, 1),
    (Point(3, 82), 72, 0.9),
    (Point(-4, 47), 125, 0.8),
    (Point(4, 52), 58, 0.85),
)
POT = build_symmetric_polygon(parse_path("M0,26 H12.5 C13.5,14 12,0 7,0 H0"))
VASE = build_symmetric_polygon(parse_path("M0,13 H2 C1.4,9 7.5,5 3.4,0 H0"))
SPRIG_COLOR = "#9dc3ae"
SPRIG_LEAVES = (
    build_ellipse(Point(9.3, 0.9), 2.2, 1, angle=35),
    build_ellipse(Point(12.3, -0.9), 2.2, 1, angle=-35),
    build_ellipse(Point(16.6, 0), 2.2, 1),
)


def draw_window(context: Context, theme: Theme) -> None:
    with use_mask(context, [WINDOW_PANE], WHITE):
        fill_gradient(
            context,
            WINDOW_PANE,
            start=Point(0, 125),
            end=Point(0, 10),
            start_color="#c5defc",
            end_color="#f4f9ff",
        )
        fill_union(context, CLOUD, WHITE, alpha=0.8)
        fill_union(context, FAR_TREES, "#d5eadf")
        fill_union(context, NEAR_TREES, "#bcdfcf")
    stroke_line(
        context, transform_points(WINDOW_PANE, Point(-0.8, -0.8)), SHADOW_COLOR, width=3.2, alpha=0.05
    )
    stroke_line(context, WINDOW_PANE, WHITE, width=3)
    for bar in WINDOW_BARS:
        stroke_line(context, bar, WHITE, width=1.5)
    stroke_line(context, parse_path("M-38,-2.4 H38"), theme.wall_accent, width=3)
    stroke_line(context, parse_path("M-38,-1 H38"), WHITE, width=3)


def draw_plant(context: Context, theme: Theme) -> None:
    fill_soft_ellipse(context, Point(-3, 0), SHADOW_COLOR, radius_x=22, radius_y=4, alpha=0.2)
    for index, (tip, angle, scale) in enumerate(LEAVES):
        color = mix_colors(LEAF_COLORS[index % len(LEAF_COLORS)], theme.wall, 0.3)
        stem = sample_spline([Point(0, 20), Point(tip.x * 0.3, 12 + tip.y * 0.55), tip])
        stroke_line(context, stem, color, width=0.8)
        with use_transform(context, tip, angle=angle, scale=scale), use_mask(context, [LEAF], color):
            fill_polygon(context, build_rectangle(left=0, bottom=-9, right=25, top=0), "#134e4a", alpha=0.13)
            stroke_line(context, parse_path("M0,0 H20"), WHITE, width=0.35, alpha=0.45)
    with use_mask(context, [POT], WHITE):
        fill_gradient(
            context, POT, start=Point(-14, 0), end=Point(8, 0), start_color="#d5dce8", end_color=WHITE
        )
        fill_polygon(context, build_rectangle(left=-15, bottom=-1, right=15, top=8), "#d9b48f", alpha=0.65)


def draw_shelf(context: Context, theme: Theme) -> None:
    fill_polygon(context, build_rectangle(left=-22, bottom=0, right=1, top=29), SHADOW_COLOR, alpha=0.05)
    fill_polygon(context, build_rectangle(left=-21, bottom=0, right=2, top=30), WHITE)
    with use_mask(context, [build_rectangle(left=-18.5, bottom=3, right=-0.5, top=27.5)], theme.wall_accent):
        fill_polygon(context, build_ellipse(Point(-6, 20), 3.6), "#f9cf9b")
        fill_polygon(context, build_ellipse(Point(-15, 2), 12), theme.mat)
        fill_polygon(context, build_ellipse(Point(-2, 0), 10), mix_colors(theme.mat, theme.accent, 0.4))
    for angle in (72, 94, 112):
        with use_transform(context, Point(13, 10), angle=angle):
            stroke_line(context, parse_path("M0,0 H15"), SPRIG_COLOR, width=0.4)
            fill_union(context, SPRIG_LEAVES, SPRIG_COLOR)
    fill_union(context, [VASE], "#e8c5a8", offset=Point(13, 0))
    stroke_line(context, parse_path("M-27,-2.6 H23"), SHADOW_COLOR, width=2.2, alpha=0.05)
    stroke_line(context, parse_path("M-26,-1 H24"), "#dcc0a0", width=2.2)
