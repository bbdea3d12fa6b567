"""Purchase events: JWTs that the store's side signs with Ed25519."""

from typing import Annotated, Self
from uuid import UUID

import jwt
from pydantic import Field, ValidationError, model_validator

from bluebell.billing.models import EventType
from bluebell.billing.products import PRODUCT_IDS, SUBSCRIPTION_PRODUCT_ID, TIER_BY_PRODUCT_ID
from bluebell.errors import ApiError, UnavailableError
from bluebell.schemas import Instant, RequestSchema, Text
from bluebell.settings import Settings

EVENT_ALGORITHM = "EdDSA"
EVENT_AUDIENCE = "bluebell-purchases"

TransactionId = Annotated[Text, Field(min_length=1, max_length=200)]


class EventClaims(RequestSchema):
    # The member who started the purchase.
    user_id: UUID
    type: EventType
    product_id: str
    transaction_id: TransactionId
    # The first transaction of a subscription; for any other product, `transaction_id`.
    original_transaction_id: TransactionId
    package_id: UUID | None = None
    # The end of the subscription period that `transaction_id` paid for.
    expires_at: Instant | None = None

    @model_validator(mode="after")
    def check_product_claims(self) -> Self:
        if self.product_id not in PRODUCT_IDS:
            raise ValueError(f"productId {self.product_id!r} is unknown")
        if (self.product_id in TIER_BY_PRODUCT_ID) != (self.package_id is not None):
            raise ValueError("packageId is required for a package product, and only for one")
        if self.product_id == SUBSCRIPTION_PRODUCT_ID:
            if self.expires_at is None and self.type is not EventType.REFUND:
                raise ValueError(f"expiresAt is required for a subscription's {self.type}")
        elif self.type in (EventType.RENEWAL, EventType.EXPIRY):
            raise ValueError(f"type {self.type} applies only to the subscription")
        return self


def create_invalid_event_error(reason: str) -> ApiError:
    return ApiError("purchase_event_invalid", f"token is not a valid purchase event: {reason}")


def verify_event_token(settings: Settings, token: str) -> EventClaims:
    if settings.purchase_public_key is None:
        # A 503, so that the sender keeps the event until a key is configured.
        raise UnavailableError("billing_not_configured", "PURCHASE_PUBLIC_KEY is not set")
    key = jwt.Key.load(settings.purchase_public_key, EVENT_ALGORITHM)
    try:
        return EventClaims.model_validate(jwt.decode(token, key, audience=EVENT_AUDIENCE))
    except jwt.InvalidTokenError as error:
        raise create_invalid_event_error(type(error).__name__) from error
    except ValidationError as error:
        raise create_invalid_event_error(error.errors()[0]["msg"]) from error
