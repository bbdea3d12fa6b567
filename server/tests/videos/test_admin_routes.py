import tracemalloc
from uuid import UUID, uuid4

import pytest

from bluebell.content.workouts import get_workout_id
from bluebell.videos.admin import tasks
from bluebell.videos.seed import seed_starter_videos
from bluebell.videos.storage import get_filmed_files, get_upload_directory
from tests.sync.helpers import push_records
from tests.videos.footage import create_footage
from tests.workouts.helpers import build_day_workout, get_balance, get_days

FOOTAGE = create_footage(duration_sec=3)
STARTER_ID = str(get_workout_id("wall_sculpt"))
MEBIBYTE = 1024 * 1024


async def upload(admin, content=FOOTAGE, video_id=None):
    return await admin.put(f"/admin/videos/{video_id or uuid4()}/file?title=Garden+class", content=content)


async def get_video(admin, video_id):
    return (await admin.get(f"/admin/videos/{video_id}")).json()


async def edit(admin, video_id, **changes):
    return await admin.put(f"/admin/videos/{video_id}", json=await get_video(admin, video_id) | changes)


async def search_ids(member, query):
    return [video["id"] for video in (await member.get("/videos", params={"query": query})).json()["items"]]


def list_media_names(context, video_id):
    directory = get_filmed_files(context.settings, UUID(video_id)).directory
    return sorted(path.name for path in directory.glob("*") if path.suffix != ".lock")


@pytest.fixture
async def draft_id(admin, run_jobs):
    video_id = (await upload(admin)).json()["id"]
    await run_jobs()
    return video_id


async def test_an_upload_becomes_a_draft_and_its_source_is_deleted(admin, context, draft_id):
    video = await get_video(admin, draft_id)

    assert (video["status"], video["durationSec"], video["hasOwnAudio"]) == ("draft", 3, True)
    assert list_media_names(context, draft_id) == ["thumbnail.webp", "video.mp4"]


async def test_only_an_admin_can_see_a_draft(admin, member, draft_id):
    assert (await admin.get(f"/videos/{draft_id}")).status_code == 200
    assert (await member.get(f"/videos/{draft_id}")).status_code == 404
    assert (await member.get("/videos", params={"ids": draft_id})).json()["items"] == []
    assert draft_id not in await search_ids(member, "garden class")


async def test_a_published_upload_leads_the_library_and_streams(admin, member, client, draft_id):
    await admin.post(f"/admin/videos/{draft_id}/publish")

    video = (await member.get("/videos")).json()["items"][0]
    assert video["id"] == draft_id
    assert (await client.get(video["streamUrl"], headers={"Range": "bytes=4-7"})).content == b"ftyp"
    assert (await client.get(video["thumbUrl"])).headers["content-type"] == "image/webp"


async def test_cues_become_segments_in_time_order(admin, draft_id):
    cues = [{"atSec": 2, "name": "Plank", "tip": ""}, {"atSec": 0, "name": "Squat", "tip": "Sit back."}]

    await edit(admin, draft_id, cues=cues)

    segments = (await admin.get(f"/videos/{draft_id}")).json()["segments"]
    assert [(segment["name"], segment["durationSec"]) for segment in segments] == [("Squat", 2), ("Plank", 1)]


@pytest.mark.parametrize("second_time_sec", [0, 3])
async def test_a_repeated_or_late_cue_time_is_refused(admin, draft_id, second_time_sec):
    cues = [{"atSec": at_sec, "name": "Squat", "tip": ""} for at_sec in (0, second_time_sec)]

    response = await edit(admin, draft_id, cues=cues)

    assert (response.status_code, response.json()["fields"][0]["path"]) == (422, "cues.1.atSec")


