"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple, cast

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from bluebell.errors import create_field_error
from bluebell.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(Schema, Generic[Item]):
    """Subclass it to give the OpenAPI schema a name: `class VideoPage(Page[Video])`."""

    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True, slots=True)
class PageRequest:
    limit: int
    cursor: str | None


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


PageRequestDependency = Annotated[PageRequest, Depends(get_page_request)]


@cache
def _get_key_adapter(*column_types: Any) -> TypeAdapter[tuple[Any, ...]]:
    key_type: Any = GenericAlias(tuple, column_types)
    return TypeAdapter(key_type)


def _decode_cursor(cursor: str, key_adapter: TypeAdapter[tuple[Any, ...]]) -> tuple[Any, ...]:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise create_field_error("cursor_invalid", "cursor", "must be a nextCursor of this list") from error


async def fetch_row_page(
    session: AsyncSession,
    statement: Select[*Columns],
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = False,
) -> tuple[list[tuple[*Columns]], str | None]:
    """Return one page of rows and the next cursor. `sort_columns` must be non-null and jointly unique."""
    column_types: list[Any] = [column.type.python_type for column in sort_columns]
    key_adapter = _get_key_adapter(*column_types)
    if page.cursor:
        key, last_key = tuple_(*sort_columns), _decode_cursor(page.cursor, key_adapter)
        statement = statement.where(key < last_key if descending else key > last_key)

    result = await session.execute(
        statement.add_columns(*(column.label(f"sort_{index}") for index, column in enumerate(sort_columns)))
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = [tuple(row) for row in result]
    key_start = -len(sort_columns)
    next_cursor = None
    if len(rows) > page.limit:
        next_cursor = urlsafe_b64encode(key_adapter.dump_json(rows[page.limit - 1][key_start:])).decode()
    return cast("list[tuple[*Columns]]", [row[:key_start] for row in rows[: page.limit]]), next_cursor


async def fetch_page(
    session: AsyncSession,
    statement: Select[Item],
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = False,
) -> tuple[list[Item], str | None]:
    """`fetch_row_page` for a statement that selects one entity."""
    rows, next_cursor = await fetch_row_page(session, statement, page, sort_columns, descending=descending)
    return [item for (item,) in rows], next_cursor
