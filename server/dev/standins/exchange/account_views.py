"""Orders, positions and balances in the exchange's response shapes."""

from decimal import Decimal

from . import margin
from .markets import MARKETS
from .models import Account, Json, Order, Position
from .state import State
from .units import ZERO, format_decimal, get_time_ms, round_usd


def serialize_order(account: Account, order: Order) -> Json:
    trigger_price = order.trigger_price or ZERO
    condition = "Triggered" if order.is_triggered else "N/A"
    if order.awaits_trigger:
        comparison = "above" if order.triggers_above else "below"
        condition = f"Price {comparison} {trigger_price:f}"
    children = account.list_open_children(order.oid) if order.status == "open" else []
    return {
        "coin": order.coin,
        "side": "B" if order.is_buy else "A",
        "limitPx": format_decimal(order.limit_price),
        "sz": format_decimal(order.remaining_size),
        "oid": order.oid,
        "timestamp": order.created_ms,
        "triggerCondition": condition,
        "isTrigger": order.awaits_trigger,
        "triggerPx": format_decimal(trigger_price if order.awaits_trigger else ZERO),
        "children": [serialize_order(account, child) for child in children],
        "isPositionTpsl": order.is_position_tpsl,
        "reduceOnly": order.reduce_only,
        "orderType": _describe_order_type(order),
        "origSz": format_decimal(order.original_size),
        "tif": order.tif,
        "cloid": order.cloid,
    }


def serialize_open_orders(account: Account) -> list[Json]:
    return [serialize_order(account, order) for order in reversed(account.open_orders.values())]


def serialize_clearinghouse_state(state: State, account: Account) -> Json:
    positions = list(account.positions.values())
    cross_positions = margin.list_cross_positions(account)
    return {
        "marginSummary": _summarize_margin(state, account, positions),
        "crossMarginSummary": _summarize_margin(state, account, cross_positions),
        "crossMaintenanceMarginUsed": _format_usd(margin.compute_cross_maintenance(state, account)),
        "withdrawable": _format_usd(margin.compute_free_margin(state, account)),
        "assetPositions": [
            {"type": "oneWay", "position": _serialize_position(state, account, position)}
            for position in positions
        ],
        "time": get_time_ms(),
    }


def _describe_order_type(order: Order) -> str:
    if not order.tpsl:
        return "Market" if order.tif == "FrontendMarket" else "Limit"
    purpose = "Stop" if order.tpsl == "sl" else "Take Profit"
    return f"{purpose} {'Market' if order.is_market else 'Limit'}"


def _summarize_margin(state: State, account: Account, positions: list[Position]) -> Json:
    equity = margin.compute_equity(state, account, positions)
    notional = signed_notional = margin_used = ZERO
    for position in positions:
        position_notional = margin.compute_notional(state, position)
        notional += position_notional
        signed_notional += position_notional.copy_sign(position.size)
        margin_used += margin.compute_margin_used(state, account, position)
    return {
        "accountValue": _format_usd(equity),
        "totalNtlPos": _format_usd(notional),
        "totalRawUsd": _format_usd(equity - signed_notional),
        "totalMarginUsed": _format_usd(margin_used),
    }


def _serialize_position(state: State, account: Account, position: Position) -> Json:
    leverage = account.get_leverage(position.coin)
    cost = position.size * position.entry_price
    leverage_view: Json = {"type": "cross", "value": leverage.value}
    if not leverage.is_cross:
        leverage_view |= {
            "type": "isolated",
            "rawUsd": _format_usd(position.isolated_margin - cost),
        }
    pnl = position.compute_pnl(state.prices.get_mark_price(position.coin))
    liquidation_price = margin.compute_liquidation_price(state, account, position)
    funding_paid = _format_usd(position.funding_paid)
    return {
        "coin": position.coin,
        "szi": format_decimal(position.size),
        "leverage": leverage_view,
        "entryPx": format_decimal(position.entry_price),
        "positionValue": _format_usd(margin.compute_notional(state, position)),
        "unrealizedPnl": _format_usd(pnl),
        "returnOnEquity": format_decimal(pnl * leverage.value / abs(cost)),
        "liquidationPx": format_decimal(liquidation_price) if liquidation_price else None,
        "marginUsed": _format_usd(margin.compute_margin_used(state, account, position)),
        "maxLeverage": MARKETS[position.coin].max_leverage,
        "cumFunding": dict.fromkeys(("allTime", "sinceOpen", "sinceChange"), funding_paid),
    }


def _format_usd(amount: Decimal) -> str:
    return format_decimal(round_usd(amount))
