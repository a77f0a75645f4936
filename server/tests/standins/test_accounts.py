from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine

from dev.standins import start_standins
from tests.standins.trader import Trader, build_exit, build_limit, build_trigger


def test_equity_is_deposits_plus_pnl_less_fees_and_funding(trader, exchange):
    trader.place_orders(build_limit(size="0.02"))
    exchange.charge_funding(trader.address, "0.0001")
    exchange.set_prices({"BTC": 102_000})
    trader.place_orders(build_exit())

    fees, funding, realized, unrealized = Decimal("1.359"), Decimal("0.2"), 20, 20
    assert Decimal(trader.get_equity()) == 1000 + realized + unrealized - fees - funding


def test_order_through_a_position_reverses_it(trader):
    trader.place_orders(build_limit(), build_limit(False, "99000", "0.03"))

    assert trader.list_fills()[-1]["dir"] == "Long > Short"
    assert trader.get_position()["szi"] == "-0.02"


def test_isolated_liquidation_price_follows_the_documented_formula(trader):
    trader.place_orders(build_limit())

    position = trader.get_position()
    expected = -float(position["leverage"]["rawUsd"]) / (0.01 * (1 - 1 / 80))
    assert float(position["liquidationPx"]) == pytest.approx(expected)


def test_gap_past_the_liquidation_price_loses_only_the_isolated_margin(trader, exchange):
    trader.place_orders(build_limit(), build_trigger())

    exchange.set_prices({"BTC": 50_000})

    assert trader.list_fills()[-1]["liquidation"]["liquidatedUser"] == trader.address
    assert float(trader.get_equity()) == pytest.approx(900, abs=0.5)


def test_cross_position_is_liquidated_when_equity_falls_below_maintenance(trader, exchange):
    trader.set_leverage(20, is_cross=True)
    trader.place_orders(build_limit(size="0.1"))
    liquidation_price = float(trader.get_position()["liquidationPx"])

    exchange.set_prices({"BTC": int(liquidation_price) + 1})
    assert trader.get_position()
    exchange.set_prices({"BTC": int(liquidation_price)})
    assert trader.get_position() is None


def test_margin_type_cannot_change_with_an_open_position(trader):
    trader.place_orders(build_limit())

    assert "Cannot switch" in trader.set_leverage(10, is_cross=True)["response"]


def test_funding_is_charged_for_each_hour(trader, exchange):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        trader.place_orders(build_limit())
        exchange.set_options(charges_funding=True)

        clock.shift(timedelta(hours=3))

        assert len(trader.query_info("userFunding", startTime=0)) == 3


def test_history_pages_are_bounded_and_resume_inclusively(trader, exchange):
    trader.place_orders(build_limit())
    for _ in range(501):
        exchange.charge_funding(trader.address, "0.000001")

    first_page = trader.query_info("userFunding", startTime=0)
    second_page = trader.query_info("userFunding", startTime=first_page[-1]["time"])

    assert (len(first_page), len(second_page)) == (500, 2)


def test_withdrawal_debits_its_amount_including_the_fee(trader, exchange):
    exchange.transfer_funds(trader.address, -200)

    [*_, update] = trader.query_info("userNonFundingLedgerUpdates", startTime=0)
    assert update["delta"] == {"type": "withdraw", "usdc": "199.0", "fee": "1.0"}
    assert trader.get_equity() == "800.0"


def test_unified_account_shows_its_balance_in_spot_only(trader, exchange):
    exchange.update_account(trader.address, mode="unifiedAccount")

    assert trader.get_equity() == "0.0"
    assert trader.query_info("spotClearinghouseState")["balances"][0]["total"] == "1000.0"


def test_api_wallet_has_the_agent_role(trader):
    role = trader.query_info("userRole", user=trader.credentials.api_wallet_address)

    assert role == {"role": "agent", "data": {"user": trader.address}}


def test_unapproved_api_wallet_has_no_role(standins, exchange):
    trader = Trader(standins, exchange.create_account(is_approved=False))

    role = trader.query_info("userRole", user=trader.credentials.api_wallet_address)

    assert role == {"role": "missing"}


def test_state_file_keeps_accounts_across_a_restart(tmp_path):
    first = start_standins(state_file=tmp_path / "exchange.pickle")
    address = first.exchange.create_account(750).account_address
    first.stop()

    second = start_standins(state_file=tmp_path / "exchange.pickle")
    second.stop()

    assert second.exchange.get_account(address)["equityUsd"] == "750.0"


@pytest.mark.parametrize(("option", "agent_count"), [(False, 0), (True, 1)])
def test_lists_unnamed_agents_option(standins, exchange, option, agent_count):
    exchange.set_options(lists_unnamed_agents=option)
    trader = Trader(standins, exchange.create_account(api_wallet_name=None))

    assert len(trader.query_info("extraAgents")) == agent_count


@pytest.mark.parametrize(("option", "expected_equity"), [(False, "0.0"), (True, "1000.0")])
def test_default_mode_is_manual_option(trader, exchange, option, expected_equity):
    exchange.set_options(default_mode_is_manual=option)
    exchange.update_account(trader.address, mode="default")

    assert trader.get_equity() == expected_equity
