import contextlib
import json
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tickwell.risk.decision_format import (
    DECISION_JSON_SCHEMA,
    FORMAT_INSTRUCTIONS,
    Action,
    ActionType,
    ModelDecision,
)
from tickwell.risk.json_extraction import UnreadableReplyError
from tickwell.risk.parser import MAX_REPLY_LENGTH, parse_reply

SYMBOLS = ["BTC", "kPEPE"]
HOLD = '{"summary": "Wait.", "actions": []}'


def build_reply(**fields):
    action = {"action": "open_long", "symbol": "BTC", "notional_usd": 2500, **fields}
    return json.dumps({"summary": "Trend.", "actions": [action]})


REPLY = build_reply()
EXPECTED = ModelDecision("Trend.", (Action(ActionType.OPEN_LONG, "BTC", None, Decimal(2500)),))


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(REPLY, id="omitted nullable fields"),
        pytest.param(f"```json\n{REPLY}\n```", id="code fence"),
        pytest.param(f'My "view" {{so far:\n{REPLY}\nGood luck!', id="prose"),
        pytest.param(f"<think>{HOLD}</think>{REPLY}", id="reasoning"),
        pytest.param(f"{HOLD}</think>{REPLY}", id="reasoning without opening tag"),
        pytest.param(f'[55.1, 60.2] {{"rsi": [1, 2]}} {REPLY}', id="indicators first"),
        pytest.param(f"{REPLY}\n{REPLY}", id="repeated"),
        pytest.param("\ufeff" + REPLY.replace("BTC", "B\u200bTC"), id="invisible characters"),
        pytest.param(REPLY.translate(str.maketrans('{}[]:,"', "｛｝［］：，＂")), id="full width"),
        pytest.param(build_reply(action="OPEN_Long", symbol="btc"), id="letter case"),
        pytest.param(build_reply(symbol="BTCUSDT"), id="pair"),
        pytest.param(build_reply(symbol="BTC-PERP"), id="perpetual suffix"),
        pytest.param(build_reply(notional_usd="2500"), id="quoted number"),
    ],
)
def test_unambiguous_notation_is_normalized(reply):
    assert parse_reply(reply, SYMBOLS) == EXPECTED


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param("I would buy BTC.", id="prose only"),
        pytest.param(REPLY[:-2], id="truncated"),
        pytest.param(f"{REPLY} Correction: {HOLD[:20]}", id="truncated correction"),
        pytest.param(f"{REPLY} or {HOLD}", id="two candidates"),
        pytest.param(f"{REPLY} or {build_reply(action='sell')}", id="invalid second candidate"),
        pytest.param(f"<think>{REPLY}", id="unfinished reasoning"),
        pytest.param(f'{{"decision": {REPLY}}}', id="wrapped"),
        pytest.param(REPLY.replace("}]", ",}]"), id="trailing comma"),
        pytest.param(REPLY.replace("2500", '1, "notional_usd": 2'), id="duplicate field"),
        pytest.param(build_reply(stop_loss=1), id="unknown field"),
        pytest.param(build_reply(notional_usd="2000-2500"), id="range"),
        pytest.param(build_reply(notional_usd="2,500"), id="ambiguous separator"),
        pytest.param(build_reply(notional_usd=-1), id="negative"),
        pytest.param(build_reply(notional_usd=float("nan")), id="NaN"),
        pytest.param(build_reply(notional_usd=float("inf")), id="infinity"),
        pytest.param(REPLY.replace("2500", "1e99999999999999999999"), id="huge exponent"),
        pytest.param(build_reply(leverage=True), id="boolean"),
        pytest.param(build_reply(leverage=2.5), id="fractional leverage"),
        pytest.param('{"actions":' + "[" * 50_000 + "}", id="deep nesting"),
        pytest.param(REPLY + " " * MAX_REPLY_LENGTH, id="too long"),
    ],
)
def test_reply_that_needs_repair_is_rejected(reply):
    with pytest.raises(UnreadableReplyError):
        parse_reply(reply, SYMBOLS)


def test_unknown_action_is_rejected_by_name():
    with pytest.raises(UnreadableReplyError, match='"update_stop"'):
        parse_reply(build_reply(action="update_stop"), SYMBOLS)


def test_symbol_gets_exchange_letter_case():
    assert parse_reply(build_reply(symbol="KPEPE/USD"), SYMBOLS).actions[0].symbol == "kPEPE"


def test_text_keeps_its_punctuation_braces_and_tags():
    summary = "趋势向上，“买入” } <think>"

    reply = json.dumps({"summary": summary, "actions": []}, ensure_ascii=False)

    assert parse_reply(reply, SYMBOLS).summary == summary


def test_lone_surrogate_is_removed_so_that_text_can_be_stored():
    assert parse_reply(HOLD.replace("Wait", "Wait\\ud800"), SYMBOLS).summary == "Wait."


def test_prompt_and_structured_output_schema_name_every_action():
    action_schema = DECISION_JSON_SCHEMA["properties"]["actions"]["items"]

    assert action_schema["properties"]["action"]["enum"] == list(ActionType)
    assert all(name in FORMAT_INSTRUCTIONS for name in ActionType)


@settings(derandomize=True, deadline=None)
@given(st.integers(0, len(REPLY)), st.integers(0, 5), st.text('{}[]",:\\<>-e1“ ', max_size=4))
def test_corrupted_reply_raises_only_the_parser_error(index, removed_count, inserted_text):
    reply = REPLY[:index] + inserted_text + REPLY[index + removed_count :]

    with contextlib.suppress(UnreadableReplyError):
        assert isinstance(parse_reply(reply, SYMBOLS), ModelDecision)
