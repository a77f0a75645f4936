"""Joins decisions with their orders and snapshots, for the schemas to dump."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from tickwell.decisions.models import Decision
from tickwell.decisions.snapshots import load_snapshot
from tickwell.ledger.models import Order, OrderRole, OrderSide, OrderType
from tickwell.ledger.queries import list_decision_orders

COLUMN_NAMES = Decision.__table__.columns.keys()


def group_orders(decisions: Sequence[Decision]) -> dict[str | None, list[Order]]:
    """Return the stored orders by decision id, with the same queries for any number of them."""
    orders_by_decision_id = defaultdict(list)
    for order in list_decision_orders([decision.id for decision in decisions]):
        for decision_id in {order.decision_id, order.fill_decision_id}:
            orders_by_decision_id[decision_id].append(order)
    return orders_by_decision_id


def describe_decisions(decisions: Sequence[Decision]) -> list[dict[str, Any]]:
    orders_by_decision_id = group_orders(decisions)
    return [describe_decision(row, orders_by_decision_id[row.id]) for row in decisions]


def describe_decision(decision: Decision, orders: list[Order]) -> dict[str, Any]:
    planned_orders = [describe_planned_order(decision, row) for row in decision.planned_orders]
    return {
        **{name: getattr(decision, name) for name in COLUMN_NAMES},
        "orders": planned_orders or orders,
        "fees_usd": sum((fill.fee_usd for order in orders for fill in order.fills), Decimal(0)),
    }


def describe_decision_detail(decision: Decision) -> dict[str, Any]:
    return describe_decisions([decision])[0] | vars(load_snapshot(decision.id))


def describe_planned_order(decision: Decision, order: dict[str, Any]) -> dict[str, Any]:
    return {
        **order,
        **dict.fromkeys(("exchange_order_id", "reason", "confirmed_at", "finished_at")),
        "decision_id": decision.id,
        "bot_id": decision.bot_id,
        "side": OrderSide(order["side"]),
        "type": OrderType(order["type"]),
        "role": OrderRole(order["role"]),
        "reduce_only": order["role"] != OrderRole.ENTRY,
        "executed_size": 0,
        "fills": [],
    }
