"""Arms and hands. Hand coordinates start at the wrist, with +x toward the fingertips."""

from tools.illustration.coach.drawing.limb_shapes import Profile, build_band, build_segment
from tools.illustration.coach.drawing.theme import LIGHT_DIRECTION, Theme
from tools.illustration.coach.rig.limbs import Limb
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import Polygon, mirror_x, transform_points
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    fill_soft_ellipse,
    shade_edge,
    stroke_line,
    use_mask,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

UPPER_ARM: Profile = {
    0: (4.5, 4.5),
    0.16: (4.6, 4.6),
    0.4: (4, 4.1),
    0.66: (3.7, 3.7),
    0.88: (3.1, 3.1),
    1: (3, 3),
}
FOREARM: Profile = {0: (3, 3), 0.22: (3.4, 3.3), 0.55: (2.7, 2.6), 0.85: (2, 2), 1: (1.9, 1.9)}

# The three outlines have the same segment count, so they blend point by point.
OPEN_HAND = parse_path(
    "M0,1.9 C1.4,2 2.4,3 3.8,3.5 C5.2,4.1 7,4.5 8.4,4.5 C9.5,4.5 9.5,3.5 8.6,3.2 C7.6,3 6.8,2.7 6.6,2.3"
    "C9,2.5 12,2.3 14.4,1.6 C16,1.1 16.2,0.1 15.2,-0.4 C14.6,-1.4 12,-2.3 8,-2.7 C4.5,-3 2.4,-2 0,-1.9"
)
FLAT_HAND = parse_path(
    "M0,2.6 C1.4,2.2 2.4,1.5 3.8,1.3 C5.2,1.1 6,1 7,0.9 C7.5,0.8 8,0.7 8.6,0.5 C9.2,0.3 10,0.1 10.6,-0.1"
    "C12,-0.4 13,-0.6 14.4,-1 C15.8,-1.3 15.8,-2.4 14.6,-2.5 C12,-2.5 10,-2.5 6,-2.5"
    "C1,-2.6 -2.4,-3.2 -1.9,0"
)
FIST = parse_path(
    "M0,1.9 C1.4,2 2.2,3 3.6,3.6 C4.8,4.1 6.2,4.1 7.4,3.9 C8.2,3.8 8.8,3.4 8.9,3 C8.9,2.9 8.9,2.8 9,2.7"
    "C10,2.6 10.6,2 10.6,1 C10.7,0 10.5,-1 10.2,-1.6 C9.9,-2.6 9,-3.1 7.6,-3.1 C4.5,-3.1 2.4,-2 0,-1.9"
)
FINGER_LINES = (
    parse_path("M10,1 Q13,1 15.4,0.4"),
    parse_path("M10,-0.3 Q13,-0.3 14.8,-0.7"),
    parse_path("M9.6,-1.5 L13.2,-1.6"),
)
HAND_SCALE = 0.94
FIST_FINGER_OFFSET = Point(-2.8, 0)


def _map_hand_points(points: Polygon, arm: Limb, side: int) -> Polygon:
    rotated = transform_points(points, angle=arm.end_angle, scale=HAND_SCALE)
    return transform_points(rotated if side == 1 else mirror_x(rotated), arm.end)


def _build_forearm(arm: Limb, side: int) -> list[Polygon]:
    hand = [
        open_point.interpolate(flat_point, arm.palm_contact).interpolate(fist_point, arm.grip)
        for open_point, flat_point, fist_point in zip(OPEN_HAND, FLAT_HAND, FIST, strict=True)
    ]
    return [*build_segment(arm.joint, arm.end, FOREARM, side=side), _map_hand_points(hand, arm, side)]


def build_arm(arm: Limb, *, side: int = 1) -> list[Polygon]:
    return [*build_segment(arm.root, arm.joint, UPPER_ARM, side=side), *_build_forearm(arm, side)]


def draw_arm(
    context: Context,
    arm: Limb,
    theme: Theme,
    *,
    darkness: float = 0,
    side: int = 1,
    has_watch: bool = False,
    is_forearm_only: bool = False,
) -> None:
    skin = mix_colors(theme.skin, theme.skin_shadow, darkness)
    polygons = build_arm(arm, side=side)
    with use_mask(context, _build_forearm(arm, side) if is_forearm_only else polygons, skin):
        shade_edge(context, polygons, theme.skin_shadow, offset=LIGHT_DIRECTION * 1.6, alpha=0.42)
        shade_edge(context, polygons, WHITE, offset=LIGHT_DIRECTION * -0.6, alpha=0.2 * (1 - darkness))
        # Cover the edge shading at the shoulder, so that the arm merges with the torso.
        fill_soft_ellipse(context, arm.root, skin, radius_x=11, radius_y=11, alpha=1, solid_ratio=0.5)
        for finger_line in FINGER_LINES:
            line = _map_hand_points(transform_points(finger_line, FIST_FINGER_OFFSET * arm.grip), arm, side)
            stroke_line(context, line, theme.skin_shadow, width=0.22, alpha=0.8 * (1 - arm.palm_contact))
        if has_watch:
            watch = build_band(arm, start_fraction=0.82, end_fraction=0.9, half_width=3)
            fill_polygon(context, watch, theme.leggings)
