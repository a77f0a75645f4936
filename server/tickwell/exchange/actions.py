"""Builders of exchange actions. Key order is significant: the signature covers it."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, Literal

from tickwell.exchange.rounding import format_wire_decimal
from tickwell.exchange.types import TriggerKind

Action = dict[str, Any]
Grouping = Literal["na", "normalTpsl", "positionTpsl"]


@dataclass(frozen=True)
class Limit:
    time_in_force: Literal["Gtc", "Ioc", "Alo"]  # A market order is an Ioc beyond the book.


@dataclass(frozen=True)
class Trigger:
    """A market order that fires when the mark price reaches price."""

    kind: TriggerKind
    price: Decimal


@dataclass(frozen=True)
class OrderRequest:
    asset_index: int
    is_buy: bool
    limit_price: Decimal
    size: Decimal
    reduce_only: bool
    order_type: Limit | Trigger
    client_order_id: str | None = None


def generate_client_order_id() -> str:
    return f"0x{secrets.token_hex(16)}"


def build_order_action(orders: Sequence[OrderRequest], grouping: Grouping = "na") -> Action:
    """With grouping normalTpsl, orders is the entry followed by its triggers."""
    return {"type": "order", "orders": [_encode_order(o) for o in orders], "grouping": grouping}


def build_cancel_by_client_id_action(orders: Sequence[tuple[int, str]]) -> Action:
    """orders holds (asset index, client order id) pairs."""
    cancels = [{"asset": index, "cloid": cloid} for index, cloid in orders]
    return {"type": "cancelByCloid", "cancels": cancels}


def build_leverage_action(asset_index: int, leverage: int) -> Action:
    """Set the leverage of an asset, always with isolated margin."""
    return {"type": "updateLeverage", "asset": asset_index, "isCross": False, "leverage": leverage}


def _encode_order(order: OrderRequest) -> dict[str, Any]:
    encoded = {
        "a": order.asset_index,
        "b": order.is_buy,
        "p": format_wire_decimal(order.limit_price),
        "s": format_wire_decimal(order.size),
        "r": order.reduce_only,
        "t": _encode_order_type(order.order_type),
    }
    if order.client_order_id:
        encoded["c"] = order.client_order_id
    return encoded


def _encode_order_type(order_type: Limit | Trigger) -> dict[str, Any]:
    if isinstance(order_type, Limit):
        return {"limit": {"tif": order_type.time_in_force}}
    trigger_price = format_wire_decimal(order_type.price)
    return {"trigger": {"isMarket": True, "triggerPx": trigger_price, "tpsl": order_type.kind}}
