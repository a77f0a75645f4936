"""Each stated limit refuses with its own code, and docs/deployment.md states its value."""

import pytest

from dev.processes import SERVER_DIRECTORY
from tests.security.description import OPERATIONS, build_request, replace_value, send_request
from tests.support.bots import MINIMAL_BOT
from tickwell.accounts.sockets import MAX_SOCKETS_PER_USER
from tickwell.app import MAX_BODY_BYTES
from tickwell.bots.draft_schemas import MAX_PROMPT_JSON_LENGTH
from tickwell.bots.schemas import MAX_PROMPT_LENGTH
from tickwell.config import Settings
from tickwell.credentials.provider_keys import MAX_KEYS_PER_USER
from tickwell.hosts.devices import MAX_DEVICE_COUNT
from tickwell.paging import MAX_PAGE_SIZE

STATED_LIMITS = {
    "Request body": f"{MAX_BODY_BYTES // 1024} KiB",
    "Page": f"{MAX_PAGE_SIZE} items",
    "Bots per user": Settings.max_bots_per_user,
    "AI keys per user": MAX_KEYS_PER_USER,
    "Devices per user": MAX_DEVICE_COUNT,
    "Prompt": f"{MAX_PROMPT_LENGTH:,} characters",
    "Draft": f"{MAX_PROMPT_JSON_LENGTH:,} characters",
    "All requests": Settings.request_rate_limit,
    "Requests that call": Settings.outbound_rate_limit,
    "Sign-in mails, per client address": Settings.sign_in_address_rate_limit,
    "Sign-in mails, per recipient": Settings.sign_in_email_rate_limit,
    "Socket connections": Settings.socket_rate_limit,
    "Open sockets per user": MAX_SOCKETS_PER_USER,
}


def get_refusal(response):
    return response.status_code, response.json["code"]


@pytest.mark.parametrize(("name", "value"), STATED_LIMITS.items())
def test_the_docs_state_the_limit(name, value):
    lines = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text().splitlines()

    (row,) = (line for line in lines if line.startswith(f"| {name}"))

    assert f"| {value}" in row


def test_an_oversized_body_is_refused(client):
    response = client.post("/bots", json={"prompt": "x" * MAX_BODY_BYTES})

    assert get_refusal(response) == (413, "too_large")


def test_every_paged_route_refuses_an_oversized_page(create_account):
    account = create_account("owner")
    paged = [o for o in OPERATIONS if "limit" in o.schema["properties"]["query"]["properties"]]

    for operation in paged:
        request = build_request(operation.schema, account.values)
        request = replace_value(request, ("query", "limit"), MAX_PAGE_SIZE + 1)
        response = send_request(account.client, operation, request)

        assert response.json["fields"] == {"limit": "A page holds 1 to 100 items"}, operation
    assert paged


def test_a_bot_over_the_limit_is_refused(client, create_bot, override_settings):
    override_settings(max_bots_per_user=1)
    bot = create_bot()

    responses = [client.post("/bots", json=MINIMAL_BOT), client.post(f"/bots/{bot.id}/copy")]

    assert [get_refusal(response) for response in responses] == [(422, "too_many_bots")] * 2


def test_an_ai_key_over_the_limit_is_refused(client, add_provider_key):
    for _ in range(MAX_KEYS_PER_USER):
        add_provider_key()

    response = client.post("/provider-keys", json={"provider": "openai", "key": "dev-one-more"})

    assert get_refusal(response) == (409, "too_many_keys")


def test_a_device_over_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("tickwell.hosts.devices.MAX_DEVICE_COUNT", 1)
    client.post("/devices", json={"kind": "phone", "name": "First phone"})

    response = client.post("/devices", json={"kind": "phone", "name": "Second phone"})

    assert get_refusal(response) == (422, "too_many_devices")


def test_an_oversized_draft_is_refused(client):
    response = client.patch(
        "/drafts/new", json={"values": {"prompt": "x" * MAX_PROMPT_JSON_LENGTH}}
    )

    assert response.json["reason"] == "The draft is too long to sync. Shorten it."
