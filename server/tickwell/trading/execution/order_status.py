"""Records what the exchange reports about stored orders."""

from datetime import timedelta

from sqlalchemy import select

from tickwell.database import utc_now
from tickwell.exchange import types as exchange
from tickwell.extensions import db
from tickwell.ledger.models import Order, OrderRole, OrderStatus, Trade
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.positions import TRIGGER_ROLES, can_fire, is_waiting_for_entry

# An order that arrives just before it expires takes a moment to appear in status queries.
EXPIRY_MARGIN = timedelta(seconds=1)
NOT_RECEIVED_REASON = "The exchange never received this order."


def finish_order(order: Order, status: OrderStatus, reason: str | None = None) -> None:
    """End a working order. Any fill overrides `status`, also one that is imported later."""
    order.status = status
    order.reason = reason
    order.finished_at = utc_now()
    order.record_execution(order.finished_at)


def record_result(order: Order, result: exchange.OrderResult) -> None:
    """Apply the response to the action that placed `order`."""
    order.exchange_order_id = result.exchange_order_id
    if result.state == "rejected":
        finish_order(order, OrderStatus.REJECTED, result.error)
    elif result.state == "filled":
        order.reported_size = result.filled_size
        if order.role == OrderRole.ENTRY and order.price is not None and order.remaining_size:
            # The remainder of a limit order can be resting.
            order.record_execution(utc_now())
        else:
            finish_order(order, OrderStatus.CANCELLED)
    else:
        order.status = OrderStatus.OPEN


def refresh_orders(
    account: LockedAccount, trade: Trade, *, include_take_profit: bool
) -> list[Order]:
    """Read the status of the trade's working orders, the entry before its triggers.

    Returns those that the exchange does not know but could still receive.
    """
    unknown_orders = []
    for order in sorted(trade.list_working_orders(), key=lambda order: order.reduce_only):
        is_optional = order.role == OrderRole.TAKE_PROFIT and order.confirmed_at is not None
        if is_waiting_for_entry(trade, order) or (is_optional and not include_take_profit):
            continue
        client = account.prepare_read()
        status = client.fetch_order_status(account.address, order.client_order_id)
        if status is not None:
            record_status(trade, order, status)
        elif has_expired(account, order):
            finish_order(order, OrderStatus.CANCELLED, NOT_RECEIVED_REASON)
        else:
            unknown_orders.append(order)
    return unknown_orders


def has_expired(account: LockedAccount, order: Order) -> bool:
    """Judged by the exchange's own clock, at a read that preceded the status query."""
    exchange_time = account.row.state_read_at
    return exchange_time is not None and exchange_time > order.expires_at + EXPIRY_MARGIN


def record_status(trade: Trade, order: Order, status: exchange.OrderStatus) -> None:
    order.exchange_order_id = status.order.exchange_order_id
    is_trigger = order.role in TRIGGER_ROLES
    # The size of a trigger's fill shows in the account's position instead.
    if not is_trigger and status.state != "rejected":
        order.reported_size = status.order.original_size - status.order.remaining_size

    if status.state == "open":
        order.status, order.reason = OrderStatus.OPEN, None
        order.record_execution(utc_now())
        if is_trigger and can_fire(trade, order):
            order.confirmed_at = order.confirmed_at or utc_now()
    elif status.state == "unrecognized" and order.price is not None:
        # It could still rest, so it stays working until it is cancelled, but nothing relies on it.
        order.status, order.reason = OrderStatus.OPEN, describe_status(status)
        order.confirmed_at = None
    elif status.state == "rejected":
        finish_order(order, OrderStatus.REJECTED, describe_status(status))
    else:
        finish_order(order, OrderStatus.CANCELLED, describe_status(status))


def describe_status(status: exchange.OrderStatus) -> str | None:
    if status.exchange_status in ("canceled", "filled", "triggered"):
        return None
    return f"The exchange reported {status.exchange_status}."


def read_open_orders(account: LockedAccount) -> list[exchange.OpenOrder]:
    """Return the open orders of the owner. One of ours that was taken for finished is reopened."""
    open_orders = account.prepare_read().fetch_open_orders(account.address)
    account.row.open_orders_read_at = utc_now()
    own_ids = {order.client_order_id for t in account.trades for order in t.list_working_orders()}
    other_ids = {order.client_order_id for order in open_orders if order.client_order_id} - own_ids
    if other_ids:
        own_ids |= reopen_orders(account, other_ids)
    return [order for order in open_orders if order.client_order_id not in own_ids]


def reopen_orders(account: LockedAccount, client_order_ids: set[str]) -> set[str]:
    """Mark the stored orders among `client_order_ids` as working, and return their ids."""
    orders = db.session.scalars(
        select(Order).where(
            Order.account_id == account.row.id, Order.client_order_id.in_(client_order_ids)
        )
    ).all()
    for order in orders:
        order.status, order.reason, order.finished_at = OrderStatus.OPEN, None, None
        trade = db.session.get_one(Trade, order.trade_id)
        if trade not in account.trades:
            account.trades.append(trade)
    return {order.client_order_id for order in orders}
