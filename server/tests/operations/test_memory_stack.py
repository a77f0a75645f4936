"""`npm run dev:memory`, with MySQL's and Redis's addresses pointing at closed ports."""

import os
import re
import sys
from decimal import Decimal

import pytest
from sqlalchemy import Column, MetaData, Numeric, Table, create_engine, select

import dev.memory  # noqa: F401  It registers the dialect.
from dev.ports import reserve_port
from dev.processes import ManagedProcess, wait_until
from dev.seed import TEST_LOGIN_EMAIL
from dev.stack import DevelopmentStack, StackOptions
from dev.stack_client import Owner
from tests.security.description import OPERATIONS


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("memory") / "log"
    path.touch()
    return path


@pytest.fixture(scope="module")
def owner(log_path):
    """The test login, signed in."""
    options = StackOptions()
    command = f"{sys.executable} -m dev --memory"
    command += f" --api-port {options.api_port} --standins-port {options.standins_port}"
    environment = os.environ | {
        "DATABASE_URL": f"mysql+pymysql://root@127.0.0.1:{reserve_port()}/tickwell",
        "REDIS_URL": f"redis://127.0.0.1:{reserve_port()}/0",
    }
    process = ManagedProcess(
        "memory",
        ["sh", "-c", f"exec {command} >{log_path} 2>&1"],
        environment,
        lambda: "is ready" in log_path.read_text(),
    )
    try:
        process.start()
        owner = Owner(DevelopmentStack(options))
        owner.email = TEST_LOGIN_EMAIL
        owner.sign_in()
        yield owner
    finally:
        process.stop()


@pytest.fixture(scope="module")
def bot_id(owner):
    """The seeded bot that runs, after its first cycle."""
    bots = owner.api.call("GET", "/bots")["items"]
    bot_id = next(bot["id"] for bot in bots if bot["state"] == "running")
    owner.wait_for_decision(wait_until(lambda: owner.list_decisions(bot_id))[-1]["id"])
    return bot_id


def test_the_seeded_bot_opens_a_position_with_a_stop(owner, bot_id):
    address = owner.api.call("GET", "/exchange-connection")["accountAddress"]

    account = owner.control.call("GET", f"/accounts/{address}")

    assert account["positions"]
    assert any(order["orderType"] == "Stop Market" for order in account["openOrders"])


def test_every_read_route_answers(owner, bot_id):
    paths = [o.path.replace("{bot_id}", bot_id) for o in OPERATIONS if o.method == "GET"]

    statuses = {path: owner.api.send("GET", path).status_code for path in paths if "{" not in path}

    assert {path: status for path, status in statuses.items() if status >= 500} == {}


def test_an_upsert_replaces_the_stored_value(owner):
    event = owner.api.call("GET", "/notification-preferences")["items"][0]["event"]

    for is_enabled in (True, False):
        owner.api.call("PATCH", "/notification-preferences", {"event": event, "push": is_enabled})

    assert owner.api.call("GET", "/notification-preferences")["items"][0]["push"] is False


def test_periodic_tasks_rank_the_bot_without_an_error(owner, bot_id, log_path):
    wait_until(lambda: bot_id in owner.api.send("GET", "/leaderboard?limit=100").text)

    assert re.findall(r'"level": "ERROR".*', log_path.read_text()) == []


def test_a_price_is_read_back_exactly():
    table = Table("prices", MetaData(), Column("price", Numeric(30, 12)))
    with create_engine("sqlite+mysqllike://").begin() as connection:
        table.create(connection)
        connection.execute(table.insert().values(price=Decimal("100000.1")))

        assert connection.scalar(select(table.c.price)) == Decimal("100000.1")
