"""Past prices and candles from the exchange stand-in's price model."""

from datetime import datetime, timedelta
from decimal import Decimal
from functools import cache

import numpy as np

from dev.standins.exchange.markets import MARKETS, UNIVERSE
from dev.standins.exchange.price_model import Candle, compute_candle, compute_price
from dev.standins.exchange.prices import PriceFeed
from tickwell.exchange.timestamps import EPOCH
from tickwell.exchange.types import Asset, Market, MarketSnapshot
from tickwell.market.candles import CandleSeries
from tickwell.market.timeframes import TIMEFRAMES, get_last_close_time

SERIES_CANDLE_COUNT = 70
MILLISECOND = timedelta(milliseconds=1)


def to_epoch_ms(at: datetime) -> int:
    return (at - EPOCH) // MILLISECOND


@cache
def get_price(symbol: str, at: datetime) -> Decimal:
    return MARKETS[symbol].round_price(compute_price(MARKETS[symbol], to_epoch_ms(at)))


def get_candle(symbol: str, start: datetime, end: datetime) -> Candle:
    return compute_candle(MARKETS[symbol], to_epoch_ms(start), to_epoch_ms(end))


def get_funding_rate(symbol: str, at: datetime) -> Decimal:
    return PriceFeed().get_funding_rate(symbol, to_epoch_ms(at))


def get_asset(symbol: str) -> Asset:
    market = MARKETS[symbol]
    return Asset(symbol, UNIVERSE.index(market), market.size_decimals, market.max_leverage)


def get_prices(symbols: list[str], at: datetime) -> MarketSnapshot:
    markets = {
        symbol: Market(
            get_asset(symbol),
            mark_price=get_price(symbol, at),
            previous_day_price=get_price(symbol, at - timedelta(days=1)),
            funding_rate=get_funding_rate(symbol, at),
        )
        for symbol in symbols
    }
    return MarketSnapshot(markets, at)


def get_series(symbol: str, timeframe: str, at: datetime) -> CandleSeries:
    return _get_closed_series(symbol, timeframe, get_last_close_time(timeframe, at))


@cache
def _get_closed_series(symbol: str, timeframe: str, close_time: datetime) -> CandleSeries:
    duration_ms, end_ms = TIMEFRAMES[timeframe] // MILLISECOND, to_epoch_ms(close_time)
    open_times_ms = range(end_ms - SERIES_CANDLE_COUNT * duration_ms, end_ms, duration_ms)
    rows = [_get_row(symbol, start_ms, duration_ms) for start_ms in open_times_ms]
    return CandleSeries(timeframe, np.array(rows), close_time)


@cache
def _get_row(symbol: str, start_ms: int, duration_ms: int) -> tuple[float, ...]:
    market = MARKETS[symbol]
    *prices, volume = compute_candle(market, start_ms, start_ms + duration_ms)
    return (start_ms / 1000, *(float(market.round_price(price)) for price in prices), volume)
