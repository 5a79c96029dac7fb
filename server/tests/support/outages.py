"""Makes the test's own database or directory unavailable."""

import asyncio
from contextlib import asynccontextmanager, contextmanager
from urllib.parse import urlsplit

from app.settings import DatabaseSettings
from dev.databases import execute_statement


def get_database_name(database_url):
    return urlsplit(database_url).path.removeprefix("/")


async def execute_on_server(statement):
    await execute_statement(DatabaseSettings().database_url, statement)


async def drop_connections(database_url):
    await execute_on_server(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        f" WHERE datname = '{get_database_name(database_url)}' AND usename = current_user"
    )
    # Lets the backends exit and the clients see the closed sockets.
    await asyncio.sleep(0.3)


@asynccontextmanager
async def refuse_connections(database_url):
    statement = f"ALTER DATABASE {get_database_name(database_url)} ALLOW_CONNECTIONS"
    await execute_on_server(f"{statement} false")
    try:
        await drop_connections(database_url)
        yield
    finally:
        await execute_on_server(f"{statement} true")


@contextmanager
def block_directory(directory):
    """Replace `directory` with a file, which, unlike a permission, also stops root."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)
