"""Several bots' ROI over one period, against holding BTC over the same time."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.market.candles import CLOSE, HISTORY_CANDLE_COUNT, OPEN_TIME, get_candle_series
from tickwell.market.prices import get_cached_mark_prices
from tickwell.market.timeframes import TIMEFRAMES
from tickwell.results.equity import EquityChart, downsample_series, get_equity_curve
from tickwell.results.periods import Period
from tickwell.results.stats import UsageTotals, build_stats, sum_model_usage
from tickwell.results.valuation import Valuation, calculate_roi_pct, value_current_ledgers

MAX_BOT_COUNT = 4
MAX_POINT_COUNT = 180
BENCHMARK_SYMBOL = "BTC"


def compare_bots(bots: list[Bot], period: Period) -> dict[str, Any]:
    bot_ids = [bot.id for bot in bots]
    valuations, usages = value_current_ledgers(bot_ids), sum_model_usage(bot_ids)
    entries = [describe_entry(bot, valuations.get(bot.id), usages[bot.id], period) for bot in bots]
    # The candles can need an exchange request, which must not hold a database connection.
    db.session.commit()
    start_times = [entry["points"][0]["at"] for entry in entries if entry["points"]]
    benchmark = describe_benchmark(min(start_times)) if start_times else None
    return {"bots": entries, "benchmark": benchmark}


def describe_entry(
    bot: Bot, valuation: Valuation | None, usage: UsageTotals, period: Period
) -> dict[str, Any]:
    chart = get_equity_curve(valuation, period, MAX_POINT_COUNT) if valuation else EquityChart()
    points = chart.points if chart.roi_pct is not None else []
    return {
        **vars(bot.settings),
        "id": bot.id,
        "is_testnet": valuation is not None and valuation.ledger.network != "mainnet",
        "roi_pct": chart.roi_pct,
        "pnl_usd": chart.pnl_usd,
        "transfers_usd": chart.transfers_usd,
        "stats": build_stats(usage, valuation),
        "points": [
            {"at": point.at, "roi_pct": calculate_roi_pct(point.pnl_usd, points[0].equity_usd)}
            for point in points
        ],
    }


def describe_benchmark(start: datetime) -> dict[str, Any] | None:
    """Return the ROI of BTC bought at the last close before `start`, or None without candles."""
    prices = list_benchmark_prices(start)
    if len(prices) < 2:
        return None
    base_price = prices[0][1]
    points = [
        {"at": max(at, start), "roi_pct": calculate_roi_pct(price - base_price, base_price)}
        for at, price in downsample_series(prices, MAX_POINT_COUNT)
    ]
    return {"symbol": BENCHMARK_SYMBOL, "roi_pct": points[-1]["roi_pct"], "points": points}


def list_benchmark_prices(start: datetime) -> list[tuple[datetime, Decimal]]:
    now = utc_now()
    covering_timeframes = (
        name
        for name, duration in TIMEFRAMES.items()
        if duration * (HISTORY_CANDLE_COUNT - 2) > now - start
    )
    timeframe = next(covering_timeframes, "1d")
    series, duration = get_candle_series(BENCHMARK_SYMBOL, timeframe).value, TIMEFRAMES[timeframe]
    if series is None:
        return []
    closes = [
        (datetime.fromtimestamp(row[OPEN_TIME], UTC) + duration, Decimal(str(row[CLOSE])))
        for row in series.rows.tolist()
    ]
    prices = [(at, price) for at, price in closes if at > start - duration]
    if mark_price := get_cached_mark_prices().get(BENCHMARK_SYMBOL):
        prices.append((now, mark_price))
    return prices
