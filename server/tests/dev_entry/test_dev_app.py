import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app


@pytest.fixture
def dev_client(database_url):
    with TestClient(create_dev_app(database_url), client=("dev-panel", 0)) as client:
        yield client


def request_code(client, contact):
    return client.post("/auth/request-code", json={"contact": contact})


def test_logins_are_listed(dev_client):
    assert dev_client.get("/dev/test-logins").json() == [
        {"role": "owner", "contact": "owner@example.com"},
        {"role": "clerk", "contact": "clerk@example.com"},
    ]


def test_latest_code_signs_its_contact_in(dev_client):
    request_code(dev_client, "owner@example.com")

    latest_code = dev_client.get("/dev/latest-code").json()

    assert dev_client.post("/auth/verify", json=latest_code).status_code == 200


def test_latest_code_is_filtered_by_normalized_contact(dev_client):
    request_code(dev_client, "+8613900001234")
    request_code(dev_client, "owner@example.com")

    response = dev_client.get("/dev/latest-code", params={"contact": "139 0000 1234"})

    assert response.json()["contact"] == "+8613900001234"


@pytest.mark.parametrize("contact", ["", "clerk@example.com", "not a contact"])
def test_latest_code_is_null_before_one_is_sent(dev_client, contact):
    assert dev_client.get("/dev/latest-code", params={"contact": contact}).json() is None


def test_code_limits_are_raised(dev_client):
    statuses = {request_code(dev_client, "clerk@example.com").status_code for _ in range(11)}

    assert statuses == {204}


def test_dev_routes_are_absent_from_openapi(dev_client, http_client):
    assert dev_client.app.openapi() == http_client.app.openapi()


def test_production_app_has_no_dev_route(http_client):
    assert http_client.get("/dev/latest-code").status_code == 404


def test_access_token_ttl_comes_from_the_environment(database_url, monkeypatch):
    monkeypatch.setenv("ACCESS_TOKEN_TTL_SECONDS", "3")

    assert create_dev_app(database_url).state.settings.access_token_ttl_seconds == 3
