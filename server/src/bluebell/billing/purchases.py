"""Applies verified purchase events, which may arrive twice or out of order."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.service import is_account_active
from bluebell.auth.sessions import is_account_deleted
from bluebell.billing import rules
from bluebell.billing.event_tokens import EventClaims, create_invalid_event_error
from bluebell.billing.models import MemberEntitlement, Package, Purchase, PurchaseEvent
from bluebell.billing.products import (
    DISCOUNT_PRODUCT_IDS,
    POINTS_BY_PACK_PRODUCT_ID,
    SUBSCRIPTION_PRODUCT_ID,
    TIER_BY_PRODUCT_ID,
)
from bluebell.billing.reservations import release_points
from bluebell.database import acquire_lock
from bluebell.errors import ForbiddenError
from bluebell.points.ledger import LockedLedger, lock_ledger
from bluebell.points.models import LedgerReason

_SELECT_EVENTS = select(PurchaseEvent).where(
    PurchaseEvent.original_transaction_id == bindparam("original_id")
)
_INSERT_EVENT = insert(PurchaseEvent).on_conflict_do_nothing()


async def _check_package_tier(session: AsyncSession, claims: EventClaims) -> None:
    """Refuse an event that pays a cheaper tier's price for a package."""
    if claims.package_id is None:
        return
    package = await session.get(Package, claims.package_id)
    tier = TIER_BY_PRODUCT_ID[claims.product_id]
    if package is None or tier not in (package.price_tier, *package.previous_price_tiers):
        raise create_invalid_event_error(f"package {claims.package_id} is not sold as {claims.product_id}")


async def _resolve_owner_id(
    session: AsyncSession, claims: EventClaims, purchase: Purchase | None, sender_id: UUID | None
) -> UUID | None:
    """Return the active account that the event belongs to, or None when there is none."""
    owner_id = purchase.user_id if purchase else claims.user_id
    if await is_account_active(session, owner_id):
        return owner_id
    if claims.product_id == SUBSCRIPTION_PRODUCT_ID and await is_account_deleted(session, owner_id):
        # Restore moves a deleted account's subscription, and nothing else, to the account that sends it.
        return sender_id
    return None


async def _store_event(session: AsyncSession, claims: EventClaims, now: datetime) -> None:
    values = claims.model_dump(include={"transaction_id", "type", "original_transaction_id", "expires_at"})
    await session.execute(_INSERT_EVENT, values | {"received_at": now})


async def _grant_points(ledger: LockedLedger, purchase: Purchase) -> int:
    """Credit a points pack or charge a redemption, and return the change in the balance."""
    key = f"purchase:{purchase.original_transaction_id}"
    if purchase.product_id in POINTS_BY_PACK_PRODUCT_ID:
        return ledger.add_entry(POINTS_BY_PACK_PRODUCT_ID[purchase.product_id], LedgerReason.PURCHASE, key)
    if purchase.package_id is None:
        return 0

    reserved_points = await release_points(ledger.session, purchase.user_id, purchase.package_id)
    if purchase.product_id not in DISCOUNT_PRODUCT_IDS:
        return 0
    points_cost = reserved_points or (await ledger.session.get_one(Package, purchase.package_id)).points_cost
    return ledger.add_entry(-points_cost, LedgerReason.REDEEM, key, ref_id=purchase.package_id)


async def _settle_purchase(ledger: LockedLedger, purchase: Purchase) -> None:
    """Bring `purchase` and the ledger in line with all of the purchase's events."""
    events = (
        await ledger.session.scalars(_SELECT_EVENTS, {"original_id": purchase.original_transaction_id})
    ).all()
    is_paid = bool(rules.list_paid_transaction_ids(events))

    if is_paid and not purchase.is_granted:
        purchase.points_delta = await _grant_points(ledger, purchase)
    elif purchase.is_granted and not is_paid:
        key = f"refund:{purchase.original_transaction_id}"
        ledger.add_entry(-purchase.points_delta, LedgerReason.REFUND, key, ref_id=purchase.package_id)
    purchase.is_granted = is_paid
    if purchase.product_id == SUBSCRIPTION_PRODUCT_ID:
        purchase.expires_at = rules.calculate_subscription_end(events)


async def _rewrite_entitlement(session: AsyncSession, user_id: UUID) -> None:
    purchases = (
        await session.scalars(select(Purchase).where(Purchase.user_id == user_id, Purchase.is_granted))
    ).all()
    await session.merge(
        MemberEntitlement(
            user_id=user_id,
            premium_expires_at=max((item.expires_at for item in purchases if item.expires_at), default=None),
            owned_package_ids=sorted({item.package_id for item in purchases if item.package_id}),
        )
    )


async def apply_event(
    session: AsyncSession, claims: EventClaims, sender_id: UUID | None, now: datetime
) -> None:
    """Apply one event. `sender_id` is the signed-in member who sent it, or None when the store did."""
    await _check_package_tier(session, claims)
    await acquire_lock(session, f"purchase:{claims.original_transaction_id}")
    # The row lock keeps an account purge from deleting the purchase between this read and its update.
    purchase = await session.get(Purchase, claims.original_transaction_id, with_for_update=True)
    owner_id = await _resolve_owner_id(session, claims, purchase, sender_id)
    if sender_id is not None and sender_id != owner_id:
        raise ForbiddenError("purchase_of_other_account", "The purchase was made by another account")

    await _store_event(session, claims, now)
    if owner_id is None:
        return

    # The ledger lock also serialises the rewrites of the member's entitlement.
    ledger = await lock_ledger(session, owner_id, now)
    purchase = purchase or Purchase(
        original_transaction_id=claims.original_transaction_id,
        product_id=claims.product_id,
        package_id=claims.package_id,
    )
    purchase.user_id = owner_id
    await _settle_purchase(ledger, purchase)
    session.add(purchase)
    if purchase.product_id not in POINTS_BY_PACK_PRODUCT_ID:
        await _rewrite_entitlement(session, owner_id)
