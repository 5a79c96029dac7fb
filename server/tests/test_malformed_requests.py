"""Sends generated bodies, ids and cursors to every route in openapi.json."""

import json
import re
from base64 import urlsafe_b64encode
from urllib.parse import quote
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.settings import SERVER_DIRECTORY
from dev.factory import RAISED_RATE_LIMITS
from tests.support.api_user import QUESTION_TEXT
from tests.support.apple import NONCE, create_identity_token
from tests.support.images import create_image
from tests.support.server import EMAIL, PASSWORD
from tests.support.store import sign_period

PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
ROUTES = [(method.upper(), path) for path in PATHS for method in PATHS[path]]

VALID_FIELDS = {
    "email": EMAIL,
    "password": PASSWORD,
    "resetCode": "12345678",
    "identityToken": create_identity_token(),
    "nonce": NONCE,
    "authorizationCode": "code",
    "topic": "car",
    "text": QUESTION_TEXT,
    "photoId": None,
    "idempotencyKey": "key",
    "signedResult": sign_period(),
}
HARD_TEXTS = ["", "\x00" * 12, "\ud83c" * 12, "a\x00@example.com", "\ud83c@example.com", "e30.e30."]
EXTREME_TIMES = ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", "2027-01-01T00:00:00"]

json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text()
    | st.sampled_from(HARD_TEXTS),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
changed_fields = st.dictionaries(st.sampled_from(list(VALID_FIELDS)), json_values, max_size=4)
bodies = st.binary() | (json_values | changed_fields.map(VALID_FIELDS.__or__)).map(json.dumps)
cursors = st.text() | st.sampled_from(EXTREME_TIMES).map(
    lambda time: urlsafe_b64encode(json.dumps([time, str(uuid4())]).encode()).decode()
)
queries = st.fixed_dictionaries(
    {}, optional={"cursor": cursors, "limit": st.integers() | st.text(), "topic": st.text()}
)


@pytest.fixture
def server(create_server):
    return create_server(rate_limits=RAISED_RATE_LIMITS)


@pytest.mark.parametrize(("method", "path"), ROUTES)
@settings(max_examples=30)
@given(body=bodies, query=queries, resource_id=st.text(min_size=1) | st.uuids().map(str))
async def test_malformed_request_causes_no_server_error(
    user, method, path, body, query, resource_id
):
    url = re.sub(r"{\w+}", quote(resource_id, safe=""), path)

    response = await user.send(
        method, url, params=query, content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code < 500


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "POST"])
async def test_hard_text_in_any_field_causes_no_server_error(user, path):
    contents = [
        json.dumps({**VALID_FIELDS, name: text}) for name in VALID_FIELDS for text in HARD_TEXTS
    ]

    responses = [
        await user.send("POST", path, content=content, headers={"Content-Type": "application/json"})
        for content in contents
    ]

    assert max(response.status_code for response in responses) < 500


@pytest.mark.filterwarnings("ignore")
@settings(max_examples=60)
@given(offset=st.integers(0, 700), patch=st.binary(min_size=1, max_size=8))
async def test_corrupted_jpeg_causes_no_server_error(user, offset, patch):
    data = create_image()

    response = await user.send_photo(data[:offset] + patch + data[offset + len(patch) :])

    assert response.status_code in (201, 422)
