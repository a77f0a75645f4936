from decimal import Decimal

import pytest

from tests.support.bots import MINIMAL_BOT
from tickwell.bots import service, validation
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.exchange.types import Asset, Market, MarketSnapshot


def post_symbols(client, symbols):
    return client.post("/bots", json=MINIMAL_BOT | {"symbols": symbols})


@pytest.fixture
def delisted_symbol(monkeypatch):
    assets = [Asset("BTC", 0, 5, 40), Asset("FTM", 1, 0, 10, is_delisted=True)]
    snapshot = MarketSnapshot({a.symbol: Market(a, Decimal(1)) for a in assets}, utc_now())
    monkeypatch.setattr(validation, "get_market_snapshot", lambda max_age: snapshot)
    return "FTM"


def test_symbols_take_the_exchanges_spelling_without_duplicates(client):
    symbols = ["btc", "BTC-PERP", " ethusdt\u200b"]
    assert post_symbols(client, symbols).json["symbols"] == ["BTC", "ETH"]


def test_unknown_symbol_is_named(client):
    assert post_symbols(client, ["BTC", "NOPE"]).json["fields"] == {
        "symbols": "The exchange has no market named NOPE"
    }


def test_changed_symbols_are_checked(create_bot):
    with pytest.raises(ApiError, match="no market named NOPE"):
        service.update_bot(create_bot(), 1, {"symbols": ["NOPE"]})


def test_respelled_symbol_is_not_a_change(create_bot):
    assert service.update_bot(create_bot(), 1, {"symbols": ["btc"]}) == set()


def test_delisted_symbol_cannot_be_added(client, delisted_symbol):
    assert "no longer traded" in post_symbols(client, [delisted_symbol]).json["reason"]


def test_bot_can_keep_a_symbol_that_was_delisted_later(create_bot, delisted_symbol):
    bot = create_bot(symbols=[delisted_symbol])
    assert service.update_bot(bot, 1, {"symbols": [delisted_symbol, "BTC"]}) == {"symbols"}


def test_unreachable_exchange_is_reported(client, override_settings):
    override_settings(exchange_weight_limit=1)
    response = post_symbols(client, ["BTC"])
    assert (response.status_code, response.json["code"]) == (503, "exchange_unavailable")
