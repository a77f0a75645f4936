from decimal import Decimal

import pytest

from tests.support.execution import build_action, open_long, open_short, rest_long
from tickwell.credentials.exchange_connections import find_connection
from tickwell.ledger.models import OrderStatus, TradeStatus
from tickwell.trading.execution.allowance import MAX_ESTIMATE_AGE, SWEEP_ESTIMATE_AGE


def test_entry_fills_with_a_confirmed_stop(account_driver, bot_driver):
    [result] = bot_driver.decide(open_long())

    entry, stop = bot_driver.get_trade().orders
    assert result.outcome == "done"
    assert entry.status == OrderStatus.FILLED
    assert stop.confirmed_at is not None
    assert account_driver.list_triggers() == [(1, 1_900)]


def test_short_entry_has_its_stop_above_and_take_profit_below(account_driver, start_bot_driver):
    start_bot_driver(account_driver, take_profit_pct=Decimal(10)).decide(open_short())

    assert account_driver.get_position() == -1
    assert account_driver.list_triggers("stop") == [(1, 2_100)]
    assert account_driver.list_triggers("takeProfit") == [(1, 1_800)]


def test_entry_uses_isolated_margin_at_the_planned_leverage(account_driver, bot_driver):
    bot_driver.decide(open_long(leverage=3))

    [row] = account_driver.exchange.get_account(account_driver.address)["positions"]
    leverage = row["position"]["leverage"]
    assert (leverage["type"], leverage["value"]) == ("isolated", 3)


def test_entry_whose_response_is_lost_is_found_and_not_repeated(account_driver, bot_driver):
    account_driver.exchange.add_fault("lostResponse", request_type="order")

    [result] = bot_driver.decide(open_long())

    assert result.outcome == "done"
    assert len(account_driver.list_orders("entry")) == 1
    assert bot_driver.get_trade().size == 1


def test_entry_whose_request_is_lost_expires_without_a_resend(account_driver, bot_driver):
    account_driver.exchange.add_fault("lostRequest", request_type="order")

    [result] = bot_driver.decide(open_long())
    account_driver.run_beat()

    assert result.outcome == "unknown"
    assert account_driver.list_orders() == []
    assert bot_driver.get_trade().status == TradeStatus.CANCELLED
    assert bot_driver.get_trade().list_working_orders() == []


def test_entry_of_unknown_outcome_blocks_another_on_its_symbol(account_driver, bot_driver):
    account_driver.exchange.add_fault("lostRequest", request_type="order")
    bot_driver.decide(open_long())

    assert bot_driver.decide(open_long()) == []


def test_rejected_entry_is_recorded_with_the_exchanges_reason(account_driver, bot_driver):
    account_driver.exchange.add_fault("rejection", order_kind="entry", message="Capped.")

    [result] = bot_driver.decide(open_long())

    entry = bot_driver.get_trade().entry
    assert result.outcome == "rejected"
    assert entry.status == OrderStatus.REJECTED
    assert entry.reason.startswith("Capped.")
    assert "Capped" not in result.note


def test_entry_is_not_sent_once_the_bot_may_no_longer_enter(account_driver, bot_driver):
    [result] = bot_driver.decide(open_long(), may_enter=lambda: False)

    assert result.outcome == "skipped"
    assert account_driver.list_orders() == []


def test_entry_is_not_sent_if_its_leverage_is_unconfirmed(account_driver, bot_driver):
    account_driver.exchange.add_fault("lostRequest", request_type="updateLeverage")

    [result] = bot_driver.decide(open_long())

    assert result.outcome == "failed"
    assert account_driver.list_orders() == []


def test_rate_limited_entry_is_skipped_and_not_a_failure(account_driver, bot_driver):
    account_driver.exchange.add_fault("rateLimit", request_type="order")

    [result] = bot_driver.decide(open_long())

    assert result.outcome == "skipped"


def test_entry_waits_for_the_close_that_makes_room_for_it(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("rejection", order_kind="exit", count=None)

    _, entry_result = bot_driver.decide(build_action("close"), open_long("SOL"))

    assert entry_result.outcome == "skipped"
    assert account_driver.get_position("SOL") == 0


def test_one_decision_reverses_a_position(account_driver, bot_driver):
    bot_driver.decide(open_long())

    bot_driver.decide(build_action("close"), open_short())

    assert account_driver.get_position() == -1
    assert [order["triggerPx"] for order in account_driver.list_orders(status="open")] == ["2100.0"]


def test_second_bot_is_refused_a_symbol_that_the_first_holds(
    account_driver, bot_driver, start_bot_driver
):
    bot_driver.decide(rest_long())

    assert start_bot_driver(account_driver).decide(open_short()) == []


@pytest.mark.parametrize("limit_price", [None, 1_800])
def test_owners_position_or_resting_order_makes_a_symbol_unavailable(
    account_driver, bot_driver, limit_price
):
    account_driver.trade_manually("0.1", limit_price=limit_price)

    assert bot_driver.decide(open_long()) == []


def test_entry_leaves_the_last_actions_of_the_allowance_for_exits(account_driver, bot_driver):
    account_driver.exchange.update_account(account_driver.address, remaining_action_count=20)
    account_driver.advance_clock(MAX_ESTIMATE_AGE.total_seconds())

    [result] = bot_driver.decide(open_long())

    assert result.outcome == "skipped"
    assert account_driver.exchange.list_actions() == []


def test_sweep_reads_the_allowance_before_an_entry_has_to(account_driver, bot_driver):
    account_driver.advance_clock(SWEEP_ESTIMATE_AGE.total_seconds())
    account_driver.run_sweep()
    account_driver.advance_clock((MAX_ESTIMATE_AGE - SWEEP_ESTIMATE_AGE).total_seconds())
    initial_count = account_driver.count_requests("userRateLimit")

    bot_driver.decide(open_long())

    assert account_driver.count_requests("userRateLimit") == initial_count


def test_revoked_api_wallet_fails_the_entry_and_marks_the_connection(
    account_driver, bot_driver, user
):
    account_driver.exchange.revoke_api_wallet(account_driver.address)

    [result] = bot_driver.decide(open_long())

    assert result.outcome == "failed"
    assert find_connection(user.id).status == "error"
