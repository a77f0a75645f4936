"""Builds the JSON snapshot that `market.context_schema` describes. It reads no database."""

from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from functools import lru_cache
from typing import Any

from tickwell.bots.settings import BotSettings
from tickwell.database import utc_now
from tickwell.exchange.errors import RateLimitedError
from tickwell.exchange.rate_limiter import BACKOFF_SECONDS
from tickwell.exchange.types import Market, MarketSnapshot
from tickwell.market import candles
from tickwell.market.candles import CandleSeries, get_candle_series
from tickwell.market.feed_parsing import clean_text
from tickwell.market.feeds import FeedDigest, get_calendar, get_news
from tickwell.market.indicator_catalog import expand_indicators
from tickwell.market.indicators import get_indicator_lines
from tickwell.market.prices import get_market_snapshot, is_snapshot_stale
from tickwell.market.rounding import round_decimals, round_price, round_significant, to_number
from tickwell.market.shared_cache import Lookup
from tickwell.market.timeframes import sort_timeframes
from tickwell.trading.context.view import BotView, DecisionView, OrderView, PositionView

Json = dict[str, Any]
SeriesLookups = dict[tuple[str, str], Lookup[CandleSeries]]

MAX_CANDLE_COUNT = 20
MIN_CANDLE_COUNT = 8
# Series become shorter once markets x timeframes x MAX_CANDLE_COUNT would exceed this.
TOTAL_CANDLE_COUNT = 360
RECENT_DECISION_COUNT = 5
MAX_REASON_LENGTH = 400
MAX_NOTE_LENGTH = 160


def build_snapshot(settings: BotSettings, view: BotView) -> Json:
    """Raises ExchangeError without any prices, and RateLimitedError without budget for candles."""
    prices = get_market_snapshot()
    return compose_snapshot(settings, view, prices, _load_series(settings, prices))


def compose_snapshot(
    settings: BotSettings, view: BotView, prices: MarketSnapshot, lookups: SeriesLookups
) -> Json:
    """Build the snapshot from market data that is already loaded."""
    decisions = sorted(view.recent_decisions, key=lambda decision: decision.at)
    return {
        "takenAt": _format_time(utc_now()),
        "pricesAt": _format_time(prices.fetched_at),
        "account": _build_account(view),
        "positions": [_build_position(p, prices.markets.get(p.symbol)) for p in view.positions],
        "openOrders": [_build_order(order) for order in view.open_orders],
        "recentDecisions": [_build_decision(d) for d in decisions[-RECENT_DECISION_COUNT:]],
        "markets": [_build_market(s, settings, view, prices, lookups) for s in settings.symbols],
        "news": _build_feed(get_news()) if settings.use_news else None,
        "calendar": _build_feed(get_calendar()) if settings.use_calendar else None,
    }


def list_stale_symbols(snapshot: Json) -> frozenset[str]:
    """Return the symbols whose price or any candle series is stale or missing."""
    return frozenset(
        market["symbol"]
        for market in snapshot["markets"]
        if any(part["status"] in ("stale", "missing") for part in (market, *market["series"]))
    )


