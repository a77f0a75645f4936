import logging
import traceback

import pytest

from tests.providers.replies import (
    BODY_BUILDERS,
    build_anthropic_body,
    build_chat_body,
    build_gemini_body,
    build_responses_body,
    capture_failure,
)
from tests.providers.scripted_server import API_KEY
from tickwell.providers import FailureReason, Provider, ProviderError


@pytest.mark.parametrize(
    ("provider", "status", "error", "expected_reason"),
    [
        ("openai", 401, {"message": "Unauthorized"}, "invalid_key"),
        ("gemini", 400, {"details": [{"reason": "API_KEY_INVALID"}]}, "invalid_key"),
        ("xai", 400, "Incorrect API key provided.", "invalid_key"),
        ("openai", 429, {"code": "project_spend_limit_exceeded"}, "no_credit"),
        ("anthropic", 400, {"message": "You have reached your API usage limits."}, "no_credit"),
        ("gemini", 429, {"message": "Your prepayment credits are depleted."}, "no_credit"),
        ("deepseek", 402, {"message": "Insufficient Balance"}, "no_credit"),
        ("xai", 403, "Your team has used all available credits.", "no_credit"),
        ("openrouter", 403, {"metadata": {"limit_source": "key"}}, "no_credit"),
        ("openai", 403, {"code": "unsupported_country_region_territory"}, "forbidden"),
        ("anthropic", 429, {"type": "rate_limit_error"}, "rate_limited"),
        ("anthropic", 529, {"type": "overloaded_error"}, "overloaded"),
        ("gemini", 404, {"status": "NOT_FOUND"}, "model_not_found"),
        ("openrouter", 400, {"message": "a/b is not a valid model ID"}, "model_not_found"),
        ("openai", 400, {"message": "Unsupported value"}, "bad_request"),
        ("openrouter", 200, {"code": 429}, "rate_limited"),
        ("openai", 200, {"code": "server_error"}, "overloaded"),
    ],
)
def test_classifies_an_error_object(
    server, create_provider_client, provider, status, error, expected_reason
):
    server.queue_response({"error": error}, status)

    assert capture_failure(create_provider_client(provider)).reason == expected_reason


def test_payment_required_with_retry_after_is_a_rate_limit(server, create_provider_client):
    server.queue_response({"error": {"code": 402}}, 402, {"Retry-After": "3"})

    assert capture_failure(create_provider_client("openrouter")).reason == "rate_limited"


def test_an_upstreams_key_error_does_not_invalidate_the_owners_key(server, create_provider_client):
    error = {"message": "Provider returned error", "metadata": {"raw": "invalid_api_key"}}
    server.queue_response({"error": error}, 502)

    assert capture_failure(create_provider_client("openrouter")).reason == "overloaded"


def test_an_error_in_a_choice_overrides_its_partial_text(server, create_provider_client):
    body = build_chat_body('{"summary"')
    body["choices"][0]["error"] = {"code": 502}
    server.queue_response(body)

    assert capture_failure(create_provider_client("openrouter")).reason == "overloaded"


def test_a_proxys_error_page_is_classified_by_status(server, create_provider_client):
    server.queue_response(b"<html>Bad gateway</html>", 502)

    assert capture_failure(create_provider_client()).reason == "overloaded"


@pytest.mark.parametrize(
    ("provider", "body", "expected_reason"),
    [
        ("openai", build_responses_body(status="incomplete"), "truncated"),
        ("openrouter", build_chat_body(finish_reason="length"), "truncated"),
        ("anthropic", build_anthropic_body(stop_reason="max_tokens"), "truncated"),
        ("gemini", build_gemini_body(finish_reason="MAX_TOKENS"), "truncated"),
        (
            "openai",
            build_responses_body(incomplete_details={"reason": "content_filter"}),
            "refused",
        ),
        ("openrouter", build_chat_body(finish_reason="content_filter"), "refused"),
        ("anthropic", build_anthropic_body(stop_reason="refusal"), "refused"),
        ("gemini", {"promptFeedback": {"blockReason": "OTHER"}}, "refused"),
        ("openai", build_responses_body(status="queued"), "empty"),
        ("openrouter", build_chat_body(finish_reason=None), "empty"),
        ("anthropic", build_anthropic_body(stop_reason="pause_turn"), "empty"),
        ("gemini", build_gemini_body(finish_reason="OTHER"), "empty"),
    ],
)
def test_a_reply_not_marked_complete_fails_even_with_valid_json(
    server, create_provider_client, provider, body, expected_reason
):
    server.queue_response(body)

    assert capture_failure(create_provider_client(provider)).reason == expected_reason


@pytest.mark.parametrize("provider", BODY_BUILDERS)
def test_blank_text_is_empty(server, create_provider_client, provider):
    server.queue_response(BODY_BUILDERS[provider](" \n"))

    assert capture_failure(create_provider_client(provider)).reason == "empty"


@pytest.mark.parametrize("provider", ["openai", "openrouter", "anthropic", "gemini"])
@pytest.mark.parametrize(
    "content",
    [b"", b"null", b"[]", b"{}", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["blank", "null", "array", "object", "binary", "nested"],
)
def test_a_malformed_body_is_an_invalid_response(server, create_provider_client, provider, content):
    server.queue_response(content)

    assert capture_failure(create_provider_client(provider)).reason == "invalid_response"


def test_a_key_echoed_by_the_provider_reaches_no_exception_or_log(
    server, create_provider_client, caplog
):
    caplog.set_level(logging.DEBUG)
    server.queue_response({"error": {"message": f"Incorrect API key provided: {API_KEY}"}}, 401)

    error = capture_failure(create_provider_client())

    assert API_KEY not in f"{traceback.format_exception(error)} {vars(error)} {caplog.text}"


@pytest.mark.parametrize("api_key", ["sk-line\nbreak", "sk-ключ", ""])
def test_a_key_that_is_not_a_legal_header_value_is_never_sent(
    server, create_provider_client, api_key
):
    assert capture_failure(create_provider_client(api_key=api_key)).reason == "invalid_key"
    assert server.requests == []


def test_each_failure_has_its_own_message_and_next_step():
    errors = [ProviderError(Provider.OPENAI, reason) for reason in FailureReason]

    assert len({error.message for error in errors}) == len(FailureReason)
    assert len({error.next_step for error in errors}) == len(FailureReason)
