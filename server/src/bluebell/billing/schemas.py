from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.billing.products import PriceTier
from bluebell.schemas import Instant, RequestSchema, Schema, Text


class Entitlement(Schema):
    premium_active: bool
    # The end of the latest subscription period. It is null for an admin, whose access does not expire.
    expires_at: Instant | None
    owned_package_ids: list[UUID]


class PointsPack(Schema):
    product_id: str
    points: int


class TierProducts(Schema):
    tier: PriceTier
    full_product_id: str
    discount_product_id: str


class ProductCatalogue(Schema):
    points_packs: list[PointsPack]
    price_tiers: list[TierProducts]


class SignedPurchaseEvent(RequestSchema):
    token: Annotated[Text, Field(max_length=8192)]


class Reservation(Schema):
    # The discounted store product that the reservation unlocks.
    product_id: str
    points: int
    expires_at: Instant
