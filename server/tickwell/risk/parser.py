"""Turns a model's reply into a `ModelDecision`. It normalizes notation and never repairs."""

import json
import re
from collections.abc import Collection
from decimal import Decimal
from typing import Any

from tickwell.risk.decision_format import (
    DECISION_FIELDS,
    MAX_ACTION_COUNT,
    Action,
    ActionType,
    FieldSpec,
    ModelDecision,
)
from tickwell.risk.json_extraction import (
    UnreadableReplyError,
    convert_full_width,
    extract_json_objects,
)

MAX_REPLY_LENGTH = 200_000
MAX_TEXT_LENGTH = 1_000
MAX_QUOTED_LENGTH = 40
MAX_NUMBER = Decimal(10) ** 15

DECISION_KEY = re.compile(r'"\s*(?:actions?|summary)\s*"', re.IGNORECASE)
PLAIN_NUMBER = re.compile(r"[0-9]+(?:\.[0-9]+)?")
PAIR_SUFFIX = re.compile(r"[-/_: ]?(?:USDT|USDC|USD|PERP)$")
CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")


def parse_reply(reply: str, known_symbols: Collection[str]) -> ModelDecision:
    """Raises `UnreadableReplyError` unless `reply` holds exactly one distinct, valid decision.

    An invalid candidate beside a valid one also raises: it may be the model's correction.
    """
    if len(reply) > MAX_REPLY_LENGTH:
        raise UnreadableReplyError("The answer is too long to be a decision.")
    decisions = {
        parse_candidate(text, known_symbols)
        for text in extract_json_objects(reply)
        if DECISION_KEY.search(text)
    }
    if not decisions:
        raise UnreadableReplyError("The answer contains no decision.")
    if len(decisions) > 1:
        raise UnreadableReplyError("The answer contains different decisions.")
    return decisions.pop()


def parse_candidate(text: str, known_symbols: Collection[str]) -> ModelDecision:
    try:
        document = json.loads(
            text,
            parse_float=Decimal,
            parse_int=Decimal,
            parse_constant=Decimal,
            object_pairs_hook=build_object,
            strict=False,
        )
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise UnreadableReplyError("The answer is not valid JSON.") from error
    values = read_fields(document, DECISION_FIELDS)
    actions = tuple(
        Action(
            **{
                **item,
                "action": ActionType(item["action"]),
                "symbol": normalize_symbol(item["symbol"], known_symbols),
            }
        )
        for item in values["actions"]
    )
    return ModelDecision(values["summary"], actions)


def build_object(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    values = {key.strip().lower(): value for key, value in pairs}
    if len(values) != len(pairs):
        raise UnreadableReplyError("The answer gives a field twice.")
    return values


def read_fields(document: Any, fields: tuple[FieldSpec, ...]) -> dict[str, Any]:
    if not isinstance(document, dict):
        raise UnreadableReplyError("An action in the answer is not an object.")
    unknown_names = sorted(document.keys() - {field.name for field in fields})
    if unknown_names:
        raise UnreadableReplyError(
            f"The answer has an unknown field, {quote_value(unknown_names[0])}."
        )
    return {field.name: read_value(document.get(field.name), field) for field in fields}


def read_value(value: Any, field: FieldSpec) -> Any:
    if value is None:
        if field.is_nullable:
            return None
        raise UnreadableReplyError(f'The answer has no "{field.name}".')
    if field.json_type == "array":
        return read_array(value, field)
    if field.json_type == "string":
        return read_string(value, field)
    number = read_number(value, field)
    if field.json_type == "number":
        return number
    if number != number.to_integral_value():
        raise build_value_error(value, field, "a whole number")
    return int(number)


def read_array(value: Any, field: FieldSpec) -> list[dict[str, Any]]:
    if not isinstance(value, list):
        raise build_value_error(value, field, "a list")
    if len(value) > MAX_ACTION_COUNT:
        raise UnreadableReplyError(f"The answer has more than {MAX_ACTION_COUNT} actions.")
    return [read_fields(item, field.item_fields) for item in value]


def read_string(value: Any, field: FieldSpec) -> str:
    if not isinstance(value, str):
        raise build_value_error(value, field, "text")
    if not field.choices:
        return CONTROL_OR_SURROGATE.sub("", value).strip()[:MAX_TEXT_LENGTH]
    choice = convert_full_width(value).strip().lower()
    if choice not in field.choices:
        raise build_value_error(value, field, f"one of {', '.join(field.choices)}")
    return choice


def read_number(value: Any, field: FieldSpec) -> Decimal:
    if isinstance(value, str) and PLAIN_NUMBER.fullmatch(text := convert_full_width(value).strip()):
        value = Decimal(text)
    if not (isinstance(value, Decimal) and value.is_finite() and 0 <= value < MAX_NUMBER):
        raise build_value_error(value, field, "a single non-negative number")
    return value


def normalize_symbol(text: str, known_symbols: Collection[str]) -> str:
    """Returns the exchange's spelling (`kPEPE` for `KPEPE-PERP`) of a known symbol."""
    symbols_by_upper_case = {symbol.upper(): symbol for symbol in known_symbols}
    name = convert_full_width(text).upper()[:MAX_QUOTED_LENGTH]
    while name not in symbols_by_upper_case and (suffix := PAIR_SUFFIX.search(name, 1)):
        name = name[: suffix.start()]
    return symbols_by_upper_case.get(name, name)


def build_value_error(value: Any, field: FieldSpec, expected: str) -> UnreadableReplyError:
    given = quote_value(value) if isinstance(value, str | Decimal) else "something else"
    return UnreadableReplyError(f'"{field.name}" must be {expected}; the answer gives {given}.')


def quote_value(value: str | Decimal) -> str:
    return '"' + CONTROL_OR_SURROGATE.sub("", str(value))[:MAX_QUOTED_LENGTH] + '"'
