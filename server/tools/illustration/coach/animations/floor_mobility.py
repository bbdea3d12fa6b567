"""Stretches on the mat."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    plant_foot,
    plant_hands,
    position_ankle,
    rest_hands_on_hips,
)
from tools.illustration.coach.animations.poses import (
    DOWNWARD_DOG_HEEL_LIFT,
    DOWNWARD_DOG_LEG_ANGLE,
    HIGH_PLANK_ANGLE,
    KNEELING_FOOT,
    PLANK_ANKLE_X,
    PLANK_HEEL_LIFT,
    PRONE,
    QUADRUPED,
    STAND,
    SUPINE,
    SUPINE_FOOT,
    create_kneeling_pose,
    create_pike,
    interpolate,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_round_trip,
    create_alternation,
    create_loop,
    create_oscillation,
    create_parametric_repetition,
)
from tools.illustration.coach.rig.pose import (
    Pose,
    Rotation,
    Target,
    to_pair,
)


def _create_downward_dog_pose(progress: float) -> Pose:
    """`progress` is 0 for a high plank and 1 for a downward dog."""
    leg_angle = interpolate(HIGH_PLANK_ANGLE, DOWNWARD_DOG_LEG_ANGLE, progress)
    return create_pike(leg_angle, heel_lift=interpolate(PLANK_HEEL_LIFT, DOWNWARD_DOG_HEEL_LIFT, progress))


def _create_childs_pose(progress: float) -> Pose:
    pose = create_kneeling_pose(angle=interpolate(146, 150, progress), arms=plant_hands(52))
    return replace(pose, torso_angle=interpolate(-8, -6, progress), flexion=48, head_angle=-14)


def _create_hip_flexor_stretch_pose(progress: float) -> Pose:
    pose = create_kneeling_pose(angle=interpolate(82, 68, progress), arms=rest_hands_on_hips())
    return replace(pose, torso_angle=90, head_angle=90, legs=(KNEELING_FOOT, plant_foot(56)))


def _animate_cat_cow() -> Animation:
    cow = replace(QUADRUPED, x=1.4, torso_angle=7.6, flexion=-44, head_angle=52)
    cat = replace(QUADRUPED, x=2, torso_angle=7.6, flexion=76, head_angle=-48)
    keyframes = {0.05: cow, 0.25: replace(QUADRUPED, x=1, flexion=14, head_angle=2), 0.45: cat}
    return Animation(create_loop(build_round_trip(keyframes)), poster_phase=0)


def _animate_cobra() -> Animation:
    peak = replace(PRONE, torso_angle=33, flexion=-60, head_angle=68)
    return Animation(create_loop(build_round_trip({0.03: PRONE, 0.36: peak})))


def _animate_downward_dog() -> Animation:
    dog = _create_downward_dog_pose(1)
    pedal = replace(dog, legs=(dog.legs[0], plant_foot(PLANK_ANKLE_X, heel_lift=62)))
    return Animation(create_alternation({0: pedal, 0.35: pedal}), poster_phase=0)


def _animate_seated_forward_fold() -> Animation:
    start = replace(
        STAND,
        x=0,
        y=11.5,
        torso_angle=88,
        flexion=8,
        arms=to_pair(Rotation(-66, bend=30, end_bend=14)),
        legs=to_pair(position_ankle(83.4, 9.2, angle=76)),
    )
    peak = replace(
        start, torso_angle=44, flexion=44, head_angle=20, arms=to_pair(Rotation(-28, bend=6, end_bend=8))
    )
    return Animation(create_loop(build_round_trip({0.04: start, 0.3: peak})))


def _animate_lying_hamstring_stretch() -> Animation:
    start = replace(
        SUPINE,
        arms=to_pair(Target(-5, 36, angle=28, grip=0.4)),
        legs=(Rotation(99, bend=22, end_bend=12), SUPINE_FOOT),
    )
    peak = replace(
        start, arms=to_pair(Target(-8, 36, angle=32, grip=0.4)), legs=(Rotation(106, bend=5), SUPINE_FOOT)
    )
    return Animation(create_oscillation(start, peak))


def _animate_knee_hug() -> Animation:
    start = replace(
        SUPINE,
        arms=to_pair(Target(-16, 42, angle=58, grip=0.5)),
        legs=to_pair(Rotation(124, bend=126, end_bend=32)),
    )
    peak = replace(
        start,
        arms=to_pair(Target(-22, 38, angle=62, grip=0.5)),
        legs=to_pair(Rotation(135, bend=134, end_bend=32)),
    )
    return Animation(create_oscillation(start, peak))


ANIMATIONS = {
    "cat_cow": _animate_cat_cow(),
    "childs_pose": Animation(create_parametric_repetition(_create_childs_pose)),
    "hip_flexor_stretch": Animation(create_parametric_repetition(_create_hip_flexor_stretch_pose)),
    "cobra": _animate_cobra(),
    "downward_dog": _animate_downward_dog(),
    "plank_to_downward_dog": Animation(
        create_parametric_repetition(_create_downward_dog_pose), poster_phase=0.28
    ),
    "seated_forward_fold": _animate_seated_forward_fold(),
    "lying_hamstring_stretch": _animate_lying_hamstring_stretch(),
    "knee_hug": _animate_knee_hug(),
}
