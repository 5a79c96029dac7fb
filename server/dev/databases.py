"""Checks, migrates, creates and drops development and test databases."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from alembic import command
from alembic.config import Config

from app.database import create_engine
from app.settings import SERVER_DIRECTORY, DatabaseSettings, load_settings


async def execute_statement(database_url: str, statement: str) -> None:
    engine = create_engine(database_url, statement_timeout=None, isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            await connection.exec_driver_sql(statement)
    finally:
        await engine.dispose()


def load_database_url() -> str:
    """Return DATABASE_URL, or exit with one line if it is missing or unreachable."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        asyncio.run(execute_statement(database_url, "SELECT 1"))
    except Exception as error:
        raise SystemExit(
            f"Cannot connect to DATABASE_URL ({error}). "
            "Start PostgreSQL, create the database and check the URL."
        ) from None
    return database_url


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def replace_database_name(database_url: str, name: str) -> str:
    # urlunsplit would drop the slashes of a URL without a host.
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".rstrip("?")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, then drop it."""
    server_url = load_database_url()
    name = f"atino_test_{secrets.token_hex(6)}"
    asyncio.run(execute_statement(server_url, f"CREATE DATABASE {name}"))
    try:
        database_url = replace_database_name(server_url, name)
        migrate_database(database_url)
        yield database_url
    finally:
        asyncio.run(execute_statement(server_url, f"DROP DATABASE {name} WITH (FORCE)"))
