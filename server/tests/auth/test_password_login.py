import unicodedata
from datetime import timedelta

import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import count_statuses, repeat_concurrently
from tests.support.queries import dump_rows
from tests.support.server import EMAIL, PASSWORD


async def test_signup_grants_five_credits(server):
    user = await server.sign_up()

    assert await user.get_credits() == {"pro": 0, "free": 5}
    assert await user.get_ledger() == [("signup", 5)]


async def test_signup_rejects_a_taken_email_in_any_case(server):
    await server.sign_up()

    assert get_error(await server.send_signup(EMAIL.upper())) == (409, "email_taken")


async def test_concurrent_signups_create_one_account(server):
    responses = await repeat_concurrently(5, server.send_signup)

    assert count_statuses(responses) == {201: 1, 409: 4}


@pytest.mark.parametrize(
    "fields", [{"email": "sin-arroba"}, {"password": "a" * 7}, {"password": "a" * 129}]
)
async def test_signup_rejects_invalid_fields(server, fields):
    assert get_error(await server.send_signup(**fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"email": f" {EMAIL.upper()}\n"},
        {"password": unicodedata.normalize("NFD", PASSWORD)},
    ],
)
async def test_login_accepts_equivalent_spellings(server, fields):
    user = await server.sign_up()

    response = await server.send_login(**fields)

    assert response.json()["account"]["id"] == user.id


@pytest.mark.parametrize("fields", [{"password": "mal"}, {"email": "otra@example.com"}])
async def test_login_rejects_wrong_credentials(server, fields):
    await server.sign_up()

    assert get_error(await server.send_login(**fields)) == (401, "invalid_credentials")


async def test_database_holds_neither_password_nor_token(server):
    user = await server.sign_up()

    rows = await dump_rows(server.database)

    assert PASSWORD not in rows
    assert user.session_token not in rows


async def test_logout_ends_the_session(user):
    await user.send("POST", "/auth/logout")

    assert get_error(await user.send("GET", "/account")) == (401, "invalid_session")


async def test_logout_keeps_other_sessions(server):
    first_phone = await server.sign_up()
    second_phone = server.get_session_user(await server.send_login())

    await first_phone.send("POST", "/auth/logout")

    assert await second_phone.get_balance() == 5


@pytest.mark.parametrize("path", ["/account", "/questions/00000000-0000-4000-8000-000000000000"])
async def test_session_expires_after_ninety_days(user, clock, path):
    clock.shift(timedelta(days=90, seconds=1))

    assert get_error(await user.send("GET", path)) == (401, "invalid_session")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
async def test_invalid_authorization_header_is_rejected(server, header):
    response = await server.client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_session")
