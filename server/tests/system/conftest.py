"""Runs the production entry point in real processes against the Chat Completions mock."""

from contextlib import ExitStack

import httpx2
import pytest

from dev.processes import create_production_environment, find_free_port, run_server
from tests.support.api_user import ApiUser
from tests.support.server import EMAIL, PASSWORD
from tests.support.store import PUBLIC_KEY


@pytest.fixture(scope="session")
def chat_mock(tmp_path_factory):
    with run_server("dev.chat_mock:app", {}, tmp_path_factory.mktemp("mock") / "log") as process:
        yield process


@pytest.fixture
def start_worker(database, database_url, chat_mock, tmp_path):
    environment = {
        **create_production_environment(database_url, chat_mock, tmp_path / "photos"),
        "MODEL_TIMEOUT_SECONDS": "3",
        "BILLING_PUBLIC_KEY": PUBLIC_KEY,
        # Nothing listens on this port, so every mail fails.
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_USERNAME": "atino",
        "SMTP_PASSWORD": "smtp-secret",
        "SMTP_SENDER": "atino@example.com",
    }
    with ExitStack() as stack:
        yield lambda: stack.enter_context(run_server("app.main:app", environment, tmp_path / "log"))


@pytest.fixture
def worker(start_worker):
    return start_worker()


@pytest.fixture
async def user(worker):
    async with httpx2.AsyncClient(base_url=worker.url, trust_env=False) as client:
        response = await client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD})
        yield ApiUser.from_session_response(client, response)
