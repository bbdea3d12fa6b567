from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.media.service import delete_media
from bluebell.points.service import award_activities
from bluebell.records import RecordChanges, RecordType
from bluebell.walks.models import Route, Walk
from bluebell.walks.rules import build_finished_walk
from bluebell.walks.schemas import RouteRecord, WalkRecord


async def _apply_walk_changes(session: AsyncSession, changes: RecordChanges[WalkRecord]) -> None:
    activities = [activity for walk in changes.records if (activity := build_finished_walk(walk))]
    await award_activities(session, changes.user_id, activities, changes.now)
    # A share image is uploaded under its walk's id, the only field that a tombstone keeps.
    for walk_id in changes.deleted_ids:
        await delete_media(session, changes.user_id, walk_id)


ROUTE = RecordType("route", Route, RouteRecord, max_page_size=100)
WALK = RecordType("walk", Walk, WalkRecord, after_upsert=_apply_walk_changes, max_page_size=10)
