import re
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import repeat_concurrently
from tests.support.queries import dump_rows
from tests.support.server import EMAIL

NEW_PASSWORD = "otra contraseña"
INVALID_CODE = (400, "invalid_reset_code")


async def request_code(server):
    await server.send_reset_request()
    return re.search(r"\b\d{8}\b", server.mailer.latest_mail[EMAIL].body)[0]


async def send_confirmation(server, code):
    body = {"email": EMAIL, "resetCode": code, "password": NEW_PASSWORD}
    return await server.client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
async def user(server):
    return await server.sign_up()


@pytest.fixture
async def code(server, user):
    return await request_code(server)


async def test_code_replaces_the_password(server, code):
    await send_confirmation(server, code)

    assert (await server.send_login(password=NEW_PASSWORD)).status_code == 200
    assert (await server.send_login()).status_code == 401


async def test_code_typed_with_spaces_starts_a_session(server, user, code):
    response = await send_confirmation(server, f" {code[:4]} {code[4:]} ")

    assert server.get_session_user(response).id == user.id


async def test_reset_ends_other_sessions(server, user, code):
    await send_confirmation(server, code)

    assert get_error(await user.send("GET", "/account")) == (401, "invalid_session")


async def test_code_works_once(server, code):
    await send_confirmation(server, code)

    assert get_error(await send_confirmation(server, code)) == INVALID_CODE


async def test_code_expires_after_fifteen_minutes(server, code, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert get_error(await send_confirmation(server, code)) == INVALID_CODE


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(server, code, wrong_count, expected_status):
    await repeat_concurrently(wrong_count, lambda: send_confirmation(server, "wrong"))

    assert (await send_confirmation(server, code)).status_code == expected_status


async def test_new_code_invalidates_the_previous_one(server, code):
    await request_code(server)

    assert get_error(await send_confirmation(server, code)) == INVALID_CODE


async def test_code_is_stored_hashed(server, code):
    assert code not in await dump_rows(server.database)


async def test_unknown_email_is_accepted_without_a_mail(server):
    response = await server.send_reset_request("nadie@example.com")

    assert (response.status_code, server.mailer.latest_mail) == (202, {})


async def test_apple_account_gets_no_mail(server):
    await server.send_apple_login(email=EMAIL)

    await server.send_reset_request()

    assert server.mailer.latest_mail == {}


async def test_mail_failure_does_not_reveal_the_account(server, user):
    server.mailer.send = AsyncMock(side_effect=ConnectionRefusedError)

    assert (await server.send_reset_request()).status_code == 202


async def test_reset_is_unavailable_without_smtp_settings(create_server):
    response = await create_server(mailer=None).send_reset_request()

    assert get_error(response) == (503, "service_unavailable")
