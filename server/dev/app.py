"""The application with fake gateways, raised code limits and the dev panel's routes."""

from fastapi import APIRouter, FastAPI
from pydantic import SecretStr

from dev.gateways import FakeCodeSender, FakePushGateway, SentCode
from dev.logins import TEST_LOGINS, Login
from stallbook.app import create_app
from stallbook.auth.contacts import normalize_contact
from stallbook.config import Settings
from stallbook.gateways import Gateways

# Constant, so that a session survives a restart of the dev server.
DEV_JWT_SECRET = SecretStr("stallbook-development-signing-key")
CODES_PER_HOUR = 100_000


def create_dev_app(database_url: str) -> FastAPI:
    # Settings that are not given here still come from the environment.
    settings = Settings(
        database_url=database_url,
        jwt_secret=DEV_JWT_SECRET,
        smtp_host="localhost",
        smtp_from="stallbook@example.com",
        code_resend_interval_seconds=0,
        codes_per_hour_per_contact=CODES_PER_HOUR,
        codes_per_hour_per_address=CODES_PER_HOUR,
    )
    code_sender = FakeCodeSender()
    app = create_app(settings, Gateways(code_sender, code_sender, FakePushGateway()))
    app.include_router(_create_dev_router(code_sender))
    return app


def _create_dev_router(code_sender: FakeCodeSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/test-logins")
    async def list_test_logins() -> list[Login]:
        return TEST_LOGINS

    @router.get("/latest-code")
    async def get_latest_code(contact: str = "") -> SentCode | None:
        try:
            return code_sender.find_latest_code(normalize_contact(contact) if contact else None)
        except ValueError:
            return None

    return router
