import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import repeat_concurrently, repeat_sequentially


@pytest.fixture
async def failed_id(server, user):
    question_id = await user.ask_with_photo()
    await server.fail_calls()
    return question_id


async def test_retry_makes_the_same_question_pending(user, failed_id):
    question = (await user.send_retry(failed_id)).json()

    assert (question["id"], question["status"], question["errorCode"]) == (
        failed_id,
        "pending",
        None,
    )


async def test_retry_sends_the_same_text_and_photo(server, user, failed_id):
    await user.send_retry(failed_id)

    await server.complete_calls()

    assert server.model.requests[1] == server.model.requests[0]


async def test_twenty_concurrent_retries_charge_once(server, user, failed_id):
    await repeat_concurrently(20, lambda: user.send_retry(failed_id))

    await server.complete_calls()

    assert await user.get_ledger() == [("signup", 5), ("question", -2)]
    assert await user.get_balance() == 3


async def test_failed_retry_spends_nothing(server, user, failed_id):
    await user.send_retry(failed_id)

    await server.fail_calls()

    assert await user.get_balance() == 5


async def test_retry_without_credits_is_rejected(user, failed_id):
    await repeat_sequentially(4, user.ask)

    response = await user.send_retry(failed_id)

    assert get_error(response) == (402, "insufficient_credits")


async def test_retry_of_a_pending_question_changes_nothing(user):
    await user.send_retry(await user.ask())

    assert await user.get_balance() == 4


async def test_retry_of_an_answered_question_changes_nothing(server, user):
    question_id = await user.ask()
    await server.complete_calls()

    response = await user.send_retry(question_id)

    assert response.json()["status"] == "answered"
    assert await user.get_balance() == 4
