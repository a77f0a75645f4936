def test_a_deeply_nested_body_is_a_bad_request(visitor_client):
    response = visitor_client.post(
        "/auth/request", data="[" * 200_000, content_type="application/json"
    )

    assert (response.status_code, response.json["code"]) == (400, "bad_request")
