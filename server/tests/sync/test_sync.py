import asyncio
from uuid import uuid4

import pytest

from bluebell.sync.service import rotate_epoch
from tests.sync.helpers import build_tombstone, push_records


def build_water(updated_at="2027-01-11T10:00:00.000Z", **overrides):
    return {
        "id": str(uuid4()),
        "updatedAt": updated_at,
        "isDeleted": False,
        "at": "2027-01-11T10:00:00.000Z",
        "date": "2027-01-11",
        "ml": 250,
    } | overrides


async def push_water(member, *records):
    return await push_records(member, "water", *records)


async def pull_water(member, **parameters):
    response = await member.get("/sync/water", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_water(member):
    return (await pull_water(member))["items"]


async def test_pushed_record_is_pulled_unchanged(member):
    record = build_water("2027-01-11T10:00:00.123Z")

    assert await push_water(member, record) == []
    assert await list_water(member) == [record]


async def test_newer_edit_replaces_stored_record(member):
    record = build_water()
    edit = record | {"updatedAt": "2027-01-11T10:00:00.001Z", "ml": 100}
    await push_water(member, record)

    assert await push_water(member, edit) == []
    assert await list_water(member) == [edit]


async def test_older_push_does_not_revive_deleted_record(member):
    record = build_water("2027-01-11T10:00:00.000Z")
    tombstone = build_tombstone(record, "2027-01-11T10:05:00.000Z")
    await push_water(member, tombstone)

    assert await push_water(member, record) == [tombstone]
    assert await list_water(member) == [tombstone]


async def test_retry_from_fast_clock_does_not_revive_deleted_record(member):
    record = build_water("2027-01-11T12:10:00.000Z")
    tombstone = build_tombstone(record, "2027-01-11T12:10:00.001Z")
    await push_water(member, record)
    await push_water(member, tombstone)

    assert await push_water(member, record) == [tombstone]


async def test_retried_batch_is_stored_once_beside_other_devices_records(member):
    first_device_record, second_device_record = build_water(), build_water()
    await push_water(member, first_device_record)
    await push_water(member, second_device_record)

    assert await push_water(member, first_device_record) == []
    assert await list_water(member) == [first_device_record, second_device_record]


async def test_tombstone_wins_at_equal_timestamp(member):
    record = build_water()
    tombstone = build_tombstone(record, record["updatedAt"])
    await push_water(member, record)
    await push_water(member, tombstone)

    assert await push_water(member, record) == [tombstone]


async def test_tie_has_same_winner_in_either_order(member, other_member):
    first = build_water(ml=100)
    second = first | {"ml": 900}
    for client, records in ((member, (first, second)), (other_member, (second, first))):
        for record in records:
            await push_water(client, record)

    assert await list_water(member) == await list_water(other_member)


async def test_content_of_pushed_tombstone_is_dropped(member):
    record = build_water()

    await push_water(member, record | {"isDeleted": True})

    assert await list_water(member) == [build_tombstone(record, record["updatedAt"])]


async def test_batch_with_repeated_id_stores_newest_revision(member):
    record = build_water()
    edit = record | {"updatedAt": "2027-01-11T11:00:00.000Z", "ml": 500}

    await push_water(member, edit, record)

    assert await list_water(member) == [edit]


async def test_invalid_record_is_named_so_the_rest_can_be_resent(member):
    records = [build_water() for _ in range(50)]
    records[17]["ml"] = -1

    error = (await member.put("/sync/water", json={"records": records})).json()
    del records[error["recordIndex"]]
    await push_water(member, *records)

    assert error["fields"][0]["path"] == "records.17.ml"
    assert len(await list_water(member)) == 49


async def test_batch_over_500_records_is_refused(member):
    response = await member.put("/sync/water", json={"records": [build_water() for _ in range(501)]})

    assert response.status_code == 422
    assert "500" in response.json()["message"]


async def test_pull_pages_through_changes_in_order(member):
    records = [build_water() for _ in range(3)]
    await push_water(member, *records)

    first_page = await pull_water(member, limit=2)
    second_page = await pull_water(member, limit=2, cursor=first_page["nextCursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["items"] + second_page["items"] == records


async def test_state_cursor_equals_cursor_of_complete_pull_after_retry(member):
    record = build_water()
    await push_water(member, record)
    await push_water(member, record)

    state = (await member.get("/sync")).json()

    assert state["cursors"]["water"] == (await pull_water(member))["nextCursor"]


async def test_rotation_changes_epoch(member, context):
    previous_epoch = (await member.get("/sync")).json()["epoch"]

    async with context.begin() as session:
        await rotate_epoch(session)

    assert (await member.get("/sync")).json()["epoch"] != previous_epoch


async def test_other_member_cannot_read_or_change_record(member, other_member):
    record = build_water()
    await push_water(member, record)

    assert await list_water(other_member) == []
    await push_water(other_member, build_tombstone(record, "2027-01-12T00:00:00.000Z"))
    assert await list_water(member) == [record]


async def test_push_succeeds_while_redis_is_down(member, job_queue, event_bus):
    job_queue.is_available = event_bus.is_available = False

    assert await push_water(member, build_water()) == []


@pytest.mark.real_commits
async def test_pulls_during_concurrent_pushes_miss_no_record(member):
    records = [build_water() for _ in range(20)]
    pushes = asyncio.gather(*(push_water(member, record) for record in records))

    pulled_ids, cursor, is_last_pull = [], "", False
    while not is_last_pull:
        is_last_pull = pushes.done()
        page = await pull_water(member, cursor=cursor)
        pulled_ids += [item["id"] for item in page["items"]]
        cursor = page["nextCursor"]
    await pushes

    assert sorted(pulled_ids) == sorted(record["id"] for record in records)
