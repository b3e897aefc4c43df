import asyncio
import json
import logging

import httpx2
import pytest

from stallbook.middleware.body_limit import MAX_JSON_BYTES, MAX_UPLOAD_BYTES
from tests.api_client import get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


def build_padded_body(byte_count):
    return json.dumps({"refreshToken": "not-a-token"}).ljust(byte_count).encode()


def post_json_text(http_client, content):
    return http_client.post("/auth/sign-out", content=content, headers=JSON_HEADERS)


@pytest.fixture
def failing_client(create_http_client):
    http_client = create_http_client()

    @http_client.app.get("/failure")
    async def raise_error(value: str = ""):
        raise ValueError(value)

    return http_client


@pytest.fixture
def server_log(caplog):
    caplog.set_level(logging.INFO, "stallbook")
    return caplog


def test_body_at_the_limit_is_accepted(http_client):
    assert post_json_text(http_client, build_padded_body(MAX_JSON_BYTES)).status_code == 204


def test_body_over_the_limit_is_refused(http_client):
    response = post_json_text(http_client, build_padded_body(MAX_JSON_BYTES + 1))

    assert get_refusal(response) == (413, "payload_too_large")


def test_endless_body_without_content_length_is_refused(http_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    transport = httpx2.ASGITransport(http_client.app)
    streaming_client = httpx2.AsyncClient(transport=transport, base_url="http://testserver")

    response = asyncio.run(post_json_text(streaming_client, generate_chunks()))

    assert get_refusal(response) == (413, "payload_too_large")


def test_five_megabyte_upload_reaches_the_import_route(http_client):
    files = {"file": ("buyers.csv", b" " * 5 * 1024 * 1024)}

    response = http_client.post("/buyer-imports", files=files)

    assert get_refusal(response) == (401, "invalid_token")


def test_upload_over_the_import_limit_is_refused(http_client):
    files = {"file": ("buyers.csv", b" " * MAX_UPLOAD_BYTES)}

    response = http_client.post("/buyer-imports", files=files)

    assert get_refusal(response) == (413, "payload_too_large")


def test_deeply_nested_json_fails_validation(http_client):
    response = post_json_text(http_client, "[" * 100_000 + "]" * 100_000)

    assert get_refusal(response) == (422, "validation_failed")


def test_unknown_path_gets_a_typed_error(http_client):
    assert get_refusal(http_client.get("/unknown")) == (404, "not_found")


def test_large_response_is_compressed(http_client):
    assert http_client.get("/openapi.json").headers["Content-Encoding"] == "gzip"


def test_small_response_is_not_compressed(http_client):
    assert "Content-Encoding" not in http_client.get("/health").headers


def test_each_response_has_its_own_request_id(http_client):
    request_ids = {http_client.get("/health").headers["X-Request-Id"] for _ in range(3)}

    assert len(request_ids) == 3


def test_response_forbids_caching(api):
    assert api.get("/snapshot").headers["Cache-Control"] == "no-store"


def test_request_is_logged_once_without_query_token_or_body(api, server_log):
    api.post("/push-tokens?contact=13800138000", {"token": "device-token"})

    [line] = server_log.messages
    assert line.split()[:-1] == ["POST", "/push-tokens", "204"]


def test_line_break_in_a_path_is_logged_quoted(http_client, server_log):
    http_client.get("/first%0Asecond")

    assert "GET /first%0Asecond 404" in server_log.text


def test_unexpected_exception_gets_a_typed_error(failing_client):
    response = failing_client.get("/failure")

    assert get_refusal(response) == (500, "internal_error")
    assert response.json()["details"] == {"requestId": response.headers["X-Request-Id"]}


def test_unexpected_exception_is_logged_without_its_message(failing_client, server_log):
    failing_client.get("/failure", params={"value": "13800138000"})

    assert "in raise_error" in server_log.text
    assert "13800138000" not in server_log.text
