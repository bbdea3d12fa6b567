"""Standing strength exercises."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    BACKWARD_SWING,
    FORWARD_SWING,
    HANGING_ARMS,
    MID_SWING,
    plant_foot,
    position_ankle,
    position_front_foot,
    rest_hands_on_hips,
)
from tools.illustration.coach.animations.poses import (
    FLAT_FOOT,
    FRONT_STAND,
    SQUAT,
    STAND,
    rest_front_hands_on_hips,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_round_trip,
    create_alternation,
    create_oscillation,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    Rotation,
    to_pair,
)

LUNGE_ANKLE_X = -91.5
LUNGE_TOP = replace(
    STAND, x=-34, y=81, torso_angle=87, flexion=-6, legs=(FLAT_FOOT, plant_foot(LUNGE_ANKLE_X, heel_lift=52))
)
LUNGE = replace(
    LUNGE_TOP,
    x=-38,
    y=53,
    arms=(BACKWARD_SWING, FORWARD_SWING),
    legs=(FLAT_FOOT, plant_foot(LUNGE_ANKLE_X, heel_lift=74)),
)


def _animate_sumo_squat() -> Animation:
    start = replace(FRONT_STAND, y=85.5, legs=to_pair(position_front_foot(40, swivel=46)))
    return Animation(
        create_repetition(rest_front_hands_on_hips(start), rest_front_hands_on_hips(replace(start, y=58)))
    )


def _animate_squat_pulse() -> Animation:
    low = replace(SQUAT, arms=to_pair(Rotation(-62, bend=112, grip=0.9)))
    high = replace(low, x=-21, y=60, torso_angle=57)
    return Animation(create_oscillation(high, low), repetition_count=3)


def _animate_reverse_lunge() -> Animation:
    keyframes = {
        0.02: replace(STAND, arms=to_pair(MID_SWING)),
        0.16: replace(
            STAND,
            x=-8,
            y=89,
            torso_angle=85,
            arms=to_pair(MID_SWING),
            legs=(FLAT_FOOT, position_ankle(-36, 23, angle=-50)),
        ),
        0.3: replace(
            LUNGE_TOP, x=-30, y=77, arms=(Rotation(-112, bend=85, grip=1), Rotation(-76, bend=90, grip=1))
        ),
        0.48: LUNGE,
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_split_squat() -> Animation:
    arms = rest_hands_on_hips(LUNGE.torso_angle)
    return Animation(create_repetition(replace(LUNGE_TOP, arms=arms), replace(LUNGE, arms=arms)))


def _animate_side_lunge() -> Animation:
    start = replace(FRONT_STAND, y=83, legs=to_pair(position_front_foot(46, swivel=80)))
    keyframes = {0.02: start, 0.24: replace(start, x=14, y=73.8), 0.45: replace(start, x=26, y=62.6)}
    keyframes = {phase: rest_front_hands_on_hips(pose) for phase, pose in keyframes.items()}
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_good_morning() -> Animation:
    start = replace(STAND, y=91.3, arms=rest_hands_on_hips())
    peak = replace(start, x=-17, y=88, torso_angle=18, head_angle=26, arms=rest_hands_on_hips(18))
    return Animation(create_repetition(start, peak))


def _animate_single_leg_deadlift() -> Animation:
    start = replace(STAND, y=91.2, torso_angle=84, legs=(Rotation(-102, bend=22, end_bend=8), FLAT_FOOT))
    peak = replace(
        start,
        x=-5,
        y=90.4,
        torso_angle=8,
        head_angle=14,
        arms=HANGING_ARMS,
        legs=(Rotation(-173, bend=3, end_bend=14), FLAT_FOOT),
    )
    return Animation(create_repetition(start, peak))


def _animate_side_leg_lift() -> Animation:
    standing_foot = position_front_foot(7)
    start = replace(
        FRONT_STAND,
        x=-4,
        torso_angle=91,
        legs=(Rotation(-80), standing_foot),
    )
    peak = replace(
        start,
        x=-5,
        y=92.4,
        torso_angle=94,
        flexion=6,
        legs=(Rotation(-50), standing_foot),
    )
    return Animation(create_repetition(rest_front_hands_on_hips(start), rest_front_hands_on_hips(peak)))


def _animate_overhead_press() -> Animation:
    start = replace(
        FRONT_STAND,
        y=91.2,
        arms=to_pair(Rotation(-14, bend=102, grip=1)),
        legs=to_pair(position_front_foot(16)),
    )
    peak = replace(start, arms=to_pair(Rotation(68, bend=20, grip=1)))
    return Animation(create_repetition(start, peak), poster_phase=0.1)


def _animate_tricep_kickback() -> Animation:
    start = replace(
        STAND, x=-17, y=84, torso_angle=38, head_angle=46, arms=to_pair(Rotation(-172, bend=92, grip=1))
    )
    return Animation(create_repetition(start, replace(start, arms=to_pair(Rotation(-174, bend=3, grip=1)))))


ANIMATIONS = {
    "squat": Animation(create_repetition(STAND, SQUAT)),
    "sumo_squat": _animate_sumo_squat(),
    "squat_pulse": _animate_squat_pulse(),
    "reverse_lunge": _animate_reverse_lunge(),
    "split_squat": _animate_split_squat(),
    "side_lunge": _animate_side_lunge(),
    "good_morning": _animate_good_morning(),
    "single_leg_deadlift": _animate_single_leg_deadlift(),
    "standing_side_leg_lift": _animate_side_leg_lift(),
    "overhead_press": _animate_overhead_press(),
    "tricep_kickback": _animate_tricep_kickback(),
}
