import asyncio
import random
from datetime import UTC, date, datetime, timedelta
from itertools import groupby
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bluebell.points.rules import CompletedWorkout, FinishedRestDay, FinishedWalk, count_streak_bonuses
from bluebell.points.service import award_activities

NOW = datetime(2027, 1, 11, 12, tzinfo=UTC)


def build_workout(days_ago=0, **overrides):
    at = NOW - timedelta(days=days_ago)
    return CompletedWorkout(**({"at": at, "date": at.date(), "video_id": uuid4()} | overrides))


def build_walk(**overrides):
    values = {"at": NOW, "date": NOW.date(), "walk_id": uuid4(), "distance_m": 1200, "duration_sec": 900}
    return FinishedWalk(**(values | overrides))


@pytest.fixture
def award(context, member):
    async def award_and_get_summary(*activities):
        async with context.begin() as session:
            await award_activities(session, member.id, activities, NOW)
        return (await member.get("/points")).json()

    return award_and_get_summary


async def test_video_earns_once_per_local_date(award):
    video_id = uuid4()
    await award(build_workout(video_id=video_id), build_workout(video_id=video_id))

    summary = await award(build_workout(video_id=video_id), build_workout(1, video_id=video_id))

    assert summary["balance"] == 20


@pytest.mark.real_commits
async def test_concurrent_copies_of_workout_earn_once(award):
    workout = build_workout()

    summaries = await asyncio.gather(*(award(workout) for _ in range(5)))

    assert {summary["balance"] for summary in summaries} == {10}


@pytest.mark.parametrize(
    ("distance_m", "duration_sec", "expected_points"),
    [(1000, 301, 5), (999, 900, 0), (1000, 300, 0), (1000, 0, 0)],
)
async def test_walk_earns_from_1_km_under_12_kmh(award, distance_m, duration_sec, expected_points):
    summary = await award(build_walk(distance_m=distance_m, duration_sec=duration_sec))

    assert summary["balance"] == expected_points


async def test_walk_moved_to_other_date_does_not_earn_again(award):
    walk = build_walk()
    await award(walk)

    summary = await award(build_walk(walk_id=walk.walk_id, date=date(2027, 1, 10)))

    assert summary["balance"] == 5


async def test_activity_earns_at_most_100_points_per_date(award):
    await award(build_walk())

    summary = await award(*(build_workout() for _ in range(12)))

    assert summary["balance"] == 100


@pytest.mark.parametrize(
    "workout",
    [build_workout(days_ago=-1.01), build_workout(days_ago=61), build_workout(date=date(2027, 1, 5))],
    ids=["in_future", "before_account", "date_far_from_instant"],
)
async def test_implausible_activity_earns_nothing(award, workout):
    assert (await award(workout))["balance"] == 0


async def test_workout_earns_while_profile_time_zone_is_stale(award, member):
    await member.patch("/me/profile", json={"timeZone": "America/Los_Angeles"})
    morning_in_tokyo = datetime.fromisoformat("2027-01-11T08:00+09:00")

    summary = await award(build_workout(at=morning_in_tokyo, date=morning_in_tokyo.date()))

    assert summary["balance"] == 10


async def test_14_dates_in_random_order_earn_two_streak_bonuses(award):
    for days_ago in random.Random(1).sample(range(14), 14):
        summary = await award(build_workout(days_ago))

    assert summary["balance"] == 14 * 10 + 40


async def test_rest_day_continues_streak_without_points_of_its_own(award):
    summary = await award(
        *(build_workout(days_ago) for days_ago in range(1, 7)), FinishedRestDay(at=NOW, date=NOW.date())
    )

    assert (summary["balance"], summary["streakDays"]) == (6 * 10 + 20, 7)


async def test_streak_survives_until_today_ends(award):
    summary = await award(build_workout(1), build_workout(2), build_workout(4))

    assert (summary["streakDays"], summary["isActiveToday"]) == (2, False)


async def test_active_days_count_streak_that_began_before_since(award, member):
    await award(*(build_workout(days_ago) for days_ago in (0, 2, 3, 4, 5)))

    response = await member.get("/points/active-days", params={"since": "2027-01-08"})

    assert response.json()["items"] == [
        {"date": "2027-01-08", "streakDays": 3},
        {"date": "2027-01-09", "streakDays": 4},
        {"date": "2027-01-11", "streakDays": 1},
    ]


async def test_active_days_exclude_other_members(award, other_member):
    await award(build_workout())

    response = await other_member.get("/points/active-days", params={"since": "2027-01-01"})

    assert response.json()["items"] == []


@given(st.lists(st.integers(0, 9).map(bool), max_size=60))
def test_bonus_count_is_sum_of_whole_weeks_per_run(is_active_by_day):
    dates = {
        NOW.date() + timedelta(days=index) for index, is_active in enumerate(is_active_by_day) if is_active
    }

    expected_count = sum(len(list(run)) // 7 for is_active, run in groupby(is_active_by_day) if is_active)

    assert count_streak_bonuses(dates) == expected_count


async def test_ledger_is_paged_newest_first(award, member):
    await award(build_workout(), build_workout(), build_walk())

    first_page = (await member.get("/points/ledger", params={"limit": 2})).json()
    second_page = (await member.get("/points/ledger", params={"cursor": first_page["nextCursor"]})).json()

    assert [entry["reason"] for entry in first_page["items"] + second_page["items"]] == [
        "walk",
        "workout",
        "workout",
    ]
    assert second_page["nextCursor"] is None


async def test_ledger_is_filtered_by_ref_id(award, member):
    walk = build_walk()
    await award(walk, build_walk(), build_workout())

    page = (await member.get("/points/ledger", params={"refId": str(walk.walk_id)})).json()

    assert [entry["refId"] for entry in page["items"]] == [str(walk.walk_id)]


async def test_other_member_does_not_see_ledger(award, other_member):
    await award(build_workout())

    assert (await other_member.get("/points/ledger")).json()["items"] == []
