"""The senders' own threads, so that a slow provider cannot occupy asyncio's default executor."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

delivery_executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="code-delivery")


async def run_delivery(send: Callable[[], None]) -> None:
    await asyncio.get_running_loop().run_in_executor(delivery_executor, send)
