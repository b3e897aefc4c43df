from sqlalchemy import text


def test_session_sets_server_side_tcp_timeouts(http_client):
    async def list_client_settings():
        async with http_client.app.state.engine.connect() as connection:
            return set(
                await connection.scalars(
                    text("SELECT name FROM pg_settings WHERE source = 'client'")
                )
            )

    assert http_client.portal.call(list_client_settings) >= {
        "tcp_keepalives_idle",
        "tcp_keepalives_interval",
        "tcp_keepalives_count",
        "tcp_user_timeout",
    }
