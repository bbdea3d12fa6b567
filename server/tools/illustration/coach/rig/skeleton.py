"""Solve a Pose into joint positions."""

import math
from dataclasses import dataclass

from tools.illustration.coach.rig.limbs import ARM, FRONT_LEG, SIDE_LEG, Limb, mirror_limb, solve_limb
from tools.illustration.coach.rig.pose import Pose, Rotation, View, swap_sides
from tools.illustration.graphics.geometry import Polygon, clamp_unit
from tools.illustration.graphics.point import ORIGIN, Point

TORSO_LENGTH = 44.0
NECK_LENGTH = 11.5
SIDE_NECK_LEAN = -14

# Joint positions in torso coordinates.
SIDE_SHOULDER = Point(-1.2, TORSO_LENGTH)
SIDE_NECK = Point(-1.2, 48)
FRONT_NECK = Point(0, 47.4)
FRONT_HIP = Point(8, 0)
FRONT_SHOULDER = Point(13.6, 41.6)
FRONT_RAISED_SHOULDER = Point(12.4, 45.2)


@dataclass(frozen=True)
class Spine:
    """A circular arc that starts at `hip`, with mean direction `angle` and total bend `flexion`.

    Torso coordinates are (offset clockwise of the spine, distance along the spine).
    """

    hip: Point
    angle: float
    flexion: float

    def get_angle(self, distance: float) -> float:
        return self.angle - self.flexion * (distance / TORSO_LENGTH - 0.5)

    def map_point(self, point: Point) -> Point:
        """Map `point` from torso coordinates to world coordinates."""
        half_turn = math.radians(self.flexion) * point.y / TORSO_LENGTH / 2
        chord_length = point.y * (math.sin(half_turn) / half_turn if half_turn else 1)
        chord = Point.from_angle(self.get_angle(point.y / 2), chord_length)
        return self.hip + chord + Point.from_angle(self.get_angle(point.y) - 90, point.x)

    def map_points(self, points: Polygon) -> list[Point]:
        return [self.map_point(point) for point in points]


@dataclass(frozen=True)
class Skeleton:
    """`head` is the top of the neck. Head coordinates have +y toward the crown."""

    view: View
    spine: Spine
    neck: Point
    head: Point
    head_angle: float
    arms: tuple[Limb, Limb]
    legs: tuple[Limb, Limb]

    @property
    def head_rotation(self) -> float:
        return self.head_angle - 90

    def map_head_point(self, point: Point) -> Point:
        return self.head + point.rotate(self.head_rotation)


def solve_spine(pose: Pose) -> Spine:
    hip = Point(pose.x, pose.y)
    if pose.anchor == "shoulder":
        hip -= Spine(ORIGIN, pose.torso_angle, pose.flexion).map_point(SIDE_SHOULDER)
    return Spine(hip, pose.torso_angle, pose.flexion)


def _solve_front_arm(pose: Pose) -> Limb:
    """Solve the +x arm. The shoulder rises as the arm passes the horizontal."""
    spine, control = solve_spine(pose), pose.arms[0]
    elevation = 0.0
    if isinstance(control, Rotation):
        elevation = clamp_unit(math.cos(math.radians(control.angle - spine.get_angle(TORSO_LENGTH))))
    shoulder = FRONT_SHOULDER.interpolate(FRONT_RAISED_SHOULDER, elevation)
    return solve_limb(spine.map_point(shoulder), control, ARM)


def _solve_front_leg(pose: Pose) -> Limb:
    """Solve the +x leg."""
    return solve_limb(solve_spine(pose).map_point(FRONT_HIP), pose.legs[0], FRONT_LEG)


def solve_skeleton(pose: Pose) -> Skeleton:
    spine = solve_spine(pose)
    if pose.view == "front":
        neck, neck_lean = FRONT_NECK, 0
        arms = _solve_front_arm(pose), mirror_limb(_solve_front_arm(swap_sides(pose)))
        legs = _solve_front_leg(pose), mirror_limb(_solve_front_leg(swap_sides(pose)))
    else:
        neck, neck_lean = SIDE_NECK, SIDE_NECK_LEAN
        shoulder = spine.map_point(SIDE_SHOULDER)
        arms = solve_limb(shoulder, pose.arms[0], ARM), solve_limb(shoulder, pose.arms[1], ARM)
        legs = solve_limb(spine.hip, pose.legs[0], SIDE_LEG), solve_limb(spine.hip, pose.legs[1], SIDE_LEG)
    neck_angle = (2 * pose.head_angle + spine.get_angle(neck.y)) / 3 + neck_lean
    neck_base = spine.map_point(neck)
    head = neck_base + Point.from_angle(neck_angle, NECK_LENGTH)
    return Skeleton(pose.view, spine, neck_base, head, pose.head_angle, arms, legs)
