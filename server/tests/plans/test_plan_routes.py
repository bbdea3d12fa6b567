from tests.sync.helpers import push_records
from tests.workouts.helpers import build_day_record, build_day_workout, get_days, get_states


async def skip_every_day(member, now):
    await push_records(
        member, "plan_day", *(build_day_record(day, "skipped", now) for day in await get_days(member))
    )


async def test_onboarding_generates_30_days_with_day_1_available(member):
    days = await get_days(member)

    assert [day["dayIndex"] for day in days] == list(range(1, 31))
    assert [day["state"] for day in days] == ["available"] + ["locked"] * 29
    assert (days[0]["video"]["category"], days[0]["video"]["level"]) == ("core", "beginner")


async def test_a_rest_day_has_no_video(member):
    rest_day = (await get_days(member))[5]

    assert (rest_day["kind"], rest_day["videoIds"], rest_day["video"]) == ("rest", [], None)


async def test_days_4_to_30_require_premium_of_a_free_member_only(member, premium_member):
    assert [day["requiresPremium"] for day in await get_days(member)] == [False] * 3 + [True] * 27
    assert [day["requiresPremium"] for day in await get_days(premium_member)] == [False] * 30


async def test_there_is_no_plan_before_onboarding(create_member):
    response = await (await create_member(onboard=False)).get("/plan")

    assert (response.status_code, response.json()["code"]) == (404, "profile_not_found")


async def test_changing_the_goal_keeps_finished_days_and_every_id(member, clock):
    days = await get_days(member)
    await push_records(member, "workout", build_day_workout(days[0], clock.now()))
    await push_records(member, "plan_day", build_day_record(days[1], "skipped", clock.now()))

    await member.patch("/me/profile", json={"goal": "fat_burn"})

    new_days = await get_days(member)
    assert [day["id"] for day in new_days] == [day["id"] for day in days]
    assert [day["videoIds"] for day in new_days[:2]] == [day["videoIds"] for day in days[:2]]
    assert await get_states(member, 3) == ["done", "skipped", "available"]
    assert new_days[2]["video"]["category"] == "hiit"


async def test_turning_on_low_impact_replaces_the_high_impact_days(member):
    await member.patch("/me/profile", json={"goal": "fat_burn", "level": "advanced"})
    assert not all(day["video"]["lowImpact"] for day in await get_days(member) if day["video"])

    await member.patch("/me/profile", json={"lowImpact": True})

    assert all(day["video"]["lowImpact"] for day in await get_days(member) if day["video"])


async def test_changing_another_profile_field_keeps_the_videos(member):
    days = await get_days(member)

    await member.patch("/me/profile", json={"waterTargetMl": 1500})

    assert await get_days(member) == days


async def test_a_new_cycle_is_refused_before_day_30_is_finished(premium_member):
    response = await premium_member.post("/plan/cycles")

    assert (response.status_code, response.json()["code"]) == (409, "plan_not_finished")


async def test_a_new_cycle_has_new_days_from_day_1(premium_member, clock):
    await skip_every_day(premium_member, clock.now())
    finished_plan = (await premium_member.get("/plan")).json()

    plan = (await premium_member.post("/plan/cycles")).json()

    assert (finished_plan["isFinished"], plan["isFinished"], plan["cycle"]) == (True, False, 2)
    assert await get_states(premium_member, 2) == ["available", "locked"]
    assert not {day["id"] for day in plan["days"]} & {day["id"] for day in finished_plan["days"]}


async def test_a_repeated_request_starts_one_cycle(premium_member, clock):
    await skip_every_day(premium_member, clock.now())

    await premium_member.post("/plan/cycles")
    await premium_member.post("/plan/cycles")

    assert (await premium_member.get("/plan")).json()["cycle"] == 2
