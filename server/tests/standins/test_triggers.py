import pytest

from tests.standins.trader import CLOID, build_exit, build_limit, build_trigger

RESTING_BUY = build_limit(price="99000", tif="Gtc", cloid=CLOID)
STOP = build_trigger()
TAKE_PROFIT = build_trigger("104000", "tp")


def test_stop_closes_the_position_and_cancels_its_sibling(trader, exchange):
    trader.place_orders(build_limit(), STOP, TAKE_PROFIT, grouping="normalTpsl")

    exchange.set_prices({"BTC": 97_900})

    assert trader.get_position() is None
    assert trader.list_statuses() == ["filled", "filled", "siblingFilledCanceled"]


def test_take_profit_of_a_long_fires_above_its_price(trader, exchange):
    trader.place_orders(build_limit(), STOP, TAKE_PROFIT, grouping="normalTpsl")

    exchange.set_prices({"BTC": 104_000})

    assert trader.list_fills()[-1]["closedPnl"] == "40.0"


def test_children_of_a_resting_parent_are_listed_twice(trader):
    statuses = trader.place_orders(RESTING_BUY, STOP, grouping="normalTpsl")

    child, parent = trader.query_info("frontendOpenOrders")
    assert statuses[1] == "waitingForFill"
    assert parent["children"] == [child]


def test_children_stay_inactive_after_a_partial_fill(trader, exchange):
    trader.place_orders(RESTING_BUY, STOP, grouping="normalTpsl")
    exchange.add_fault("partialFill", order_kind="entry")

    exchange.set_prices({"BTC": 97_900})

    assert trader.get_position()["szi"] == "0.005"
    assert trader.list_statuses() == ["open", "open"]


@pytest.mark.parametrize(
    ("parent_status", "is_child_active"), [("canceled", False), ("marginCanceled", True)]
)
def test_children_of_a_partly_filled_canceled_parent(
    trader, exchange, parent_status, is_child_active
):
    trader.place_orders(RESTING_BUY, STOP, grouping="normalTpsl")
    exchange.fill_order(trader.address, CLOID, "0.5")

    exchange.cancel_order(trader.address, CLOID, parent_status)

    assert exchange.list_orders(trader.address)[1]["isActive"] is is_child_active


@pytest.mark.parametrize(("option", "expected"), [("canceled", "canceled"), ("active", "open")])
def test_partial_ioc_children_option(trader, exchange, option, expected):
    exchange.set_options(partial_ioc_children=option)
    exchange.add_fault("partialFill")

    trader.place_orders(build_limit(), STOP, grouping="normalTpsl")

    assert trader.list_statuses() == ["canceled", expected]


def test_position_stop_of_size_zero_closes_the_size_at_trigger_time(trader, exchange):
    trader.place_orders(build_limit())
    trader.place_orders(build_trigger(size="0"), grouping="positionTpsl")
    trader.place_orders(build_limit())

    exchange.set_prices({"BTC": 98_000})

    assert trader.list_fills()[-1]["sz"] == "0.02"


@pytest.mark.parametrize(("option", "expected_size"), [(False, "0.01"), (True, "0.02")])
def test_position_tpsl_scales_option(trader, exchange, option, expected_size):
    exchange.set_options(position_tpsl_scales=option)
    trader.place_orders(build_limit())
    trader.place_orders(STOP, grouping="positionTpsl")

    trader.place_orders(build_limit())

    assert trader.query_info("frontendOpenOrders")[0]["sz"] == expected_size


@pytest.mark.parametrize(("option", "expected"), [(False, "open"), (True, "reduceOnlyCanceled")])
def test_cancels_triggers_when_flat_option(trader, exchange, option, expected):
    exchange.set_options(cancels_triggers_when_flat=option)

    trader.place_orders(build_limit(), STOP, build_exit())

    assert trader.list_statuses()[1] == expected


@pytest.mark.parametrize(
    ("option", "expected"), [("accept", "open"), ("reject", "reduceOnlyRejected")]
)
def test_trigger_while_flat_option(trader, exchange, option, expected):
    exchange.set_options(trigger_while_flat=option)

    trader.place_orders(build_trigger(size="0"), grouping="positionTpsl")

    assert trader.list_statuses() == [expected]


@pytest.mark.parametrize(
    ("option", "expected"), [("fire", "filled"), ("reject", "badTriggerPxRejected")]
)
def test_crossed_trigger_option(trader, exchange, option, expected):
    exchange.set_options(crossed_trigger=option)

    trader.place_orders(build_limit(), build_trigger("101000"))

    assert trader.list_statuses()[1] == expected


@pytest.mark.parametrize(("option", "expected"), [("same", "filled"), ("new", "triggered")])
def test_oid_after_trigger_option(trader, exchange, option, expected):
    exchange.set_options(oid_after_trigger=option)
    _, status = trader.place_orders(build_limit(), STOP)

    exchange.set_prices({"BTC": 98_000})

    stop = trader.query_info("orderStatus", oid=status["resting"]["oid"])
    assert stop["order"]["status"] == expected
    assert trader.get_position() is None


@pytest.mark.parametrize(("option", "expected"), [(False, "filled"), (True, "iocCancelRejected")])
def test_limit_price_bounds_market_trigger_option(trader, exchange, option, expected):
    exchange.set_options(limit_price_bounds_market_trigger=option)
    trader.place_orders(build_limit(), build_trigger(price="97900"))

    exchange.set_prices({"BTC": 97_000})

    assert trader.list_statuses()[1] == expected


def test_sell_stop_with_a_limit_above_its_trigger_is_rejected(trader):
    _, status = trader.place_orders(build_limit(), build_trigger(price="99000"))

    assert status == {"error": "Invalid TP/SL price."}


@pytest.mark.parametrize(("option", "expected_price"), [(False, "98000.0"), (True, "99000.0")])
def test_modifies_triggers_option(trader, exchange, option, expected_price):
    exchange.set_options(modifies_triggers=option)
    trader.place_orders(build_limit(), build_trigger(cloid=CLOID))

    trader.send_action({"type": "modify", "oid": CLOID, "order": build_trigger("99000")})

    stop = trader.query_info("orderStatus", oid=CLOID)["order"]["order"]
    assert stop["triggerPx"] == expected_price
