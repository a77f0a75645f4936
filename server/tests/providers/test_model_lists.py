from decimal import Decimal

import pytest

from tickwell.providers import ModelPrice, ProviderError
from tickwell.providers.catalog import format_model_name


@pytest.fixture
def list_models(server, create_provider_client):
    def list_from_pages(provider, *pages):
        for page in pages:
            server.queue_response(page)
        return create_provider_client(provider).list_models()

    return list_from_pages


def build_openrouter_page(**fields):
    return {"data": [{"id": "a/b", "supported_parameters": ["structured_outputs"], **fields}]}


def test_openai_list_omits_other_kinds_of_model_and_retired_ones(list_models):
    items = [
        {"id": "gpt-6-luna"},
        {"id": "text-embedding-3-small"},
        {"id": "gpt-3.5-turbo"},
        {"id": "gpt-5", "shutdown_date": "2020-01-01"},
    ]

    assert [model.id for model in list_models("openai", {"data": items})] == ["gpt-6-luna"]


def test_a_model_outside_the_catalog_has_no_price_and_no_efforts(list_models):
    [model] = list_models("deepseek", {"data": [{"id": "deepseek-v9"}]})

    assert (model.price, model.reasoning_efforts) == (None, ())


def test_anthropic_list_is_paged(server, list_models):
    first_page = {"data": [{"id": "a"}], "has_more": True, "last_id": "a"}

    models = list_models("anthropic", first_page, {"data": [{"id": "b"}]})

    assert [model.id for model in models] == ["a", "b"]
    assert server.requests[1].path == "/models?limit=1000&after_id=a"


def test_gemini_list_is_paged(server, list_models):
    item = {"name": "models/gemini-helium", "supportedGenerationMethods": ["generateContent"]}

    models = list_models("gemini", {"models": [], "nextPageToken": "t"}, {"models": [item]})

    assert [model.id for model in models] == ["gemini-helium"]
    assert server.requests[1].path == "/models?pageSize=1000&pageToken=t"


def test_xai_prices_are_converted_to_usd_per_million_tokens(list_models):
    item = {"id": "grok-9", "prompt_text_token_price": 12500, "completion_text_token_price": 25000}

    [model] = list_models("xai", {"models": [item]})

    assert model.price == ModelPrice(Decimal("1.25"), Decimal("2.5"))


def test_openrouter_prices_are_converted_to_usd_per_million_tokens(list_models):
    page = build_openrouter_page(pricing={"prompt": "0.00000045", "completion": "0.0000032"})

    assert list_models("openrouter", page)[0].price == ModelPrice(Decimal("0.45"), Decimal("3.2"))


def test_a_routers_negative_price_is_unknown(list_models):
    page = build_openrouter_page(pricing={"prompt": "-1", "completion": "-1"})

    assert list_models("openrouter", page)[0].price is None


def test_efforts_are_the_known_ones_in_ascending_order(list_models):
    page = build_openrouter_page(reasoning={"supported_efforts": ["max", "turbo", "low"]})

    assert list_models("openrouter", page)[0].reasoning_efforts == ("low", "max")


def test_a_malformed_list_is_an_invalid_response(list_models):
    with pytest.raises(ProviderError, match="invalid_response"):
        list_models("openai", {"data": [{"name": "no id"}]})


@pytest.mark.parametrize(
    ("model", "expected_name"),
    [
        ("gpt-6.2-sol", "GPT-6.2 Sol"),
        ("gpt-4o-2024-08-06", "GPT-4o (2024-08-06)"),
        ("o4-mini", "o4 Mini"),
        ("claude-sonnet-5-6", "Claude Sonnet 5.6"),
        ("deepseek/deepseek-v4-pro", "DeepSeek V4 Pro"),
        ("grok-4-0709", "Grok 4 0709"),
    ],
)
def test_derives_a_readable_name_from_an_id(model, expected_name):
    assert format_model_name(model) == expected_name
