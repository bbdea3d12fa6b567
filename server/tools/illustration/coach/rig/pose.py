"""Pose data types. Units are centimeters and degrees; y points up and the floor is y = 0.

In the side view the coach faces +x, and each limb pair is (near, far). In the front view each pair is
(+x side, -x side), and the second control is mirrored, so that its +x also points away from the body.
"""

from dataclasses import dataclass, replace
from typing import Literal

View = Literal["side", "front"]


@dataclass(frozen=True)
class Target:
    """Inverse kinematics: the wrist or the ball of the foot is at (`x`, `y`).

    `angle` is the absolute angle of the hand or foot. `swivel` turns the elbow or knee about the limb's
    axis: 0 is in the picture plane and 90 points at the camera. `palm_contact` is 1 for a flat palm.
    """

    x: float
    y: float
    angle: float = 0
    swivel: float = 0
    grip: float = 0
    palm_contact: float = 0


@dataclass(frozen=True)
class Rotation:
    """Forward kinematics: `angle` is the absolute angle of the upper arm or thigh.

    `bend` is elbow or knee flexion, `end_bend` is wrist extension or ankle plantar flexion, and `grip`
    is 0 for an open hand and 1 for a fist.
    """

    angle: float
    bend: float = 0
    end_bend: float = 0
    grip: float = 0


@dataclass(frozen=True)
class Blend:
    """The transition between a Target and a Rotation: `start` at `ratio` 0 and `end` at `ratio` 1."""

    start: "Control"
    end: "Control"
    ratio: float


Control = Target | Rotation | Blend
ControlPair = tuple[Control, Control]


@dataclass(frozen=True)
class Pose:
    """(`x`, `y`) is the position of the `anchor` joint.

    `torso_angle` is the hip-to-shoulder angle, `flexion` the total clockwise bend of the spine, and
    `head_angle` the absolute neck-to-crown angle.
    """

    x: float
    y: float
    torso_angle: float
    flexion: float
    head_angle: float
    arms: ControlPair
    legs: ControlPair
    anchor: Literal["hip", "shoulder"] = "hip"
    view: View = "side"


def to_pair(control: Control) -> ControlPair:
    return control, control


def swap_sides(pose: Pose) -> Pose:
    """Return `pose` performed on the other side of the body."""
    swapped = replace(pose, arms=(pose.arms[1], pose.arms[0]), legs=(pose.legs[1], pose.legs[0]))
    if pose.view == "side":
        return swapped
    return replace(
        swapped,
        x=-pose.x,
        torso_angle=180 - pose.torso_angle,
        flexion=-pose.flexion,
        head_angle=180 - pose.head_angle,
    )
