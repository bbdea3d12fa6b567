from datetime import timedelta
from uuid import uuid4

import pytest

from bluebell.meals.tasks import delete_unused_meal_photos
from tests.media.helpers import upload_photo
from tests.sync.helpers import build_tombstone, pull_records, push_records, send_records

NUTRITION = {"name": "Apple", "kcal": 95, "proteinG": 0.5, "carbG": 25.1, "fatG": 0.3}


def build_my_food(**overrides):
    return {"id": str(uuid4()), "updatedAt": "2027-01-11T10:00:00.000Z", **NUTRITION, **overrides}


def build_entry(**overrides):
    return build_my_food(**{"date": "2027-01-11", "meal": "snack", "source": "manual", **overrides})


async def test_entry_with_only_required_fields_is_stored(member):
    entry = build_entry()

    await push_records(member, "food", entry)

    [stored_entry] = await pull_records(member, "food")
    assert stored_entry.items() >= {**entry, "grams": None, "mediaId": None}.items()


async def test_entry_with_every_field_reads_back_unchanged(member):
    entry = build_entry(
        isDeleted=False,
        at="2027-01-11T09:59:00.000Z",
        grams=364,
        mediaId=str(uuid4()),
        aiConfidence=0.82,
        foodId="apple",
        foodGroup="fruit_and_nuts",
        recipeId=str(uuid4()),
        portionLabel="1 medium",
        portionCount=2,
    )

    await push_records(member, "food", entry)

    assert await pull_records(member, "food") == [entry]


async def test_entry_keeps_local_date_when_utc_date_is_later(member):
    late_evening = "2027-01-11T23:30:00-08:00"

    await push_records(
        member, "food", build_entry(date="2027-01-11", at=late_evening, updatedAt=late_evening)
    )

    [entry] = await pull_records(member, "food")
    assert (entry["date"], entry["at"]) == ("2027-01-11", "2027-01-12T07:30:00.000Z")


async def test_deleted_entry_stays_deleted_after_older_push(member):
    entry = build_entry()
    await push_records(member, "food", build_tombstone(entry))

    response = await send_records(member, "food", entry)

    assert response.json()["records"] == await pull_records(member, "food") == [build_tombstone(entry)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "  "},
        {"name": "a" * 201},
        {"kcal": -1},
        {"meal": "brunch"},
        {"aiConfidence": 1.1},
        {"fatG": None},
    ],
)
async def test_invalid_entry_is_named_by_index(member, overrides):
    response = await send_records(member, "food", build_entry(), build_entry(**overrides))

    assert (response.status_code, response.json()["recordIndex"]) == (422, 1)


@pytest.mark.parametrize(("type_name", "build_record"), [("food", build_entry), ("my_food", build_my_food)])
async def test_other_member_cannot_read_or_delete_record(member, other_member, type_name, build_record):
    record = build_record()
    await push_records(member, type_name, record)

    assert await pull_records(other_member, type_name) == []
    await push_records(other_member, type_name, build_tombstone(record))

    assert [item["name"] for item in await pull_records(member, type_name)] == ["Apple"]


async def test_cleanup_deletes_only_old_meal_photos_outside_the_diary(member, context, clock):
    media_ids = {name: await upload_photo(member) for name in ("logged", "entry_deleted", "discarded")}
    media_ids["post"] = await upload_photo(member, "post")
    deleted_entry = build_entry(mediaId=media_ids["entry_deleted"])
    await push_records(member, "food", build_entry(mediaId=media_ids["logged"]), deleted_entry)
    await push_records(member, "food", build_tombstone(deleted_entry))
    clock.advance(timedelta(days=2))
    media_ids["recent"] = await upload_photo(member)
    clock.advance(timedelta(days=29))

    await delete_unused_meal_photos.run(context)

    clock.advance(timedelta(days=-29))
    kept_names = [
        name for name, media_id in media_ids.items() if (await member.get(f"/media/{media_id}")).is_success
    ]
    assert kept_names == ["logged", "post", "recent"]
