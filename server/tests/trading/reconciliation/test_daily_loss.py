from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.execution import START_TIME, open_long, rest_long
from tickwell.bots.models import BotState
from tickwell.trading.reconciliation import tasks

MIDNIGHT = START_TIME.replace(hour=0, minute=0) + timedelta(days=1)


@pytest.fixture
def account_driver(create_account_driver):
    return create_account_driver(equity_usd=2_000)


@pytest.fixture
def bot_driver(account_driver, start_bot_driver):
    """Holds 1 ETH from 2,000, with its stop at 1,900. Its limit is 40 USD; the fee was 0.90."""
    driver = start_bot_driver(account_driver, max_daily_loss_pct=Decimal(2))
    driver.decide(open_long())
    return driver


def test_unrealized_loss_halts_the_bot_between_cycles(account_driver, bot_driver):
    account_driver.set_price("1960.9")
    account_driver.run_beat(10)

    assert bot_driver.get_bot().state == BotState.HALTED_BY_LIMIT
    assert "Bot halted: daily loss limit" in bot_driver.list_notification_titles()


def test_loss_just_below_the_limit_does_not_halt(account_driver, bot_driver):
    account_driver.set_price(1_961)
    account_driver.run_routine_check()

    assert bot_driver.get_bot().state == BotState.RUNNING


def test_halt_cancels_entries_and_leaves_stops(account_driver, bot_driver):
    bot_driver.decide(rest_long(90, "SOL"))

    account_driver.set_price(1_950)
    account_driver.run_beat(10)

    assert [order["kind"] for order in account_driver.list_orders(status="open")] == ["stop"]
    assert account_driver.list_triggers() == [(1, 1_900)]


def test_halted_bots_position_can_be_closed(account_driver, bot_driver):
    account_driver.set_price(1_950)
    account_driver.run_beat(10)

    bot_driver.stop(close_positions=True)

    assert account_driver.get_position() == 0


def test_withdrawal_is_not_a_loss(account_driver, bot_driver):
    account_driver.exchange.transfer_funds(account_driver.address, -500)

    account_driver.run_sweep()

    daily_loss = bot_driver.get_daily_loss()
    assert (daily_loss.pnl_usd, daily_loss.limit_usd) == (Decimal("-0.9"), 40)


def test_day_starts_from_the_mark_price_of_midnight(account_driver, bot_driver):
    account_driver.set_price(1_970)
    account_driver.clock.move_to(MIDNIGHT)
    tasks.start_trading_day.delay()

    account_driver.set_price(1_950)
    account_driver.run_routine_check()

    daily_loss = bot_driver.get_daily_loss()
    assert (daily_loss.pnl_usd, daily_loss.day_start_equity_usd) == (-20, Decimal("1969.1"))
    assert bot_driver.get_bot().state == BotState.RUNNING


def test_day_starts_from_the_nearest_read_if_the_midnight_task_is_lost(account_driver, bot_driver):
    account_driver.set_price(1_970)
    account_driver.clock.move_to(MIDNIGHT - timedelta(minutes=1))
    bot_driver.read_view()
    account_driver.clock.move_to(MIDNIGHT + timedelta(minutes=4))
    account_driver.set_price(1_950)

    assert bot_driver.read_view().daily_loss.pnl_usd == -20


def test_fill_before_midnight_that_is_imported_later_belongs_to_its_own_day(
    account_driver, bot_driver
):
    account_driver.clock.move_to(MIDNIGHT - timedelta(seconds=3))
    account_driver.set_price(1_890)
    account_driver.clock.move_to(MIDNIGHT)
    tasks.start_trading_day.delay()

    account_driver.run_beat(10)

    assert bot_driver.get_trade().size == 0
    assert bot_driver.get_daily_loss().pnl_usd == 0


def test_limit_is_reached_until_midnight_and_not_after(account_driver, bot_driver):
    account_driver.set_price(1_890)
    account_driver.run_beat(10)

    account_driver.clock.move_to(MIDNIGHT - timedelta(seconds=1))
    assert bot_driver.get_daily_loss().is_reached
    account_driver.clock.move_to(MIDNIGHT)
    assert not bot_driver.get_daily_loss().is_reached


def test_limit_follows_the_account_if_it_has_less_equity_than_the_bot(account_driver, bot_driver):
    account_driver.trade_manually(10, "SOL")
    account_driver.set_price(50, "SOL")
    account_driver.clock.move_to(MIDNIGHT)

    daily_loss = bot_driver.read_view().daily_loss

    assert daily_loss.day_start_equity_usd == account_driver.get_equity() == Decimal("1498.65")
