from datetime import timedelta

import pytest

from app.auth.cleanup import delete_expired_secrets
from app.rate_limits.cleanup import delete_expired_counters
from app.subscriptions.cleanup import delete_ended_periods
from tests.support.queries import count_rows
from tests.support.store import sign_period


@pytest.mark.parametrize(
    ("job", "table"),
    [
        (delete_expired_secrets, "user_session"),
        (delete_expired_secrets, "password_reset"),
        (delete_expired_counters, "rate_counter"),
        (delete_ended_periods, "subscription_period"),
    ],
)
@pytest.mark.parametrize(("days", "is_kept"), [(0, True), (91, False)])
async def test_job_deletes_rows_only_after_they_expire(server, clock, job, table, days, is_kept):
    user = await server.sign_up()
    await user.verify(sign_period())
    await server.send_reset_request()
    clock.shift(timedelta(days=days))

    await job(server.context)

    assert (table in await count_rows(server.database)) is is_kept
