"""Checks PostgreSQL and Redis, and creates the databases that development and the tests use."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
import redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import URL, NullPool, make_url, text
from sqlalchemy.exc import DBAPIError

from bluebell.database import create_engine

DEFAULT_DATABASE_URL = "postgresql:///bluebell_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
MAINTENANCE_DATABASE = "postgres"


class InfrastructureError(Exception):
    """Its message is one line that tells the developer what to do."""


class MissingDatabaseError(InfrastructureError):
    pass


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def _format_url(url: URL) -> str:
    return url.render_as_string(hide_password=False)


async def _execute(url: URL, statement: str) -> None:
    engine = create_engine(_format_url(url), poolclass=NullPool, isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        await connection.execute(text(statement))


def _run_statement(url: URL, statement: str) -> None:
    try:
        asyncio.run(_execute(url, statement))
    except OSError as error:
        raise InfrastructureError(
            f"PostgreSQL is unreachable at {url}. Start it, or set DATABASE_URL."
        ) from error
    except (asyncpg.PostgresError, DBAPIError) as error:
        sqlstate = getattr(getattr(error, "orig", error), "sqlstate", "")
        if sqlstate == asyncpg.InvalidCatalogNameError.sqlstate:
            raise MissingDatabaseError(f"The database of {url} does not exist.") from error
        if sqlstate.startswith(asyncpg.InvalidAuthorizationSpecificationError.sqlstate[:2]):
            raise InfrastructureError(
                f"PostgreSQL refused the login for {url}. Set DATABASE_URL to postgresql://USER:PASSWORD@HOST/DATABASE."
            ) from error
        if sqlstate == asyncpg.InsufficientPrivilegeError.sqlstate:
            raise InfrastructureError(
                f"The PostgreSQL user of {url} cannot create databases. Run ALTER ROLE ... CREATEDB for it."
            ) from error
        raise


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    try:
        _run_statement(url, "SELECT 1")
    except MissingDatabaseError:
        _run_statement(url.set(database=MAINTENANCE_DATABASE), f'CREATE DATABASE "{url.database}"')


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database on the `DATABASE_URL` server, then drop it."""
    url = make_url(get_database_url()).set(database=f"bluebell_scratch_{secrets.token_hex(6)}")
    create_database_if_missing(_format_url(url))
    try:
        yield _format_url(url)
    finally:
        _run_statement(url.set(database=MAINTENANCE_DATABASE), f'DROP DATABASE "{url.database}" WITH (FORCE)')


def _connect_to_redis(redis_url: str) -> redis.Redis:
    return redis.Redis.from_url(redis_url, socket_connect_timeout=2, retry=Retry(NoBackoff(), retries=0))


def check_redis(redis_url: str) -> None:
    try:
        with _connect_to_redis(redis_url) as client:
            client.ping()
    except redis.AuthenticationError as error:
        raise InfrastructureError(
            "Redis refused the login. Set REDIS_URL to redis://:PASSWORD@HOST."
        ) from error
    except redis.RedisError as error:
        raise InfrastructureError(
            f"Redis is unreachable at {make_url(redis_url)}. Start it, or set REDIS_URL."
        ) from error


@contextmanager
def create_scratch_key_prefix(redis_url: str) -> Iterator[str]:
    """Yield a unique Redis key prefix, then delete the keys under it."""
    key_prefix = f"bluebell_scratch_{secrets.token_hex(6)}:"
    try:
        yield key_prefix
    finally:
        with _connect_to_redis(redis_url) as client:
            for key in client.scan_iter(f"{key_prefix}*"):
                client.delete(key)
