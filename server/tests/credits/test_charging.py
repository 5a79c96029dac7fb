from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from app.accounts.locking import lock_user
from app.credits.models import LedgerEntry, LedgerReason
from tests.support.api_user import get_error
from tests.support.concurrency import count_statuses, repeat_concurrently, repeat_sequentially
from tests.support.store import create_claims, sign_claims, sign_period


async def test_pending_question_reserves_its_cost(user):
    await user.ask()

    assert await user.get_balance() == 4
    assert await user.get_ledger() == [("signup", 5)]


async def test_answered_question_writes_one_ledger_entry(server, user):
    await user.ask()

    await server.complete_calls()

    assert await user.get_balance() == 4
    assert await user.get_ledger() == [("signup", 5), ("question", -1)]


async def test_failed_question_spends_nothing(server, user):
    await user.ask_with_photo()

    await server.fail_calls()

    assert await user.get_balance() == 5
    assert await user.get_ledger() == [("signup", 5)]


async def test_photo_question_costs_two_credits(server, user):
    await user.ask_with_photo()

    await server.complete_calls()

    assert await user.get_ledger() == [("signup", 5), ("question", -2)]


async def test_client_cost_is_ignored(user):
    response = await user.send_question(cost=0)

    assert response.json()["cost"] == 1


async def test_balance_below_cost_is_rejected(user):
    await repeat_sequentially(4, user.ask)

    response = await user.send_question(photoId=await user.upload_photo())

    assert get_error(response) == (402, "insufficient_credits")
    assert await user.get_balance() == 1


async def test_fifty_concurrent_questions_on_five_credits_accept_five(user):
    responses = await repeat_concurrently(50, user.send_question)

    assert count_statuses(responses) == {202: 5, 402: 45}


async def test_pro_credits_are_spent_before_free_credits(server):
    user = await server.create_user(pro_credits=1)

    await user.ask_with_photo()

    assert await user.get_credits() == {"pro": 0, "free": 4}


async def test_failure_returns_each_credit_to_its_own_balance(server):
    user = await server.create_user(pro_credits=1)
    await user.ask_with_photo()

    await server.fail_calls()

    assert await user.get_credits() == {"pro": 1, "free": 5}


async def test_failure_after_period_end_returns_only_free_credits(server, clock):
    user = await server.create_user(pro_credits=1)
    clock.shift(timedelta(days=30, seconds=-10))
    await user.ask_with_photo()
    clock.shift(20)

    await server.fail_calls()

    assert await user.get_credits() == {"pro": 0, "free": 5}
    assert await user.get_ledger() == [("signup", 5), ("pro_grant", 1), ("pro_expire", -1)]


async def test_failure_across_renewal_leaves_exactly_the_allowance(server, user):
    await user.verify(sign_period())
    await user.ask()
    await user.verify(sign_period(start_offset=0))

    await server.fail_calls()

    assert await user.get_credits() == {"pro": 100, "free": 5}


async def test_failure_after_revocation_returns_no_pro_credits(server, user):
    claims = create_claims()
    await user.verify(sign_claims(claims))
    await user.ask()
    await user.verify(sign_claims(claims, status="revoked"))

    await server.fail_calls()

    assert await user.get_credits() == {"pro": 0, "free": 5}


async def test_answer_across_renewal_is_paid_by_the_old_period(server, user):
    await user.verify(sign_period())
    await user.ask()
    await user.verify(sign_period(start_offset=0))

    await server.complete_calls()

    assert await user.get_credits() == {"pro": 100, "free": 5}


async def test_ended_period_cannot_pay_for_a_question(server, clock):
    user = await server.create_user(pro_credits=30)
    clock.shift(timedelta(days=31))

    await user.ask()

    assert await user.get_credits() == {"pro": 0, "free": 4}


@pytest.mark.parametrize("balance", ["free_credits", "pro_credits"])
async def test_database_rejects_a_negative_balance(database, user, balance):
    async def store_negative_balance():
        async with database.begin() as db:
            setattr(await lock_user(db, user.id), balance, -1)

    with pytest.raises(IntegrityError):
        await store_negative_balance()


async def test_database_rejects_a_second_charge_for_a_question(server, user):
    question_id = await user.ask()
    await server.complete_calls()
    entry = LedgerEntry(
        user_id=user.id, delta=-1, reason=LedgerReason.QUESTION, question_id=question_id
    )

    with pytest.raises(IntegrityError, match="uq_ledger_entry_question"):
        async with server.database.begin() as db:
            db.add(entry)
