from uuid import uuid4

import pytest

from tests.support.api_user import get_error
from tests.support.concurrency import repeat_sequentially


def get_ids(page):
    return [question["id"] for question in page["items"]]


async def test_list_is_newest_first(user):
    question_ids = await repeat_sequentially(3, user.ask)

    assert get_ids(await user.get_json("/questions")) == question_ids[::-1]


async def test_list_item_equals_the_polled_question(server, user):
    question_id = await user.ask_with_photo()
    await server.complete_calls()

    page = await user.get_json("/questions")

    assert page["items"] == [await user.get_question(question_id)]


async def test_list_filters_by_topic(user):
    await user.ask(topic="car")
    plants_id = await user.ask(topic="plants")

    assert get_ids(await user.get_json("/questions", topic="plants")) == [plants_id]


async def test_list_omits_other_users(user, other_user):
    await other_user.ask()

    assert await user.get_json("/questions") == {"items": [], "nextCursor": None}


async def test_cursor_survives_deletion_of_its_row(user):
    oldest_id, middle_id, _ = await repeat_sequentially(3, user.ask)
    cursor = (await user.get_json("/questions", limit=2))["nextCursor"]

    await user.delete_question(middle_id)

    assert get_ids(await user.get_json("/questions", cursor=cursor)) == [oldest_id]


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 101}, {"cursor": "ñ"}, {"topic": "x"}])
async def test_invalid_page_query_is_rejected(user, params):
    response = await user.send("GET", "/questions", params=params)

    assert get_error(response) == (422, "invalid_request")


async def test_unknown_question_is_not_found(user):
    response = await user.send("GET", f"/questions/{uuid4()}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/retry")])
async def test_another_users_question_is_not_found(user, other_user, method, suffix):
    question_id = await other_user.ask()

    response = await user.send(method, f"/questions/{question_id}{suffix}")

    assert get_error(response) == (404, "not_found")
