from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import NullPool, create_engine, insert

from dev.databases import prepare_database
from stallbook.auth.access_tokens import encode_access_token
from stallbook.database import build_driver_url
from stallbook.models import users
from tests.api_client import ApiClient, parse_success
from tests.faults.assertions import assert_each_sale_exists_once
from tests.faults.cluster import run_temporary_cluster
from tests.faults.writers import keep_posting_sales
from tests.live.event_socket import open_ready_socket, receive_event
from tests.servers import create_loopback_client, find_free_port, run_production_server, wait_until

# `immediate` skips the shutdown checkpoint, so the next start runs crash recovery.
pytestmark = pytest.mark.parametrize("stop_mode", ["fast", "immediate"])


@pytest.fixture(scope="module")
def cluster():
    with run_temporary_cluster() as cluster:
        prepare_database(cluster.database_url)
        yield cluster


@pytest.fixture(scope="module")
def server_port(cluster, settings):
    """The port of one server process, which outlives every restart in this module."""
    port = find_free_port()
    cluster_settings = settings.model_copy(update={"database_url": cluster.database_url})
    with run_production_server(cluster_settings, port):
        yield port


@pytest.fixture
def api(cluster, server_port, settings):
    user_id = uuid4()
    engine = create_engine(build_driver_url(cluster.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        contact, now = f"{user_id.hex}@example.com", datetime.now(UTC)
        connection.execute(insert(users).values(id=user_id, contact=contact, created_at=now))
    with create_loopback_client(server_port) as http_client:
        api = ApiClient(http_client, encode_access_token(settings, user_id), user_id, uuid4())
        parse_success(api.post("/businesses", {"clientId": api.business_id, "name": "陈记"}))
        yield api


def restart_during_writes(cluster, stop_mode, api):
    with keep_posting_sales(api) as writers:
        cluster.stop(stop_mode)
        wait_until(lambda: writers.failures)
        cluster.start()
    return writers


def receive_until_version(websocket, version):
    event = receive_event(websocket)
    while event["version"] < version:
        event = receive_event(websocket)
    return event


def test_acknowledged_sales_exist_once_after_a_restart(cluster, api, stop_mode):
    writers = restart_during_writes(cluster, stop_mode, api)

    assert writers.failures == {(503, "database_unavailable")}
    assert_each_sale_exists_once(api, writers)


def test_open_socket_receives_events_after_a_restart(cluster, server_port, api, stop_mode):
    with open_ready_socket(server_port, api) as websocket:
        restart_during_writes(cluster, stop_mode, api)
        # An event or the reconnected listener's heartbeat brings the socket up to date.
        receive_until_version(websocket, api.get_snapshot()["cursor"])

        buyer = api.create_buyer("城东老王")

        assert receive_until_version(websocket, buyer["version"])["type"] == "buyer.updated"
