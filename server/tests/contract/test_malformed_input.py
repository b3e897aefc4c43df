"""Replaces one value of a valid request at a time, for every field of every route."""

import copy
import json

import pytest

from stallbook.ledger.limits import MAX_AMOUNT
from tests.contract.operations import (
    OPERATIONS,
    RequestBuilder,
    build_valid_request,
    omit_mode_fields,
    send_request,
)

MALFORMED_VALUES = {
    "null": None,
    "boolean": True,
    "empty array": [],
    "object with a lone surrogate as key": {"\ud800": 1},
    "deep nesting": json.loads("[" * 500 + "]" * 500),
    "zero": 0,
    "negative number": -1,
    "fraction": 0.5,
    "largest amount": MAX_AMOUNT,
    "beyond BIGINT": 2**63,
    "infinity": float("inf"),
    "empty text": "",
    "NUL": "a\x00",
    "lone surrogate": "a\ud800",
    "non-ASCII digits": "²٣",
    "30 digits": "9" * 30,
    "5,000 digits": "9" * 5_000,
    "unknown id": "00000000-0000-0000-0000-000000000000",
    "earliest date": "0001-01-01",
    "latest date": "9999-12-31",
    "earliest instant": "0001-01-01T00:00:00+23:59",
    "latest instant": "9999-12-31T23:59:59-23:59",
}

MULTIPART_TYPE = "multipart/form-data; boundary=b"
MALFORMED_BODIES = {
    "truncated JSON": ("application/json", b'{"clientId": '),
    "invalid UTF-8": ("application/json", b'{"name": "\xff"}'),
    "100,000 levels": ("application/json", b"[" * 100_000 + b"]" * 100_000),
    "100,000 digits": ("application/json", b"9" * 100_000),
    "binary data": ("application/octet-stream", b"\xff\x00"),
    "no multipart boundary": (MULTIPART_TYPE, b"\xff\x00"),
    "text instead of a file": (
        MULTIPART_TYPE,
        b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--\r\n',
    ),
}


def list_locations(value, location):
    """Return the key path of `value` and of everything in it."""
    locations = [location]
    if isinstance(value, list):
        locations += list_locations(value[0], (*location, 0))
    if isinstance(value, dict):
        for key, child in value.items():
            locations += list_locations(child, (*location, key))
    return locations


def list_request_locations(request):
    locations = [(part, name) for part in ("path", "query", "header") for name in request[part]]
    return locations + (list_locations(request["body"], ("body",)) if "body" in request else [])


def replace_value(request, location, value):
    changed_request = omit_mode_fields(copy.deepcopy(request), kept_keys=location)
    parent = changed_request
    for key in location[:-1]:
        parent = parent[key]
    parent[location[-1]] = value
    return changed_request


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.parameters or operation.body_content],
    ids=str,
)
def test_malformed_value_causes_no_server_error(http_client, api, operation):
    request = RequestBuilder(api, operation).build_request()
    failures = []

    for location in list_request_locations(request):
        for description, value in MALFORMED_VALUES.items():
            malformed_request = replace_value(request, location, value)
            response = send_request(http_client, operation, malformed_request, api.access_token)
            if response.is_server_error:
                failures.append((location, description))
            if response.is_success and operation.method != "get":
                # With the same ids, the next request would be answered as a repeat.
                request = RequestBuilder(api, operation).build_request()

    assert failures == []
    assert api.get("/changes", since=0).is_success, "an accepted value cannot be read back"


@pytest.mark.parametrize(
    "operation", [operation for operation in OPERATIONS if operation.body_content], ids=str
)
def test_malformed_body_fails_validation(http_client, api, operation):
    request = build_valid_request(api, operation)
    statuses = {}

    for description, (content_type, body) in MALFORMED_BODIES.items():
        malformed_request = request | {"content_type": content_type, "body": body}
        response = send_request(http_client, operation, malformed_request, api.access_token)
        statuses[description] = response.status_code

    assert statuses == dict.fromkeys(MALFORMED_BODIES, 422)
