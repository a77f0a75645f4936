"""Worked figures. A market order pays a fee of 0.045%."""

from decimal import Decimal

import pytest
from sqlalchemy import select, update

from tests.support.execution import START_TIME, build_action, open_long, open_short, rest_long
from tickwell.errors import ApiError
from tickwell.exchange.client import ExchangeClient
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger, TradingAccount
from tickwell.results.valuation import calculate_roi_pct
from tickwell.trading.reconciliation.checks import check_account

CLOSE = build_action("close")


def get_roi_pct(ledger):
    return calculate_roi_pct(ledger.pnl_usd, ledger.starting_equity_usd)


def transfer_funds(account_driver, amount_usd):
    account_driver.advance_clock(1)
    account_driver.exchange.transfer_funds(account_driver.address, amount_usd)


def charge_funding(account_driver, rate):
    account_driver.advance_clock(1)
    account_driver.exchange.charge_funding(account_driver.address, rate)


def test_deposit_is_not_profit(create_account_driver, start_bot_driver):
    account_driver = create_account_driver(equity_usd=1_000)
    bot_driver = start_bot_driver(account_driver)

    transfer_funds(account_driver, 500)
    account_driver.run_sweep()

    ledger = bot_driver.get_ledger()
    assert (ledger.equity_usd, get_roi_pct(ledger)) == (1_500, 0)


def test_deposit_before_a_bots_start_is_only_in_its_starting_equity(
    account_driver, bot_driver, start_bot_driver
):
    transfer_funds(account_driver, 500)
    later_bot_driver = start_bot_driver(account_driver)

    account_driver.run_sweep()

    assert bot_driver.get_ledger().equity_usd == later_bot_driver.get_ledger().equity_usd == 10_500
    assert later_bot_driver.get_ledger().transfers_usd == 0


def test_locked_margin_is_not_a_withdrawal(create_account_driver, start_bot_driver):
    account_driver = create_account_driver(equity_usd=200)
    bot_driver = start_bot_driver(account_driver)
    bot_driver.decide(open_long(notional_usd="301.5"))

    account_driver.set_price("1960.9")
    account_driver.run_sweep()

    ledger = bot_driver.get_ledger()
    assert (ledger.equity_usd, get_roi_pct(ledger)) == (194, -3)


def test_gain_smaller_than_its_fees_is_a_loss(account_driver, bot_driver):
    bot_driver.decide(open_long(notional_usd="502.5"))
    account_driver.set_price("2001.2")

    bot_driver.decide(CLOSE)

    ledger = bot_driver.get_ledger()
    assert (ledger.realized_pnl_usd, round(ledger.pnl_usd, 2)) == (Decimal("0.3"), Decimal("-0.15"))
    assert (ledger.trade_count, ledger.win_count) == (1, 0)


def test_result_comes_from_the_fill_and_not_from_the_stop_price(account_driver, bot_driver):
    bot_driver.decide(open_long("SOL"))
    account_driver.set_price(105, "SOL")
    bot_driver.decide(build_action("move_stop", "SOL", price=102))

    account_driver.set_price("101.8", "SOL")
    account_driver.run_beat()

    trade = bot_driver.get_trade()
    assert (trade.exit_price, trade.realized_pnl_usd) == (Decimal("101.8"), 36)


def test_history_imported_twice_is_booked_once(account_driver, bot_driver):
    bot_driver.decide(open_long())
    charge_funding(account_driver, "0.001")
    transfer_funds(account_driver, 500)
    account_driver.run_sweep()

    cursors = dict.fromkeys(["fills_cursor", "funding_cursor", "transfers_cursor"], START_TIME)
    db.session.execute(update(TradingAccount).values(cursors))
    db.session.commit()
    account_driver.run_sweep()

    assert bot_driver.get_trade().size == 1
    assert bot_driver.get_ledger().equity_usd == account_driver.get_equity() == Decimal("10497.1")


def test_fills_of_one_millisecond_are_all_imported(account_driver, bot_driver):
    bot_driver.decide(open_long())
    for _ in range(2):
        account_driver.exchange.trade_manually(account_driver.address, "ETH", "-0.1")

    bot_driver.read_view()

    assert bot_driver.get_trade().size == Decimal("0.8")


