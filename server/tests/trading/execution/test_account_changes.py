"""The owner changes the exchange account after it was verified."""

import pytest

from tests.support.execution import open_long
from tickwell.credentials.exchange_connections import find_connection
from tickwell.errors import ApiError
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.errors import SignerRejectedError
from tickwell.extensions import db


def test_first_start_on_an_emptied_account_is_refused(account_driver, start_bot_driver):
    account_driver.exchange.transfer_funds(account_driver.address, -10_000)

    with pytest.raises(ApiError, match="no_collateral"):
        start_bot_driver(account_driver)


def test_rejection_of_a_replaced_api_wallet_leaves_the_new_one_ok(bot_driver, user, monkeypatch):
    def replace_wallet_then_reject(*args):
        find_connection(user.id).api_wallet_address = "0x" + "ab" * 20
        db.session.commit()
        raise SignerRejectedError("User or API Wallet does not exist.")

    monkeypatch.setattr(ExchangeClient, "send_leverage", replace_wallet_then_reject)

    bot_driver.decide(open_long())

    assert find_connection(user.id).status == "ok"
