"""Interfaces to the outside world. The entry point chooses their implementations."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

# Per socket operation; shorter than the 10 s after which the app abandons a request.
DELIVERY_TIMEOUT_SECONDS = 8


class DeliveryError(Exception):
    """A sender could not hand a code over. The message is logged, so it never holds the code."""


class EmailSender(Protocol):
    async def send_code(self, email_address: str, code: str, /) -> None: ...


class SmsSender(Protocol):
    async def send_code(self, phone: str, code: str, /) -> None: ...


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None: ...

    async def notify(self, user_id: UUID, message: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    email_sender: EmailSender
    sms_sender: SmsSender | None
    push_gateway: PushGateway
