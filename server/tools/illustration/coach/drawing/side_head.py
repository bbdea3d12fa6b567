"""The head in profile, in head coordinates."""

from tools.illustration.coach.drawing.eyes import Eye, draw_eye
from tools.illustration.coach.drawing.theme import BLUSH_COLOR, Theme
from tools.illustration.coach.rig.animation import Frame
from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import build_ellipse, to_points
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    fill_soft_ellipse,
    fill_union,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

FACE = parse_path(
    "M3,13 C7.2,12 8.9,9 9,5.8 C9,4.6 8.7,3.9 9,3 C9.4,1.8 10.4,0.7 10.6,-0.1 C10.7,-0.9 10,-1.2 9.3,-1.5"
    "C9.2,-2.1 9.6,-2.6 9.5,-3 L9.2,-3.5 C9.4,-4 9.1,-4.6 8.7,-5 C8.5,-5.5 8.7,-6.4 8.2,-7.1"
    "C7.6,-8 6.2,-7.9 5,-7.4 C2,-6.3 -0.4,-5 -1.6,-1.6 L-6,0 C-9,5 -6,13 3,13"
)
HAIR = parse_path(
    "M8.7,8.6 C9.8,11.6 6,15.2 0.6,15 C-5.6,14.8 -9.6,10.6 -9.4,5.4 C-9.3,1.6 -7,-1 -5,-3.2"
    "C-3.8,-2.4 -3,-1 -2.6,0.4 L-1.2,2.6 C-0.2,2.8 0.4,1.8 0.8,0.8 C1.4,2.2 1.9,3.6 2.4,5"
    "C4.6,5.8 7,7.2 8.7,8.6"
)
HAIR_HIGHLIGHTS = (
    parse_path("M7.4,10.6 C4,13.6 -1,13.6 -4.6,12 C-1,12.4 3.6,12.4 7.4,10.6"),
    parse_path("M4.6,7.6 C1,8 -2.6,9 -5.6,10.6 C-2.4,9.8 1,8.8 4.6,7.6"),
    parse_path("M-4.4,1.4 C-6.4,3.6 -7.2,6 -7.2,8.6 C-6.4,6 -5.8,3.8 -4.4,1.4"),
)
LIPS = parse_path("M6.8,-2.8 C7.8,-3.1 8.8,-2.5 10,-2.5 V-4.6 C8.4,-4.9 7.4,-4 6.8,-2.8")
TEETH = parse_path("M7.3,-3.1 C8,-3.3 9,-3.25 10,-3.25 V-3.65 C8.6,-3.75 7.9,-3.5 7.3,-3.1")
EYEBROW = parse_path("M4.2,4.8 C5.6,5.9 7.2,5.9 8.3,5.4 L8.2,4.95 C7,5.35 5.8,5.35 4.2,4.8")
EAR = build_ellipse(Point(-1.1, 1), 1.55, 2.3, angle=14)
EAR_FOLD = parse_path("M-0.6,2.1 C-1.8,2.7 -2.2,1 -1,0.1")
EARRING = build_ellipse(Point(-0.7, -1), 0.45)
EYE = Eye(
    upper_lid=to_points((8, 3.5), (7.3, 3.5), (6.3, 3.5), (5.2, 2.9), (4.5, 3.05)),
    lower_lid=to_points((7.8, 2.1), (7.2, 2.05), (6.3, 2.2), (5.2, 2.75), (4.6, 2.8)),
    iris_center=Point(7.05, 2.85),
    iris_radius_x=0.72,
    iris_radius_y=0.9,
)


def draw_side_head(context: Context, frame: Frame, theme: Theme) -> None:
    with use_transform(context, frame.skeleton.head, angle=frame.skeleton.head_rotation):
        with use_mask(context, [FACE], theme.skin):
            fill_union(context, [HAIR], theme.skin_shadow, alpha=0.35, offset=Point(0.3, -0.6))
            fill_soft_ellipse(context, Point(4.8, -0.8), BLUSH_COLOR, radius_x=3.4, radius_y=2.6, alpha=0.24)
            fill_polygon(context, LIPS, theme.lips)
            fill_polygon(context, TEETH, WHITE)
        draw_eye(context, EYE, openness=frame.eye_openness)
        fill_polygon(context, EYEBROW, theme.hair)
        fill_polygon(context, HAIR, theme.hair)
        fill_union(context, HAIR_HIGHLIGHTS, theme.hair_highlight)
        fill_polygon(context, EAR, theme.skin)
        stroke_line(context, EAR_FOLD, theme.skin_shadow, width=0.35, alpha=0.8)
        fill_polygon(context, EARRING, "#fff6dc")
