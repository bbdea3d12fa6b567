"""Members in bulk. Two templates are created through the API, and SQL copies their rows."""

import asyncio
from collections.abc import Callable
from contextlib import closing
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Insert,
    Table,
    Text,
    Uuid,
    cast,
    func,
    insert,
    literal,
    select,
    text,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from bluebell.auth.models import User
from bluebell.context import Context
from bluebell.database import Base
from bluebell.profiles.models import TargetPeriod
from bluebell.records import MAX_RECORDS_PER_REQUEST
from bluebell.registry import RECORD_TYPES
from dev.logins import LoginKind
from tools.harness import records
from tools.harness.client import Client, Member
from tools.harness.community import grow_community
from tools.harness.deployment import Deployment
from tools.harness.processes import MEBIBYTE

HISTORY_LENGTH = timedelta(days=365)
# The tables that are copied besides those of the synced records.
PROFILE_TABLE_NAMES = (
    "profiles",
    "target_periods",
    "plan_days",
    "entitlements",
    "points_ledger",
    "active_dates",
    "sync_counters",
    "user_sessions",
)


def _push_history(client: Client, member: Member) -> None:
    video_id = client.fetch_json(member.build_request("GET", "/plan"))["days"][0]["videoIds"][0]
    builders: dict[str, tuple[int, Callable[[datetime], records.Record]]] = {
        "food": (4 * 365, records.build_food),
        "water": (4 * 365, records.build_water),
        "my_food": (20, records.build_my_food),
        "steps": (365, records.build_steps),
        "fast": (150, records.build_fast),
        "weight": (52, records.build_weight),
        "workout": (260, lambda at: records.build_workout(at, video_id)),
        "walk": (52, records.build_walk),
        "route": (5, records.build_route),
    }
    start_time = records.get_now() - HISTORY_LENGTH - timedelta(days=1)
    for record_type, (record_count, build_record) in builders.items():
        history = [
            build_record(start_time + HISTORY_LENGTH * index / record_count) for index in range(record_count)
        ]
        for offset in range(0, record_count, MAX_RECORDS_PER_REQUEST):
            client.require_success(
                member.build_push(record_type, history[offset : offset + MAX_RECORDS_PER_REQUEST])
            )


def _build_target_history(user_id: UUID) -> Insert:
    """Each weekly weigh-in changed her calorie target."""
    dates = (records.get_now().date() - timedelta(weeks=week_count) for week_count in range(1, 53))
    return insert(TargetPeriod).values(
        [
            {"user_id": user_id, "effective_date": date, "kcal_target": 1900 + index, "water_target_ml": 2000}
            for index, date in enumerate(dates)
        ]
    )


async def _copy_rows(context: Context, table: Table, template_id: UUID, user_ids: list[UUID]) -> None:
    """Give each of `user_ids` the rows that `template_id` has in `table`."""
    user_id = func.unnest(literal(user_ids, ARRAY(Uuid))).column_valued("copy_id", joins_implicitly=True)
    values: dict[str, ColumnElement[Any]] = {
        column.name: column for column in table.c if column.identity is None
    }
    if table.name == User.__tablename__:
        owner_column = table.c.id
        values |= {"id": user_id, "email": cast(user_id, Text) + "@example.com"}
    else:
        owner_column = table.c.user_id
        values |= {"user_id": user_id} | ({"id": func.gen_random_uuid()} if "id" in values else {})
    rows = select(*values.values()).where(owner_column == template_id)
    async with context.begin() as session:
        await session.execute(insert(table).from_select(list(values), rows))


async def _copy_member(context: Context, template_id: UUID, user_ids: list[UUID]) -> None:
    tables = Base.metadata.tables
    await _copy_rows(context, tables[User.__tablename__], template_id, user_ids)
    table_names = [*PROFILE_TABLE_NAMES, *(record_type.model.__tablename__ for record_type in RECORD_TYPES)]
    await asyncio.gather(*(_copy_rows(context, tables[name], template_id, user_ids) for name in table_names))


async def _analyse_database(context: Context) -> None:
    """Do now what autovacuum would otherwise do during the measurements."""
    async with context.engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.execute(text("VACUUM ANALYZE"))


class Population:
    """Active members have Premium and a year of records. The others have only a profile and a plan."""

    def __init__(self, deployment: Deployment) -> None:
        self._deployment = deployment
        self.active_ids: list[UUID] = []
        self.inactive_ids: list[UUID] = []
        api = deployment.start_api()
        self._inactive_template = deployment.create_member()
        self._active_template = deployment.create_member(LoginKind.PREMIUM)
        backdate = update(User).values(created_at=records.get_now() - 2 * HISTORY_LENGTH)
        deployment.run_transaction(lambda session, _: session.execute(backdate))
        target_history = _build_target_history(self._active_template.id)
        deployment.run_transaction(lambda session, _: session.execute(target_history))
        api.wait_until_serving()
        with closing(Client(api.port)) as client:
            for member in (self._inactive_template, self._active_template):
                client.require_success(
                    member.build_request("PATCH", "/me/profile", {"acceptedGuidelines": True})
                )
            _push_history(client, self._active_template)
        api.terminate()

    def measure_database_mib(self) -> float:
        size = select(func.pg_database_size(func.current_database(), type_=BigInteger))
        return self._deployment.run_transaction(lambda session, _: session.scalars(size)).one() / MEBIBYTE

    def grow_to(self, member_count: int, active_count: int) -> None:
        for template, user_ids, target_count in (
            (self._active_template, self.active_ids, active_count),
            (self._inactive_template, self.inactive_ids, member_count - active_count),
        ):
            new_ids = [uuid4() for _ in range(target_count - len(user_ids))]
            self._deployment.run_with_context(
                partial(_copy_member, template_id=template.id, user_ids=new_ids)
            )
            user_ids.extend(new_ids)
        self.grow_posts_to(member_count)

    def grow_posts_to(self, post_count: int) -> None:
        self._deployment.run_with_context(partial(grow_community, post_count=post_count))
        self._deployment.run_with_context(_analyse_database)
