from datetime import timedelta
from uuid import uuid4

import pytest

from bluebell.accounts import tasks
from bluebell.database import Base
from bluebell.media.storage import get_user_directory
from tests.accounts.synthetic_rows import fill_tables, find_tables_containing, list_owned_tables
from tests.media.helpers import upload_image, upload_photo


@pytest.fixture
async def filled_member(create_member, context):
    member = await create_member(onboard=False)
    await fill_tables(context, member.id, "deleted-member")
    await upload_photo(member)
    return member


@pytest.fixture
def failing_apple(monkeypatch):
    async def fail_to_revoke(context, user_id):
        return False

    monkeypatch.setattr(tasks, "revoke_apple_token", fail_to_revoke)


async def find_remaining_tables(context, member):
    return await find_tables_containing(context, member.id, member.id.hex, member.email, "deleted-member")


async def test_purge_leaves_no_row_and_no_file(filled_member, context, run_jobs):
    assert await find_remaining_tables(context, filled_member) >= {
        table.name for table in list_owned_tables()
    }
    assert any(get_user_directory(context.settings, filled_member.id).iterdir())

    assert (await filled_member.delete("/me")).status_code == 204
    await run_jobs()

    assert await find_remaining_tables(context, filled_member) == set()
    assert not get_user_directory(context.settings, filled_member.id).exists()


async def test_purge_runs_later_when_redis_was_down_at_deletion(
    filled_member, context, job_queue, event_bus, run_jobs
):
    job_queue.is_available = event_bus.is_available = False
    assert (await filled_member.delete("/me")).status_code == 204

    job_queue.is_available = event_bus.is_available = True
    await tasks.enqueue_pending_purges.run(context)
    await run_jobs()

    assert await find_remaining_tables(context, filled_member) == set()
    assert not get_user_directory(context.settings, filled_member.id).exists()


async def test_purge_keeps_the_data_of_other_members(filled_member, create_member, context, client, run_jobs):
    other_member = await create_member(onboard=False)
    await fill_tables(context, other_member.id, "other-member")
    photo = (await upload_image(other_member)).json()
    expected_tables = await find_tables_containing(context, other_member.id)

    await filled_member.delete("/me")
    await run_jobs()

    assert await find_tables_containing(context, other_member.id) == expected_tables
    assert (await client.get(photo["url"])).status_code == 200


async def test_purge_ignores_an_account_that_is_not_deleted(member, context):
    await tasks.purge_account.run(context, member.id)

    assert (await member.get("/me/profile")).status_code == 200


def test_every_column_that_names_a_user_has_a_foreign_key():
    suffixes = ("user_id", "member_id", "author_id", "owner_id")
    columns = [column for table in Base.metadata.sorted_tables for column in table.c]

    assert [
        str(column) for column in columns if column.name.endswith(suffixes) and not column.foreign_keys
    ] == []


@pytest.mark.parametrize("is_purged", [False, True])
async def test_late_offline_push_with_the_old_token_is_refused(member, run_jobs, is_purged):
    await member.delete("/me")
    if is_purged:
        await run_jobs()
    instant = "2027-01-11T09:00:00Z"
    record = {"id": str(uuid4()), "updatedAt": instant, "at": instant, "date": "2027-01-11", "ml": 250}

    response = await member.put("/sync/water", json={"records": [record]})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_address_gets_an_empty_account_that_survives_the_purge(member, create_member, run_jobs):
    await member.delete("/me")

    new_member = await create_member(email=member.email, onboard=False)
    await run_jobs()

    assert new_member.id != member.id
    assert (await new_member.get("/me/profile")).json()["code"] == "profile_not_found"


async def test_photo_url_stops_working_before_the_purge(member, client):
    photo = (await upload_image(member)).json()

    await member.delete("/me")

    assert (await client.get(photo["url"])).status_code == 404


@pytest.mark.usefixtures("failing_apple")
@pytest.mark.parametrize(("day_count", "expected_is_kept"), [(6, True), (7, False)])
async def test_purge_waits_at_most_seven_days_for_apple(
    member, context, clock, run_jobs, day_count, expected_is_kept
):
    await member.delete("/me")
    clock.advance(timedelta(days=day_count))

    await run_jobs()

    assert bool(await find_remaining_tables(context, member)) is expected_is_kept
