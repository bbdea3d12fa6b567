from uuid import uuid4

import pytest

from tests.feed.helpers import create_post, get_error, list_items, send_post
from tests.sync.helpers import build_tombstone, push_records
from tests.walks.factories import build_walk
from tests.workouts.helpers import build_workout, get_days


def build_weight(date, weight_kg):
    at = f"{date}T08:00:00.000Z"
    return {
        "id": str(uuid4()),
        "updatedAt": at,
        "isDeleted": False,
        "at": at,
        "date": date,
        "weightKg": weight_kg,
    }


async def post_attachment(author, type_name, record):
    await create_post(author, "", attachment={"type": type_name, "refId": record["id"]})
    return (await list_items(author, "/posts"))[0]["attachment"]


@pytest.fixture
async def records(author, clock):
    """One synced record of each type that can be attached."""
    video = (await get_days(author))[0]["video"]
    records = {
        "workout": build_workout(video, clock.now()),
        "walk": build_walk(),
        "weight": build_weight("2027-01-11", 68.4),
    }
    for type_name, record in records.items():
        await push_records(author, type_name, record)
    return records


async def test_workout_attachment_has_the_catalogue_title_and_a_thumbnail(author, records):
    attachment = await post_attachment(author, "workout", records["workout"])

    assert attachment["title"] == records["workout"]["title"]
    assert attachment["thumbUrl"].endswith(f"/videos/{records['workout']['videoId']}/thumbnail")


async def test_walk_attachment_has_no_coordinates_and_outlives_the_walk(author, records):
    await post_attachment(author, "walk", records["walk"])

    await push_records(author, "walk", build_tombstone(records["walk"]))

    [post] = await list_items(author, "/posts")
    assert post["attachment"] == {"type": "walk", "distanceM": 1200, "durationSec": 900, "elevationGainM": 0}


async def test_weight_attachment_shows_the_change_and_not_the_weight(author, records):
    await push_records(author, "weight", build_weight("2026-12-21", 70.5))

    assert await post_attachment(author, "weight", records["weight"]) == {
        "type": "weight",
        "changeKg": -2.1,
        "dayCount": 21,
    }


async def test_another_members_record_cannot_be_attached(records, other_author):
    for type_name, record in records.items():
        response = await send_post(other_author, attachment={"type": type_name, "refId": record["id"]})

        assert get_error(response) == (404, "attachment_not_found")
