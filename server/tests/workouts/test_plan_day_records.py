from datetime import timedelta

from tests.sync.helpers import push_records
from tests.workouts.helpers import (
    build_day_record,
    build_day_workout,
    get_balance,
    get_days,
    get_states,
)

DAY = timedelta(days=1)


async def test_skipping_opens_the_next_day_without_points(member, clock):
    await push_records(
        member, "plan_day", build_day_record((await get_days(member))[0], "skipped", clock.now())
    )

    assert await get_states(member, 3) == ["skipped", "available", "locked"]
    assert await get_balance(member) == 0


async def test_a_skipped_day_can_still_be_done(member, clock):
    day = (await get_days(member))[0]
    await push_records(member, "plan_day", build_day_record(day, "skipped", clock.now()))

    await push_records(member, "workout", build_day_workout(day, clock.now()))

    assert await get_states(member, 1) == ["done"]


async def test_a_late_skip_does_not_revert_a_done_day(member, clock):
    day = (await get_days(member))[0]
    await push_records(member, "workout", build_day_workout(day, clock.now() - DAY))

    await push_records(member, "plan_day", build_day_record(day, "skipped", clock.now()))

    assert await get_states(member, 1) == ["done"]


async def test_a_workout_day_cannot_be_marked_done_without_a_workout(member, clock):
    await push_records(member, "plan_day", build_day_record((await get_days(member))[0], "done", clock.now()))

    assert await get_states(member, 1) == ["available"]


async def test_a_finished_rest_day_completes_a_streak(premium_member, clock):
    days = await get_days(premium_member)
    week = [(day, clock.now() - (8 - day["dayIndex"]) * DAY) for day in days[:7]]

    await push_records(premium_member, "plan_day", build_day_record(days[5], "done", week[5][1]))
    await push_records(
        premium_member, "workout", *(build_day_workout(day, at) for day, at in week if day["video"])
    )

    assert await get_states(premium_member, 8) == ["done"] * 7 + ["available"]
    assert await get_balance(premium_member) == 6 * 10 + 20


async def test_a_rest_day_counts_towards_a_streak_on_one_date_only(premium_member, clock):
    rest_day = (await get_days(premium_member))[5]

    for offset in (1, 0):
        await push_records(
            premium_member, "plan_day", build_day_record(rest_day, "done", clock.now() - offset * DAY)
        )

    assert (await premium_member.get("/points")).json()["streakDays"] == 1


async def test_a_free_member_cannot_skip_or_rest_through_premium_days(member, clock):
    days = await get_days(member)

    await push_records(
        member,
        "plan_day",
        build_day_record(days[3], "skipped", clock.now()),
        build_day_record(days[5], "done", clock.now()),
    )

    assert (await get_states(member, 7))[3:] == ["locked"] * 4


async def test_another_member_cannot_skip_her_day(member, other_member, clock):
    await push_records(
        other_member, "plan_day", build_day_record((await get_days(member))[0], "skipped", clock.now())
    )

    assert await get_states(member, 1) == ["available"]
