"""Request weight for one account. The exchange allows 1,200 a minute for all of them."""

import pytest
from sqlalchemy import delete, func, select

from tests.support.execution import build_action, open_long, rest_long
from tickwell.bots.models import Bot
from tickwell.extensions import db
from tickwell.ledger.models import TradingAccount
from tickwell.market.exchange_client import get_exchange_client
from tickwell.trading.reconciliation import tasks
from tickwell.trading.reconciliation.entry_polling import POLL_WEIGHT


def measure_weight(account_driver, operation):
    initial_weight = account_driver.get_weight()
    operation()
    return account_driver.get_weight() - initial_weight


def test_hold_with_a_position_costs_4(account_driver, bot_driver):
    bot_driver.decide(open_long())

    assert measure_weight(account_driver, bot_driver.read_view) == 4


def test_close_costs_32(account_driver, bot_driver):
    bot_driver.decide(open_long())

    assert measure_weight(account_driver, lambda: bot_driver.decide(build_action("close"))) == 32


def test_entry_costs_28_and_20_for_the_owners_open_orders(account_driver, bot_driver):
    assert measure_weight(account_driver, lambda: bot_driver.decide(open_long())) == 48


def test_sweep_with_a_position_costs_24(account_driver, bot_driver):
    bot_driver.decide(open_long())

    assert measure_weight(account_driver, account_driver.run_sweep) == 24


def test_sweep_after_a_close_costs_42(account_driver, bot_driver):
    bot_driver.decide(open_long())
    bot_driver.decide(build_action("close"))

    assert measure_weight(account_driver, account_driver.run_sweep) == 42


def test_funding_does_not_make_a_sweep_read_fills(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.charge_funding(account_driver.address)
    initial_count = account_driver.count_requests("userFillsByTime")

    account_driver.run_sweep()

    assert account_driver.count_requests("userFillsByTime") == initial_count


def test_sweep_without_trades_costs_2(account_driver, bot_driver):
    assert measure_weight(account_driver, account_driver.run_sweep) == 2


def test_sweep_after_a_deposit_costs_22(account_driver, bot_driver):
    account_driver.exchange.transfer_funds(account_driver.address, 500)

    assert measure_weight(account_driver, account_driver.run_sweep) == 22


def test_transfers_are_not_read_for_the_results_of_a_bot(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.set_price(2_050)
    account_driver.exchange.charge_funding(account_driver.address)
    bot_driver.decide(build_action("close", close_pct=50))

    account_driver.run_sweep()

    assert account_driver.count_requests("userNonFundingLedgerUpdates") == 0


def test_transfers_are_read_twice_after_a_deposit_and_then_no_more(account_driver, bot_driver):
    account_driver.exchange.transfer_funds(account_driver.address, 500)

    for _ in range(4):
        account_driver.run_sweep()

    assert account_driver.count_requests("userNonFundingLedgerUpdates") == 2


def test_five_minute_cycles_replace_the_routine_read(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.advance_clock(298)

    assert measure_weight(account_driver, lambda: account_driver.run_beat(2)) == 0


def test_idle_account_is_not_read_after_its_last_sweep(account_driver, bot_driver):
    bot_driver.stop()
    account_driver.run_sweep()

    assert measure_weight(account_driver, account_driver.run_sweep) == 0


def test_close_uses_the_reserve_when_the_budget_is_spent(
    account_driver, bot_driver, override_settings
):
    bot_driver.decide(open_long())
    override_settings(exchange_weight_limit=1_200)
    rate_limiter = get_exchange_client().transport.rate_limiter
    rate_limiter.add_weight(960 - rate_limiter.get_used_weight())

    bot_driver.stop(close_positions=True)

    assert account_driver.list_orders(status="open") == []
    assert account_driver.get_position() == 0


@pytest.mark.parametrize(("used_weight", "expected_poll_count"), [(0, 5), (300, 2), (600, 0)])
def test_distant_entry_is_polled_less_often_as_the_budget_is_used(
    account_driver, bot_driver, override_settings, used_weight, expected_poll_count
):
    bot_driver.decide(rest_long())
    override_settings(exchange_weight_limit=1_200)
    get_exchange_client().transport.rate_limiter.add_weight(used_weight)

    weight = measure_weight(account_driver, lambda: account_driver.run_beat(20))

    assert weight == expected_poll_count * POLL_WEIGHT


def test_account_is_purged_after_its_last_bot(account_driver, bot_driver):
    bot_driver.decide(open_long())
    bot_driver.decide(build_action("close"))
    db.session.execute(delete(Bot))
    db.session.commit()
    account_driver.advance_clock(2 * 86_400)

    tasks.purge_unused_accounts.delay()

    assert db.session.scalar(select(func.count(TradingAccount.id))) == 0


def test_cancel_that_keeps_failing_is_retried_once_a_minute(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.add_fault("serverError", request_type="cancelByCloid", count=None)
    bot_driver.decide(build_action("close"))
    account_driver.run_beat(22)

    assert measure_weight(account_driver, lambda: account_driver.run_beat(50)) == 0
