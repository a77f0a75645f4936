import pytest
import time_machine
from sqlalchemy import select

from tests.support.trading import OPEN_BTC, RESTING_ETH, build_reply
from tickwell.database import utc_now
from tickwell.decisions.usage import ModelUsage
from tickwell.extensions import db, get_redis
from tickwell.notifications.models import Notification
from tickwell.providers import ProviderClient


def test_entry_is_recorded_with_its_fill_fee_and_confirmed_stop(trader):
    decision = trader.start(OPEN_BTC)

    entry, stop = decision["orders"]
    assert (decision["kind"], decision["action"][0]["outcome"]) == ("trade", "done")
    assert (entry["status"], entry["fills"][0]["size"]) == ("filled", 0.00995)
    assert decision["feesUsd"] == pytest.approx(995 * 0.00045)
    assert (stop["status"], stop["price"]) == ("open", 98_000)
    assert stop["confirmedAt"] is not None


def test_order_is_sent_at_the_trimmed_leverage(trader):
    decision = trader.start(OPEN_BTC | {"leverage": 10})

    [position] = trader.get_account()["positions"]
    assert decision["validation"] == "trimmed"
    assert position["position"]["leverage"]["value"] == 5


def test_decision_records_what_the_model_saw_and_answered(trader):
    decision = trader.start()

    [request] = trader.list_model_requests()
    assert decision["modelInput"] == f"{request.system}\n\n{request.user}"
    assert decision["modelOutput"] == build_reply()
    assert decision["contextSnapshot"]["markets"][0]["markPrice"] == 100_000


def test_decision_records_version_served_model_and_usage(trader):
    decision = trader.start()

    assert decision["botVersion"] == 1
    assert decision["servedModel"].startswith("gpt-6-luna")
    assert min(decision["inputTokens"], decision["outputTokens"], decision["costUsd"]) > 0


def test_next_context_has_the_entry_reason_stop_and_outcome(trader):
    trader.start(OPEN_BTC)

    model_input = trader.run_tick()["modelInput"]

    for expected in (OPEN_BTC["reason"], "98000", "entry filled at 100000"):
        assert expected in model_input


def test_model_closes_its_position(trader):
    trader.start(OPEN_BTC)

    trader.run_tick({"action": "close", "symbol": "BTC"})

    account = trader.get_account()
    assert (account["positions"], account["openOrders"]) == ([], [])


def test_outcomes_belong_to_the_actions_that_were_not_rejected(trader):
    decision = trader.start(OPEN_BTC | {"symbol": "SOL"}, OPEN_BTC)

    assert [action["outcome"] for action in decision["action"]] == [None, "done"]


def test_order_is_sized_at_the_price_after_the_model_answered(trader, during_model_call):
    during_model_call(lambda: trader.standins.exchange.set_prices({"BTC": "200000"}))

    assert trader.start(OPEN_BTC)["orders"][0]["size"] == 0.00497


def test_manual_position_opened_during_the_model_call_blocks_the_entry(trader, during_model_call):
    during_model_call(
        lambda: trader.standins.exchange.trade_manually(trader.address, "BTC", "0.01")
    )

    decision = trader.start(OPEN_BTC)

    assert (decision["validation"], decision["orders"]) == ("rejected", [])


def test_second_bot_cannot_enter_a_symbol_that_the_first_holds(trader, create_trader):
    trader.start(OPEN_BTC)

    decision = create_trader(trader.address).start(OPEN_BTC)

    assert decision["notes"] == ["BTC is unavailable to this bot right now."]


def test_unparseable_reply_is_rejected_with_no_action_and_kept(trader):
    trader.queue_reply("Buy everything!")

    decision = trader.start()

    assert (decision["validation"], decision["failureReason"]) == ("rejected", "unparseable")
    assert "no action" in decision["notes"][0]
    assert decision["modelOutput"] == "Buy everything!"


def test_truncated_reply_is_billed_but_never_executed(trader):
    trader.queue_reply(build_reply(OPEN_BTC), finish="truncated")

    decision = trader.start()

    assert (decision["failureReason"], decision["orders"]) == ("truncated", [])
    assert decision["costUsd"] > 0


