"""Minimal response bodies of each wire format, and helpers to request them."""

import pytest

from tickwell.providers import GenerationRequest, ProviderError


def build_request(**overrides):
    fields = {"model": "some-model", "system_prompt": "Rules", "user_prompt": "Market data"}
    return GenerationRequest(**{**fields, **overrides})


def capture_failure(client, **request_overrides):
    with pytest.raises(ProviderError) as failure:
        client.generate_text(build_request(**request_overrides))
    return failure.value


def build_responses_body(text="{}", **overrides):
    message = {"type": "message", "content": [{"type": "output_text", "text": text}]}
    return {"status": "completed", "output": [message], **overrides}


def build_chat_body(text="{}", finish_reason="stop", **overrides):
    choice = {"message": {"content": text}, "finish_reason": finish_reason}
    return {"choices": [choice], **overrides}


def build_anthropic_body(text="{}", **overrides):
    return {"content": [{"type": "text", "text": text}], "stop_reason": "end_turn", **overrides}


def build_gemini_body(text="{}", finish_reason="STOP", **overrides):
    candidate = {"content": {"parts": [{"text": text}]}, "finishReason": finish_reason}
    return {"candidates": [candidate], **overrides}


BODY_BUILDERS = {
    "openai": build_responses_body,
    "xai": build_responses_body,
    "deepseek": build_responses_body,
    "openrouter": build_chat_body,
    "anthropic": build_anthropic_body,
    "gemini": build_gemini_body,
}
