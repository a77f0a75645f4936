"""Playback of given candles in place of the price model."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import pairwise

from .intervals import INTERVAL_MS
from .price_model import Candle, list_turning_points, merge_candles
from .units import Number

STEPS_PER_LEG = 8

CandleRow = Mapping[str, Number]


@dataclass
class Replay:
    candles: list[Candle]
    interval_ms: int
    played_count: int

    @classmethod
    def parse_rows(cls, rows: Sequence[CandleRow], interval: str, played_count: int) -> "Replay":
        if not 1 <= played_count <= len(rows):
            raise ValueError(f"history_count must be 1 to {len(rows)}, got {played_count}")
        candles = [Candle(*(float(row[key]) for key in "ohlcv")) for row in rows]
        return cls(candles, INTERVAL_MS[interval], played_count)

    @property
    def remaining_count(self) -> int:
        return len(self.candles) - self.played_count

    @property
    def last_close(self) -> float:
        return self.candles[self.played_count - 1].close

    def play_candle(self) -> list[float]:
        """Return the next candle's prices, in steps small enough to fill stops near their price."""
        points = list_turning_points(self.candles[self.played_count])
        self.played_count += 1
        return [
            start + (end - start) * step / STEPS_PER_LEG
            for start, end in pairwise(points)
            for step in range(STEPS_PER_LEG + 1)
        ]

    def get_candle(self, start_ms: int, end_ms: int, now_ms: int) -> Candle | None:
        """Aggregate played candles, timed so that the last of them is the latest closed one."""
        first_period = now_ms // self.interval_ms - self.played_count
        start = start_ms // self.interval_ms - first_period
        end = end_ms // self.interval_ms - first_period
        if end <= 0:
            return None
        price = self.last_close
        played = self.candles[max(start, 0) : min(end, self.played_count)]
        return merge_candles(played or [Candle(price, price, price, price, 0)])
