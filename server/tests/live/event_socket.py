"""A client of the event socket."""

import json
from contextlib import contextmanager

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.servers import TIMEOUT_SECONDS


def open_socket(port, business_id):
    return connect(f"ws://127.0.0.1:{port}/businesses/{business_id}/events", proxy=None)


def send_credentials(websocket, access_token):
    websocket.send(json.dumps({"accessToken": access_token}))


@contextmanager
def open_ready_socket(port, api):
    with open_socket(port, api.business_id) as websocket:
        send_credentials(websocket, api.access_token)
        assert receive_event(websocket)["type"] == "ready"
        yield websocket


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_write_event(websocket):
    """Return the next event that is not a heartbeat."""
    event = receive_event(websocket)
    return receive_write_event(websocket) if event["type"] == "heartbeat" else event


def receive_close_code(websocket):
    try:
        event = receive_write_event(websocket)
    except ConnectionClosed as closure:
        return closure.rcvd.code
    raise AssertionError(f"expected a close frame, received event={event}")
