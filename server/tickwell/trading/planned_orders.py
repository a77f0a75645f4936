"""The orders that a dry run would place."""

from decimal import Decimal
from typing import Any

from tickwell.ledger.models import OrderRole, OrderSide, OrderType
from tickwell.risk.plans import ClosePlan, EntryPlan, MoveStopPlan, Plan
from tickwell.trading.context.snapshot import Json

PlacingPlan = EntryPlan | ClosePlan | MoveStopPlan
OrderTerms = tuple[OrderRole, OrderType, Decimal | None]


def list_planned_orders(plans: list[Plan], snapshot: Json) -> list[dict[str, Any]]:
    leverages = {position["symbol"]: position["leverage"] for position in snapshot["positions"]}
    return [
        {
            "symbol": plan.symbol,
            "side": OrderSide.BUY if plan.is_long == (role == OrderRole.ENTRY) else OrderSide.SELL,
            "type": order_type,
            "role": role,
            "size": float(plan.size),
            "price": None if price is None else float(price),
            "leverage": plan.leverage if isinstance(plan, EntryPlan) else leverages[plan.symbol],
        }
        for plan in plans
        if isinstance(plan, PlacingPlan)
        for role, order_type, price in list_order_terms(plan)
    ]


def list_order_terms(plan: PlacingPlan) -> list[OrderTerms]:
    if isinstance(plan, ClosePlan):
        return [(OrderRole.EXIT, OrderType.MARKET, None)]
    stop: OrderTerms = (OrderRole.STOP, OrderType.STOP, plan.stop_price)
    if isinstance(plan, MoveStopPlan):
        return [stop]
    entry_type = OrderType(plan.order_type)
    entry_price = plan.limit_price if entry_type == OrderType.LIMIT else None
    terms = [(OrderRole.ENTRY, entry_type, entry_price), stop]
    if plan.take_profit_price is not None:
        terms.append((OrderRole.TAKE_PROFIT, OrderType.MARKET, plan.take_profit_price))
    return terms
