from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import HealthCheck, settings

from app.database import Database
from dev.databases import create_temporary_database
from tests.support.queries import assert_ledger_invariant, delete_rows
from tests.support.server import InProcessServer

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_database(database_url):
    database = Database(database_url)
    yield database
    await database.close()


@pytest.fixture
async def database(shared_database):
    """An empty database. Every test that uses it must leave the ledger invariant true."""
    await delete_rows(shared_database)
    yield shared_database
    await assert_ledger_invariant(shared_database)


@pytest.fixture
async def create_server(database, tmp_path):
    servers = []

    def create(**options):
        servers.append(InProcessServer(database, tmp_path / "photos", **options))
        return servers[-1]

    yield create
    for server in servers:
        await server.complete_calls()


@pytest.fixture
def server(create_server):
    return create_server()


@pytest.fixture
async def user(server):
    return await server.create_user()


@pytest.fixture
async def other_user(server):
    return await server.create_user()


@pytest.fixture
def clock():
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller
