import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import count_statuses, repeat_concurrently, repeat_sequentially


async def test_twenty_concurrent_sends_charge_once(server, user):
    question_ids = await repeat_concurrently(20, lambda: user.ask(idempotencyKey="key"))

    await server.complete_calls()

    assert len(set(question_ids)) == len(server.model.requests) == 1
    assert await user.get_ledger() == [("signup", 5), ("question", -1)]


async def test_repeated_photo_question_charges_once(server, user):
    body = {"idempotencyKey": "key", "photoId": await user.upload_photo()}
    question_id = await user.ask(**body)
    await server.complete_calls()

    assert await user.ask(**body) == question_id
    assert await user.get_balance() == 3


async def test_repeated_send_succeeds_with_no_credits_left(user):
    await repeat_sequentially(4, user.ask)
    question_id = await user.ask(idempotencyKey="key")

    assert await user.ask(idempotencyKey="key") == question_id


async def test_repeated_send_does_not_retry_a_failed_question(server, user):
    await user.ask(idempotencyKey="key")
    await server.fail_calls()

    response = await user.send_question(idempotencyKey="key")

    assert response.json()["status"] == "failed"


@pytest.mark.parametrize(
    "change",
    [
        {"text": "Otra pregunta distinta"},
        {"topic": "home"},
        {"photoId": "00000000-0000-4000-8000-000000000000"},
    ],
)
async def test_same_key_with_another_body_names_the_first_question(user, change):
    question_id = await user.ask(idempotencyKey="key")

    response = await user.send_question(idempotencyKey="key", **change)

    assert get_error(response) == (409, "idempotency_conflict")
    assert response.json()["questionId"] == question_id


async def test_same_text_with_a_new_key_is_a_new_question(server, user):
    failed_id = await user.ask()
    await server.fail_calls()

    assert await user.ask() != failed_id


async def test_keys_are_scoped_to_the_user(user, other_user):
    responses = [
        await user.send_question(idempotencyKey="key"),
        await other_user.send_question(idempotencyKey="key"),
    ]

    assert count_statuses(responses) == {202: 2}
    assert responses[0].json()["id"] != responses[1].json()["id"]
