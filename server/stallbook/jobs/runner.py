"""Elects the one process that runs background jobs."""

import asyncio
from collections.abc import Awaitable, Callable

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.database import UNAVAILABLE_ERRORS, AdvisoryLock, create_unpooled_engine

APPLICATION_NAME = "stallbook-jobs"
TRY_LOCK = select(func.pg_try_advisory_lock(AdvisoryLock.JOB_RUNNER.value, 0))

Job = Callable[[AsyncEngine], Awaitable[None]]


class JobRunner:
    """Runs a job only if this process holds the advisory lock, or can take it.

    The lock is kept between jobs. Otherwise a process whose clock is slightly behind would find it
    free and repeat a short job. PostgreSQL releases it when its holder disconnects.
    """

    def __init__(self, engine: AsyncEngine, database_url: str) -> None:
        self._engine = engine
        self._lock_engine = create_unpooled_engine(database_url, APPLICATION_NAME)
        self._lock_connection: AsyncConnection | None = None
        self._connection_mutex = asyncio.Lock()

    async def run_job(self, job: Job) -> None:
        async with self._connection_mutex:
            try:
                is_elected = await self._try_lock()
            except UNAVAILABLE_ERRORS:
                # The connection was lost since the previous job.
                await self.release_lock()
                is_elected = await self._try_lock()
        if is_elected:
            await job(self._engine)

    async def release_lock(self) -> None:
        if self._lock_connection is not None:
            await self._lock_connection.close()
            self._lock_connection = None

    async def _try_lock(self) -> bool:
        if self._lock_connection is None:
            self._lock_connection = await self._lock_engine.connect()
        return bool(await self._lock_connection.scalar(TRY_LOCK))
