from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from tickwell.credentials import exchange_connections
from tickwell.database import utc_now
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.types import FeeRates

PATH = "/exchange-connection"


def get_failed_titles(response):
    return [check["title"] for check in response.json["checks"] if not check["passed"]]


def is_connected(client):
    return client.get(PATH).json is not None


def test_a_verified_connection_is_ok_and_has_the_accounts_equity(client, create_exchange_account):
    result = client.put(PATH, json=create_exchange_account(2500)).json

    assert (result["status"], result["equityUsd"], result["isSaved"]) == ("ok", 2500, True)


def test_stores_the_api_wallets_expiry(client, create_exchange_account):
    client.put(PATH, json=create_exchange_account(valid_for_days=30))

    expires_at = datetime.fromisoformat(client.get(PATH).json["apiWalletExpiresAt"])

    assert timedelta(days=29) < expires_at - utc_now() <= timedelta(days=30)


def test_stores_the_accounts_fee_rates(user, connect_exchange, monkeypatch):
    fee_rates = FeeRates(taker_rate=Decimal("0.0003"), maker_rate=Decimal("-0.00001"))
    monkeypatch.setattr(ExchangeClient, "fetch_fee_rates", lambda client, address: fee_rates)

    connect_exchange()

    assert exchange_connections.find_connection(user.id).fee_rates == fee_rates


def test_another_user_has_no_connection(other_client, connect_exchange):
    connect_exchange()

    response = other_client.get(PATH)
    assert (response.status_code, response.text.strip()) == (200, "null")


@pytest.mark.parametrize(
    ("account_options", "expected_titles"),
    [
        ({"mode": "default"}, []),
        ({"valid_for_days": None}, []),
        ({"mode": "portfolioMargin"}, ["Account is not in manual mode", "Your funds are in spot"]),
        ({"equity_usd": 0, "spot_usd": 100}, ["Your funds are in spot"]),
        ({"equity_usd": 0}, ["No collateral in perps"]),
        ({"is_approved": False}, ["API wallet not authorized"]),
        ({"api_wallet_name": None}, ["API wallet has no name"]),
        (
            {"equity_usd": 0, "is_approved": False},
            ["No collateral in perps", "API wallet not authorized"],
        ),
    ],
)
def test_reports_each_check_separately(
    client, create_exchange_account, account_options, expected_titles
):
    response = client.put(PATH, json=create_exchange_account(**account_options))

    assert get_failed_titles(response) == expected_titles


def test_an_unnamed_api_wallet_is_refused_even_if_the_exchange_lists_it(
    client, standins, create_exchange_account
):
    standins.exchange.set_options(lists_unnamed_agents=True)

    response = client.put(PATH, json=create_exchange_account(api_wallet_name=None))

    assert get_failed_titles(response) == ["API wallet has no name"]


def test_the_default_mode_is_refused_if_the_exchange_treats_it_as_unified(
    client, standins, create_exchange_account
):
    standins.exchange.set_options(default_mode_is_manual=False)

    response = client.put(PATH, json=create_exchange_account(mode="default"))

    assert get_failed_titles(response) == ["Your funds are in spot"]


def test_names_an_api_wallet_of_another_account(client, create_exchange_account):
    other_key = create_exchange_account()["apiWalletPrivateKey"]

    response = client.put(PATH, json=create_exchange_account() | {"apiWalletPrivateKey": other_key})

    assert get_failed_titles(response) == ["API wallet belongs to another account"]


@pytest.mark.parametrize("is_same_account", [True, False])
def test_a_main_wallet_key_is_refused_and_not_stored(client, standins, is_same_account):
    account = standins.exchange.create_account()
    key_owner = account if is_same_account else standins.exchange.create_account()
    body = {
        "accountAddress": account.account_address,
        "apiWalletPrivateKey": key_owner.main_wallet_private_key,
    }

    response = client.put(PATH, json=body)

    assert "main wallet key" in response.json["fields"]["apiWalletPrivateKey"]
    assert not is_connected(client)


def test_names_the_api_wallets_address_entered_as_the_account(client, standins):
    account = standins.exchange.create_account()
    body = {
        "accountAddress": account.api_wallet_address,
        "apiWalletPrivateKey": account.api_wallet_private_key,
    }

    assert "own address" in client.put(PATH, json=body).json["fields"]["accountAddress"]


@pytest.mark.parametrize("account_options", [{"is_approved": False}, {"valid_for_days": -1}])
def test_a_key_that_the_exchange_does_not_confirm_is_not_stored(
    client, create_exchange_account, account_options
):
    result = client.put(PATH, json=create_exchange_account(**account_options)).json

    assert (result["status"], result["isSaved"]) == ("error", False)
    assert not is_connected(client)


def test_a_fixed_account_passes_without_entering_the_key_again(client, standins, connect_exchange):
    connection = connect_exchange(equity_usd=0)
    standins.exchange.transfer_funds(connection.account_address, 500)

    result = client.post(f"{PATH}/verify").json

    assert (result["status"], result["equityUsd"], result["lastError"]) == ("ok", 500, None)


def test_verifying_again_finds_a_revoked_wallet(client, standins, connect_exchange):
    standins.exchange.revoke_api_wallet(connect_exchange().account_address)

    client.post(f"{PATH}/verify")

    assert get_failed_titles(client.get(PATH)) == ["API wallet not authorized"]


@pytest.mark.parametrize("account_options", [{"is_approved": False}, {"equity_usd": 0}])
def test_a_failed_replacement_keeps_the_working_connection(
    client, connect_exchange, create_exchange_account, account_options
):
    connect_exchange()
    expected = client.get(PATH).json

    response = client.put(PATH, json=create_exchange_account(**account_options))

    assert response.json["isSaved"] is False
    assert client.get(PATH).json == expected


def test_a_verified_replacement_takes_effect(
    user, client, connect_exchange, create_exchange_account
):
    connect_exchange()
    account = create_exchange_account()

    client.put(PATH, json=account)

    connection = exchange_connections.find_connection(user.id)
    assert exchange_connections.decrypt_api_wallet_key(connection) == account["apiWalletPrivateKey"]


@pytest.mark.parametrize("fault", ["serverError", "rateLimit", "lostResponse"])
def test_an_outage_is_not_reported_as_a_bad_key(client, standins, connect_exchange, fault):
    connect_exchange()
    standins.exchange.add_fault(fault, request_type="info")

    response = client.post(f"{PATH}/verify")

    assert (response.status_code, response.json["code"]) == (503, "exchange_unavailable")
    assert client.get(PATH).json["status"] == "ok"


def test_a_rejected_signature_fails_the_authorization_check(client, connect_exchange):
    connection = connect_exchange()
    exchange_connections.record_revoked_api_wallet(
        connection.user_id, connection.api_wallet_address
    )

    assert get_failed_titles(client.get(PATH)) == ["API wallet no longer authorized"]


def test_a_late_rejection_of_a_replaced_wallet_changes_nothing(user, client, connect_exchange):
    old_wallet_address = connect_exchange().api_wallet_address
    connect_exchange()

    exchange_connections.record_revoked_api_wallet(user.id, old_wallet_address)

    assert client.get(PATH).json["status"] == "ok"
