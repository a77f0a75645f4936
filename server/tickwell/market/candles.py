"""Closed candles, extended once as each closes and shared by all bots."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import numpy as np
from numpy.typing import NDArray

from tickwell.database import utc_now
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.shared_cache import Lookup, SharedCache
from tickwell.market.timeframes import TIMEFRAMES, get_last_close_time

# Three times the longest indicator period, so that exponential averages converge.
HISTORY_CANDLE_COUNT = 600
# The exchange marks no candle as final, so its last trades get this long to arrive.
SETTLE_DELAY = timedelta(seconds=2)
# A market without trades has no newest candle; it is requested again after this long.
RECHECK_INTERVAL = timedelta(minutes=1)
STALE_DELAY = timedelta(minutes=2)

# Columns of CandleSeries.rows. OPEN_TIME is in epoch seconds.
OPEN_TIME, OPEN, HIGH, LOW, CLOSE, VOLUME = range(6)
COLUMN_COUNT = 6

Rows = NDArray[np.float64]


@dataclass(frozen=True, eq=False)
class CandleSeries:
    """Rows run oldest to newest. They are floats: they feed indicators, never an order."""

    timeframe: str
    rows: Rows
    checked_at: datetime
    # Lives as long as this version of the series, so that all bots share one computation.
    indicator_cache: dict[Any, Any] = field(default_factory=dict)

    @property
    def closed_until(self) -> float:
        """The close time of the newest candle in epoch seconds, or 0 without candles."""
        return self.rows[-1, OPEN_TIME] + _get_seconds(self.timeframe) if len(self.rows) else 0

    def is_stale(self, now: datetime) -> bool:
        """Whether the next candle is more than STALE_DELAY overdue."""
        return (now - STALE_DELAY).timestamp() > self.closed_until + _get_seconds(self.timeframe)


def get_candle_series(symbol: str, timeframe: str) -> Lookup[CandleSeries]:
    """Request a symbol's timeframes in ascending order: longer ones then cost no weight."""
    now = utc_now()
    close_time = get_last_close_time(timeframe, now - SETTLE_DELAY)

    def is_current(series: CandleSeries) -> bool:
        is_recently_checked = series.checked_at > max(close_time, now - RECHECK_INTERVAL)
        return series.closed_until >= close_time.timestamp() or is_recently_checked

    def extend_series(previous: CandleSeries | None) -> CandleSeries:
        rows = _load_rows(symbol, timeframe, previous, close_time)
        return CandleSeries(timeframe, rows[-HISTORY_CANDLE_COUNT:], now - SETTLE_DELAY)

    return _cache.get_value(_get_key(symbol, timeframe), is_current, extend_series)


def _load_rows(
    symbol: str, timeframe: str, previous: CandleSeries | None, close_time: datetime
) -> Rows:
    history_start = close_time - HISTORY_CANDLE_COUNT * TIMEFRAMES[timeframe]
    if previous is None or previous.closed_until <= history_start.timestamp():
        return _fetch_rows(symbol, timeframe, history_start, close_time)

    start = close_time - timedelta(seconds=close_time.timestamp() - previous.closed_until)
    new_rows = _aggregate_cached_rows(symbol, timeframe, start, close_time)
    if new_rows is None:
        new_rows = _fetch_rows(symbol, timeframe, start, close_time)
    return np.concatenate([previous.rows, new_rows])


def _fetch_rows(symbol: str, timeframe: str, start: datetime, end: datetime) -> Rows:
    rows = [
        (c.opened_at.timestamp(), c.open, c.high, c.low, c.close, c.volume)
        for c in get_exchange_client().fetch_candles(symbol, timeframe, start, end)
        if start <= c.opened_at < end
    ]
    return np.array(rows, dtype=np.float64).reshape(-1, COLUMN_COUNT)


def _aggregate_cached_rows(
    symbol: str, timeframe: str, start: datetime, end: datetime
) -> Rows | None:
    """Build the candles of start..end from a shorter timeframe that covers it without a gap."""
    for source_timeframe, duration in TIMEFRAMES.items():
        if duration >= TIMEFRAMES[timeframe]:
            break
        source = _cache.read_value(_get_key(symbol, source_timeframe))
        if source is None:
            continue
        open_times = source.rows[:, OPEN_TIME]
        rows = source.rows[(open_times >= start.timestamp()) & (open_times < end.timestamp())]
        if len(rows) == (end - start) // duration:
            return _merge_rows(rows, TIMEFRAMES[timeframe] // duration)
    return None


def _merge_rows(rows: Rows, group_size: int) -> Rows:
    groups = rows.reshape(-1, group_size, COLUMN_COUNT)
    return np.column_stack(
        [
            groups[:, 0, OPEN_TIME],
            groups[:, 0, OPEN],
            groups[:, :, HIGH].max(axis=1),
            groups[:, :, LOW].min(axis=1),
            groups[:, -1, CLOSE],
            groups[:, :, VOLUME].sum(axis=1),
        ]
    )


def _get_seconds(timeframe: str) -> float:
    return TIMEFRAMES[timeframe].total_seconds()


def _get_key(symbol: str, timeframe: str) -> str:
    return f"{get_exchange_client().network}:{symbol}:{timeframe}"


def _encode_series(series: CandleSeries) -> list[Any]:
    return [series.timeframe, series.rows.tobytes(), series.checked_at]


def _decode_series(payload: Any) -> CandleSeries:
    timeframe, row_bytes, checked_at = payload
    return CandleSeries(timeframe, np.frombuffer(row_bytes).reshape(-1, COLUMN_COUNT), checked_at)


_cache = SharedCache("candles", _encode_series, _decode_series, timedelta(seconds=5))
