from dataclasses import asdict

import pytest

from dev.seed import TEST_LOGIN_EMAIL, seed_database
from tickwell.accounts.service import get_or_create_user
from tickwell.bots.schemas import BotSettingsSchema
from tickwell.bots.service import list_bots
from tickwell.credentials.exchange_connections import get_connection


@pytest.fixture
def owner(app, standins):
    seed_database(standins.url)
    return get_or_create_user(TEST_LOGIN_EMAIL)[0]


def test_first_cycle_opens_a_position_with_a_stop(owner, standins):
    account = standins.exchange.get_account(get_connection(owner.id).account_address)

    assert len(account["positions"]) == 1
    assert "Stop Market" in [order["orderType"] for order in account["openOrders"]]


def test_second_run_adds_nothing(owner, standins):
    address = get_connection(owner.id).account_address

    seed_database(standins.url)

    assert (len(list_bots(owner)), get_connection(owner.id).account_address) == (3, address)


def test_bots_pass_the_editors_validation(owner):
    schema = BotSettingsSchema()

    errors = [schema.validate(schema.dump(asdict(bot.settings))) for bot in list_bots(owner)]

    assert errors == [{}, {}, {}]
