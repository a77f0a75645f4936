"""The test login, with a connected account, an AI key and bots."""

from dataclasses import replace

import requests

from tickwell.accounts.models import User
from tickwell.accounts.service import accept_risk, get_or_create_user
from tickwell.bots.models import Bot
from tickwell.bots.service import create_bot
from tickwell.bots.settings import BotSettings
from tickwell.credentials import provider_keys
from tickwell.credentials.models import ProviderKey
from tickwell.providers import Provider
from tickwell.trading.credential_changes import replace_connection
from tickwell.trading.starting import start_bot

from .sample_bots import MOMENTUM_BOT, RANGE_BOT, SWING_BOT

TEST_LOGIN_EMAIL = "owner@tickwell.test"
EQUITY_USD = 10_000
API_KEY = "dev-sample-owner-7f3a"


def seed_database(standins_url: str) -> None:
    """Create the test login unless it exists. Needs an application context.

    Accepting the risk marks the seed as done, so a run that was interrupted before it is repeated.
    """
    user, _ = get_or_create_user(TEST_LOGIN_EMAIL)
    if user.risk_accepted_at:
        return
    _connect_exchange(user, standins_url)
    provider_key = _add_provider_key(user)
    for settings in (SWING_BOT, RANGE_BOT):
        _add_bot(user, settings, provider_key)
    running_bot = _add_bot(user, MOMENTUM_BOT, provider_key)
    accept_risk(user)
    start_bot(user, running_bot)


def _connect_exchange(user: User, standins_url: str) -> None:
    body = {"equityUsd": EQUITY_USD}
    account = requests.post(f"{standins_url}/control/accounts", json=body, timeout=10).json()
    replace_connection(user.id, account["accountAddress"], account["apiWalletPrivateKey"])


def _add_provider_key(user: User) -> ProviderKey:
    [provider_key, *_] = provider_keys.list_provider_keys(user.id) or [
        provider_keys.create_provider_key(user.id, Provider.ANTHROPIC, "Personal", API_KEY)
    ]
    return provider_keys.verify_provider_key(provider_key)


def _add_bot(user: User, settings: BotSettings, provider_key: ProviderKey) -> Bot:
    settings = replace(settings, provider_key_id=provider_key.id)
    return create_bot(user, settings, idempotency_key=f"seed:{settings.name}")
