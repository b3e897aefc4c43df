from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert, select

from stallbook.jobs.purge import purge_expired_credentials
from stallbook.models import refresh_tokens, sign_in_attempts, sign_in_codes


def get_past_time(minutes):
    return datetime.now(UTC) - timedelta(minutes=minutes)


@pytest.fixture
def is_row_purged(sync_engine, run_with_engine):
    def insert_and_purge(table, **values):
        with sync_engine.begin() as connection:
            connection.execute(insert(table).values(values))
        run_with_engine(purge_expired_credentials)
        with sync_engine.connect() as connection:
            return connection.execute(select(table).filter_by(**values)).first() is None

    return insert_and_purge


@pytest.mark.parametrize(("age_minutes", "expected"), [(50, False), (61, True)])
def test_code_is_purged_after_the_hourly_window(is_row_purged, age_minutes, expected):
    code = {"id": uuid4(), "contact": uuid4().hex, "client_address": "address", "code_hash": "hash"}

    assert is_row_purged(sign_in_codes, **code, created_at=get_past_time(age_minutes)) is expected


@pytest.mark.parametrize(("age_minutes", "expected"), [(10, False), (16, True)])
def test_failure_count_is_purged_after_the_cooldown(is_row_purged, age_minutes, expected):
    attempt = {"contact": uuid4().hex, "last_failed_at": get_past_time(age_minutes)}

    assert is_row_purged(sign_in_attempts, **attempt) is expected


@pytest.mark.parametrize(("minutes_since_expiry", "expected"), [(-10, False), (1, True)])
def test_refresh_token_is_purged_after_expiry(is_row_purged, api, minutes_since_expiry, expected):
    token = {"id": uuid4(), "user_id": UUID(api.user_id)}
    expires_at = get_past_time(minutes_since_expiry)

    assert is_row_purged(refresh_tokens, **token, expires_at=expires_at) is expected