def get_candle_count(settings: BotSettings) -> int:
    series_count = max(1, len(settings.symbols) * len(settings.timeframes))
    return max(MIN_CANDLE_COUNT, min(MAX_CANDLE_COUNT, TOTAL_CANDLE_COUNT // series_count))


def _load_series(settings: BotSettings, prices: MarketSnapshot) -> SeriesLookups:
    lookups = {
        (symbol, timeframe): get_candle_series(symbol, timeframe)
        for symbol in settings.symbols
        if symbol in prices.markets and not prices.markets[symbol].asset.is_delisted
        for timeframe in sort_timeframes(settings.timeframes)
    }
    has_fresh_series = any(_get_series_status(item.value) == "fresh" for item in lookups.values())
    if not has_fresh_series and any(item.is_rate_limited for item in lookups.values()):
        raise RateLimitedError(BACKOFF_SECONDS)
    return lookups


def _build_account(view: BotView) -> Json:
    return {
        "equityUsd": round_decimals(view.equity_usd, 2),
        "freeMarginUsd": round_decimals(view.free_margin_usd, 2),
        "isExampleBalance": view.is_example_balance,
        "dayPnlUsd": round_decimals(view.day_pnl_usd, 2),
        "dayStartEquityUsd": round_decimals(view.day_start_equity_usd or view.equity_usd, 2),
        "takerFeePct": to_number(view.fee_rates.taker_rate * 100),
        "makerFeePct": to_number(view.fee_rates.maker_rate * 100),
    }


def _build_position(position: PositionView, market: Market | None) -> Json:
    signed_size = position.size if position.is_long else -position.size
    pnl_usd = (market.mark_price - position.entry_price) * signed_size if market else None
    return {
        "symbol": position.symbol,
        "side": "long" if position.is_long else "short",
        "size": to_number(position.size),
        "entryPrice": round_price(position.entry_price),
        "leverage": position.leverage,
        "openedAt": _format_time(position.opened_at),
        "entryReason": clean_text(position.entry_reason or "", MAX_REASON_LENGTH) or None,
        "unrealizedPnlUsd": _round_optional(pnl_usd, lambda usd: round_decimals(usd, 2)),
        "stopPrice": _round_optional(position.stop_price, round_price),
        "takeProfitPrice": _round_optional(position.take_profit_price, round_price),
        "liquidationPrice": _round_optional(position.liquidation_price, round_price),
    }


def _build_order(order: OrderView) -> Json:
    return {
        "symbol": order.symbol,
        "purpose": order.purpose,
        "side": "buy" if order.is_buy else "sell",
        "size": to_number(order.size),
        "price": round_price(order.price),
    }


def _build_decision(decision: DecisionView) -> Json:
    return {
        "at": _format_time(decision.at),
        "summary": clean_text(decision.summary or "", MAX_NOTE_LENGTH) or None,
        "actions": [clean_text(action, MAX_NOTE_LENGTH) for action in decision.actions],
        "outcome": clean_text(decision.outcome, MAX_NOTE_LENGTH),
    }


def _build_market(
    symbol: str,
    settings: BotSettings,
    view: BotView,
    prices: MarketSnapshot,
    lookups: SeriesLookups,
) -> Json:
    last_closed_at = view.last_closed_at.get(symbol)
    entry: Json = {
        "symbol": symbol,
        "status": "missing",
        "isUnavailable": symbol in view.unavailable_symbols,
        "lastClosedAt": last_closed_at and _format_time(last_closed_at),
        "markPrice": None,
        "change24hPct": None,
        "maxLeverage": None,
        "hourlyFundingPct": None,
        "openInterestUsd": None,
        "series": [],
    }
    market = prices.markets.get(symbol)
    if market is None:
        return entry
    if market.asset.is_delisted:
        return entry | {"status": "delisted"}

    if settings.use_funding:
        entry["hourlyFundingPct"] = round_significant(market.funding_rate * 100, 3)
    if settings.use_open_interest:
        entry["openInterestUsd"] = round_significant(market.open_interest * market.mark_price, 4)
    return entry | {
        "status": "stale" if is_snapshot_stale(prices) else "fresh",
        "markPrice": round_price(market.mark_price),
        "change24hPct": _round_optional(market.change_24h_pct, lambda pct: round_decimals(pct, 2)),
        "maxLeverage": market.asset.max_leverage,
        "series": [
            _build_series(timeframe, lookups[symbol, timeframe].value, settings)
            for timeframe in sort_timeframes(settings.timeframes)
        ],
    }


def _get_series_status(series: CandleSeries | None) -> str:
    if series is None or not len(series.rows):
        return "missing"
    return "stale" if series.is_stale(utc_now()) else "fresh"


def _build_series(timeframe: str, series: CandleSeries | None, settings: BotSettings) -> Json:
    status = _get_series_status(series)
    if series is None or status == "missing":
        return {"timeframe": timeframe, "status": status, "candles": None, "indicators": []}
    return {
        "timeframe": timeframe,
        "status": status,
        "candles": _build_candles(series, get_candle_count(settings)),
        "indicators": [
            _build_indicator(series, name, periods)
            for name, periods in expand_indicators(settings.indicators, settings.indicator_periods)
        ],
    }


@lru_cache(maxsize=128)
def _build_candles(series: CandleSeries, candle_count: int) -> Json:
    """Cached for each version of a series, so snapshots share the result and must not modify it."""
    columns = series.rows[-candle_count:].T.tolist()
    return {
        "openTime": [int(seconds) for seconds in columns[candles.OPEN_TIME]],
        "open": [to_number(price) for price in columns[candles.OPEN]],
        "high": [to_number(price) for price in columns[candles.HIGH]],
        "low": [to_number(price) for price in columns[candles.LOW]],
        "close": [to_number(price) for price in columns[candles.CLOSE]],
        "volume": [round_significant(volume, 3) for volume in columns[candles.VOLUME]],
    }


def _build_indicator(series: CandleSeries, name: str, periods: tuple[int, ...]) -> Json:
    lines = get_indicator_lines(series, name, periods)
    return {
        "name": name,
        "periods": list(periods),
        "lines": [{"name": key, "values": list(values)} for key, values in lines.items()],
    }


def _build_feed(digest: FeedDigest) -> Json:
    return {
        "status": digest.status,
        "fetchedAt": digest.fetched_at and _format_time(digest.fetched_at),
        "items": [
            {"title": item.title, "at": _format_time(item.at), "isAllDay": item.is_all_day}
            for item in digest.items
        ],
    }


def _round_optional(value: Decimal | None, round_value: Callable[[Decimal], float]) -> float | None:
    return None if value is None else round_value(value)


def _format_time(time: datetime) -> str:
    return time.isoformat(timespec="seconds")
