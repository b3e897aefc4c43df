def test_health_is_ok_when_database_answers(http_client):
    assert http_client.get("/health").json() == {"status": "ok"}
