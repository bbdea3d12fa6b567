from uuid import uuid4

import pytest

from tests.accounts.test_export import download_archive, parse_csv
from tests.sync.helpers import build_tombstone, pull_records, push_records

UPDATED_AT = "2027-01-11T09:00:00.000Z"
CONTENT_BY_TYPE = {
    "water": {"at": UPDATED_AT, "date": "2027-01-11", "ml": 250},
    "weight": {"at": UPDATED_AT, "date": "2027-01-11", "weightKg": 68.4},
    "fast": {
        "startAt": UPDATED_AT,
        "endAt": None,
        "date": "2027-01-11",
        "targetHours": 16,
        "state": "active",
    },
    "steps": {"date": "2027-01-11", "steps": 4200, "source": "health_store"},
}


def build_record(type_name, **overrides):
    sync_fields = {"id": str(uuid4()), "updatedAt": UPDATED_AT, "isDeleted": False}
    return {**sync_fields, **CONTENT_BY_TYPE[type_name], **overrides}


async def get_profile(member):
    return (await member.get("/me/profile")).json()


@pytest.mark.parametrize("type_name", CONTENT_BY_TYPE)
async def test_record_reads_back_unchanged(member, type_name):
    record = build_record(type_name)

    await push_records(member, type_name, record)

    [stored] = await pull_records(member, type_name)
    assert stored.items() >= record.items()


@pytest.mark.parametrize("type_name", CONTENT_BY_TYPE)
async def test_other_member_cannot_read_or_delete_record(member, other_member, type_name):
    record = build_record(type_name)
    await push_records(member, type_name, record)

    assert await pull_records(other_member, type_name) == []
    await push_records(other_member, type_name, build_tombstone(record))

    assert [stored["isDeleted"] for stored in await pull_records(member, type_name)] == [False]


@pytest.mark.parametrize(
    ("type_name", "overrides"),
    [
        ("water", {"ml": 0}),
        ("weight", {"weightKg": 5}),
        ("fast", {"endAt": "2027-01-11T08:59:00Z"}),
        ("fast", {"state": "paused"}),
        ("steps", {"steps": -1}),
        ("steps", {"source": "watch"}),
    ],
)
async def test_invalid_record_is_refused(member, type_name, overrides):
    response = await member.put(
        f"/sync/{type_name}", json={"records": [build_record(type_name, **overrides)]}
    )

    assert response.status_code == 422


async def test_fast_needs_only_its_start_and_state(member):
    await push_records(
        member,
        "fast",
        {"id": str(uuid4()), "updatedAt": UPDATED_AT, "startAt": UPDATED_AT, "state": "active"},
    )

    [stored] = await pull_records(member, "fast")
    assert stored.items() >= CONTENT_BY_TYPE["fast"].items()


async def test_fast_without_start_or_date_is_refused(member):
    record = {"id": str(uuid4()), "updatedAt": UPDATED_AT, "state": "active"}

    assert (await member.put("/sync/fast", json={"records": [record]})).status_code == 422


async def test_water_keeps_the_local_date_on_which_it_was_logged(member):
    await push_records(
        member, "water", build_record("water", at="2027-03-10T08:00:00+13:00", date="2027-03-10")
    )

    (await member.patch("/me/profile", json={"timeZone": "Europe/London"})).raise_for_status()

    assert [stored["date"] for stored in await pull_records(member, "water")] == ["2027-03-10"]


async def test_weight_updates_profile_and_calorie_target(member):
    before = await get_profile(member)

    await push_records(member, "weight", build_record("weight", weightKg=before["weightKg"] - 5))

    after = await get_profile(member)
    assert after["weightKg"] == before["weightKg"] - 5
    assert after["kcalTarget"] == before["kcalTarget"] - 70


async def test_backdated_weight_does_not_replace_the_latest(member):
    await push_records(member, "weight", build_record("weight"))

    await push_records(
        member, "weight", build_record("weight", at="2027-01-04T09:00:00Z", date="2027-01-04", weightKg=72)
    )

    assert (await get_profile(member))["weightKg"] == 68.4


async def test_deleting_the_latest_weight_restores_the_previous_one(member):
    mistyped = build_record("weight", at="2027-01-11T09:30:00Z", weightKg=86.4)
    await push_records(member, "weight", build_record("weight"), mistyped)

    await push_records(member, "weight", build_tombstone(mistyped))

    assert (await get_profile(member))["weightKg"] == 68.4


async def test_export_contains_every_tracker(member):
    for type_name in CONTENT_BY_TYPE:
        await push_records(member, type_name, build_record(type_name))

    archive = await download_archive(member)

    assert parse_csv(archive.read("water_logs.csv"))[0]["ml"] == "250"
    assert parse_csv(archive.read("weight_entries.csv"))[0]["weight_kg"] == "68.4"
    assert parse_csv(archive.read("fasts.csv"))[0]["state"] == "active"
    assert parse_csv(archive.read("step_days.csv"))[0]["steps"] == "4200"
