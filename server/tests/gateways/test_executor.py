import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

from stallbook.gateways.executor import run_delivery


def test_blocked_delivery_leaves_the_default_executor_available():
    default_executor_ran = threading.Event()

    def wait_for_default_executor():
        assert default_executor_ran.wait(timeout=10)

    async def run_concurrently():
        asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(max_workers=1))
        await asyncio.gather(
            run_delivery(wait_for_default_executor), asyncio.to_thread(default_executor_ran.set)
        )

    asyncio.run(run_concurrently())
