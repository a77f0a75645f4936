import pytest

from tests.support.bots import MINIMAL_BOT
from tests.support.trading import OPEN_BTC
from tickwell.extensions import get_redis

NEW_PROMPT = "Fade every breakout on low volume."


def run_dry(trader, url=None, **body):
    response = trader.client.post(url or f"{trader.url}/dry-run", json=body)
    assert response.status_code == 202, response.json
    return [trader.client.get(f"/decisions/{id_}").json for id_ in response.json["decisionIds"]]


def build_unsaved_settings(trader):
    return MINIMAL_BOT | {"providerKeyId": trader.bot.provider_key_id, "model": trader.bot.model}


def test_dry_run_shows_validation_and_the_orders_it_would_place(trader):
    trader.queue_actions(OPEN_BTC | {"leverage": 10})

    [decision] = run_dry(trader)

    orders = [
        (o["side"], o["type"], o["size"], o["price"], o["leverage"]) for o in decision["orders"]
    ]
    assert (decision["dryRun"], decision["validation"]) == (True, "trimmed")
    assert orders == [("buy", "market", 0.00995, None, 5), ("sell", "stop", 0.00995, 98_000, 5)]


@pytest.mark.parametrize("form", ["saved", "edited", "unsaved", "compared", "replayed"])
def test_no_form_of_dry_run_sends_an_exchange_action_or_enters_the_timeline(trader, form):
    decision = trader.start(OPEN_BTC | {"symbol": "ETH"})
    exchange = trader.standins.exchange
    # A missing stop is the one thing that merely reading an account could act on.
    exchange.cancel_order(trader.address, trader.get_account()["openOrders"][0]["oid"], "canceled")
    action_count = len(exchange.list_actions(trader.address))
    for _ in range(2):
        trader.queue_actions(OPEN_BTC, {"action": "close", "symbol": "ETH"})
    request = {
        "saved": {},
        "edited": {"settings": {"prompt": NEW_PROMPT}},
        "unsaved": {"url": "/dry-runs", "settings": build_unsaved_settings(trader)},
        "compared": {"variants": [{}, {"version": 1}]},
        "replayed": {"replayDecisionId": decision["id"]},
    }[form]

    dry_runs = run_dry(trader, **request)

    assert all(dry_run["orders"] for dry_run in dry_runs)
    assert len(exchange.list_actions(trader.address)) == action_count
    assert [entry["id"] for entry in trader.list_decisions()] == [decision["id"]]


def test_unsaved_edits_apply_without_being_saved(trader):
    trader.queue_actions(OPEN_BTC)

    [decision] = run_dry(trader, settings={"prompt": NEW_PROMPT, "sizingValue": 500})

    assert NEW_PROMPT in decision["modelInput"]
    assert (decision["orders"][0]["size"], decision["botVersion"]) == (0.00497, None)
    assert trader.get_bot()["version"] == 1


def test_dry_run_without_exchange_connection_states_its_example_balance(create_trader):
    [decision] = run_dry(create_trader())

    assert (decision["status"], decision["exampleBalanceUsd"]) == ("completed", 1_000)


def test_models_are_compared_on_one_snapshot(trader, add_provider_key):
    other_model = {
        "providerKeyId": add_provider_key(provider="anthropic").id,
        "model": "claude-haiku-5-5",
    }

    first, second = run_dry(trader, variants=[{}, other_model])

    assert (first["provider"], second["provider"]) == ("openai", "anthropic")
    assert first["modelInput"] == second["modelInput"]


def test_prompt_versions_are_compared(trader):
    trader.client.patch(trader.url, json={"version": 1, "prompt": NEW_PROMPT})

    old, new = run_dry(trader, variants=[{"version": 1}, {"version": 2}])

    assert (old["botVersion"], NEW_PROMPT in old["modelInput"]) == (1, False)
    assert (new["botVersion"], NEW_PROMPT in new["modelInput"]) == (2, True)


def test_failure_of_one_variant_leaves_the_others(trader):
    decisions = run_dry(trader, variants=[{"model": "retired-model"}, {}])

    assert [decision["failureReason"] for decision in decisions] == ["model_not_found", None]


def test_replay_is_checked_against_the_prices_and_positions_of_its_time(trader):
    past = trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "120000"})
    get_redis().flushdb()
    trader.queue_actions(OPEN_BTC)

    [replay] = run_dry(trader, replayDecisionId=past["id"], settings={"prompt": NEW_PROMPT})

    assert replay["contextSnapshot"] == past["contextSnapshot"]
    assert replay["action"][0]["plan"] == past["action"][0]["plan"]


def test_failed_dry_runs_do_not_count_against_a_running_bot(trader):
    trader.start()
    trader.queue_reply("?", count=3)

    run_dry(trader, variants=[{}, {}, {}])

    assert trader.get_bot()["state"] == "running"


def test_exchange_outage_fails_every_variant(trader, standins):
    standins.exchange.add_fault("serverError", request_type="info", count=None)

    decisions = run_dry(trader, variants=[{}, {}])

    assert {decision["failureReason"] for decision in decisions} == {"exchange_unavailable"}


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({"variants": [{}] * 5}, "variants"),
        ({"settings": {"prompt": "Too short"}}, "prompt"),
        ({"settings": {"symbols": ["NOPE"]}}, "symbols"),
        ({"variants": [{}, {"model": None}]}, "model"),
    ],
)
def test_invalid_request_names_its_field_and_runs_nothing(create_trader, body, field_name):
    trader = create_trader()

    response = trader.client.post(f"{trader.url}/dry-run", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])
    assert trader.list_decisions(dryRun=True) == []


def test_key_of_another_user_cannot_be_used(create_trader, other_client):
    settings = build_unsaved_settings(create_trader())

    response = other_client.post("/dry-runs", json={"settings": settings})

    assert list(response.json["fields"]) == ["providerKeyId"]


def test_decision_of_another_user_cannot_be_replayed(create_trader, other_client):
    [decision] = run_dry(create_trader())

    response = other_client.post("/dry-runs", json={"replayDecisionId": decision["id"]})

    assert response.status_code == 404
