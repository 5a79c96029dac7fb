import pytest
from sqlalchemy import Engine, event

from benchmarks.data import seed_history
from tests.support.api_user import ApiUser
from tests.support.images import create_image
from tests.support.store import sign_period

REQUESTS = {
    "account": lambda user: user.send("GET", "/account"),
    "history": lambda user: user.send("GET", "/questions?limit=100"),
    "ledger": lambda user: user.send("GET", "/credits/ledger?limit=100"),
    "question": lambda user: user.send_question(),
    "photo": lambda user: user.send_photo(create_image()),
    "verification": lambda user: user.send_verification(
        sign_period(originalTransactionId=str(user.id))
    ),
    "account deletion": lambda user: user.send("DELETE", "/account"),
}


async def count_queries(server, send, row_count):
    login = await seed_history(server.database, row_count)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        (await send(ApiUser(server.client, login.session_token, login.user.id))).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("send", REQUESTS.values(), ids=REQUESTS)
async def test_query_count_does_not_grow_with_the_history(server, send):
    counts = [await count_queries(server, send, row_count) for row_count in (2, 60)]

    assert 0 < counts[0] == counts[1]
