"""Standing cardio in which both feet leave the floor."""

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
    FRONT_STAND,
    SQUAT,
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
    Target,
    swap_sides,
    to_pair,
)

TAKEOFF = replace(
    STAND,
    x=5,
    y=94,
    torso_angle=87,
    arms=to_pair(Rotation(5, bend=20)),
    legs=to_pair(plant_foot(0, heel_lift=38)),
)
APEX = replace(
    TAKEOFF,
    y=112,
    torso_angle=90,
    head_angle=94,
    arms=(Rotation(42, bend=14), Rotation(46, bend=14)),
    legs=to_pair(position_ankle(3, 30.6, angle=-48)),
)
LANDING = replace(STAND, x=-15, y=71, torso_angle=62, head_angle=78, arms=to_pair(Rotation(-62, bend=50)))


def _animate_run(*, rising_foot: Target, peak_foot: Target) -> Animation:
    """Run on the spot. The free foot passes through `rising_foot` to `peak_foot` and back."""
    stance = replace(
        STAND,
        x=3,
        y=90.5,
        torso_angle=87,
        arms=(BACKWARD_SWING, FORWARD_SWING),
        legs=(peak_foot, plant_foot(0, heel_lift=14)),
    )
    push_off = replace(
        stance,
        y=95,
        arms=(Rotation(-118, bend=85, grip=1), Rotation(-72, bend=92, grip=1)),
        legs=(rising_foot, plant_foot(0, heel_lift=36)),
    )
    flight = replace(stance, y=97.5, arms=to_pair(MID_SWING), legs=to_pair(position_ankle(2, 19, angle=-42)))
    motion = create_alternation({0: stance, 0.3: push_off, 0.5: flight, 0.7: swap_sides(push_off)})
    return Animation(motion, repetition_count=3, poster_phase=0)


def _animate_jumping_jack() -> Animation:
    closed = replace(FRONT_STAND, legs=to_pair(position_front_foot(8, swivel=72)))
    wide = replace(FRONT_STAND, legs=to_pair(position_front_foot(36, swivel=66)))
    keyframes = {
        0: replace(closed, y=88),
        0.09: replace(closed, y=90.5, arms=to_pair(Rotation(-68, bend=2))),
        0.25: replace(
            wide,
            y=96,
            arms=to_pair(Rotation(-5, bend=14)),
            legs=to_pair(position_front_foot(22, 7, swivel=70)),
        ),
        0.41: replace(wide, y=85.5, arms=to_pair(Rotation(52, bend=20))),
        0.5: replace(wide, y=82.5, arms=to_pair(Rotation(62, bend=26))),
    }
    return Animation(create_loop(build_round_trip(keyframes)), repetition_count=2, poster_phase=0.41)


def _animate_skipping() -> Animation:
    start = replace(
        FRONT_STAND,
        y=87,
        arms=to_pair(Rotation(-78, bend=44, end_bend=20, grip=1)),
        legs=to_pair(position_front_foot(8)),
    )
    keyframes = {
        0: start,
        0.2: replace(start, y=90.4, arms=to_pair(Rotation(-77, bend=38, grip=1))),
        0.5: replace(
            start,
            y=97.5,
            arms=to_pair(Rotation(-75, bend=26, end_bend=-18, grip=1)),
            legs=to_pair(position_front_foot(8, 7)),
        ),
    }
    return Animation(create_loop(build_round_trip(keyframes)), repetition_count=5)


def _animate_squat_jump() -> Animation:
    squat = replace(SQUAT, y=53, arms=to_pair(Rotation(-135, bend=14)))
    keyframes = {0: STAND, 0.32: squat, 0.43: LANDING, 0.5: TAKEOFF, 0.59: APEX, 0.68: TAKEOFF, 0.79: LANDING}
    return Animation(create_loop(keyframes), poster_phase=0.59)


ANIMATIONS = {
    "jog": _animate_run(
        rising_foot=position_ankle(-4, 25, angle=-50), peak_foot=position_ankle(-8, 33, angle=-58)
    ),
    "heel_kick": _animate_run(
        rising_foot=position_ankle(-32, 34, angle=-80), peak_foot=position_ankle(-34, 70, angle=-150)
    ),
    "high_knees": _animate_run(
        rising_foot=position_ankle(20, 38, angle=-35), peak_foot=position_ankle(36, 54, angle=-28)
    ),
    "jumping_jack": _animate_jumping_jack(),
    "skipping": _animate_skipping(),
    "squat_jump": _animate_squat_jump(),
}
