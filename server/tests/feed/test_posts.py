import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import event, update

from bluebell.auth.service import mark_user_deleted
from bluebell.profiles.models import Profile
from tests.feed.helpers import create_comment, create_post, get_error, list_ids, list_items, send_post
from tests.media.helpers import upload_photo


async def test_posting_requires_the_accepted_guidelines(member):
    assert get_error(await send_post(member)) == (403, "guidelines_not_accepted")


async def test_feed_pages_list_every_post_once_newest_first(author, member):
    post_ids = [await create_post(author) for _ in range(3)]

    first_page = (await member.get("/posts", params={"limit": 2})).json()
    await create_post(author)
    second_page_ids = await list_ids(member, cursor=first_page["nextCursor"])

    assert [post["id"] for post in first_page["items"]] + second_page_ids == post_ids[::-1]


async def test_retried_post_is_stored_and_announced_once(author, event_bus):
    post_id = str(uuid4())

    await create_post(author, id=post_id)
    await create_post(author, id=post_id)

    assert await list_ids(author) == [post_id]
    assert [event["type"] for event in event_bus.events] == ["post.new"]


async def test_id_of_another_members_comment_is_refused(author, member):
    comment_id = await create_comment(member, post_id := await create_post(author))

    response = await author.post(f"/posts/{post_id}/comments", json={"id": comment_id, "text": "Mine now"})

    assert get_error(response) == (409, "id_in_use")


@pytest.mark.parametrize("text", ["<script>alert(1)</script>", "'); DROP TABLE posts; --", "💪" * 1000])
async def test_text_reads_back_unchanged(author, text):
    post_id = await create_post(author, text)

    assert (await author.get(f"/posts/{post_id}")).json()["text"] == text


@pytest.mark.parametrize("text", ["💪" * 1001, " \n ", "a\x00"])
async def test_long_blank_or_unstorable_text_is_refused(author, text):
    assert (await send_post(author, text)).status_code == 422


async def test_daily_limit_counts_deleted_posts(author):
    post_ids = [await create_post(author) for _ in range(10)]
    await author.delete(f"/posts/{post_ids[0]}")

    assert get_error(await send_post(author)) == (429, "post_limit_reached")


async def test_daily_limit_resets_at_her_local_midnight(author, context, clock):
    async with context.begin() as session:
        await session.execute(update(Profile).values(time_zone="Asia/Tokyo"))
    for _ in range(10):
        await create_post(author)

    clock.instant = datetime(2027, 1, 11, 15, tzinfo=UTC)

    assert (await send_post(author)).status_code == 200


@pytest.mark.real_commits
async def test_concurrent_posts_cannot_pass_the_daily_limit(author):
    responses = await asyncio.gather(*(send_post(author) for _ in range(14)))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [429] * 4


@pytest.mark.real_commits
async def test_concurrent_and_repeated_likes_count_each_member_once(post_id, three_members, event_bus):
    await asyncio.gather(
        *(liker.put(f"/posts/{post_id}/like", json={"isLiked": True}) for liker in three_members * 2)
    )

    [post] = await list_items(three_members[0], "/posts")
    assert (post["likeCount"], post["isLiked"]) == (3, True)
    assert {event["likeCount"] for event in event_bus.events if event["type"] == "like"} == {1, 2, 3}


async def test_unlike_removes_only_her_like(post_id, author, member):
    for liker in (author, member):
        await liker.put(f"/posts/{post_id}/like", json={"isLiked": True})

    response = await member.put(f"/posts/{post_id}/like", json={"isLiked": False})

    assert response.json() == {"isLiked": False, "likeCount": 1}


async def test_deleting_a_post_removes_it_and_its_photo(author, member):
    post_id = await create_post(author, "", photoMediaId=await upload_photo(author, "post"))
    [post] = await list_items(member, "/posts")
    assert (await member.get(post["photoUrl"])).status_code == 200

    await author.delete(f"/posts/{post_id}")

    assert await list_ids(member) == []
    assert (await member.get(post["photoUrl"])).status_code == 404


async def test_retry_does_not_restore_a_deleted_post(author, post_id):
    await author.delete(f"/posts/{post_id}")

    await send_post(author, id=post_id)

    assert await list_ids(author) == []


async def test_photo_must_be_her_own_and_not_a_meal(author, member):
    for media_id in (await upload_photo(member, "post"), await upload_photo(author, "meal")):
        assert get_error(await send_post(author, photoMediaId=media_id)) == (404, "media_not_found")


async def test_another_member_cannot_delete_a_post_or_a_comment(author, member, post_id):
    comment_id = await create_comment(author, post_id)

    assert (await member.delete(f"/posts/{post_id}")).status_code == 404
    assert (await member.delete(f"/comments/{comment_id}")).status_code == 404


async def test_deleted_comment_leaves_the_list_and_the_count(author, member, post_id):
    kept_id, deleted_id = [await create_comment(member, post_id) for _ in range(2)]

    await member.delete(f"/comments/{deleted_id}")

    assert await list_ids(author, f"/posts/{post_id}/comments") == [kept_id]
    assert (await author.get(f"/posts/{post_id}")).json()["commentCount"] == 1


async def test_posts_of_a_deleted_account_leave_before_the_purge(author, member, post_id, context, clock):
    async with context.begin() as session:
        await mark_user_deleted(session, author.id, clock.now())

    assert await list_ids(member) == []


async def test_query_count_of_a_page_does_not_depend_on_its_size(author, context):
    for _ in range(5):
        await create_comment(
            author, await create_post(author, photoMediaId=await upload_photo(author, "post"))
        )
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    async def count_queries(limit):
        statements.clear()
        assert len(await list_ids(author, limit=limit)) == limit
        return sum(statement.startswith("SELECT") for statement in statements)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        assert [await count_queries(1), await count_queries(5)] == [2, 2]
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
