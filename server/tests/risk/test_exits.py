from decimal import Decimal

import pytest

from tests.risk.builders import ETH_LONG, build_action, get_rejection, validate_decision
from tickwell.risk.state import RestingEntry

HOLDING_ETH = {"positions": {"ETH": ETH_LONG}}


def test_limits_never_block_a_close():
    result = validate_decision(
        build_action("close", "ETH"),
        limits={"symbols": ("BTC",), "allow_long": False, "allowed_order_types": ("limit",)},
        account={**HOLDING_ETH, "is_daily_loss_reached": True, "free_margin_usd": Decimal(0)},
        market={"stale_symbols": {"ETH"}},
    )

    assert (result.validation, result.plans[0].is_full_close) == ("accepted", True)


def test_partial_close_is_sized_from_the_position():
    action = build_action("close", "ETH", close_pct=Decimal(25))

    [plan] = validate_decision(action, account=HOLDING_ETH).plans

    assert (plan.size, plan.is_full_close) == (Decimal("0.25"), False)


@pytest.mark.parametrize("close_pct", ["0.4", "99.6"])
def test_partial_close_with_a_part_below_minimum_becomes_full_close(close_pct):
    result = validate_decision(
        build_action("close", "ETH", close_pct=Decimal(close_pct)), account=HOLDING_ETH
    )

    assert result.plans[0].size == 1
    assert "minimum of $10" in result.notes[0]


def test_close_above_100_percent_closes_only_the_position():
    action = build_action("close", "ETH", close_pct=Decimal(200))

    assert validate_decision(action, account=HOLDING_ETH).plans[0].size == 1


def test_repeated_close_is_rejected():
    close = build_action("close", "ETH")

    assert get_rejection(validate_decision(close, close, account=HOLDING_ETH)) == "position"


def test_position_of_another_owner_cannot_be_closed():
    result = validate_decision(
        build_action("close", "ETH"), account={"unavailable_symbols": {"ETH"}}
    )

    assert get_rejection(result) == "position"


def test_stop_moves_toward_less_risk():
    action = build_action("move_stop", "ETH", price=Decimal("1980.01"))

    assert validate_decision(action, account=HOLDING_ETH).plans[0].stop_price == Decimal("1980.1")


@pytest.mark.parametrize("price", [1_950, 1_960, 2_000, 2_100, 0])
def test_stop_cannot_widen_repeat_or_pass_the_mark(price):
    result = validate_decision(
        build_action("move_stop", "ETH", price=Decimal(price)), account=HOLDING_ETH
    )

    assert get_rejection(result) == "stopPrice"


def test_cancel_frees_symbol_for_a_new_entry():
    account = {"resting_entries": {"ETH": RestingEntry(True, Decimal(1), Decimal(1_900))}}

    result = validate_decision(
        build_action("cancel_entry", "ETH"), build_action("open_long", "ETH"), account=account
    )

    assert result.validation == "accepted"


def test_cancel_without_resting_entry_is_rejected():
    assert get_rejection(validate_decision(build_action("cancel_entry"))) == "restingEntry"
