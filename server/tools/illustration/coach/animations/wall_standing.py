"""Standing exercises at the wall."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    FORWARD_ARMS,
    HANGING_ARMS,
    plant_foot,
    plant_hands_on_wall,
    position_ankle,
)
from tools.illustration.coach.animations.poses import (
    FLAT_FOOT,
    STAND,
    create_hold,
    create_straight_pose,
    interpolate,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_repetition,
    build_round_trip,
    create_alternation,
    create_loop,
    create_oscillation,
    create_parametric_repetition,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    Pose,
    Rotation,
    to_pair,
)

BACK_WALL_X = -43
PUSH_UP_WALL_X = 79
CALF_RAISE_WALL_X = 52
BACK_ON_WALL = replace(
    STAND,
    x=-31,
    y=91,
    torso_angle=93,
    flexion=0,
    head_angle=88,
    arms=to_pair(Rotation(-94, bend=6)),
    legs=to_pair(plant_foot(-20)),
)
WALL_SIT = replace(BACK_ON_WALL, x=-32, y=50, arms=FORWARD_ARMS, legs=to_pair(plant_foot(11)))


def _create_push_up_pose(progress: float) -> Pose:
    hands = plant_hands_on_wall(PUSH_UP_WALL_X, y=126)
    return create_straight_pose(FLAT_FOOT, angle=interpolate(78, 68.5, progress), arms=hands)


def _create_calf_raise_pose(progress: float) -> Pose:
    hands = plant_hands_on_wall(CALF_RAISE_WALL_X, y=124)
    return create_straight_pose(plant_foot(0, heel_lift=38 * progress), angle=89, arms=hands)


def _animate_sit_heel_raise() -> Animation:
    start = replace(WALL_SIT, arms=to_pair(Rotation(-72, bend=135, grip=0.8)))
    peak = replace(start, legs=to_pair(plant_foot(11, heel_lift=34)))
    return Animation(create_repetition(start, peak), wall_x=BACK_WALL_X)


def _animate_slide() -> Animation:
    start = replace(BACK_ON_WALL, y=85, legs=to_pair(plant_foot(2)))
    peak = replace(start, y=69, arms=FORWARD_ARMS)
    return Animation(create_repetition(start, peak), wall_x=BACK_WALL_X)


def _animate_kickback() -> Animation:
    wall_x = 69
    start = replace(
        STAND,
        x=-2,
        y=91.3,
        torso_angle=62,
        head_angle=70,
        arms=plant_hands_on_wall(wall_x, y=126),
        legs=(Rotation(-113, bend=6, end_bend=14), FLAT_FOOT),
    )
    peak = replace(start, torso_angle=59, legs=(Rotation(-145, bend=2, end_bend=26), FLAT_FOOT))
    return Animation(create_repetition(start, peak), wall_x=wall_x)


def _animate_knee_drive() -> Animation:
    wall_x = 110
    foot = plant_foot(0, heel_lift=30)
    start = create_straight_pose(foot, angle=66, arms=plant_hands_on_wall(wall_x, y=127))
    peak = replace(start, legs=(position_ankle(54, 54, angle=-45), foot))
    return Animation(create_alternation(build_repetition(start, peak)), poster_phase=0.25, wall_x=wall_x)


def _animate_leg_lift() -> Animation:
    peak = replace(BACK_ON_WALL, legs=(Rotation(-24, bend=3, end_bend=20), BACK_ON_WALL.legs[1]))
    motion = create_alternation(build_repetition(BACK_ON_WALL, peak))
    return Animation(motion, poster_phase=0.25, wall_x=BACK_WALL_X)


def _animate_roll_down() -> Animation:
    start = replace(BACK_ON_WALL, y=88.5, legs=to_pair(plant_foot(-12)))
    keyframes = {
        0.03: start,
        0.13: replace(start, torso_angle=83, flexion=24, head_angle=48, arms=HANGING_ARMS),
        0.27: replace(start, torso_angle=48, flexion=64, head_angle=-8, arms=HANGING_ARMS),
        0.45: replace(start, x=-30, torso_angle=-10, flexion=70, head_angle=-68, arms=HANGING_ARMS),
    }
    return Animation(create_loop(build_round_trip(keyframes)), poster_phase=0.25, wall_x=BACK_WALL_X)


def _animate_calf_stretch() -> Animation:
    wall_x = 62
    back_foot = plant_foot(-38)

    def create_stretch_pose(leg_angle: float) -> Pose:
        pose = create_straight_pose(back_foot, angle=leg_angle, arms=plant_hands_on_wall(wall_x, y=124))
        return replace(pose, torso_angle=71, head_angle=78, legs=(back_foot, plant_foot(22)))

    return Animation(create_oscillation(create_stretch_pose(66), create_stretch_pose(62.5)), wall_x=wall_x)


def _animate_shoulder_stretch() -> Animation:
    wall_x = 87.5
    start = replace(
        STAND, x=-8, y=90.8, torso_angle=14, flexion=-6, head_angle=6, arms=plant_hands_on_wall(wall_x, y=112)
    )
    peak = replace(start, torso_angle=8, flexion=-14, head_angle=2)
    return Animation(create_oscillation(start, peak), wall_x=wall_x)


ANIMATIONS = {
    "wall_sit": Animation(create_hold(WALL_SIT), wall_x=BACK_WALL_X),
    "wall_sit_heel_raise": _animate_sit_heel_raise(),
    "wall_slide": _animate_slide(),
    "wall_push_up": Animation(
        create_parametric_repetition(_create_push_up_pose), poster_phase=0.27, wall_x=PUSH_UP_WALL_X
    ),
    "wall_calf_raise": Animation(
        create_parametric_repetition(_create_calf_raise_pose), wall_x=CALF_RAISE_WALL_X
    ),
    "wall_kickback": _animate_kickback(),
    "wall_knee_drive": _animate_knee_drive(),
    "wall_leg_lift": _animate_leg_lift(),
    "wall_roll_down": _animate_roll_down(),
    "wall_calf_stretch": _animate_calf_stretch(),
    "wall_shoulder_stretch": _animate_shoulder_stretch(),
}
