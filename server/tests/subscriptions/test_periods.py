import asyncio
from datetime import timedelta

import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import count_statuses, repeat_concurrently, repeat_sequentially
from tests.support.queries import select_values
from tests.support.store import DAY, create_claims, sign_claims, sign_period

ALLOWANCE = 32


@pytest.fixture
def server(create_server):
    return create_server(settings={"pro_monthly_allowance": ALLOWANCE})


@pytest.fixture
def claims():
    return create_claims()


@pytest.fixture
async def subscriber(server, claims):
    """A Pro user with 30 credits left."""
    user = await server.create_user()
    await user.verify(sign_claims(claims))
    await user.ask_with_photo()
    await server.complete_calls()
    return user


async def test_purchase_grants_the_allowance(user):
    account = (await user.send_verification(sign_period())).json()

    assert (account["plan"], account["proCredits"], account["freeCredits"]) == ("pro", ALLOWANCE, 5)


async def test_ten_concurrent_verifications_grant_once(user, claims):
    await repeat_concurrently(10, lambda: user.verify(sign_claims(claims)))

    assert await user.get_ledger() == [("signup", 5), ("pro_grant", ALLOWANCE)]


async def test_three_restores_keep_the_remaining_credits(subscriber, claims):
    await repeat_sequentially(3, lambda: subscriber.verify(sign_claims(claims)))

    assert await subscriber.get_credits() == {"pro": 30, "free": 5}


async def test_renewal_does_not_roll_credits_over(subscriber):
    await subscriber.verify(sign_period(start_offset=0))

    assert await subscriber.get_credits() == {"pro": ALLOWANCE, "free": 5}
    assert (await subscriber.get_ledger())[-2:] == [("pro_expire", -30), ("pro_grant", ALLOWANCE)]


@pytest.mark.parametrize(
    ("start_offset", "expected_credits"), [(-31 * DAY, 0), (4 * 60, ALLOWANCE), (6 * 60, 0)]
)
async def test_only_a_current_period_grants(user, start_offset, expected_credits):
    await user.verify(sign_period(start_offset))

    assert (await user.get_credits())["pro"] == expected_credits


@pytest.mark.parametrize("transaction_id", ["transaction-1", "transaction-2"])
async def test_older_period_grants_nothing(subscriber, transaction_id):
    await subscriber.verify(sign_period(-2 * DAY, originalTransactionId=transaction_id))

    assert (await subscriber.get_credits())["pro"] == 30


async def test_ended_period_expires_only_pro_credits(subscriber, clock):
    clock.shift(timedelta(days=30))

    assert await subscriber.get_credits() == {"pro": 0, "free": 5}


async def test_ended_period_keeps_its_end_date(subscriber, clock):
    before = await subscriber.get_json("/account")
    clock.shift(timedelta(days=30))

    after = await subscriber.get_json("/account")

    assert (after["plan"], after["proPeriodEnd"]) == ("free", before["proPeriodEnd"])


async def test_reading_the_ledger_expires_an_ended_period(database, subscriber, clock):
    clock.shift(timedelta(days=30))

    assert (await subscriber.get_ledger())[-1] == ("pro_expire", -30)
    assert await select_values(database, "SELECT status FROM subscription") == ["expired"]


async def test_revocation_expires_the_pro_credits(subscriber, claims):
    await subscriber.verify(sign_claims(claims, status="revoked"))

    assert await subscriber.get_credits() == {"pro": 0, "free": 5}


async def test_revoked_period_cannot_be_granted(user, claims):
    await user.verify(sign_claims(claims, status="revoked"))

    await user.verify(sign_claims(claims))

    assert (await user.get_json("/account"))["plan"] == "free"


async def test_revocation_of_an_earlier_period_keeps_the_current_one(subscriber, claims):
    await subscriber.verify(sign_period(start_offset=0))

    await subscriber.verify(sign_claims(claims, status="revoked"))

    assert (await subscriber.get_credits())["pro"] == ALLOWANCE


@pytest.mark.usefixtures("subscriber")
async def test_second_account_is_rejected(user, claims):
    response = await user.send_verification(sign_claims(claims))

    assert get_error(response) == (409, "subscription_in_use")


async def test_one_of_two_concurrent_accounts_is_rejected(user, other_user, claims):
    responses = await asyncio.gather(
        user.send_verification(sign_claims(claims)),
        other_user.send_verification(sign_claims(claims)),
    )

    assert count_statuses(responses) == {200: 1, 409: 1}


async def test_new_account_restores_only_the_unused_credits(subscriber, user, claims):
    await subscriber.delete_account()

    await repeat_sequentially(2, lambda: user.verify(sign_claims(claims)))

    assert await user.get_ledger() == [("signup", 5), ("pro_grant", 30)]


async def test_credits_reserved_at_deletion_count_as_unused(subscriber, user, claims):
    await subscriber.ask()
    await subscriber.delete_account()

    await user.verify(sign_claims(claims))

    assert (await user.get_credits())["pro"] == 30


async def test_new_account_cannot_claim_a_superseded_period(subscriber, user):
    await subscriber.delete_account()

    await user.verify(sign_period(-2 * DAY))

    assert (await user.get_credits())["pro"] == 0