def test_provider_failure_has_its_message_and_next_step(trader):
    trader.queue_reply(failure="noCredit")

    decision = trader.start()

    assert (decision["status"], decision["failureReason"]) == ("failed", "no_credit")
    assert "no credit" in decision["failureMessage"]
    assert "Add credit" in decision["nextStep"]


def test_three_failures_give_error_with_stop_in_force_and_entry_cancelled(trader):
    trader.start(OPEN_BTC, RESTING_ETH)
    trader.queue_reply(failure="overloaded", count=3)

    for _ in range(3):
        trader.run_tick()

    assert trader.get_bot()["state"] == "error"
    assert [order["orderType"] for order in trader.get_account()["openOrders"]] == ["Stop Market"]
    assert "error" in db.session.scalars(select(Notification.event)).all()


def test_limit_rejection_resets_the_failure_count(trader):
    trader.start()

    for reply in ("?", "?", build_reply(OPEN_BTC | {"symbol": "SOL"}), "?", "?"):
        trader.queue_reply(reply)
        trader.run_tick()

    assert trader.get_bot()["state"] == "running"


def test_exchange_outage_is_a_failed_cycle(trader, standins):
    trader.start()
    standins.exchange.add_fault("serverError", request_type="info", count=None)

    assert trader.run_tick()["failureReason"] == "exchange_unavailable"


def test_tick_without_exchange_budget_is_skipped_and_is_not_a_failure(
    trader, standins, monkeypatch
):
    monkeypatch.setattr("tickwell.trading.budget.BUDGET_TIMEOUT_SECONDS", 0)
    trader.start()
    standins.exchange.add_fault("rateLimit", request_type="info", count=None)

    statuses = [trader.run_tick()["status"] for _ in range(3)]

    assert statuses == ["skipped"] * 3
    assert trader.get_bot()["state"] == "running"


def test_daily_loss_halts_the_bot_before_the_model_is_asked(create_trader, connect_exchange):
    trader = create_trader(connect_exchange(equity_usd=600).account_address)
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "98500"})

    trader.run_tick()

    assert trader.get_bot()["state"] == "haltedByLimit"
    assert len(trader.list_model_requests()) == 1
    assert "Bot halted: daily loss limit" in db.session.scalars(select(Notification.title)).all()


def test_exit_is_carried_out_when_the_bot_halts_during_the_model_call(
    create_trader, connect_exchange, during_model_call
):
    trader = create_trader(connect_exchange(equity_usd=600).account_address)
    trader.start(OPEN_BTC)

    def move_price():
        trader.standins.exchange.set_prices({"BTC": "98500"})
        get_redis().flushdb()

    during_model_call(move_price)
    trader.run_tick({"action": "close", "symbol": "BTC"}, OPEN_BTC | {"symbol": "ETH"})

    assert trader.get_account()["positions"] == []


def test_entry_is_refused_on_prices_that_could_not_be_refreshed(trader, during_model_call):
    with time_machine.travel(utc_now()) as clock:

        def stall_prices():
            clock.shift(40)
            trader.standins.exchange.add_fault(
                "serverError", request_type="metaAndAssetCtxs", count=None
            )

        during_model_call(stall_prices)
        decision = trader.start(OPEN_BTC)

    assert (decision["checks"][-1]["name"], decision["orders"]) == ("marketData", [])


def test_no_database_connection_is_held_during_the_model_call(trader, monkeypatch):
    generate_text, transaction_states = ProviderClient.generate_text, []

    def record_then_generate(*args):
        transaction_states.append(db.session().in_transaction())
        return generate_text(*args)

    monkeypatch.setattr(ProviderClient, "generate_text", record_then_generate)

    trader.start()

    assert transaction_states == [False]


def test_model_cost_is_added_to_the_totals_of_its_version(trader):
    cost_usd = trader.start()["costUsd"]

    assert float(db.session.get(ModelUsage, (trader.bot.id, 1)).cost_usd) == cost_usd
