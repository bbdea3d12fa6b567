"""Standing cardio that keeps one foot on the floor."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    BACKWARD_SWING,
    FORWARD_SWING,
    MID_SWING,
    plant_foot,
    position_ankle,
    position_front_foot,
)
from tools.illustration.coach.animations.poses import (
    FLAT_FOOT,
    FRONT_STAND,
    STAND,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_round_trip,
    create_alternation,
    create_loop,
)
from tools.illustration.coach.rig.pose import (
    Rotation,
    to_pair,
)

GUARD_ARM = Rotation(-64, bend=132, grip=1)
PUNCH_ARM = Rotation(-4, bend=12, end_bend=-6, grip=1)


def _animate_march() -> Animation:
    start = replace(STAND, y=90.8, arms=to_pair(MID_SWING))
    peak = replace(
        STAND, arms=(BACKWARD_SWING, FORWARD_SWING), legs=(position_ankle(22, 34, angle=-25), FLAT_FOOT)
    )
    return Animation(create_alternation({0: start, 0.5: peak}), repetition_count=2, poster_phase=0.25)


def _animate_step_touch() -> Animation:
    planted_foot, lifted_foot = position_front_foot(28), position_front_foot(8, 6)
    opening_arms = to_pair(Rotation(-48, bend=6))
    keyframes = {
        0: replace(
            FRONT_STAND,
            x=20,
            y=88,
            arms=to_pair(Rotation(-78, bend=-24)),
            legs=(planted_foot, position_front_foot(-14)),
        ),
        0.24: replace(FRONT_STAND, x=13, y=90, arms=opening_arms, legs=(planted_foot, lifted_foot)),
        0.48: replace(FRONT_STAND, y=86, arms=to_pair(Rotation(-10, bend=10)), legs=to_pair(planted_foot)),
        0.74: replace(FRONT_STAND, x=-13, y=90, arms=opening_arms, legs=(lifted_foot, planted_foot)),
    }
    return Animation(create_alternation(keyframes), poster_phase=0.24)


def _animate_hamstring_curl() -> Animation:
    start = replace(STAND, y=89.5, torso_angle=86, arms=to_pair(Rotation(-30, bend=25, grip=1)))
    keyframes = {
        0.04: start,
        0.25: replace(
            start,
            y=91,
            arms=to_pair(Rotation(-88, bend=70, grip=1)),
            legs=(position_ankle(-28, 24, angle=-65), FLAT_FOOT),
        ),
        0.5: replace(
            start,
            y=91.5,
            arms=to_pair(Rotation(-140, bend=105, grip=1)),
            legs=(position_ankle(-41, 64, angle=-135), FLAT_FOOT),
        ),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_step_jack() -> Animation:
    standing_foot = FRONT_STAND.legs[1]
    keyframes = {
        0.02: replace(FRONT_STAND, y=90),
        0.25: replace(
            FRONT_STAND,
            x=-4,
            y=87.5,
            arms=to_pair(Rotation(-6, bend=10)),
            legs=(position_front_foot(26, 7), standing_foot),
        ),
        0.5: replace(
            FRONT_STAND,
            x=-5,
            y=82.5,
            arms=to_pair(Rotation(62, bend=24)),
            legs=(position_front_foot(41), standing_foot),
        ),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_boxer_punch() -> Animation:
    guard = replace(
        STAND,
        x=-2,
        y=86,
        torso_angle=85,
        flexion=4,
        head_angle=84,
        arms=to_pair(GUARD_ARM),
        legs=(plant_foot(-26, heel_lift=22), plant_foot(20)),
    )
    punch = replace(guard, x=2, y=87, torso_angle=81)
    keyframes = {
        0: guard,
        0.22: replace(punch, arms=(GUARD_ARM, PUNCH_ARM)),
        0.5: guard,
        0.72: replace(punch, arms=(PUNCH_ARM, GUARD_ARM)),
    }
    return Animation(create_loop(keyframes), repetition_count=2, poster_phase=0.72)


def _animate_front_kick() -> Animation:
    guard = replace(STAND, y=90, arms=to_pair(GUARD_ARM))
    keyframes = {
        0.05: guard,
        0.3: replace(guard, torso_angle=93, legs=(position_ankle(30, 46, angle=-25), FLAT_FOOT)),
        0.5: replace(
            guard, x=3, torso_angle=100, flexion=8, legs=(position_ankle(83, 68, angle=52), FLAT_FOOT)
        ),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_dip_and_reach() -> Animation:
    keyframes = {
        0: replace(
            STAND,
            x=-14,
            y=75,
            torso_angle=60,
            flexion=-8,
            head_angle=76,
            arms=to_pair(Rotation(-128, bend=10)),
        ),
        0.27: replace(STAND, x=-2, y=89, torso_angle=83, arms=to_pair(Rotation(-25, bend=14))),
        0.46: replace(
            STAND,
            x=6,
            y=96.4,
            head_angle=96,
            arms=(Rotation(50, bend=6), Rotation(54, bend=6)),
            legs=to_pair(plant_foot(0, heel_lift=30)),
        ),
    }
    return Animation(create_loop(build_round_trip(keyframes)))


def _animate_power_knee() -> Animation:
    standing_foot = plant_foot(8)
    keyframes = {
        0: replace(
            STAND,
            x=-6,
            y=84,
            torso_angle=68,
            head_angle=80,
            arms=to_pair(Rotation(40, bend=8, grip=0.5)),
            legs=(plant_foot(-63, heel_lift=55), standing_foot),
        ),
        0.25: replace(
            STAND,
            x=0,
            y=88,
            torso_angle=76,
            head_angle=82,
            arms=to_pair(Rotation(-18, bend=50, grip=0.8)),
            legs=(position_ankle(-16, 28, angle=-62), standing_foot),
        ),
        0.5: replace(
            STAND,
            x=5,
            y=90,
            torso_angle=84,
            flexion=16,
            head_angle=80,
            arms=to_pair(Rotation(-76, bend=76, grip=1)),
            legs=(position_ankle(30, 52, angle=-35), standing_foot),
        ),
    }
    return Animation(create_loop(build_round_trip(keyframes)), repetition_count=2)


ANIMATIONS = {
    "march": _animate_march(),
    "step_touch": _animate_step_touch(),
    "hamstring_curl": _animate_hamstring_curl(),
    "step_jack": _animate_step_jack(),
    "boxer_punch": _animate_boxer_punch(),
    "front_kick": _animate_front_kick(),
    "dip_and_reach": _animate_dip_and_reach(),
    "power_knee": _animate_power_knee(),
}
