import socket

import psycopg
import pytest
from sqlalchemy import make_url

from dev.databases import DatabaseSetupError, drop_database, get_database_url, prepare_database
from tests.servers import find_free_port, reserve_closed_port, run_module, start_server_process

CREATE_ROLE_STATEMENT = "CREATE ROLE stallbook LOGIN CREATEDB PASSWORD 'stallbook'"


@pytest.fixture
def unreachable_database_url():
    with reserve_closed_port() as port:
        yield f"postgresql://stallbook@127.0.0.1:{port}/stallbook_dev"


def assert_short_failure(result, expected_text):
    output = result.stdout + result.stderr
    assert result.returncode != 0
    assert expected_text in output
    assert len(output.splitlines()) < 10, output


def test_missing_database_is_created(empty_database_url):
    drop_database(empty_database_url)
    variables = {"DATABASE_URL": empty_database_url}

    with start_server_process(["dev", "--no-demo-data"], variables) as client:
        response = client.post("/auth/request-code", json={"contact": "owner@example.com"})

    assert response.status_code == 204


def test_reset_empties_the_named_database(database_url, empty_database_url):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute("INSERT INTO users VALUES (gen_random_uuid(), 'contact', now())")
    name = make_url(empty_database_url).database
    arguments = ["dev", "--no-demo-data", "--database-name", name, "--reset"]

    with (
        start_server_process(arguments, {"DATABASE_URL": database_url}),
        psycopg.connect(empty_database_url) as connection,
    ):
        assert connection.execute("SELECT FROM users").rowcount == 0


def test_reset_requires_a_database_name(unreachable_database_url):
    result = run_module(["dev", "--reset"], {"DATABASE_URL": unreachable_database_url})

    assert_short_failure(result, "--reset requires --database-name")


def test_busy_port_names_the_fix(unreachable_database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["dev", "--port", str(listener.getsockname()[1])]
        result = run_module(arguments, {"DATABASE_URL": unreachable_database_url})

    assert_short_failure(result, "choose another with --port")


def test_unreachable_database_names_the_fix(unreachable_database_url):
    arguments = ["dev", "--port", str(find_free_port())]

    result = run_module(arguments, {"DATABASE_URL": unreachable_database_url})

    assert_short_failure(result, CREATE_ROLE_STATEMENT)


def test_pytest_names_the_fix_for_an_unreachable_database(unreachable_database_url):
    arguments = ["pytest", "--quiet", "tests/test_health.py"]

    result = run_module(arguments, {"DATABASE_URL": unreachable_database_url})

    assert_short_failure(result, CREATE_ROLE_STATEMENT)


def test_refused_role_names_the_fix(database_url):
    url = make_url(database_url).set(username="stallbook_missing_role")

    with pytest.raises(DatabaseSetupError, match=CREATE_ROLE_STATEMENT):
        prepare_database(url.render_as_string(hide_password=False))


def test_malformed_database_url_names_the_expected_form(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "localhost")

    with pytest.raises(DatabaseSetupError, match="postgresql://"):
        get_database_url()
