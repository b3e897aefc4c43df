import asyncio
import json
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from pydantic import SecretStr

from stallbook.gateways import DeliveryError
from stallbook.gateways.sms_webhook import WebhookSmsSender
from tests.servers import reserve_closed_port, serve_in_thread


class WebhookHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.headers["Authorization"], body))
        self.send_response(self.server.response_status)
        self.send_header("Location", "/moved")
        self.end_headers()


@pytest.fixture(autouse=True)
def disable_proxy(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")


@pytest.fixture
def webhook():
    server = HTTPServer(("127.0.0.1", 0), WebhookHandler)
    server.requests = []
    server.response_status = 204
    with serve_in_thread(server):
        yield server


def send_code(port):
    sender = WebhookSmsSender(f"http://127.0.0.1:{port}/sms", SecretStr("webhook-token"))
    asyncio.run(sender.send_code("+8613800138000", "042917"))


def test_webhook_receives_the_token_phone_and_code(webhook):
    send_code(webhook.server_port)

    expected_body = {"phone": "+8613800138000", "code": "042917"}
    assert webhook.requests == [("Bearer webhook-token", expected_body)]


@pytest.mark.parametrize("status", [302, 401, 500])
def test_unsuccessful_status_fails_the_delivery(webhook, status):
    webhook.response_status = status

    with pytest.raises(DeliveryError, match=f"status={status}"):
        send_code(webhook.server_port)


def test_refused_connection_fails_the_delivery():
    with reserve_closed_port() as port, pytest.raises(DeliveryError):
        send_code(port)
