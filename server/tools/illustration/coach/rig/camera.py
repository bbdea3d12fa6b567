"""Frame the coach as closely as her whole movement allows."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from tools.illustration.coach.rig.animation import Frame
from tools.illustration.graphics.point import Point

ASPECT_RATIO = 4 / 3
MIN_HEIGHT = 148.0
SIDE_MARGIN = 11.0
TOP_MARGIN = 8.0
FLOOR_MARGIN = 16.0
WALL_MARGIN = 26.0
HAND_LENGTH = 15.0
FOOT_RADIUS = 15.0
HEAD_CENTER = Point(0, 4)
HEAD_RADIUS = 13.0
# The share of the spare height that goes below the floor line.
SPARE_FLOOR_RATIO = 0.36
SPARE_ROOM_BIAS = 0.16


@dataclass(frozen=True)
class Camera:
    """The visible rectangle, in world coordinates."""

    center_x: float
    bottom: float
    width: float
    height: float


def _list_extremities(frame: Frame) -> list[tuple[Point, float]]:
    """Return (center, radius) circles that enclose the figure's extremities."""
    skeleton = frame.skeleton
    circles = [
        (frame.ponytail[-1], 0.0),
        (skeleton.map_head_point(HEAD_CENTER), HEAD_RADIUS),
        (skeleton.spine.hip, 13.0),
    ]
    circles += [(arm.end, HAND_LENGTH) for arm in skeleton.arms]
    circles += [(leg.end, FOOT_RADIUS) for leg in skeleton.legs]
    return circles + [(limb.joint, 5.0) for limb in (*skeleton.arms, *skeleton.legs)]


def fit_camera(frames: Sequence[Frame], *, wall_x: float | None) -> Camera:
    circles = [circle for frame in frames for circle in _list_extremities(frame)]
    if wall_x is not None:
        circles.append((Point(wall_x, 0), WALL_MARGIN - SIDE_MARGIN))
    left = min(center.x - radius for center, radius in circles) - SIDE_MARGIN
    right = max(center.x + radius for center, radius in circles) + SIDE_MARGIN
    content_height = max(center.y + radius for center, radius in circles) + TOP_MARGIN + FLOOR_MARGIN
    height = max(MIN_HEIGHT, content_height, (right - left) / ASPECT_RATIO)
    width = height * ASPECT_RATIO
    center_x = (left + right) / 2
    if wall_x is not None:
        # Give the spare width to the room in preference to the blank wall.
        center_x -= math.copysign((width - (right - left)) * SPARE_ROOM_BIAS, wall_x)
    return Camera(
        center_x=center_x,
        bottom=-FLOOR_MARGIN - (height - content_height) * SPARE_FLOOR_RATIO,
        width=width,
        height=height,
    )
