"""Rounding of figures that are only read, by a model or a person."""

import math
from decimal import Decimal


def round_significant(value: float | Decimal, digit_count: int) -> float:
    """Round to digit_count significant digits. A whole result is an int, which is shorter JSON."""
    return to_number(float(f"{float(value):.{digit_count}g}"))


def round_price(value: float | Decimal) -> float:
    """Round to the exchange's precision: five significant digits, but every integer digit."""
    return round(value) if abs(float(value)) >= 10_000 else round_significant(value, 5)


def round_decimals(value: float | Decimal, decimal_count: int) -> float:
    return to_number(round(float(value), decimal_count))


def to_number(value: float | Decimal) -> float:
    return int(value) if value == math.floor(value) else float(value)
