"""Compares a trade and its orders with the exchange's account state. Nothing here has effects."""

from decimal import Decimal

from tickwell.exchange.types import AccountState
from tickwell.ledger.models import Order, OrderRole, OrderStatus, Trade

TRIGGER_ROLES = (OrderRole.STOP, OrderRole.TAKE_PROFIT)


def get_account_size(trade: Trade, state: AccountState) -> Decimal:
    """Return the whole account's signed position in the trade's symbol."""
    position = state.positions.get(trade.symbol)
    return position.size if position else Decimal(0)


def get_own_size(trade: Trade, state: AccountState) -> Decimal:
    """Return the quantity that the bot may protect or close.

    It equals `trade.size` once every fill is imported. Until then, a reported entry fill counts,
    and any other shortfall of the account's position is taken from the bot's quantity.
    """
    if not trade.is_active:
        return Decimal(0)
    actual_size = get_account_size(trade, state) * trade.direction
    unimported_size = trade.entry.executed_size - trade.entry.filled_size
    expected_size = trade.account_size * trade.direction + unimported_size
    shortfall = max(Decimal(0), expected_size - actual_size)
    return max(Decimal(0), min(trade.size + unimported_size - shortfall, actual_size))


def is_whole_position(trade: Trade, state: AccountState) -> bool:
    return get_own_size(trade, state) == abs(get_account_size(trade, state))


def has_missing_fills(trade: Trade, state: AccountState) -> bool:
    has_unimported_order = any(order.reported_size > order.filled_size for order in trade.orders)
    return has_unimported_order or trade.account_size != get_account_size(trade, state)


def is_waiting_for_entry(trade: Trade, order: Order) -> bool:
    """Whether `order` is an attached trigger that the exchange holds back while the entry rests."""
    return order.is_attached and trade.entry.is_working


def can_fire(trade: Trade, trigger: Order) -> bool:
    """An attached trigger is only relied on after the entry has filled completely."""
    return trigger.is_working and not (trigger.is_attached and trade.entry.remaining_size)


def is_in_flight(trade: Trade, order: Order) -> bool:
    """Whether the exchange has yet to report on a working order that the trade relies on."""
    if order.role not in TRIGGER_ROLES:
        return order.status == OrderStatus.PENDING
    return can_fire(trade, order) and order.confirmed_at is None and order.reason is None


def get_trigger_price(trade: Trade, role: OrderRole) -> Decimal | None:
    return trade.stop_price if role == OrderRole.STOP else trade.take_profit_price


def list_covering_triggers(trade: Trade, role: OrderRole, state: AccountState) -> list[Order]:
    """Return the confirmed, active triggers that close exactly the bot's quantity.

    A larger one does not count: it can close the owner's quantity, or be refused when it fires.
    """
    own_size = get_own_size(trade, state)
    return [
        order
        for order in trade.list_working_orders(role)
        if own_size
        and order.confirmed_at
        and can_fire(trade, order)
        and (
            is_whole_position(trade, state) if order.is_position_trigger else order.size == own_size
        )
    ]


def find_desired_trigger(trade: Trade, role: OrderRole, state: AccountState) -> Order | None:
    price = get_trigger_price(trade, role)
    covering_triggers = list_covering_triggers(trade, role, state)
    return next((order for order in covering_triggers if order.trigger_price == price), None)


def is_trigger_reached(trade: Trade, role: OrderRole, mark_price: Decimal) -> bool:
    price = get_trigger_price(trade, role)
    if price is None:
        return False
    gain = (mark_price - price) * trade.direction
    return gain <= 0 if role == OrderRole.STOP else gain >= 0
