from itertools import combinations, product
from random import Random
from statistics import mean

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bluebell.content.workouts import load_workouts
from bluebell.errors import ConflictError
from bluebell.plans import rules
from bluebell.plans.rules import Candidate, DayKind, DayOutcome
from bluebell.profiles.models import Goal, Level
from bluebell.profiles.service import PlanPreferences
from bluebell.videos.models import Category

CATALOGUE = {
    workout.id: Candidate(
        workout.id,
        Category(workout.category),
        Level(workout.level),
        workout.duration_sec,
        workout.premium,
        all(exercise.is_low_impact for exercise in workout.list_exercises()),
    )
    for workout in load_workouts().values()
}
ALL_PREFERENCES = [PlanPreferences(*values) for values in product(Goal, Level, [False, True])]
CORE_BEGINNER = PlanPreferences(Goal.CORE, Level.BEGINNER, low_impact=False)


def schedule(preferences, seed=0, kept_video_ids=None, candidates=None):
    candidates = list(CATALOGUE.values()) if candidates is None else candidates
    video_ids = rules.schedule_videos(preferences, candidates, kept_video_ids or {}, Random(seed))
    return {day_index: CATALOGUE[video_id] for day_index, video_id in sorted(video_ids.items())}


def select_days(plan, kind):
    return {index: video for index, video in plan.items() if rules.get_day_kind(index) is kind}


def list_close_repeats(plan):
    return [(a, b) for a, b in combinations(plan, 2) if b - a <= 7 and plan[a].id == plan[b].id]


@pytest.fixture(scope="module")
def plans():
    return [
        (preferences, schedule(preferences, seed)) for preferences in ALL_PREFERENCES for seed in range(4)
    ]


def test_only_rest_days_have_no_video(plans):
    for _, plan in plans:
        assert set(range(1, 31)) - set(plan) == {6, 13, 20, 27}


def test_recovery_days_are_short_mobility_videos(plans):
    for _, plan in plans:
        recovery_days = select_days(plan, DayKind.RECOVERY)
        assert list(recovery_days) == [7, 14, 21, 28]
        assert {video.category for video in recovery_days.values()} == {Category.MOBILITY}
        assert max(video.duration_sec for video in recovery_days.values()) <= 10 * 60


def test_workouts_come_from_the_goal_categories_and_mostly_the_main_one(plans):
    for preferences, plan in plans:
        main_category, secondary_category = rules.GOAL_CATEGORIES[preferences.goal]
        categories = [video.category for video in select_days(plan, DayKind.WORKOUT).values()]
        assert set(categories) == {main_category, secondary_category}
        assert categories[0] is main_category
        assert categories.count(main_category) > categories.count(secondary_category)


def test_every_video_has_the_requested_level(plans):
    for preferences, plan in plans:
        assert {video.level for video in plan.values()} == {preferences.level}


def test_low_impact_plans_have_only_low_impact_videos(plans):
    for preferences, plan in plans:
        assert not preferences.low_impact or all(video.low_impact for video in plan.values())


def test_first_three_days_are_free(plans):
    for _, plan in plans:
        assert [plan[index].premium for index in (1, 2, 3)] == [False, False, False]


def test_no_video_repeats_within_seven_days(plans):
    for _, plan in plans:
        assert list_close_repeats(plan) == []


def test_workouts_grow_each_week_from_about_ten_to_about_thirty_minutes(plans):
    for _, plan in plans:
        minutes = [video.duration_sec / 60 for video in select_days(plan, DayKind.WORKOUT).values()]
        weekly_means = [mean(minutes[start : start + 5]) for start in range(0, len(minutes), 5)]
        assert 8 <= minutes[0] <= 12
        assert 25 <= minutes[-1] <= 30
        assert weekly_means == sorted(weekly_means)


@settings(max_examples=30)
@given(st.sampled_from(ALL_PREFERENCES), st.sampled_from(ALL_PREFERENCES), st.sets(st.integers(1, 30)))
def test_regeneration_keeps_finished_days_and_repeats_none_of_them_closely(before, after, finished_indexes):
    kept_video_ids = {
        index: video.id for index, video in schedule(before).items() if index in finished_indexes
    }

    plan = schedule(after, kept_video_ids=kept_video_ids)

    assert {index: plan[index].id for index in kept_video_ids} == kept_video_ids
    assert list_close_repeats(plan) == []


def test_falls_back_to_an_easier_level_when_hers_is_unpublished():
    candidates = [video for video in CATALOGUE.values() if video.level is not Level.INTERMEDIATE]

    plan = schedule(PlanPreferences(Goal.CORE, Level.INTERMEDIATE, low_impact=False), candidates=candidates)

    assert {video.level for video in plan.values()} == {Level.BEGINNER}


def test_refuses_when_no_free_video_is_published():
    with pytest.raises(ConflictError, match="day_index=1"):
        schedule(CORE_BEGINNER, candidates=[video for video in CATALOGUE.values() if video.premium])


@pytest.mark.parametrize(
    ("outcomes", "expected_states"),
    [
        ([None, None], ["available", "locked"]),
        ([DayOutcome.DONE, None, None], ["done", "available", "locked"]),
        ([DayOutcome.SKIPPED, None], ["skipped", "available"]),
        ([None, DayOutcome.DONE, None], ["available", "done", "available"]),
    ],
)
def test_a_day_is_available_after_a_finished_day(outcomes, expected_states):
    assert rules.derive_day_states(outcomes) == expected_states
