from unittest.mock import Mock

import pytest

from app.accounts.locking import lock_user
from app.answers.enums import Topic
from app.answers.validation import parse_reply
from app.questions import worker
from app.questions.cleanup import fail_overdue_questions
from app.questions.models import Question
from tests.support.concurrency import repeat_concurrently
from tests.support.replies import create_reply


@pytest.fixture
def run_cleanup_after_deadline(server, clock):
    async def run():
        clock.shift(50)
        await fail_overdue_questions(server.context)

    return run


async def test_timeout_releases_reserved_credits(create_server):
    server = create_server(settings={"model_timeout_seconds": 0.05})
    user = await server.create_user()
    question_id = await user.ask()

    await server.context.answer_worker.wait_until_idle()

    assert (await user.get_question(question_id))["errorCode"] == "timeout"
    assert await user.get_balance() == 5


async def test_cleanup_fails_an_overdue_question(user, run_cleanup_after_deadline):
    question_id = await user.ask()

    await run_cleanup_after_deadline()

    assert (await user.get_question(question_id))["errorCode"] == "timeout"
    assert await user.get_balance() == 5


async def test_cleanup_keeps_a_question_before_its_deadline(server, user, clock):
    question_id = await user.ask()
    clock.shift(44)

    await fail_overdue_questions(server.context)

    assert (await user.get_question(question_id))["status"] == "pending"


async def test_locked_user_does_not_block_the_cleanup_of_others(
    database, user, other_user, run_cleanup_after_deadline
):
    users = sorted([user, other_user], key=lambda item: item.id)
    await users[0].ask()
    await users[1].ask()

    async with database.begin() as db:
        await lock_user(db, users[0].id)
        await run_cleanup_after_deadline()

    assert await users[1].get_balance() == 5


async def test_concurrent_cleanups_release_once(user, run_cleanup_after_deadline):
    await user.ask()

    await repeat_concurrently(8, run_cleanup_after_deadline)

    assert await user.get_balance() == 5


async def test_cleanup_releases_a_question_whose_commit_failed(
    server, user, run_cleanup_after_deadline, monkeypatch
):
    await user.ask()
    monkeypatch.setattr(worker, "answer_question", Mock(side_effect=ConnectionResetError))
    await server.complete_calls()

    await run_cleanup_after_deadline()

    assert await user.get_balance() == 5


async def test_reply_after_timeout_is_discarded(server, user, run_cleanup_after_deadline):
    question_id = await user.ask()
    await run_cleanup_after_deadline()

    await server.complete_calls()

    assert (await user.get_question(question_id))["answer"] is None
    assert await user.get_balance() == 5


async def test_reply_to_an_earlier_attempt_is_discarded(database, user, run_cleanup_after_deadline):
    question_id = await user.ask()
    async with database.read() as db:
        first_attempt = await db.get(Question, question_id)
    await run_cleanup_after_deadline()
    await user.send_retry(question_id)

    await worker.settle_attempt(database, first_attempt, parse_reply(Topic.CAR, create_reply()))

    assert (await user.get_question(question_id))["status"] == "pending"
