from uuid import uuid4

import pytest

from bluebell.content.workouts import get_workout_id, load_workouts

FREE_ID = str(get_workout_id("wall_sculpt"))
PREMIUM_ID = str(get_workout_id("stand_taller"))


async def list_videos(member, **params):
    response = await member.get("/videos", params={"limit": 100, **params})
    assert response.status_code == 200, response.text
    return response.json()["items"]


async def list_ids(member, **params):
    return [video["id"] for video in await list_videos(member, **params)]


async def collect_pages(member, **params):
    page = (await member.get("/videos", params=params)).json()
    video_ids = [video["id"] for video in page["items"]]
    if page["nextCursor"]:
        video_ids += await collect_pages(member, **params | {"cursor": page["nextCursor"]})
    return video_ids


async def test_pages_cover_every_workout_once(member):
    assert sorted(await collect_pages(member, limit=100)) == sorted(map(str, load_workouts()))


async def test_search_pages_keep_the_ranking(member):
    assert await collect_pages(member, query="squat", limit=30) == await list_ids(member, query="squat")


async def test_filters_combine(member):
    videos = await list_videos(
        member, category="hiit", level="advanced", minDurationSec=601, maxDurationSec=1200, lowImpact=True
    )

    assert {(video["category"], video["level"], video["lowImpact"]) for video in videos} == {
        ("hiit", "advanced", True)
    }
    assert all(600 < video["durationSec"] <= 1200 for video in videos)


async def test_filters_by_ids(member):
    assert set(await list_ids(member, ids=[FREE_ID, PREMIUM_ID, str(uuid4())])) == {FREE_ID, PREMIUM_ID}


@pytest.mark.parametrize(
    "query", ["Wall Sculpt", "  wall SCULPT ", "wall scul", "wall sclupt", "sculpt wáll"]
)
async def test_search_finds_a_title_however_it_is_typed(member, query):
    assert (await list_ids(member, query=query))[0] == FREE_ID


async def test_search_understands_length_and_everyday_words(member):
    videos = await list_videos(member, query="10min belly workout for beginners")

    assert {(video["durationSec"], video["level"]) for video in videos} == {(600, "beginner")}
    assert videos[0]["focus"] == "abs"


@pytest.mark.parametrize("query", ["kettlebell", "100% _zumba_", "ヨガ"])
async def test_search_without_a_match_is_empty(member, query):
    assert await list_videos(member, query=query) == []


async def test_a_premium_video_has_a_stream_url_only_with_the_entitlement(member, premium_member):
    locked = (await member.get(f"/videos/{PREMIUM_ID}")).json()
    unlocked = (await premium_member.get(f"/videos/{PREMIUM_ID}")).json()

    assert (locked["isLocked"], locked["streamUrl"]) == (True, None)
    assert unlocked["isLocked"] is False
    assert f"/videos/{PREMIUM_ID}/stream?" in unlocked["streamUrl"]


async def test_kcal_estimate_scales_with_her_weight(member):
    estimates = []
    for weight_kg in (60, 120):
        await member.patch("/me/profile", json={"weightKg": weight_kg})
        estimates.append((await member.get(f"/videos/{FREE_ID}")).json()["kcalEstimate"])

    # 12 minutes at 2.5 to 3.5 MET.
    assert 30 <= estimates[0] <= 42
    assert estimates[1] == pytest.approx(2 * estimates[0], abs=1)


async def test_an_unknown_video_is_not_found(member):
    assert (await member.get(f"/videos/{uuid4()}")).json()["code"] == "video_not_found"
    assert (await member.put(f"/videos/{uuid4()}/favourite")).json()["code"] == "video_not_found"


async def test_adding_a_favourite_twice_lists_it_once(member):
    for _ in range(2):
        await member.put(f"/videos/{FREE_ID}/favourite")

    favourites = await list_videos(member, favourites=True)
    assert [(video["id"], video["isFavourite"]) for video in favourites] == [(FREE_ID, True)]


async def test_removes_a_favourite(member):
    await member.put(f"/videos/{FREE_ID}/favourite")

    await member.delete(f"/videos/{FREE_ID}/favourite")

    assert await list_videos(member, favourites=True) == []


async def test_another_member_cannot_see_or_remove_her_favourite(member, other_member):
    await member.put(f"/videos/{FREE_ID}/favourite")
    assert await list_ids(other_member, favourites=True) == []

    await other_member.delete(f"/videos/{FREE_ID}/favourite")

    assert await list_ids(member, favourites=True) == [FREE_ID]
