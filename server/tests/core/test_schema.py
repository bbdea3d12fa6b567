import json
from collections import Counter
from pathlib import Path

from alembic import command

from bluebell.database import Base
from bluebell.migrations import create_alembic_config

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_migrations_match_models(database_url):
    command.check(create_alembic_config(database_url))


def test_every_user_id_column_cascades_from_users():
    tables_without_cascade = [
        table.name
        for table in Base.metadata.tables.values()
        if "user_id" in table.columns
        and not any(key.ondelete == "CASCADE" for key in table.columns.user_id.foreign_keys)
    ]

    assert tables_without_cascade == []


async def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == app.openapi()


async def test_operation_ids_are_unique(app):
    paths = app.openapi()["paths"].values()

    counts = Counter(operation["operationId"] for path in paths for operation in path.values())

    assert [name for name, count in counts.items() if count > 1] == []
