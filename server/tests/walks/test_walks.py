from io import BytesIO

import pytest
from PIL import Image

from tests.sync.helpers import build_tombstone, pull_records, send_records
from tests.walks.factories import build_route, build_track, build_walk


async def get_balance(client):
    return (await client.get("/points")).json()["balance"]


async def upload_share_image(client, walk):
    image_file = BytesIO()
    Image.new("RGB", (8, 10)).save(image_file, "JPEG")
    response = await client.post(
        "/media",
        data={"id": walk["id"], "purpose": "share"},
        files={"file": ("walk.jpg", image_file.getvalue(), "image/jpeg")},
    )
    return response.json()["url"]


@pytest.mark.parametrize(("record_type", "build_record"), [("walk", build_walk), ("route", build_route)])
class TestSync:
    async def test_pull_returns_pushed_record(self, member, record_type, build_record):
        record = build_record()

        await send_records(member, record_type, record)

        [pulled] = await pull_records(member, record_type)
        assert {key: pulled[key] for key in record} == record

    async def test_other_member_cannot_read_record(self, member, other_member, record_type, build_record):
        await send_records(member, record_type, build_record())

        assert await pull_records(other_member, record_type) == []

    async def test_other_member_cannot_delete_record(self, member, other_member, record_type, build_record):
        record = build_record()
        await send_records(member, record_type, record)

        await send_records(other_member, record_type, build_tombstone(record))

        [pulled] = await pull_records(member, record_type)
        assert pulled["isDeleted"] is False


@pytest.mark.parametrize(("point_count", "expected_status"), [(20_000, 200), (20_001, 422)])
async def test_track_is_limited_to_20000_points(member, point_count, expected_status):
    response = await send_records(member, "walk", build_walk(track=build_track(1200, 900, point_count)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("point_count", "expected_status"), [(1, 422), (500, 200), (501, 422)])
async def test_route_has_2_to_500_points(member, point_count, expected_status):
    response = await send_records(member, "route", build_route(points=[{"lat": 1, "lng": 1}] * point_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize("change", [{"lat": 91}, {"lng": -181}, {"t": 10**18}])
async def test_push_rejects_out_of_range_track_point(member, change):
    track = [{**point, **change} for point in build_track(1200, 900)]

    assert (await send_records(member, "walk", build_walk(track=track))).status_code == 422


@pytest.mark.parametrize(
    ("walk", "expected_balance"),
    [
        pytest.param(build_walk(1000), 5, id="exactly 1 km"),
        pytest.param(build_walk(1000, track=build_track(995, 900)), 5, id="track within the tolerance"),
        pytest.param(build_walk(999), 0, id="under 1 km"),
        pytest.param(build_walk(1200, 350), 0, id="over 12 km/h"),
        pytest.param(build_walk(track=build_track(600, 900)), 0, id="track shorter than distanceM"),
        pytest.param(build_walk(track=build_track(1200, 120)), 0, id="track faster than durationSec"),
        pytest.param(build_walk(track=[]), 0, id="no track"),
    ],
)
async def test_walk_earns_points_only_when_its_track_qualifies(member, walk, expected_balance):
    assert (await send_records(member, "walk", walk)).status_code == 200

    assert await get_balance(member) == expected_balance


async def test_signal_gap_does_not_count_toward_points(member):
    track = build_track(1200, 900, point_count=4)
    track[2]["breakBefore"] = "gap"

    await send_records(member, "walk", build_walk(track=track))

    assert await get_balance(member) == 0


async def test_edited_walk_earns_points_once(member):
    walk = build_walk()
    await send_records(member, "walk", walk)

    await send_records(
        member, "walk", {**walk, "updatedAt": "2027-01-11T10:05:00Z", "shareMediaId": walk["id"]}
    )

    assert await get_balance(member) == 5


async def test_deleting_walk_deletes_its_share_image(member):
    walk = build_walk()
    image_url = await upload_share_image(member, walk)

    await send_records(member, "walk", build_tombstone(walk))

    assert (await member.get(image_url)).status_code == 404


async def test_other_member_cannot_delete_share_image(member, other_member):
    walk = build_walk()
    image_url = await upload_share_image(member, walk)

    await send_records(other_member, "walk", build_tombstone(walk))

    assert (await member.get(image_url)).status_code == 200
