import pytest

from tests.providers.replies import build_responses_body
from tickwell.providers import ProviderError

MODEL_LIST = {"data": [{"id": "gpt-6.3-astra"}, {"id": "gpt-unpriced"}, {"id": "gpt-6-luna"}]}


@pytest.fixture
def client(server, create_provider_client):
    server.queue_response(MODEL_LIST)
    return create_provider_client()


def get_called_models(server):
    return [request.body["model"] for request in server.requests if request.body]


def test_generates_sixteen_tokens_on_the_cheapest_model(server, client):
    server.queue_response(build_responses_body("Hi"))

    client.verify_key()

    assert get_called_models(server) == ["gpt-6-luna"]
    assert server.requests[-1].body["max_output_tokens"] == 16


def test_a_truncated_reply_proves_the_key(server, client):
    server.queue_response(build_responses_body(status="incomplete", output=[]))

    client.verify_key()

    assert get_called_models(server) == ["gpt-6-luna"]


def test_a_key_that_lists_models_but_has_no_credit_fails(server, client):
    server.queue_response({"error": {"code": "insufficient_quota"}}, 429)

    with pytest.raises(ProviderError, match="no_credit"):
        client.verify_key()


def test_tries_the_next_model_when_a_listed_one_is_retired(server, client):
    server.queue_response({"error": {"code": "model_not_found"}}, 404)
    server.queue_response(build_responses_body("Hi"))

    client.verify_key()

    assert get_called_models(server) == ["gpt-6-luna", "gpt-6.3-astra"]


def test_fails_when_no_listed_model_can_be_called(server, client):
    for _ in MODEL_LIST["data"]:
        server.queue_response({"error": {"code": "model_not_found"}}, 404)

    with pytest.raises(ProviderError, match="model_not_found"):
        client.verify_key()


def test_a_key_without_any_model_is_forbidden(server, create_provider_client):
    server.queue_response({"data": []})

    with pytest.raises(ProviderError, match="forbidden"):
        create_provider_client().verify_key()
