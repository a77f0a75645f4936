"""Execution of authorized /exchange actions in canonical form."""

from decimal import Decimal

from .errors import ActionError
from .markets import UNIVERSE, Market
from .matching import finish_order
from .models import Account, Json, Leverage, Order
from .placement import OrderStatus, format_error, place_orders
from .state import State

MISSING_ORDER_MESSAGE = "Order was never placed, already canceled, or filled."


def execute_action(state: State, account: Account, action: Json) -> Json:
    """Return the `response` member of a successful reply, or raise ActionError."""
    if action["type"] == "order":
        statuses = place_orders(state, account, parse_orders(action), action["grouping"])
        return {"type": "order", "data": {"statuses": statuses}}
    request_types = ["exchange", action["type"]]
    if fault := state.faults.take_fault(["rejection"], request_types, account.address):
        raise ActionError(fault.message)
    if "cancels" in action:
        statuses = [_cancel_order(state, account, *item.values()) for item in action["cancels"]]
        return {"type": "cancel", "data": {"statuses": statuses}}
    if action["type"] == "modify":
        _modify_order(state, account, action["oid"], _parse_order(action["order"]))
    else:
        leverage = Leverage(action["leverage"], action["isCross"])
        update_leverage(account, _get_market(action["asset"]), leverage)
    return {"type": "default"}


def parse_orders(action: Json) -> list[Order]:
    return [_parse_order(order) for order in action.get("orders", [])]


def update_leverage(account: Account, market: Market, leverage: Leverage) -> None:
    if not 1 <= leverage.value <= market.max_leverage:
        raise ActionError("Invalid leverage value")
    if leverage.is_cross and market.only_isolated:
        raise ActionError("Cross margin is not allowed for this asset.")
    switches_type = leverage.is_cross != account.get_leverage(market.name).is_cross
    if switches_type and market.name in account.positions:
        raise ActionError("Cannot switch leverage type with open position.")
    account.leverages[market.name] = leverage


def _get_market(asset_index: int) -> Market:
    if asset_index >= len(UNIVERSE):
        raise ActionError(f"Invalid asset {asset_index}")
    return UNIVERSE[asset_index]


def _parse_order(item: Json) -> Order:
    order = Order(
        coin=_get_market(item["a"]).name,
        is_buy=item["b"],
        limit_price=Decimal(item["p"]),
        original_size=Decimal(item["s"]),
        reduce_only=item["r"],
        cloid=item.get("c"),
    )
    if trigger := item["t"].get("trigger"):
        order.trigger_price = Decimal(trigger["triggerPx"])
        order.tpsl, order.is_market = trigger["tpsl"], trigger["isMarket"]
    else:
        order.tif = item["t"]["limit"]["tif"]
    return order


def _cancel_order(
    state: State, account: Account, asset_index: int, order_id: int | str
) -> OrderStatus:
    coin = _get_market(asset_index).name
    for order in account.list_open_orders(coin):
        if order_id in (order.oid, order.cloid):
            finish_order(state, account, order, "canceled")
            return "success"
    return format_error(state, coin, MISSING_ORDER_MESSAGE)


def _modify_order(state: State, account: Account, order_id: int | str, replacement: Order) -> None:
    """Cancel, then place: a replacement that fails leaves the original canceled."""
    original = account.find_order(order_id)
    if not original or original.status != "open":
        raise ActionError("Cannot modify canceled or filled order")
    if original.awaits_trigger and not state.options.modifies_triggers:
        raise ActionError("Cannot modify trigger order")
    finish_order(state, account, original, "canceled")
    replacement.cloid = replacement.cloid or original.cloid
    if replacement.tif == "Gtc":
        replacement.tif = "Alo"
    grouping = "positionTpsl" if original.is_position_tpsl else "na"
    [status] = place_orders(state, account, [replacement], grouping)
    if isinstance(status, dict) and "error" in status:
        raise ActionError(status["error"])
