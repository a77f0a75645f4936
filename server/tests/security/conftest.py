from dataclasses import dataclass
from typing import Any

import pytest

from tests.support.trading import OPEN_BTC, PRICES, TRADING_SETTINGS, build_reply


@dataclass
class Account:
    client: Any
    user_id: str
    api_key: str
    # A valid value for each parameter or field name. Every id is one of this user's resources.
    values: dict[str, Any]


@pytest.fixture
def create_account(
    standins, create_user, create_client, create_bot, add_provider_key, create_exchange_account
):
    """Return a user with one of every resource. Each text of the user contains `marker`."""
    standins.exchange.set_prices(PRICES)
    standins.providers.configure_defaults(text=build_reply(), latency_ms=0)

    def create_account(marker, **settings):
        user = create_user(email=f"{marker}@tickwell.test")
        client, api_key = create_client(user), f"dev-{marker}-secret-key"
        connection = create_exchange_account()
        client.put("/exchange-connection", json=connection)
        key_id = add_provider_key(user, key=api_key, label=marker).id
        texts = {"name": f"Bot {marker}", "prompt": f"Follow the trend, says {marker}."}
        bot_id = create_bot(
            user, **TRADING_SETTINGS, **texts, **settings, provider_key_id=key_id
        ).id
        standins.providers.queue_reply(api_key, build_reply(OPEN_BTC | {"reason": marker}))
        client.post(f"/bots/{bot_id}/start")
        client.patch(f"/drafts/{bot_id}", json={"values": {"name": f"Draft {marker}"}})
        computer_id, phone_id = (
            client.post("/devices", json={"kind": kind, "name": marker}).json["id"]
            for kind in ("computer", "phone")
        )

        def get_first_id(path):
            return client.get(path).json["items"][0]["id"]

        decision_id = get_first_id(f"/bots/{bot_id}/decisions")
        values = {
            **dict.fromkeys(["bot_id", "botId", "draft_key"], bot_id),
            **dict.fromkeys(["decision_id", "replayDecisionId"], decision_id),
            **dict.fromkeys(["device_id", "deviceId", "hostDeviceId"], computer_id),
            **dict.fromkeys(["key_id", "providerKeyId"], key_id),
            "backupDeviceId": phone_id,
            "botIds": [bot_id],
            "ledgerId": get_first_id(f"/bots/{bot_id}/ledgers"),
            "newestId": get_first_id("/notifications"),
            **connection,
            **texts,
            "email": user.email,
            "hostType": "computer",
            "key": api_key,
            "model": TRADING_SETTINGS["model"],
            "riskAccepted": True,
            "symbol": "BTC",
            "symbols": ["BTC", "ETH"],
            "token": "0" * 48,
            "values": {"name": f"Draft {marker}"},
        }
        return Account(client, user.id, api_key, values)

    return create_account
