from datetime import timedelta
from decimal import Decimal

import pytest

from tests.risk.builders import ETH_LONG, NOW, build_action, get_rejection, validate_decision
from tickwell.exchange.types import Asset, MarginTier, Market
from tickwell.risk.state import RestingEntry

OPEN_BTC = build_action("open_long")


def test_hold_is_accepted():
    assert validate_decision().validation == "accepted"


def test_entry_defaults_to_market_order_at_sizing_limit_and_1x():
    [plan] = validate_decision(OPEN_BTC).plans

    assert (plan.order_type, plan.size, plan.leverage) == ("market", Decimal("0.00995"), 1)


def test_slippage_and_rounding_do_not_count_as_trimming():
    assert (
        validate_decision(build_action("open_long", notional_usd=Decimal(1_000))).validation
        == "accepted"
    )


@pytest.mark.parametrize(
    ("action", "stop_price", "take_profit_price"),
    [("open_long", 98_000, 104_000), ("open_short", 102_000, 96_000)],
)
def test_stop_and_take_profit_are_price_moves_from_entry(action, stop_price, take_profit_price):
    [plan] = validate_decision(build_action(action), limits={"take_profit_pct": Decimal(4)}).plans

    assert (plan.stop_price, plan.take_profit_price) == (stop_price, take_profit_price)


def test_leverage_above_bot_limit_is_trimmed_with_both_values_recorded():
    result = validate_decision(build_action("open_long", leverage=10))

    [check] = [check for check in result.checks if check.result == "trimmed"]
    assert (check.name, check.requested, check.applied, check.limit) == ("leverage", 10, 5, 5)
    assert result.notes == ["Asked for 10x. Your limit is 5x."]


def test_leverage_above_asset_limit_is_trimmed():
    result = validate_decision(build_action("open_long", "DOGE", leverage=5))

    assert result.notes == ["Asked for 5x. The exchange's limit for DOGE is 3x."]


def test_leverage_is_trimmed_to_margin_tier_of_order():
    asset = Asset("BTC", 0, 5, 40, margin_tiers=(MarginTier(Decimal(500), 4),))
    market = {"markets": {"BTC": Market(asset, Decimal(100_000))}}

    [plan] = validate_decision(build_action("open_long", leverage=5), market=market).plans

    assert plan.leverage == 4


def test_leverage_is_lowered_until_stop_precedes_liquidation():
    limits = {"max_leverage": 20, "stop_loss_pct": Decimal(8)}

    [plan] = validate_decision(build_action("open_long", leverage=20), limits=limits).plans

    assert plan.leverage == 10


def test_entry_is_rejected_if_liquidation_precedes_stop_at_1x():
    market = {"markets": {"BTC": Market(Asset("BTC", 0, 5, 1), Decimal(100_000))}}
    limits = {"stop_loss_pct": Decimal(50)}

    result = validate_decision(build_action("open_short"), limits=limits, market=market)

    assert get_rejection(result) == "liquidation"


def test_prices_are_rounded_to_the_asset_decimal_limit():
    [plan] = validate_decision(build_action("open_long", "DOGE")).plans

    assert (plan.limit_price, plan.stop_price) == (Decimal("0.08321"), Decimal("0.08115"))


def test_percent_sizing_uses_leverage_after_trimming():
    limits = {"sizing_mode": "pctEquity", "sizing_value": Decimal(2)}

    result = validate_decision(build_action("open_long", leverage=10), limits=limits)

    assert [check.limit for check in result.checks if check.name == "orderSize"] == [1_000]


def test_oversize_order_is_trimmed_to_sizing_limit():
    result = validate_decision(build_action("open_long", notional_usd=Decimal(4_000)))

    assert (result.validation, result.plans[0].size) == ("trimmed", Decimal("0.00995"))


def test_resting_entry_counts_toward_exposure():
    account = {"resting_entries": {"ETH": RestingEntry(True, Decimal("2.25"), Decimal(2_000))}}

    result = validate_decision(OPEN_BTC, account=account)

    assert result.notes == ["Only $500 of your $5,000 exposure limit is free."]


def test_order_is_trimmed_to_leave_margin_for_fees():
    action = build_action("open_long", notional_usd=Decimal(500), leverage=5)

    [plan] = validate_decision(action, account={"free_margin_usd": Decimal(100)}).plans

    assert 480 < plan.size * plan.limit_price < 490


def test_order_below_exchange_minimum_is_rejected_naming_the_minimum():
    result = validate_decision(build_action("open_long", notional_usd=Decimal(7)))

    assert result.validation == "rejected"
    assert "minimum of $10" in result.notes[0]


@pytest.mark.parametrize(
    ("changes", "expected_check"),
    [
        ({"limits": {"symbols": ("ETH",)}}, "symbol"),
        ({"market": {"markets": {"BTC": Market(Asset("BTC", 0, 5, 40, True), 1)}}}, "symbol"),
        ({"limits": {"allow_long": False}}, "side"),
        ({"limits": {"allowed_order_types": ("limit",)}}, "orderType"),
        ({"account": {"is_daily_loss_reached": True}}, "dailyLoss"),
        ({"market": {"stale_symbols": {"BTC"}}}, "marketData"),
        ({"account": {"unavailable_symbols": {"BTC"}}}, "symbolAvailable"),
        ({"account": {"positions": {"BTC": ETH_LONG}}}, "symbolAvailable"),
        ({"account": {"last_closed_at": {"BTC": NOW - timedelta(seconds=899)}}}, "cooldown"),
        (
            {"limits": {"max_open_positions": 1}, "account": {"positions": {"ETH": ETH_LONG}}},
            "openPositions",
        ),
    ],
)
def test_entry_is_rejected_by_the_breached_check(changes, expected_check):
    assert get_rejection(validate_decision(OPEN_BTC, **changes)) == expected_check


def test_entry_is_accepted_once_cooldown_has_passed():
    account = {"last_closed_at": {"BTC": NOW - timedelta(minutes=15)}}

    assert validate_decision(OPEN_BTC, account=account).validation == "accepted"


@pytest.mark.parametrize(
    ("action", "price"), [("open_long", 100_501), ("open_short", 99_499), ("open_long", 0)]
)
def test_limit_price_beyond_slippage_or_zero_is_rejected(action, price):
    result = validate_decision(build_action(action, order_type="limit", price=Decimal(price)))

    assert get_rejection(result) == "limitPrice"


def test_price_without_order_type_is_not_sent_as_market_order():
    assert (
        get_rejection(validate_decision(build_action("open_long", price=Decimal(90_000))))
        == "orderType"
    )


def test_later_entry_is_checked_against_exposure_of_earlier_entry():
    limits = {"max_exposure_usd": Decimal(1_000)}

    result = validate_decision(OPEN_BTC, build_action("open_long", "ETH"), limits=limits)

    assert (result.validation, get_rejection(result)) == ("trimmed", "minimumSize")


def test_entry_cannot_be_cancelled_in_the_same_decision_to_enter_again():
    result = validate_decision(OPEN_BTC, build_action("cancel_entry"), OPEN_BTC)

    assert len(result.plans) == 1


@pytest.mark.parametrize(("cooldown_min", "plan_count"), [(0, 2), (15, 1)])
def test_close_frees_symbol_for_reversal_unless_cooldown_applies(cooldown_min, plan_count):
    result = validate_decision(
        build_action("close", "ETH"),
        build_action("open_short", "ETH"),
        limits={"reentry_cooldown_min": cooldown_min},
        account={"positions": {"ETH": ETH_LONG}},
    )

    assert len(result.plans) == plan_count
