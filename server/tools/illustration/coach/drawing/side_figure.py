"""The coach in profile, facing +x. Outlines are in torso coordinates."""

from dataclasses import replace

import cairo

from tools.illustration.coach.drawing.arms import build_arm, draw_arm
from tools.illustration.coach.drawing.hair import draw_hair_tie, draw_ponytail
from tools.illustration.coach.drawing.legs import LEGGINGS_SHADOW_COLOR, draw_leg_details
from tools.illustration.coach.drawing.limb_shapes import Profile, build_limb, map_bone_points
from tools.illustration.coach.drawing.shoes import draw_side_shoe
from tools.illustration.coach.drawing.side_head import FACE, draw_side_head
from tools.illustration.coach.drawing.theme import LIGHT_DIRECTION, SHADOW_COLOR, Theme
from tools.illustration.coach.rig.animation import Frame
from tools.illustration.coach.rig.limbs import Limb, wrap_angle
from tools.illustration.coach.rig.skeleton import SIDE_SHOULDER, Skeleton, Spine
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import (
    Polygon,
    build_ribbon,
    clamp_unit,
    sample_spline,
    to_points,
    transform_points,
)
from tools.illustration.graphics.painting import (
    Context,
    fill_polygon,
    fill_union,
    shade_edge,
    stroke_line,
    use_mask,
    use_transform,
)
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

FAR_LIMB_OFFSET = Point(2.2, 1.6)
THIGH: Profile = {
    0: (8.2, 8.2),
    0.16: (8.6, 8.6),
    0.38: (8.3, 7.9),
    0.62: (7.2, 6.6),
    0.85: (5.5, 5.1),
    1: (4.8, 4.8),
}
SHIN: Profile = {
    0: (4.8, 4.8),
    0.13: (4.2, 5.2),
    0.32: (3.8, 6.2),
    0.52: (3.3, 5.2),
    0.76: (2.7, 3.3),
    1: (2.5, 2.5),
}

TORSO = parse_path(
    "M4,3 C7.6,7 7.5,13 7.8,18 C8,22 8.2,25 9,27.5 C10.6,30 12,31.6 12,34.2 C12,39 7.6,43.4 4.2,47.2"
    "L2,50 L-4.6,51.5 C-6.6,48 -8.5,44 -8.5,38.6 C-8.4,31 -6.1,27 -6.1,21 C-6.1,15 -8,10 -6,4"
)
TOP = parse_path(
    "M-14,25 C-5,25 5,25 16,25 C16,30 16,35 16,38.6 C8,40 5,45 1.6,49.4 C-1,51.4 -4,50.6 -10,48"
    "C-14,38 -14,31 -14,25"
)
TOP_BAND = parse_path("M-14,24.6 H14 V27.6 H-14")
BUST_SHADOW = parse_path("M14,32 C10,29.6 6,30 2.5,33 C4.5,29 8,27.6 14,27.4")
ARMHOLE = parse_path(
    "M-1.2,48.7 C2,48.6 3.6,45.6 3.4,42.6 C3.2,37.4 -2.6,36.6 -4.9,40 C-7,43.6 -5,48.7 -1.2,48.7"
)
PELVIS = parse_path(
    "M0,-6 L8.3,-3 C8.7,5 8.6,9 8.3,13 L8.05,17.4 C3,17.6 -2,18.2 -6.3,19 C-6.5,16 -7.4,13 -8.4,11"
    "C-8,7 -8,3 -6,0"
)
WAISTBAND_SEAM = parse_path("M8,12 C3,12.2 -2,12.8 -8,13.8")
LOWER_BACK = to_points((-6.3, 18.6), (-8.3, 11.6))
# Position relative to the hip when standing -> fraction of the hip flexion that the point follows.
GLUTE_WEIGHTS = {
    Point(-11.2, 5): 0.14,
    Point(-12.3, -1): 0.38,
    Point(-11.3, -6.8): 0.68,
    Point(-9.4, -12): 0.92,
    Point(-8.1, -17.5): 1,
    Point(-6.9, -24): 1,
}


def _build_leg(spine: Spine, leg: Limb) -> list[Polygon]:
    pelvis_rotation = spine.get_angle(0) - 90
    hip_flexion = wrap_angle(leg.upper_angle - pelvis_rotation) + 90
    flattening = 0.8 * clamp_unit(hip_flexion / 130)
    glute = [
        spine.hip
        + point.rotate(pelvis_rotation + hip_flexion * weight) * (1 - flattening * weight * (1 - weight))
        for point, weight in GLUTE_WEIGHTS.items()
    ]
    contour = sample_spline(spine.map_points(LOWER_BACK) + glute)
    inner_points = [leg.root.interpolate(leg.joint, 0.5), spine.hip, spine.map_point(Point(0, 17))]
    return [*build_limb(leg, THIGH, SHIN), contour + inner_points]


