"""Runs CPU-bound work off the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

ResultT = TypeVar("ResultT")

# One thread, because each password hash or decoded photo takes about 20 MB.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="cpu")


async def run_cpu_bound(function: Callable[[], ResultT]) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(_executor, function)
