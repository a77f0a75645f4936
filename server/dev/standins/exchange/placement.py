"""Placement of a batch of orders under one of the three groupings."""

from .errors import ActionError
from .markets import MARKETS, UNIVERSE
from .matching import finish_order, get_taker_price, match_order
from .models import Account, Json, Order
from .order_checks import INVALID_TICK, Rejection, check_format, check_order
from .state import State

OrderStatus = Json | str


def place_orders(
    state: State, account: Account, orders: list[Order], grouping: str
) -> list[OrderStatus]:
    _validate_grouping(orders, grouping)
    for order in orders:
        order.is_position_tpsl = grouping == "positionTpsl"
    scope = state.options.validation_error_scope
    for order in orders:
        if scope != "item" and (rejection := check_format(state, order)):
            if scope == "action" and rejection != INVALID_TICK:
                raise ActionError(rejection.message)
            return [format_error(state, order.coin, rejection.message)]
    if grouping == "normalTpsl":
        return _place_group(state, account, orders[0], orders[1:])
    return [
        _admit_order(state, account, order) or _execute_order(state, account, order)
        for order in orders
    ]


def format_error(state: State, coin: str, message: str) -> Json:
    if state.options.appends_asset_to_errors:
        message = f"{message} asset={UNIVERSE.index(MARKETS[coin])}"
    return {"error": message}


def _validate_grouping(orders: list[Order], grouping: str) -> None:
    if not orders:
        raise ActionError("Orders are empty.")
    if grouping == "na":
        return
    parent, exits = (orders[0], orders[1:]) if grouping == "normalTpsl" else (None, orders)
    if parent and parent.awaits_trigger:
        raise ActionError("Main order cannot be trigger order.")
    for order in exits:
        if not order.awaits_trigger or not order.reduce_only:
            raise ActionError("TP/SL orders must be reduce-only trigger orders.")
        if parent and (order.is_buy == parent.is_buy or order.coin != parent.coin):
            raise ActionError("TP/SL orders must be on the opposite side of the main order.")


def _place_group(
    state: State, account: Account, parent: Order, children: list[Order]
) -> list[OrderStatus]:
    if error := _admit_order(state, account, parent):
        return [error] * (1 + len(children))
    for child in children:
        child.parent_oid, child.is_active = parent.oid, False
    child_errors = [_admit_order(state, account, child) for child in children]
    statuses = [_execute_order(state, account, parent)]
    for child, error in zip(children, child_errors, strict=True):
        statuses.append(error or ("waitingForTrigger" if child.is_active else "waitingForFill"))
    return statuses


def _admit_order(state: State, account: Account, order: Order) -> Json | None:
    """Register `order`, and return the error item if it is rejected."""
    state.register_order(account, order)
    rejection = check_format(state, order) or check_order(state, account, order)
    if not rejection and (
        fault := state.faults.take_fault(
            ["rejection"], ["exchange", "order"], account.address, [order.kind]
        )
    ):
        rejection = Rejection("rejected", fault.message)
    if not rejection:
        return None
    finish_order(state, account, order, rejection.status)
    return format_error(state, order.coin, rejection.message)


def _execute_order(state: State, account: Account, order: Order) -> OrderStatus:
    if order.is_position_tpsl:
        return "waitingForTrigger"
    identifiers = {"oid": order.oid, **({"cloid": order.cloid} if order.cloid else {})}
    price = get_taker_price(state, order)
    if order.awaits_trigger or not order.accepts_price(price):
        return {"resting": identifiers}
    fill = match_order(state, account, order, price, is_taker=True)
    if order.status == "open":
        if order.tif != "Ioc":
            return {"resting": identifiers}
        finish_order(state, account, order, "canceled")
    return {"filled": {"totalSz": fill["sz"], "avgPx": fill["px"], **identifiers}}
