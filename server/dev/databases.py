"""Creates and drops the databases of the development server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from kirkit.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost/kirkit_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str | None) -> str:
    return make_url(database_url).set(drivername="postgresql", database=name).render_as_string(hide_password=False)


def connect_database(database_url: str, name: str | None = None) -> psycopg.Connection[Any]:
    """Connect in autocommit mode to the database of `database_url`, or to `name` on the same server."""
    return psycopg.connect(replace_database_name(database_url, name), autocommit=True, connect_timeout=5)


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_database(database_url, "postgres") as connection:
        # Two processes may start together on one database. Closing the connection releases the lock.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [name])
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(prefix: str, is_migrated: bool = True) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    name = f"{prefix}_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_database_url(), name)
    create_missing_database(database_url)
    try:
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        with connect_database(database_url, "postgres") as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
