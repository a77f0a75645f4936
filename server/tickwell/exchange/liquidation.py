"""Liquidation price of an isolated position."""

from decimal import Decimal


def compute_liquidation_price(
    *, size: Decimal, entry_price: Decimal, margin_usd: Decimal, max_leverage: int
) -> Decimal | None:
    """Return the mark price at which margin falls to maintenance, or None if there is none.

    size is negative for a short. margin_usd excludes unrealized PnL; for a new position it is
    notional / leverage less the entry fee. max_leverage is the asset's limit, not the position's
    leverage. Above the first margin tier, pass Asset.get_max_leverage(notional): the tier's
    deduction is ignored, so the result is nearer to entry_price than the exchange's.
    """
    side = 1 if size > 0 else -1
    maintenance_rate = Decimal(1) / (2 * max_leverage)
    price = (entry_price - margin_usd / size) / (1 - side * maintenance_rate)
    return price if price > 0 else None
