import pytest

ALLOWED_COUNT = 3


@pytest.fixture(autouse=True)
def low_limit(override_settings):
    override_settings(request_rate_limit=f"{ALLOWED_COUNT} per minute")


def use_allowance(client, path="/me"):
    for _ in range(ALLOWED_COUNT):
        assert client.get(path).status_code != 429


def test_all_routes_share_one_allowance(client):
    use_allowance(client)

    response = client.get("/bots")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_users_behind_one_address_have_separate_allowances(client, other_client, visitor_client):
    use_allowance(client)
    use_allowance(visitor_client)

    assert other_client.get("/me").status_code == 200


def test_an_owner_over_the_limit_can_still_stop_bots(client, create_bot):
    bot = create_bot()
    use_allowance(client)

    responses = [
        client.post(f"/bots/{bot.id}/stop"),
        client.post("/bots/stop-all"),
        client.post(f"/bots/{bot.id}/positions/BTC/close"),
    ]

    assert [response.status_code for response in responses] == [200, 200, 404]


def test_an_invalid_token_counts_against_the_address(visitor_client):
    use_allowance(visitor_client)

    response = visitor_client.get("/me", headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 429


def test_preflights_and_health_checks_are_not_limited(visitor_client):
    use_allowance(visitor_client)

    assert visitor_client.options("/me").status_code == 200
    assert visitor_client.get("/health").status_code == 200


def test_a_page_can_read_the_refusal(client, base_settings):
    use_allowance(client)

    response = client.get("/me", headers={"Origin": base_settings.web_app_url})

    assert response.headers["Access-Control-Allow-Origin"] == base_settings.web_app_url
