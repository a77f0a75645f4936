"""What a cycle does between the model's answer and its orders."""

from decimal import Decimal

import pytest
from flask import current_app

from tests.support.trading import OPEN_BTC
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.errors import OutcomeUnknownError
from tickwell.exchange.transport import DEFAULT_TIMEOUT_SECONDS
from tickwell.extensions import db
from tickwell.market.exchange_client import get_exchange_client
from tickwell.trading.reconciliation.tasks import dispatch_due_checks

SHORT_BTC = {"action": "open_short", "symbol": "BTC"}
CLOSE_BTC = {"action": "close", "symbol": "BTC"}


@pytest.mark.parametrize("price", ["100002", "100090", "101500"])
def test_short_stays_within_its_size_limit_after_a_price_rise(trader, during_model_call, price):
    trader.bot.max_slippage_pct = Decimal("0.01")
    db.session.commit()
    during_model_call(lambda: trader.standins.exchange.set_prices({"BTC": price}))

    trader.start(SHORT_BTC)

    [row] = trader.get_account()["positions"]
    assert Decimal(row["position"]["positionValue"]) <= trader.bot.sizing_value


def test_entry_stays_within_a_slippage_limit_that_is_tighter_than_the_mid_price(
    trader, monkeypatch
):
    trader.bot.max_slippage_pct = Decimal("0.01")
    db.session.commit()
    monkeypatch.setattr(ExchangeClient, "fetch_mid_prices", lambda _: {"BTC": Decimal(100_090)})

    trader.start(OPEN_BTC)

    [entry] = [
        o for o in trader.standins.exchange.list_orders(trader.address) if o["kind"] == "entry"
    ]
    assert Decimal(entry["limitPx"]) <= 100_010


def test_close_is_sent_although_both_price_requests_of_an_entry_time_out(
    frozen_clock, trader, during_model_call, monkeypatch
):
    def time_out(_):
        frozen_clock.shift(DEFAULT_TIMEOUT_SECONDS)
        with current_app.app_context():
            dispatch_due_checks.delay()
        raise OutcomeUnknownError

    def delay_price_requests():
        frozen_clock.shift(1)
        for method_name in ("fetch_mid_prices", "fetch_market_snapshot"):
            monkeypatch.setattr(ExchangeClient, method_name, time_out)

    trader.start(OPEN_BTC)
    frozen_clock.shift(1)
    during_model_call(delay_price_requests)

    trader.run_tick(CLOSE_BTC, {"action": "open_long", "symbol": "ETH"})

    assert trader.get_account()["positions"] == []


def test_entry_costs_50_after_the_answer(frozen_clock, trader, during_model_call):
    exchange, initial_weights = trader.standins.exchange, []

    def record_weight_after_5_seconds():
        frozen_clock.shift(5)
        initial_weights.append(exchange.get_usage()["exchangeWeight"])

    during_model_call(record_weight_after_5_seconds)

    trader.start(OPEN_BTC)

    assert exchange.get_usage()["exchangeWeight"] - initial_weights[0] == 50


def test_entry_leaves_after_six_commits(frozen_clock, trader, during_model_call, monkeypatch):
    events, send_orders = [], ExchangeClient.send_orders

    def record_commit(connection):
        events.append("commit")
        connection.commit()

    def record_order(client, signed_body):
        events.append("order")
        return send_orders(client, signed_body)

    monkeypatch.setattr(ExchangeClient, "send_orders", record_order)
    during_model_call(lambda: monkeypatch.setattr(db.engine.dialect, "do_commit", record_commit))

    trader.start(OPEN_BTC)

    assert events.index("order") == 6


def test_entry_is_priced_from_new_marks_if_mid_prices_fail(trader, during_model_call):
    during_model_call(
        lambda: trader.standins.exchange.add_fault("serverError", request_type="allMids")
    )

    assert trader.start(OPEN_BTC)["action"][0]["outcome"] == "done"


def test_entry_is_refused_if_only_prices_from_before_the_answer_exist(trader, during_model_call):
    def fail_price_requests():
        for request_type in ("allMids", "metaAndAssetCtxs"):
            trader.standins.exchange.add_fault("serverError", request_type=request_type)

    during_model_call(fail_price_requests)

    decision = trader.start(OPEN_BTC)

    assert (decision["checks"][-1]["name"], decision["orders"]) == ("marketData", [])


def test_close_by_the_model_uses_the_reserved_budget(trader, during_model_call, override_settings):
    def spend_regular_budget():
        override_settings(exchange_weight_limit=1_200)
        rate_limiter = get_exchange_client().transport.rate_limiter
        rate_limiter.add_weight(960 - rate_limiter.get_used_weight())

    trader.start(OPEN_BTC)
    during_model_call(spend_regular_budget)

    trader.run_tick(CLOSE_BTC)

    assert trader.get_account()["positions"] == []


def test_truncated_reply_is_rejected_with_no_action(trader):
    trader.queue_reply('{"summary": "Buy', finish="truncated")

    decision = trader.start()

    assert decision["validation"] == "rejected"
    assert "no action" in decision["notes"][0]
