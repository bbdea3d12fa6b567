"""Ponytail follow-through: one damped spring per segment, run to a steady state so that it loops."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from tools.illustration.coach.rig.skeleton import Skeleton
from tools.illustration.graphics.geometry import Polygon, clamp_unit
from tools.illustration.graphics.point import ORIGIN, Point


@dataclass(frozen=True)
class Segment:
    """Angles are relative to the head. Stiffness weighs the rest angle against gravity, from 0 to 1.

    `frequency` is the spring's natural frequency in rad/s. The prone values apply when she faces the
    floor, where they keep the hair along her neck and off her face.
    """

    angle: float
    stiffness: float
    prone_angle: float
    prone_stiffness: float
    frequency: float


@dataclass(frozen=True)
class Hairstyle:
    """`root` is in head coordinates, and `angle_offset` is added to each segment's rest angle."""

    root: Point
    angle_offset: float = 0


SEGMENTS = (
    Segment(angle=152, stiffness=1, prone_angle=196, prone_stiffness=1, frequency=50),
    Segment(angle=185, stiffness=0.7, prone_angle=242, prone_stiffness=0.88, frequency=24),
    Segment(angle=215, stiffness=0.36, prone_angle=270, prone_stiffness=0.74, frequency=18),
    Segment(angle=240, stiffness=0.12, prone_angle=282, prone_stiffness=0.66, frequency=14),
    Segment(angle=240, stiffness=0.1, prone_angle=282, prone_stiffness=0.62, frequency=11.5),
    Segment(angle=205, stiffness=0.26, prone_angle=270, prone_stiffness=0.6, frequency=10),
)
HIGH_STYLE = Hairstyle(Point(-7, 10.2))
FRONT_STYLE = Hairstyle(Point(-3, 12))
SUPINE_STYLE = Hairstyle(Point(-2.5, 13.6), angle_offset=-55)
WALL_STYLE = Hairstyle(Point(-7.6, 6.5), angle_offset=50)

# The rest angle when her head hangs, so that the hair falls past her crown.
INVERTED_ANGLE = 118
SEGMENT_LENGTH = 5.0
GRAVITY = Point(0, -980)
INERTIA = 0.6
DAMPING_RATIO = 0.45
SUBSTEP_COUNT = 4
CYCLE_COUNT = 2
FLOOR_CLEARANCE = 3.0


def _select_hairstyle(skeleton: Skeleton, wall_x: float | None) -> Hairstyle:
    if skeleton.view == "front":
        return FRONT_STYLE
    if skeleton.spine.angle > 150:
        return SUPINE_STYLE
    return WALL_STYLE if wall_x is not None and wall_x < 0 else HIGH_STYLE


def _calculate_goal(segment: Segment, skeleton: Skeleton, style: Hairstyle, gravity: Point) -> Point:
    rotation = skeleton.head_rotation
    goal = gravity.interpolate(
        Point.from_angle(rotation + segment.angle + style.angle_offset), segment.stiffness
    )
    if style in (FRONT_STYLE, SUPINE_STYLE):
        return goal
    prone_goal = gravity.interpolate(
        Point.from_angle(rotation + segment.prone_angle), segment.prone_stiffness
    )
    inverted_goal = gravity.interpolate(Point.from_angle(rotation + INVERTED_ANGLE), segment.stiffness**2)
    prone_ratio = clamp_unit((65 - skeleton.head_angle) / 35)
    inverted_ratio = clamp_unit((-10 - skeleton.head_angle) / 30)
    return goal.interpolate(prone_goal, prone_ratio).interpolate(inverted_goal, inverted_ratio)


def _calculate_next_point(start: Point, direction: Point, skeleton: Skeleton, wall_x: float | None) -> Point:
    """Step from `start` along `direction`, sliding along the floor or a wall behind her on contact."""
    step = direction.unit * SEGMENT_LENGTH
    if start.y + step.y < FLOOR_CLEARANCE:
        rise = FLOOR_CLEARANCE - start.y
        run = math.sqrt(max(0, SEGMENT_LENGTH**2 - rise**2))
        step = Point(math.copysign(run, skeleton.head.x - skeleton.spine.hip.x), rise)
    if wall_x is not None and wall_x < 0 and start.x + step.x < wall_x + 1:
        run = wall_x + 1 - start.x
        step = Point(run, -math.sqrt(max(0, SEGMENT_LENGTH**2 - run**2)))
    return start + step


def simulate_ponytail(
    skeletons: Sequence[Skeleton], *, wall_x: float | None, frame_rate: int
) -> list[Polygon]:
    """Return one chain of points per element of `skeletons`, which form one loop."""
    style = _select_hairstyle(skeletons[0], wall_x)
    roots = [skeleton.map_head_point(style.root) for skeleton in skeletons]
    directions, velocities = [GRAVITY.unit] * len(SEGMENTS), [ORIGIN] * len(SEGMENTS)
    time_step = 1 / (frame_rate * SUBSTEP_COUNT)
    chains: list[Polygon] = []
    for frame_index, skeleton in list(enumerate(skeletons)) * CYCLE_COUNT:
        root, next_root = roots[frame_index], roots[(frame_index + 1) % len(roots)]
        acceleration = (next_root - root * 2 + roots[frame_index - 1]) * frame_rate**2
        apparent_gravity = (GRAVITY - acceleration * INERTIA) / GRAVITY.length
        chain = [root]
        for index, segment in enumerate(SEGMENTS):
            goal = _calculate_goal(segment, skeleton, style, apparent_gravity)
            for _ in range(SUBSTEP_COUNT):
                spring_force = (goal - directions[index]) * segment.frequency**2
                damping_force = velocities[index] * (2 * DAMPING_RATIO * segment.frequency)
                velocities[index] += (spring_force - damping_force) * time_step
                directions[index] += velocities[index] * time_step
            chain.append(_calculate_next_point(chain[-1], directions[index], skeleton, wall_x))
        chains.append(chain)
    return chains[-len(skeletons) :]
