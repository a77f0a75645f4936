"""Exchange connections and AI keys that the stand-ins accept."""

from itertools import count

import pytest

from tickwell.credentials import exchange_connections, provider_keys
from tickwell.credentials.models import ProviderKeyStatus
from tickwell.extensions import db


@pytest.fixture
def create_exchange_account(standins):
    """Fund a stand-in account. Returns the body for PUT /exchange-connection."""

    def create_exchange_account(equity_usd=10_000, **account_options):
        account = standins.exchange.create_account(equity_usd, **account_options)
        return {
            "accountAddress": account.account_address,
            "apiWalletPrivateKey": account.api_wallet_private_key,
        }

    return create_exchange_account


@pytest.fixture
def connect_exchange(user, create_exchange_account):
    """Connect `owner` to a new funded account, or to `account`. Returns the ExchangeConnection."""

    def connect_exchange(owner=user, equity_usd=10_000, account=None):
        account = account or create_exchange_account(equity_usd)
        candidate = exchange_connections.verify_candidate(
            owner.id, account["accountAddress"], account["apiWalletPrivateKey"]
        )
        return exchange_connections.store_connection(candidate)

    return connect_exchange


@pytest.fixture
def add_provider_key(user):
    """Store a ProviderKey with `status`, without a provider call. Pass `key` to queue replies."""
    numbers = count(1)

    def add_provider_key(
        owner=user, provider="openai", key=None, label="", status=ProviderKeyStatus.OK
    ):
        key = key or f"dev-test-key-{next(numbers):04}"
        provider_key = provider_keys.create_provider_key(owner.id, provider, label, key)
        provider_key.status = status
        db.session.commit()
        return provider_key

    return add_provider_key
