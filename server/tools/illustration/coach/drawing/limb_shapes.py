"""Anatomical limb outlines. `side` is -1 for the mirrored limb of the front view, and otherwise 1."""

from tools.illustration.coach.rig.limbs import Limb
from tools.illustration.graphics.geometry import Polygon, build_ellipse, sample_spline
from tools.illustration.graphics.point import Point

# Fraction of the bone's length -> (front or outer width, back or inner width).
Profile = dict[float, tuple[float, float]]


def map_bone_points(start: Point, end: Point, offsets: dict[float, float], *, side: int = 1) -> list[Point]:
    """Map `offsets`, from fraction of the bone's length to lateral offset, to world coordinates."""
    normal = (end - start).unit.perpendicular * side
    return [start.interpolate(end, fraction) + normal * offset for fraction, offset in offsets.items()]


def build_segment(start: Point, end: Point, profile: Profile, *, side: int = 1) -> list[Polygon]:
    front_offsets = {fraction: front for fraction, (front, _) in profile.items()}
    back_offsets = {fraction: -back for fraction, (_, back) in profile.items()}
    front_edge = sample_spline(map_bone_points(start, end, front_offsets, side=side), step_count=5)
    back_edge = sample_spline(map_bone_points(start, end, back_offsets, side=side), step_count=5)
    return [
        front_edge + back_edge[::-1],
        build_ellipse(start, profile[0][0]),
        build_ellipse(end, profile[1][0]),
    ]


def build_limb(limb: Limb, upper: Profile, lower: Profile, *, side: int = 1) -> list[Polygon]:
    return [
        *build_segment(limb.root, limb.joint, upper, side=side),
        *build_segment(limb.joint, limb.end, lower, side=side),
    ]


def build_band(limb: Limb, *, start_fraction: float, end_fraction: float, half_width: float) -> Polygon:
    """Build a rectangle across the lower bone of `limb`."""
    front_edge = map_bone_points(limb.joint, limb.end, {start_fraction: half_width, end_fraction: half_width})
    back_edge = map_bone_points(
        limb.joint, limb.end, {end_fraction: -half_width, start_fraction: -half_width}
    )
    return front_edge + back_edge
