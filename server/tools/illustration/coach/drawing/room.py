"""The static background, in world coordinates. Props are scaled to the camera."""

from tools.illustration.coach.drawing.furniture import draw_plant, draw_shelf, draw_window
from tools.illustration.coach.drawing.theme import SHADOW_COLOR, Theme
from tools.illustration.coach.rig.camera import Camera
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import build_rectangle, to_points, transform_points
from tools.illustration.graphics.painting import (
    Context,
    fill_gradient,
    fill_polygon,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

EXTENT = 300
HORIZON_Y = 27.0
PROP_HEIGHT = 185
PROP_OFFSET_RATIO = 0.36
MAX_MAT_HALF_LENGTH = 108
ALCOVE = parse_path("M-40,0 H40 V108 C40,161 -40,161 -40,108")
SUNLIGHT = (parse_path("M-34,23 H-4 L-68,-32 H-110"), parse_path("M0,23 H30 L-20,-32 H-62"))


def _draw_floor(context: Context, theme: Theme, window_x: float) -> None:
    floor = build_rectangle(left=-EXTENT, bottom=-EXTENT, right=EXTENT, top=HORIZON_Y)
    horizon, foreground = Point(0, HORIZON_Y), Point(0, -32)
    with use_mask(context, [floor], theme.floor):
        lit_color = mix_colors(theme.floor, WHITE, 0.4)
        fill_gradient(
            context, floor, start=horizon, end=foreground, start_color=theme.floor, end_color=lit_color
        )
        for x in range(-EXTENT, EXTENT + 1, 20):
            stroke_line(context, to_points((x, HORIZON_Y), (x * 2.1, -80)), "#a07c55", width=0.3, alpha=0.15)
        for patch in SUNLIGHT:
            fill_gradient(
                context,
                transform_points(patch, Point(window_x, 0)),
                start=horizon,
                end=foreground,
                start_color=WHITE,
                end_color=WHITE,
                start_alpha=0.45,
                end_alpha=0,
            )
        fill_gradient(
            context,
            floor,
            start=horizon,
            end=horizon - Point(0, 4),
            start_color=SHADOW_COLOR,
            end_color=SHADOW_COLOR,
            start_alpha=0.08,
            end_alpha=0,
        )
    fill_polygon(
        context, build_rectangle(left=-EXTENT, bottom=HORIZON_Y, right=EXTENT, top=HORIZON_Y + 5), WHITE
    )


def _draw_mat(context: Context, theme: Theme, *, left: float, right: float) -> None:
    outline = to_points((left, -9), (right, -9), (right - 9, 11), (left + 9, 11), (left, -9))
    stroke_line(context, transform_points(outline, Point(0, -2.2)), SHADOW_COLOR, width=3, alpha=0.08)
    edge_color = mix_colors(theme.mat, SHADOW_COLOR, 0.2)
    stroke_line(context, transform_points(outline, Point(0, -1.2)), edge_color, width=3)
    stroke_line(context, outline, theme.mat, width=3)
    fill_polygon(context, outline, theme.mat)


def _draw_exercise_wall(context: Context, theme: Theme, wall_x: float) -> None:
    """Draw the wall that she leans on, whose contact plane is x = `wall_x`."""
    with use_transform(context, Point(wall_x, 0), is_mirrored=wall_x < 0):
        fill_polygon(
            context, parse_path("M-5,16 L4,-14 V300 H-5"), mix_colors(theme.wall_accent, theme.accent, 0.2)
        )
        fill_polygon(context, parse_path("M-5,16 L4,-14 V-7 L-5,22"), "#e6ebf3")
        fill_polygon(
            context, build_rectangle(left=4, bottom=-15, right=EXTENT, top=0), SHADOW_COLOR, alpha=0.06
        )
        fill_polygon(
            context, build_rectangle(left=4, bottom=-14, right=EXTENT, top=EXTENT), theme.wall_accent
        )
        fill_polygon(context, build_rectangle(left=4, bottom=-14, right=EXTENT, top=-7), WHITE)


def _draw_alcove(context: Context, theme: Theme) -> None:
    fill_polygon(
        context, transform_points(ALCOVE, Point(0, 6)), mix_colors(theme.wall, theme.wall_accent, 0.7)
    )
    with use_transform(context, Point(0, 100), scale=0.9):
        draw_shelf(context, theme)
    with use_transform(context, Point(-14, -7), scale=0.82):
        draw_plant(context, theme)


def draw_room(context: Context, camera: Camera, theme: Theme, *, wall_x: float | None) -> None:
    top = camera.bottom + camera.height
    prop_scale = min((top - HORIZON_Y) / PROP_HEIGHT * 1.1, camera.width / 330)
    window_side = -1 if wall_x is not None and wall_x > 0 else 1
    window_x = window_side * camera.width * PROP_OFFSET_RATIO
    with use_transform(context, Point(camera.center_x, 0)):
        fill_polygon(context, build_rectangle(left=-EXTENT, bottom=0, right=EXTENT, top=EXTENT), theme.wall)
        _draw_floor(context, theme, window_x)
        with use_transform(context, Point(window_x, HORIZON_Y + 28 * prop_scale), scale=prop_scale * 0.95):
            draw_window(context, theme)
        if wall_x is None:
            with use_transform(context, Point(-window_x, HORIZON_Y), scale=prop_scale):
                _draw_alcove(context, theme)
    mat_half_length = min(MAX_MAT_HALF_LENGTH, camera.width / 2 - 6)
    _draw_mat(context, theme, left=camera.center_x - mat_half_length, right=camera.center_x + mat_half_length)
    if wall_x is not None:
        _draw_exercise_wall(context, theme, wall_x)
        visible_wall_width = camera.width / 2 - abs(wall_x - camera.center_x)
        if visible_wall_width > 70 * prop_scale:
            shelf_x = wall_x - window_side * (visible_wall_width / 2 + 2)
            with use_transform(context, Point(shelf_x, top * 0.6), scale=prop_scale):
                draw_shelf(context, theme)
