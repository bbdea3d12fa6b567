from fastapi import APIRouter
from sqlalchemy import select

from bluebell.dependencies import ContextDependency
from bluebell.errors import UnavailableError
from bluebell.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    is_alive: bool


class Readiness(Schema):
    is_redis_available: bool


@router.get("/health")
async def get_health() -> Health:
    """Report that the process serves requests."""
    return Health(is_alive=True)


@router.get("/ready")
async def get_readiness(context: ContextDependency) -> Readiness:
    """Answer 503 without PostgreSQL. Without Redis the process stays ready, because records still sync."""
    async with context.begin() as session:
        await session.execute(select(1))
    try:
        await context.event_bus.ping()
    except UnavailableError:
        return Readiness(is_redis_available=False)
    return Readiness(is_redis_available=True)
