from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from tests.support.trading import OPEN_BTC, RESTING_ETH
from tickwell.credentials.exchange_connections import find_connection
from tickwell.extensions import db, get_redis
from tickwell.trading.deletion import tasks


def list_used_tables():
    db.session.commit()
    tables = db.metadata.tables.values()
    return {table.name for table in tables if db.session.execute(select(table)).first()}


def dump_redis():
    redis = get_redis()
    keys = list(redis.scan_iter())
    values = [redis.get(key) or b"" for key in keys if redis.type(key) == b"string"]
    return b"\n".join([*keys, *values]).decode(errors="replace")


@pytest.fixture
def active_trader(trader, linked_chat, user):
    """An owner who has used every feature that stores something."""
    client = trader.client
    client.post("/auth/request", json={"email": user.email})
    client.get(f"/provider-keys/{trader.bot.provider_key_id}/models")
    client.post("/devices", json={"kind": "phone", "name": "Pixel"})
    client.patch("/notification-preferences", json={"event": "error", "push": False})
    client.post(f"{trader.url}/dry-run")
    trader.start(OPEN_BTC, RESTING_ETH)
    client.get("/notifications/feed")
    return trader


@pytest.fixture
def lost_purge_task(monkeypatch):
    monkeypatch.setattr(tasks.purge_account, "delay", Mock(side_effect=OperationalError))


def test_no_row_remains_in_mysql(active_trader):
    active_trader.client.delete("/me")

    assert list_used_tables() == set()


def test_no_key_material_or_identifier_remains_in_redis(active_trader, user):
    connection = find_connection(user.id)
    private_values = [
        user.id,
        user.email,
        active_trader.api_key,
        active_trader.bot.provider_key_id,
        connection.account_address,
        connection.api_wallet_address,
        connection.api_wallet_key_cipher,
    ]
    assert user.id in dump_redis()

    active_trader.client.delete("/me")

    assert [value for value in private_values if value in dump_redis()] == []


def test_address_of_an_owner_who_never_traded_is_deleted(trader):
    trader.client.delete("/me")

    assert list_used_tables() == set()


def test_keys_and_sign_ins_do_not_wait_for_the_purge(active_trader, user, lost_purge_task):
    active_trader.client.delete("/me")

    secret_tables = {"provider_keys", "exchange_connections", "user_sessions", "sign_in_links"}
    assert list_used_tables() & secret_tables == set()
    assert (user.email, user.messenger_chat_id) == (user.id, None)


def test_broker_outage_does_not_fail_the_request(client, lost_purge_task):
    assert client.delete("/me").status_code == 200


def test_lost_purge_is_repeated(active_trader, lost_purge_task, monkeypatch):
    active_trader.client.delete("/me")
    monkeypatch.undo()

    tasks.purge_deleted_accounts.delay()

    assert list_used_tables() == set()


def test_every_sign_in_ends(client, create_client, user):
    second_client = create_client(user)

    client.delete("/me")

    assert second_client.get("/me").status_code == 401


def test_open_position_is_reported(active_trader):
    [note] = active_trader.client.delete("/me").json["notes"]

    assert "BTC is still open. Its stop stays at the exchange." in note


def test_open_position_keeps_its_stop(active_trader):
    assert active_trader.client.delete("/me").status_code == 200

    open_orders = active_trader.get_account()["openOrders"]
    assert {(order["coin"], order["reduceOnly"]) for order in open_orders} == {("BTC", True)}


def test_exchange_outage_does_not_prevent_deletion(active_trader, standins):
    standins.exchange.add_fault("serverError", count=None)

    notes = active_trader.client.delete("/me").json["notes"]

    assert any("ETH entry order could not be cancelled" in note for note in notes)
    assert list_used_tables() == set()


def test_deletion_during_a_model_call_sends_no_order(trader, during_model_call):
    during_model_call(lambda: trader.client.delete("/me"))
    trader.queue_actions(OPEN_BTC)

    trader.client.post(f"{trader.url}/start")

    assert trader.get_account()["orders"] == []
    tasks.purge_deleted_accounts.delay()
    assert list_used_tables() == set()


def test_other_accounts_are_unaffected(trader, other_client):
    trader.start(OPEN_BTC)

    other_client.delete("/me")

    assert trader.get_bot()["state"] == "running"
    assert len(trader.client.get("/open-trades").json["items"]) == 1
