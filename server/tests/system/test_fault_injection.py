"""Mixed traffic on two workers, while they are killed and their connections are dropped."""

import asyncio
import random
from collections import Counter
from contextlib import suppress
from datetime import timedelta

import httpx2
import time_machine

from app.clock import get_current_time
from app.jobs import INTERVAL_SECONDS
from dev.seeding import seed_user
from tests.support.api_user import ApiUser
from tests.support.concurrency import wait_until
from tests.support.outages import drop_connections
from tests.support.queries import assert_ledger_invariant, select_values
from tests.support.store import DAY, sign_period

USER_COUNT = 50
QUESTIONS_PER_USER = 21
MARKERS = ["", "", "[delay=0.5]", "[delay=1.5]", "[delay=9]", "[error]", "[invalid]"]


class FailoverClient:
    """Repeats a request on a random worker until it gets a response other than 503."""

    def __init__(self, http_client, workers):
        self.status_counts = Counter()
        self._http_client = http_client
        self._workers = workers
        self._random = random.Random(0)

    async def request(self, method, path, **options):
        async def send_once():
            url = self._random.choice(self._workers).url + path
            with suppress(httpx2.TransportError):
                response = await self._http_client.request(method, url, **options)
                self.status_counts[response.status_code] += 1
                return response.status_code != 503 and response

        return await wait_until(send_once)


async def simulate_user(user, seed):
    """Return the ids of the questions that the user asked."""
    generator = random.Random(seed)
    question_ids = []
    for index in range(QUESTIONS_PER_USER):
        photo_id = await user.upload_photo() if generator.random() < 0.15 else None
        text = f"Suena un chirrido {generator.choice(MARKERS)}"
        question_ids.append(await user.ask(text=text, photoId=photo_id))
        if generator.random() < 0.3:
            await user.send_retry(generator.choice(question_ids))
        if generator.random() < 0.15:
            await user.send("DELETE", f"/questions/{generator.choice(question_ids)}")
        if generator.random() < 0.1:
            await user.verify(sign_period(index - DAY, originalTransactionId=str(seed)))
    if generator.random() < 0.2:
        await user.send("DELETE", "/account")
    return question_ids


async def inject_faults(traffic, workers, database_url):
    """Return the number of rounds, each of which drops the connections and kills a worker."""
    round_count = 0
    while not traffic.done():
        await asyncio.sleep(1)
        await drop_connections(database_url)
        await asyncio.to_thread(workers[round_count % len(workers)].restart)
        round_count += 1
    return round_count


async def run_hourly_jobs(context):
    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        for job in INTERVAL_SECONDS:
            await job(context)


async def test_faults_cause_no_wrong_charge_or_leftover(
    database, database_url, start_worker, server
):
    workers = [start_worker(), start_worker()]
    logins = [await seed_user(database, pro_credits=100) for _ in range(USER_COUNT)]

    async with httpx2.AsyncClient(trust_env=False, timeout=30) as http_client:
        client = FailoverClient(http_client, workers)
        users = [ApiUser(client, login.session_token, login.user.id) for login in logins]
        traffic = asyncio.gather(*(simulate_user(user, seed) for seed, user in enumerate(users)))
        round_count = await inject_faults(traffic, workers, database_url)
        question_ids = set().union(*await traffic)

    async def is_nothing_pending():
        return "pending" not in await select_values(
            database, "SELECT DISTINCT status FROM question"
        )

    await wait_until(is_nothing_pending)
    await run_hourly_jobs(server.context)

    assert len(question_ids) >= 1000
    assert round_count >= 1
    assert 500 not in client.status_counts
    await assert_ledger_invariant(database)
    assert await select_values(database, "SELECT id FROM app_user WHERE deleted") == []
    attached_ids = await select_values(
        database, "SELECT photo_id::text FROM question WHERE photo_id IS NOT NULL"
    )
    assert set(await select_values(database, "SELECT id::text FROM photo")) == set(attached_ids)
    assert server.list_photo_files() == sorted(attached_ids)
