from uuid import uuid4

from bluebell.billing.models import EventType, Package
from bluebell.billing.products import PriceTier
from bluebell.points.ledger import lock_ledger
from bluebell.points.models import LedgerReason
from dev.store import create_purchase_claims, sign_event


def derive_event(claims, event_type, **changes):
    return claims.model_copy(update={"type": EventType(event_type), **changes})


async def post_event(sender, claims):
    return await sender.post("/billing/events", json={"token": sign_event(claims)})


async def send_events(sender, *events):
    for claims in events:
        response = await post_event(sender, claims)
        assert response.status_code == 204, response.text


async def buy_product(member, clock, product_id, package_id=None):
    claims = create_purchase_claims(member.id, product_id, clock.now(), package_id)
    await send_events(member, claims)
    return claims


async def add_points(context, member, delta):
    async with context.begin() as session:
        ledger = await lock_ledger(session, member.id, context.clock.now())
        ledger.add_entry(delta, LedgerReason.WORKOUT, uuid4().hex)


async def create_package(context, **overrides):
    values = {"title": "Test package", "video_ids": [], "price_tier": PriceTier.MEDIUM, "points_cost": 150}
    async with context.begin() as session:
        package = Package(**(values | overrides))
        session.add(package)
    return package.id


async def get_balance(member):
    return (await member.get("/points")).json()["balance"]


async def get_entitlement(member):
    return (await member.get("/me/entitlement")).json()


async def has_premium(member):
    return (await get_entitlement(member))["premiumActive"]
