"""The head from the front, in head coordinates."""

from tools.illustration.coach.drawing.eyes import Eye, draw_eye
from tools.illustration.coach.drawing.theme import BLUSH_COLOR, LIGHT_DIRECTION, Theme
from tools.illustration.coach.rig.animation import Frame
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import build_ellipse, build_symmetric_polygon, mirror_x, to_points
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    fill_soft_ellipse,
    fill_union,
    shade_edge,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

FACE = build_symmetric_polygon(
    parse_path("M0,13 C5,13 7.2,9.5 7.2,4.5 C7.2,1.4 6.9,-1.4 5.7,-3.7 C4.6,-5.7 2.2,-8 0,-8")
)
HAIR = parse_path(
    "M2.2,10.6 C0.4,8 -3.4,6.9 -5.9,5.4 C-6.6,4.2 -6.9,2.6 -7.1,1 C-7.6,2.4 -8.2,3.4 -8.4,5"
    "C-9.2,11 -5.6,15 0.2,14.9 C1.2,14.9 1.8,14.7 2.4,14.4 C6.6,14.4 9,10 8.3,5 C8.1,3.4 7.6,2.4 7.1,1"
    "C6.9,3 6.6,4.6 6,6 C4.8,7.2 3,8.6 2.2,10.6"
)
HAIR_HIGHLIGHTS = (
    parse_path("M1.4,12.8 C-2.4,13 -5.8,11 -7.2,7 C-5,10 -2.4,11.8 1.4,12.8"),
    parse_path("M1,10.9 C-1.2,9.4 -3.6,8.6 -5.8,6.8 C-3.6,8.1 -1,8.9 1,10.9"),
    parse_path("M3.4,12.4 C5.6,11.6 7,9.6 7.4,7 C6.3,9.2 5.2,10.9 3.4,12.4"),
)
LOOSE_STRAND = parse_path("M-5.6,6 C-7.4,3 -6,-1 -7.3,-4.6 C-6.9,-1 -8.4,3 -6.8,6.4")
EAR = build_ellipse(Point(7.2, 1.2), 1.15, 2.1, angle=-12)
EARRING = build_ellipse(Point(7.2, -0.6), 0.38)
EYEBROW = parse_path("M1.3,4.75 C2.8,5.25 4.3,5.5 5.7,4.7 C4.5,6 2.9,5.8 1.4,5.3")
EYELID_CREASE = parse_path("M2,3.6 Q3.5,4.6 5,3.6")
NOSE_SHADOW = parse_path(
    "M-0.9,3.6 C-0.3,2 -0.9,0.4 -1.3,-0.7 C-1.3,-1.6 0.6,-2 1.2,-1.1 C-0.9,-1.3 0.1,1.6 -0.9,3.6"
)
NOSTRILS = parse_path("M-1.1,-1 Q0,-1.9 1.1,-1")
LIPS = build_symmetric_polygon(parse_path("M0,-3 C0.7,-2.6 1.5,-3 2.6,-2.9 C2,-4.4 1.1,-5 0,-5"))
TEETH = build_symmetric_polygon(parse_path("M0,-3.45 Q1.1,-3.4 2.1,-3.15 Q1.3,-4.05 0,-4.05"))
EYE = Eye(
    upper_lid=to_points((1.7, 2.5), (2.6, 3.4), (3.8, 3.55), (4.95, 2.95), (5.6, 3.2)),
    lower_lid=to_points((1.7, 2.45), (2.6, 2.15), (3.8, 2.15), (4.95, 2.8), (5.5, 2.9)),
    iris_center=Point(3.2, 2.9),
    iris_radius_x=0.92,
    iris_radius_y=0.92,
)


def _draw_half_face(context: Context, frame: Frame, theme: Theme) -> None:
    fill_soft_ellipse(context, Point(4.3, -0.4), BLUSH_COLOR, radius_x=2.8, radius_y=2.2, alpha=0.2)
    fill_soft_ellipse(context, Point(3.2, 3.6), theme.skin_shadow, radius_x=3, radius_y=1.7, alpha=0.3)
    stroke_line(context, EYELID_CREASE, theme.skin_shadow, width=0.16, alpha=0.6)
    draw_eye(context, EYE, openness=frame.eye_openness)
    fill_polygon(context, EYEBROW, theme.hair, alpha=0.9)
    fill_polygon(context, EARRING, "#fff6dc")


def draw_front_head(context: Context, frame: Frame, theme: Theme) -> None:
    with use_transform(context, frame.skeleton.head, angle=frame.skeleton.head_rotation):
        fill_union(context, [EAR, mirror_x(EAR)], mix_colors(theme.skin, theme.skin_shadow, 0.35))
        with use_mask(context, [FACE], theme.skin):
            shade_edge(context, [FACE], theme.skin_shadow, offset=LIGHT_DIRECTION * 1.1, alpha=0.22)
            fill_union(context, [HAIR], theme.skin_shadow, alpha=0.3, offset=Point(0, -0.7))
        for is_mirrored in (False, True):
            with use_transform(context, is_mirrored=is_mirrored):
                _draw_half_face(context, frame, theme)
        fill_polygon(context, NOSE_SHADOW, theme.skin_shadow, alpha=0.35)
        stroke_line(context, NOSTRILS, theme.skin_shadow, width=0.28, alpha=0.85)
        fill_polygon(context, LIPS, theme.lips)
        fill_polygon(context, TEETH, WHITE)
        fill_union(context, [HAIR, LOOSE_STRAND], theme.hair)
        fill_union(context, HAIR_HIGHLIGHTS, theme.hair_highlight)
