import json
from base64 import b64encode
from unittest.mock import Mock

import httpx2
import pytest

from app.answers.chat_completions import ChatCompletionsModel
from app.settings import ModelSettings
from dev.chat_mock import create_completion
from tests.support.api_user import QUESTION_TEXT
from tests.support.replies import create_reply


def create_response(content, **options):
    return httpx2.Response(200, json=create_completion(content, **options))


@pytest.fixture
def endpoint():
    return Mock(side_effect=[create_response(create_reply())])


@pytest.fixture
def server(create_server, endpoint):
    settings = ModelSettings(_env_file=None, base_url="http://127.0.0.1/v1", name="vision")
    http_client = httpx2.AsyncClient(transport=httpx2.MockTransport(endpoint))
    return create_server(model=ChatCompletionsModel(settings, http_client))


@pytest.fixture
def capture_request(server, user, endpoint):
    async def capture(**fields):
        await user.ask(**fields)
        await server.complete_calls()
        return json.loads(endpoint.call_args.args[0].content)

    return capture


FAILURES = {
    "invalid JSON": (create_response("Claro, aquí tienes"), "bad_output"),
    "no content": (create_response(None), "bad_output"),
    "schema violation": (create_response(create_reply(severity="grave")), "bad_output"),
    "truncation": (create_response(create_reply(), finish_reason="length"), "bad_output"),
    "HTTP 429": (httpx2.Response(429), "model_error"),
    "HTTP 500": (httpx2.Response(500), "model_error"),
    "connection error": (httpx2.ConnectError("refused"), "model_error"),
    "HTML page": (httpx2.Response(200, html="<p>Proxy</p>"), "model_error"),
    "no choices": (httpx2.Response(200, json={"choices": []}), "model_error"),
    "refusal": (create_response(None, refusal="No puedo"), "model_error"),
    "content filter": (create_response("", finish_reason="content_filter"), "model_error"),
    "abort": (create_response(create_reply(), finish_reason="abort"), "model_error"),
    "null answer": (create_response('{"hazard": null, "answer": null}'), "unanswerable"),
}


@pytest.mark.parametrize(("result", "expected_code"), FAILURES.values(), ids=FAILURES)
async def test_unusable_reply_fails_the_question_without_a_charge(
    server, user, endpoint, result, expected_code
):
    endpoint.side_effect = [result]
    question_id = await user.ask()

    await server.complete_calls()

    assert (await user.get_question(question_id))["errorCode"] == expected_code
    assert await user.get_balance() == 5


async def test_http_error_is_not_retried(endpoint, capture_request):
    endpoint.side_effect = [httpx2.Response(503), create_response(create_reply())]

    await capture_request()

    assert endpoint.call_count == 1


async def test_request_disables_storage(capture_request):
    assert (await capture_request())["store"] is False


async def test_request_asks_for_strict_json(capture_request):
    assert (await capture_request())["response_format"]["json_schema"]["strict"] is True


async def test_question_text_is_only_in_the_user_message(capture_request):
    system_message, user_message = (await capture_request())["messages"]

    assert user_message == {"role": "user", "content": [{"type": "text", "text": QUESTION_TEXT}]}
    assert QUESTION_TEXT not in system_message["content"]


async def test_request_holds_no_user_id(user, capture_request):
    assert str(user.id) not in json.dumps(await capture_request())


async def test_photo_is_sent_as_an_image_part(user, capture_request):
    photo_id = await user.upload_photo()
    stored_photo = (await user.send("GET", f"/photos/{photo_id}")).content

    body = await capture_request(photoId=photo_id)

    assert body["messages"][1]["content"][1] == {
        "type": "image_url",
        "image_url": {"url": f"data:image/jpeg;base64,{b64encode(stored_photo).decode()}"},
    }
