"""Stands in for the service that turns store transactions into signed purchase events."""

from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID, uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from bluebell.billing.event_tokens import EVENT_ALGORITHM, EVENT_AUDIENCE, EventClaims
from bluebell.billing.models import EventType
from bluebell.billing.products import SUBSCRIPTION_PRODUCT_ID

SUBSCRIPTION_PERIOD = timedelta(days=30)

# Fixed, so that the events in the fake store's history stay valid when the dev server restarts.
_PRIVATE_KEY = Ed25519PrivateKey.from_private_bytes(sha256(b"Bluebell development store").digest())
PUBLIC_KEY_PEM = (
    _PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
)


def sign_event(claims: EventClaims, private_key: Ed25519PrivateKey = _PRIVATE_KEY) -> str:
    payload = claims.model_dump(mode="json", by_alias=True) | {"aud": EVENT_AUDIENCE}
    return jwt.encode(payload, jwt.Key.load(private_key, EVENT_ALGORITHM))


def create_purchase_claims(
    user_id: UUID, product_id: str, now: datetime, package_id: UUID | None = None
) -> EventClaims:
    transaction_id = uuid4().hex
    return EventClaims(
        user_id=user_id,
        type=EventType.PURCHASE,
        product_id=product_id,
        transaction_id=transaction_id,
        original_transaction_id=transaction_id,
        package_id=package_id,
        expires_at=now + SUBSCRIPTION_PERIOD if product_id == SUBSCRIPTION_PRODUCT_ID else None,
    )
