from fastapi import APIRouter

from bluebell.dependencies import SessionDependency
from bluebell.plans import service
from bluebell.plans.schemas import Plan
from bluebell.videos.dependencies import CurrentViewer

router = APIRouter(prefix="/plan", tags=["plan"])


@router.get("")
async def get_plan(viewer: CurrentViewer, session: SessionDependency) -> Plan:
    """Return the current cycle. Days are finished by `workout` and `plan_day` records."""
    return await service.read_plan(session, viewer)


@router.post("/cycles")
async def start_plan_cycle(viewer: CurrentViewer, session: SessionDependency) -> Plan:
    """Start the next 30 days. It is refused with `plan_not_finished` until day 30 is done or skipped."""
    await service.start_next_cycle(session, viewer.user.id)
    return await service.read_plan(session, viewer)
