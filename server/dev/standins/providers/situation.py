"""The facts that the rule-based strategy reads from a rendered trading prompt."""

import re
from dataclasses import dataclass
from statistics import fmean

LIMITS_PATTERN = re.compile(
    r"^Markets: (?P<symbols>.+?)\. Sides: (?P<sides>.+?)\. Order types: (?P<order_types>.+?)\.$"
    r".*?Max leverage: (?P<max_leverage>\d+)"
    r".*?stop (?P<stop_pct>[\d.]+)%",
    re.MULTILINE | re.DOTALL,
)
POSITION_PATTERN = re.compile(
    r"^(\S+) (long|short) [\d.]+ at ([\d.]+),.*?stop ([\d.]+|MISSING)", re.MULTILINE
)
ENTRY_PATTERN = re.compile(r"^(\S+) entry: ", re.MULTILINE)
QUOTE_PATTERN = re.compile(r"^Mark ([\d.]+)", re.MULTILINE)
CLOSES_PATTERN = re.compile(
    r"^## \S+ (\w+): \d+ candles.*?^close ([\d.,]+)", re.MULTILINE | re.DOTALL
)
BLOCKED_PATTERN = re.compile(r"^(Unavailable|Cooldown|STALE):", re.MULTILINE)


@dataclass(frozen=True)
class Quote:
    symbol: str
    price: float
    timeframe: str
    closes: list[float]
    allows_entry: bool

    def compute_trend_pct(self, candle_count: int) -> float:
        """Return the price's distance from the mean of the last `candle_count` closes."""
        return (self.price / fmean(self.closes[-candle_count:]) - 1) * 100


@dataclass(frozen=True)
class Holding:
    symbol: str
    side: str
    entry_price: float
    stop_price: float | None

    @property
    def direction(self) -> int:
        return 1 if self.side == "long" else -1


@dataclass(frozen=True)
class Situation:
    sides: list[str]
    allows_market_orders: bool
    max_leverage: int
    stop_pct: float
    quotes: dict[str, Quote]
    holdings: list[Holding]
    resting_symbols: list[str]


def read_situation(system_text: str, user_text: str) -> Situation | None:
    """Return None if the texts are not a trading prompt."""
    limits = LIMITS_PATTERN.search(system_text)
    if not limits:
        return None
    parts = re.split(r"^# (.+)\n", user_text, flags=re.MULTILINE)
    sections = dict(zip(parts[1::2], parts[2::2], strict=True))
    symbols = limits["symbols"].split(", ")
    quotes = [_read_quote(symbol, sections.get(symbol, "")) for symbol in symbols]
    position_rows = POSITION_PATTERN.findall(sections.get("Your positions", ""))
    return Situation(
        sides=limits["sides"].split(", "),
        allows_market_orders="market" in limits["order_types"],
        max_leverage=int(limits["max_leverage"]),
        stop_pct=float(limits["stop_pct"]),
        quotes={quote.symbol: quote for quote in quotes if quote},
        holdings=[
            Holding(symbol, side, float(entry), None if stop == "MISSING" else float(stop))
            for symbol, side, entry, stop in position_rows
        ],
        resting_symbols=ENTRY_PATTERN.findall(sections.get("Your open orders", "")),
    )


def _read_quote(symbol: str, section: str) -> Quote | None:
    mark, series = QUOTE_PATTERN.search(section), CLOSES_PATTERN.search(section)
    if not mark or not series:
        return None
    closes = [float(close) for close in series[2].split(",")]
    return Quote(symbol, float(mark[1]), series[1], closes, not BLOCKED_PATTERN.search(section))
