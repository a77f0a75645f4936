from decimal import Decimal

import pytest

from tests.support.execution import build_action, open_long, rest_long
from tickwell.ledger.models import CloseCause, TradeStatus
from tickwell.trading import execution

CLOSE = build_action("close")


def test_close_cancels_the_remaining_triggers(account_driver, start_bot_driver):
    bot_driver = start_bot_driver(account_driver, take_profit_pct=Decimal(10))
    bot_driver.decide(open_long())

    [result] = bot_driver.decide(CLOSE)

    assert result.outcome == "done"
    assert account_driver.get_position() == 0
    assert account_driver.list_orders(status="open") == []


def test_trade_names_the_decisions_that_opened_and_closed_it(bot_driver):
    bot_driver.decide(open_long())

    bot_driver.decide(CLOSE)

    trade = bot_driver.get_trade()
    entry, _, exit_order = trade.orders
    assert trade.opening_decision_id == entry.decision_id
    assert trade.closing_decision_id == exit_order.decision_id != entry.decision_id


def test_trigger_that_could_not_be_cancelled_blocks_the_next_entry(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("serverError", request_type="cancelByCloid", count=None)
    bot_driver.decide(CLOSE)

    assert bot_driver.decide(open_long()) == []


@pytest.mark.parametrize("fault", ["lostRequest", "lostResponse"])
def test_resent_partial_close_executes_once(account_driver, bot_driver, fault):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault(fault, order_kind="exit")

    bot_driver.decide(build_action("close", close_pct=25))
    account_driver.run_beat()

    assert account_driver.get_position() == Decimal("0.75")


def test_close_is_not_repeated_after_a_failed_status_query(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("lostResponse", order_kind="exit")
    account_driver.exchange.add_fault("serverError", request_type="orderStatus", skip_count=1)

    bot_driver.decide(CLOSE)
    account_driver.run_beat()

    assert len(account_driver.list_orders("exit")) == 1
    assert bot_driver.get_trade().status == TradeStatus.CLOSED


def test_partly_filled_close_continues_until_flat(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("partialFill", order_kind="exit", count=2)

    bot_driver.decide(CLOSE)

    assert account_driver.get_position() == 0


def test_close_that_keeps_failing_is_reported_after_three_attempts(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("rejection", order_kind="exit", count=None)

    bot_driver.decide(CLOSE)
    account_driver.run_routine_check()

    assert len(account_driver.list_orders("exit")) == 3
    assert account_driver.list_triggers() == [(1, 1_900)]
    assert "Position could not be closed" in bot_driver.list_notification_titles()


def test_position_without_a_stop_is_closed_once_the_exchange_accepts_it(account_driver, bot_driver):
    account_driver.exchange.add_fault("rejection", order_kind="stop", count=None)
    account_driver.exchange.add_fault("rejection", order_kind="exit", count=3)
    bot_driver.decide(open_long())

    account_driver.run_beat(32)

    assert account_driver.get_position() == 0


def test_close_leaves_the_quantity_that_the_owner_added(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually("0.4")

    bot_driver.decide(CLOSE)

    assert account_driver.get_position() == Decimal("0.4")


def test_close_leaves_the_owners_orders_alone(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually("0.1", limit_price=1_500)

    bot_driver.stop(close_positions=True)

    assert [order["cloid"] for order in account_driver.list_orders(status="open")] == [None]


def test_partial_close_just_above_the_minimum_order_value_fills(account_driver, bot_driver):
    bot_driver.decide(open_long())

    bot_driver.decide(build_action("close", close_pct="0.51"))

    assert account_driver.get_position() == Decimal("0.9949")


def test_owners_close_during_an_outage_completes_afterwards(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("serverError", count=None)
    bot_driver.stop(close_positions=True)

    account_driver.exchange.clear_faults()
    account_driver.run_beat()

    assert account_driver.get_position() == 0
    assert bot_driver.get_trade().close_cause == CloseCause.OWNER


def test_cancelled_entry_is_not_a_trade(account_driver, bot_driver):
    bot_driver.decide(rest_long())

    [result] = bot_driver.decide(build_action("cancel_entry"))

    assert result.outcome == "done"
    assert account_driver.list_orders(status="open") == []
    assert bot_driver.get_ledger().trade_count == 0


def test_securing_positions_cancels_entries_and_restores_stops(account_driver, bot_driver, user):
    bot_driver.decide(open_long("SOL"), rest_long())
    [stop] = [order for order in account_driver.list_orders("stop") if order["coin"] == "SOL"]
    account_driver.exchange.cancel_order(account_driver.address, stop["oid"])

    with execution.lock_account(account_driver.address) as account:
        remaining_trades = execution.cancel_entries_and_confirm_stops(account, user.id)

    assert [trade.symbol for trade in remaining_trades] == ["SOL"]
    assert account_driver.list_triggers(symbol="SOL") == [(20, 95)]
