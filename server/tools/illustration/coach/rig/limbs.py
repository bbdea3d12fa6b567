"""Solve one two-bone limb from its control, keeping both bone lengths."""

import math
from dataclasses import dataclass, replace

from tools.illustration.coach.rig.pose import Blend, Control, Rotation, Target
from tools.illustration.graphics.geometry import mirror_x
from tools.illustration.graphics.point import ORIGIN, Point


@dataclass(frozen=True)
class Bones:
    """`bend_sign` is 1 when flexion turns the lower bone counterclockwise.

    `neutral_end_angle` is the angle from the lower bone to the relaxed hand or foot, and
    `contact_offset` leads from the wrist or ankle to the point that a Target positions.
    """

    upper_length: float
    lower_length: float
    bend_sign: int
    neutral_end_angle: float
    contact_offset: Point

    @property
    def length(self) -> float:
        return self.upper_length + self.lower_length


ARM = Bones(upper_length=28, lower_length=24, bend_sign=1, neutral_end_angle=0, contact_offset=ORIGIN)
SIDE_LEG = Bones(
    upper_length=43, lower_length=41, bend_sign=-1, neutral_end_angle=90, contact_offset=Point(11.5, -8)
)
FRONT_LEG = replace(SIDE_LEG, contact_offset=Point(0, -8))


@dataclass(frozen=True)
class Limb:
    """`joint_depth` is the joint's offset toward the camera; `reach_error` the distance to the Target."""

    root: Point
    joint: Point
    end: Point
    end_angle: float
    joint_depth: float = 0
    reach_error: float = 0
    grip: float = 0
    palm_contact: float = 0

    @property
    def upper_angle(self) -> float:
        return (self.joint - self.root).angle

    @property
    def lower_angle(self) -> float:
        return (self.end - self.joint).angle

    def map_end_point(self, point: Point) -> Point:
        """Map `point` from hand or foot coordinates to world coordinates."""
        return self.end + point.rotate(self.end_angle)


def wrap_angle(angle: float) -> float:
    """Return the equivalent of `angle` in [-180, 180)."""
    return (angle + 180) % 360 - 180


def mirror_limb(limb: Limb) -> Limb:
    """Reflect the joints in the y axis. `end_angle` stays in the limb's own, mirrored coordinates."""
    root, joint, end = mirror_x([limb.root, limb.joint, limb.end])
    return replace(limb, root=root, joint=joint, end=end)


def _solve_rotation(root: Point, rotation: Rotation, bones: Bones) -> Limb:
    lower_angle = rotation.angle + bones.bend_sign * rotation.bend
    joint = root + Point.from_angle(rotation.angle, bones.upper_length)
    return Limb(
        root=root,
        joint=joint,
        end=joint + Point.from_angle(lower_angle, bones.lower_length),
        end_angle=lower_angle + bones.neutral_end_angle + bones.bend_sign * rotation.end_bend,
        grip=rotation.grip,
    )


def _solve_target(root: Point, target: Target, bones: Bones) -> Limb:
    goal = Point(target.x, target.y) - bones.contact_offset.rotate(target.angle)
    direction = (goal - root).unit
    distance = min((goal - root).length, bones.length - 1e-6)
    joint_distance = (bones.upper_length**2 - bones.lower_length**2 + distance**2) / (2 * distance)
    joint_radius = math.sqrt(bones.upper_length**2 - joint_distance**2)
    joint_offset = Point.from_angle(target.swivel, joint_radius)
    end = root + direction * distance
    return Limb(
        root=root,
        joint=root + direction * joint_distance - direction.perpendicular * bones.bend_sign * joint_offset.x,
        end=end,
        end_angle=target.angle,
        joint_depth=joint_offset.y,
        reach_error=(goal - end).length,
        grip=target.grip,
        palm_contact=target.palm_contact,
    )


def _solve_blend(root: Point, blend: Blend, bones: Bones) -> Limb:
    start, end = solve_limb(root, blend.start, bones), solve_limb(root, blend.end, bones)

    def blend_angles(start_angle: float, end_angle: float) -> float:
        return start_angle + wrap_angle(end_angle - start_angle) * blend.ratio

    upper_angle = blend_angles(start.upper_angle, end.upper_angle)
    bend = blend_angles(start.lower_angle - start.upper_angle, end.lower_angle - end.upper_angle)
    joint = root + Point.from_angle(upper_angle, bones.upper_length)
    return Limb(
        root=root,
        joint=joint,
        end=joint + Point.from_angle(upper_angle + bend, bones.lower_length),
        end_angle=blend_angles(start.end_angle, end.end_angle),
        grip=start.grip + (end.grip - start.grip) * blend.ratio,
        palm_contact=start.palm_contact + (end.palm_contact - start.palm_contact) * blend.ratio,
    )


def solve_limb(root: Point, control: Control, bones: Bones) -> Limb:
    match control:
        case Rotation():
            return _solve_rotation(root, control, bones)
        case Target():
            return _solve_target(root, control, bones)
        case Blend():
            return _solve_blend(root, control, bones)
