from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.providers.replies import (
    build_anthropic_body,
    build_chat_body,
    build_gemini_body,
    build_request,
    build_responses_body,
    capture_failure,
)
from tickwell.providers import Provider, Usage
from tickwell.providers.catalog import compute_cost

USAGE = {"input_tokens": 1000, "output_tokens": 100}


@pytest.fixture
def generate_from(server, create_provider_client):
    def generate_from_body(provider, body):
        server.queue_response(body)
        return create_provider_client(provider).generate_text(build_request(model="gpt-6.3-astra"))

    return generate_from_body


def test_cost_uses_the_price_of_the_served_model(generate_from):
    generation = generate_from("openai", build_responses_body(model="gpt-6.2-sol", usage=USAGE))

    assert (generation.served_model, generation.cost_usd) == ("gpt-6.2-sol", Decimal("0.003"))


def test_a_dated_snapshot_has_the_price_of_its_model(generate_from):
    body = build_responses_body(model="gpt-6.2-sol-2026-12-01", usage=USAGE)

    assert generate_from("openai", body).cost_usd == Decimal("0.003")


def test_cached_input_is_charged_at_the_cached_price(generate_from):
    usage = {**USAGE, "input_tokens_details": {"cached_tokens": 1000}}
    body = build_responses_body(model="gpt-6.2-sol", usage=usage)

    assert generate_from("openai", body).cost_usd == Decimal("0.0011")


def test_cost_is_unknown_for_a_model_without_a_price(generate_from):
    assert generate_from("openai", build_responses_body(model="new", usage=USAGE)).cost_usd is None


def test_cost_is_unknown_without_usage(generate_from):
    assert generate_from("openai", build_responses_body()).cost_usd is None


def test_a_reported_cost_overrides_the_price(generate_from):
    body = build_responses_body(model="grok-4.7", usage={**USAGE, "cost_in_usd_ticks": 8_931_000})

    assert generate_from("xai", body).cost_usd == Decimal("0.0008931")


def test_openrouter_cost_includes_the_owners_upstream_key(generate_from):
    usage = {"cost": 0.001, "is_byok": True, "cost_details": {"upstream_inference_cost": 0.02}}

    assert generate_from("openrouter", build_chat_body(usage=usage)).cost_usd == Decimal("0.021")


def test_anthropic_input_tokens_include_cache_reads_and_writes(generate_from):
    usage = {**USAGE, "cache_read_input_tokens": 20, "cache_creation_input_tokens": 3}

    generation = generate_from("anthropic", build_anthropic_body(usage=usage))

    assert generation.usage == Usage(input_tokens=1023, output_tokens=100, cached_tokens=20)


def test_gemini_output_tokens_include_thoughts(generate_from):
    usage = {"promptTokenCount": 13, "candidatesTokenCount": 10, "thoughtsTokenCount": 255}

    generation = generate_from("gemini", build_gemini_body(usageMetadata=usage))

    assert generation.usage == Usage(input_tokens=13, output_tokens=265, reasoning_tokens=255)


def test_a_truncated_reply_still_reports_its_cost(server, create_provider_client):
    body = build_responses_body(status="incomplete", model="gpt-6.2-sol", usage=USAGE)
    server.queue_response(body)

    assert capture_failure(create_provider_client()).generation.cost_usd == Decimal("0.003")


@pytest.mark.parametrize("usage", [{"prompt_tokens": -1}, {"cost": "NaN"}, {"cost": 1e30}])
def test_impossible_usage_is_an_invalid_response(server, create_provider_client, usage):
    server.queue_response(build_chat_body(usage=usage))

    assert capture_failure(create_provider_client("openrouter")).reason == "invalid_response"


def test_a_lone_surrogate_in_the_text_is_replaced(generate_from):
    assert generate_from("openai", build_responses_body("up \ud83d")).text == "up ?"


@pytest.mark.parametrize(
    ("at", "expected_cost"),
    [
        (datetime(2027, 1, 11, 0, 59, tzinfo=UTC), "0.15"),
        (datetime(2027, 1, 11, 1, 0, tzinfo=UTC), "0.30"),
        (datetime(2027, 1, 10, 1, 0, tzinfo=UTC), "0.15"),
    ],
    ids=["weekday off-peak", "weekday peak", "weekend"],
)
def test_deepseek_costs_double_at_peak_time(at, expected_cost):
    usage = Usage(input_tokens=1_000_000, output_tokens=0)

    assert compute_cost(Provider.DEEPSEEK, "deepseek-flash", usage, at) == Decimal(expected_cost)
