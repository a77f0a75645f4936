"""The product's own client, which is tested against recorded responses, reads the stand-in."""

import time

import pytest
import requests

from dev.standins.providers.catalog import MODELS
from tickwell.providers import (
    FailureReason,
    GenerationRequest,
    Provider,
    ProviderClient,
    ProviderError,
)

API_KEY = "dev-key"


@pytest.fixture(params=list(MODELS))
def provider(request):
    return request.param


def generate_text(standins, provider, api_key=API_KEY, model=None):
    client = ProviderClient(Provider(provider), api_key, f"{standins.url}/providers/{provider}")
    model = model or next(iter(MODELS[provider]))
    return client.generate_text(GenerationRequest(model, "System text", "User text"))


def capture_failure(standins, provider, **arguments):
    with pytest.raises(ProviderError) as raised:
        generate_text(standins, provider, **arguments)
    return raised.value.reason


def test_model_list_has_the_text_models(standins, provider):
    client = ProviderClient(Provider(provider), API_KEY, f"{standins.url}/providers/{provider}")

    assert {model.id for model in client.list_models()} == set(MODELS[provider])


def test_queued_reply_is_served_once(standins, provider):
    standins.providers.queue_reply(API_KEY, "Queued")

    assert [generate_text(standins, provider).text for _ in range(2)] == ["Queued", "OK"]


def test_request_log_has_both_texts(standins, provider):
    generate_text(standins, provider)

    [prompt] = standins.providers.list_requests(API_KEY)
    assert (prompt.system, prompt.user) == ("System text", "User text")


def test_key_without_the_prefix_is_invalid(standins, provider):
    assert capture_failure(standins, provider, api_key="sk-other") == FailureReason.INVALID_KEY


def test_unlisted_model_is_not_found(standins, provider):
    assert capture_failure(standins, provider, model="retired") == FailureReason.MODEL_NOT_FOUND


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        ({"failure": "noCredit"}, FailureReason.NO_CREDIT),
        ({"failure": "rateLimit"}, FailureReason.RATE_LIMITED),
        ({"failure": "overloaded"}, FailureReason.OVERLOADED),
        ({"finish": "truncated"}, FailureReason.TRUNCATED),
        ({"finish": "refused"}, FailureReason.REFUSED),
    ],
)
def test_queued_failure_has_the_providers_shape(standins, provider, reply, expected_reason):
    standins.providers.queue_reply(API_KEY, **reply)

    assert capture_failure(standins, provider) == expected_reason


def post_openai(standins, **fields):
    return requests.post(
        f"{standins.url}/providers/openai/responses",
        json={"model": "gpt-6-luna", "input": "Hello", **fields},
        headers={"Authorization": f"Bearer {API_KEY}"},
        timeout=5,
    )


def test_queued_status_and_body_are_sent_verbatim(standins, call_control):
    call_control("POST", "/replies", {"apiKey": API_KEY, "status": 418, "body": {"some_key": 1}})

    response = post_openai(standins)

    assert (response.status_code, response.json()) == (418, {"some_key": 1})


def test_schema_that_strict_mode_forbids_is_refused(standins):
    response = post_openai(standins, text={"format": {"schema": {"type": "object"}}})

    assert response.status_code == 400


def test_default_latency_delays_replies(standins):
    standins.providers.configure_defaults(latency_ms=100)
    started_at = time.monotonic()

    post_openai(standins)

    assert time.monotonic() - started_at >= 0.1
