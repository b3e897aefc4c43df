from contextlib import ExitStack

from tests.api_client import parse_success
from tests.businesses.team import accept_invite, get_contact, send_invite
from tests.live.event_socket import (
    open_ready_socket,
    open_socket,
    receive_event,
    receive_write_event,
    send_credentials,
)
from tests.servers import build_production_variables, start_server_process, wait_until


def test_first_event_is_ready_with_the_current_version(server, api, buyer):
    with open_socket(server.port, api.business_id) as websocket:
        send_credentials(websocket, api.access_token)

        assert receive_event(websocket) == {"type": "ready", "version": buyer["version"]}


def test_writes_reach_another_member_in_commit_order(server, api, clerk_api):
    with open_ready_socket(server.port, clerk_api) as websocket:
        api.void_record(api.create_sale(api.create_buyer()))
        api.create_truckload()

        assert [receive_event(websocket) for _ in range(4)] == [
            {"type": "buyer.updated", "version": 2},
            {"type": "record.created", "version": 3},
            {"type": "record.voided", "version": 4},
            {"type": "truckload.updated", "version": 5},
        ]


def test_write_of_another_business_sends_no_event(server, api, other_business_api):
    with open_ready_socket(server.port, api) as websocket:
        other_business_api.create_buyer()
        api.create_truckload()

        assert receive_event(websocket)["type"] == "truckload.updated"


def test_accepted_invite_sends_an_event(server, api, other_business_api):
    invite = parse_success(send_invite(api, get_contact(other_business_api)))

    with open_ready_socket(server.port, api) as websocket:
        member = parse_success(accept_invite(other_business_api, invite))

        assert receive_event(websocket) == {"type": "member.updated", "version": member["version"]}


def test_heartbeat_carries_the_current_version(start_server, api, buyer):
    server = start_server(heartbeat_interval_seconds=0.05)

    with open_ready_socket(server.port, api) as websocket:
        assert receive_event(websocket) == {"type": "heartbeat", "version": buyer["version"]}


def test_sockets_hold_no_database_connection(server, api):
    with ExitStack() as exit_stack:
        for _ in range(20):
            exit_stack.enter_context(open_ready_socket(server.port, api))

        assert server.app.state.engine.pool.checkedout() == 0


def test_disconnect_ends_the_subscription(server, api):
    registry = server.app.state.subscriptions
    with open_ready_socket(server.port, api):
        assert len(registry.list_all()) == 1

    wait_until(lambda: registry.list_all() == [])


def test_reconnected_listener_sends_the_version_of_a_missed_write(
    database_proxy, start_server, api
):
    server = start_server(database_url=database_proxy.database_url, heartbeat_interval_seconds=3600)

    with open_ready_socket(server.port, api) as websocket:
        database_proxy.start_outage()
        buyer = api.create_buyer()
        database_proxy.end_outage()

        assert receive_event(websocket) == {"type": "heartbeat", "version": buyer["version"]}


def test_half_open_listener_connection_is_replaced(database_proxy, start_server, api, monkeypatch):
    monkeypatch.setattr("stallbook.live.listener.QUERY_TIMEOUT_SECONDS", 1)
    server = start_server(database_url=database_proxy.database_url, heartbeat_interval_seconds=0.05)

    with open_ready_socket(server.port, api) as websocket:
        database_proxy.make_connections_half_open()
        buyer = api.create_buyer()

        wait_until(lambda: receive_event(websocket)["version"] == buyer["version"])


def test_sale_on_one_process_reaches_a_socket_on_another(settings, api, clerk_api, buyer):
    arguments = ["uvicorn", "stallbook.main:app"]
    variables = build_production_variables(settings) | {"HEARTBEAT_INTERVAL_SECONDS": "0.1"}
    with (
        start_server_process(arguments, variables) as first_client,
        start_server_process(arguments, variables) as second_client,
        open_ready_socket(second_client.base_url.port, clerk_api) as websocket,
    ):
        # The first heartbeat shows that the second process is listening.
        receive_event(websocket)
        api.http_client = first_client

        sale = api.create_sale(buyer)

        assert receive_write_event(websocket) == {
            "type": "record.created",
            "version": sale["version"],
        }
