from typing import Annotated, Any

from fastapi import APIRouter, Query

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.records import MAX_RECORDS_PER_REQUEST, RecordType
from bluebell.schemas import Schema
from bluebell.sync import service
from bluebell.sync.schemas import SyncState, get_record_schemas


def _add_record_routes(router: APIRouter, record_type: RecordType[Any]) -> None:
    schemas = get_record_schemas(record_type)

    async def push_records(batch: Any, user: CurrentUser, session: SessionDependency, now: Now) -> Schema:
        """Store each record that is newer than the stored one. Return the winners of those that lost."""
        winners = await service.push_records(session, record_type, user.id, batch.records, now)
        return schemas.batch.model_construct(records=winners)

    async def pull_records(
        user: CurrentUser,
        session: SessionDependency,
        cursor: Annotated[str, Query(pattern=r"^[0-9]{0,18}$")] = "",
        limit: Annotated[int, Query(ge=1, le=MAX_RECORDS_PER_REQUEST)] = MAX_RECORDS_PER_REQUEST,
    ) -> Schema:
        """Return the records that changed after `cursor`, in the order of their changes."""
        page = await service.pull_records(session, record_type, user.id, int(cursor or 0), limit)
        return schemas.page.model_construct(
            items=page.records, next_cursor=str(page.last_version), has_more=page.has_more
        )

    # FastAPI reads the body's schema from the annotation, and this one exists only at run time.
    push_records.__annotations__["batch"] = schemas.batch
    name = record_type.name
    # Without a hook, the only write is the upsert.
    push_dependencies = [] if record_type.after_upsert else [AUTOCOMMIT]
    router.put(
        f"/{name}", name=f"push_{name}_records", response_model=schemas.batch, dependencies=push_dependencies
    )(push_records)
    router.get(
        f"/{name}", name=f"pull_{name}_records", response_model=schemas.page, dependencies=[AUTOCOMMIT]
    )(pull_records)


def create_router(record_types: tuple[RecordType[Any], ...]) -> APIRouter:
    router = APIRouter(prefix="/sync", tags=["sync"])

    @router.get("", dependencies=[AUTOCOMMIT])
    async def get_sync_state(user: CurrentUser, session: SessionDependency) -> SyncState:
        """Return the epoch and each record type's latest cursor."""
        return await service.get_state(session, record_types, user.id)

    for record_type in record_types:
        _add_record_routes(router, record_type)
    return router
