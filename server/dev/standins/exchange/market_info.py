"""The /info types that describe markets."""

from collections.abc import Callable
from decimal import Decimal
from typing import Any

from .encoding import read_field, read_text, read_unsigned
from .intervals import INTERVAL_MS
from .markets import MARKETS, UNIVERSE, Market
from .models import Json
from .state import State
from .units import DAY_MS, MINUTE_MS, format_decimal, get_time_ms

BOOK_DEPTH = 20
AVERAGE_TRADE_USD = 4000


def get_meta(state: State, body: Json) -> Json:
    # A margin table id below 50 denotes a single tier at that leverage and is not listed.
    universe = [
        {
            "szDecimals": market.size_decimals,
            "name": market.name,
            "maxLeverage": market.max_leverage,
            "marginTableId": market.max_leverage,
            **({"isDelisted": True} if market.name in state.delisted_coins else {}),
            **({"onlyIsolated": True, "marginMode": "noCross"} if market.only_isolated else {}),
        }
        for market in UNIVERSE
    ]
    table = {"description": "", "marginTiers": [{"lowerBound": "0.0", "maxLeverage": 50}]}
    return {"universe": universe, "marginTables": [[50, table]], "collateralToken": 0}


def get_meta_and_contexts(state: State, body: Json) -> list[Any]:
    return [get_meta(state, body), [_build_context(state, market) for market in UNIVERSE]]


def get_all_mids(state: State, body: Json) -> Json:
    mids = {coin: format_decimal(state.prices.get_mark_price(coin)) for coin in MARKETS}
    return {"@1": "21.5", **mids}


def get_book(state: State, body: Json) -> Json | None:
    market = MARKETS.get(read_field(body, "coin", str))
    if not market:
        return None
    mark_price = market.round_price(state.prices.get_mark_price(market.name))
    tick_size = market.get_tick_size(mark_price)
    depth = 0 if market.name in state.delisted_coins else BOOK_DEPTH
    base_size = market.daily_volume_usd / 20_000 / float(mark_price)
    levels = [
        [
            {
                "px": format_decimal(market.round_price(mark_price + side * level * tick_size)),
                "sz": format_decimal(market.round_size(base_size * (1 + level / 4))),
                "n": 2 + level % 7,
            }
            for level in range(1, depth + 1)
        ]
        for side in (-1, 1)
    ]
    return {"coin": market.name, "time": get_time_ms(), "levels": levels}


def list_candles(state: State, body: Json) -> list[Json] | None:
    query = read_field(body, "req", dict)
    market = MARKETS.get(read_field(query, "coin", str))
    if not market:
        return None
    interval = read_text(query, "interval", "|".join(INTERVAL_MS))
    start_ms = read_unsigned(query, "startTime")
    end_ms = get_time_ms() if query.get("endTime") is None else read_unsigned(query, "endTime")
    rows = state.prices.list_candles(market.name, interval, start_ms, end_ms)
    return [
        {
            "t": open_ms,
            "T": next_open_ms - 1,
            "s": market.name,
            "i": interval,
            "o": format_decimal(market.round_price(candle.open)),
            "c": format_decimal(market.round_price(candle.close)),
            "h": format_decimal(market.round_price(candle.high)),
            "l": format_decimal(market.round_price(candle.low)),
            "v": format_decimal(round(Decimal(candle.volume), market.size_decimals)),
            "n": int(candle.volume * candle.close / AVERAGE_TRADE_USD),
        }
        for open_ms, next_open_ms, candle in rows
    ]


def _build_context(state: State, market: Market) -> Json:
    now_ms = get_time_ms()
    minute_ms = now_ms - now_ms % MINUTE_MS
    mark_price = state.prices.get_mark_price(market.name)
    tick_size = market.get_tick_size(mark_price)
    day = state.prices.get_candle(market.name, minute_ms - DAY_MS, minute_ms, now_ms)
    volume = market.round_size(day.volume if day else 0)
    open_interest = market.round_size(0.9 * market.daily_volume_usd / market.base_price)
    context: Json = {
        "funding": format_decimal(state.prices.get_funding_rate(market.name, now_ms)),
        "openInterest": format_decimal(open_interest),
        "prevDayPx": format_decimal(market.round_price(day.open if day else mark_price)),
        "dayNtlVlm": format_decimal(volume * mark_price),
        "premium": "0.0",
        "oraclePx": format_decimal(mark_price),
        "markPx": format_decimal(mark_price),
        "midPx": format_decimal(mark_price),
        "impactPxs": [format_decimal(mark_price + side * tick_size) for side in (-1, 1)],
        "dayBaseVlm": format_decimal(volume),
    }
    if market.name in state.delisted_coins:
        context |= {"funding": "0.0", "premium": None, "midPx": None, "impactPxs": None}
    return context


MARKET_QUERIES: dict[str, Callable[[State, Json], Any]] = {
    "meta": get_meta,
    "metaAndAssetCtxs": get_meta_and_contexts,
    "allMids": get_all_mids,
    "l2Book": get_book,
    "candleSnapshot": list_candles,
}
