"""Candle timeframes. Candles are aligned to the Unix epoch, so a day opens at 00:00 UTC."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from tickwell.exchange.timestamps import EPOCH

TIMEFRAMES: dict[str, timedelta] = {
    "1m": timedelta(minutes=1),
    "5m": timedelta(minutes=5),
    "15m": timedelta(minutes=15),
    "1h": timedelta(hours=1),
    "4h": timedelta(hours=4),
    "1d": timedelta(days=1),
}


def get_last_close_time(timeframe: str, now: datetime) -> datetime:
    return now - (now - EPOCH) % TIMEFRAMES[timeframe]


def sort_timeframes(timeframes: Iterable[str]) -> list[str]:
    return sorted(timeframes, key=lambda timeframe: TIMEFRAMES[timeframe])
