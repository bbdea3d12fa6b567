"""A member's data as a ZIP. Tables are found in the metadata, so a new one needs no change here."""

import asyncio
import io
from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import Column, Executable, Row, Table, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.accounts.export_formats import encode_csv, encode_route_gpx, encode_walk_gpx
from bluebell.auth.models import User, UserSession
from bluebell.context import Context
from bluebell.database import Base
from bluebell.media.models import Media
from bluebell.media.storage import get_image_path

# Credentials and sync bookkeeping.
INTERNAL_TABLE_NAMES = {"user_sessions", "apple_tokens", "sync_counters"}
INTERNAL_COLUMN_NAMES = {"user_id", "version", "is_deleted", "idempotency_key"}
# By table: the column that is written as one GPX file per row instead of a CSV cell, and its encoder.
GPX_COLUMNS = {"walks": ("track", encode_walk_gpx), "routes": ("points", encode_route_gpx)}

ArchiveEntry = tuple[str, bytes]


class _ChunkBuffer(io.RawIOBase):
    """An unseekable stream, which makes `ZipFile` write each entry once and in order."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def drain(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


async def find_session_owner(session: AsyncSession, session_id: UUID) -> UUID | None:
    return await session.scalar(select(UserSession.user_id).where(UserSession.id == session_id))


def find_owner_column(table: Table) -> Column[Any] | None:
    """Return the first column that cascades from `users`.

    A second one names another party, such as the blocked member, who must not learn of the row.
    """
    if table is User.__table__:
        return table.c.id
    for column in table.columns:
        if any(
            key.target_fullname == "users.id" and key.ondelete == "CASCADE" for key in column.foreign_keys
        ):
            return column
    return None


async def _read_rows(context: Context, statement: Executable) -> Sequence[Row[*tuple[Any, ...]]]:
    # One transaction per read, so that a slow download holds no connection.
    async with context.begin() as session:
        return (await session.execute(statement)).all()


async def _generate_table_entries(
    context: Context, owner_column: Column[Any], user_id: UUID
) -> AsyncIterator[ArchiveEntry]:
    table = owner_column.table
    gpx_column_name, encode_gpx = GPX_COLUMNS.get(table.name, ("", None))
    conditions = [owner_column == user_id]
    if "is_deleted" in table.c:
        conditions.append(~table.c.is_deleted)
    columns = [column for column in table.c if column.name not in {*INTERNAL_COLUMN_NAMES, gpx_column_name}]
    order = [
        table.c[name] for name in ("date", "at", "start_at", "started_at", "created_at") if name in table.c
    ]

    rows = await _read_rows(context, select(*columns).where(*conditions).order_by(*order))
    if rows:
        column_names = [column.name for column in columns]
        yield f"{table.name}.csv", await context.cpu.run(encode_csv, column_names, rows)
    if encode_gpx is None:
        return
    # Tracks are read one at a time, because each can hold 20,000 points.
    for row in rows:
        statement = select(table.c[gpx_column_name]).where(*conditions, table.c.id == row.id)
        for (points,) in await _read_rows(context, statement):
            yield f"{table.name}/{row.id}.gpx", await context.cpu.run(encode_gpx, points)


async def _generate_photo_entries(context: Context, user_id: UUID) -> AsyncIterator[ArchiveEntry]:
    for media_id, purpose in await _read_rows(
        context, select(Media.id, Media.purpose).where(Media.user_id == user_id)
    ):
        try:
            content = await asyncio.to_thread(get_image_path(context.settings, user_id, media_id).read_bytes)
        except FileNotFoundError:
            # She deleted the photo while the archive was being written.
            continue
        yield f"photos/{purpose}/{media_id}.jpg", content


async def _generate_entries(context: Context, user_id: UUID) -> AsyncIterator[ArchiveEntry]:
    for table in Base.metadata.sorted_tables:
        owner_column = find_owner_column(table)
        if owner_column is not None and table.name not in INTERNAL_TABLE_NAMES:
            async for entry in _generate_table_entries(context, owner_column, user_id):
                yield entry
    async for entry in _generate_photo_entries(context, user_id):
        yield entry


async def stream_export(context: Context, user_id: UUID) -> AsyncIterator[bytes]:
    """Yield the archive one entry at a time, so that memory use does not grow with its size."""
    buffer = _ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        async for name, content in _generate_entries(context, user_id):
            await context.cpu.run(archive.writestr, name, content)
            yield buffer.drain()
    yield buffer.drain()
