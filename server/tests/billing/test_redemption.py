import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete

from bluebell.auth.models import User
from bluebell.billing.models import Package
from dev.store import create_purchase_claims
from tests.billing.store import (
    add_points,
    buy_product,
    create_package,
    derive_event,
    get_balance,
    get_entitlement,
    post_event,
    send_events,
)

DISCOUNT_PRODUCT_ID = "package_medium_discount"


@pytest.fixture
async def package_ids(context, member):
    """Two packages of 150 points each, for a member with 200 points."""
    await add_points(context, member, 200)
    ids = [await create_package(context), await create_package(context)]
    yield ids
    async with context.begin() as session:
        await session.execute(delete(User))
        await session.execute(delete(Package).where(Package.id.in_(ids)))


async def reserve_points(member, package_id):
    return await member.put(f"/packages/{package_id}/reservation")


async def list_owned_package_ids(member):
    return (await get_entitlement(member))["ownedPackageIds"]


async def test_reservation_names_discounted_product_and_leaves_balance(member, package_ids):
    response = await reserve_points(member, package_ids[0])

    assert response.json()["productId"] == DISCOUNT_PRODUCT_ID
    assert await get_balance(member) == 200


async def test_reservation_needs_enough_points(other_member, package_ids):
    response = await reserve_points(other_member, package_ids[0])

    assert response.json()["code"] == "insufficient_points"


async def test_repeated_reservation_does_not_compete_with_itself(member, package_ids):
    await reserve_points(member, package_ids[0])

    assert (await reserve_points(member, package_ids[0])).status_code == 200


@pytest.mark.real_commits
async def test_concurrent_redemptions_cannot_reserve_same_points(member, package_ids):
    responses = await asyncio.gather(*(reserve_points(member, package_id) for package_id in package_ids))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_cancelled_redemption_releases_points(member, package_ids):
    await reserve_points(member, package_ids[0])

    await member.delete(f"/packages/{package_ids[0]}/reservation")

    assert (await reserve_points(member, package_ids[1])).status_code == 200


async def test_other_member_cannot_release_reservation(member, other_member, package_ids):
    await reserve_points(member, package_ids[0])

    await other_member.delete(f"/packages/{package_ids[0]}/reservation")

    assert (await reserve_points(member, package_ids[1])).status_code == 409


async def test_reservation_expires_after_30_minutes(member, package_ids, clock):
    await reserve_points(member, package_ids[0])

    clock.advance(timedelta(minutes=30))

    assert (await reserve_points(member, package_ids[1])).status_code == 200


async def test_confirmed_redemption_deducts_points_and_grants_package(member, package_ids, clock):
    await reserve_points(member, package_ids[0])

    await buy_product(member, clock, DISCOUNT_PRODUCT_ID, package_ids[0])

    assert await get_balance(member) == 50
    assert await list_owned_package_ids(member) == [str(package_ids[0])]


async def test_purchase_confirmed_after_points_were_spent_is_still_granted(member, package_ids, clock):
    await reserve_points(member, package_ids[0])
    clock.advance(timedelta(minutes=31))
    await reserve_points(member, package_ids[1])
    await buy_product(member, clock, DISCOUNT_PRODUCT_ID, package_ids[1])

    await buy_product(member, clock, DISCOUNT_PRODUCT_ID, package_ids[0])

    assert await get_balance(member) == 0
    assert str(package_ids[0]) in await list_owned_package_ids(member)


async def test_full_price_purchase_deducts_no_points(member, package_ids, clock):
    await reserve_points(member, package_ids[0])

    await buy_product(member, clock, "package_medium", package_ids[0])

    assert await get_balance(member) == 200


async def test_owned_package_cannot_be_redeemed(member, package_ids, clock):
    await buy_product(member, clock, "package_medium", package_ids[0])

    assert (await reserve_points(member, package_ids[0])).json()["code"] == "package_owned"


async def test_refunded_redemption_returns_points_and_removes_package(member, package_ids, clock):
    purchase = await buy_product(member, clock, DISCOUNT_PRODUCT_ID, package_ids[0])

    await send_events(member, derive_event(purchase, "refund"))

    assert await get_balance(member) == 200
    assert await list_owned_package_ids(member) == []


async def test_product_of_cheaper_tier_does_not_buy_package(member, package_ids, clock):
    response = await post_event(
        member, create_purchase_claims(member.id, "package_small", clock.now(), package_ids[0])
    )

    assert response.json()["code"] == "purchase_event_invalid"
    assert await list_owned_package_ids(member) == []
