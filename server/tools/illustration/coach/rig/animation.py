"""Sample an exercise's motion into frames, adding breathing, blinking and the ponytail."""

import math
from dataclasses import dataclass

from tools.illustration.coach.rig.motion import Motion
from tools.illustration.coach.rig.ponytail import simulate_ponytail
from tools.illustration.coach.rig.skeleton import Skeleton, solve_skeleton
from tools.illustration.graphics.geometry import Polygon, clamp_unit
from tools.illustration.graphics.point import Point

FRAME_RATE = 30
MAX_BREATH_SECONDS = 5
BLINK_PHASE = 0.84
BLINK_SECONDS = 0.24
CHEST_DISTANCE = 32
CHEST_HALF_HEIGHT = 18
CHEST_EXPANSION = 0.07


@dataclass(frozen=True)
class Animation:
    """`motion` plays `repetition_count` times per loop, and `poster_phase` of it becomes the still.

    `wall_x` is positive for a wall in front of her or at her feet, and negative for one behind her.
    """

    motion: Motion
    repetition_count: int = 1
    poster_phase: float = 0.5
    wall_x: float | None = None


@dataclass(frozen=True)
class Frame:
    """`inhalation` and `eye_openness` are in [0, 1]."""

    skeleton: Skeleton
    ponytail: Polygon
    inhalation: float
    eye_openness: float

    def map_torso_points(self, points: Polygon) -> list[Point]:
        """Map `points` from torso coordinates to world coordinates, with the chest expanded."""
        expansion = CHEST_EXPANSION * (self.inhalation - 0.5)

        def expand_point(point: Point) -> Point:
            chest_weight = clamp_unit(1 - ((point.y - CHEST_DISTANCE) / CHEST_HALF_HEIGHT) ** 2)
            return Point(point.x * (1 + expansion * chest_weight), point.y + 10 * expansion * chest_weight)

        return [self.skeleton.spine.map_point(expand_point(point)) for point in points]


def sample_skeletons(animation: Animation, loop_seconds: float) -> list[Skeleton]:
    frame_count = round(loop_seconds * FRAME_RATE)
    phases = (index * animation.repetition_count / frame_count % 1 for index in range(frame_count))
    return [solve_skeleton(animation.motion(phase)) for phase in phases]


def sample_frames(animation: Animation, loop_seconds: float) -> list[Frame]:
    """Return the frames of one loop. She blinks once per breath."""
    skeletons = sample_skeletons(animation, loop_seconds)
    ponytails = simulate_ponytail(skeletons, wall_x=animation.wall_x, frame_rate=FRAME_RATE)
    breath_seconds = min(loop_seconds, MAX_BREATH_SECONDS)
    frames = []
    for index, (skeleton, ponytail) in enumerate(zip(skeletons, ponytails, strict=True)):
        breath_phase = index / FRAME_RATE / breath_seconds % 1
        blink_offset_seconds = abs(breath_phase - BLINK_PHASE) * breath_seconds
        inhalation = (1 + math.cos(math.tau * breath_phase)) / 2
        eye_openness = clamp_unit(2 * blink_offset_seconds / BLINK_SECONDS)
        frames.append(Frame(skeleton, ponytail, inhalation, eye_openness))
    return frames
