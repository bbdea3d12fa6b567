"""Fills every table from the metadata, so that these tests also cover a table that is added later."""

import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, JSON, Enum, Text, cast, func, insert, select, text

from bluebell.database import Base

INSTANT = dt.datetime(2027, 1, 11, 9, tzinfo=dt.UTC)
POINTS = [{"lat": 51.5, "lng": -0.1, "ele": 12.0, "t": 1_799_658_000_000}]
VALUES_BY_TYPE = {bool: False, int: 1, float: 1.0, dt.date: INSTANT.date(), dt.datetime: INSTANT, bytes: b""}


def list_user_columns(table):
    return [
        column for column in table.c if any(key.column.table.name == "users" for key in column.foreign_keys)
    ]


def list_owned_tables():
    """Return the tables whose rows cannot exist without a user."""
    return [
        table
        for table in Base.metadata.sorted_tables
        if any(not column.nullable for column in list_user_columns(table))
    ]


def _create_value(column, marker):
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    if isinstance(column.type, ARRAY):
        return []
    if isinstance(column.type, JSON):
        return POINTS
    if column.type.python_type is UUID:
        return uuid4()
    if column.type.python_type is str:
        return f"{marker}-{uuid4().hex}"
    return VALUES_BY_TYPE[column.type.python_type]


async def _drop_check_constraints(session):
    """The test's transaction is rolled back, which restores them."""
    constraints = await session.execute(
        text(
            "SELECT conrelid::regclass::text, conname FROM pg_constraint "
            "WHERE contype = 'c' AND connamespace = 'public'::regnamespace"
        )
    )
    for table_name, constraint_name in constraints.all():
        await session.execute(text(f'ALTER TABLE {table_name} DROP CONSTRAINT "{constraint_name}"'))


async def fill_tables(context, user_id, marker):
    """Insert a row into every table. In the tables that `user_id` owns, all text starts with `marker`."""
    owned_tables = list_owned_tables()
    rows_by_table = {"users": {"id": user_id}}
    async with context.begin() as session:
        await _drop_check_constraints(session)
        for table in Base.metadata.sorted_tables:
            if table.name == "users":
                continue
            row = {
                column.name: _create_value(column, marker if table in owned_tables else "shared")
                for column in table.c
                if column.identity is None and column.computed is None
            }
            for key in table.foreign_keys:
                row[key.parent.name] = rows_by_table.get(key.column.table.name, row)[key.column.name]
            inserted = await session.execute(insert(table).values(row).returning(table))
            rows_by_table[table.name] = inserted.mappings().one()


async def find_tables_containing(context, *values):
    """Return the names of the tables in which any column of any row contains one of `values`."""
    table_names = set()
    async with context.begin() as session:
        for table in Base.metadata.sorted_tables:
            row_text = cast(func.row(*table.c), Text)
            if await session.scalar(
                select(row_text).where(row_text.regexp_match("|".join(map(str, values)))).limit(1)
            ):
                table_names.add(table.name)
    return table_names
