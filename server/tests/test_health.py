def test_health_with_reachable_database_returns_200(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
