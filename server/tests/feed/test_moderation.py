import asyncio

import pytest

from tests.feed.helpers import (
    accept_guidelines,
    create_comment,
    create_post,
    get_error,
    list_ids,
    list_items,
    send_post,
)


async def report_content(reporters, path):
    for reporter in reporters:
        assert (await reporter.post(f"{path}/reports", json={"reason": "spam"})).status_code == 204


async def moderate_content(admin, path, action):
    assert (await admin.post(f"/admin{path}/moderation", json={"action": action})).status_code == 204


async def test_reports_by_three_members_hide_a_post(author, member, post_id, three_members, event_bus):
    await report_content(three_members[:2], f"/posts/{post_id}")
    assert await list_ids(member) == [post_id]

    await report_content(three_members[2:], f"/posts/{post_id}")

    assert await list_ids(member) == await list_ids(member, authorId=str(author.id)) == []
    assert event_bus.events[-1] == {"type": "post.hidden", "postId": post_id, "authorId": str(author.id)}


@pytest.mark.real_commits
async def test_concurrent_reports_count_each_other(member, post_id, three_members):
    await asyncio.gather(*(report_content([reporter], f"/posts/{post_id}") for reporter in three_members))

    assert await list_ids(member) == []


async def test_three_reports_by_one_member_hide_nothing(member, post_id):
    await report_content([member] * 3, f"/posts/{post_id}")

    assert await list_ids(member) == [post_id]


async def test_author_cannot_report_her_own_post(author, post_id):
    assert get_error(await author.post(f"/posts/{post_id}/reports", json={"reason": "spam"})) == (
        422,
        "own_content",
    )


async def test_author_sees_her_hidden_post_only_on_her_profile(author, admin, post_id):
    await moderate_content(admin, f"/posts/{post_id}", "hide")

    [post] = await list_items(author, "/posts", authorId=str(author.id))
    assert post["hidden"]
    assert await list_ids(author) == []


async def test_coach_post_is_queued_but_not_hidden(admin, context, three_members):
    post_id = await create_post(await accept_guidelines(context, admin))

    await report_content(three_members, f"/posts/{post_id}")

    [post] = await list_items(three_members[0], "/posts")
    assert post["author"]["isCoach"]
    assert await list_ids(admin, "/admin/moderation") == [post_id]


async def test_reviewed_reports_do_not_hide_a_restored_post_again(admin, member, post_id, three_members):
    await report_content(three_members, f"/posts/{post_id}")
    await moderate_content(admin, f"/posts/{post_id}", "restore")
    assert await list_ids(admin, "/admin/moderation") == []

    await report_content([*three_members, member], f"/posts/{post_id}")

    [item] = await list_items(admin, "/admin/moderation")
    assert (item["hidden"], item["reasons"]) == (False, [{"reason": "spam", "count": 1}])


async def test_reports_by_three_members_hide_a_comment(author, admin, member, post_id, three_members):
    comment_id = await create_comment(member, post_id)

    await report_content(three_members, f"/comments/{comment_id}")

    [item] = await list_items(admin, "/admin/moderation")
    assert (item["type"], item["hidden"], item["reasons"]) == (
        "comment",
        True,
        [{"reason": "spam", "count": 3}],
    )
    assert await list_ids(author, f"/posts/{post_id}/comments") == []


async def test_removed_post_is_gone_for_its_author_and_from_the_queue(author, admin, member, post_id):
    await report_content([member], f"/posts/{post_id}")

    await moderate_content(admin, f"/posts/{post_id}", "remove")

    assert (await author.get(f"/posts/{post_id}")).status_code == 404
    assert await list_ids(admin, "/admin/moderation") == []


async def test_suspension_hides_her_posts_and_stops_new_ones_until_it_is_lifted(
    author, admin, member, post_id
):
    await admin.put(f"/admin/members/{author.id}/suspension", json={"isSuspended": True})

    assert get_error(await send_post(author)) == (403, "account_suspended")
    assert await list_ids(member) == []
    assert await list_ids(admin, "/admin/suspended-members") == [str(author.id)]

    await admin.put(f"/admin/members/{author.id}/suspension", json={"isSuspended": False})

    assert await list_ids(member) == [post_id]


async def test_admin_cannot_be_suspended(admin):
    response = await admin.put(f"/admin/members/{admin.id}/suspension", json={"isSuspended": True})

    assert get_error(response) == (422, "member_is_admin")


async def test_member_cannot_moderate(member, post_id):
    assert (
        await member.post(f"/admin/posts/{post_id}/moderation", json={"action": "hide"})
    ).status_code == 403
