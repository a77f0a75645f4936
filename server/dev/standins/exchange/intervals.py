"""Candle intervals and their boundaries."""

from datetime import UTC, datetime

from .units import DAY_MS, HOUR_MS, MINUTE_MS

MONTH = "1M"
INTERVAL_MS = {
    **{f"{count}m": count * MINUTE_MS for count in (1, 3, 5, 15, 30)},
    **{f"{count}h": count * HOUR_MS for count in (1, 2, 4, 8, 12)},
    "1d": DAY_MS,
    "3d": 3 * DAY_MS,
    "1w": 7 * DAY_MS,
    MONTH: 31 * DAY_MS,
}


def get_open_time(interval: str, time_ms: int) -> int:
    if interval == MONTH:
        moment = datetime.fromtimestamp(time_ms / 1000, UTC)
        return int(datetime(moment.year, moment.month, 1, tzinfo=UTC).timestamp()) * 1000
    return time_ms - time_ms % INTERVAL_MS[interval]


def list_periods(interval: str, start_ms: int, end_ms: int) -> list[tuple[int, int]]:
    """Return the open time and the next open time of each candle that overlaps the range."""
    periods = []
    open_ms = get_open_time(interval, start_ms)
    while open_ms <= end_ms:
        next_open_ms = get_open_time(interval, open_ms + INTERVAL_MS[interval])
        periods.append((open_ms, next_open_ms))
        open_ms = next_open_ms
    return periods
