import threading
from contextlib import ExitStack

import pytest
import uvicorn
from sqlalchemy import text

from stallbook.app import create_app
from stallbook.live.listener import APPLICATION_NAME
from tests.servers import find_free_port, wait_until


def list_listener_pids(sync_engine):
    """Return the listener backends that have reached their first heartbeat query."""
    statement = text(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database()"
        " AND application_name = :name AND query ~ 'FROM members' AND state = 'idle'"
    )
    with sync_engine.connect() as connection:
        return set(connection.scalars(statement, {"name": APPLICATION_NAME}))


@pytest.fixture
def start_server(settings, gateways, sync_engine):
    """Return a function that serves a new app on a real socket and returns its uvicorn config."""
    with ExitStack() as exit_stack:

        def start(**setting_overrides):
            other_listener_pids = list_listener_pids(sync_engine)
            app = create_app(settings.model_copy(update=setting_overrides), gateways)
            server = uvicorn.Server(uvicorn.Config(app, port=find_free_port(), log_config=None))
            thread = threading.Thread(target=server.run)
            thread.start()

            @exit_stack.callback
            def stop_server():
                server.should_exit = True
                thread.join()

            wait_until(lambda: server.started)
            wait_until(lambda: list_listener_pids(sync_engine) - other_listener_pids)
            return server.config

        yield start


@pytest.fixture
def server(start_server):
    # No periodic heartbeat, so that every event in a test has another cause.
    return start_server(heartbeat_interval_seconds=3600)
