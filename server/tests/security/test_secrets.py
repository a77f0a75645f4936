"""Planted secrets appear in no output of a journey that includes failures."""

import logging
import re
from itertools import takewhile

import pytest
from celery.signals import task_prerun
from flask import request_finished

from dev.ports import reserve_port
from tests.security.description import OPERATIONS, build_request, send_request
from tests.security.storage import DatabaseSnapshot
from tests.support.trading import RESTING_ETH, Trader
from tickwell.bots.models import Bot
from tickwell.extensions import db, get_redis

END_MARKER = "end-of-journey"
CHAT_ID = 4242


@pytest.fixture
def read_outputs(app, standins, caplog):
    """Record from now on. Logs are read before the formatter's redaction, at every level."""
    caplog.set_level(logging.DEBUG)
    bodies, task_arguments = [], []

    def record_response(sender, response):
        bodies.append(f"{response.headers} {response.get_data()}")

    def record_task(args, kwargs, **details):
        task_arguments.append((args, kwargs))

    def read_outputs():
        get_redis().echo(END_MARKER)
        commands = (entry["command"] for entry in monitor.listen())
        commands = list(takewhile(lambda command: END_MARKER not in command, commands))
        # The stand-ins run in this process, and their log is that of another party.
        records = [r for r in caplog.records if not r.name.startswith(("mail.", "werkzeug"))]
        return {
            "responses": bodies,
            "socket events": [command for command in commands if command.startswith("PUBLISH")],
            "Redis commands": commands,
            "log records": [(caplog.handler.format(record), vars(record)) for record in records],
            "task arguments": task_arguments,
            "model inputs": [prompt.body for prompt in standins.providers.list_requests()],
            "Telegram messages": standins.messenger.list_messages(),
            "database rows": list(DatabaseSnapshot().rows_by_table.values()),
        }

    task_prerun.connect(record_task)
    with get_redis().monitor() as monitor, request_finished.connected_to(record_response, app):
        yield read_outputs
    task_prerun.disconnect(record_task)


def run_periodic_tasks(app):
    celery = app.extensions["celery"]
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]].delay()


def link_messenger(app, account, standins):
    code = account.client.post("/messenger/code").json["code"]
    standins.messenger.send_user_message(code, CHAT_ID)
    run_periodic_tasks(app)
    account.client.post("/messenger/test")


def trigger_failures(account, standins, override_settings):
    client, values = account.client, account.values
    bot = db.session.get_one(Bot, values["bot_id"])
    trader = Trader(client, standins, bot, account.api_key, values["accountAddress"])
    wallet_key = values["apiWalletPrivateKey"]

    standins.exchange.add_fault("lostResponse", order_kind="entry")
    trader.run_tick(RESTING_ETH)
    standins.exchange.add_fault("serverError", request_type="info")
    trader.run_tick()
    # Providers quote a key in their errors.
    for status in (400, 401):
        request_count = len(trader.list_model_requests())
        trader.queue_reply(status=status, body={"error": {"message": f"Bad key {account.api_key}"}})
        trader.run_tick()
        assert len(trader.list_model_requests()) == request_count + 1
    # A secret pasted into the wrong field is refused.
    client.put(
        "/exchange-connection",
        json={"accountAddress": wallet_key, "apiWalletPrivateKey": wallet_key},
    )
    client.post("/provider-keys", json={"provider": account.api_key, "key": account.api_key})
    override_settings(telegram_url=f"http://127.0.0.1:{reserve_port()}")
    client.post("/messenger/test")


def test_no_output_holds_a_stored_or_configured_secret(
    read_outputs, app, create_account, standins, base_settings, override_settings
):
    account = create_account("owner", is_public=True)
    link_messenger(app, account, standins)
    account.client.post(f"/bots/{account.values['bot_id']}/dry-run")
    trigger_failures(account, standins, override_settings)
    run_periodic_tasks(app)
    for operation in OPERATIONS:
        if operation.method == "GET":
            send_request(account.client, operation, build_request(operation.schema, account.values))
    secrets = [
        account.api_key,
        account.values["apiWalletPrivateKey"].removeprefix("0x"),
        account.client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer "),
        *filter(None, base_settings.secret_values),
    ]

    outputs = read_outputs()

    assert [name for name, items in outputs.items() if not items] == []
    assert list_leaks(secrets, outputs) == []


def test_sign_in_tokens_appear_only_in_the_responses_that_deliver_them(
    read_outputs, visitor_client, standins
):
    visitor_client.post("/auth/request", json={"email": "owner@tickwell.test"})
    (link_token, *_) = re.findall(r"token=(\w+)", standins.mailbox.list_messages()[0].text)
    visitor_client.get(f"/auth/link?token={link_token}")
    session = visitor_client.post("/auth/verify", json={"token": link_token}).json
    visitor_client.post("/auth/verify", json={"token": link_token})

    leaks = list_leaks([link_token, session["sessionToken"]], read_outputs())

    assert leaks == [("responses", link_token), ("responses", session["sessionToken"])]


def list_leaks(secrets, outputs):
    texts = {name: str(items) for name, items in outputs.items()}
    return [(name, secret) for name, text in texts.items() for secret in secrets if secret in text]
