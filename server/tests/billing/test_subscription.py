import asyncio
from datetime import timedelta
from itertools import permutations

import pytest
from sqlalchemy import delete, text

from bluebell.auth.models import User
from bluebell.auth.service import mark_user_deleted
from bluebell.billing.models import PurchaseEvent
from bluebell.billing.rules import calculate_subscription_end
from dev.store import create_purchase_claims
from tests.billing.store import derive_event, has_premium, post_event, send_events


@pytest.fixture
def subscription(member, clock):
    return create_purchase_claims(member.id, "premium_monthly", clock.now())


@pytest.fixture
def renewal(subscription):
    expires_at = subscription.expires_at + timedelta(days=30)
    return derive_event(subscription, "renewal", transaction_id="second_month", expires_at=expires_at)


async def purge_account(context, member):
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())
        await session.execute(delete(User).where(User.id == member.id))


async def test_purchase_activates_premium_for_buyer_only(member, other_member, subscription):
    await send_events(member, subscription)

    assert (await has_premium(member), await has_premium(other_member)) == (True, False)


async def test_premium_ends_with_its_period_without_an_event(member, subscription, clock):
    await send_events(member, subscription)

    clock.advance(timedelta(days=30))

    assert not await has_premium(member)


async def test_expiry_event_ends_premium_early(member, subscription, clock):
    await send_events(member, subscription, derive_event(subscription, "expiry", expires_at=clock.now()))

    assert not await has_premium(member)


async def test_late_expiry_of_earlier_period_keeps_renewal(member, subscription, renewal, clock):
    await send_events(member, renewal, subscription, derive_event(subscription, "expiry"))

    clock.advance(timedelta(days=45))

    assert await has_premium(member)


async def test_refund_ends_premium(member, subscription):
    await send_events(member, subscription, derive_event(subscription, "refund"))

    assert not await has_premium(member)


def test_subscription_end_is_independent_of_event_order(subscription, renewal):
    all_claims = (
        subscription,
        renewal,
        derive_event(subscription, "expiry"),
        derive_event(renewal, "refund"),
    )
    events = [
        PurchaseEvent(transaction_id=claims.transaction_id, type=claims.type, expires_at=claims.expires_at)
        for claims in all_claims
    ]

    assert {calculate_subscription_end(order) for order in permutations(events)} == {subscription.expires_at}


async def test_restore_does_not_move_subscription_of_active_account(member, other_member, subscription):
    await send_events(member, subscription)

    assert (await post_event(other_member, subscription)).status_code == 403
    assert not await has_premium(other_member)


async def test_restore_moves_subscription_of_account_awaiting_purge(
    member, other_member, subscription, context
):
    await send_events(member, subscription)
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())

    await send_events(other_member, subscription)

    assert await has_premium(other_member)


async def wait_until_blocking(session):
    """Return when another connection waits for a lock that `session` holds."""
    statement = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    async with asyncio.timeout(10):
        while not await session.scalar(statement):  # noqa: ASYNC110 - PostgreSQL signals no lock wait
            await asyncio.sleep(0.01)


@pytest.mark.real_commits
async def test_restore_succeeds_while_account_is_purged(member, other_member, subscription, context):
    await send_events(member, subscription)
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())

    async with context.begin() as purge_session:
        await purge_session.execute(delete(User).where(User.id == member.id))
        restore_task = asyncio.create_task(send_events(other_member, subscription))
        await wait_until_blocking(purge_session)
    await restore_task

    assert await has_premium(other_member)


async def test_renewal_from_store_follows_moved_subscription(
    client, member, other_member, subscription, renewal, context
):
    await purge_account(context, member)
    await send_events(other_member, subscription)

    await send_events(client, renewal)
    context.clock.advance(timedelta(days=45))

    assert await has_premium(other_member)


async def test_moved_subscription_cannot_move_again(
    member, other_member, create_member, subscription, context
):
    await purge_account(context, member)
    await send_events(other_member, subscription)

    assert (await post_event(await create_member(), subscription)).status_code == 403


async def test_refund_stays_final_after_purge(member, other_member, subscription, context):
    await send_events(member, subscription, derive_event(subscription, "refund"))
    await purge_account(context, member)

    await send_events(other_member, subscription)

    assert not await has_premium(other_member)