async def test_a_corrupt_upload_fails_leaves_no_file_and_cannot_be_published(admin, context, run_jobs):
    video_id = (await upload(admin, FOOTAGE[: len(FOOTAGE) // 2])).json()["id"]
    await run_jobs()

    video = await get_video(admin, video_id)
    assert (video["status"], video["failure"], video["streamUrl"]) == ("failed", "unreadable", None)
    assert list_media_names(context, video_id) == []
    assert (await admin.post(f"/admin/videos/{video_id}/publish")).json()["code"] == "video_not_ready"


async def test_a_retried_upload_returns_the_existing_video(admin, job_queue, draft_id):
    response = await upload(admin, video_id=draft_id)

    assert (response.json()["status"], job_queue.calls) == ("draft", [])


async def test_an_upload_made_while_redis_is_down_is_transcoded_later(admin, context, job_queue, run_jobs):
    job_queue.is_available = False
    video_id = (await upload(admin)).json()["id"]
    job_queue.is_available = True

    await tasks.recover_uploads.run(context)
    await run_jobs()

    assert (await get_video(admin, video_id))["status"] == "draft"


async def test_a_transcode_that_keeps_crashing_is_marked_failed(admin, context, monkeypatch):
    def crash(*paths):
        raise OSError("No space left on device")

    monkeypatch.setattr("bluebell.videos.admin.transcode.transcode_video", crash)
    video_id = UUID((await upload(admin)).json()["id"])
    for _ in range(tasks.MAX_TRANSCODE_ATTEMPTS):
        with pytest.raises(OSError, match="No space"):
            await tasks.transcode_upload.run(context, video_id)

    await tasks.transcode_upload.run(context, video_id)

    assert (await get_video(admin, video_id))["failure"] == "interrupted"


async def test_upload_memory_does_not_grow_with_the_file(admin):
    async def generate_chunks():
        for _ in range(32):
            yield bytes(MEBIBYTE)

    tracemalloc.start()
    response = await upload(admin, generate_chunks())
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 202
    assert peak_bytes < 8 * MEBIBYTE


async def test_an_upload_over_2_gb_is_refused_and_leaves_nothing(admin, context):
    response = await admin.put(
        f"/admin/videos/{uuid4()}/file?title=Large",
        content=b"x",
        headers={"Content-Length": str(2 * 1024**3 + 1)},
    )

    assert response.status_code == 413
    assert list(get_upload_directory(context.settings).glob("*")) == []


async def test_deleting_a_draft_removes_its_files(admin, context, draft_id):
    await admin.delete(f"/admin/videos/{draft_id}")

    assert (await get_video(admin, draft_id))["code"] == "video_not_found"
    assert list_media_names(context, draft_id) == []


async def test_a_video_that_was_ever_published_cannot_be_deleted(admin):
    await admin.post(f"/admin/videos/{STARTER_ID}/unpublish")

    assert (await admin.delete(f"/admin/videos/{STARTER_ID}")).json()["code"] == "video_released"


async def test_unpublishing_hides_a_video_but_leaves_her_plan_working(admin, member, clock):
    day = (await get_days(member))[0]
    video_id = day["video"]["id"]

    await admin.post(f"/admin/videos/{video_id}/unpublish")

    assert video_id not in await search_ids(member, day["video"]["title"])
    assert (await get_days(member))[0] == day
    assert (await member.get(f"/videos/{video_id}")).json()["streamUrl"] is not None
    await push_records(member, "workout", build_day_workout(day, clock.now()))
    assert await get_balance(member) == 10


async def test_a_free_day_gets_another_video_when_its_own_becomes_premium(admin, member):
    await edit(admin, (await get_days(member))[0]["video"]["id"], premium=True)

    assert (await get_days(member))[0]["video"]["premium"] is False


async def test_seeding_again_keeps_an_edit_and_an_unpublished_status(admin, context):
    await edit(admin, STARTER_ID, title="Renamed")
    await admin.post(f"/admin/videos/{STARTER_ID}/unpublish")

    await seed_starter_videos(context)

    unpublished = (await admin.get("/admin/videos", params={"statuses": "unpublished"})).json()["items"]
    assert [video["title"] for video in unpublished] == ["Renamed"]


async def test_a_member_cannot_upload_or_unpublish(member):
    assert (await upload(member)).status_code == 403
    assert (await member.post(f"/admin/videos/{STARTER_ID}/unpublish")).status_code == 403
