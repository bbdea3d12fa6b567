from typing import get_args

import pytest

from bluebell.content.exercises import REST_SLUG, ExerciseGroup, load_exercises

EXERCISES = load_exercises()


def test_table_has_at_least_72_exercises():
    assert len(EXERCISES) >= 72


def test_table_has_at_least_14_wall_exercises():
    assert sum(exercise.uses_wall for exercise in EXERCISES) >= 14


def test_slugs_are_unique_and_differ_from_the_rest_slug():
    slugs = [REST_SLUG, *(exercise.slug for exercise in EXERCISES)]

    assert len(set(slugs)) == len(slugs)


def test_names_are_unique():
    assert len({exercise.name for exercise in EXERCISES}) == len(EXERCISES)


@pytest.mark.parametrize("group", get_args(ExerciseGroup))
def test_group_has_at_least_eight_low_impact_beginner_exercises(group):
    matches = [
        exercise
        for exercise in EXERCISES
        if group in exercise.groups and exercise.is_low_impact and exercise.level == "beginner"
    ]

    assert len(matches) >= 8


def test_no_jumping_exercise_is_low_impact():
    assert [exercise.slug for exercise in EXERCISES if exercise.is_jumping and exercise.is_low_impact] == []


@pytest.mark.parametrize("group", ["wall_pilates", "mobility", "cool_down"])
def test_gentle_group_has_no_jumping(group):
    assert [exercise.slug for exercise in EXERCISES if exercise.is_jumping and group in exercise.groups] == []


def test_every_loop_divides_a_ten_second_interval():
    assert [exercise.slug for exercise in EXERCISES if 10 % exercise.loop_seconds] == []
