from datetime import timedelta
from random import Random
from uuid import uuid4

import pytest

from bluebell.billing.models import MemberEntitlement
from tests.sync.helpers import push_records
from tests.workouts.helpers import build_day_workout, build_workout, get_balance, get_days, get_states

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@pytest.fixture
def started_at(clock):
    return clock.now() - HOUR


async def find_video(member, **filters):
    return (await member.get("/videos", params={"limit": 1, **filters})).json()["items"][0]


async def set_premium_expiry(context, member, expires_at):
    async with context.begin() as session:
        (await session.get_one(MemberEntitlement, member.id)).premium_expires_at = expires_at


async def test_watching_80_percent_finishes_the_day_and_earns_10_points(member, started_at):
    day = (await get_days(member))[0]

    await push_records(
        member, "workout", build_day_workout(day, started_at, completedSec=day["video"]["durationSec"] * 0.8)
    )

    assert await get_states(member, 3) == ["done", "available", "locked"]
    assert await get_balance(member) == 10


async def test_one_second_short_of_80_percent_earns_nothing(member, started_at):
    day = (await get_days(member))[0]
    completed_sec = day["video"]["durationSec"] * 0.8 - 1

    await push_records(member, "workout", build_day_workout(day, started_at, completedSec=completed_sec))

    assert await get_balance(member) == 0


async def test_skipping_to_the_end_after_a_minute_is_not_completed_whatever_the_record_claims(
    member, started_at
):
    day = (await get_days(member))[0]

    await push_records(member, "workout", build_day_workout(day, started_at, completedSec=60, completed=True))

    assert await get_states(member, 2) == ["available", "locked"]
    assert await get_balance(member) == 0


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
async def test_two_days_finished_offline_open_day_3_and_earn_20_points(member, started_at, arrival_order):
    days = await get_days(member)
    records = [build_day_workout(days[0], started_at - DAY), build_day_workout(days[1], started_at)]

    for index in arrival_order:
        await push_records(member, "workout", records[index])

    assert await get_states(member, 4) == ["done", "done", "available", "locked"]
    assert await get_balance(member) == 20


async def test_a_resumed_then_rated_session_earns_points_once(member, started_at, clock):
    day = (await get_days(member))[0]
    record = build_day_workout(day, started_at)

    await push_records(member, "workout", record | {"completedSec": 200, "updatedAt": started_at.isoformat()})
    await push_records(member, "workout", record)
    await push_records(
        member, "workout", record | {"rating": "too_easy", "updatedAt": clock.now().isoformat()}
    )

    assert await get_balance(member) == 10


async def test_the_same_video_earns_points_once_per_date(member, started_at):
    video = await find_video(member, premium=False)
    times = [started_at - DAY, started_at - HOUR, started_at]

    await push_records(member, "workout", *(build_workout(video, time) for time in times))

    assert await get_balance(member) == 20


async def test_14_consecutive_dates_in_random_order_earn_two_streak_bonuses(member, started_at):
    video = await find_video(member, premium=False)

    for offset in Random(1).sample(range(14), 14):
        await push_records(member, "workout", build_workout(video, started_at - offset * DAY))

    assert await get_balance(member) == 14 * 10 + 40


async def test_a_locked_video_earns_nothing(member, started_at):
    await push_records(member, "workout", build_workout(await find_video(member, premium=True), started_at))

    assert await get_balance(member) == 0


async def test_a_free_member_cannot_finish_day_4(member, started_at):
    await push_records(member, "workout", build_day_workout((await get_days(member))[3], started_at))

    assert (await get_states(member, 4))[3] == "locked"


@pytest.mark.parametrize(("start_offset", "expected"), [(-HOUR, ("done", 10)), (HOUR, ("locked", 0))])
async def test_premium_is_judged_when_the_workout_started(
    premium_member, context, clock, start_offset, expected
):
    day = next(day for day in await get_days(premium_member) if day["video"] and day["video"]["premium"])
    expires_at = clock.now() - DAY
    await set_premium_expiry(context, premium_member, expires_at)

    await push_records(premium_member, "workout", build_day_workout(day, expires_at + start_offset))

    state = (await get_days(premium_member))[day["dayIndex"] - 1]["state"]
    assert (state, await get_balance(premium_member)) == expected


async def test_another_video_does_not_finish_the_day(member, started_at):
    days = await get_days(member)

    await push_records(
        member, "workout", build_workout(days[1]["video"], started_at, planDayId=days[0]["id"])
    )

    assert await get_states(member, 1) == ["available"]


async def test_a_video_played_offline_finishes_a_day_that_was_since_regenerated(member, started_at):
    day = (await get_days(member))[0]
    await member.patch("/me/profile", json={"goal": "fat_burn"})

    await push_records(member, "workout", build_day_workout(day, started_at))

    finished_day = (await get_days(member))[0]
    assert (finished_day["state"], finished_day["videoIds"]) == ("done", day["videoIds"])


async def test_deleting_the_record_leaves_the_day_done(member, started_at, clock):
    record = build_day_workout((await get_days(member))[0], started_at)
    await push_records(member, "workout", record)

    await push_records(
        member, "workout", {"id": record["id"], "updatedAt": clock.now().isoformat(), "isDeleted": True}
    )

    assert await get_states(member, 1) == ["done"]


async def test_a_record_of_an_unknown_video_is_stored_and_earns_nothing(member, started_at):
    record = build_workout(await find_video(member), started_at, videoId=str(uuid4()))

    await push_records(member, "workout", record)

    assert [item["id"] for item in (await member.get("/sync/workout")).json()["items"]] == [record["id"]]
    assert await get_balance(member) == 0


async def test_another_member_cannot_finish_her_day_or_read_her_workouts(member, other_member, started_at):
    day = (await get_days(member))[0]

    await push_records(other_member, "workout", build_day_workout(day, started_at))

    assert await get_states(member, 1) == ["available"]
    assert (await member.get("/sync/workout")).json()["items"] == []
