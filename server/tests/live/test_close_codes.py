from uuid import UUID

import pytest

from stallbook.auth.access_tokens import encode_access_token
from tests.businesses.team import build_member_path, get_own_member
from tests.live.event_socket import (
    open_ready_socket,
    open_socket,
    receive_close_code,
    receive_event,
    send_credentials,
)


@pytest.mark.parametrize(
    "message",
    [
        '{"accessToken": "not-a-token"}',
        '{"accessToken": "\\ud800"}',
        '{"accessToken": 1}',
        "not JSON",
        b"\x00",
        pytest.param("[" * 10_000, id="deep-nesting"),
    ],
)
def test_invalid_first_message_closes_with_4401(server, api, message):
    with open_socket(server.port, api.business_id) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_missing_first_message_closes_with_4401(server, api, monkeypatch):
    monkeypatch.setattr("stallbook.live.sockets.CREDENTIALS_TIMEOUT_SECONDS", 0.05)

    with open_socket(server.port, api.business_id) as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.usefixtures("advance_clock")
def test_token_expiry_closes_an_open_socket_with_4401(server, api, settings):
    short_ttl_settings = settings.model_copy(update={"access_token_ttl_seconds": 2})
    api.access_token = encode_access_token(short_ttl_settings, UUID(api.user_id))

    with open_ready_socket(server.port, api) as websocket:
        assert receive_close_code(websocket) == 4401


def test_member_of_another_business_is_closed_with_4403(server, api, other_business_api):
    with open_socket(server.port, api.business_id) as websocket:
        send_credentials(websocket, other_business_api.access_token)

        assert receive_close_code(websocket) == 4403


def test_removal_closes_the_socket_of_the_member_with_4403(server, api, clerk_api):
    with open_ready_socket(server.port, clerk_api) as websocket:
        api.delete(build_member_path(get_own_member(clerk_api)))

        assert receive_close_code(websocket) == 4403


def test_removal_keeps_the_sockets_of_other_members_open(server, api, clerk_api):
    with open_ready_socket(server.port, api) as websocket:
        api.delete(build_member_path(get_own_member(clerk_api)))

        assert receive_event(websocket)["type"] == "member.updated"


def test_removal_during_an_outage_closes_with_4403(database_proxy, start_server, api, clerk_api):
    server = start_server(database_url=database_proxy.database_url)

    with open_ready_socket(server.port, clerk_api) as websocket:
        database_proxy.start_outage()
        api.delete(build_member_path(get_own_member(clerk_api)))
        database_proxy.end_outage()

        assert receive_close_code(websocket) == 4403


def test_new_socket_during_an_outage_closes_with_1013(database_proxy, start_server, api):
    server = start_server(database_url=database_proxy.database_url)
    database_proxy.start_outage()

    with open_socket(server.port, api.business_id) as websocket:
        send_credentials(websocket, api.access_token)

        assert receive_close_code(websocket) == 1013
