"""Cardio with the hands on the floor."""

from dataclasses import replace
from itertools import pairwise

from tools.illustration.coach.animations.controls import (
    WRIST_CLEARANCE,
    get_ankle,
    plant_foot,
    position_ankle,
)
from tools.illustration.coach.animations.jumping_cardio import APEX, LANDING, TAKEOFF
from tools.illustration.coach.animations.poses import (
    HIGH_PLANK,
    PLANK_ANKLE_X,
    PLANK_FOOT,
    PLANK_HAND_X,
    PLANK_HEEL_LIFT,
    STAND,
    create_pike,
    find_upper_joint,
    get_torso_chord,
    interpolate,
    position_torso,
    support_on_hands,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_round_trip,
    create_alternation,
    create_loop,
)
from tools.illustration.coach.rig.pose import (
    Pose,
    Target,
    to_pair,
)
from tools.illustration.graphics.point import Point

CROUCH_FOOT = plant_foot(0, heel_lift=20)
CROUCH = support_on_hands(
    replace(STAND, flexion=38, head_angle=4, legs=to_pair(CROUCH_FOOT)),
    hip=Point(-5, 56.5),
    hand_x=PLANK_HAND_X,
)
HALF_CROUCH = replace(
    STAND, x=-15, y=68, torso_angle=36, flexion=12, head_angle=48, arms=to_pair(Target(33, 46, angle=-55))
)
DRIVEN_FOOT = position_ankle(-14, 23, angle=-118)

# The (near, far) hand positions after each step of the inchworm.
INCHWORM_HAND_XS = ((-53, -53), (-28, -53), (-28, -4), (21, -4), (21, 45), (45, 45))
INCHWORM_START_PHASE, INCHWORM_STEP_PHASE = 0.16, 0.06


def _animate_slow_mountain_climber() -> Animation:
    keyframes = {
        0.04: HIGH_PLANK,
        0.26: replace(create_pike(27), legs=(position_ankle(-50, 25, angle=-95), PLANK_FOOT)),
        0.47: replace(create_pike(25), legs=(DRIVEN_FOOT, PLANK_FOOT)),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_mountain_climber() -> Animation:
    drive = replace(create_pike(24), legs=(DRIVEN_FOOT, PLANK_FOOT))
    switch = replace(create_pike(31), legs=to_pair(position_ankle(-60, 25, angle=-85)))
    motion = create_alternation({0: drive, 0.3: drive, 0.65: switch})
    return Animation(motion, repetition_count=2, poster_phase=0.05)


def _animate_step_back_burpee() -> Animation:
    stepping_foot = position_ankle(-34, 25, angle=-75)
    keyframes = {
        0.02: STAND,
        0.11: HALF_CROUCH,
        0.19: CROUCH,
        0.255: replace(CROUCH, legs=(stepping_foot, CROUCH_FOOT)),
        0.32: replace(
            support_on_hands(CROUCH, hip=Point(-3, 53), hand_x=PLANK_HAND_X), legs=(PLANK_FOOT, CROUCH_FOOT)
        ),
        0.39: replace(create_pike(27), legs=(PLANK_FOOT, stepping_foot)),
        0.46: HIGH_PLANK,
    }
    return Animation(create_loop(build_round_trip(keyframes)), poster_phase=0.32)


def _animate_burpee() -> Animation:
    flight = support_on_hands(
        replace(CROUCH, flexion=14, head_angle=-6, legs=to_pair(position_ankle(-38, 32, angle=-70))),
        hip=Point(-1, 66),
        hand_x=PLANK_HAND_X,
    )
    keyframes = {
        0: replace(STAND, y=88, x=-3, torso_angle=80),
        0.09: HALF_CROUCH,
        0.17: CROUCH,
        0.21: CROUCH,
        0.27: flight,
        0.33: HIGH_PLANK,
        0.45: HIGH_PLANK,
        0.51: flight,
        0.57: CROUCH,
        0.61: CROUCH,
        0.7: HALF_CROUCH,
        0.765: TAKEOFF,
        0.81: APEX,
        0.855: TAKEOFF,
        0.915: LANDING,
    }
    return Animation(create_loop(keyframes), poster_phase=0.4)


def _create_inchworm_pose(near_hand: Target, far_hand: Target) -> Pose:
    """The shoulders are midway between the hands, and the heels lift as the hands advance."""
    start_x = INCHWORM_HAND_XS[0][0]
    shoulder = Point((near_hand.x + far_hand.x) / 2 - 2, 51.5)
    progress = (shoulder.x + 2 - start_x) / (PLANK_HAND_X - start_x)
    foot = plant_foot(PLANK_ANKLE_X, heel_lift=PLANK_HEEL_LIFT * progress**1.3)
    pose = replace(STAND, flexion=46 * (1 - progress), arms=(near_hand, far_hand), legs=to_pair(foot))
    leg_length = interpolate(79, 83.5, progress)
    hip = find_upper_joint(
        get_ankle(foot), shoulder, start_distance=leg_length, end_distance=get_torso_chord(pose).length
    )
    pose = position_torso(pose, hip=hip, shoulder=shoulder)
    return replace(pose, head_angle=pose.torso_angle + 4)


def _create_hand_step(start_x: float, end_x: float) -> Target:
    """Return the hand midway through a step; a hand that does not move stays planted."""
    lift = 0 if start_x == end_x else 7
    return Target((start_x + end_x) / 2, WRIST_CLEARANCE + lift, angle=-2 * lift, palm_contact=1)


def _animate_inchworm() -> Animation:
    stand = replace(STAND, x=PLANK_ANKLE_X + 1, legs=to_pair(plant_foot(PLANK_ANKLE_X)))
    hinge = replace(
        stand,
        x=PLANK_ANKLE_X - 9,
        y=88,
        torso_angle=5,
        flexion=36,
        head_angle=-10,
        arms=to_pair(Target(-56, 42, angle=-70)),
    )
    keyframes = {0.015: stand, 0.09: hinge}
    for index, ((near_x, far_x), (next_near_x, next_far_x)) in enumerate(pairwise(INCHWORM_HAND_XS)):
        phase = INCHWORM_START_PHASE + index * INCHWORM_STEP_PHASE
        keyframes[phase] = _create_inchworm_pose(
            _create_hand_step(near_x, near_x), _create_hand_step(far_x, far_x)
        )
        keyframes[phase + INCHWORM_STEP_PHASE / 2] = _create_inchworm_pose(
            _create_hand_step(near_x, next_near_x), _create_hand_step(far_x, next_far_x)
        )
    keyframes[0.47] = HIGH_PLANK
    return Animation(create_loop(build_round_trip(keyframes)), poster_phase=0.28)


ANIMATIONS = {
    "slow_mountain_climber": _animate_slow_mountain_climber(),
    "mountain_climber": _animate_mountain_climber(),
    "step_back_burpee": _animate_step_back_burpee(),
    "burpee": _animate_burpee(),
    "inchworm": _animate_inchworm(),
}
