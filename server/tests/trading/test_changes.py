"""Edits, deletions and credential changes of bots that are running or hold positions."""

from tests.support.trading import OPEN_BTC, RESTING_ETH


def edit_bot(trader, **changes):
    return trader.client.patch(trader.url, json={"version": trader.get_bot()["version"], **changes})


def test_risk_edit_stops_the_bot_with_a_reason_and_cancels_its_entry(trader):
    trader.start(RESTING_ETH)

    bot = edit_bot(trader, maxLeverage=3).json

    assert (bot["state"], bot["stateReason"]) == ("stopped", "Its risk settings were changed.")
    assert trader.get_account()["openOrders"] == []


def test_next_run_trades_at_the_edited_limit(trader):
    trader.start()
    edit_bot(trader, maxLeverage=3)

    assert trader.start(OPEN_BTC | {"leverage": 5})["orders"][0]["leverage"] == 3


def test_saving_unchanged_risk_settings_keeps_the_bot_running(trader):
    trader.start()

    assert edit_bot(trader, maxLeverage=5, stopLossPct=2.0).json["state"] == "running"


def test_prompt_edit_applies_from_the_next_cycle(trader):
    trader.start()
    edit_bot(trader, prompt="Fade every breakout on low volume.")

    decision = trader.run_tick()

    assert decision["botVersion"] == 2
    assert "Fade every breakout" in decision["modelInput"]


def test_market_removed_during_the_model_call_is_not_entered(trader, during_model_call):
    during_model_call(lambda: edit_bot(trader, symbols=["ETH"]))

    assert trader.start(OPEN_BTC)["validation"] == "rejected"


def test_stale_version_is_a_conflict_and_stops_nothing(trader):
    trader.start()

    assert edit_bot(trader, version=7, maxLeverage=3).status_code == 409
    assert trader.get_bot()["state"] == "running"


def test_running_bot_cannot_be_deleted(trader):
    trader.start()

    assert trader.client.delete(trader.url).json["code"] == "bot_running"


def test_bot_with_a_position_cannot_be_deleted(trader):
    trader.start(OPEN_BTC)
    trader.client.post(f"{trader.url}/stop")

    assert trader.client.delete(trader.url).json["code"] == "position_open"


def test_deleted_bot_is_gone_but_its_decisions_stay_readable(trader):
    trader.start()
    trader.client.post(f"{trader.url}/stop")

    assert trader.client.delete(trader.url).status_code == 204

    assert trader.client.get("/bots").json["items"] == []
    assert len(trader.list_decisions()) == 1


def test_deleting_a_key_stops_only_the_bots_that_use_it(trader, create_trader):
    second = create_trader(trader.address)
    trader.start()
    second.start()

    trader.client.delete(f"/provider-keys/{trader.bot.provider_key_id}")

    bot = trader.get_bot()
    assert (bot["state"], bot["stateReason"]) == ("stopped", "Its AI key was deleted.")
    assert second.get_bot()["state"] == "running"


def test_key_of_another_user_cannot_be_deleted(other_client, add_provider_key):
    assert other_client.delete(f"/provider-keys/{add_provider_key().id}").status_code == 404


def test_disconnecting_stops_bots_and_says_what_remains(trader):
    trader.start(OPEN_BTC, RESTING_ETH)

    response = trader.client.delete("/exchange-connection")

    assert response.json["notes"] == [
        "A long position of 0.00995 BTC is still open. Its stop stays at the exchange."
    ]
    assert trader.get_bot()["state"] == "stopped"


def test_key_is_deleted_even_if_the_exchange_is_down(trader, standins):
    trader.start(RESTING_ETH)
    for request_type in ("info", "exchange"):
        standins.exchange.add_fault("serverError", request_type=request_type, count=None)

    [note] = trader.client.delete("/exchange-connection").json["notes"]

    assert "could not be cancelled" in note
    assert trader.client.post(f"{trader.url}/start").json["code"] == "exchange_not_connected"


def test_address_change_is_refused_while_a_bot_holds_a_position(trader, create_exchange_account):
    trader.start(OPEN_BTC)

    response = trader.client.put("/exchange-connection", json=create_exchange_account())

    assert response.json["code"] == "position_open"
    assert trader.get_bot()["state"] == "running"


def test_address_change_stops_running_bots(trader, create_exchange_account):
    trader.start()

    response = trader.client.put("/exchange-connection", json=create_exchange_account())

    assert (response.json["status"], trader.get_bot()["state"]) == ("ok", "stopped")


def test_saving_the_same_address_keeps_bots_running(
    create_trader, connect_exchange, create_exchange_account
):
    account = create_exchange_account()
    trader = create_trader(connect_exchange(account=account).account_address)
    trader.start(OPEN_BTC)

    trader.client.put("/exchange-connection", json=account)

    assert trader.get_bot()["state"] == "running"
