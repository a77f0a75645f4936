from datetime import UTC, datetime, timedelta

import numpy as np
import pytest

from tests.support.market_source import START_TIME
from tickwell.database import utc_now
from tickwell.exchange.errors import OutcomeUnknownError
from tickwell.exchange.timestamps import from_milliseconds
from tickwell.market import candles
from tickwell.market.candles import HISTORY_CANDLE_COUNT, OPEN_TIME, get_candle_series


def get_series(timeframe="5m"):
    return get_candle_series("BTC", timeframe).value


def get_close_time(series):
    return datetime.fromtimestamp(series.closed_until, UTC)


@pytest.mark.parametrize(
    ("timeframe", "expected"),
    [
        ("1m", "14:32"),
        ("5m", "14:30"),
        ("15m", "14:30"),
        ("1h", "14:00"),
        ("4h", "12:00"),
        ("1d", "00:00"),
    ],
)
def test_series_ends_with_the_last_closed_candle(market_source, timeframe, expected):
    assert f"{get_close_time(get_series(timeframe)):%d %H:%M}" == f"12 {expected}"


def test_nothing_is_fetched_until_the_next_candle_closes(market_source):
    get_series()
    market_source.clock.shift(timedelta(minutes=2))
    get_series()

    assert len(market_source.requests) == 1


def test_only_new_candles_are_fetched(market_source):
    previous_close_time = get_close_time(get_series())
    market_source.clock.shift(timedelta(minutes=10))

    series = get_series()

    assert from_milliseconds(market_source.requests[1]["req"]["startTime"]) == previous_close_time
    assert np.diff(series.rows[:, OPEN_TIME]).tolist() == [300] * (HISTORY_CANDLE_COUNT - 1)
    assert get_close_time(series) == previous_close_time + timedelta(minutes=10)


def test_series_older_than_the_history_is_replaced(market_source):
    get_series("1m")
    market_source.clock.shift(timedelta(days=3))

    open_times = get_series("1m").rows[:, OPEN_TIME]

    assert np.diff(open_times).tolist() == [60] * (HISTORY_CANDLE_COUNT - 1)


def test_longer_timeframe_is_built_from_a_cached_shorter_one(market_source):
    get_series("5m")
    market_source.clock.shift(timedelta(minutes=3))
    open_times, opens, highs, lows, closes, volumes = get_series("1m").rows[-5:].T

    row = get_series("5m").rows[-1]

    assert [request["req"]["interval"] for request in market_source.requests] == ["5m", "1m"]
    assert row.tolist() == pytest.approx(
        [open_times[0], opens[0], max(highs), min(lows), closes[-1], sum(volumes)], rel=1e-12
    )


def test_shorter_timeframe_with_a_gap_is_not_aggregated(market_source):
    get_series("5m")
    market_source.clock.shift(timedelta(minutes=3))
    market_source.is_candle_available = lambda open_time: open_time.minute != 33
    get_series("1m")

    get_series("5m")

    assert [request["req"]["interval"] for request in market_source.requests] == ["5m", "1m", "5m"]


def test_late_candle_is_requested_again_after_a_minute(market_source):
    market_source.is_candle_available = lambda open_time: open_time.day < 11
    get_series("1d")
    get_series("1d")
    market_source.is_candle_available = lambda open_time: True
    market_source.clock.shift(timedelta(minutes=1))

    assert get_close_time(get_series("1d")).day == 12
    assert len(market_source.requests) == 2


def test_series_is_stale_when_the_exchange_stops_adding_candles(market_source):
    market_source.is_candle_available = lambda open_time: open_time < START_TIME
    assert not get_series().is_stale(utc_now())

    market_source.clock.shift(timedelta(minutes=15))
    assert get_series().is_stale(utc_now())


def test_failed_refresh_keeps_the_last_copy(market_source):
    expected = get_series()
    candles._cache._decoded_by_key.clear()
    market_source.errors_by_type["candleSnapshot"] = OutcomeUnknownError()
    market_source.clock.shift(timedelta(minutes=5))

    assert np.array_equal(get_series().rows, expected.rows)
