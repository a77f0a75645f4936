from datetime import timedelta

import pytest

from tests.support.notifications import list_titles
from tests.support.trading import OPEN_BTC
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.notifications import tasks
from tickwell.trading.reconciliation.tasks import reconcile_account


def list_notifications(client, event):
    return [item for item in client.get("/notifications").json["items"] if item["event"] == event]


def reconcile_twice(trader):
    for _ in range(2):
        reconcile_account.delay(trader.address, is_urgent=True)


def test_fill_notifies_once_and_names_its_decision(trader):
    decision = trader.start(OPEN_BTC)
    reconcile_twice(trader)

    [notification] = list_notifications(trader.client, "orderFilled")
    assert (notification["botId"], notification["decisionId"]) == (trader.bot.id, decision["id"])


def test_stop_hit_notifies_once(trader, standins):
    trader.start(OPEN_BTC)

    standins.exchange.set_prices({"BTC": "95000"})
    reconcile_twice(trader)

    assert len(list_notifications(trader.client, "stopHit")) == 1


def test_liquidation_notifies_once(trader, standins):
    trader.start(OPEN_BTC)

    standins.exchange.liquidate_position(trader.address, "BTC")
    reconcile_twice(trader)

    assert len(list_notifications(trader.client, "liquidation")) == 1


def test_repeating_error_notifies_once(trader):
    trader.queue_reply(failure="noCredit", count=5)

    trader.start()
    for _ in range(4):
        trader.run_tick()

    assert list_titles(trader.client) == ["Bot stopped after repeated errors"]


def test_stop_by_a_risk_edit_notifies_once(trader):
    trader.start()

    trader.client.patch(trader.url, json={"version": 1, "maxLeverage": 3})

    assert list_titles(trader.client) == ["Bot stopped"]


def test_daily_summary_reports_the_previous_day_once(traveller, trader):
    traveller.move_to(utc_now().replace(hour=12) + timedelta(days=1))
    trader.start(OPEN_BTC)
    trader.client.post(f"{trader.url}/stop", json={"closePositions": True})
    [trade] = trader.client.get(f"{trader.url}/trades").json["items"]
    traveller.shift(timedelta(days=1))

    tasks.record_daily_summaries.delay()
    tasks.record_daily_summaries.delay()

    [summary] = list_notifications(trader.client, "dailySummary")
    assert summary["body"] == f"${-trade['pnlUsd']:.2f} loss after fees from 1 closed trade."


def test_daily_summary_counts_open_positions(traveller, trader):
    trader.start(OPEN_BTC)
    traveller.shift(timedelta(days=1))

    tasks.record_daily_summaries.delay()

    [summary] = list_notifications(trader.client, "dailySummary")
    assert summary["body"] == "No trades closed. 1 position still open."


def test_idle_owner_gets_no_daily_summary(trader):
    tasks.record_daily_summaries.delay()

    assert list_titles(trader.client) == []


@pytest.mark.parametrize(
    ("remaining_days", "expected_titles"),
    [
        ([15], []),
        ([13, 12, 4], ["API wallet expires soon"]),
        ([13, 2, 0.5, -0.5], ["API wallet expired", *["API wallet expires soon"] * 3]),
    ],
)
def test_wallet_expiry_notifies_once_for_each_threshold(
    client, connect_exchange, traveller, remaining_days, expected_titles
):
    expires_at = connect_exchange().api_wallet_expires_at = utc_now() + timedelta(days=20)
    db.session.commit()

    for days in remaining_days:
        traveller.move_to(expires_at - timedelta(days=days))
        tasks.record_expiry_warnings.delay()

    assert list_titles(client) == expected_titles
