from tests.support.concurrency import repeat_sequentially


async def test_ledger_reports_credits_reserved_by_pending_questions(user):
    await user.ask()
    await user.ask_with_photo()

    page = await user.get_json("/credits/ledger")

    assert page["reservedCredits"] == 3


async def test_ledger_cursor_continues_with_older_entries(server, user):
    await repeat_sequentially(2, user.ask)
    await server.complete_calls()
    first_page = await user.get_json("/credits/ledger", limit=2)

    last_page = await user.get_json("/credits/ledger", limit=2, cursor=first_page["nextCursor"])

    assert [entry["reason"] for entry in last_page["items"]] == ["signup"]
    assert last_page["nextCursor"] is None


async def test_ledger_omits_other_users(server, user, other_user):
    await other_user.ask()
    await server.complete_calls()

    assert await user.get_ledger() == [("signup", 5)]
