from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import RowMapping, delete
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.records import RecordChanges, RecordType
from bluebell.sync.models import SyncEpoch
from bluebell.sync.schemas import AnyRecord, SyncState, get_record_schemas
from bluebell.sync.statements import get_record_statements, get_state_statement

INITIAL_EPOCH = "initial"


@dataclass(frozen=True)
class ChangePage:
    records: list[AnyRecord]
    last_version: int
    has_more: bool


def _keep_newest_per_id(records: Sequence[AnyRecord]) -> dict[UUID, AnyRecord]:
    """One upsert statement cannot write a row twice."""
    newest_records: dict[UUID, AnyRecord] = {}
    for record in records:
        kept_record = newest_records.setdefault(record.id, record)
        if kept_record is not record:
            newest_records[record.id] = max(
                kept_record,
                record,
                key=lambda item: (item.updated_at, item.is_deleted, item.model_dump_json()),
            )
    return newest_records


def _parse_rows(record_type: RecordType[Any], rows: Sequence[RowMapping]) -> list[AnyRecord]:
    return get_record_schemas(record_type).list_adapter.validate_python([dict(row) for row in rows])


async def push_records(
    session: AsyncSession,
    record_type: RecordType[Any],
    user_id: UUID,
    records: Sequence[AnyRecord],
    now: datetime,
) -> list[AnyRecord]:
    """Store the `records` that are newer than their stored rows, and return the stored rows of the rest."""
    pushed_records = _keep_newest_per_id(records)
    if not pushed_records:
        return []

    statements = get_record_statements(record_type)
    list_adapter = get_record_schemas(record_type).list_adapter
    records_json = list_adapter.dump_json(list(pushed_records.values()), exclude_none=True)
    parameters = {
        "user_id": user_id,
        "record_type": record_type.name,
        "record_count": len(pushed_records),
        "records": records_json.decode(),
    }
    stored_ids = set(await session.scalars(statements.upsert, parameters))

    if stored_ids and record_type.after_upsert is not None:
        stored_records = [record for record in pushed_records.values() if record.id in stored_ids]
        changes = RecordChanges[Any](
            user_id=user_id,
            now=now,
            records=[record for record in stored_records if not record.is_deleted],
            deleted_ids=[record.id for record in stored_records if record.is_deleted],
        )
        await record_type.after_upsert(session, changes)

    rejected_ids = list(pushed_records.keys() - stored_ids)
    if not rejected_ids:
        return []
    result = await session.execute(statements.select_by_ids, {"user_id": user_id, "ids": rejected_ids})
    # A retried push equals its stored row, so it has not lost.
    winners = _parse_rows(record_type, result.mappings().all())
    return [winner for winner in winners if winner != pushed_records[winner.id]]


async def pull_records(
    session: AsyncSession, record_type: RecordType[Any], user_id: UUID, after_version: int, limit: int
) -> ChangePage:
    page_size = min(limit, record_type.max_page_size)
    result = await session.execute(
        get_record_statements(record_type).select_changes,
        {"user_id": user_id, "after_version": after_version, "limit": page_size + 1},
    )
    rows = result.mappings().all()
    page_rows = rows[:page_size]
    return ChangePage(
        records=_parse_rows(record_type, page_rows),
        last_version=page_rows[-1]["version"] if page_rows else after_version,
        has_more=len(rows) > page_size,
    )


async def get_state(
    session: AsyncSession, record_types: tuple[RecordType[Any], ...], user_id: UUID
) -> SyncState:
    result = await session.execute(get_state_statement(record_types), {"user_id": user_id})
    epoch, *versions = result.one()
    return SyncState(
        epoch=str(epoch or INITIAL_EPOCH),
        cursors={
            record_type.name: str(version)
            for record_type, version in zip(record_types, versions, strict=True)
        },
    )


async def rotate_epoch(session: AsyncSession) -> UUID:
    """Make every phone resend its records and pull from the start."""
    await session.execute(delete(SyncEpoch))
    epoch = SyncEpoch(id=uuid4())
    session.add(epoch)
    return epoch.id
