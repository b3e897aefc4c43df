import pytest

from tests.api_client import build_sale_body, get_refusal


@pytest.fixture
def proxied_api(database_proxy, create_http_client, api):
    api.http_client = create_http_client(database_url=database_proxy.database_url)
    # Leaves an open connection in the pool.
    api.get("/health")
    return api


@pytest.mark.parametrize("path", ["/health", "/snapshot"])
def test_reads_get_503_during_an_outage(database_proxy, proxied_api, path):
    database_proxy.start_outage()

    refusals = [get_refusal(proxied_api.get(path)) for _ in range(2)]

    assert refusals == [(503, "database_unavailable")] * 2


def test_write_that_got_503_succeeds_after_the_outage(database_proxy, proxied_api):
    body = build_sale_body(proxied_api.create_buyer())
    database_proxy.start_outage()
    first_response = proxied_api.post("/sales", body)

    database_proxy.end_outage()
    second_response = proxied_api.post("/sales", body)

    assert (first_response.status_code, second_response.status_code) == (503, 201)
