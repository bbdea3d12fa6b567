from fastapi import APIRouter
from sqlalchemy import select

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.pagination import PageRequestDependency, fetch_page
from bluebell.points import service
from bluebell.points.models import LedgerEntry
from bluebell.points.schemas import PointsLedgerEntry, PointsLedgerPage, PointsSummary

router = APIRouter(prefix="/points", tags=["points"])


@router.get("")
async def get_points(user: CurrentUser, session: SessionDependency, now: Now) -> PointsSummary:
    return await service.get_summary(session, user.id, now)


@router.get("/ledger", dependencies=[AUTOCOMMIT])
async def list_ledger_entries(
    user: CurrentUser, session: SessionDependency, page: PageRequestDependency
) -> PointsLedgerPage:
    """List the member's ledger, newest entry first."""
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user.id)
    entries, next_cursor = await fetch_page(
        session, statement, page, [LedgerEntry.sequence_number], descending=True
    )
    return PointsLedgerPage(
        items=[PointsLedgerEntry.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )
