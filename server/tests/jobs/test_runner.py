import asyncio

import psycopg
import pytest

from stallbook.database import create_database_engine
from stallbook.jobs.purge import purge_expired_credentials
from stallbook.jobs.reconcile import reconcile_balances
from stallbook.jobs.runner import JobRunner
from stallbook.jobs.schedule import schedule_jobs
from tests.database_proxy import DatabaseProxy
from tests.servers import TIMEOUT_SECONDS, serve_in_thread, wait_until

pytestmark = pytest.mark.anyio


@pytest.fixture
def proxy(empty_database_url):
    with serve_in_thread(DatabaseProxy(empty_database_url)) as database_proxy:
        yield database_proxy


@pytest.fixture
async def runners(proxy):
    engine = create_database_engine(proxy.database_url)
    job_runners = [JobRunner(engine, proxy.database_url) for _ in range(2)]
    yield job_runners
    for runner in job_runners:
        await runner.release_lock()


async def try_job(runner):
    """Return whether `runner` ran the job."""
    has_run = asyncio.Event()

    async def record_run(_engine):
        has_run.set()

    await runner.run_job(record_run)
    return has_run.is_set()


def wait_until_unlocked(database_url):
    """PostgreSQL releases a session's locks shortly after the client disconnects."""
    query = (
        "SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database"
        " WHERE locktype = 'advisory' AND datname = current_database()"
    )
    with psycopg.connect(database_url, autocommit=True) as connection:
        wait_until(lambda: connection.execute(query).rowcount == 0)


async def test_only_the_first_runner_runs_jobs(runners):
    assert [await try_job(runner) for runner in runners * 2] == [True, False, True, False]


async def test_second_runner_takes_over_when_the_first_stops(runners, empty_database_url):
    await try_job(runners[0])

    await runners[0].release_lock()
    wait_until_unlocked(empty_database_url)

    assert await try_job(runners[1])


async def test_runner_reconnects_after_an_outage(runners, proxy, empty_database_url):
    await try_job(runners[0])

    proxy.start_outage()
    wait_until_unlocked(empty_database_url)
    proxy.end_outage()

    assert await try_job(runners[0])


async def test_both_jobs_are_due_within_a_day(advance_clock):
    due_jobs = asyncio.Queue()

    class RecordingRunner:
        async def run_job(self, job):
            due_jobs.put_nowait(job)

        async def release_lock(self):
            pass

    async with schedule_jobs(RecordingRunner()) as scheduler, asyncio.timeout(TIMEOUT_SECONDS):
        advance_clock(days=1)
        scheduler.wakeup()
        jobs = {await due_jobs.get(), await due_jobs.get()}

    assert jobs == {purge_expired_credentials, reconcile_balances}
