import pytest

from tests.providers.replies import BODY_BUILDERS, build_request
from tests.providers.scripted_server import API_KEY

SCHEMA = {"type": "object", "properties": {}, "additionalProperties": False}


@pytest.fixture
def record_request(server, create_provider_client):
    def send_and_record_request(provider, **overrides):
        server.queue_response(BODY_BUILDERS[provider]())
        create_provider_client(provider).generate_text(build_request(**overrides))
        return server.requests[-1]

    return send_and_record_request


@pytest.mark.parametrize(
    ("provider", "path", "header", "value"),
    [
        ("openai", "/responses", "Authorization", f"Bearer {API_KEY}"),
        ("xai", "/responses", "Authorization", f"Bearer {API_KEY}"),
        ("deepseek", "/responses", "Authorization", f"Bearer {API_KEY}"),
        ("openrouter", "/chat/completions", "Authorization", f"Bearer {API_KEY}"),
        ("anthropic", "/messages", "x-api-key", API_KEY),
        ("gemini", "/models/some-model:generateContent", "x-goog-api-key", API_KEY),
    ],
)
def test_sends_the_key_in_a_header_to_the_providers_route(
    record_request, provider, path, header, value
):
    request = record_request(provider)

    assert (request.path, request.headers[header]) == (path, value)


def test_responses_request_has_a_strict_schema_and_is_not_stored(record_request):
    assert record_request("openai", output_schema=SCHEMA, reasoning_effort="low").body == {
        "model": "some-model",
        "instructions": "Rules",
        "input": [{"role": "user", "content": "Market data"}],
        "max_output_tokens": 16_000,
        "store": False,
        "reasoning": {"effort": "low"},
        "text": {
            "format": {"type": "json_schema", "name": "decision", "strict": True, "schema": SCHEMA}
        },
    }


def test_chat_request_requires_an_upstream_that_enforces_the_schema(record_request):
    body = record_request("openrouter", output_schema=SCHEMA).body

    assert body["response_format"]["json_schema"]["schema"] == SCHEMA
    assert body["provider"] == {"require_parameters": True}


def test_anthropic_request_has_schema_and_effort_in_output_config(record_request):
    body = record_request("anthropic", output_schema=SCHEMA, reasoning_effort="max").body

    assert body["output_config"] == {
        "effort": "max",
        "format": {"type": "json_schema", "schema": SCHEMA},
    }


def test_gemini_request_has_schema_and_effort_in_generation_config(record_request):
    body = record_request("gemini", output_schema=SCHEMA, reasoning_effort="high").body

    assert body["generationConfig"] == {
        "maxOutputTokens": 16_000,
        "thinkingConfig": {"thinkingLevel": "high"},
        "responseMimeType": "application/json",
        "responseJsonSchema": SCHEMA,
    }


@pytest.mark.parametrize("provider", BODY_BUILDERS)
def test_omits_effort_and_sampling_parameters_by_default(record_request, provider):
    body_text = str(record_request(provider).body)

    assert [word for word in ("effort", "thinking", "temperature") if word in body_text] == []


def test_a_typed_model_name_stays_one_path_segment(record_request):
    request = record_request("gemini", model="../files?x=1#")

    assert request.path == "/models/..%2Ffiles%3Fx%3D1%23:generateContent"
