"""The coach from the front. Outlines are in torso coordinates."""

from tools.illustration.coach.drawing.arms import draw_arm
from tools.illustration.coach.drawing.front_head import draw_front_head
from tools.illustration.coach.drawing.hair import draw_hair_tie, draw_ponytail
from tools.illustration.coach.drawing.legs import LEGGINGS_SHADOW_COLOR, draw_leg_details
from tools.illustration.coach.drawing.limb_shapes import Profile, build_limb, map_bone_points
from tools.illustration.coach.drawing.shoes import draw_front_shoe
from tools.illustration.coach.drawing.theme import LIGHT_DIRECTION, Theme
from tools.illustration.coach.rig.animation import Frame
from tools.illustration.coach.rig.limbs import Limb
from tools.illustration.coach.rig.skeleton import Skeleton, Spine
from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import (
    Polygon,
    build_ellipse,
    build_ribbon,
    build_symmetric_polygon,
    clamp_unit,
    mirror_x,
    sample_spline,
    to_points,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    shade_edge,
    stroke_line,
    use_mask,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

SIDES = (1, -1)
THIGH: Profile = {
    0: (7.8, 7.8),
    0.16: (8.7, 7.9),
    0.38: (8.2, 7.3),
    0.62: (6.9, 6.1),
    0.85: (5.2, 5),
    1: (4.7, 4.7),
}
SHIN: Profile = {
    0: (4.7, 4.7),
    0.13: (4.9, 4.3),
    0.32: (5.4, 5),
    0.52: (4.5, 4.3),
    0.76: (3.1, 2.9),
    1: (2.5, 2.5),
}

TORSO = build_symmetric_polygon(
    parse_path(
        "M0,50.5 H4.4 C6.4,48.4 10,47.4 13,46 C14.2,43 12.2,41 12.3,38 C13.8,35 13.4,30.6 11.3,27.6"
        "C10.8,25 9.9,23 9.9,20.6 C10,17 11.6,14 12.4,10 L0,8"
    )
)
TOP = build_symmetric_polygon(
    parse_path(
        "M0,38.6 C4.4,38.6 6.6,43 6.2,51 L8.9,50 C8.6,44 10,39.6 14,37 C16,33 16,29 15,25.2 Q7,24.6 0,24.6"
    )
)
TOP_BAND = build_symmetric_polygon(parse_path("M0,27.4 Q7,27.4 15,28 V25.2 Q7,24.6 0,24.6"))
BUST_SHADOW = parse_path("M0,30.2 C4,28.8 10.4,28.4 13.8,33.4 L14,27.6 Q7,27.2 0,27.2")
CLAVICLE = parse_path("M1.5,45.2 Q3.4,46.2 5.6,46.2")
ABDOMEN_LINE = parse_path("M0,23.6 V19.4")
SIDE_SHADOW = parse_path("M-13,38 C-11.4,33 -7.4,26 -8.4,14 H-16")
WAISTBAND_SEAM = parse_path("M-13,13.6 C-5,11.4 5,11.4 13,13.6")
HIP_CONTOUR = to_points((10.3, 18.4), (12.2, 13), (14.7, 6.6))
PELVIS_BASE = Point(-0.2, -6.6)
WAISTLINE = to_points((-0.6, 17.2), (5, 17.5))
ARMPIT = to_points((12.2, 32), (13, 37.4))


def _map_side_points(spine: Spine, points: Polygon, side: int) -> list[Point]:
    return spine.map_points(points if side == 1 else mirror_x(points))


def _build_leg(spine: Spine, leg: Limb, side: int) -> list[Polygon]:
    """Build the leg and its half of the pelvis. The hip contour joins the thigh lower as the leg lifts."""
    abduction = side * (leg.joint - leg.root).rotate(-spine.get_angle(0) - 180).angle
    lift = clamp_unit(abduction / 70)
    thigh_contour = map_bone_points(
        leg.root, leg.joint, {0.08 + 0.16 * lift: 8.5, 0.22 + 0.1 * lift: 8.6, 0.4: 8}, side=side
    )
    contour = sample_spline(_map_side_points(spine, HIP_CONTOUR, side) + thigh_contour)
    inner_thigh = map_bone_points(leg.root, leg.joint, {0.38: -7.2, 0.19: -8.1}, side=side)
    inner_contour = sample_spline(inner_thigh + _map_side_points(spine, [PELVIS_BASE], side))
    pelvis = contour + inner_contour + _map_side_points(spine, WAISTLINE, side)
    return [*build_limb(leg, THIGH, SHIN, side=side), pelvis]


def _draw_legs(context: Context, skeleton: Skeleton, theme: Theme) -> None:
    spine = skeleton.spine
    legs = list(zip(skeleton.legs, SIDES, strict=True))
    polygons = [polygon for leg, side in legs for polygon in _build_leg(spine, leg, side)]
    with use_mask(context, polygons, theme.leggings):
        stroke_line(context, spine.map_points(WAISTBAND_SEAM), WHITE, width=0.3, alpha=0.22)
        for leg, side in legs:
            stripe = _map_side_points(spine, to_points((10.4, 12.6), (12.6, 6)), side)
            stripe += map_bone_points(leg.root, leg.joint, {0.26: 6.4, 0.6: 5.6, 0.85: 4.8}, side=side)
            fill_polygon(
                context, build_ribbon(stripe, [0.3, 0.5, 0.6, 0.5, 0.1]), theme.leggings_trim, alpha=0.9
            )
            draw_leg_details(context, leg, theme, side=side)
        shade_edge(context, polygons, LEGGINGS_SHADOW_COLOR, offset=LIGHT_DIRECTION * 2.6, alpha=0.22)
    for leg, side in legs:
        draw_front_shoe(context, leg, theme, side=side)


def _draw_armpit(context: Context, spine: Spine, arm: Limb, side: int, theme: Theme) -> None:
    """Fill the gap between the ribs and a lifted arm."""
    underside = map_bone_points(arm.root, arm.joint, {0.14: -4.4, 0.34: -4}, side=side)
    contour = sample_spline(_map_side_points(spine, ARMPIT, side) + underside)
    inner_points = _map_side_points(spine, to_points((8, 47.6), (8, 36)), side)
    fill_polygon(context, [*contour, arm.root, *inner_points], theme.skin)


def _draw_torso(context: Context, frame: Frame, theme: Theme) -> None:
    skeleton = frame.skeleton
    neck_line = [
        skeleton.spine.map_point(Point(0, 45)),
        skeleton.neck.interpolate(skeleton.head, 0.3),
        skeleton.neck.interpolate(skeleton.head, 0.6),
        skeleton.head,
    ]
    neck = build_ribbon(neck_line, half_widths=[8, 4.2, 3.6, 3.8])
    with use_mask(context, [frame.map_torso_points(TORSO), neck], theme.skin):
        fill_polygon(context, frame.map_torso_points(TOP), theme.top)
        fill_polygon(context, frame.map_torso_points(TOP_BAND), theme.top_trim)
        for bust_shadow in (BUST_SHADOW, mirror_x(BUST_SHADOW)):
            fill_polygon(context, frame.map_torso_points(bust_shadow), theme.top_trim, alpha=0.45)
        for line in (CLAVICLE, mirror_x(CLAVICLE), ABDOMEN_LINE):
            stroke_line(context, frame.map_torso_points(line), theme.skin_shadow, width=0.32, alpha=0.45)
        fill_polygon(context, frame.map_torso_points(SIDE_SHADOW), "#4a1f3a", alpha=0.13)
        chin_shadow = build_ellipse(
            skeleton.map_head_point(Point(-0.5, -3.4)), 5, 6.4, angle=skeleton.head_rotation
        )
        fill_polygon(context, chin_shadow, theme.skin_shadow, alpha=0.5)


def draw_front_figure(context: Context, frame: Frame, theme: Theme) -> None:
    arms = list(zip(frame.skeleton.arms, SIDES, strict=True))
    draw_ponytail(context, frame.ponytail, theme)
    draw_hair_tie(context, frame.ponytail, theme)
    for arm, side in arms:
        _draw_armpit(context, frame.skeleton.spine, arm, side, theme)
        draw_arm(context, arm, theme, side=side)
    _draw_torso(context, frame, theme)
    _draw_legs(context, frame.skeleton, theme)
    for arm, side in arms:
        draw_arm(context, arm, theme, side=side, has_watch=side == 1, is_forearm_only=True)
    draw_front_head(context, frame, theme)
