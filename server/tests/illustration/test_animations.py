"""Checks every frame of every exercise. Lengths are centimeters and angles are degrees."""

import math
from functools import cache

import pytest

from bluebell.content.exercises import load_exercises
from tools.illustration.coach.loops import ANIMATIONS, load_loops
from tools.illustration.coach.rig.animation import sample_skeletons
from tools.illustration.coach.rig.limbs import ARM, FRONT_LEG, SIDE_LEG, wrap_angle
from tools.illustration.coach.rig.skeleton import SIDE_NECK, solve_skeleton
from tools.illustration.graphics.point import Point

LOOPS = load_loops()
EXERCISES = {exercise.slug: exercise for exercise in load_exercises()}
CONTACT_TOLERANCE = 0.02
MAX_PENETRATION = 1.5
PALM = Point(0, -2.5)

each_loop = pytest.mark.parametrize("slug", LOOPS)


@cache
def get_skeletons(slug):
    return sample_skeletons(ANIMATIONS[slug], LOOPS[slug].duration_seconds)


def list_limbs(skeleton):
    return [*skeleton.arms, *skeleton.legs]


def list_joints(skeleton):
    return [skeleton.head, *(point for limb in list_limbs(skeleton) for point in (limb.joint, limb.end))]


def list_contact_points(skeleton):
    """Return both palms and the balls of both feet."""
    palms = [arm.map_end_point(PALM) for arm in skeleton.arms]
    if skeleton.view == "side":
        return palms + [leg.map_end_point(SIDE_LEG.contact_offset) for leg in skeleton.legs]
    soles = [
        FRONT_LEG.contact_offset.rotate(side * leg.end_angle)
        for leg, side in zip(skeleton.legs, (1, -1), strict=True)
    ]
    return palms + [leg.end + sole for leg, sole in zip(skeleton.legs, soles, strict=True)]


def list_body_circles(skeleton):
    """Return (center, radius) circles that approximate the body."""
    circles = [
        (skeleton.spine.hip, 9),
        (skeleton.spine.map_point(Point(0, 36)), 8),
        (skeleton.map_head_point(Point(0, 4)), 9.4),
    ]
    circles += [(point, 0) for point in list_contact_points(skeleton)]
    circles += [(arm.joint, 3) for arm in skeleton.arms] + [(leg.joint, 4.8) for leg in skeleton.legs]
    if skeleton.view == "side":
        heel, toe, fingertip = Point(-4.5, -8), Point(16, -3.5), Point(14, 0)
        circles += [(leg.map_end_point(heel), 0) for leg in skeleton.legs]
        circles += [(leg.map_end_point(toe), 0) for leg in skeleton.legs if wrap_angle(leg.end_angle) < -120]
        circles += [(arm.map_end_point(fingertip), 0) for arm in skeleton.arms]
    return circles


def calculate_wall_distance(point, wall_x):
    return math.inf if wall_x is None else math.copysign(1, wall_x) * (wall_x - point.x)


def is_in_contact(point, wall_x):
    return min(abs(point.y), abs(calculate_wall_distance(point, wall_x))) < CONTACT_TOLERANCE


def measure_side_joint_angles(skeleton):
    pelvis_angle = skeleton.spine.get_angle(0)
    yield "spine", skeleton.spine.flexion
    yield "neck", skeleton.spine.get_angle(SIDE_NECK.y) - skeleton.head_angle
    for arm in skeleton.arms:
        yield "elbow", wrap_angle(arm.lower_angle - arm.upper_angle)
        yield "wrist", wrap_angle(arm.end_angle - arm.lower_angle)
    for leg in skeleton.legs:
        yield "hip", wrap_angle(leg.upper_angle - pelvis_angle + 180)
        yield "knee", wrap_angle(leg.upper_angle - leg.lower_angle)
        yield "ankle", wrap_angle(leg.lower_angle + 90 - leg.end_angle)


def measure_front_joint_angles(skeleton):
    pelvis_angle = skeleton.spine.get_angle(0)
    yield "lateral spine", skeleton.spine.flexion
    yield "lateral neck", skeleton.spine.get_angle(SIDE_NECK.y) - skeleton.head_angle
    for arm in skeleton.arms:
        yield "elbow", abs(wrap_angle(arm.lower_angle - arm.upper_angle))
    for leg, side in zip(skeleton.legs, (1, -1), strict=True):
        yield "hip abduction", side * wrap_angle(leg.upper_angle - pelvis_angle + 180)
        yield "knee", side * wrap_angle(leg.upper_angle - leg.lower_angle)


