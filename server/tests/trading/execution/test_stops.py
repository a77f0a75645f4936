from decimal import Decimal

import pytest

from tests.support.execution import build_action, open_long, rest_long
from tickwell.ledger.models import CloseCause

HALF = Decimal("0.5")


def test_rejected_attached_stop_is_replaced_by_a_standalone_one(account_driver, bot_driver):
    account_driver.exchange.add_fault("rejection", order_kind="stop")

    bot_driver.decide(open_long())

    assert account_driver.list_triggers() == [(1, 1_900)]


def test_position_is_closed_and_reported_if_no_stop_can_be_placed(account_driver, bot_driver):
    account_driver.exchange.add_fault("rejection", order_kind="stop", count=None)

    bot_driver.decide(open_long())

    assert account_driver.get_position() == 0
    assert bot_driver.get_trade().close_cause == CloseCause.PROTECTIVE
    assert "Stop could not be placed" in bot_driver.list_notification_titles()


@pytest.mark.parametrize("children", ["canceled", "active"])
def test_partly_filled_market_entry_has_one_stop_of_the_filled_size(
    account_driver, bot_driver, children
):
    account_driver.exchange.set_options(partial_ioc_children=children)
    account_driver.exchange.add_fault("partialFill", order_kind="entry")

    bot_driver.decide(open_long())

    assert account_driver.list_triggers() == [(HALF, 1_900)]


def test_partly_filled_resting_entry_gets_a_stop_within_15_seconds(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    account_driver.exchange.add_fault("partialFill", order_kind="entry")

    account_driver.set_price(1_900)
    account_driver.run_beat()

    assert account_driver.list_triggers() == [(HALF, 1_805)]


def test_partial_fill_between_two_sampled_prices_gets_a_stop_within_15_seconds(
    account_driver, bot_driver
):
    bot_driver.decide(rest_long())

    account_driver.fill_entry(HALF)
    account_driver.run_beat()

    assert account_driver.list_triggers() == [(HALF, 1_805)]


def test_stop_of_a_partial_fill_is_cancelled_once_the_attached_stop_is_active(
    account_driver, bot_driver
):
    bot_driver.decide(rest_long())
    account_driver.fill_entry(HALF)
    account_driver.run_routine_check()

    account_driver.fill_entry()
    account_driver.run_routine_check()

    assert account_driver.list_triggers() == [(1, 1_805)]


def test_cancelling_a_partly_filled_entry_leaves_its_position_protected(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    account_driver.fill_entry(HALF)

    bot_driver.stop()

    assert account_driver.list_orders("entry", "open") == []
    assert account_driver.list_triggers() == [(HALF, 1_805)]


def test_stop_is_placed_while_fills_cannot_be_read(account_driver, bot_driver):
    account_driver.exchange.add_fault("partialFill", order_kind="entry")
    account_driver.exchange.add_fault("serverError", request_type="userFillsByTime", count=None)

    bot_driver.decide(open_long())

    assert account_driver.list_triggers() == [(HALF, 1_900)]


def test_stop_covers_the_remainder_after_a_partial_close(account_driver, bot_driver):
    bot_driver.decide(open_long())

    bot_driver.decide(build_action("close", close_pct=50))

    assert account_driver.list_triggers() == [(HALF, 1_900)]


def test_repeated_stop_moves_keep_one_stop(account_driver, bot_driver):
    bot_driver.decide(open_long())

    for price in (1_920, 1_940, 1_960):
        bot_driver.decide(build_action("move_stop", price=price))

    assert account_driver.list_triggers() == [(1, 1_960)]


def test_new_stop_is_placed_before_the_old_one_is_cancelled(account_driver, bot_driver):
    bot_driver.decide(open_long())

    bot_driver.decide(build_action("move_stop", price=1_950))

    actions = account_driver.exchange.list_actions()[-2:]
    assert [entry["action"]["type"] for entry in actions] == ["order", "cancelByCloid"]


def test_rejected_stop_move_keeps_the_position_and_its_old_stop(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("rejection", order_kind="stop", count=None)

    [result] = bot_driver.decide(build_action("move_stop", price=1_950))

    assert result.outcome == "rejected"
    assert bot_driver.get_trade().stop_price == 1_900
    assert account_driver.list_triggers() == [(1, 1_900)]


@pytest.mark.parametrize("fault", ["lostRequest", "lostResponse"])
def test_resent_stop_is_placed_once(account_driver, bot_driver, fault):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault(fault, order_kind="stop")

    [result] = bot_driver.decide(build_action("move_stop", price=1_950))

    assert result.outcome == "done"
    assert len(account_driver.list_orders("stop")) == 2


def test_rate_limited_stop_is_retried_without_closing_the_position(account_driver, bot_driver):
    account_driver.exchange.add_fault("partialFill", order_kind="entry")
    account_driver.exchange.add_fault("rateLimit", order_kind="stop", skip_count=1, count=3)

    bot_driver.decide(open_long())
    account_driver.run_beat()

    assert account_driver.list_triggers() == [(HALF, 1_900)]


def test_stop_is_measured_from_the_price_of_a_fill_that_slipped(account_driver, start_bot_driver):
    account_driver.exchange.set_options(taker_slippage_pct=0.4)

    start_bot_driver(account_driver, stop_loss_pct=Decimal(1)).decide(open_long())

    assert account_driver.list_triggers() == [(1, Decimal("1988.0"))]


def test_position_below_the_minimum_order_value_is_protected(account_driver, bot_driver):
    account_driver.exchange.add_fault("partialFill", order_kind="entry", fraction="0.002")
    bot_driver.decide(open_long())

    account_driver.set_price(1_899)

    assert account_driver.get_position() == 0


def test_position_too_small_for_any_order_is_reported_and_rarely_retried(
    account_driver, bot_driver
):
    account_driver.exchange.set_options(small_full_close="reject")
    account_driver.exchange.add_fault("partialFill", order_kind="entry", fraction="0.002")
    bot_driver.decide(open_long())

    account_driver.run_routine_check()

    assert len(account_driver.list_orders("exit")) == 3
    assert "Position could not be closed" in bot_driver.list_notification_titles()


def test_rejected_take_profit_is_reported_and_leaves_the_stop(account_driver, start_bot_driver):
    bot_driver = start_bot_driver(account_driver, take_profit_pct=Decimal(10))
    account_driver.exchange.add_fault("rejection", order_kind="takeProfit", count=None)

    bot_driver.decide(open_long())

    assert account_driver.list_triggers() == [(1, 1_900)]
    assert "Take-profit could not be placed" in bot_driver.list_notification_titles()
