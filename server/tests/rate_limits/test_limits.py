from datetime import timedelta

import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import count_statuses, repeat_concurrently, repeat_sequentially
from tests.support.images import create_image
from tests.support.server import EMAIL, PASSWORD


@pytest.fixture
async def limited_user(server):
    user = await server.create_user(pro_credits=100)
    await repeat_concurrently(30, user.ask)
    return user


@pytest.fixture
async def failed_logins(server):
    await server.sign_up()
    return await repeat_concurrently(12, lambda: server.send_login(password="wrong"))


async def test_limited_question_reserves_nothing(limited_user):
    response = await limited_user.send_question()

    assert get_error(response) == (429, "rate_limited")
    assert await limited_user.get_balance() == 75


async def test_limited_response_says_when_to_retry(limited_user):
    response = await limited_user.send_question()

    assert 0 < int(response.headers["Retry-After"]) <= 600


async def test_limit_ends_with_its_window(limited_user, clock):
    clock.shift(timedelta(minutes=10))

    assert (await limited_user.send_question()).status_code == 202


async def test_limit_holds_across_workers(create_server, limited_user):
    limited_user.client = create_server().client

    assert (await limited_user.send_question()).status_code == 429


@pytest.mark.usefixtures("limited_user")
async def test_limit_is_per_user(user):
    assert (await user.send_question()).status_code == 202


async def test_rejected_questions_do_not_count(server, user):
    await repeat_concurrently(40, user.send_question)
    await server.fail_calls()

    assert (await user.send_question()).status_code == 202


async def test_photo_uploads_are_limited_to_thirty(user):
    responses = await repeat_concurrently(31, lambda: user.send_photo(create_image()))

    assert count_statuses(responses) == {201: 30, 429: 1}


async def test_signups_are_limited_to_twenty_per_address(server):
    responses = [await server.send_signup(f"user{index}@example.com") for index in range(21)]

    assert count_statuses(responses) == {201: 20, 429: 1}


async def test_failed_logins_are_limited_to_ten(failed_logins):
    assert count_statuses(failed_logins) == {401: 10, 429: 2}


@pytest.mark.usefixtures("failed_logins")
async def test_login_limit_also_rejects_the_correct_password(server):
    assert (await server.send_login()).status_code == 429


@pytest.mark.usefixtures("failed_logins")
async def test_login_limit_does_not_affect_another_address(server):
    client = server.create_client("127.0.0.2")

    response = await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 200


async def test_successful_logins_do_not_count(server):
    await server.sign_up()

    assert count_statuses(await repeat_concurrently(12, server.send_login)) == {200: 12}


async def test_reset_codes_are_limited_to_three_per_email(server):
    responses = await repeat_sequentially(4, server.send_reset_request)

    assert count_statuses(responses) == {202: 3, 429: 1}
