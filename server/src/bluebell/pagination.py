"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple, cast

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, Integer, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from bluebell.database import AnyRow
from bluebell.errors import create_field_error
from bluebell.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
# Written into the SQL. With a parameter in LIMIT, PostgreSQL plans the statement again at every execution.
_ROW_COUNT = bindparam("row_count", type_=Integer, literal_execute=True)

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


class PagedQuery:
    """A statement and its order. `sort_columns` must be non-null and jointly unique.

    A frequently read list keeps its instance, because building a statement costs more than running it.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        sort_columns: Sequence[SortColumn],
        *,
        descending: bool = False,
    ) -> None:
        self._statement = statement.add_columns(
            *(column.label(f"sort_{index}") for index, column in enumerate(sort_columns))
        )
        self._sort_columns = sort_columns
        self._is_descending = descending
        column_types: list[Any] = [column.type.python_type for column in sort_columns]
        self._key_adapter = _get_key_adapter(*column_types)

    def _limit_to_page(
        self, statement: Select[*Columns], sort_columns: Sequence[SortColumn], *, has_cursor: bool
    ) -> Select[*Columns]:
        if has_cursor:
            key = tuple_(*sort_columns)
            last_key = tuple_(
                *(bindparam(f"last_{index}", type_=column.type) for index, column in enumerate(sort_columns))
            )
            statement = statement.where(key < last_key if self._is_descending else key > last_key)
        order = (column.desc() if self._is_descending else column.asc() for column in sort_columns)
        return statement.order_by(*order).limit(_ROW_COUNT)

    def _build_statement(self, *, has_cursor: bool) -> Select[*tuple[Any, ...]]:
        return self._limit_to_page(self._statement, self._sort_columns, has_cursor=has_cursor)

    @cached_property
    def _first_page_statement(self) -> Executable:
        return self._build_statement(has_cursor=False)

    @cached_property
    def _next_page_statement(self) -> Executable:
        return self._build_statement(has_cursor=True)

    async def fetch_rows(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return one page of rows, each ending with its sort key, and the next cursor."""
        statement = self._first_page_statement
        if page.cursor:
            statement = self._next_page_statement
            last_key = _decode_cursor(page.cursor, self._key_adapter)
            parameters |= {f"last_{index}": value for index, value in enumerate(last_key)}

        rows = (await session.execute(statement, {**parameters, "row_count": page.limit + 1})).all()
        if len(rows) <= page.limit:
            return rows, None
        key = tuple(rows[page.limit - 1])[-len(self._sort_columns) :]
        return rows[: page.limit], urlsafe_b64encode(self._key_adapter.dump_json(key)).decode()


async def fetch_row_page(
    session: AsyncSession,
    statement: Select[*Columns],
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = False,
) -> tuple[list[tuple[*Columns]], str | None]:
    """Run a `PagedQuery` once, and return its rows without their sort keys."""
    rows, next_cursor = await PagedQuery(statement, sort_columns, descending=descending).fetch_rows(
        session, page
    )
    return cast("list[tuple[*Columns]]", [tuple(row)[: -len(sort_columns)] for row in rows]), next_cursor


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
