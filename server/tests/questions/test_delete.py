import pytest

from tests.support.queries import count_rows


async def leave_pending(server):
    return None


@pytest.mark.parametrize(
    "settle",
    [leave_pending, lambda server: server.complete_calls(), lambda server: server.fail_calls()],
    ids=["pending", "answered", "failed"],
)
async def test_deletion_removes_the_question_and_its_photo(server, user, settle):
    question_id = await user.ask_with_photo()
    await settle(server)

    await user.delete_question(question_id)

    assert {"question", "photo"}.isdisjoint(await count_rows(server.database))
    assert server.list_photo_files() == []


async def test_deleting_a_pending_question_releases_its_credits(user):
    await user.delete_question(await user.ask())

    assert await user.get_balance() == 5


async def test_deleting_an_answered_question_keeps_its_charge_without_the_id(server, user):
    question_id = await user.ask()
    await server.complete_calls()

    await user.delete_question(question_id)

    entry = (await user.get_json("/credits/ledger"))["items"][0]
    assert (entry["delta"], entry["questionId"]) == (-1, None)


async def test_reply_after_deletion_recreates_nothing(server, user):
    await user.delete_question(await user.ask())

    await server.complete_calls()

    assert "question" not in await count_rows(server.database)
    assert await user.get_ledger() == [("signup", 5)]
