from uuid import UUID

import pytest
from sqlalchemy import update

from stallbook.advance_versions import advance_versions
from stallbook.models import businesses
from tests.api_client import get_refusal
from tests.servers import run_module

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1


@pytest.fixture
def restore_backup(api, sync_engine):
    """Return a function that rewinds the business to version 1 and then advances it."""

    def restore():
        is_business = businesses.c.id == UUID(api.business_id)
        with sync_engine.begin() as connection:
            connection.execute(update(businesses).where(is_business).values(version=1))
            advance_versions(connection)

    return restore


@pytest.mark.parametrize("cursor", [1, 1_000_001, 10**12])
def test_cursor_from_before_the_restore_requires_a_snapshot(api, restore_backup, cursor):
    restore_backup()

    assert get_refusal(api.get("/changes", since=cursor)) == (409, "snapshot_required")


def test_cursor_from_an_earlier_restore_requires_a_snapshot(api, restore_backup, advance_clock):
    restore_backup()
    cursor = api.get_snapshot()["cursor"]
    advance_clock(seconds=1)

    restore_backup()

    assert get_refusal(api.get("/changes", since=cursor)) == (409, "snapshot_required")


def test_changes_resume_from_the_new_snapshot(api, restore_backup):
    restore_backup()
    cursor = api.get_snapshot()["cursor"]

    buyer = api.create_buyer()

    assert api.get_changes(cursor)["buyers"] == [buyer]


def test_command_sets_a_version_that_javascript_can_hold(api, database_url):
    run_module(["stallbook.advance_versions"], {"DATABASE_URL": database_url})

    assert 10**15 < api.get_snapshot()["cursor"] < MAX_SAFE_JAVASCRIPT_INTEGER
