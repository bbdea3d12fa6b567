from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.pagination import PageRequestDependency, fetch_page
from bluebell.points import service
from bluebell.points.models import LedgerEntry
from bluebell.points.schemas import ActiveDayList, PointsLedgerEntry, PointsLedgerPage, PointsSummary
from bluebell.schemas import LocalDate

router = APIRouter(prefix="/points", tags=["points"])


@router.get("")
async def get_points(user: CurrentUser, session: SessionDependency, now: Now) -> PointsSummary:
    return await service.get_summary(session, user.id, now)


@router.get("/active-days", dependencies=[AUTOCOMMIT])
async def list_active_days(user: CurrentUser, session: SessionDependency, since: LocalDate) -> ActiveDayList:
    """List the dates from `since` that count toward a streak, each with the streak's length on that date."""
    return ActiveDayList(items=await service.list_active_days(session, user.id, since))


@router.get("/ledger", dependencies=[AUTOCOMMIT])
async def list_ledger_entries(
    user: CurrentUser,
    session: SessionDependency,
    page: PageRequestDependency,
    ref_id: Annotated[UUID | None, Query(alias="refId")] = None,
) -> PointsLedgerPage:
    """List the member's ledger, newest entry first. `refId` selects one walk, video or package."""
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user.id)
    if ref_id is not None:
        statement = statement.where(LedgerEntry.ref_id == ref_id)
    entries, next_cursor = await fetch_page(
        session, statement, page, [LedgerEntry.sequence_number], descending=True
    )
    return PointsLedgerPage(
        items=[PointsLedgerEntry.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )
