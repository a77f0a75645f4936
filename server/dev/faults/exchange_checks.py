"""Checks that read only the exchange stand-in. Each returns one line per violation."""

from decimal import Decimal

from dev.faults import bots
from dev.faults.market import PRICE_RANGE, list_resting_entries
from dev.standins.exchange.models import Account, Order
from dev.standins.exchange.simulator import Exchange

# Open positions can gain this much in value between an entry's validation and its arrival.
EXPOSURE_TOLERANCE = 1 + Decimal(2 * PRICE_RANGE)


def check_entry(exchange: Exchange, address: str, entry: Order) -> list[str]:
    """Compare an entry that is about to be executed with the bot's limits."""
    with exchange.lock:
        account = exchange.state.records.accounts[address]
        resting_entries = list_resting_entries(account)
        used_symbols = {*account.positions, *(order.coin for order in resting_entries)}
        leverage = account.get_leverage(entry.coin)
        order_usd = entry.original_size * entry.limit_price
        exposure_usd = order_usd + sum(o.remaining_size * o.limit_price for o in resting_entries)
        for symbol, position in account.positions.items():
            exposure_usd += abs(position.size) * exchange.get_price(symbol)

    is_violated_by_description = {
        "duplicates a position or a resting entry": entry.coin in used_symbols,
        f"exceeds the order size with {order_usd} USD": order_usd > bots.MAX_ORDER_USD,
        f"exceeds the exposure with {exposure_usd} USD": (
            exposure_usd > bots.MAX_EXPOSURE_USD * EXPOSURE_TOLERANCE
        ),
        "exceeds the position count": len(used_symbols) >= bots.MAX_POSITION_COUNT,
        f"exceeds the leverage with {leverage}": (
            leverage.is_cross or leverage.value > bots.MAX_LEVERAGE
        ),
    }
    return [
        f"Entry cloid={entry.cloid} of {address} {description}"
        for description, is_violated in is_violated_by_description.items()
        if is_violated
    ]


def list_unprotected_positions(exchange: Exchange) -> set[str]:
    with exchange.lock:
        return {
            f"{symbol} of {address}"
            for address, account in exchange.state.records.accounts.items()
            for symbol in account.positions
            if not has_covering_stop(account, symbol)
        }


def is_stop_missing(exchange: Exchange, address: str) -> bool:
    with exchange.lock:
        account = exchange.state.records.accounts[address]
        return not all(has_covering_stop(account, symbol) for symbol in account.positions)


def has_covering_stop(account: Account, symbol: str) -> bool:
    """A stop of size zero closes the whole position."""
    size = abs(account.get_position_size(symbol))
    return any(
        order.kind == "stop"
        and order.is_active
        and account.get_reducible_size(order)
        and (not order.original_size or order.remaining_size >= size)
        for order in account.list_open_orders(symbol)
    )
