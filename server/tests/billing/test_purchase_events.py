import asyncio

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from bluebell.auth.service import mark_user_deleted
from bluebell.billing.event_tokens import EVENT_AUDIENCE
from dev.store import create_purchase_claims, sign_event
from tests.billing.store import add_points, buy_product, derive_event, get_balance, post_event, send_events


@pytest.fixture
def pack(member, clock):
    return create_purchase_claims(member.id, "points_300", clock.now())


async def test_points_pack_is_credited(member, pack):
    await send_events(member, pack)

    assert await get_balance(member) == 300


async def test_store_can_send_event_without_session(client, member, pack):
    await send_events(client, pack)

    assert await get_balance(member) == 300


@pytest.mark.real_commits
async def test_concurrent_copies_of_event_apply_once(client, member, pack):
    await asyncio.gather(*(send_events(sender, pack) for sender in [member, client] * 10))

    assert await get_balance(member) == 300


async def test_event_signed_by_other_key_grants_nothing(member, pack):
    response = await member.post(
        "/billing/events", json={"token": sign_event(pack, Ed25519PrivateKey.generate())}
    )

    assert response.json()["code"] == "purchase_event_invalid"
    assert await get_balance(member) == 0


async def test_unsigned_event_grants_nothing(member, pack):
    payload = pack.model_dump(mode="json", by_alias=True) | {"aud": EVENT_AUDIENCE}

    response = await member.post("/billing/events", json={"token": jwt.encode(payload, None, "none")})

    assert response.json()["code"] == "purchase_event_invalid"
    assert await get_balance(member) == 0


async def test_other_members_event_grants_nothing(member, other_member, pack):
    response = await post_event(other_member, pack)

    assert response.json()["code"] == "purchase_of_other_account"
    assert (await get_balance(member), await get_balance(other_member)) == (0, 0)


async def test_event_is_rejected_without_configured_key(member, pack, context, monkeypatch):
    monkeypatch.setattr(context.settings, "purchase_public_key", None)

    response = await post_event(member, pack)

    assert response.json()["code"] == "billing_not_configured"
    assert await get_balance(member) == 0


async def test_event_for_unknown_product_is_rejected(member, pack):
    response = await post_event(member, pack.model_copy(update={"product_id": "points_9000"}))

    assert "points_9000" in response.json()["message"]


async def test_refund_before_its_purchase_leaves_balance_unchanged(member, pack, context):
    await add_points(context, member, 40)

    await send_events(member, derive_event(pack, "refund"), pack)

    assert await get_balance(member) == 40


async def test_refund_is_final(member, pack):
    await send_events(member, pack, derive_event(pack, "refund"), pack)

    assert await get_balance(member) == 0


async def test_refund_takes_back_at_most_the_balance(member, pack, context):
    await send_events(member, pack)
    await add_points(context, member, -250)

    await send_events(member, derive_event(pack, "refund"))

    assert await get_balance(member) == 0


@pytest.mark.real_commits
async def test_concurrent_refunds_never_make_balance_negative(member, clock, context):
    packs = [await buy_product(member, clock, "points_100") for _ in range(4)]
    await add_points(context, member, -250)

    await asyncio.gather(*(send_events(member, derive_event(pack, "refund")) for pack in packs))

    ledger = (await member.get("/points/ledger")).json()["items"]
    assert sum(entry["delta"] for entry in ledger) == await get_balance(member) == 0


async def test_restore_does_not_move_points_of_deleted_account(member, other_member, pack, context):
    await send_events(member, pack)
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())

    response = await post_event(other_member, pack)

    assert response.status_code == 403
    assert await get_balance(other_member) == 0
