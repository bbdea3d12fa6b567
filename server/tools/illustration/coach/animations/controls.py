"""Limb controls that several exercises share."""

from tools.illustration.coach.rig.limbs import SIDE_LEG
from tools.illustration.coach.rig.pose import ControlPair, Rotation, Target, to_pair
from tools.illustration.graphics.point import Point

WRIST_CLEARANCE = 2.5
FORWARD_KNEE_SWIVEL = 84

RELAXED_ARMS = (Rotation(-93, bend=12), Rotation(-86, bend=14))
FORWARD_ARMS = (Rotation(-2, bend=5), Rotation(2, bend=5))
HANGING_ARMS = (Rotation(-92, bend=8), Rotation(-88, bend=8))
FORWARD_SWING = Rotation(-58, bend=95, grip=1)
BACKWARD_SWING = Rotation(-132, bend=85, grip=1)
MID_SWING = Rotation(-95, bend=85, grip=1)
FRONT_RELAXED_ARM = Rotation(-79, bend=-5)
SUPPORTING_FOREARM = Rotation(-90, bend=90, grip=0.9)


def plant_foot(ankle_x: float, *, heel_lift: float = 0) -> Target:
    """`ankle_x` is the ankle's position while the foot is flat; `heel_lift` pivots it on the ball."""
    return Target(ankle_x + SIDE_LEG.contact_offset.x, 0, angle=-heel_lift)


def position_ankle(x: float, y: float, *, angle: float) -> Target:
    ball = Point(x, y) + SIDE_LEG.contact_offset.rotate(angle)
    return Target(ball.x, ball.y, angle=angle)


def get_ankle(foot: Target) -> Point:
    return Point(foot.x, foot.y) - SIDE_LEG.contact_offset.rotate(foot.angle)


def position_front_foot(x: float, y: float = 0, *, swivel: float = FORWARD_KNEE_SWIVEL) -> Target:
    """The toes turn out further as the stance widens."""
    return Target(x, y, angle=max(x, 0) / 5, swivel=swivel)


def plant_hands(x: float) -> ControlPair:
    return to_pair(Target(x, WRIST_CLEARANCE, palm_contact=1))


def plant_hands_on_wall(wall_x: float, *, y: float) -> ControlPair:
    return to_pair(Target(wall_x - WRIST_CLEARANCE, y, angle=90, palm_contact=1))


def rest_hands_on_hips(torso_angle: float = 90) -> ControlPair:
    return to_pair(Rotation(torso_angle - 228, bend=102, end_bend=8, grip=0.45))
