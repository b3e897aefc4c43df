"""Gateways that record and log their calls and send nothing."""

import logging
from dataclasses import dataclass, field
from uuid import UUID

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentCode:
    contact: str
    code: str


@dataclass
class FakeCodeSender:
    """Implements both `EmailSender` and `SmsSender`."""

    sent_codes: list[SentCode] = field(default_factory=list)

    async def send_code(self, contact: str, code: str, /) -> None:
        self.sent_codes.append(SentCode(contact, code))
        logger.info("Sign-in code for %s: %s", contact, code)

    def find_latest_code(self, contact: str | None = None) -> SentCode | None:
        for sent_code in reversed(self.sent_codes):
            if contact is None or sent_code.contact == contact:
                return sent_code
        return None


@dataclass
class FakePushGateway:
    registrations: list[tuple[UUID, str]] = field(default_factory=list)
    notifications: list[tuple[UUID, str]] = field(default_factory=list)

    async def register(self, user_id: UUID, token: str) -> None:
        self.registrations.append((user_id, token))

    async def notify(self, user_id: UUID, message: str) -> None:
        self.notifications.append((user_id, message))
        logger.info("Push notification for user_id=%s: %s", user_id, message)
