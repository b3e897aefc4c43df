from unittest.mock import DEFAULT, Mock

import pytest

from stallbook.auth import codes
from tests.api_client import get_refusal


@pytest.fixture
def hasher(monkeypatch):
    spy = Mock(wraps=codes.pbkdf2_sha256)
    monkeypatch.setattr(codes, "pbkdf2_sha256", spy)
    return spy


def test_rate_limited_request_calculates_no_hash(auth, hasher):
    auth.obtain_code()

    assert auth.request_code().status_code == 429

    assert hasher.hash.call_count == 1


def test_hashing_holds_no_connection(auth, hasher):
    connection_counts = []

    def record_connection_count(_code):
        connection_counts.append(auth.http_client.app.state.engine.pool.checkedout())
        return DEFAULT

    hasher.hash.side_effect = record_connection_count

    auth.obtain_code()

    assert connection_counts == [0]


def test_code_without_a_stored_hash_is_invalid(auth, hasher):
    hasher.hash.side_effect = RuntimeError
    auth.request_code()
    [code] = hasher.hash.call_args.args

    assert get_refusal(auth.verify_code(code)) == (400, "invalid_code")
