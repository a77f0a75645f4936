from decimal import Decimal

import pytest

from tests.support.execution import open_long, rest_long
from tickwell.bots.models import BotState
from tickwell.credentials.exchange_connections import delete_connection, get_connection
from tickwell.decisions.models import TimelineEvent
from tickwell.extensions import db
from tickwell.ledger.models import CloseCause, OrderRole, TradeStatus
from tickwell.ledger.queries import list_decision_orders

HALF = Decimal("0.5")


def cancel_stop(account_driver):
    [stop] = account_driver.list_orders("stop", "open")
    account_driver.exchange.cancel_order(account_driver.address, stop["oid"])


@pytest.mark.parametrize("oid_after_trigger", ["same", "new"])
def test_stop_hit_is_recorded_between_cycles(account_driver, bot_driver, oid_after_trigger):
    account_driver.exchange.set_options(oid_after_trigger=oid_after_trigger)
    bot_driver.decide(open_long())

    account_driver.set_price(1_890)
    account_driver.run_beat(10)

    [event] = bot_driver.list_timeline_events()
    assert event.event == TimelineEvent.STOP_HIT
    assert event.summary == "Sold 1 ETH at $1,890. Loss before fees: $110.00."
    assert [order.role for order in list_decision_orders([event.id])] == [OrderRole.STOP]
    assert bot_driver.get_trade().closing_decision_id == event.id
    assert bot_driver.list_notification_titles() == ["Order filled", "Stop hit"]


def test_take_profit_of_a_stopped_bot_is_recorded(account_driver, start_bot_driver):
    bot_driver = start_bot_driver(account_driver, take_profit_pct=Decimal(10))
    bot_driver.decide(open_long())
    bot_driver.stop()

    account_driver.set_price(2_200)
    account_driver.run_beat(10)

    assert bot_driver.get_trade().close_cause == CloseCause.TAKE_PROFIT


def test_resting_entry_fill_is_recorded_between_cycles(account_driver, bot_driver):
    bot_driver.decide(rest_long())

    account_driver.set_price(1_899)
    account_driver.run_beat(10)

    [event] = bot_driver.list_timeline_events()
    assert event.event == TimelineEvent.ENTRY_FILLED
    assert bot_driver.get_trade().unprotected_since is None


def test_remainder_of_an_entry_is_cancelled_when_its_filled_part_closes(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    account_driver.fill_entry(HALF)
    account_driver.trade_manually(-HALF)

    account_driver.run_routine_check()

    assert account_driver.list_orders(status="open") == []
    assert bot_driver.get_trade().status == TradeStatus.CLOSED


def test_liquidation_is_recorded_and_reported(account_driver, bot_driver):
    bot_driver.decide(open_long())

    account_driver.set_price(1_620)
    account_driver.run_beat(10)

    trade = bot_driver.get_trade()
    assert (trade.close_cause, trade.realized_pnl_usd) == (CloseCause.LIQUIDATION, -380)
    assert "Position liquidated" in bot_driver.list_notification_titles()
    assert account_driver.list_orders("exit") == []


def test_position_is_closed_when_a_gap_leaves_its_stop_unfilled(account_driver, bot_driver):
    bot_driver.decide(open_long(leverage=1))

    account_driver.set_price(1_600)
    account_driver.run_beat(10)

    assert account_driver.get_position() == 0
    assert bot_driver.get_trade().close_cause == CloseCause.STOP


def test_manual_close_is_imported_before_the_next_context(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-1)

    view = bot_driver.read_view()

    assert view.trades == []
    assert bot_driver.get_trade().close_cause == CloseCause.MANUAL
    assert account_driver.list_orders(status="open") == []


def test_stop_shrinks_after_a_manual_reduction(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-HALF)

    account_driver.run_routine_check()

    assert account_driver.list_triggers() == [(HALF, 1_900)]


def test_stop_does_not_grow_after_a_manual_addition(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(HALF)

    account_driver.run_routine_check()

    assert account_driver.list_triggers() == [(1, 1_900)]


def test_missing_stop_of_a_bot_in_error_is_restored(account_driver, bot_driver):
    bot_driver.decide(open_long())
    bot_driver.get_bot().state = BotState.ERROR
    db.session.commit()
    cancel_stop(account_driver)

    account_driver.run_routine_check()

    assert account_driver.list_triggers() == [(1, 1_900)]


def test_missing_stop_without_an_api_wallet_is_reported_once(account_driver, bot_driver, user):
    bot_driver.decide(open_long())
    delete_connection(get_connection(user.id))
    cancel_stop(account_driver)

    account_driver.run_routine_check()
    account_driver.run_routine_check()

    assert bot_driver.list_notification_titles() == ["Order filled", "Position has no stop"]


def test_delisting_settles_the_trade(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.delist_market("ETH")

    account_driver.run_routine_check()

    assert bot_driver.get_trade().status == TradeStatus.CLOSED


def test_position_that_vanishes_without_a_fill_is_closed_in_the_end(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-1)
    account_driver.exchange.state.records.accounts[account_driver.address].fills.pop()

    for _ in range(4):
        account_driver.run_routine_check()

    assert bot_driver.get_trade().status == TradeStatus.CLOSED
    assert account_driver.list_orders(status="open") == []


def test_sweep_cancels_a_trigger_that_was_taken_for_finished(account_driver, bot_driver):
    bot_driver.decide(open_long())
    stop = bot_driver.get_trade().orders[1]
    stop.finished_at = stop.created_at
    db.session.commit()

    account_driver.run_sweep()

    assert len(account_driver.list_orders("stop")) == 2
    assert account_driver.list_triggers() == [(1, 1_900)]


def test_stop_with_an_unrecognized_status_is_replaced(account_driver, bot_driver):
    bot_driver.decide(open_long())
    [stop] = account_driver.list_orders("stop")
    account_driver.exchange.cancel_order(account_driver.address, stop["oid"], "suspended")

    account_driver.run_routine_check()

    assert account_driver.list_triggers() == [(1, 1_900)]
    assert len(bot_driver.get_trade().list_working_orders()) == 1


def test_entry_with_an_unrecognized_status_ends_when_it_is_cancelled(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    [entry] = account_driver.list_orders("entry")
    account_driver.exchange.cancel_order(account_driver.address, entry["oid"], "suspended")

    bot_driver.stop()

    assert bot_driver.get_trade().status == TradeStatus.CANCELLED
