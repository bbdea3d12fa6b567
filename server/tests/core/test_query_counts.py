"""A route's statement count includes the session check, and does not depend on the number of rows."""

from contextlib import contextmanager

import pytest
from pydantic_core import to_jsonable_python
from sqlalchemy import event

from tools.harness import records


@pytest.fixture
def record_statements(context):
    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            if "SAVEPOINT" not in statement:
                statements.append(statement)

        event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)

    return record


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/sync", 2),
        ("/sync/food", 2),
        ("/foods?query=egg", 1),
        ("/videos?limit=100", 2),
        ("/videos?query=abs", 3),
        ("/recipes?limit=100", 2),
        ("/recipes?query=chicken", 3),
        ("/packages", 3),
        ("/plan", 3),
        ("/points", 2),
        ("/points/active-days?since=2027-01-01", 2),
        ("/points/ledger", 2),
        ("/me", 2),
        ("/me/profile", 3),
        ("/me/entitlement", 2),
        ("/posts", 2),
        ("/live-sessions/next", 2),
        ("/admin/videos?limit=100", 2),
        ("/admin/recipes?limit=100", 2),
    ],
)
async def test_read_takes_a_fixed_number_of_statements(admin, record_statements, path, expected_count):
    with record_statements() as statements:
        (await admin.get(path)).raise_for_status()

    assert len(statements) == expected_count


@pytest.mark.parametrize("record_count", [1, 50])
@pytest.mark.parametrize(
    ("record_type", "build_record", "expected_count"),
    [("food", records.build_food, 2), ("water", records.build_water, 2), ("walk", records.build_walk, 6)],
)
async def test_push_takes_a_fixed_number_of_statements(
    member, clock, record_statements, record_type, build_record, expected_count, record_count
):
    batch = to_jsonable_python([build_record(clock.now()) for _ in range(record_count)])

    with record_statements() as statements:
        (await member.put(f"/sync/{record_type}", json={"records": batch})).raise_for_status()

    assert len(statements) == expected_count
