from unittest.mock import AsyncMock, patch

import pytest

from app.accounts.deletion import finish_interrupted_deletions
from tests.support.api_user import get_error
from tests.support.queries import count_rows, dump_rows
from tests.support.server import EMAIL
from tests.support.store import sign_period

# The sign-up counter is keyed by the network address alone.
ANONYMOUS_ROWS = {"subscription_period": 1, "rate_counter": 1}


@pytest.fixture
async def user(server):
    """A user with a row in every table, and a pending question."""
    user = await server.sign_up()
    await user.verify(sign_period())
    await user.ask_with_photo()
    await server.complete_calls()
    await user.ask_with_photo()
    await user.upload_photo()
    await server.send_login(password="wrong")
    await server.send_reset_request()
    return user


@pytest.fixture
async def interrupted_deletion(server, user):
    with patch.object(server.context.photo_storage, "delete_files", AsyncMock(side_effect=OSError)):
        await user.send("DELETE", "/account")


async def test_deletion_removes_every_row_and_file(server, user):
    await user.delete_account()

    assert await count_rows(server.database) == ANONYMOUS_ROWS
    assert server.list_photo_files() == []


async def test_remaining_rows_do_not_identify_the_user(server, user):
    await user.delete_account()

    rows = await dump_rows(server.database)
    assert not any(value in rows for value in (user.id, EMAIL, "transaction-1"))


async def test_reply_after_deletion_leaves_nothing(server, user):
    await user.delete_account()

    await server.complete_calls()

    assert await count_rows(server.database) == ANONYMOUS_ROWS


async def test_deletion_ends_the_session(user):
    await user.delete_account()

    assert get_error(await user.send("GET", "/account")) == (401, "invalid_session")


async def test_deletion_keeps_other_users_data(server, user, other_user):
    photo_id = await other_user.upload_photo()
    question_id = await other_user.ask(photoId=photo_id)

    await user.delete_account()

    assert (await other_user.get_question(question_id))["status"] == "pending"
    assert server.list_photo_files() == [photo_id]


async def test_same_email_starts_again_with_five_credits(server, user):
    await user.delete_account()

    new_user = await server.sign_up()

    assert await new_user.get_ledger() == [("signup", 5)]


@pytest.mark.usefixtures("interrupted_deletion")
async def test_email_is_free_during_an_interrupted_deletion(server):
    assert (await server.send_signup()).status_code == 201


@pytest.mark.usefixtures("interrupted_deletion")
async def test_cleanup_finishes_an_interrupted_deletion(server):
    await finish_interrupted_deletions(server.context)

    assert await count_rows(server.database) == ANONYMOUS_ROWS
    assert server.list_photo_files() == []
