from datetime import UTC, datetime
from itertools import pairwise

import pytest
import time_machine

from tests.standins.trader import build_limit, build_trigger

NOW = datetime(2027, 3, 10, 14, 37, 25, tzinfo=UTC)
NOW_MS = int(NOW.timestamp()) * 1000
REPLAY_ROWS = [
    {"o": 100_000, "h": 100_500, "l": 99_500, "c": 100_000, "v": 5},
    {"o": 100_000, "h": 100_100, "l": 97_000, "c": 99_900, "v": 7},
]


@pytest.fixture
def frozen_clock():
    with time_machine.travel(NOW, tick=False):
        yield


def fetch_candles(trader, coin, interval, start_ms):
    return trader.query_info(
        "candleSnapshot", req={"coin": coin, "interval": interval, "startTime": start_ms}
    )


@pytest.mark.parametrize(
    ("interval", "shorter_interval"),
    [("5m", "1m"), ("4h", "15m"), ("1d", "1h"), ("1w", "12h"), ("1M", "1d")],
)
def test_candle_is_the_aggregate_of_shorter_candles(
    frozen_clock, trader, interval, shorter_interval
):
    [candle] = fetch_candles(trader, "ETH", interval, NOW_MS)

    parts = fetch_candles(trader, "ETH", shorter_interval, candle["t"])

    assert (candle["o"], candle["c"]) == (parts[0]["o"], parts[-1]["c"])
    assert float(candle["h"]) == max(float(part["h"]) for part in parts)
    assert float(candle["l"]) == min(float(part["l"]) for part in parts)


def test_each_candle_opens_at_the_previous_close(frozen_clock, trader):
    candles = fetch_candles(trader, "SOL", "1h", NOW_MS - 72 * 3_600_000)

    assert len(candles) == 73
    assert all(earlier["c"] == later["o"] for earlier, later in pairwise(candles))


@pytest.mark.parametrize("coin", ["BTC", "kPEPE"], ids=["fixed", "generated"])
def test_unfinished_candle_closes_at_the_mark_price(frozen_clock, trader, coin):
    [candle] = fetch_candles(trader, coin, "15m", NOW_MS)

    assert candle["c"] == trader.query_info("allMids")[coin]


def test_released_price_returns_to_the_price_model(frozen_clock, exchange):
    generated_price = exchange.get_price("ETH")
    exchange.set_prices({"ETH": 1})

    exchange.set_prices({"ETH": None})

    assert exchange.get_price("ETH") == generated_price


def test_replay_fires_a_stop_within_the_candle(trader, exchange):
    exchange.load_replay({"BTC": REPLAY_ROWS}, "1m")
    trader.place_orders(build_limit(), build_trigger("98000"))

    exchange.step_replay()

    assert 97_500 < float(trader.list_fills()[-1]["px"]) <= 98_000
    assert exchange.get_price("BTC") == 99_900


def test_played_candles_are_the_latest_closed_candles(frozen_clock, trader, exchange):
    exchange.load_replay({"BTC": REPLAY_ROWS}, "1m", history_count=2)

    *closed, _ = fetch_candles(trader, "BTC", "1m", NOW_MS - 600_000)

    assert [candle["l"] for candle in closed] == ["99500.0", "97000.0"]
