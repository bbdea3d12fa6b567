"""Base poses that several exercises share."""

from dataclasses import replace

from tools.illustration.coach.animations.controls import (
    FORWARD_ARMS,
    FRONT_RELAXED_ARM,
    RELAXED_ARMS,
    WRIST_CLEARANCE,
    get_ankle,
    plant_foot,
    plant_hands,
    position_ankle,
    position_front_foot,
)
from tools.illustration.coach.rig.limbs import ARM, SIDE_LEG, Bones, solve_limb
from tools.illustration.coach.rig.motion import Motion, create_oscillation
from tools.illustration.coach.rig.pose import ControlPair, Pose, Rotation, Target, swap_sides, to_pair
from tools.illustration.coach.rig.skeleton import SIDE_SHOULDER, Spine, solve_spine
from tools.illustration.graphics.point import ORIGIN, Point

STRAIGHT_LEG_LENGTH = SIDE_LEG.length - 0.05
STRAIGHT_ARM_LENGTH = ARM.length - 0.2

FRONT_WRIST_ON_HIP = Point(18.4, 18.5)
FLAT_FOOT = plant_foot(0)
STAND = Pose(
    x=1, y=91.85, torso_angle=90, flexion=-4, head_angle=90, arms=RELAXED_ARMS, legs=to_pair(FLAT_FOOT)
)
SQUAT = replace(STAND, x=-23, y=50, torso_angle=53, flexion=-12, head_angle=78, arms=FORWARD_ARMS)
FRONT_STAND = Pose(
    x=0,
    y=91.7,
    torso_angle=90,
    flexion=0,
    head_angle=90,
    arms=to_pair(FRONT_RELAXED_ARM),
    legs=to_pair(position_front_foot(10)),
    view="front",
)

SUPINE_FOOT = plant_foot(42)
SUPINE = Pose(
    x=-1, y=11.1, torso_angle=183, flexion=0, head_angle=182, arms=plant_hands(6.5), legs=to_pair(SUPINE_FOOT)
)
# SUPINE anchored at the shoulder, for moves that lift the hips.
BRIDGE_START = replace(SUPINE, x=-45, y=7.6, anchor="shoulder")
CRUNCH_START = replace(SUPINE, arms=(Rotation(8, bend=4), Rotation(11, bend=4)))
CRUNCH = replace(
    SUPINE,
    y=11.6,
    torso_angle=168,
    flexion=56,
    head_angle=130,
    arms=(Rotation(20, bend=3), Rotation(23, bend=3)),
)
PRONE = Pose(
    x=0,
    y=9.5,
    torso_angle=4,
    flexion=-4,
    head_angle=14,
    arms=plant_hands(32),
    legs=to_pair(Rotation(-174, bend=6, end_bend=68)),
)

# With KNEELING_FOOT, the knee rests at KNEE whenever the hip is one thigh length from it.
KNEE = Point(0, 4.8)
KNEELING_FOOT = position_ankle(-41, 4.8, angle=-160)
PLANK_HAND_X = 45
PLANK_HANDS = plant_hands(PLANK_HAND_X)
QUADRUPED = Pose(
    x=0, y=47.8, torso_angle=7, flexion=-4, head_angle=10, arms=PLANK_HANDS, legs=to_pair(KNEELING_FOOT)
)

PLANK_ANKLE_X = -91.5
PLANK_HEEL_LIFT = 74
PLANK_FOOT = plant_foot(PLANK_ANKLE_X, heel_lift=PLANK_HEEL_LIFT)
HIGH_PLANK_ANGLE = 18.1
DOWNWARD_DOG_LEG_ANGLE = 41
DOWNWARD_DOG_HEEL_LIFT = 18


def interpolate(start: float, end: float, ratio: float) -> float:
    return start + (end - start) * ratio


def create_hold(pose: Pose) -> Motion:
    """Keep `pose`, with a slight movement of the head."""
    return create_oscillation(pose, replace(pose, head_angle=pose.head_angle - 3))


def rest_front_hands_on_hips(pose: Pose) -> Pose:
    def position_hand(spine: Spine) -> Target:
        wrist = spine.map_point(FRONT_WRIST_ON_HIP)
        return Target(
            wrist.x, wrist.y, angle=spine.get_angle(FRONT_WRIST_ON_HIP.y) - 220, swivel=142, grip=0.5
        )

    return replace(
        pose, arms=(position_hand(solve_spine(pose)), position_hand(solve_spine(swap_sides(pose))))
    )


def create_straight_pose(foot: Target, *, angle: float, arms: ControlPair) -> Pose:
    """The legs and torso form one line that rises from `foot` at `angle`."""
    hip = get_ankle(foot) + Point.from_angle(angle, STRAIGHT_LEG_LENGTH)
    head_angle = interpolate(angle, 90, 0.1)
    return replace(
        STAND, x=hip.x, y=hip.y, torso_angle=angle, head_angle=head_angle, arms=arms, legs=to_pair(foot)
    )


def create_kneeling_pose(*, angle: float, arms: ControlPair) -> Pose:
    """The thighs and torso form one line that rises from KNEE at `angle`."""
    hip = KNEE + Point.from_angle(angle, SIDE_LEG.upper_length)
    return replace(QUADRUPED, x=hip.x, y=hip.y, torso_angle=angle, head_angle=angle + 4, arms=arms)


def find_upper_joint(start: Point, end: Point, *, start_distance: float, end_distance: float) -> Point:
    """Return the higher of the two points at `start_distance` from `start` and `end_distance` from `end`."""
    bend_sign = -1 if end.x > start.x else 1
    bones = Bones(start_distance, end_distance, bend_sign, neutral_end_angle=0, contact_offset=ORIGIN)
    return solve_limb(start, Target(end.x, end.y), bones).joint


def get_torso_chord(pose: Pose) -> Point:
    """Return the vector from the hip to the shoulder."""
    spine = solve_spine(pose)
    return spine.map_point(SIDE_SHOULDER) - spine.hip


def position_torso(pose: Pose, *, hip: Point, shoulder: Point) -> Pose:
    """Move the torso to start at `hip` and point at `shoulder`."""
    torso_angle = pose.torso_angle + (shoulder - hip).angle - get_torso_chord(pose).angle
    return replace(pose, x=hip.x, y=hip.y, torso_angle=torso_angle)


def support_on_hands(pose: Pose, *, hip: Point, hand_x: float) -> Pose:
    """Move the torso to start at `hip` and rest on straight arms, with the hands planted at `hand_x`."""
    wrist = Point(hand_x, WRIST_CLEARANCE)
    shoulder = find_upper_joint(
        hip, wrist, start_distance=get_torso_chord(pose).length, end_distance=STRAIGHT_ARM_LENGTH
    )
    return position_torso(replace(pose, arms=plant_hands(hand_x)), hip=hip, shoulder=shoulder)


def create_pike(leg_angle: float, *, heel_lift: float = PLANK_HEEL_LIFT) -> Pose:
    """A high plank whose straight legs rise at `leg_angle`, lifting the hips."""
    foot = plant_foot(PLANK_ANKLE_X, heel_lift=heel_lift)
    straight = create_straight_pose(foot, angle=leg_angle, arms=PLANK_HANDS)
    pike = support_on_hands(straight, hip=Point(straight.x, straight.y), hand_x=PLANK_HAND_X)
    return replace(pike, head_angle=pike.torso_angle * 1.1 + 4)


HIGH_PLANK = create_pike(HIGH_PLANK_ANGLE)
