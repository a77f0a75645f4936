"""Stop and take-profit prices, as price moves from an entry price, on the exchange's ticks."""

from decimal import Decimal

from tickwell.exchange.rounding import round_price_down, round_price_up


def compute_stop_price(
    entry_price: Decimal, is_long: bool, stop_loss_pct: Decimal, size_decimals: int
) -> Decimal:
    """Rounds toward the entry, so that the loss stays within `stop_loss_pct`."""
    if is_long:
        return round_price_up(entry_price * (1 - stop_loss_pct / 100), size_decimals)
    return round_price_down(entry_price * (1 + stop_loss_pct / 100), size_decimals)


def compute_take_profit_price(
    entry_price: Decimal, is_long: bool, take_profit_pct: Decimal | None, size_decimals: int
) -> Decimal | None:
    """Rounds away from the entry. A short has no take-profit at 100% or more."""
    if take_profit_pct is None:
        return None
    if is_long:
        return round_price_up(entry_price * (1 + take_profit_pct / 100), size_decimals)
    price = round_price_down(entry_price * (1 - take_profit_pct / 100), size_decimals)
    return price if price > 0 else None
