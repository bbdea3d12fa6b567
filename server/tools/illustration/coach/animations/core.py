"""Core exercises."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    SUPPORTING_FOREARM,
    plant_hands,
    position_ankle,
    position_front_foot,
)
from tools.illustration.coach.animations.poses import (
    BRIDGE_START,
    CRUNCH,
    CRUNCH_START,
    FRONT_STAND,
    HIGH_PLANK,
    KNEELING_FOOT,
    PLANK_FOOT,
    PLANK_HANDS,
    QUADRUPED,
    STAND,
    SUPINE,
    create_hold,
    create_kneeling_pose,
    create_straight_pose,
)
from tools.illustration.coach.rig.animation import Animation
from tools.illustration.coach.rig.motion import (
    build_repetition,
    build_round_trip,
    create_alternation,
    create_loop,
    create_oscillation,
    create_repetition,
)
from tools.illustration.coach.rig.pose import (
    ControlPair,
    Rotation,
    Target,
    to_pair,
)

TABLETOP_LEG = Rotation(88, bend=88, end_bend=25)
TABLETOP = replace(SUPINE, legs=to_pair(TABLETOP_LEG))
FOREARMS = to_pair(SUPPORTING_FOREARM)


def _extend_leg(angle: float) -> Rotation:
    return Rotation(angle, bend=2, end_bend=38)


def _raise_hands_behind_head(lean: float) -> ControlPair:
    return Rotation(42 - lean, bend=140, grip=1), Rotation(42 + lean, bend=140, grip=1)


def _animate_toe_tap() -> Animation:
    peak = replace(TABLETOP, legs=(Rotation(47, bend=94, end_bend=62), TABLETOP_LEG))
    return Animation(create_alternation(build_repetition(TABLETOP, peak)), poster_phase=0.25)


def _animate_dead_bug() -> Animation:
    raised_arm = Rotation(88, bend=4)
    start = replace(TABLETOP, arms=to_pair(raised_arm))
    peak = replace(start, arms=(raised_arm, Rotation(162, bend=4)), legs=(_extend_leg(14), TABLETOP_LEG))
    return Animation(create_alternation(build_repetition(start, peak)), poster_phase=0.25)


def _animate_bird_dog() -> Animation:
    planted_hand = PLANK_HANDS[0]
    keyframes = {
        0.03: QUADRUPED,
        0.2: replace(
            QUADRUPED,
            arms=(planted_hand, Target(77, 22, angle=-16)),
            legs=(position_ankle(-68, 24, angle=-140), KNEELING_FOOT),
        ),
        0.38: replace(
            QUADRUPED,
            arms=(planted_hand, Target(95, 58, angle=5)),
            legs=(position_ankle(-83.8, 50, angle=-128), KNEELING_FOOT),
        ),
    }
    return Animation(create_alternation(build_round_trip(keyframes)), poster_phase=0.25)


def _animate_standing_side_crunch() -> Animation:
    start = replace(
        FRONT_STAND, arms=_raise_hands_behind_head(0), legs=to_pair(position_front_foot(10, swivel=40))
    )
    peak = replace(
        start,
        x=-6,
        torso_angle=78,
        flexion=40,
        head_angle=60,
        arms=_raise_hands_behind_head(30),
        legs=(position_front_foot(30, 42, swivel=20), start.legs[1]),
    )
    return Animation(create_alternation(build_repetition(start, peak)), poster_phase=0.25)


def _animate_reverse_crunch() -> Animation:
    start = replace(BRIDGE_START, legs=to_pair(Rotation(86, bend=96, end_bend=30)))
    peak = replace(
        start,
        y=8.2,
        torso_angle=200,
        flexion=54,
        head_angle=178,
        legs=to_pair(Rotation(146, bend=104, end_bend=30)),
    )
    return Animation(create_repetition(start, peak))


def _animate_single_leg_stretch() -> Animation:
    pose = replace(
        CRUNCH,
        arms=to_pair(Rotation(22, bend=34, grip=0.3)),
        legs=(Rotation(112, bend=110, end_bend=38), _extend_leg(24)),
    )
    return Animation(create_alternation({0: pose, 0.25: pose}), poster_phase=0)


def _animate_flutter_kick() -> Animation:
    pose = replace(SUPINE, legs=(_extend_leg(36), _extend_leg(17)))
    return Animation(create_alternation({0: pose}), repetition_count=3, poster_phase=0)


def _animate_seated_knee_tuck() -> Animation:
    tucked = replace(
        STAND,
        x=0,
        y=12,
        torso_angle=124,
        flexion=12,
        head_angle=100,
        arms=plant_hands(-40),
        legs=to_pair(Rotation(72, bend=104, end_bend=30)),
    )
    extended = replace(tucked, torso_angle=134, head_angle=108, legs=to_pair(_extend_leg(16)))
    return Animation(create_repetition(extended, tucked))


def _animate_side_plank() -> Animation:
    pose = replace(
        FRONT_STAND,
        y=32.6,
        torso_angle=164,
        head_angle=158,
        arms=(Rotation(80, bend=4), SUPPORTING_FOREARM),
        legs=(Rotation(-17.6), Rotation(193.4)),
    )
    return Animation(create_hold(pose))


def _animate_leg_raise() -> Animation:
    raised, lowered = (replace(SUPINE, legs=to_pair(_extend_leg(angle))) for angle in (86, 16))
    return Animation(create_repetition(raised, lowered), poster_phase=0.18)


def _animate_plank_leg_lift() -> Animation:
    peak = replace(HIGH_PLANK, legs=(Rotation(-180, bend=2, end_bend=22), PLANK_FOOT))
    return Animation(create_alternation(build_repetition(HIGH_PLANK, peak)), poster_phase=0.25)


def _animate_hollow_hold() -> Animation:
    pose = replace(CRUNCH, arms=to_pair(Rotation(8, bend=3)), legs=to_pair(_extend_leg(20)))
    return Animation(create_oscillation(pose, replace(pose, legs=to_pair(_extend_leg(22)))))


def _animate_v_up() -> Animation:
    start = replace(CRUNCH_START, legs=to_pair(_extend_leg(4)))
    curl = replace(CRUNCH, torso_angle=160, flexion=46, legs=to_pair(_extend_leg(22)))
    peak = replace(curl, y=12.4, torso_angle=126, flexion=20, head_angle=102, legs=to_pair(_extend_leg(52)))
    return Animation(create_loop(build_round_trip({0.03: start, 0.24: curl, 0.46: peak})))


ANIMATIONS = {
    "crunch": Animation(create_repetition(CRUNCH_START, CRUNCH)),
    "toe_tap": _animate_toe_tap(),
    "dead_bug": _animate_dead_bug(),
    "bird_dog": _animate_bird_dog(),
    "knee_plank": Animation(create_hold(create_kneeling_pose(angle=16.8, arms=FOREARMS))),
    "standing_side_crunch": _animate_standing_side_crunch(),
    "forearm_plank": Animation(create_hold(create_straight_pose(PLANK_FOOT, angle=7.5, arms=FOREARMS))),
    "reverse_crunch": _animate_reverse_crunch(),
    "single_leg_stretch": _animate_single_leg_stretch(),
    "flutter_kick": _animate_flutter_kick(),
    "seated_knee_tuck": _animate_seated_knee_tuck(),
    "side_plank": _animate_side_plank(),
    "leg_raise": _animate_leg_raise(),
    "plank_leg_lift": _animate_plank_leg_lift(),
    "hollow_hold": _animate_hollow_hold(),
    "v_up": _animate_v_up(),
}
