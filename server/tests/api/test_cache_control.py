def test_response_forbids_caching(client):
    assert client.get("/facts").headers["Cache-Control"] == "no-store"
