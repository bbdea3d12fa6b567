"""The store products. Their prices are set in the stores, and reach the app through `Billing`."""

from enum import StrEnum

SUBSCRIPTION_PRODUCT_ID = "premium_monthly"
POINTS_BY_PACK_PRODUCT_ID = {"points_100": 100, "points_300": 300, "points_700": 700}


class PriceTier(StrEnum):
    """A pair of store products that every package of the tier is sold through."""

    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"

    @property
    def full_product_id(self) -> str:
        return f"package_{self}"

    @property
    def discount_product_id(self) -> str:
        return f"package_{self}_discount"


TIER_BY_PRODUCT_ID = {
    product_id: tier for tier in PriceTier for product_id in (tier.full_product_id, tier.discount_product_id)
}
DISCOUNT_PRODUCT_IDS = frozenset(tier.discount_product_id for tier in PriceTier)
PRODUCT_IDS = frozenset({SUBSCRIPTION_PRODUCT_ID, *POINTS_BY_PACK_PRODUCT_ID, *TIER_BY_PRODUCT_ID})
