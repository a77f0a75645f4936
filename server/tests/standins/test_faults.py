from datetime import UTC, datetime

import pytest
import requests
import time_machine

from tests.standins.trader import Trader, build_action, build_limit, build_trigger


def post_meta(trader):
    return trader.post_body("/info", {"type": "meta"})


@pytest.mark.parametrize(("fault_type", "fill_count"), [("lostRequest", 0), ("lostResponse", 1)])
def test_dropped_connection(trader, exchange, fault_type, fill_count):
    exchange.add_fault(fault_type, request_type="order")

    with pytest.raises(requests.ConnectionError):
        trader.place_orders(build_limit())

    assert len(trader.list_fills()) == fill_count


def test_timeout_holds_the_request_without_executing_it(trader, exchange):
    exchange.add_fault("timeout")

    with pytest.raises(requests.ReadTimeout):
        trader.post_body("/exchange", trader.sign_action(build_action(build_limit())), timeout=0.2)

    assert exchange.list_actions(type="order") == []


def test_fault_skips_then_applies_for_its_count(trader, exchange):
    exchange.add_fault("rateLimit", request_type="meta", skip_count=1, count=2)

    assert [post_meta(trader).status_code for _ in range(4)] == [200, 429, 429, 200]


def test_fault_for_one_account_spares_the_others(standins, trader, exchange):
    other = Trader(standins, exchange.create_account())
    exchange.add_fault("rejection", account=other.address)

    assert "filled" in trader.place_orders(build_limit())[0]
    assert "error" in other.place_orders(build_limit())[0]


def test_rejected_stop_leaves_its_entry_filled(trader, exchange):
    exchange.add_fault("rejection", order_kind="stop")

    trader.place_orders(build_limit(), build_trigger(), grouping="normalTpsl")

    assert trader.list_statuses() == ["filled", "rejected"]


def test_partial_fill_reports_the_filled_size(trader, exchange):
    exchange.add_fault("partialFill", fraction=0.3)

    assert trader.place_orders(build_limit())[0]["filled"]["totalSz"] == "0.003"


@pytest.mark.parametrize(("window", "expected_status"), [("sliding", 429), ("fixed", 200)])
def test_weight_window_option(standins, exchange, window, expected_status):
    exchange.set_options(weight_limit=20, weight_window=window)
    trader = Trader(standins, exchange.create_account())
    with time_machine.travel(datetime(2027, 1, 1, 0, 0, 50, tzinfo=UTC), tick=False) as clock:
        assert [post_meta(trader).status_code for _ in range(2)] == [200, 429]

        clock.shift(20)

        assert post_meta(trader).status_code == expected_status


def test_lifted_weight_limit_admits_everything(trader, exchange):
    exchange.set_options(weight_limit=None)

    roles = [trader.query_info("userRole") for _ in range(21)]

    assert roles == [{"role": "user"}] * 21


@pytest.mark.parametrize(("rounding", "expected_weight"), [("down", 20), ("up", 21)])
def test_row_weight_rounding_option(trader, exchange, rounding, expected_weight):
    exchange.set_options(row_weight_rounding=rounding)
    trader.place_orders(build_limit())

    trader.list_fills()

    assert exchange.get_usage()["weightByType"]["userFillsByTime"] == expected_weight
