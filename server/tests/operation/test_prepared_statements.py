import asyncio
from uuid import UUID

from sqlalchemy import text

from stallbook.database import create_database_engine
from stallbook.transactions import Caller, read_business

# psycopg prepares a statement after its fifth execution.
READ_COUNT = 10


async def count_prepared_statements_after_reads(database_url, api):
    engine = create_database_engine(database_url)
    caller = Caller(engine, UUID(api.business_id), UUID(api.user_id))
    for _ in range(READ_COUNT):
        async with read_business(caller) as read:
            count = await read.connection.scalar(
                text("SELECT count(*) FROM pg_prepared_statements")
            )
    await engine.dispose()
    return count


def test_reads_keep_the_prepared_statements_of_their_connection(database_url, api):
    assert asyncio.run(count_prepared_statements_after_reads(database_url, api)) > 0
