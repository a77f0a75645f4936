"""A bot that is ready to start, driven through the API against the stand-ins."""

import json
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

import pytest
from sqlalchemy import update

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.trading import steps
from tickwell.trading.tasks import dispatch_due_ticks

PRICES = {"BTC": "100000", "ETH": "2000"}
TRADING_SETTINGS = {
    "symbols": ["BTC", "ETH"],
    "timeframes": ["1h"],
    "model": "gpt-6-luna",
    "sizing_value": Decimal(1_000),
    "max_leverage": 5,
    "max_exposure_usd": Decimal(5_000),
    "max_open_positions": 2,
}
OPEN_BTC = {"action": "open_long", "symbol": "BTC", "leverage": 2, "reason": "Exit below EMA 50."}
RESTING_ETH = {"action": "open_long", "symbol": "ETH", "order_type": "limit", "price": 1_900}


def build_reply(*actions):
    return json.dumps({"summary": "Trend and volume agree.", "actions": actions})


@dataclass
class Trader:
    client: Any
    standins: Any
    bot: Bot
    api_key: str
    address: str | None

    @property
    def url(self):
        return f"/bots/{self.bot.id}"

    def queue_actions(self, *actions):
        self.queue_reply(build_reply(*actions))

    def queue_reply(self, text=None, **options):
        self.standins.providers.queue_reply(self.api_key, text, **options)

    def start(self, *actions):
        """Start the bot, whose first cycle answers with `actions`. Return that decision."""
        if actions:
            self.queue_actions(*actions)
        response = self.client.post(f"{self.url}/start")
        assert response.status_code == 200, response.json
        return self.get_latest_decision()

    def run_tick(self, *actions):
        """Make a tick due and dispatch it. Return the newest timeline entry."""
        if actions:
            self.queue_actions(*actions)
        db.session.execute(update(Bot).filter_by(id=self.bot.id).values(next_tick_at=utc_now()))
        db.session.commit()
        dispatch_due_ticks.delay()
        return self.get_latest_decision()

    def get_bot(self):
        return self.client.get(self.url).json

    def list_decisions(self, **query):
        return self.client.get(f"{self.url}/decisions", query_string=query).json["items"]

    def get_latest_decision(self):
        return self.client.get(f"/decisions/{self.list_decisions()[0]['id']}").json

    def get_account(self):
        return self.standins.exchange.get_account(self.address)

    def list_model_requests(self):
        return self.standins.providers.list_requests(self.api_key)


@pytest.fixture
def create_trader(client, standins, create_bot, add_provider_key):
    """Return a Trader with its own AI key. Its model holds unless a reply is queued."""
    standins.exchange.set_prices(PRICES)
    standins.providers.configure_defaults(text=build_reply(), latency_ms=0)
    api_keys = (f"dev-trader-key-{number}" for number in range(100))

    def create_trader(address=None, **settings):
        api_key = next(api_keys)
        key_setting = {"provider_key_id": add_provider_key(key=api_key).id}
        bot = create_bot(**TRADING_SETTINGS | key_setting | settings)
        return Trader(client, standins, bot, api_key, address)

    return create_trader


@pytest.fixture
def trader(create_trader, connect_exchange):
    return create_trader(connect_exchange().account_address)


@pytest.fixture
def during_model_call(monkeypatch):
    """Run a callback once, after the next model reply has arrived and before it is used."""
    generate_text = steps.generate_text

    def register_callback(callback):
        def generate_then_call(*args):
            monkeypatch.setattr(steps, "generate_text", generate_text)
            generation = generate_text(*args)
            callback()
            return generation

        monkeypatch.setattr(steps, "generate_text", generate_then_call)

    return register_callback
