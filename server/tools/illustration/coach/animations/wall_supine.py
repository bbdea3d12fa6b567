"""Exercises lying with the feet on the wall."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    position_ankle,
)
from tools.illustration.coach.animations.poses import (
    BRIDGE_START,
    CRUNCH,
    CRUNCH_START,
    SUPINE,
    create_hold,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_repetition,
    create_alternation,
    create_oscillation,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    Rotation,
    Target,
    to_pair,
)

WALL_X = 60
WALL_FOOT = Target(WALL_X, 66, angle=90)
WALL_FEET = to_pair(WALL_FOOT)
WALL_BRIDGE_START = replace(BRIDGE_START, legs=WALL_FEET)
WALL_BRIDGE = replace(WALL_BRIDGE_START, y=7.9, torso_angle=217, flexion=18, head_angle=170)
WALL_CRUNCH = replace(CRUNCH, legs=WALL_FEET)


def _animate_marching_bridge() -> Animation:
    peak = replace(WALL_BRIDGE, legs=(position_ankle(16, 86, angle=80), WALL_FOOT))
    return Animation(
        create_alternation(build_repetition(WALL_BRIDGE, peak)), poster_phase=0.25, wall_x=WALL_X
    )


def _animate_single_leg_bridge() -> Animation:
    start = replace(WALL_BRIDGE_START, legs=(Rotation(92, bend=5, end_bend=35), WALL_FOOT))
    peak = replace(WALL_BRIDGE, legs=(Rotation(88, bend=3, end_bend=35), WALL_FOOT))
    return Animation(create_repetition(start, peak), wall_x=WALL_X)


def _animate_toe_reach() -> Animation:
    legs = to_pair(position_ankle(36.2, 86.2, angle=135))
    start = replace(SUPINE, arms=to_pair(Rotation(66, bend=5)), legs=legs)
    peak = replace(CRUNCH, torso_angle=163, head_angle=128, arms=to_pair(Rotation(44, bend=3)), legs=legs)
    return Animation(create_repetition(start, peak), wall_x=46)


def _animate_hundred() -> Animation:
    low = replace(WALL_CRUNCH, arms=to_pair(Rotation(-10, bend=2)))
    high = replace(WALL_CRUNCH, arms=to_pair(Rotation(5, bend=2)))
    return Animation(create_oscillation(low, high), repetition_count=5, wall_x=WALL_X)


def _animate_legs_up() -> Animation:
    pose = replace(
        SUPINE,
        arms=to_pair(Rotation(-8, bend=50, end_bend=-34)),
        legs=to_pair(position_ankle(9.2, 94.3, angle=150)),
    )
    return Animation(create_hold(pose), wall_x=18)


ANIMATIONS = {
    "wall_glute_bridge": Animation(create_repetition(WALL_BRIDGE_START, WALL_BRIDGE), wall_x=WALL_X),
    "wall_marching_bridge": _animate_marching_bridge(),
    "wall_single_leg_bridge": _animate_single_leg_bridge(),
    "wall_crunch": Animation(
        create_repetition(replace(CRUNCH_START, legs=WALL_FEET), WALL_CRUNCH), wall_x=WALL_X
    ),
    "wall_toe_reach": _animate_toe_reach(),
    "wall_hundred": _animate_hundred(),
    "legs_up_the_wall": _animate_legs_up(),
}
