from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser
from bluebell.billing import service
from bluebell.billing.schemas import Entitlement
from bluebell.dependencies import Now, SessionDependency

router = APIRouter(tags=["billing"])


@router.get("/me/entitlement")
async def get_entitlement(user: CurrentUser, session: SessionDependency, now: Now) -> Entitlement:
    return await service.get_entitlement(session, user, now)
