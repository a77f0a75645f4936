"""Prices as a deterministic function of time.

Noise at scales from a day to a season sets each day's open, and a Brownian bridge joins two opens
minute by minute. Prices and the candles of every interval come from these minutes, so they agree.
"""

import math
import random
import zlib
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from .markets import Market
from .units import DAY_MS, MINUTE_MS

MINUTES_PER_DAY = DAY_MS // MINUTE_MS
NOISE_PERIODS_DAYS = (1, 3, 9, 27, 81)


class Candle(NamedTuple):
    open: float
    high: float
    low: float
    close: float
    volume: float


def merge_candles(candles: list[Candle]) -> Candle:
    return Candle(
        candles[0].open,
        max(candle.high for candle in candles),
        min(candle.low for candle in candles),
        candles[-1].close,
        sum(candle.volume for candle in candles),
    )


def list_turning_points(candle: Candle) -> list[float]:
    """Return the assumed path within a candle: a rising one visits its low first."""
    if candle.close >= candle.open:
        return [candle.open, candle.low, candle.high, candle.close]
    return [candle.open, candle.high, candle.low, candle.close]


def compute_price(market: Market, time_ms: int) -> float:
    return _compute_unfinished_minute(market, time_ms).close


def compute_candle(market: Market, start_ms: int, end_ms: int) -> Candle:
    """Aggregate from `start_ms`, a whole minute, to `end_ms`, which may be within a minute."""
    minute, end_minute = start_ms // MINUTE_MS, end_ms // MINUTE_MS
    parts = []
    while minute < end_minute:
        day, offset = divmod(minute, MINUTES_PER_DAY)
        minute_count = min(end_minute - minute, MINUTES_PER_DAY - offset)
        parts.append(_aggregate_minutes(market, day, offset, minute_count))
        minute += minute_count
    if end_ms % MINUTE_MS or not parts:
        parts.append(_compute_unfinished_minute(market, end_ms))
    return merge_candles(parts)


def _compute_unfinished_minute(market: Market, time_ms: int) -> Candle:
    day, offset = divmod(time_ms // MINUTE_MS, MINUTES_PER_DAY)
    minute = _aggregate_minutes(market, day, offset, 1)
    elapsed_fraction = time_ms % MINUTE_MS / MINUTE_MS
    points = list_turning_points(minute)
    progress, leg = math.modf(elapsed_fraction * (len(points) - 1))
    *visited, target = points[: int(leg) + 2]
    visited.append(visited[-1] + (target - visited[-1]) * progress)
    volume = minute.volume * elapsed_fraction
    return Candle(minute.open, max(visited), min(visited), visited[-1], volume)


@lru_cache(maxsize=50_000)
def _aggregate_minutes(market: Market, day: int, offset: int, minute_count: int) -> Candle:
    opens, highs, lows, closes, volumes = _generate_day(market, day)[:, offset:][:, :minute_count]
    values = (opens[0], highs.max(), lows.min(), closes[-1], volumes.sum())
    return Candle(*map(float, values))


@lru_cache(maxsize=128)
def _generate_day(market: Market, day: int) -> np.ndarray:
    """Return rows of opens, highs, lows, closes and volumes, with a column per minute."""
    generator = np.random.default_rng(zlib.crc32(f"{market.name}:{day}".encode()))
    progress = np.linspace(0, 1, MINUTES_PER_DAY + 1)
    hourly_activity = generator.lognormal(-0.1, 0.4, 25)
    activity = np.interp(progress[1:], np.linspace(0, 1, 25), hourly_activity)
    deviation = activity * market.daily_volatility / math.sqrt(MINUTES_PER_DAY)
    shocks = generator.standard_normal(MINUTES_PER_DAY)
    walk = np.concatenate(([0], np.cumsum(shocks * deviation)))
    first, last = _compute_log_open(market, day), _compute_log_open(market, day + 1)
    prices = market.base_price * np.exp(first + walk + (last - first - walk[-1]) * progress)
    opens, closes = prices[:-1], prices[1:]
    upper_wicks, lower_wicks = generator.exponential(0.3, (2, MINUTES_PER_DAY)) * deviation
    highs = np.maximum(opens, closes) * (1 + upper_wicks)
    lows = np.minimum(opens, closes) * (1 - lower_wicks)
    volumes = market.daily_volume_usd / MINUTES_PER_DAY * activity * (0.4 + 0.75 * abs(shocks))
    return np.array([opens, highs, lows, closes, volumes / closes])


def _compute_log_open(market: Market, day: int) -> float:
    level = 0.0
    for period in NOISE_PERIODS_DAYS:
        index, remainder = divmod(day, period)
        before = _sample_noise(market.name, period, index)
        after = _sample_noise(market.name, period, index + 1)
        level += math.sqrt(period) * (before + (after - before) * remainder / period)
    return 0.5 * market.daily_volatility * level


@lru_cache(maxsize=10_000)
def _sample_noise(coin: str, period: int, index: int) -> float:
    """Mix a factor that all coins share with the coin's own, so markets are correlated."""
    common = random.Random(f"{period}:{index}").gauss()
    own = random.Random(f"{coin}:{period}:{index}").gauss()
    return 0.8 * common + 0.6 * own
