import pytest


@pytest.fixture
def run_with_engine(http_client):
    """Return a function that awaits `function(engine, *arguments)` on the app's event loop."""
    engine = http_client.app.state.engine
    return lambda function, *arguments: http_client.portal.call(function, engine, *arguments)
