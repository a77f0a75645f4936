from tests.support.trading import OPEN_BTC, RESTING_ETH
from tickwell.trading import execution
from tickwell.trading.states import stop_bot_row


def stop_bot(trader, **body):
    return trader.client.post(f"{trader.url}/stop", json=body)


def list_position_symbols(trader):
    return [item["position"]["coin"] for item in trader.get_account()["positions"]]


def test_stop_cancels_resting_entries_and_keeps_positions_with_their_stops(trader):
    trader.start(OPEN_BTC, RESTING_ETH)

    assert stop_bot(trader).json["state"] == "stopped"

    assert list_position_symbols(trader) == ["BTC"]
    assert [order["orderType"] for order in trader.get_account()["openOrders"]] == ["Stop Market"]


def test_stop_of_a_bot_that_never_ran_changes_nothing(create_trader):
    assert stop_bot(create_trader()).json["state"] == "stopped"


def test_stop_works_during_an_exchange_outage(trader, standins):
    trader.start(RESTING_ETH)
    for request_type in ("info", "exchange"):
        standins.exchange.add_fault("serverError", request_type=request_type, count=None)

    assert stop_bot(trader).json["state"] == "stopped"


def test_no_order_is_sent_after_a_stop_during_the_model_call(trader, during_model_call):
    during_model_call(lambda: stop_bot(trader))

    decision = trader.start(OPEN_BTC)

    assert decision["status"] == "skipped"
    assert trader.standins.exchange.list_actions(trader.address) == []


def test_cycle_of_an_earlier_run_sends_no_order_after_a_restart(trader, during_model_call):
    during_model_call(lambda: (stop_bot(trader), trader.start()))

    trader.start(OPEN_BTC)

    assert [decision["status"] for decision in trader.list_decisions()] == ["completed", "skipped"]
    assert list_position_symbols(trader) == []


def test_no_entry_is_sent_after_a_stop_that_follows_validation(trader, monkeypatch):
    execute_plans = execution.execute_plans

    def stop_then_execute(account, bot, *args, **kwargs):
        stop_bot_row(bot)
        return execute_plans(account, bot, *args, **kwargs)

    monkeypatch.setattr(execution, "execute_plans", stop_then_execute)

    assert trader.start(OPEN_BTC)["action"][0]["outcome"] == "skipped"
    assert list_position_symbols(trader) == []


def test_stop_and_close_leaves_nothing_at_the_exchange(trader):
    trader.start(OPEN_BTC, RESTING_ETH)

    stop_bot(trader, closePositions=True)

    assert (list_position_symbols(trader), trader.get_account()["openOrders"]) == ([], [])


def test_closing_one_position_keeps_the_other_and_the_bot_running(trader):
    trader.start(OPEN_BTC, OPEN_BTC | {"symbol": "ETH"})

    response = trader.client.post(f"{trader.url}/positions/BTC/close")

    assert [trade["symbol"] for trade in response.json["openTrades"]] == ["ETH"]
    assert trader.get_bot()["state"] == "running"


def test_closing_a_position_that_is_gone_says_so(trader):
    response = trader.client.post(f"{trader.url}/positions/BTC/close")

    assert (response.status_code, response.json["reason"]) == (
        404,
        "This position is already closed.",
    )


def test_stop_all_closes_every_bot_position_but_no_manual_one(trader, create_trader):
    second = create_trader(trader.address)
    trader.start(OPEN_BTC)
    second.start(OPEN_BTC | {"symbol": "ETH"})
    trader.standins.exchange.trade_manually(trader.address, "SOL", "1")

    response = trader.client.post("/bots/stop-all", json={"closePositions": True})

    assert response.json == {"openTrades": []}
    assert {trader.get_bot()["state"], second.get_bot()["state"]} == {"stopped"}
    assert list_position_symbols(trader) == ["SOL"]
