"""The exchange's tick and lot rules. A result of zero cannot be sent: callers must reject it."""

from decimal import ROUND_CEILING, ROUND_DOWN, ROUND_FLOOR, Decimal

MIN_ORDER_NOTIONAL_USD = Decimal(10)
MAX_PRICE_DECIMALS = 6
MAX_PRICE_SIGNIFICANT_DIGITS = 5
MAX_WIRE_DECIMALS = 8


def get_tick_size(price: Decimal, size_decimals: int) -> Decimal:
    """Return the price increment at price. Integers are valid at any magnitude."""
    significant_decimals = MAX_PRICE_SIGNIFICANT_DIGITS - 1 - price.adjusted()
    decimal_count = max(0, min(significant_decimals, MAX_PRICE_DECIMALS - size_decimals))
    return Decimal(1).scaleb(-decimal_count)


def round_price_down(price: Decimal, size_decimals: int) -> Decimal:
    return price.quantize(get_tick_size(price, size_decimals), ROUND_FLOOR)


def round_price_up(price: Decimal, size_decimals: int) -> Decimal:
    return price.quantize(get_tick_size(price, size_decimals), ROUND_CEILING)


def round_size_down(size: Decimal, size_decimals: int) -> Decimal:
    return size.quantize(Decimal(1).scaleb(-size_decimals), ROUND_DOWN)


def format_wire_decimal(value: Decimal) -> str:
    """Return the canonical text of value. Any other spelling recovers a wrong signer."""
    if not value.is_finite() or value < 0 or round(value, MAX_WIRE_DECIMALS) != value:
        raise ValueError(
            f"value must be non-negative with at most {MAX_WIRE_DECIMALS} decimals, got {value}"
        )
    return f"{abs(value).normalize():f}"
