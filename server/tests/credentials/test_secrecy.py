"""No secret appears in a response, a log line, a database row or a Redis value."""

import logging

import pytest

from tickwell.extensions import db, get_redis


@pytest.fixture
def collect_traces(caplog):
    caplog.set_level(logging.DEBUG)

    def collect_traces(responses):
        rows = [db.session.execute(table.select()).all() for table in db.metadata.tables.values()]
        redis_entries = [(name, get_redis().dump(name)) for name in get_redis().scan_iter()]
        return f"{[response.text for response in responses]} {caplog.text} {rows} {redis_entries}"

    return collect_traces


def test_an_api_wallet_key_leaves_no_trace(client, create_exchange_account, collect_traces):
    account = create_exchange_account()

    responses = [
        client.put("/exchange-connection", json=account),
        client.put("/exchange-connection", json={**account, "accountAddress": "wrong"}),
        client.post("/exchange-connection/verify"),
        client.get("/exchange-connection"),
    ]

    assert [response.status_code for response in responses] == [200, 422, 200, 200]
    assert account["apiWalletPrivateKey"][2:] not in collect_traces(responses)


@pytest.mark.parametrize("key", ["dev-accepted-secret", "rejected-secret"])
def test_an_ai_key_leaves_no_trace(client, collect_traces, key):
    created = client.post("/provider-keys", json={"provider": "openai", "key": key})

    responses = [
        created,
        client.post(f"/provider-keys/{created.json['id']}/test"),
        client.get(f"/provider-keys/{created.json['id']}/models"),
        client.get("/provider-keys"),
    ]

    assert key not in collect_traces(responses)
