from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Annotated, Any

from pydantic import Discriminator, Field, Tag, TypeAdapter, create_model

from bluebell.records import LIVE_TAG, MAX_RECORDS_PER_REQUEST, TOMBSTONE_TAG, Record, RecordType, Tombstone
from bluebell.schemas import Schema

AnyRecord = Record | Tombstone


class SyncState(Schema):
    epoch: str
    # The `nextCursor` that a complete pull of each record type would end with.
    cursors: dict[str, str]


@dataclass(frozen=True)
class RecordSchemas:
    """The bodies of one record type's routes."""

    list_adapter: TypeAdapter[list[AnyRecord]]
    batch: type[Schema]
    page: type[Schema]


def _get_union_tag(value: object) -> str:
    if isinstance(value, dict):
        is_deleted = value.get("isDeleted", value.get("is_deleted"))
        return TOMBSTONE_TAG if is_deleted is True else LIVE_TAG
    return TOMBSTONE_TAG if isinstance(value, Tombstone) else LIVE_TAG


@cache
def get_record_schemas(record_type: RecordType[Any]) -> RecordSchemas:
    live: Any = Annotated[record_type.schema, Tag(LIVE_TAG)]
    tombstone: Any = Annotated[Tombstone, Tag(TOMBSTONE_TAG)]
    item: Any = Annotated[live | tombstone, Discriminator(_get_union_tag)]
    record_list: Any = GenericAlias(list, item)
    name = record_type.schema.__name__
    return RecordSchemas(
        list_adapter=TypeAdapter(record_list),
        batch=create_model(
            f"{name}Batch",
            __base__=Schema,
            records=(record_list, Field(max_length=MAX_RECORDS_PER_REQUEST, fail_fast=True)),
        ),
        page=create_model(f"{name}Page", __base__=Schema, items=record_list, next_cursor=str, has_more=bool),
    )
