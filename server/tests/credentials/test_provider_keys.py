from functools import partial

import pytest
from sqlalchemy import delete

from tickwell.credentials import model_cache, provider_keys
from tickwell.credentials.models import ProviderKey, ProviderKeyStatus
from tickwell.extensions import db
from tickwell.providers import GenerationRequest, Provider, ProviderClient, ProviderError

KEY = "dev-0123456789"
REQUEST = GenerationRequest(model="gpt-6-luna", system_prompt="Rules", user_prompt="Hello")


@pytest.fixture
def queue_reply(standins):
    return partial(standins.providers.queue_reply, KEY)


def test_a_new_key_is_untested_and_shows_only_its_last_four_characters(client):
    response = client.post("/provider-keys", json={"provider": "xai", "label": "Work", "key": KEY})

    assert response.status_code == 201
    assert (response.json["status"], response.json["last4"]) == ("untested", "6789")


def test_the_label_defaults_to_the_providers_name(client):
    response = client.post("/provider-keys", json={"provider": "xai", "key": KEY})

    assert response.json["label"] == "xAI"


def test_refuses_an_unknown_provider_at_its_field(client):
    response = client.post("/provider-keys", json={"provider": "other", "key": KEY})

    assert (response.status_code, list(response.json["fields"])) == (422, ["provider"])


def test_refuses_a_key_beyond_the_limit(client, add_provider_key):
    for _ in range(provider_keys.MAX_KEYS_PER_USER):
        add_provider_key()

    response = client.post("/provider-keys", json={"provider": "xai", "key": KEY})

    assert response.json["code"] == "too_many_keys"


def test_lists_own_keys_newest_first(client, add_provider_key, create_user):
    add_provider_key(label="Older")
    add_provider_key(label="Newer")
    add_provider_key(create_user(), label="Not mine")

    items = client.get("/provider-keys").json["items"]

    assert [item["label"] for item in items] == ["Newer", "Older"]


@pytest.mark.parametrize(("method", "action"), [("POST", "test"), ("GET", "models")])
def test_another_users_key_does_not_exist(other_client, add_provider_key, method, action):
    path = f"/provider-keys/{add_provider_key().id}/{action}"

    assert other_client.open(path, method=method).status_code == 404


@pytest.mark.parametrize("provider", Provider)
@pytest.mark.parametrize(("key", "expected_status"), [(KEY, "ok"), ("wrong-key", "invalid")])
def test_the_test_sets_the_status(client, add_provider_key, provider, key, expected_status):
    provider_key = add_provider_key(provider=provider, key=key, status=ProviderKeyStatus.UNTESTED)

    assert client.post(f"/provider-keys/{provider_key.id}/test").json["status"] == expected_status


@pytest.mark.parametrize(
    ("http_status", "expected_reason", "expected_status"),
    [(402, "no_credit", "untested"), (429, "rate_limited", "ok"), (503, "overloaded", "ok")],
)
def test_a_failed_test_changes_a_working_keys_status_only_if_the_key_is_the_cause(
    client, add_provider_key, queue_reply, http_status, expected_reason, expected_status
):
    provider_key = add_provider_key(key=KEY)
    queue_reply(status=http_status, body={"error": {}})

    result = client.post(f"/provider-keys/{provider_key.id}/test").json

    assert (result["failure"]["reason"], result["status"]) == (expected_reason, expected_status)


def test_a_passed_test_clears_the_earlier_failure(client, add_provider_key, queue_reply):
    path = f"/provider-keys/{add_provider_key(key=KEY).id}/test"
    queue_reply(status=402, body={"error": {}})
    client.post(path)

    assert client.post(path).json["failure"] is None


def test_a_cached_model_list_equals_the_fetched_one(client, add_provider_key, monkeypatch):
    path = f"/provider-keys/{add_provider_key(provider='openrouter').id}/models"
    fetched_items = client.get(path).json["items"]
    monkeypatch.delattr(ProviderClient, "list_models")

    assert client.get(path).json["items"] == fetched_items != []


def test_a_model_has_its_price_per_million_tokens(client, add_provider_key):
    items = client.get(f"/provider-keys/{add_provider_key().id}/models").json["items"]

    prices = {item["id"]: item["price"] for item in items}
    assert prices["gpt-6-luna"] == {"inputUsdPerMillion": 0.1, "outputUsdPerMillion": 0.5}


def test_a_rejected_key_does_not_answer_401_which_would_sign_the_user_out(client, add_provider_key):
    response = client.get(f"/provider-keys/{add_provider_key(key='wrong-key').id}/models")

    assert (response.status_code, response.json["code"]) == (424, "invalid_key")


def test_only_a_called_model_has_a_response_time(client, add_provider_key, queue_reply):
    provider_key = add_provider_key(key=KEY)
    queue_reply(text="Hi")
    generation = provider_keys.generate_text(provider_key, REQUEST)

    items = client.get(f"/provider-keys/{provider_key.id}/models").json["items"]

    latencies = {item["id"]: item["latencyMs"] for item in items if item["latencyMs"] is not None}
    assert latencies == {"gpt-6-luna": generation.latency_ms}


def test_response_time_is_a_moving_average(add_provider_key):
    provider_key = add_provider_key()

    model_cache.record_latency(provider_key, "model", 1000)
    model_cache.record_latency(provider_key, "model", 5000)

    assert model_cache.get_latencies(provider_key) == {"model": 2000}


@pytest.mark.parametrize(
    ("http_status", "expected_status"), [(401, "invalid"), (402, "ok"), (403, "ok"), (503, "ok")]
)
def test_a_generation_invalidates_the_key_only_when_the_provider_says_so(
    add_provider_key, queue_reply, http_status, expected_status
):
    provider_key = add_provider_key(key=KEY)
    queue_reply(status=http_status, body={"error": {}})

    with pytest.raises(ProviderError):
        provider_keys.generate_text(provider_key, REQUEST)

    db.session.refresh(provider_key)
    assert provider_key.status == expected_status


def test_a_key_deleted_during_the_call_still_gives_the_providers_error(add_provider_key):
    provider_key = add_provider_key(key="wrong-key")
    db.session.execute(delete(ProviderKey).execution_options(synchronize_session=False))

    with pytest.raises(ProviderError, match="invalid_key"):
        provider_keys.generate_text(provider_key, REQUEST)


def test_holds_no_database_connection_during_the_call(user, add_provider_key, monkeypatch):
    provider_key = provider_keys.get_provider_key(user.id, add_provider_key().id)
    connection_counts = []
    monkeypatch.setattr(
        ProviderClient,
        "verify_key",
        lambda client: connection_counts.append(db.engine.pool.checkedout()),
    )

    provider_keys.verify_provider_key(provider_key)

    assert connection_counts == [0]


def test_provider_name_ignores_letter_case(client):
    response = client.post("/provider-keys", json={"provider": "OpenAI", "key": "dev-key-0001"})
    assert response.json["provider"] == "openai"
