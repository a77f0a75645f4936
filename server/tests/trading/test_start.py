import pytest

from tests.support.trading import OPEN_BTC
from tickwell.credentials.models import ProviderKey, ProviderKeyStatus
from tickwell.extensions import db


def request_start(trader, **body):
    return trader.client.post(f"{trader.url}/start", json=body)


def test_start_without_exchange_connection_is_blocked(create_trader):
    response = request_start(create_trader())

    assert response.status_code == 409
    assert response.json["reason"] == "Connect and verify your exchange account"


@pytest.mark.parametrize("status", [ProviderKeyStatus.UNTESTED, ProviderKeyStatus.INVALID])
def test_start_needs_a_tested_key(trader, status):
    db.session.get(ProviderKey, trader.bot.provider_key_id).status = status

    assert request_start(trader).json["code"] == "provider_key_not_ok"


def test_start_needs_a_model(trader):
    trader.bot.model = None

    assert request_start(trader).json["code"] == "model_missing"


def test_start_needs_accepted_risk(trader, user):
    user.risk_accepted_at = None

    assert request_start(trader).json["code"] == "risk_not_accepted"


def test_start_runs_a_first_cycle_at_once(trader):
    decision = trader.start()

    assert (decision["status"], decision["kind"]) == ("completed", "hold")


def test_start_records_starting_equity(trader):
    bot = request_start(trader).json

    assert (bot["state"], bot["startingEquityUsd"]) == ("running", 10_000)


def test_repeated_start_runs_no_second_cycle(trader):
    trader.start()

    assert request_start(trader).status_code == 200
    assert len(trader.list_decisions()) == 1


def test_start_during_exchange_outage_leaves_the_bot_stopped(trader, standins):
    standins.exchange.add_fault("serverError", request_type="info", count=None)

    assert request_start(trader).status_code == 503
    assert trader.get_bot()["state"] == "stopped"


def test_start_at_the_daily_loss_limit_names_the_reset_time(create_trader, connect_exchange):
    trader = create_trader(connect_exchange(equity_usd=600).account_address)
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "97000"})
    trader.client.post(f"{trader.url}/stop")

    response = request_start(trader)

    assert response.json["code"] == "daily_loss_reached"
    assert "00:00 UTC" in response.json["reason"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/start"),
        ("POST", "/stop"),
        ("POST", "/dry-run"),
        ("POST", "/positions/BTC/close"),
        ("GET", "/decisions"),
        ("DELETE", ""),
    ],
)
def test_bot_of_another_user_is_not_found(create_bot, other_client, method, path):
    response = other_client.open(f"/bots/{create_bot(is_public=True).id}{path}", method=method)

    assert response.status_code == 404
