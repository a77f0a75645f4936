from tests.support.market_source import DELISTED_SYMBOL
from tickwell.exchange.errors import OutcomeUnknownError


def test_visitor_gets_the_most_traded_market_first(market_source, visitor_client):
    assert visitor_client.get("/markets").json["items"][0] == {
        "symbol": "BTC",
        "markPrice": 97_000,
        "change24hPct": 25,
        "volume24hUsd": 97_000_000,
        "maxLeverage": 20,
        "sizeDecimals": 5,
    }


def test_delisted_market_is_not_listed(market_source, visitor_client):
    items = visitor_client.get("/markets").json["items"]

    assert DELISTED_SYMBOL not in [item["symbol"] for item in items]


def test_exchange_failure_answers_503(market_source, visitor_client):
    market_source.errors_by_type["metaAndAssetCtxs"] = OutcomeUnknownError()

    response = visitor_client.get("/markets")

    assert (response.status_code, response.json["code"]) == (503, "exchange_unavailable")


def test_indicators_come_with_defaults_and_bounds(visitor_client):
    items = visitor_client.get("/indicators").json["items"]

    assert len(items) == 10
    assert items[2] == {
        "name": "rsi",
        "label": "RSI",
        "defaultPeriods": [14],
        "periodLabels": ["Period"],
        "minPeriodCount": 1,
        "maxPeriodCount": 1,
        "minPeriod": 2,
        "maxPeriod": 100,
    }
