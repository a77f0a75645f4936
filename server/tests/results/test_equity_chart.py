from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from tickwell.database import utc_now
from tickwell.ledger.queries import get_current_ledger
from tickwell.ledger.valuation import record_equity_point
from tickwell.results.equity import MAX_POINT_COUNT, downsample_series, get_equity_chart
from tickwell.results.periods import Period


@pytest.fixture
def ledger(trader):
    """A ledger that starts now with $10,000."""
    trader.start()
    return get_current_ledger(trader.bot.id)


def record_totals(ledger, day, pnl_usd, transfers_usd=0):
    ledger.realized_pnl_usd, ledger.transfers_usd = Decimal(pnl_usd), Decimal(transfers_usd)
    record_equity_point(ledger, ledger.equity_usd, ledger.started_at + timedelta(days=day))


def get_chart_on_day(ledger, day, period):
    with time_machine.travel(utc_now() + timedelta(days=day)):
        return get_equity_chart(ledger, period)


def test_period_roi_uses_the_equity_at_its_start(ledger):
    record_totals(ledger, 1, pnl_usd=2_500)
    record_totals(ledger, 9, pnl_usd=3_750)
    chart = get_chart_on_day(ledger, 10, Period.WEEK)
    assert (chart.pnl_usd, chart.roi_pct) == (1_250, 10)


def test_deposit_does_not_move_the_chart(ledger):
    record_totals(ledger, 1, pnl_usd=0, transfers_usd=5_000)
    chart = get_chart_on_day(ledger, 2, Period.ALL)
    assert {point.equity_usd for point in chart.points} == {10_000}
    assert (chart.equity_usd, chart.roi_pct) == (15_000, 0)


def test_base_of_zero_gives_no_roi(ledger):
    record_totals(ledger, 1, pnl_usd=0, transfers_usd=-10_000)
    assert get_chart_on_day(ledger, 10, Period.WEEK).roi_pct is None


def test_long_history_is_drawn_from_coarse_points(ledger):
    for hour in range(1, 24 * 20):
        record_totals(ledger, hour / 24, pnl_usd=hour)
    assert 80 <= len(get_chart_on_day(ledger, 20, Period.ALL).points) <= MAX_POINT_COUNT / 4


def test_downsampling_keeps_both_ends():
    assert downsample_series(list(range(101)), 3) == [0, 50, 100]
