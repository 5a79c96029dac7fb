import pytest

from tests.support.api_user import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def stream_megabyte():
    for _ in range(1024):
        yield b" " * 1024


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", (404, "not_found")), ("PUT", "/account", (405, "method_not_allowed"))],
)
async def test_routing_error_is_typed(user, method, path, expected):
    assert get_error(await user.send(method, path)) == expected


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfd", b"[" * 60_000], ids=["cut", "bytes", "deep"]
)
async def test_malformed_json_is_typed(user, body):
    response = await user.send("POST", "/questions", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_validation_error_names_the_field_without_its_value(user):
    response = await user.send_question(topic="secret")

    assert response.json() == {"code": "invalid_request", "message": "body.topic: enum"}


async def test_declared_oversized_body_is_rejected(user):
    assert get_error(await user.send_question(text="a" * 70_000)) == (413, "payload_too_large")


async def test_streamed_oversized_body_is_rejected(user):
    response = await user.send(
        "POST", "/questions", content=stream_megabyte(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/account", "/questions", "/questions/invalid"])
async def test_response_forbids_caching(user, path):
    assert (await user.send("GET", path)).headers["Cache-Control"] == "no-store"


async def test_production_application_has_no_dev_route(user):
    response = await user.send("PUT", "/dev/model-outcome", json={"outcome": "error"})

    assert response.status_code == 404
