"""Mark prices and candles: from the price model, fixed by a control, or replayed."""

import math
from decimal import Decimal

from .intervals import INTERVAL_MS, list_periods
from .markets import MARKETS
from .price_model import Candle, compute_candle, compute_price
from .replay import Replay
from .units import DAY_MS, HOUR_MS, get_time_ms

MAX_CANDLE_COUNT = 5000
MAX_HISTORY_MS = 4 * 365 * DAY_MS
BASELINE_FUNDING_RATE = 0.0000125


class PriceFeed:
    def __init__(self) -> None:
        self.replays: dict[str, Replay] = {}
        self._fixed_prices: dict[str, Decimal] = {}
        # Generated history is scaled to meet the first fixed price without a gap.
        self._history_scales: dict[str, float] = {}

    def fix_price(self, coin: str, price: Decimal) -> None:
        if price <= 0:
            raise ValueError(f"price of {coin} must be positive, got {price}")
        scale = float(price) / compute_price(MARKETS[coin], get_time_ms())
        self._history_scales.setdefault(coin, scale)
        self._fixed_prices[coin] = price

    def release_price(self, coin: str) -> None:
        self._fixed_prices.pop(coin, None)
        self._history_scales.pop(coin, None)
        self.replays.pop(coin, None)

    def get_mark_price(self, coin: str) -> Decimal:
        market = MARKETS[coin]
        return self._fixed_prices.get(coin) or market.round_price(
            compute_price(market, get_time_ms())
        )

    def get_funding_rate(self, coin: str, time_ms: int) -> Decimal:
        """Return an hourly rate that oscillates around the baseline and is sometimes negative."""
        phase = time_ms // HOUR_MS / 11 + MARKETS[coin].base_price
        return round(Decimal(BASELINE_FUNDING_RATE * (1 + 1.4 * math.sin(phase))), 10)

    def list_candles(
        self, coin: str, interval: str, start_ms: int, end_ms: int
    ) -> list[tuple[int, int, Candle]]:
        """Return (open time, next open time, candle) rows; the current one is unfinished."""
        now_ms = get_time_ms()
        oldest_ms = now_ms - min((MAX_CANDLE_COUNT - 1) * INTERVAL_MS[interval], MAX_HISTORY_MS)
        periods = list_periods(interval, max(start_ms, oldest_ms), min(end_ms, now_ms))
        rows = [(start, end, self.get_candle(coin, start, end, now_ms)) for start, end in periods]
        return [(start, end, candle) for start, end, candle in rows if candle]

    def get_candle(self, coin: str, start_ms: int, end_ms: int, now_ms: int) -> Candle | None:
        replay = self.replays.get(coin)
        if replay and end_ms - start_ms >= replay.interval_ms:
            return replay.get_candle(start_ms, end_ms, now_ms)
        *prices, volume = compute_candle(MARKETS[coin], start_ms, min(end_ms, now_ms))
        scale = self._history_scales.get(coin, 1)
        open_price, high, low, close = (price * scale for price in prices)
        if end_ms > now_ms and coin in self._fixed_prices:
            close = float(self._fixed_prices[coin])
        return Candle(open_price, max(high, close), min(low, close), close, volume)
