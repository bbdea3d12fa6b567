"""The SQL of each record type, built once: building it per request costs more than running it."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, func, select, text

from bluebell.records import RecordType
from bluebell.sync.models import SyncEpoch

# The counter's row lock is held until commit, so versions become visible in increasing order.
# The newest `updated_at` wins, then a tombstone, then the greater content as text.
_UPSERT_TEMPLATE = """
WITH counter AS (
    INSERT INTO sync_counters (user_id, record_type, version)
    VALUES (:user_id, :record_type, :record_count)
    ON CONFLICT (user_id, record_type) DO UPDATE SET version = sync_counters.version + excluded.version
    RETURNING user_id, version - :record_count AS previous_version
)
INSERT INTO {table} AS stored (user_id, id, version, {columns})
SELECT counter.user_id, pushed.id, counter.previous_version + pushed.ordinality, {pushed_columns}
FROM counter, jsonb_populate_recordset(NULL::{table}, CAST(:records AS text)::jsonb) WITH ORDINALITY AS pushed
ON CONFLICT (user_id, id) DO UPDATE SET (version, {columns}) = (excluded.version, {excluded_columns})
WHERE (excluded.updated_at, excluded.is_deleted, ROW({excluded_columns})::text COLLATE "C")
    > (stored.updated_at, stored.is_deleted, ROW({stored_columns})::text COLLATE "C")
RETURNING id
"""


@dataclass(frozen=True)
class RecordStatements:
    upsert: Executable
    select_by_ids: Executable
    select_changes: Executable


def _build_upsert(record_type: RecordType[Any]) -> Executable:
    names = ["updated_at", "is_deleted", *record_type.content_field_names]

    def join_columns(prefix: str) -> str:
        return ", ".join(f'{prefix}"{name}"' for name in names)

    return text(
        _UPSERT_TEMPLATE.format(
            table=record_type.model.__tablename__,
            columns=join_columns(""),
            pushed_columns=join_columns("pushed."),
            excluded_columns=join_columns("excluded."),
            stored_columns=join_columns("stored."),
        )
    )


@cache
def get_record_statements(record_type: RecordType[Any]) -> RecordStatements:
    columns = record_type.model.__table__.columns
    select_owned = select(
        columns.version, *(columns[name] for name in record_type.schema.model_fields)
    ).where(columns.user_id == bindparam("user_id"))
    return RecordStatements(
        upsert=_build_upsert(record_type),
        select_by_ids=select_owned.where(columns.id == any_(bindparam("ids", type_=ARRAY(Uuid)))),
        select_changes=select_owned.where(columns.version > bindparam("after_version"))
        .order_by(columns.version)
        .limit(bindparam("limit")),
    )


@cache
def get_state_statement(record_types: tuple[RecordType[Any], ...]) -> Executable:
    """Select the epoch, then the member's latest version of each of `record_types`."""
    latest_versions = (
        select(func.coalesce(func.max(columns.version), 0))
        .where(columns.user_id == bindparam("user_id"))
        .scalar_subquery()
        for columns in (record_type.model.__table__.columns for record_type in record_types)
    )
    return select(select(SyncEpoch.__table__.columns.id).limit(1).scalar_subquery(), *latest_versions)
