"""An hourly bot trades through recorded candles, with the clock advancing one candle per tick.

It runs in this process, because a Celery worker's clock cannot be advanced.
"""

import csv
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine

from tickwell.trading.reconciliation.tasks import reconcile_accounts_in_use
from tickwell.trading.tasks import dispatch_due_ticks

SYMBOLS = ("BTC", "ETH")
HISTORY_COUNT = 300
TICK_COUNT = 72
EQUITY_USD = 10_000
START_TIME = datetime(2027, 1, 4, tzinfo=UTC)


def read_candles(recordings_directory, symbol):
    with open(recordings_directory / "exchange" / "candles" / f"{symbol}_1h.csv") as file:
        return list(csv.DictReader(file))[: HISTORY_COUNT + TICK_COUNT]


def list_unprotected_positions(account):
    stops = {
        (order["coin"], Decimal(order["sz"]))
        for order in account["openOrders"]
        if order["orderType"].startswith("Stop") and order["reduceOnly"]
    }
    positions = [item["position"] for item in account["positions"]]
    return [p for p in positions if (p["coin"], abs(Decimal(p["szi"]))) not in stops]


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def replay_trader(recordings_directory, clock, standins, create_trader, connect_exchange):
    """A trader whose model is the stand-in's moving-average strategy."""
    candles = {symbol: read_candles(recordings_directory, symbol) for symbol in SYMBOLS}
    standins.exchange.load_replay(candles, "1h", HISTORY_COUNT)
    standins.providers.configure_defaults(text=None)
    return create_trader(
        connect_exchange(equity_usd=EQUITY_USD).account_address,
        symbols=list(SYMBOLS),
        indicators=["ema", "rsi"],
        frequency_min=60,
        stop_loss_pct=Decimal("0.8"),
    )


def test_bot_trades_through_real_candles_in_agreement_with_the_exchange(
    replay_trader, clock, standins
):
    replay_trader.start()
    for _ in range(TICK_COUNT):
        clock.move_to(datetime.fromisoformat(replay_trader.get_bot()["nextTickAt"]))
        standins.exchange.step_replay()
        reconcile_accounts_in_use.delay()
        dispatch_due_ticks.delay()
        assert list_unprotected_positions(replay_trader.get_account()) == []
    clock.shift(timedelta(minutes=1))
    reconcile_accounts_in_use.delay()

    account = replay_trader.get_account()
    stats = replay_trader.client.get(f"{replay_trader.url}/stats").json
    volume_usd = sum(float(fill["px"]) * float(fill["sz"]) for fill in account["fills"])
    assert len(replay_trader.list_model_requests()) == 1 + TICK_COUNT
    assert stats["tradeCount"] >= 5
    assert stats["volumeUsd"] == pytest.approx(volume_usd, abs=0.01)
    assert stats["pnlUsd"] == pytest.approx(float(account["equityUsd"]) - EQUITY_USD, abs=0.01)
