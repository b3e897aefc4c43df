"""Captures the SQL that the server sends, for tests of round-trip counts."""

from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(api):
    engine = api.http_client.app.state.engine.sync_engine
    statements = []

    def append_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
