"""Standing warm-ups and stretches, and the rest between intervals."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    position_front_foot,
    rest_hands_on_hips,
)
from tools.illustration.coach.animations.poses import (
    FLAT_FOOT,
    FRONT_STAND,
    STAND,
    rest_front_hands_on_hips,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_round_trip,
    create_alternation,
    create_loop,
    create_oscillation,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    Pose,
    Rotation,
    Target,
    to_pair,
)


def _create_arm_circle_pose(phase: float) -> Pose:
    angle = -90 + 360 * phase
    return replace(STAND, arms=(Rotation(angle, bend=8), Rotation(angle + 5, bend=8)))


def _animate_overhead_reach() -> Animation:
    peak = replace(FRONT_STAND, arms=to_pair(Rotation(70, bend=22)))
    return Animation(create_oscillation(peak, FRONT_STAND), poster_phase=0.12)


def _animate_leg_swing() -> Animation:
    stand = replace(STAND, arms=rest_hands_on_hips())
    keyframes = {
        0: replace(stand, torso_angle=85, legs=(Rotation(-118, bend=16, end_bend=15), FLAT_FOOT)),
        0.25: replace(stand, legs=(Rotation(-70, bend=52, end_bend=-10), FLAT_FOOT)),
        0.5: replace(stand, torso_angle=94, flexion=4, legs=(Rotation(-28, bend=6, end_bend=10), FLAT_FOOT)),
    }
    return Animation(create_loop(build_round_trip(keyframes)), repetition_count=2)


def _animate_side_bend() -> Animation:
    upright = replace(
        FRONT_STAND, y=90.4, arms=to_pair(Rotation(-76, bend=-5)), legs=to_pair(position_front_foot(20))
    )
    keyframes = {
        0.02: upright,
        0.22: replace(upright, arms=(upright.arms[0], Rotation(52, bend=16))),
        0.4: replace(
            upright,
            x=-3,
            y=89.4,
            torso_angle=74,
            flexion=36,
            head_angle=56,
            arms=(Rotation(-86, bend=-8), Rotation(108, bend=28)),
        ),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_neck_stretch() -> Animation:
    tilted = replace(FRONT_STAND, head_angle=58)
    return Animation(create_alternation(build_round_trip({0: FRONT_STAND, 0.3: tilted})), poster_phase=0.75)


def _animate_chest_opener() -> Animation:
    start = replace(STAND, arms=(Rotation(-116, bend=10, grip=0.9), Rotation(-118, bend=10, grip=0.9)))
    peak = replace(
        start,
        x=2,
        torso_angle=91,
        flexion=-20,
        head_angle=102,
        arms=(Rotation(-134, bend=3, grip=0.9), Rotation(-136, bend=3, grip=0.9)),
    )
    return Animation(create_repetition(start, peak))


def _animate_quad_stretch() -> Animation:
    balancing_arm = Rotation(-12, bend=8)
    start = replace(
        STAND,
        torso_angle=88,
        arms=(Target(-24, 94, angle=-112, grip=0.6), balancing_arm),
        legs=(Rotation(-98, bend=146, end_bend=45), FLAT_FOOT),
    )
    peak = replace(
        start,
        arms=(Target(-26, 95, angle=-114, grip=0.6), balancing_arm),
        legs=(Rotation(-104, bend=143, end_bend=48), FLAT_FOOT),
    )
    return Animation(create_oscillation(start, peak))


def _animate_forward_fold() -> Animation:
    start = replace(
        STAND,
        x=-10,
        y=89.5,
        torso_angle=-24,
        flexion=50,
        head_angle=-66,
        arms=to_pair(Rotation(-100, bend=20, end_bend=10)),
    )
    return Animation(create_oscillation(start, replace(start, torso_angle=-32, head_angle=-74)))


def _animate_rest() -> Animation:
    pose = replace(
        FRONT_STAND,
        x=2,
        y=90.6,
        torso_angle=92,
        flexion=3,
        head_angle=88,
        legs=to_pair(position_front_foot(16)),
    )
    return Animation(create_alternation({0: rest_front_hands_on_hips(pose)}), poster_phase=0)


REST_ANIMATION = _animate_rest()
ANIMATIONS = {
    "overhead_reach": _animate_overhead_reach(),
    "arm_circle": Animation(_create_arm_circle_pose, poster_phase=0.28),
    "leg_swing": _animate_leg_swing(),
    "side_bend": _animate_side_bend(),
    "neck_stretch": _animate_neck_stretch(),
    "chest_opener": _animate_chest_opener(),
    "quad_stretch": _animate_quad_stretch(),
    "forward_fold": _animate_forward_fold(),
}
