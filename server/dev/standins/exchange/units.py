"""Conversions to and from the exchange's units: decimal strings and milliseconds."""

import time
from decimal import Decimal

Number = Decimal | int | float | str

ZERO = Decimal(0)
MINUTE_MS = 60_000
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS


def get_time_ms() -> int:
    return int(time.time() * 1000)


def parse_decimal(value: Number) -> Decimal:
    number = Decimal(str(value))
    if not number.is_finite():
        raise ValueError(f"expected a finite number, got {value!r}")
    return number


def round_usd(amount: Decimal) -> Decimal:
    return round(amount, 6)


def format_decimal(value: Decimal) -> str:
    """Format as responses do: no exponent and at least one decimal."""
    if not value:
        return "0.0"
    text = f"{round(value, 10).normalize():f}"
    return text if "." in text else f"{text}.0"
