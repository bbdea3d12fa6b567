from uuid import UUID

from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser, OptionalUser
from bluebell.billing import purchases, reservations, service
from bluebell.billing.event_tokens import verify_event_token
from bluebell.billing.products import POINTS_BY_PACK_PRODUCT_ID, PriceTier
from bluebell.billing.schemas import (
    Entitlement,
    PointsPack,
    ProductCatalogue,
    Reservation,
    SignedPurchaseEvent,
    TierProducts,
)
from bluebell.dependencies import ContextDependency, Now, SessionDependency

router = APIRouter(tags=["billing"])


@router.get("/me/entitlement")
async def get_entitlement(user: CurrentUser, session: SessionDependency, now: Now) -> Entitlement:
    return await service.get_entitlement(session, user, now)


@router.get("/billing/products")
async def get_product_catalogue(_user: CurrentUser) -> ProductCatalogue:
    """List the store products of the points packs and of the packages' price tiers."""
    return ProductCatalogue(
        price_tiers=[
            TierProducts(
                tier=tier, full_product_id=tier.full_product_id, discount_product_id=tier.discount_product_id
            )
            for tier in PriceTier
        ],
        points_packs=[
            PointsPack(product_id=product_id, points=points)
            for product_id, points in POINTS_BY_PACK_PRODUCT_ID.items()
        ],
    )


@router.post("/billing/events", status_code=204, openapi_extra={"security": [{}]})
async def submit_purchase_event(
    body: SignedPurchaseEvent, sender: OptionalUser, context: ContextDependency, session: SessionDependency
) -> None:
    """Apply one signed purchase event. The app sends its session with it; the store sends none."""
    claims = verify_event_token(context.settings, body.token)
    await purchases.apply_event(session, claims, sender.id if sender else None, context.clock.now())


@router.put("/packages/{package_id}/reservation")
async def reserve_points(
    package_id: UUID, user: CurrentUser, session: SessionDependency, now: Now
) -> Reservation:
    """Hold the package's points for 30 minutes, while the member buys its discounted product."""
    return await reservations.reserve_points(session, user.id, package_id, now)


@router.delete("/packages/{package_id}/reservation", status_code=204)
async def release_points(package_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await reservations.release_points(session, user.id, package_id)
