from itertools import pairwise

import pytest

from tools.illustration.coach.loops import load_loops
from tools.illustration.coach.rig.limbs import ARM, solve_limb
from tools.illustration.coach.rig.pose import Target
from tools.illustration.graphics.point import ORIGIN, Point

LOOPS = load_loops()
CHEST = Point(12, 34)


def test_unreachable_target_straightens_the_limb_and_reports_the_error():
    arm = solve_limb(ORIGIN, Target(ARM.length + 10, 0), ARM)

    assert (arm.end.x, arm.reach_error) == pytest.approx((ARM.length, 10))


def test_coach_blinks_once_during_the_rest():
    is_closed = [frame.eye_openness < 0.3 for frame in LOOPS["rest"].frames]

    assert list(pairwise(is_closed)).count((False, True)) == 1


def test_chest_expands_and_contracts_during_a_hold():
    chest_xs = [frame.map_torso_points([CHEST])[0].x for frame in LOOPS["wall_sit"].frames]

    assert max(chest_xs) - min(chest_xs) > 0.5


@pytest.mark.parametrize("slug", ["jumping_jack", "jog", "squat", "crunch"])
def test_ponytail_is_continuous_across_the_end_of_the_loop(slug):
    tips = [frame.ponytail[-1] for frame in LOOPS[slug].frames]
    largest_inner_step = max((end - start).length for start, end in pairwise(tips))

    assert (tips[0] - tips[-1]).length < largest_inner_step * 1.05


@pytest.mark.parametrize("slug", ["squat_jump", "superwoman", "wall_push_up"])
def test_camera_contains_every_hand_and_foot(slug):
    camera = LOOPS[slug].camera
    skeletons = [frame.skeleton for frame in LOOPS[slug].frames]
    points = [limb.end for skeleton in skeletons for limb in (*skeleton.arms, *skeleton.legs)]

    assert max(abs(point.x - camera.center_x) for point in points) < camera.width / 2
    assert max(point.y for point in points) < camera.bottom + camera.height
