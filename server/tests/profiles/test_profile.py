import asyncio
from datetime import timedelta

import pytest

from bluebell.profiles.service import apply_weight

PROFILE = {
    "displayName": "Test Member",
    "timeZone": "Europe/London",
    "goal": "core",
    "level": "beginner",
    "heightCm": 165,
    "weightKg": 70,
    "targetWeightKg": 64,
    "birthYear": 1992,
    "waterTargetMl": 2000,
}


@pytest.fixture
async def new_member(create_member):
    return await create_member(onboard=False)


async def save_profile(member, **overrides):
    return (await member.put("/me/profile", json=PROFILE | overrides)).json()


async def patch_profile(member, **changes):
    return (await member.patch("/me/profile", json=changes)).json()


def list_kcal_history(profile):
    return [(period["effectiveDate"], period["kcalTarget"]) for period in profile["targetHistory"]]


async def test_profile_is_missing_before_onboarding(new_member):
    assert (await new_member.get("/me/profile")).json()["code"] == "profile_not_found"


@pytest.mark.parametrize(
    ("overrides", "expected_kcal"),
    [
        ({}, 1953),
        ({"goal": "fat_burn"}, 1553),
        (
            {"goal": "fat_burn", "heightCm": 150, "weightKg": 48, "targetWeightKg": 45, "birthYear": 1957},
            1200,
        ),
        ({"kcalOverride": 1700}, 1700),
    ],
)
async def test_kcal_target_follows_formula(new_member, overrides, expected_kcal):
    assert (await save_profile(new_member, **overrides))["kcalTarget"] == expected_kcal


async def test_macro_targets_split_kcal_target(new_member):
    profile = await save_profile(new_member, kcalOverride=1800)

    assert (profile["proteinTargetG"], profile["carbTargetG"], profile["fatTargetG"]) == (113, 203, 60)


@pytest.mark.parametrize(
    ("overrides", "maintenance_kcal"), [({"isPregnantOrBreastfeeding": True}, 1953), ({"weightKg": 50}, 1673)]
)
async def test_no_deficit_or_fasting_where_restriction_is_unsafe(new_member, overrides, maintenance_kcal):
    profile = await save_profile(new_member, goal="fat_burn", kcalOverride=1300, **overrides)

    assert (profile["kcalTarget"], profile["isFastingOffered"]) == (maintenance_kcal, False)


async def test_target_weight_is_checked_again_when_height_changes(new_member):
    accepted = await save_profile(new_member, heightCm=150, targetWeightKg=47)

    declined = await patch_profile(new_member, heightCm=170)

    assert accepted["targetWeightKg"] == 47
    assert (declined["code"], declined["fields"][0]["minimum"]) == ("target_weight_too_low", 53.5)
    assert (await new_member.get("/me/profile")).json()["heightCm"] == 150


async def test_member_under_18_is_declined(new_member):
    assert (await save_profile(new_member, birthYear=2010))["code"] == "under_age"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "A\x00da"),
        ("displayName", "  "),
        ("displayName", None),
        ("timeZone", "Mars/Olympus"),
        ("weightKg", 1e30),
        ("weightKg", "NaN"),
        ("kcalOverride", 1199),
        ("reminderIntervalMin", 29),
    ],
)
async def test_invalid_value_is_refused_by_field_name(member, field, value):
    assert (await patch_profile(member, **{field: value}))["fields"][0]["path"] == field


async def test_changed_target_leaves_earlier_dates(new_member, clock):
    await save_profile(new_member, kcalOverride=1900)
    clock.advance(timedelta(days=1))

    profile = await patch_profile(new_member, kcalOverride=1500)

    assert list_kcal_history(profile) == [("2027-01-11", 1900), ("2027-01-12", 1500)]


async def test_second_change_on_one_local_date_replaces_first(new_member):
    await save_profile(new_member, timeZone="Pacific/Auckland", kcalOverride=1900)

    profile = await patch_profile(new_member, kcalOverride=None)

    assert list_kcal_history(profile) == [("2027-01-12", 1953)]


async def test_new_weight_recalculates_target(member, context):
    async with context.begin() as session:
        await apply_weight(session, member.id, 65, context.clock.now())

    profile = (await member.get("/me/profile")).json()

    assert (profile["weightKg"], profile["kcalTarget"]) == (65, 1883)


async def test_saving_again_keeps_omitted_preferences(member):
    await patch_profile(member, unitSystem="imperial")

    assert (await save_profile(member))["unitSystem"] == "imperial"


async def test_change_does_not_reach_other_member(member, other_member):
    await patch_profile(member, displayName="Test Member")

    assert (await other_member.get("/me/profile")).json()["displayName"] != "Test Member"


@pytest.mark.real_commits
async def test_concurrent_first_saves_all_succeed(new_member):
    profiles = await asyncio.gather(*(save_profile(new_member) for _ in range(3)))

    assert [profile["kcalTarget"] for profile in profiles] == [1953] * 3
