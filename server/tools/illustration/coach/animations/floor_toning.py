"""Strength exercises on the mat."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    SUPPORTING_FOREARM,
    plant_foot,
    plant_hands,
)
from tools.illustration.coach.animations.poses import (
    BRIDGE_START,
    FRONT_STAND,
    HIGH_PLANK_ANGLE,
    KNEELING_FOOT,
    PLANK_FOOT,
    PRONE,
    QUADRUPED,
    STAND,
    SUPINE_FOOT,
    create_kneeling_pose,
    create_straight_pose,
    interpolate,
    rest_front_hands_on_hips,
    support_on_hands,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    create_parametric_repetition,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    Pose,
    Rotation,
    to_pair,
)
from tools.illustration.graphics.point import Point

BRIDGE = replace(BRIDGE_START, torso_angle=209, flexion=14, head_angle=175)


def _create_push_up_pose(progress: float) -> Pose:
    angle = interpolate(HIGH_PLANK_ANGLE, 5.5, progress)
    return create_straight_pose(PLANK_FOOT, angle=angle, arms=plant_hands(43))


def _create_knee_push_up_pose(progress: float) -> Pose:
    return create_kneeling_pose(angle=interpolate(33.6, 14, progress), arms=plant_hands(74))


def _create_reverse_tabletop_pose(progress: float) -> Pose:
    seated = replace(
        STAND, flexion=-6, head_angle=interpolate(98, 158, progress), legs=to_pair(plant_foot(45))
    )
    hip = Point(-12, 12).interpolate(Point(2, 49), progress)
    return support_on_hands(seated, hip=hip, hand_x=-42)


def _animate_single_leg_bridge() -> Animation:
    start = replace(BRIDGE_START, legs=(Rotation(58, bend=3, end_bend=25), SUPINE_FOOT))
    peak = replace(BRIDGE, legs=(Rotation(36, bend=2, end_bend=25), SUPINE_FOOT))
    return Animation(create_repetition(start, peak))


def _animate_donkey_kick() -> Animation:
    start = replace(QUADRUPED, legs=(Rotation(-100, bend=92, end_bend=30), KNEELING_FOOT))
    peak = replace(QUADRUPED, legs=(Rotation(-182, bend=88, end_bend=4), KNEELING_FOOT))
    return Animation(create_repetition(start, peak))


def _animate_side_lying_leg_lift() -> Animation:
    lower_leg = Rotation(182.5)
    start = replace(
        FRONT_STAND,
        y=17,
        torso_angle=146,
        flexion=40,
        head_angle=118,
        legs=(Rotation(-6), lower_leg),
    )
    start = replace(start, arms=(rest_front_hands_on_hips(start).arms[0], SUPPORTING_FOREARM))
    return Animation(create_repetition(start, replace(start, legs=(Rotation(30), lower_leg))))


def _animate_superwoman() -> Animation:
    start = replace(PRONE, arms=to_pair(Rotation(-11, bend=4, end_bend=4)))
    peak = replace(
        start,
        torso_angle=12,
        flexion=-30,
        head_angle=24,
        arms=to_pair(Rotation(12, bend=3)),
        legs=to_pair(Rotation(-190, bend=3, end_bend=55)),
    )
    return Animation(create_repetition(start, peak))


ANIMATIONS = {
    "glute_bridge": Animation(create_repetition(BRIDGE_START, BRIDGE)),
    "single_leg_bridge": _animate_single_leg_bridge(),
    "donkey_kick": _animate_donkey_kick(),
    "side_lying_leg_lift": _animate_side_lying_leg_lift(),
    "knee_push_up": Animation(create_parametric_repetition(_create_knee_push_up_pose), poster_phase=0.17),
    "push_up": Animation(create_parametric_repetition(_create_push_up_pose), poster_phase=0.22),
    "reverse_tabletop": Animation(create_parametric_repetition(_create_reverse_tabletop_pose)),
    "superwoman": _animate_superwoman(),
}
