"""Canonical form of actions.

Like the real exchange, the simulator hashes its own encoding of the parsed action, so a client that
signs another key order or number format recovers an unknown signer.
"""

import re
from decimal import Decimal
from typing import Any, TypeVar

from .errors import MalformedRequestError
from .models import Json

Value = TypeVar("Value")


def read_field(source: Any, key: str, expected_type: type[Value]) -> Value:
    value = source.get(key) if isinstance(source, dict) else None
    if type(value) is not expected_type:
        raise MalformedRequestError(f"{key} must be {expected_type.__name__}, got {value!r}")
    return value


def read_unsigned(source: Any, key: str) -> int:
    value = read_field(source, key, int)
    if not 0 <= value < 2**64:
        raise MalformedRequestError(f"{key} must be an unsigned 64-bit integer, got {value}")
    return value


def read_text(source: Any, key: str, pattern: str) -> str:
    value = read_field(source, key, str)
    if not re.fullmatch(pattern, value):
        raise MalformedRequestError(f"{key} must match {pattern}, got {value!r}")
    return value


def read_address(source: Any, key: str) -> str:
    return read_text(source, key, "0x[0-9a-fA-F]{40}").lower()


def read_order_id(source: Json, key: str) -> int | str:
    is_cloid = isinstance(source.get(key), str)
    return _read_cloid(source, key) if is_cloid else read_unsigned(source, key)


def canonicalize_action(action: Json) -> Json:
    action_type = read_field(action, "type", str)
    fields: Json
    match action_type:
        case "order":
            orders = [_canonicalize_order(order) for order in read_field(action, "orders", list)]
            grouping = read_text(action, "grouping", "na|normalTpsl|positionTpsl")
            fields = {"orders": orders, "grouping": grouping}
        case "cancel":
            cancels = [
                {"a": read_unsigned(item, "a"), "o": read_unsigned(item, "o")}
                for item in read_field(action, "cancels", list)
            ]
            fields = {"cancels": cancels}
        case "cancelByCloid":
            cloid_cancels = [
                {"asset": read_unsigned(item, "asset"), "cloid": _read_cloid(item, "cloid")}
                for item in read_field(action, "cancels", list)
            ]
            fields = {"cancels": cloid_cancels}
        case "updateLeverage":
            fields = {
                "asset": read_unsigned(action, "asset"),
                "isCross": read_field(action, "isCross", bool),
                "leverage": read_unsigned(action, "leverage"),
            }
        case "modify":
            order = _canonicalize_order(read_field(action, "order", dict))
            fields = {"oid": read_order_id(action, "oid"), "order": order}
        case _:
            raise MalformedRequestError(f"unsupported action type {action_type!r}")
    return {"type": action_type, **fields}


def _canonicalize_order(order: Json) -> Json:
    canonical = {
        "a": read_unsigned(order, "a"),
        "b": read_field(order, "b", bool),
        "p": _read_decimal(order, "p"),
        "s": _read_decimal(order, "s"),
        "r": read_field(order, "r", bool),
        "t": _canonicalize_order_type(read_field(order, "t", dict)),
    }
    if order.get("c") is not None:
        canonical["c"] = _read_cloid(order, "c")
    return canonical


def _canonicalize_order_type(order_type: Json) -> Json:
    if "limit" in order_type:
        return {"limit": {"tif": read_text(order_type["limit"], "tif", "Gtc|Ioc|Alo")}}
    trigger = read_field(order_type, "trigger", dict)
    return {
        "trigger": {
            "isMarket": read_field(trigger, "isMarket", bool),
            "triggerPx": _read_decimal(trigger, "triggerPx"),
            "tpsl": read_text(trigger, "tpsl", "tp|sl"),
        }
    }


def _read_decimal(source: Json, key: str) -> str:
    text = read_text(source, key, r"[0-9]{1,15}(\.[0-9]{1,8})?")
    return f"{Decimal(text).normalize():f}"


def _read_cloid(source: Json, key: str) -> str:
    return "0x" + read_text(source, key, "(0x)?[0-9a-fA-F]{32}").lower().removeprefix("0x")