def test_manual_reduction_realizes_the_bots_pnl_at_its_price(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.set_price(2_100)
    account_driver.trade_manually("-0.25")

    bot_driver.read_view()

    trade = bot_driver.get_trade()
    assert (trade.size, trade.realized_pnl_usd, trade.unrealized_pnl_usd) == (0.75, 25, 75)


def test_manual_reversal_charges_the_bot_only_its_share_of_the_fee(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-3)

    bot_driver.read_view()

    ledger = bot_driver.get_ledger()
    assert (ledger.fees_usd, ledger.volume_usd) == (Decimal("1.8"), 4_000)


def test_entry_that_nets_against_the_owners_position_is_reduced(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    account_driver.trade_manually("-0.4")
    account_driver.fill_entry()

    bot_driver.read_view()

    assert bot_driver.get_trade().size == account_driver.get_position() == Decimal("0.6")


def test_funding_is_prorated_after_a_manual_addition(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(3)
    charge_funding(account_driver, "0.001")

    account_driver.run_sweep()

    assert bot_driver.get_ledger().funding_usd == -2


def test_funding_is_booked_after_a_sweep_that_missed_the_fill(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    account_driver.fill_entry()
    # The unrealized gain equals the maker fee, so equity does not reveal the fill.
    account_driver.set_price("1900.285")
    charge_funding(account_driver, "0.001")
    account_driver.advance_clock(3_600)
    account_driver.exchange.add_fault("serverError", request_type="userFillsByTime")
    check_account(account_driver.address)

    account_driver.run_sweep()

    assert round(bot_driver.get_ledger().funding_usd, 1) == Decimal("-1.9")


def test_funding_imported_after_the_close_can_turn_a_win_into_a_loss(account_driver, bot_driver):
    bot_driver.decide(open_long())
    charge_funding(account_driver, "0.001")
    account_driver.set_price(2_003)
    bot_driver.stop(close_positions=True)
    assert bot_driver.get_ledger().win_count == 1

    account_driver.run_sweep()

    assert bot_driver.get_ledger().win_count == 0


def test_two_bots_a_deposit_and_a_manual_trade_add_up_to_the_account(
    account_driver, bot_driver, start_bot_driver
):
    other_bot_driver = start_bot_driver(account_driver)
    bot_driver.decide(open_long("ETH"))
    other_bot_driver.decide(open_short("SOL"))
    transfer_funds(account_driver, 500)
    account_driver.set_price(2_040)
    account_driver.trade_manually("0.5")
    account_driver.set_price(2_100)
    account_driver.set_price(97, "SOL")
    charge_funding(account_driver, "0.0001")
    bot_driver.decide(CLOSE)

    account_driver.run_sweep()

    # Price gain, fees and funding of each.
    long_pnl = 100 - Decimal("0.9") - Decimal("0.945") - Decimal("0.21")
    short_pnl = 60 - Decimal("0.9") + Decimal("0.194")
    manual_pnl = 30 - Decimal("0.459") - Decimal("0.105")
    assert bot_driver.get_ledger().pnl_usd == long_pnl
    assert other_bot_driver.get_ledger().pnl_usd == short_pnl
    assert account_driver.get_equity() - 10_000 - 500 == long_pnl + short_pnl + manual_pnl


def test_equity_points_follow_trades_and_changes_but_not_idle_time(account_driver, bot_driver):
    account_driver.run_routine_check()
    bot_driver.decide(open_long())
    account_driver.set_price(2_050)
    account_driver.run_routine_check()
    account_driver.run_routine_check()

    points = db.session.scalars(select(EquityPoint).order_by(EquityPoint.at)).all()
    assert [point.pnl_usd for point in points] == [0, Decimal("-0.9"), Decimal("49.1")]
    assert [point.span_minutes for point in points] == [1440, 0, 0]


def test_drawdown_ignores_a_withdrawal(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.set_price("1950.9")
    account_driver.run_routine_check()

    transfer_funds(account_driver, -5_000)
    account_driver.run_sweep()

    assert round(bot_driver.get_ledger().max_drawdown_pct, 6) == Decimal("0.5")


def test_restart_on_the_same_account_continues_the_ledger(account_driver, bot_driver):
    bot_driver.decide(open_long())
    bot_driver.stop(close_positions=True)

    bot_driver.start()

    assert bot_driver.get_ledger().trade_count == 1
    assert bot_driver.get_bot().starting_equity_usd == 10_000


def test_start_on_another_account_opens_a_new_ledger(bot_driver, create_account_driver):
    bot_driver.decide(open_long())
    bot_driver.stop(close_positions=True)
    bot_driver.account = create_account_driver(equity_usd=500)

    bot_driver.start()

    ledgers = db.session.scalars(select(Ledger).order_by(Ledger.started_at)).all()
    assert [(row.starting_equity_usd, row.trade_count) for row in ledgers] == [
        (10_000, 1),
        (500, 0),
    ]
    assert bot_driver.get_ledger() is ledgers[1]


def test_start_on_another_account_is_refused_while_a_position_is_open(
    bot_driver, create_account_driver
):
    bot_driver.decide(open_long())
    bot_driver.account = create_account_driver()

    with pytest.raises(ApiError, match="position_open"):
        bot_driver.start()


def test_deposit_that_the_exchange_lists_late_is_imported(account_driver, bot_driver):
    account_driver.advance_clock(3_600)
    transfer_funds(account_driver, 500)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(ExchangeClient, "fetch_transfers", lambda *_: [])
        account_driver.run_beat(2)

    account_driver.run_sweep()

    assert bot_driver.get_ledger().transfers_usd == 500


def test_deposit_that_equals_the_loss_of_a_bot_is_imported(account_driver, bot_driver):
    initial_equity = account_driver.get_equity()
    bot_driver.decide(open_long())
    account_driver.set_price(1_950)
    loss = initial_equity - account_driver.get_equity()
    transfer_funds(account_driver, loss)

    account_driver.run_sweep()

    assert bot_driver.get_ledger().transfers_usd == loss


def test_sweep_finds_manual_trades_that_restore_size_and_entry_price(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually("-0.5")
    account_driver.trade_manually("0.5")

    account_driver.run_sweep()

    assert bot_driver.get_trade().size == Decimal("0.5")
