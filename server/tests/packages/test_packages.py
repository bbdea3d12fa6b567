from uuid import UUID, uuid4

import pytest

from bluebell.content.workouts import get_workout_id, load_workouts
from bluebell.packages.seed import load_starter_packages, seed_starter_packages
from tests.billing.store import add_points, buy_product


async def list_packages(member, path="/packages"):
    return (await member.get(path)).json()["items"]


async def get_detail(member, package):
    return (await member.get(f"/packages/{package['id']}")).json()


async def save_package(admin, package, **changes):
    return await admin.put(f"/admin/packages/{package['id']}", json=package | changes)


async def buy_package(member, clock, package):
    await buy_product(member, clock, package["fullProductId"], UUID(package["id"]))


@pytest.fixture
async def package(member):
    return (await list_packages(member))[0]


def test_starter_packages_hold_only_premium_starter_workouts():
    packages = load_starter_packages()

    assert len(packages) >= 6
    assert all(
        load_workouts()[get_workout_id(slug)].premium for package in packages for slug in package.workouts
    )


async def test_detail_lists_locked_workouts_in_package_order(member, package):
    videos = (await get_detail(member, package))["videos"]

    assert [(video["id"], video["streamUrl"]) for video in videos] == [
        (video_id, None) for video_id in package["videoIds"]
    ]


async def test_purchase_unlocks_only_that_package_for_its_buyer(member, other_member, clock):
    bought_package, other_package, *_ = await list_packages(member)

    await buy_package(member, clock, bought_package)

    assert all(video["streamUrl"] for video in (await get_detail(member, bought_package))["videos"])
    assert not any(video["streamUrl"] for video in (await get_detail(member, other_package))["videos"])
    assert not any(video["streamUrl"] for video in (await get_detail(other_member, bought_package))["videos"])


async def test_free_member_cannot_stream_premium_video_directly(member, package):
    assert (await member.get(f"/videos/{package['videoIds'][0]}/stream")).status_code == 403


async def test_points_reserved_for_other_package_are_not_available(member, context):
    reserved_package, other_package, *_ = await list_packages(member)
    await add_points(context, member, 200)

    await member.put(f"/packages/{reserved_package['id']}/reservation")

    assert (await get_detail(member, reserved_package))["availablePoints"] == 200
    assert (await get_detail(member, other_package))["availablePoints"] == 50


async def test_unpublished_package_stays_with_its_owner_only(admin, member, other_member, package, clock):
    await buy_package(member, clock, package)

    await save_package(admin, package, isPublished=False)

    assert package["id"] in [item["id"] for item in await list_packages(member)]
    assert (await get_detail(member, package))["title"] == package["title"]
    assert package["id"] not in [item["id"] for item in await list_packages(other_member)]
    assert (await get_detail(other_member, package))["code"] == "package_not_found"


async def test_retried_creation_adds_one_package(admin, package):
    previous_count = len(await list_packages(admin, "/admin/packages"))
    new_package = package | {"id": str(uuid4()), "isPublished": False}

    for _ in range(2):
        await save_package(admin, new_package)

    assert len(await list_packages(admin, "/admin/packages")) == previous_count + 1


async def test_member_cannot_edit_package(member, package):
    assert (await save_package(member, package, pointsCost=1)).status_code == 403


async def test_package_with_unknown_video_is_refused(admin, package):
    assert (await save_package(admin, package, videoIds=[str(uuid4())])).json()["code"] == "video_not_found"


async def test_purchase_begun_before_tier_change_is_granted(admin, member, package, clock):
    await save_package(admin, package, priceTier="large")

    await buy_package(member, clock, package)

    assert (await member.get("/me/entitlement")).json()["ownedPackageIds"] == [package["id"]]


async def test_seeding_again_keeps_edits(admin, package, context):
    await save_package(admin, package, title="Edited")

    await seed_starter_packages(context)

    assert (await get_detail(admin, package))["title"] == "Edited"
