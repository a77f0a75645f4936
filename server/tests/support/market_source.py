"""Deterministic market data in place of the exchange's HTTP responses, on a stopped clock."""

import json
import math
import random
from datetime import UTC, datetime

import pytest
import time_machine

from tickwell.exchange.transport import Transport
from tickwell.market.timeframes import TIMEFRAMES

START_TIME = datetime(2027, 1, 12, 14, 32, 30, tzinfo=UTC)
BASE_PRICES = {
    "BTC": 97_000,
    "ETH": 3_300,
    "SOL": 190,
    "DOGE": 0.31,
    "kPEPE": 0.0044,
    "XRP": 2.4,
    "HYPE": 24,
    "SUI": 4.6,
    "LINK": 21,
    "AVAX": 37,
    "MATIC": 0.4,
}
DELISTED_SYMBOL = "MATIC"


def format_price(price):
    return f"{price:.{max(0, min(6, 4 - math.floor(math.log10(price))))}f}"


def compute_price(symbol, milliseconds):
    noise = random.Random(f"{symbol}{milliseconds}").uniform(-0.003, 0.003)
    return BASE_PRICES[symbol] * (1 + 0.02 * math.sin(milliseconds / 9e7) + noise)


def build_candle(symbol, open_time, duration):
    generator = random.Random(f"{symbol}{open_time}{duration}")
    first, last = compute_price(symbol, open_time), compute_price(symbol, open_time + duration)
    return {
        "t": open_time,
        "o": format_price(first),
        "h": format_price(max(first, last) * generator.uniform(1, 1.002)),
        "l": format_price(min(first, last) * generator.uniform(0.998, 1)),
        "c": format_price(last),
        "v": f"{generator.uniform(5, 50) * duration / BASE_PRICES[symbol]:.2f}",
    }


class MarketSource:
    def __init__(self, clock):
        self.clock = clock
        self.requests = []
        self.errors_by_type = {}
        self.mid_prices = {symbol: format_price(price) for symbol, price in BASE_PRICES.items()}
        self.is_candle_available = lambda open_time: True

    def list_requests(self, info_type):
        return [request for request in self.requests if request["type"] == info_type]

    def post_json(self, path, body, **_):
        request = json.loads(body)
        self.requests.append(request)
        if request["type"] in self.errors_by_type:
            raise self.errors_by_type[request["type"]]
        if request["type"] == "candleSnapshot":
            return self.build_candles(request["req"])
        if request["type"] == "allMids":
            return self.mid_prices
        return self.build_markets()

    def build_candles(self, request):
        """Like the exchange, include the unfinished candle."""
        duration = int(TIMEFRAMES[request["interval"]].total_seconds()) * 1000
        first_open_time = request["startTime"] - request["startTime"] % duration
        return [
            build_candle(request["coin"], open_time, duration)
            for open_time in range(first_open_time, request["endTime"] + 1, duration)
            if self.is_candle_available(datetime.fromtimestamp(open_time / 1000, UTC))
        ]

    def build_markets(self):
        universe = [
            {"name": s, "szDecimals": 0, "maxLeverage": 20, "isDelisted": s == DELISTED_SYMBOL}
            for s in BASE_PRICES
        ]
        universe[0] |= {"szDecimals": 5, "marginTableId": 56}
        tiers = [{"lowerBound": "0", "maxLeverage": 20}, {"lowerBound": "3000", "maxLeverage": 5}]
        contexts = [
            {
                "markPx": format_price(price),
                "prevDayPx": format_price(price / 1.25),
                "dayNtlVlm": str(price * 1000),
                "funding": "0.0000125",
                "openInterest": str(1_234_567_890 / price),
            }
            for price in BASE_PRICES.values()
        ]
        return [{"universe": universe, "marginTables": [[56, {"marginTiers": tiers}]]}, contexts]


@pytest.fixture
def market_source(app, monkeypatch):
    with time_machine.travel(START_TIME, tick=False) as clock:
        source = MarketSource(clock)
        monkeypatch.setattr(Transport, "post_json", source.post_json)
        yield source
