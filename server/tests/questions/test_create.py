import json

import pytest

from tests.support.api_user import QUESTION_TEXT, get_error
from tests.support.replies import EXTRAS, create_answer, create_reply


async def test_accepted_question_is_pending(user):
    response = await user.send_question()

    assert response.status_code == 202
    assert response.json() == {
        "id": response.json()["id"],
        "createdAt": response.json()["createdAt"],
        "topic": "car",
        "text": QUESTION_TEXT,
        "photoId": None,
        "cost": 1,
        "status": "pending",
        "errorCode": None,
        "hazard": None,
        "answeredAt": None,
        "answer": None,
    }


@pytest.mark.parametrize("topic", EXTRAS)
async def test_answered_question_returns_the_answer_of_its_topic(server, user, topic):
    question_id = await user.ask(topic=topic)

    await server.complete_calls(create_reply(topic, priceRangeEUR=None))

    question = await user.get_question(question_id)
    assert question["status"] == "answered"
    assert question["answer"] == create_answer(topic, priceRangeEUR=None, questionId=question_id)


@pytest.mark.parametrize(
    "text", ["a" * 10, "🌿" * 2000, "'; DROP TABLE question; --", "<b>Hola</b>\r\n¿qué tal?"]
)
async def test_valid_text_is_stored_unchanged(user, text):
    question = await user.get_question(await user.ask(text=text))

    assert question["text"] == text


async def test_text_is_trimmed(user):
    response = await user.send_question(text=f" \n{QUESTION_TEXT}\u00a0 ")

    assert response.json()["text"] == QUESTION_TEXT


@pytest.mark.parametrize(
    "text",
    ["a" * 9, "  corto     ", "🌿" * 9, "a" * 2001, "con un \x00 dentro", "suelto \ud83c ya"],
    ids=["short", "padded", "emoji", "long", "nul", "surrogate"],
)
async def test_invalid_text_is_rejected(user, text):
    body = json.dumps({"topic": "car", "text": text, "idempotencyKey": "key"})

    response = await user.send(
        "POST", "/questions", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


async def test_keyword_hazard_is_set_while_pending(user):
    response = await user.send_question(text="huele a quemado al frenar")

    assert response.json()["hazard"] == "brakes"


async def test_keyword_hazard_survives_a_failure(server, user):
    question_id = await user.ask(text="huele a quemado al frenar")

    await server.fail_calls()

    assert (await user.get_question(question_id))["hazard"] == "brakes"


async def test_keyword_hazard_overrides_a_harmless_answer(server, user):
    question_id = await user.ask(text="huele a quemado al frenar")

    await server.complete_calls(create_reply(severity="low", safetyFlag=False))

    answer = (await user.get_question(question_id))["answer"]
    assert (answer["safetyFlag"], answer["severity"]) == (True, "high")


async def test_model_hazard_is_stored_without_an_answer(server, user):
    question_id = await user.ask()

    await server.complete_calls(json.dumps({"hazard": "gas", "answer": None}))

    assert (await user.get_question(question_id))["hazard"] == "gas"
