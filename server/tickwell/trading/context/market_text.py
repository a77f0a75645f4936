"""The market sections of the user text. What settings select but a snapshot lacks is MISSING."""

import math
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from functools import lru_cache

from tickwell.bots.settings import BotSettings
from tickwell.market.indicator_catalog import INDICATORS, expand_indicators
from tickwell.market.indicators import OBV_CANDLE_COUNT
from tickwell.market.timeframes import TIMEFRAMES, sort_timeframes
from tickwell.trading.context.detail import Detail
from tickwell.trading.context.formatting import (
    MISSING,
    format_magnitude,
    format_number,
    format_time,
)
from tickwell.trading.context.snapshot import Json, get_candle_count


def render_markets(snapshot: Json, settings: BotSettings, detail: Detail) -> list[str]:
    markets = {market["symbol"]: market for market in snapshot["markets"]}
    sections = []
    for symbol in settings.symbols:
        market = markets.get(symbol)
        if market is None or market["status"] == "missing":
            sections.append(f"# {symbol}\n{MISSING}")
        elif market["status"] == "delisted":
            sections.append(f"# {symbol}\nDelisted: it cannot be traded.")
        else:
            series_by_timeframe = {series["timeframe"]: series for series in market["series"]}
            lines = [f"# {symbol}", *_render_quote(market, snapshot, settings)]
            for timeframe in sort_timeframes(settings.timeframes):
                series = series_by_timeframe.get(timeframe)
                lines += _render_series(f"{symbol} {timeframe}", series, settings, detail)
            sections.append("\n".join(lines))
    return sections


def _render_quote(market: Json, snapshot: Json, settings: BotSettings) -> list[str]:
    parts = [
        f"Mark {format_number(market['markPrice'])}",
        f"24h change {_append_unit(format_number(market['change24hPct']), '%')}",
    ]
    if market["maxLeverage"] < settings.max_leverage:
        parts.append(f"max leverage {market['maxLeverage']}")
    if settings.use_funding:
        parts.append(f"funding {_append_unit(format_number(market['hourlyFundingPct']), '%/h')}")
    if settings.use_open_interest:
        open_interest = format_magnitude(market["openInterestUsd"])
        parts.append(f"open interest {_append_unit(open_interest, ' USD')}")
    lines = [", ".join(parts)]

    if market["status"] == "stale":
        lines.append(f"STALE: these figures are from {format_time(snapshot['pricesAt'])}.")
    if market["isUnavailable"]:
        lines.append("Unavailable: you cannot open a position here now.")
    if market["lastClosedAt"]:
        cooldown = timedelta(minutes=settings.reentry_cooldown_min)
        cooldown_end = datetime.fromisoformat(market["lastClosedAt"]) + cooldown
        if cooldown_end > datetime.fromisoformat(snapshot["takenAt"]):
            lines.append(f"Cooldown: no entry until {format_time(cooldown_end)}.")
    return lines


def _render_series(
    title: str, series: Json | None, settings: BotSettings, detail: Detail
) -> list[str]:
    if series is None or series["candles"] is None:
        return [f"## {title}: {MISSING}"]
    candle_count = math.ceil(get_candle_count(settings) * detail.candle_pct / 100)
    columns = {name: tuple(values[-candle_count:]) for name, values in series["candles"].items()}
    price_names = ("open", "high", "low", "close") if detail.has_opens else ("high", "low", "close")
    lines = [
        f"## {title}: {_describe_candles(series, columns['openTime'])}",
        *(f"{name} {_format_column(format_number, columns[name])}" for name in price_names),
        f"volume {_format_column(format_magnitude, columns['volume'])}",
    ]
    lines_by_indicator = {
        (i["name"], tuple(i["periods"])): i["lines"] for i in series["indicators"]
    }
    for name, periods in expand_indicators(settings.indicators, settings.indicator_periods):
        indicator_lines = lines_by_indicator.get((name, periods))
        lines.append(_render_indicator(name, periods, indicator_lines, detail))
    return lines


@lru_cache(maxsize=1024)
def _format_column(format_value: Callable[[float], str], values: tuple[float, ...]) -> str:
    """Cached, because all bots of a market see the same columns until the next candle closes."""
    return ",".join(map(format_value, values))


def _describe_candles(series: Json, open_times: tuple[int, ...]) -> str:
    duration = TIMEFRAMES[series["timeframe"]]
    first_open, last_open = (datetime.fromtimestamp(open_times[index], UTC) for index in (0, -1))
    description = f"{len(open_times)} candles to {format_time(last_open + duration)}"
    if gap_count := (last_open - first_open) // duration + 1 - len(open_times):
        description += f", {gap_count} {MISSING} in between"
    return f"STALE, {description}" if series["status"] == "stale" else description


def _render_indicator(
    name: str, periods: tuple[int, ...], lines: list[Json] | None, detail: Detail
) -> str:
    label = INDICATORS[name].label.removesuffix(" Bands")
    arguments = f"last {OBV_CANDLE_COUNT}" if name == "obv" else ",".join(map(str, periods))
    format_value = format_magnitude if name == "obv" else format_number
    parts = [f"{label}({arguments})"]
    if lines is None:
        return f"{parts[0]} {MISSING}"
    for line in lines:
        if line["name"] not in ("value", name):
            parts.append(line["name"])
        parts.append(",".join(map(format_value, line["values"][-detail.indicator_value_count :])))
    return " ".join(parts)


def _append_unit(text: str, unit: str) -> str:
    return text if text == MISSING else text + unit