# Flexion is positive, except at the wrist (extension) and the ankle (plantar flexion).
JOINT_RANGES = {
    "spine": (-65, 85),
    "neck": (-50, 55),
    "elbow": (-1, 150),
    "wrist": (-70, 100),
    "hip": (-35, 145),
    "knee": (-1, 155),
    "ankle": (-42, 75),
    "lateral spine": (-42, 42),
    "lateral neck": (-40, 40),
    "hip abduction": (-25, 85),
}


def test_every_exercise_and_no_other_has_an_animation():
    assert ANIMATIONS.keys() == LOOPS.keys()


@each_loop
def test_bones_keep_their_lengths(slug):
    length_errors = [
        abs(math.hypot((limb.joint - point).length, limb.joint_depth) - expected_length)
        for skeleton in get_skeletons(slug)
        for limb, bones in zip(list_limbs(skeleton), (ARM, ARM, SIDE_LEG, SIDE_LEG), strict=True)
        for point, expected_length in ((limb.root, bones.upper_length), (limb.end, bones.lower_length))
    ]

    assert max(length_errors) < 0.001


@each_loop
def test_joints_stay_within_their_ranges(slug):
    skeletons = get_skeletons(slug)
    measure_angles = measure_side_joint_angles if skeletons[0].view == "side" else measure_front_joint_angles

    violations = {
        joint: (frame_index, round(angle))
        for frame_index, skeleton in enumerate(skeletons)
        for joint, angle in measure_angles(skeleton)
        if not JOINT_RANGES[joint][0] <= angle <= JOINT_RANGES[joint][1]
    }

    assert violations == {}


@each_loop
def test_hands_and_feet_reach_their_targets(slug):
    reach_errors = [limb.reach_error for skeleton in get_skeletons(slug) for limb in list_limbs(skeleton)]

    assert max(reach_errors) < 0.5


@each_loop
def test_planted_hands_and_feet_do_not_slide(slug):
    wall_x = ANIMATIONS[slug].wall_x
    contact_points = [list_contact_points(skeleton) for skeleton in get_skeletons(slug)]

    slide_distances = [
        (point - previous_point).length
        for frame_index, points in enumerate(contact_points)
        for point, previous_point in zip(points, contact_points[frame_index - 1], strict=True)
        if is_in_contact(point, wall_x) and is_in_contact(previous_point, wall_x)
    ]

    assert max(slide_distances, default=0) < 0.2


@each_loop
def test_body_stays_above_the_floor(slug):
    clearances = [
        center.y - radius
        for skeleton in get_skeletons(slug)
        for center, radius in list_body_circles(skeleton)
    ]

    assert min(clearances) > -MAX_PENETRATION


@pytest.mark.parametrize("slug", [slug for slug, exercise in EXERCISES.items() if exercise.uses_wall])
def test_body_touches_the_wall_without_entering_it(slug):
    wall_x = ANIMATIONS[slug].wall_x

    clearances = [
        min(
            calculate_wall_distance(center, wall_x) - radius for center, radius in list_body_circles(skeleton)
        )
        for skeleton in get_skeletons(slug)
    ]

    assert min(clearances) > -MAX_PENETRATION
    assert max(clearances) < 4.5


@pytest.mark.parametrize(
    "slug", [slug for slug, exercise in EXERCISES.items() if exercise.position == "standing"]
)
def test_standing_exercise_leaves_the_floor_only_when_flagged_as_jumping(slug):
    foot_heights = [
        min(point.y for point in list_contact_points(skeleton)[2:]) for skeleton in get_skeletons(slug)
    ]

    assert (max(foot_heights) > 1) == EXERCISES[slug].is_jumping


@each_loop
def test_loop_ends_where_it_starts(slug):
    motion = ANIMATIONS[slug].motion
    start_joints, end_joints = (list_joints(solve_skeleton(motion(phase))) for phase in (0, 1 - 1e-6))

    assert max((start - end).length for start, end in zip(start_joints, end_joints, strict=True)) < 0.05


@each_loop
def test_no_joint_jumps_between_frames(slug):
    joints = [list_joints(skeleton) for skeleton in get_skeletons(slug)]

    step_lengths = [
        (point - previous_point).length
        for frame_index, points in enumerate(joints)
        for point, previous_point in zip(points, joints[frame_index - 1], strict=True)
    ]

    assert max(step_lengths) < 22
