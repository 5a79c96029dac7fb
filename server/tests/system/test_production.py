import json

import pytest

from dev.databases import execute_statement
from tests.support.images import create_image
from tests.support.outages import block_directory, refuse_connections
from tests.support.server import EMAIL, PASSWORD

SECRET_TEXT = "confidencial-7f3a"


async def test_question_is_answered_through_chat_completions(user):
    question = await user.wait_until_settled(await user.ask_with_photo())

    assert question["status"] == "answered"
    assert await user.get_balance() == 3


async def test_question_interrupted_by_sigkill_fails_without_a_charge(worker, user):
    question_id = await user.ask(text="Suena un chirrido [delay=2]")

    worker.restart()

    assert (await user.wait_until_settled(question_id))["errorCode"] == "timeout"
    assert await user.get_balance() == 5


@pytest.fixture
async def log_after_failures(database_url, worker, user, tmp_path):
    """The server's output after each kind of failure, each one caused with user data."""
    for marker in ("", "[error]", "[invalid]", "[delay=9]"):
        await user.wait_until_settled(await user.ask(text=f"{SECRET_TEXT} {marker}"))
    await user.send_question(text=f"{SECRET_TEXT}\x00")
    await user.send_photo(SECRET_TEXT.encode())
    await user.send_verification(SECRET_TEXT)
    await user.send("GET", f"/{SECRET_TEXT}", params={"email": EMAIL})
    await user.send("POST", "/auth/signup", json={"email": EMAIL, "password": PASSWORD})
    await user.send("POST", "/auth/login", json={"email": EMAIL, "password": SECRET_TEXT})
    await user.send("POST", "/auth/password-reset", json={"email": EMAIL})
    with block_directory(tmp_path / "photos"):
        await user.send_photo(create_image())
    # PostgreSQL quotes the whole failing row in this constraint's error.
    await execute_statement(
        database_url, "ALTER TABLE question ADD CONSTRAINT failing CHECK (false) NOT VALID"
    )
    await user.send_question(text=SECRET_TEXT)
    await execute_statement(database_url, "ALTER TABLE question DROP CONSTRAINT failing")
    async with refuse_connections(database_url):
        await user.send_question(text=SECRET_TEXT)
    await user.get_balance()
    return worker.log_path.read_text()


async def test_log_reports_every_failure_without_user_data(user, log_after_failures):
    events = [json.loads(line) for line in log_after_failures.splitlines()]
    logged_text = json.dumps(events, ensure_ascii=False)
    secrets = (SECRET_TEXT, EMAIL, PASSWORD, user.session_token, "smtp-secret")

    assert [secret for secret in secrets if secret in logged_text] == []
    assert {event.get("error_code") for event in events} >= {
        "model_error",
        "bad_output",
        "timeout",
        "invalid_request",
        "internal_error",
        "service_unavailable",
    }
