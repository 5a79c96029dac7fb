import asyncio
from collections import Counter

WAIT_TIMEOUT_SECONDS = 30


async def repeat_concurrently(count, send):
    return await asyncio.gather(*(send() for _ in range(count)))


async def repeat_sequentially(count, send):
    return [await send() for _ in range(count)]


def count_statuses(responses):
    return dict(Counter(response.status_code for response in responses))


async def wait_until(check):
    """Return the first truthy result of the coroutine function `check`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (result := await check()):  # noqa: ASYNC110
            await asyncio.sleep(0.1)
    return result
