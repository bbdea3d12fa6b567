"""What a purchase's events add up to. Each function reads the whole set, so order does not matter."""

from collections.abc import Sequence
from datetime import datetime

from bluebell.billing.models import EventType, PurchaseEvent


def list_paid_transaction_ids(events: Sequence[PurchaseEvent]) -> set[str]:
    """Return the transactions that were paid and not refunded."""
    paid_ids = {
        event.transaction_id for event in events if event.type in (EventType.PURCHASE, EventType.RENEWAL)
    }
    return paid_ids - {event.transaction_id for event in events if event.type is EventType.REFUND}


def calculate_subscription_end(events: Sequence[PurchaseEvent]) -> datetime | None:
    """Return the end of the latest paid period. An expiry event can shorten its own period only."""
    paid_ids = list_paid_transaction_ids(events)
    period_ends: dict[str, datetime] = {}
    for event in events:
        if event.transaction_id in paid_ids and event.expires_at is not None:
            known_end = period_ends.get(event.transaction_id, event.expires_at)
            period_ends[event.transaction_id] = min(known_end, event.expires_at)
    return max(period_ends.values(), default=None)
