from uuid import uuid4

import pytest

from dev.gateways import FakeCodeSender, FakePushGateway
from stallbook.gateways import DeliveryError, Gateways
from tests.api_client import parse_success


class FallibleCodeSender(FakeCodeSender):
    is_failing = False

    async def send_code(self, contact, code, /):
        if self.is_failing:
            raise DeliveryError("sender is unavailable")
        await super().send_code(contact, code)


class AuthClient:
    """Calls the sign-in routes for one contact from one client address."""

    def __init__(self, http_client, sender):
        self.http_client = http_client
        self.sender = sender
        self.contact = f"{uuid4().hex}@example.com"

    def request_code(self, contact=None):
        return self.http_client.post(
            "/auth/request-code", json={"contact": contact or self.contact}
        )

    def obtain_code(self):
        assert self.request_code().status_code == 204
        return self.sender.find_latest_code().code

    def verify_code(self, code):
        return self.http_client.post("/auth/verify", json={"contact": self.contact, "code": code})

    def send_wrong_code(self):
        wrong_code = (int(self.sender.find_latest_code().code) + 1) % 1_000_000
        return self.verify_code(f"{wrong_code:06d}")

    def send_wrong_codes(self, count):
        for _ in range(count):
            assert self.send_wrong_code().status_code == 400

    def sign_in(self):
        return parse_success(self.verify_code(self.obtain_code()))

    def refresh_session(self, refresh_token):
        return self.http_client.post("/auth/refresh", json={"refreshToken": refresh_token})

    def sign_out(self, refresh_token):
        return self.http_client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    def list_businesses(self, access_token):
        headers = {"Authorization": f"Bearer {access_token}"}
        return self.http_client.get("/businesses", headers=headers)


@pytest.fixture
def auth(create_http_client):
    sender = FallibleCodeSender()
    return AuthClient(create_http_client(Gateways(sender, sender, FakePushGateway())), sender)
