"""Each check of the fault run reports a planted violation."""

from decimal import Decimal
from types import SimpleNamespace

import pytest

from dev.faults.exchange_checks import check_entry, list_unprotected_positions
from dev.faults.plan import COUNT_PER_ROUND, CYCLE_STEPS, FaultPlan, Kind
from dev.faults.record_checks import check_bot_state, check_fills, check_orders
from dev.standins.exchange.models import Leverage, Order
from dev.standins.exchange.placement import place_orders
from dev.standins.exchange.simulator import Exchange


@pytest.fixture
def exchange():
    exchange = Exchange()
    exchange.set_prices({"BTC": 100_000, "ETH": 1000, "SOL": 100})
    return exchange


@pytest.fixture
def account(exchange):
    account = exchange.state.records.accounts[exchange.create_account().account_address]
    account.leverages["BTC"] = Leverage(3, is_cross=False)
    return account


def build_entry(size="0.001", cloid="0x01"):
    return Order("BTC", True, Decimal(100_000), Decimal(size), tif="Ioc", cloid=cloid)


def build_exit(size, **fields):
    return Order("BTC", False, Decimal(90_000), Decimal(size), reduce_only=True, **fields)


def place_ungrouped_orders(exchange, account, *orders):
    place_orders(exchange.state, account, list(orders), "na")


def build_stored_orders(*cloids):
    return [SimpleNamespace(client_order_id=cloid, decision_id="first") for cloid in cloids]


def test_an_entry_within_the_limits_passes(exchange, account):
    assert check_entry(exchange, account.address, build_entry("0.002")) == []


@pytest.mark.parametrize(
    ("positions", "size", "leverage", "expected"),
    [
        ({"BTC": "0.001"}, "0.001", 3, "duplicates a position"),
        ({}, "0.00201", 3, "exceeds the order size"),
        ({"ETH": "0.2"}, "0.0011", 3, "exceeds the exposure"),
        ({"ETH": "0.05", "SOL": "0.5"}, "0.001", 3, "exceeds the position count"),
        ({}, "0.001", 4, "exceeds the leverage"),
    ],
)
def test_an_entry_over_a_limit_is_reported(exchange, account, positions, size, leverage, expected):
    account.leverages["BTC"] = Leverage(leverage, is_cross=False)
    for symbol, position_size in positions.items():
        exchange.trade_manually(account.address, symbol, position_size)

    (violation,) = check_entry(exchange, account.address, build_entry(size))

    assert expected in violation


@pytest.mark.parametrize(("stop_size", "expected_count"), [("0.001", 1), ("0.002", 0)])
def test_only_a_stop_for_the_whole_position_protects(exchange, account, stop_size, expected_count):
    stop = build_exit(stop_size, tpsl="sl", trigger_price=Decimal(99_000), is_market=True)
    place_ungrouped_orders(exchange, account, build_entry("0.002"), stop)

    assert len(list_unprotected_positions(exchange)) == expected_count


@pytest.mark.parametrize(
    ("placed_cloids", "expected"),
    [
        (["0x01", "0x01"], "was placed 2 times"),
        (["0x01", "0x02"], "sent 2 entries"),
        (["0x03"], "is not stored"),
    ],
)
def test_a_duplicate_order_is_reported(exchange, account, placed_cloids, expected):
    place_ungrouped_orders(
        exchange, account, *(build_entry(cloid=cloid) for cloid in placed_cloids)
    )

    assert expected in check_orders(account, build_stored_orders("0x01", "0x02"), [])[0]


def test_a_repeated_partial_close_is_reported(exchange, account):
    exits = [build_exit("0.001", tif="Ioc", cloid=cloid) for cloid in ("0x02", "0x03")]
    place_ungrouped_orders(exchange, account, build_entry("0.002"), *exits)
    close = {"action": "close", "symbol": "BTC", "plan": {"size": 0.001, "is_full_close": False}}
    cycles = [SimpleNamespace(id="first", action=[close])]

    (violation,) = check_orders(account, build_stored_orders("0x01", "0x02", "0x03"), cycles)

    assert "closed 0.002, planned 0.001" in violation


@pytest.mark.parametrize(("booked_count", "expected"), [(0, "is lost"), (2, "is doubled")])
def test_a_fill_that_is_not_booked_once_is_reported(exchange, account, booked_count, expected):
    place_ungrouped_orders(exchange, account, build_entry())
    (fill,) = account.fills
    fills = [SimpleNamespace(exchange_trade_id=fill["tid"], size=Decimal("0.001"))] * booked_count
    ledger = SimpleNamespace(fees_usd=Decimal(fill["fee"]), realized_pnl_usd=0)

    (violation,) = check_fills(account, fills, [("BTC", Decimal("0.001"))], ledger)

    assert expected in violation


@pytest.mark.parametrize(("reason", "expected_count"), [("network", 0), ("interrupted", 1)])
def test_the_error_state_needs_three_counted_failures(reason, expected_count):
    bot = SimpleNamespace(id="bot", run_id="run", state="error", state_reason="Failed.")
    cycles = [SimpleNamespace(run_id="run", status="failed", failure_reason=reason)] * 3

    assert len(check_bot_state(bot, cycles)) == expected_count


def test_a_seed_gives_the_same_plan():
    assert FaultPlan(7, COUNT_PER_ROUND).plan_round([], 10) == FaultPlan(
        7, COUNT_PER_ROUND
    ).plan_round([], 10)


@pytest.mark.parametrize("kind", [Kind.KILL_WORKER, Kind.KILL_BEAT, Kind.KILL_API])
def test_eight_rounds_aim_a_kill_at_every_step(kind):
    plan = FaultPlan(1, COUNT_PER_ROUND)

    faults = [fault for _ in range(8) for fault in plan.plan_round([], 10)]

    assert {fault.step for fault in faults if fault.kind == kind} >= set(CYCLE_STEPS)
