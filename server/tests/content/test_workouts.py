"""The trainer's rules, checked over the whole starter catalogue."""

from collections import Counter
from itertools import pairwise
from uuid import UUID

import pytest

from bluebell.content.exercises import load_exercises
from bluebell.content.workouts import find_exercise, get_workout_id, load_workouts

WORKOUTS = list(load_workouts().values())
LEVELS = ["beginner", "intermediate", "advanced"]


def list_violations(is_valid):
    return [workout.slug for workout in WORKOUTS if not is_valid(workout)]


def select_intervals(workout, phase):
    return [interval for interval in workout.list_intervals() if interval.phase == phase]


def test_has_at_least_300_workouts_across_every_category_and_level():
    counts = Counter((workout.category, workout.level) for workout in WORKOUTS)

    assert len(WORKOUTS) >= 300
    assert len(counts) == 18
    assert min(counts.values()) >= 15


def test_at_least_a_third_are_free():
    assert sum(not workout.premium for workout in WORKOUTS) * 3 >= len(WORKOUTS)


def test_id_of_a_slug_never_changes():
    assert get_workout_id("wall_sculpt") == UUID("f6569094-4dab-5f53-82af-fcbce6c30292")


@pytest.mark.parametrize("field_name", ["title", "description"])
def test_no_two_workouts_share_a_text(field_name):
    assert len({getattr(workout, field_name) for workout in WORKOUTS}) == len(WORKOUTS)


def test_no_two_workouts_share_an_exercise_sequence():
    sequences = {
        tuple(interval.exercise.slug for interval in select_intervals(workout, "main"))
        for workout in WORKOUTS
    }
    assert len(sequences) == len(WORKOUTS)


def test_every_exercise_is_used():
    assert {exercise for workout in WORKOUTS for exercise in workout.list_exercises()} == set(
        load_exercises()
    )


def test_workouts_last_5_to_30_minutes():
    assert list_violations(lambda workout: 5 <= workout.minutes <= 30) == []


def test_intervals_add_up_to_the_duration():
    def is_valid(workout):
        return sum(item.work_sec + item.rest_sec for item in workout.list_intervals()) == workout.duration_sec

    assert list_violations(is_valid) == []


def test_main_blocks_come_between_a_warm_up_and_a_cool_down():
    def is_valid(workout):
        first, *middle, last = (block.phase for block in workout.blocks)
        return (first, set(middle), last) == ("warm_up", {"main"}, "cool_down")

    assert list_violations(is_valid) == []


def test_warm_up_and_cool_down_are_gentle():
    def is_valid(workout):
        warm_up, cool_down = select_intervals(workout, "warm_up"), select_intervals(workout, "cool_down")
        return not any(interval.exercise.is_jumping for interval in warm_up) and all(
            "cool_down" in interval.exercise.groups for interval in cool_down
        )

    assert list_violations(is_valid) == []


def test_no_exercise_is_above_the_workout_level():
    def is_valid(workout):
        return all(
            LEVELS.index(item.level) <= LEVELS.index(workout.level) for item in workout.list_exercises()
        )

    assert list_violations(is_valid) == []


def test_share_of_rest_falls_as_the_level_rises():
    def calculate_rest_ratio(level):
        intervals = [
            interval
            for workout in WORKOUTS
            if workout.level == level
            for interval in select_intervals(workout, "main")
        ]
        return sum(item.rest_sec for item in intervals) / sum(item.work_sec for item in intervals)

    beginner, intermediate, advanced = map(calculate_rest_ratio, LEVELS)
    assert beginner > intermediate > advanced


def test_both_sides_get_equal_time():
    def list_side(workout, side):
        return [(item.exercise, item.work_sec) for item in workout.list_intervals() if item.side == side]

    assert list_violations(lambda workout: list_side(workout, "left") == list_side(workout, "right")) == []


def test_goes_down_to_the_floor_at_most_once():
    def is_valid(workout):
        is_standing = [interval.exercise.position == "standing" for interval in workout.list_intervals()]
        return sum(first != second for first, second in pairwise(is_standing)) <= 1

    assert list_violations(is_valid) == []


def test_wall_pilates_and_mobility_have_no_jumping():
    def is_valid(workout):
        has_jumping = any(exercise.is_jumping for exercise in workout.list_exercises())
        return not (has_jumping and workout.category in ("wall_pilates", "mobility"))

    assert list_violations(is_valid) == []


def test_most_main_exercises_belong_to_the_category():
    def is_valid(workout):
        exercises = {interval.exercise for interval in select_intervals(workout, "main")}
        matching_count = sum(workout.category in exercise.groups for exercise in exercises)
        return workout.category == "full_body" or matching_count * 2 > len(exercises)

    assert list_violations(is_valid) == []


def test_thumbnail_shows_a_main_exercise():
    def is_valid(workout):
        exercises = {interval.exercise for interval in select_intervals(workout, "main")}
        return find_exercise(workout.thumbnail.exercise) in exercises

    assert list_violations(is_valid) == []
