"""Temporary databases, server processes and mock servers on loopback ports."""

import os
import socket
import subprocess
import sys
import threading
import time
from contextlib import contextmanager
from uuid import uuid4

import httpx2
import pytest

from dev.databases import (
    SERVER_DIRECTORY,
    DatabaseSetupError,
    drop_database,
    get_database_url,
    prepare_database,
    replace_database_name,
)
from stallbook.config import Settings

TIMEOUT_SECONDS = 60


@contextmanager
def create_temporary_database():
    try:
        url = replace_database_name(get_database_url(), f"stallbook_test_{uuid4().hex[:8]}")
        prepare_database(url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    yield url
    drop_database(url)


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections, because it is bound without listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def build_environment(variables):
    """Return the current environment with `variables` as its only server settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | variables


def build_production_variables(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_FROM": settings.smtp_from,
    }


def run_module(arguments, variables):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(variables),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def run_server_process(arguments, variables, port):
    """Run `python -m` with `arguments` and `port`, and yield the process once it listens."""
    command = [sys.executable, "-m", *arguments, "--port", str(port)]

    def is_listening():
        assert process.poll() is None, f"server exited with status={process.returncode}"
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=build_environment(variables)
    ) as process:
        try:
            wait_until(is_listening)
            yield process
        finally:
            process.terminate()


def run_production_server(settings, port):
    arguments = ["uvicorn", "stallbook.main:app"]
    return run_server_process(arguments, build_production_variables(settings), port)


def create_loopback_client(port):
    base_url = f"http://127.0.0.1:{port}"
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def start_server_process(arguments, variables):
    """Run a server process on a free port, and yield an HTTP client for it."""
    port = find_free_port()
    with run_server_process(arguments, variables, port), create_loopback_client(port) as client:
        yield client


@contextmanager
def serve_in_thread(server):
    threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    with server:
        try:
            yield server
        finally:
            server.shutdown()
