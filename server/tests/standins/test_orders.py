import pytest

from tests.standins.trader import CLOID, build_action, build_exit, build_limit

RESTING_BUY = build_limit(price="99000", tif="Gtc", cloid=CLOID)


def test_marketable_order_fills_at_the_mark_price_with_the_taker_fee(trader):
    [status] = trader.place_orders(build_limit())

    assert (status["filled"]["totalSz"], status["filled"]["avgPx"]) == ("0.01", "100000.0")
    assert trader.list_fills()[0]["fee"] == "0.45"


def test_resting_order_fills_at_its_price_with_the_maker_fee(trader, exchange):
    trader.place_orders(RESTING_BUY)

    exchange.set_prices({"BTC": 98_900})

    [fill] = trader.list_fills()
    assert (fill["px"], fill["fee"], fill["crossed"]) == ("99000.0", "0.1485", False)


@pytest.mark.parametrize(
    ("order", "message"),
    [
        (build_limit(price="99999.5"), "Price must be divisible by tick size."),
        (build_limit(price="100000.25"), "Order has invalid price."),
        (build_limit(size="0.010001"), "Order has invalid size."),
        (build_limit(size="0"), "Order has invalid size."),
        (build_limit(size="0.00009"), "Order must have minimum value of $10."),
        (build_limit(size="0.1"), "Insufficient margin"),
        (build_limit(price="99000"), "Order could not immediately match"),
        (build_limit(tif="Alo"), "Post only order would have immediately matched"),
        (build_limit(price="200000"), "away from the reference price"),
        (build_exit(), "Reduce only order would increase position."),
    ],
)
def test_invalid_order_is_rejected_with_its_reason(trader, order, message):
    [status] = trader.place_orders(order)

    assert message in status["error"]
    assert trader.get_position() is None


def test_resting_entries_reserve_margin(trader):
    large_order = build_limit(price="99000", size="0.06", tif="Gtc")

    first, second = trader.place_orders(large_order, large_order)

    assert "resting" in first
    assert second == {"error": "Insufficient margin to place order."}


def test_order_status_is_found_by_cloid(trader):
    trader.place_orders(RESTING_BUY)

    assert trader.query_info("orderStatus", oid=CLOID)["order"]["status"] == "open"


def test_second_cancel_reports_a_missing_order(trader):
    [status] = trader.place_orders(RESTING_BUY)
    trader.cancel_order(status["resting"]["oid"])

    assert "already canceled" in trader.cancel_order(status["resting"]["oid"])["error"]


def test_marketable_modification_cancels_the_original_and_fails(trader):
    trader.place_orders(RESTING_BUY)

    reply = trader.send_action({"type": "modify", "oid": CLOID, "order": build_limit(tif="Gtc")})

    assert reply["status"] == "err"
    assert trader.list_statuses() == ["canceled", "badAloPxRejected"]


@pytest.mark.parametrize(("option", "expected"), [("accept", "open"), ("reject", "rejected")])
def test_duplicate_open_cloid_option(trader, exchange, option, expected):
    exchange.set_options(duplicate_open_cloid=option)

    trader.place_orders(RESTING_BUY, RESTING_BUY)

    assert trader.list_statuses() == ["open", expected]


@pytest.mark.parametrize(
    ("option", "expected"), [("clamp", "filled"), ("reject", "reduceOnlyRejected")]
)
def test_oversized_reduce_only_option(trader, exchange, option, expected):
    exchange.set_options(oversized_reduce_only=option)

    trader.place_orders(build_limit(), build_exit("0.02"))

    assert trader.list_statuses() == ["filled", expected]
    assert all(fill["sz"] == "0.01" for fill in trader.list_fills())


@pytest.mark.parametrize(
    ("option", "expected"), [("accept", "filled"), ("reject", "minTradeNtlRejected")]
)
def test_small_full_close_option(trader, exchange, option, expected):
    exchange.set_options(small_full_close=option)
    exchange.trade_manually(trader.address, "BTC", "0.00005")

    trader.place_orders(build_exit("0.00005"))

    assert trader.list_statuses()[-1] == expected


def test_small_partial_close_is_rejected(trader):
    trader.place_orders(build_limit(), build_exit("0.00005"))

    assert trader.list_statuses()[-1] == "minTradeNtlRejected"


def test_batch_scope_reports_one_error_and_places_nothing(trader, exchange):
    exchange.set_options(validation_error_scope="batch")

    statuses = trader.place_orders(build_limit(), build_limit(size="0"))

    assert statuses == [{"error": "Order has invalid size."}]
    assert trader.get_position() is None


def test_action_scope_fails_the_action(trader, exchange):
    exchange.set_options(validation_error_scope="action")

    reply = trader.send_action(build_action(build_limit(size="0")))

    assert reply == {"status": "err", "response": "Order has invalid size."}


def test_delisting_settles_positions_and_cancels_orders(trader, exchange):
    trader.place_orders(build_limit(), RESTING_BUY)

    exchange.delist_market("BTC")

    assert trader.get_position() is None
    assert "delistedCanceled" in trader.list_statuses()
