import pytest

from tests.feed.helpers import create_comment, create_post, get_error, list_ids, list_items


async def test_following_feed_has_only_followed_members(author, member, other_author, post_id):
    await create_post(other_author)

    await member.put(f"/me/follows/{author.id}")

    assert await list_ids(member, scope="following") == [post_id]


async def test_following_feed_merges_members_across_pages(author, member, other_author):
    post_ids = [await create_post(poster) for poster in (author, author, author, other_author, author)]
    for followed in (author, other_author):
        await member.put(f"/me/follows/{followed.id}")

    first_page = (await member.get("/posts", params={"scope": "following", "limit": 3})).json()
    second_page_ids = await list_ids(member, scope="following", limit=3, cursor=first_page["nextCursor"])

    assert [post["id"] for post in first_page["items"]] + second_page_ids == post_ids[::-1]


async def test_following_feed_fills_its_page_past_a_suspended_member(
    admin, author, member, other_author, post_id
):
    for followed in (author, other_author):
        await member.put(f"/me/follows/{followed.id}")
    for _ in range(3):
        await create_post(other_author)

    await admin.put(f"/admin/members/{other_author.id}/suspension", json={"isSuspended": True})

    assert await list_ids(member, scope="following", limit=1) == [post_id]


async def test_following_feed_fills_its_page_past_deleted_posts(author, member, post_id):
    await member.put(f"/me/follows/{author.id}")

    for _ in range(3):
        await author.delete(f"/posts/{await create_post(author)}")

    assert await list_ids(member, scope="following", limit=1) == [post_id]


async def test_unfollow_empties_the_following_feed(author, member, post_id):
    await member.put(f"/me/follows/{author.id}")

    await member.delete(f"/me/follows/{author.id}")

    assert await list_ids(member, scope="following") == []


async def test_profile_has_counts_and_no_health_data(author, member, post_id):
    await member.put(f"/me/follows/{author.id}")

    assert (await member.get(f"/members/{author.id}")).json() == {
        "id": str(author.id),
        "displayName": "Tester",
        "avatarUrl": None,
        "isCoach": False,
        "joinedAt": "2026-11-12T12:00:00.000Z",
        "postCount": 1,
        "followerCount": 1,
        "followingCount": 0,
        "isFollowed": True,
    }


@pytest.mark.parametrize("relation", ["follows", "blocks"])
async def test_member_cannot_follow_or_block_herself(member, relation):
    assert get_error(await member.put(f"/me/{relation}/{member.id}")) == (422, "member_is_self")


@pytest.mark.parametrize("is_author_blocking", [True, False])
async def test_block_in_either_direction_stops_all_contact(author, member, post_id, is_author_blocking):
    blocker, blocked = (author, member) if is_author_blocking else (member, author)

    await blocker.put(f"/me/blocks/{blocked.id}")

    responses = [
        await member.get(f"/posts/{post_id}"),
        await member.get(f"/posts/{post_id}/comments"),
        await member.get(f"/members/{author.id}"),
        await member.put(f"/me/follows/{author.id}"),
        await member.put(f"/posts/{post_id}/like", json={"isLiked": True}),
        await member.post(f"/posts/{post_id}/comments", json={"id": post_id, "text": "Hello"}),
    ]
    assert {response.status_code for response in responses} == {404}
    assert await list_ids(member) == []


async def test_block_hides_her_comments_on_a_third_members_post(member, other_member, post_id):
    await create_comment(other_member, post_id)

    await member.put(f"/me/blocks/{other_member.id}")

    assert await list_ids(member, f"/posts/{post_id}/comments") == []
    assert (await list_items(member, "/posts"))[0]["commentCount"] == 0


async def test_unblock_shows_her_posts_again_but_restores_no_follow(author, member, post_id):
    await member.put(f"/me/follows/{author.id}")
    await author.put(f"/me/blocks/{member.id}")

    await author.delete(f"/me/blocks/{member.id}")

    assert (await list_ids(member), await list_ids(member, scope="following")) == ([post_id], [])


async def test_blocked_member_can_neither_see_nor_lift_the_block(author, member):
    await author.put(f"/me/blocks/{member.id}")

    await member.delete(f"/me/blocks/{author.id}")

    assert await list_ids(member, "/me/blocks") == []
    assert await list_ids(author, "/me/blocks") == [str(member.id)]
