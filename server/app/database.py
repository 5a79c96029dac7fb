"""Connection pools and transactions."""

import asyncio
from collections.abc import Sequence
from contextlib import AbstractAsyncContextManager
from typing import Any
from urllib.parse import parse_qsl, urlencode

import asyncpg
from sqlalchemy import event, exc, func, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    async_sessionmaker,
    create_async_engine,
)
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 15
CONNECTION_LIFETIME_SECONDS = 1800

# asyncpg would send these libpq client options to the server, which rejects them.
UNSUPPORTED_URL_OPTIONS = ("channel_binding", "connect_timeout", "gssencmode", "keepalives")


def remove_unsupported_options(database_url: str) -> str:
    address, _, query = database_url.partition("?")
    options = [item for item in parse_qsl(query) if not item[0].startswith(UNSUPPORTED_URL_OPTIONS)]
    return f"{address}?{urlencode(options)}" if options else address


def reject_closed_connection(connection: Any, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping round trip."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError


def create_connect_options(database_url: str, statement_timeout: float | None) -> dict[str, Any]:
    return {
        "dsn": remove_unsupported_options(database_url),
        "timeout": CONNECT_TIMEOUT_SECONDS,
        "command_timeout": statement_timeout,
    }


def create_engine(
    database_url: str, statement_timeout: float | None = STATEMENT_TIMEOUT_SECONDS, **options: Any
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args=create_connect_options(database_url, statement_timeout),
        hide_parameters=True,
        **options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


async def skip_reset(_: asyncpg.Connection) -> None:
    """Save the pool's reset query: a plain SELECT leaves no state on the connection."""


class Database:
    """Separate pools, so that transactions that wait for a row lock never delay a read."""

    def __init__(self, database_url: str) -> None:
        options: dict[str, Any] = {"max_overflow": 0, "pool_recycle": CONNECTION_LIFETIME_SECONDS}
        self._database_url = database_url
        self._write_engine = create_engine(database_url, pool_size=5, **options)
        self._read_engine = create_engine(
            database_url, pool_size=3, isolation_level="AUTOCOMMIT", **options
        )
        self._write_sessions = async_sessionmaker(
            self._write_engine, class_=AsyncSession, expire_on_commit=False
        )
        self._driver_pool: asyncpg.Pool | None = None

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return self._write_sessions.begin()

    def read(self) -> AsyncSession:
        """Open a session without a transaction."""
        return AsyncSession(self._read_engine)

    async def fetch_row(self, sql: str, arguments: Sequence[object]) -> dict[str, Any] | None:
        """Run a compiled SELECT on the driver, which halves its cost. JSON stays text."""
        if self._driver_pool is None:
            # With min_size=0 this opens no connection and does not yield to another task.
            self._driver_pool = await asyncpg.create_pool(
                **create_connect_options(self._database_url, statement_timeout=None),
                min_size=0,
                max_size=12,
                reset=skip_reset,
            )
        async with asyncio.timeout(STATEMENT_TIMEOUT_SECONDS):
            record = await self._driver_pool.fetchrow(sql, *arguments)
        return dict(record) if record else None

    async def close(self) -> None:
        await self._write_engine.dispose()
        await self._read_engine.dispose()
        if self._driver_pool:
            await self._driver_pool.close()


async def lock_key(db: AsyncSession, key: str) -> None:
    """Serialize the transactions that use `key`, where there may be no row to lock yet."""
    await db.scalar(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def is_outage(error: BaseException) -> bool:
    """Tell whether `error` means that PostgreSQL or the disk is unavailable."""
    if isinstance(error, exc.IntegrityError | exc.ProgrammingError):
        return False
    return isinstance(
        error,
        OSError
        | exc.DBAPIError
        | exc.TimeoutError
        | asyncpg.PostgresError
        | asyncpg.InterfaceError
        | asyncpg.InternalClientError,
    )