def _draw_far_limbs(context: Context, skeleton: Skeleton, theme: Theme) -> None:
    """Offset the far limbs for depth, except at their roots, which stay behind the torso."""
    arm, leg = (
        replace(limb, root=limb.root - FAR_LIMB_OFFSET) for limb in (skeleton.arms[1], skeleton.legs[1])
    )
    leg_polygons = _build_leg(replace(skeleton.spine, hip=leg.root), leg)
    with use_transform(context, FAR_LIMB_OFFSET):
        draw_arm(context, arm, theme, darkness=0.55)
        with use_mask(context, leg_polygons, mix_colors(theme.leggings, LEGGINGS_SHADOW_COLOR, 0.4)):
            draw_leg_details(context, leg, theme, darkness=0.55)
        draw_side_shoe(context, leg, theme, darkness=0.2)


def _draw_torso(context: Context, frame: Frame, theme: Theme) -> None:
    skeleton = frame.skeleton
    neck_line = [
        skeleton.spine.map_point(SIDE_SHOULDER),
        skeleton.neck,
        skeleton.neck.interpolate(skeleton.head, 0.5),
        skeleton.map_head_point(Point(-0.8, 1)),
    ]
    polygons = [frame.map_torso_points(TORSO), build_ribbon(neck_line, half_widths=[5.4, 4.5, 3.8, 4.1])]
    with use_mask(context, polygons, theme.skin):
        fill_polygon(context, frame.map_torso_points(TOP), theme.top)
        fill_polygon(context, frame.map_torso_points(TOP_BAND), theme.top_trim)
        fill_polygon(context, frame.map_torso_points(BUST_SHADOW), theme.top_trim, alpha=0.6)
        fill_polygon(context, skeleton.spine.map_points(ARMHOLE), theme.skin)
        shade_edge(context, polygons, "#4a1f3a", offset=LIGHT_DIRECTION * 2.4, alpha=0.16)
        shade_edge(context, polygons, WHITE, offset=LIGHT_DIRECTION * -0.7, alpha=0.2)
        jaw_shadow = transform_points(
            FACE, skeleton.map_head_point(Point(-0.4, -2)), angle=skeleton.head_rotation
        )
        fill_polygon(context, jaw_shadow, theme.skin_shadow, alpha=0.5)


def _draw_near_leg(context: Context, skeleton: Skeleton, theme: Theme) -> None:
    spine, leg = skeleton.spine, skeleton.legs[0]
    polygons = [*_build_leg(spine, leg), spine.map_points(PELVIS)]
    stripe = [
        spine.map_point(Point(0.4, 12.4)),
        spine.map_point(Point(0, 6)).interpolate(leg.root.interpolate(leg.joint, 0.1), 0.25),
        *map_bone_points(leg.root, leg.joint, {0.16: -0.4, 0.4: -0.8, 0.64: -1.2, 0.88: -1.2}),
    ]
    with use_mask(context, polygons, theme.leggings):
        stroke_line(context, spine.map_points(WAISTBAND_SEAM), WHITE, width=0.3, alpha=0.22)
        fill_polygon(
            context, build_ribbon(stripe, [0.4, 0.55, 0.7, 0.7, 0.5, 0.02]), theme.leggings_trim, alpha=0.9
        )
        draw_leg_details(context, leg, theme)
        shade_edge(context, polygons, LEGGINGS_SHADOW_COLOR, offset=LIGHT_DIRECTION * 2.6, alpha=0.22)
        shade_edge(context, polygons, WHITE, offset=LIGHT_DIRECTION * -0.7, alpha=0.14)
    draw_side_shoe(context, leg, theme)


def _draw_near_arm(context: Context, arm: Limb, theme: Theme) -> None:
    """Draw the arm and the shadow that it casts on the body, which widens away from the shoulder."""
    shadow = [
        [
            point - LIGHT_DIRECTION * (1.4 * clamp_unit(((point - arm.root).length - 5) / 9))
            for point in polygon
        ]
        for polygon in build_arm(arm)
    ]
    context.set_operator(cairo.OPERATOR_ATOP)
    fill_union(context, shadow, SHADOW_COLOR, alpha=0.16)
    context.set_operator(cairo.OPERATOR_OVER)
    draw_arm(context, arm, theme, has_watch=True)


def _outline_face(context: Context, skeleton: Skeleton, theme: Theme) -> None:
    """Separate the profile from an arm behind it. The outline shows only over the figure."""
    with use_transform(context, skeleton.head, angle=skeleton.head_rotation):
        context.set_operator(cairo.OPERATOR_ATOP)
        stroke_line(context, FACE, theme.skin_shadow, width=1.1, alpha=0.55)


def draw_side_figure(context: Context, frame: Frame, theme: Theme) -> None:
    """The head is drawn last, so that a raised arm never covers the face."""
    context.push_group()
    draw_ponytail(context, frame.ponytail, theme)
    _draw_far_limbs(context, frame.skeleton, theme)
    _draw_torso(context, frame, theme)
    _draw_near_leg(context, frame.skeleton, theme)
    _draw_near_arm(context, frame.skeleton.arms[0], theme)
    _outline_face(context, frame.skeleton, theme)
    draw_side_head(context, frame, theme)
    draw_hair_tie(context, frame.ponytail, theme)
    context.pop_group_to_source()
    context.paint()
