"""The indicators that a bot can select, with the defaults and bounds of their periods."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

MIN_PERIOD = 2
MAX_PERIOD = 200
MOVING_AVERAGE_NAMES = ("ema", "sma")


@dataclass(frozen=True)
class Indicator:
    name: str
    label: str
    default_periods: tuple[int, ...]
    period_labels: tuple[str, ...]  # One for each period that can be given.
    min_period_count: int
    min_period: int = MIN_PERIOD
    max_period: int = MAX_PERIOD

    @property
    def max_period_count(self) -> int:
        return len(self.period_labels)


_AVERAGE_LABELS = ("Period", "Second period", "Third period")

INDICATORS: dict[str, Indicator] = {
    indicator.name: indicator
    for indicator in (
        Indicator("ema", "EMA", (20, 50), _AVERAGE_LABELS, 1),
        Indicator("sma", "SMA", (20, 50), _AVERAGE_LABELS, 1),
        Indicator("rsi", "RSI", (14,), ("Period",), 1, max_period=100),
        Indicator("macd", "MACD", (12, 26, 9), ("Fast", "Slow", "Signal"), 3, max_period=100),
        Indicator("atr", "ATR", (14,), ("Period",), 1, max_period=100),
        Indicator("bollinger", "Bollinger Bands", (20,), ("Period",), 1),
        Indicator("vwap", "VWAP", (20,), ("Period",), 1),
        Indicator("adx", "ADX", (14,), ("Period",), 1, max_period=100),
        Indicator("stochastic", "Stochastic", (14, 3, 3), ("%K", "Smoothing", "%D"), 3, 1, 100),
        Indicator("obv", "OBV", (), (), 0),
    )
}


def validate_periods(name: str, periods: Sequence[int]) -> None:
    """Raise ValueError, with a text for the user, unless periods suit the indicator name."""
    if name not in INDICATORS:
        raise ValueError(f"There is no indicator named “{name}”.")
    indicator = INDICATORS[name]
    label, lowest, highest = indicator.label, indicator.min_period, indicator.max_period
    if not indicator.min_period_count <= len(periods) <= indicator.max_period_count:
        raise ValueError(f"{label} takes {_describe_period_count(indicator)}.")
    if any(type(period) is not int or not lowest <= period <= highest for period in periods):
        raise ValueError(f"{label} periods must be whole numbers from {lowest} to {highest}.")
    if name in MOVING_AVERAGE_NAMES and len(set(periods)) < len(periods):
        raise ValueError(f"Each {label} period must be different.")
    if name == "macd" and periods[0] >= periods[1]:
        raise ValueError("The fast MACD period must be shorter than the slow one.")


def expand_indicators(
    names: Sequence[str], periods_by_name: Mapping[str, Sequence[int]]
) -> list[tuple[str, tuple[int, ...]]]:
    """Return (name, periods) with defaults applied, and one item per moving average period."""
    items: list[tuple[str, tuple[int, ...]]] = []
    for name in names:
        periods = tuple(periods_by_name.get(name) or INDICATORS[name].default_periods)
        if name in MOVING_AVERAGE_NAMES:
            items.extend((name, (period,)) for period in periods)
        else:
            items.append((name, periods))
    return items


def _describe_period_count(indicator: Indicator) -> str:
    if indicator.min_period_count < indicator.max_period_count:
        return f"{indicator.min_period_count} to {indicator.max_period_count} periods"
    count = indicator.max_period_count
    return {0: "no periods", 1: "one period"}.get(count, f"{count} periods")
