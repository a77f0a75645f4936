"""What gives way while the exchange's request budget is nearly spent."""

from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from tests.support.trading import OPEN_BTC
from tickwell.database import utc_now
from tickwell.exchange import rate_limiter
from tickwell.extensions import db
from tickwell.ledger.models import TradingAccount
from tickwell.market.exchange_client import get_exchange_client
from tickwell.trading.execution.sweep import CURSOR_OVERLAP

CLOSE_BTC = {"action": "close", "symbol": "BTC"}
PEAK_SECONDS = 5


@pytest.fixture
def use_budget(override_settings):
    def use(total_weight):
        override_settings(exchange_weight_limit=1_200)
        limiter = get_exchange_client().transport.rate_limiter
        limiter.add_weight(total_weight - limiter.get_used_weight())

    return use


@pytest.fixture
def start_peak(frozen_clock, use_budget, monkeypatch):
    """Spend the regular budget until PEAK_SECONDS from now. A wait for it moves the clock."""
    limiter_time = SimpleNamespace(time=lambda: utc_now().timestamp(), sleep=frozen_clock.shift)
    monkeypatch.setattr(rate_limiter, "time", limiter_time)

    def start():
        frozen_clock.shift(rate_limiter.WINDOW_BUCKET_COUNT)
        use_budget(960)
        frozen_clock.shift(rate_limiter.WINDOW_BUCKET_COUNT - PEAK_SECONDS)
        return utc_now()

    return start


def is_swept_within_a_minute():
    swept_until = db.session.scalar(select(TradingAccount.funding_cursor)) + CURSOR_OVERLAP
    return utc_now() - swept_until < timedelta(minutes=1)


def test_tick_waits_for_the_end_of_a_peak(start_peak, trader):
    trader.start()
    start_peak()

    assert trader.run_tick()["status"] == "completed"


def test_entry_waits_for_the_end_of_a_peak(start_peak, trader, during_model_call):
    during_model_call(start_peak)

    trader.start(OPEN_BTC)

    assert len(trader.get_account()["positions"]) == 1


def test_close_does_not_wait(start_peak, frozen_clock, trader, during_model_call):
    trader.start(OPEN_BTC)
    frozen_clock.shift(1)
    peak_times = []
    during_model_call(lambda: peak_times.append(start_peak()))

    trader.run_tick(CLOSE_BTC)

    assert (trader.get_account()["positions"], [utc_now()]) == ([], peak_times)


def test_sweep_is_postponed_while_cycles_need_the_budget(account_driver, bot_driver, use_budget):
    account_driver.advance_clock(3_600)
    use_budget(800)

    account_driver.run_beat(2)

    assert not is_swept_within_a_minute()


def test_postponed_sweep_runs_after_the_peak(account_driver, bot_driver, use_budget):
    account_driver.advance_clock(3_600)
    use_budget(800)
    account_driver.run_beat(2)

    account_driver.advance_clock(60)
    account_driver.run_beat(2)

    assert is_swept_within_a_minute()


def test_sweep_is_not_postponed_after_two_hours(account_driver, bot_driver, use_budget):
    account_driver.advance_clock(7_200)
    use_budget(800)

    account_driver.run_beat(2)

    assert is_swept_within_a_minute()
