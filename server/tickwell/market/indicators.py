"""Indicator values from TA-Lib, computed once for each version of a candle series."""

import math
from collections.abc import Callable
from functools import partial

import numpy as np
import talib

from tickwell.market.candles import CLOSE, HIGH, LOW, VOLUME, CandleSeries, Rows
from tickwell.market.rounding import round_decimals, round_price, round_significant

RECENT_VALUE_COUNT = 3
BOLLINGER_DEVIATION_COUNT = 2
# OBV has no natural origin, so it is zero this many candles before the newest.
OBV_CANDLE_COUNT = 20

# By line name, oldest to newest. A value is None while the history is too short for it.
Lines = dict[str, list[float | None]]

_round_oscillator = partial(round_decimals, decimal_count=1)
_round_difference = partial(round_significant, digit_count=3)
_ROUNDERS: dict[str, Callable[[float], float]] = {
    "rsi": _round_oscillator,
    "adx": _round_oscillator,
    "stochastic": _round_oscillator,
    "macd": _round_difference,
    "atr": _round_difference,
    "obv": _round_difference,
}


def get_indicator_lines(series: CandleSeries, name: str, periods: tuple[int, ...]) -> Lines:
    """Return the latest values of one item of expand_indicators. Callers must not modify them."""
    if (name, periods) not in series.indicator_cache:
        round_value = _ROUNDERS.get(name, round_price)
        series.indicator_cache[name, periods] = {
            line_name: [
                round_value(value) if math.isfinite(value) else None
                for value in values[-RECENT_VALUE_COUNT:].tolist()
            ]
            for line_name, values in _compute_lines(series.rows, name, periods).items()
        }
    return series.indicator_cache[name, periods]


def _compute_lines(rows: Rows, name: str, periods: tuple[int, ...]) -> dict[str, Rows]:
    high, low, close, volume = (rows[:, column].copy() for column in (HIGH, LOW, CLOSE, VOLUME))
    match name:
        case "ema":
            return {"value": talib.EMA(close, periods[0])}
        case "sma":
            return {"value": talib.SMA(close, periods[0])}
        case "rsi":
            return {"value": talib.RSI(close, periods[0])}
        case "macd":
            macd, signal, histogram = talib.MACD(close, periods[0], periods[1], periods[2])
            return {"macd": macd, "signal": signal, "histogram": histogram}
        case "atr":
            return {"value": talib.ATR(high, low, close, periods[0])}
        case "bollinger":
            width = BOLLINGER_DEVIATION_COUNT
            upper, middle, lower = talib.BBANDS(close, periods[0], width, width)
            return {"upper": upper, "middle": middle, "lower": lower}
        case "vwap":
            notional = talib.SUM(talib.TYPPRICE(high, low, close) * volume, periods[0])
            has_volume = talib.MAX(volume, periods[0]) > 0
            return {"value": notional / np.where(has_volume, talib.SUM(volume, periods[0]), np.nan)}
        case "adx":
            return {"value": talib.ADX(high, low, close, periods[0])}
        case "stochastic":
            k, d = talib.STOCH(
                high, low, close, periods[0], slowk_period=periods[1], slowd_period=periods[2]
            )
            return {"k": k, "d": d}
        case "obv":
            obv = talib.OBV(close, volume)[-OBV_CANDLE_COUNT - 1 :]
            return {"value": obv - obv[0]}
    raise ValueError(f"Unknown indicator name {name!r}")
