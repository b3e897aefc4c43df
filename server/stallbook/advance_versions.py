"""Run after a restore: makes every device's cursor so old that `/changes` demands a snapshot.

A restore rewinds versions, and devices may hold cursors far ahead of the backup. Adding a constant
is not enough, because a second restore of the same backup would issue the same versions again.
The new version is therefore the Unix time in microseconds, which grows faster than any business
writes and stays below JavaScript's largest safe integer until the year 2255.
"""

import time

from sqlalchemy import Connection, NullPool, create_engine, func, update

from stallbook.config import DatabaseSettings, load_settings_or_exit
from stallbook.database import build_driver_url
from stallbook.models import businesses

# Applies if the clock is behind a stored version. Far more than `/changes` can bridge.
MIN_VERSION_INCREMENT = 1_000_000


def advance_versions(connection: Connection) -> int:
    """Return the number of businesses that were advanced."""
    version = func.greatest(businesses.c.version + MIN_VERSION_INCREMENT, time.time_ns() // 1000)
    return connection.execute(update(businesses).values(version=version)).rowcount


def main() -> None:
    settings = load_settings_or_exit(DatabaseSettings)
    engine = create_engine(build_driver_url(settings.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        business_count = advance_versions(connection)
    print(f"Advanced the versions of {business_count} businesses.")


if __name__ == "__main__":
    main()
