"""Each action names the resources that the owner's other devices must read again."""

import pytest

from tests.support.trading import OPEN_BTC, RESTING_ETH
from tickwell.trading import execution

PHONE = {"kind": "phone", "name": "Pixel"}
# In a path, {bot} and {key} stand for the ids of the trader's bot and AI key.
REQUESTS = [
    ("POST", "/bots/{bot}/copy", None, "bot"),
    ("PATCH", "/bots/{bot}", {"version": 1, "name": "Renamed"}, "bot"),
    ("POST", "/bots/{bot}/start", None, "bot"),
    ("DELETE", "/bots/{bot}", None, "bot"),
    ("POST", "/bots/{bot}/dry-run", None, "decision"),
    ("PATCH", "/drafts/{bot}", {"baseVersion": 1, "values": {"name": "Edited"}}, "draft"),
    ("PATCH", "/drafts/new", {"values": {"name": "Edited"}}, "draft"),
    (
        "POST",
        "/provider-keys",
        {"provider": "xai", "label": "B", "key": "dev-second-key-0001"},
        "providerKey",
    ),
    ("POST", "/provider-keys/{key}/test", None, "providerKey"),
    ("DELETE", "/provider-keys/{key}", None, "providerKey"),
    ("DELETE", "/provider-keys/{key}", None, "bot"),
    ("POST", "/exchange-connection/verify", None, "exchangeConnection"),
    ("DELETE", "/exchange-connection", None, "exchangeConnection"),
    ("POST", "/devices", PHONE, "device"),
    (
        "PATCH",
        "/notification-preferences",
        {"event": "stopHit", "push": False},
        "notificationPreference",
    ),
]


@pytest.fixture
def record_resources(user, published_changes):
    """Run an action and return the resources that it published to the owner's room."""

    def record_resources(run_action):
        published_changes.clear()
        run_action()
        return {resource for room, resource, _ in published_changes if room == f"user:{user.id}"}

    return record_resources


@pytest.mark.parametrize(("method", "path", "body", "expected_resource"), REQUESTS)
def test_request_publishes_its_resource(
    trader, record_resources, method, path, body, expected_resource
):
    url = path.format(bot=trader.bot.id, key=trader.bot.provider_key_id)

    resources = record_resources(lambda: trader.client.open(url, method=method, json=body))

    assert expected_resource in resources


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"name": "Renamed"}), ("DELETE", None)])
def test_changing_a_device_publishes_it(client, record_resources, method, body):
    url = f"/devices/{client.post('/devices', json=PHONE).json['id']}"

    assert "device" in record_resources(lambda: client.open(url, method=method, json=body))


def test_saving_a_bot_publishes_its_cleared_draft(trader, record_resources):
    draft_body = {"baseVersion": 1, "values": {"name": "Edited"}}
    draft = trader.client.patch(f"/drafts/{trader.bot.id}", json=draft_body)
    body = {"version": 1, "name": "Edited", "draftRevision": draft.json["revision"]}

    assert "draft" in record_resources(lambda: trader.client.patch(trader.url, json=body))


def test_filled_entry_publishes_decision_order_and_trade(trader, record_resources):
    trader.start()

    assert record_resources(lambda: trader.run_tick(OPEN_BTC)) >= {"decision", "order", "trade"}


def test_stop_publishes_the_bot_and_its_cancelled_order(trader, record_resources):
    trader.start(RESTING_ETH)

    assert record_resources(lambda: trader.client.post(f"{trader.url}/stop")) >= {"bot", "order"}


def test_fill_between_cycles_publishes_its_order_and_trade(trader, record_resources):
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "97000"})

    resources = record_resources(lambda: reconcile_account(trader))

    assert resources >= {"decision", "order", "trade", "ledger"}


def reconcile_account(trader):
    with execution.lock_account(trader.address) as account:
        execution.read_account_view(account, trader.bot)


def test_reading_publishes_nothing(trader, record_resources):
    """A read that published would make every device refetch in a loop."""
    trader.start(OPEN_BTC)
    bot_paths = ["", "/decisions", "/stats", "/positions", "/equity", "/trades", "/versions"]
    paths = ["/me", "/bots", "/overview", "/provider-keys", "/exchange-connection"]
    paths += ["/devices", "/notifications", "/notification-preferences"]
    paths += [f"/drafts/{trader.bot.id}", *(trader.url + path for path in bot_paths)]

    assert record_resources(lambda: [trader.client.get(path) for path in paths]) == set()
