"""Each test run has its own database, and each test its own business in it."""

from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, insert

from dev.gateways import FakeCodeSender, FakePushGateway
from stallbook.app import create_app
from stallbook.auth.access_tokens import encode_access_token
from stallbook.config import Settings
from stallbook.database import build_driver_url
from stallbook.gateways import Gateways
from stallbook.models import businesses, members, users
from tests.api_client import ApiClient
from tests.database_proxy import DatabaseProxy
from tests.servers import create_temporary_database, serve_in_thread


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def empty_database_url():
    """A second database, for a test that affects every business or every connection."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def sync_engine(database_url):
    engine = create_engine(build_driver_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        jwt_secret=uuid4().hex,
        smtp_host="127.0.0.1",
        smtp_from="stallbook@example.com",
    )


@pytest.fixture(scope="session")
def gateways():
    return Gateways(FakeCodeSender(), FakeCodeSender(), FakePushGateway())


@pytest.fixture(scope="session")
def http_client(settings, gateways):
    with TestClient(create_app(settings, gateways)) as client:
        yield client


@pytest.fixture
def create_http_client(settings, gateways):
    """Return a factory of clients that each have their own app and client address."""
    with ExitStack() as exit_stack:

        def create(gateways=gateways, **setting_overrides):
            app = create_app(settings.model_copy(update=setting_overrides), gateways)
            return exit_stack.enter_context(TestClient(app, client=(uuid4().hex, 0)))

        yield create


@pytest.fixture(scope="session")
def create_member_api(http_client, settings, sync_engine):
    """Return a factory of clients for a new member of `business_id`, or of a new business."""

    def create(role="owner", business_id=None):
        user_id = uuid4()
        contact = f"{user_id.hex}@example.com"
        now = datetime.now(UTC)
        with sync_engine.begin() as connection:
            connection.execute(insert(users).values(id=user_id, contact=contact, created_at=now))
            if business_id is None:
                business_id = str(uuid4())
                connection.execute(
                    insert(businesses).values(
                        id=UUID(business_id), name="陈记果蔬批发", owner_id=user_id, created_at=now
                    )
                )
            connection.execute(
                insert(members).values(
                    business_id=UUID(business_id),
                    id=uuid4(),
                    user_id=user_id,
                    role=role,
                    display_name=role,
                    status="active",
                    invited_contact=contact,
                    created_at=now,
                    version=1,
                )
            )
        return ApiClient(http_client, encode_access_token(settings, user_id), user_id, business_id)

    return create


@pytest.fixture
def api(create_member_api):
    return create_member_api()


@pytest.fixture
def clerk_api(create_member_api, api):
    return create_member_api("clerk", api.business_id)


@pytest.fixture
def other_business_api(create_member_api):
    return create_member_api()


@pytest.fixture
def buyer(api):
    return api.create_buyer()


@pytest.fixture
def advance_clock(time_machine):
    """Stop the wall clock, and return a function that moves it forward."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    return lambda **duration: time_machine.shift(timedelta(**duration))


@pytest.fixture
def database_proxy(database_url):
    with serve_in_thread(DatabaseProxy(database_url)) as proxy:
        yield proxy
