from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.api_user import get_error
from tests.support.apple import CLIENT_KEY, NONCE
from tests.support.concurrency import repeat_concurrently, repeat_sequentially
from tests.support.queries import count_rows
from tests.support.server import EMAIL

INVALID_TOKENS = {
    "another key": {"key": rsa.generate_private_key(65537, 2048)},
    "unknown key id": {"key_id": "key-2"},
    "unsigned": {"key": None, "algorithm": "none"},
    "symmetric algorithm": {"key": "s" * 32, "algorithm": "HS256"},
    "issuer": {"iss": "https://example.com"},
    "audience": {"aud": "com.example.app"},
    "expired": {"exp": 1},
    "no expiry": {"exp": None},
    "unhashed nonce": {"nonce": NONCE},
    "no nonce": {"nonce": None},
}


async def log_in(server, **token_options):
    return server.get_session_user(await server.send_apple_login(**token_options))


async def test_first_login_grants_five_credits(server):
    user = await log_in(server)

    assert await user.get_ledger() == [("signup", 5)]


async def test_later_login_without_email_opens_the_same_account(server):
    first = await log_in(server)

    assert (await log_in(server, email=None)).id == first.id


async def test_concurrent_first_logins_create_one_user(server):
    users = await repeat_concurrently(2, lambda: log_in(server))

    row_counts = await count_rows(server.database)
    assert users[0].id == users[1].id
    assert (row_counts["app_user"], row_counts["ledger_entry"]) == (1, 1)


async def test_account_is_not_linked_by_email(server):
    password_user = await server.sign_up()

    assert (await log_in(server, email=EMAIL)).id != password_user.id


@pytest.mark.parametrize("token_options", INVALID_TOKENS.values(), ids=INVALID_TOKENS)
async def test_invalid_token_is_rejected(server, token_options):
    assert get_error(await server.send_apple_login(**token_options)) == (401, "invalid_credentials")


@pytest.mark.parametrize("key_id", ["key-1", "unknown"])
async def test_repeated_logins_fetch_the_keys_once(server, key_id):
    await repeat_sequentially(3, lambda: server.send_apple_login(key_id=key_id))

    assert len(server.apple.get_forms("/auth/keys")) == 1


async def test_rotated_key_is_fetched(server, clock):
    await log_in(server)
    server.apple.key_id = "key-2"
    clock.shift(timedelta(minutes=2))

    assert (await server.send_apple_login(key_id="key-2")).status_code == 200


async def test_cached_keys_outlast_an_apple_outage(server, clock):
    await log_in(server)
    server.apple.failing_paths.add("/auth/keys")
    clock.shift(timedelta(days=2))

    assert (await server.send_apple_login()).status_code == 200


async def test_login_is_unavailable_without_any_key(server):
    server.apple.failing_paths.add("/auth/keys")

    assert get_error(await server.send_apple_login()) == (503, "service_unavailable")


async def test_code_exchange_carries_a_signed_client_secret(server):
    await log_in(server)

    [form] = server.apple.get_forms("/auth/token")
    claims = jwt.decode(
        form["client_secret"],
        CLIENT_KEY.public_key(),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
    )
    assert (form["code"], claims["iss"], claims["sub"]) == ("apple-code", "TEAM", "es.atino.app")


async def test_failed_code_exchange_does_not_block_login(server):
    server.apple.failing_paths.add("/auth/token")

    assert (await server.send_apple_login()).status_code == 200


async def test_account_deletion_revokes_the_refresh_token(server):
    user = await log_in(server)

    await user.delete_account()

    [form] = server.apple.get_forms("/auth/revoke")
    assert form["token"] == "apple-refresh-token"


async def test_failed_revocation_does_not_block_deletion(server):
    user = await log_in(server)
    server.apple.failing_paths.add("/auth/revoke")

    await user.delete_account()

    assert "app_user" not in await count_rows(server.database)


async def test_login_is_unavailable_without_apple_settings(create_server):
    response = await create_server(apple=None).send_apple_login()

    assert get_error(response) == (503, "service_unavailable")
