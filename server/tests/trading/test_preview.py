import pytest
import time_machine

from tickwell.database import utc_now


def test_preview_is_the_text_that_the_model_then_receives(trader):
    with time_machine.travel(utc_now().replace(second=30, microsecond=0)):
        preview = trader.client.post("/bots/preview", json={"botId": trader.bot.id}).json
        decision = trader.start()

    assert preview["modelInput"] == decision["modelInput"]


def test_preview_accepts_incomplete_settings(client):
    settings = {"name": "", "prompt": "Buy", "symbols": [], "timeframes": []}

    preview = client.post("/bots/preview", json={"settings": settings}).json

    assert "Buy" in preview["modelInput"]
    assert (preview["estimatedCostUsd"], preview["exampleBalanceUsd"]) == (None, 1_000)


def test_daily_cost_follows_the_unsaved_frequency(create_trader, client):
    body = {"botId": create_trader().bot.id, "settings": {"frequencyMin": 60}}

    preview = client.post("/bots/preview", json=body).json

    expected_cost_usd = (preview["estimatedInputTokens"] * 0.1 + 500 * 0.5) / 1_000_000
    assert preview["estimatedDailyCostUsd"] == pytest.approx(expected_cost_usd * 24)


def test_price_of_an_unknown_model_is_unknown(create_trader, client):
    body = {"botId": create_trader(model="typed-by-hand").bot.id}

    assert client.post("/bots/preview", json=body).json["estimatedCostUsd"] is None
