"""The one description of a model's reply.

The prompt's format section, the providers' structured-output schema and the parser are all
derived from `DECISION_FIELDS`, so they cannot disagree.
"""

import json
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Any

MAX_ACTION_COUNT = 30


class ActionType(StrEnum):
    OPEN_LONG = "open_long"
    OPEN_SHORT = "open_short"
    CLOSE = "close"
    MOVE_STOP = "move_stop"
    CANCEL_ENTRY = "cancel_entry"


@dataclass(frozen=True)
class Action:
    action: ActionType
    symbol: str
    order_type: str | None = None
    notional_usd: Decimal | None = None
    leverage: int | None = None
    price: Decimal | None = None
    close_pct: Decimal | None = None
    reason: str | None = None


@dataclass(frozen=True)
class ModelDecision:
    """An empty `actions` is a hold."""

    summary: str
    actions: tuple[Action, ...]


@dataclass(frozen=True)
class FieldSpec:
    name: str
    json_type: str
    description: str
    is_nullable: bool = True
    choices: tuple[str, ...] = ()
    item_fields: tuple["FieldSpec", ...] = ()


ACTION_DESCRIPTIONS = {
    ActionType.OPEN_LONG: "open a long; no adding to a position",
    ActionType.OPEN_SHORT: "open a short",
    ActionType.CLOSE: "close all or part of your position",
    ActionType.MOVE_STOP: "move your stop to price, only toward less risk, not past the mark",
    ActionType.CANCEL_ENTRY: "cancel your resting entry",
}

ACTION_FIELDS = (
    FieldSpec(
        "action",
        "string",
        "; ".join(f"{name} ({text})" for name, text in ACTION_DESCRIPTIONS.items()),
        is_nullable=False,
        choices=tuple(name.value for name in ActionType),
    ),
    FieldSpec("symbol", "string", "one of your markets", is_nullable=False),
    FieldSpec("order_type", "string", "entries: market or limit", choices=("market", "limit")),
    FieldSpec("notional_usd", "number", "entries: position value; null is your size limit"),
    FieldSpec("leverage", "integer", "entries: null is 1"),
    FieldSpec("price", "number", "limit entries and move_stop"),
    FieldSpec("close_pct", "number", "close: null is 100"),
    FieldSpec("reason", "string", "why, with the exit plan; shown to you in later cycles"),
)

DECISION_FIELDS = (
    FieldSpec("summary", "string", "one or two sentences", is_nullable=False),
    FieldSpec(
        "actions",
        "array",
        "carried out in order; empty to hold",
        is_nullable=False,
        item_fields=ACTION_FIELDS,
    ),
)


def build_object_schema(fields: tuple[FieldSpec, ...]) -> dict[str, Any]:
    """Uses only the JSON Schema keywords that every provider accepts."""
    return {
        "type": "object",
        "properties": {field.name: build_field_schema(field) for field in fields},
        "required": [field.name for field in fields],
        "additionalProperties": False,
    }


def build_field_schema(field: FieldSpec) -> dict[str, Any]:
    schema: dict[str, Any] = {"type": field.json_type}
    if field.choices:
        schema["enum"] = list(field.choices)
    if field.item_fields:
        schema["items"] = build_object_schema(field.item_fields)
    if field.is_nullable:
        schema = {"anyOf": [schema, {"type": "null"}]}
    return {**schema, "description": field.description}


def build_example(fields: tuple[FieldSpec, ...]) -> dict[str, Any]:
    return {
        field.name: [build_example(field.item_fields)] if field.item_fields else field.json_type
        for field in fields
    }


def build_format_instructions() -> str:
    return "\n".join(
        [
            "Reply with one JSON object and nothing else, with these fields and types:",
            json.dumps(build_example(DECISION_FIELDS), separators=(",", ":")),
            *(f"{field.name}: {field.description}" for field in DECISION_FIELDS + ACTION_FIELDS),
            "Set unused fields to null. Give single non-negative numbers, never ranges.",
        ]
    )


DECISION_JSON_SCHEMA = build_object_schema(DECISION_FIELDS)
FORMAT_INSTRUCTIONS = build_format_instructions()
