"""Plants private values in a trading account, then walks every route that needs no sign-in."""

import json
import re
from itertools import product
from pathlib import Path
from types import SimpleNamespace

import pytest
from sqlalchemy import select, update

from tests.support.trading import OPEN_BTC
from tickwell.extensions import db
from tickwell.leaderboard.tasks import refresh_rankings
from tickwell.ledger.models import Fill, Order
from tickwell.ledger.queries import get_current_ledger

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPERATIONS = [
    (method, path)
    for path, item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in item.items()
    if method != "parameters" and "security" not in operation
]
BOT_OPERATIONS = [(m, p) for m, p in OPERATIONS if "{bot_id}" in p or p == "/public/comparison"]
MESSENGER_CHAT_ID = 7_314_159_265
EXCHANGE_ID_OFFSET = 881_234_500_000
PRIVATE_TEXTS = {
    "device": "Planted laptop",
    "provider error": "Planted provider error",
    "exchange error": "Planted exchange error",
    "dry run": "Planted dry run",
    "private bot": "Planted private bot",
    "private prompt": "Planted private prompt, long enough to save.",
    "private model": "planted-private-model",
    "private summary": "Planted private summary",
}


def queue_summary(trader, summary, *actions):
    trader.queue_reply(json.dumps({"summary": summary, "actions": actions}))


def run_public_bot(trader, pasted_text):
    """Return the ids of its timeline entries and of a dry run."""
    trader.client.patch(trader.url, json={"version": 1, "prompt": f"Trade for {pasted_text}."})
    queue_summary(trader, pasted_text, {**OPEN_BTC, "reason": pasted_text})
    trader.start()
    trader.queue_reply(status=400, body={"error": {"message": PRIVATE_TEXTS["provider error"]}})
    trader.run_tick()
    trader.run_tick({"action": "close", "symbol": "BTC"}, {**OPEN_BTC, "symbol": "ETH"})
    queue_summary(trader, PRIVATE_TEXTS["dry run"])
    dry_run_ids = trader.client.post(f"{trader.url}/dry-run").json["decisionIds"]
    return [decision["id"] for decision in trader.list_decisions()] + dry_run_ids


def plant_exchange_values():
    """The stand-in's ids are small numbers, which a price could contain by chance."""
    db.session.execute(
        update(Order).values(
            exchange_order_id=Order.exchange_order_id + EXCHANGE_ID_OFFSET,
            reason=PRIVATE_TEXTS["exchange error"],
        )
    )
    db.session.execute(
        update(Fill).values(
            exchange_order_id=Fill.exchange_order_id + EXCHANGE_ID_OFFSET,
            exchange_trade_id=Fill.exchange_trade_id + EXCHANGE_ID_OFFSET,
        )
    )
    db.session.commit()
    columns = (Order.exchange_order_id, Order.client_order_id, Fill.exchange_trade_id)
    return [value for column in columns for value in db.session.scalars(select(column)) if value]


@pytest.fixture
def planted(user, client, create_exchange_account, connect_exchange, create_trader):
    account = create_exchange_account()
    connection = connect_exchange(account=account)
    user.messenger_chat_id = MESSENGER_CHAT_ID
    device = client.post("/devices", json={"kind": "computer", "name": PRIVATE_TEXTS["device"]})
    public = create_trader(connection.account_address, is_public=True)
    pasted_text = f"{user.email} {account['accountAddress']} {account['apiWalletPrivateKey']}"
    decision_ids = run_public_bot(public, pasted_text)
    move = {"hostType": "computer", "hostDeviceId": device.json["id"]}
    assert client.post(f"{public.url}/start", json=move).status_code == 200

    private = create_trader(
        name=PRIVATE_TEXTS["private bot"],
        prompt=PRIVATE_TEXTS["private prompt"],
        model=PRIVATE_TEXTS["private model"],
        symbols=["SOL"],
    )
    queue_summary(private, PRIVATE_TEXTS["private summary"])
    private_decision_id = private.start()["id"]
    refresh_rankings.delay()
    values = [
        *PRIVATE_TEXTS.values(),
        *plant_exchange_values(),
        *(text.removeprefix("0x") for text in (*account.values(), connection.api_wallet_address)),
        *(user.id, user.email, MESSENGER_CHAT_ID, device.json["id"]),
        *(public.api_key, public.bot.provider_key_id, get_current_ledger(public.bot.id).account_id),
        *(private.api_key, private.bot.id, private_decision_id, decision_ids[-1]),
    ]
    return SimpleNamespace(
        values=[str(value).lower() for value in values],
        public=public,
        bot_ids=[public.bot.id, private.bot.id],
        decision_ids=[*decision_ids, private_decision_id],
    )


def request_operation(client, method, path, bot_ids, decision_ids):
    """Return the responses for every combination of the ids. Other parameters get a dummy."""
    urls = {
        re.sub(
            r"{\w+}", "1", path.replace("{bot_id}", bot_id).replace("{decision_id}", decision_id)
        )
        + f"?botIds={bot_id}&dryRun=true"
        for bot_id, decision_id in product(bot_ids, decision_ids)
    }
    return [client.open(url, method=method) for url in urls]


def test_no_unauthenticated_route_reveals_a_planted_value(planted, visitor_client):
    leaks, answered_paths = set(), set()
    for method, path in OPERATIONS:
        for response in request_operation(
            visitor_client, method, path, planted.bot_ids, planted.decision_ids
        ):
            content = f"{response.headers}{response.text}".lower()
            leaks |= {(path, value) for value in planted.values if value in content}
            if response.status_code == 200 and planted.public.bot.id in content:
                answered_paths.add(path)

    assert leaks == set()
    assert {"/leaderboard", "/public/bots/{bot_id}/decisions/{decision_id}"} <= answered_paths


def unpublish_bot(trader):
    trader.client.patch(trader.url, json={"version": 1, "isPublic": False})


def delete_bot(trader):
    trader.client.post(f"{trader.url}/stop")
    trader.client.delete(trader.url)


@pytest.mark.parametrize("hide_bot", [unpublish_bot, delete_bot])
def test_hidden_bot_leaves_every_route_before_the_next_refresh(
    create_trader, connect_exchange, visitor_client, hide_bot
):
    trader = create_trader(connect_exchange().account_address, is_public=True)
    ids = [trader.bot.id], [trader.start()["id"]]
    refresh_rankings.delay()

    def describe_routes():
        statuses = {
            response.status_code
            for operation in BOT_OPERATIONS
            for response in request_operation(visitor_client, *operation, *ids)
        }
        lists = [visitor_client.get(path).json for path in ("/leaderboard", "/leaderboard/models")]
        return statuses, [len(page["items"]) for page in lists]

    before = describe_routes()
    hide_bot(trader)
    assert (before, describe_routes()) == (({200}, [1, 1]), ({404}, [0, 0]))


def test_public_responses_forbid_caching(create_public_bot, visitor_client):
    paths = ("/leaderboard", f"/public/bots/{create_public_bot('Bot').id}")
    assert {visitor_client.get(path).headers["Cache-Control"] for path in paths} == {"no-store"}
