"""The Messages API of Anthropic."""

from tickwell.providers.errors import FailureReason
from tickwell.providers.formats.reply import Reply, read_token_count
from tickwell.providers.types import GenerationRequest, JsonObject, Usage

API_VERSION = "2023-06-01"

_FAILURES_BY_STOP_REASON = {
    "end_turn": None,
    "max_tokens": FailureReason.TRUNCATED,
    "model_context_window_exceeded": FailureReason.TRUNCATED,
    "refusal": FailureReason.REFUSED,
}


def build_headers(api_key: str) -> dict[str, str]:
    return {"x-api-key": api_key, "anthropic-version": API_VERSION}


def build_request(request: GenerationRequest) -> tuple[str, JsonObject]:
    body: JsonObject = {
        "model": request.model,
        "max_tokens": request.max_output_tokens,
        "system": request.system_prompt,
        "messages": [{"role": "user", "content": request.user_prompt}],
    }
    output_config: JsonObject = {}
    if request.reasoning_effort:
        output_config["effort"] = request.reasoning_effort
    if request.output_schema:
        output_config["format"] = {"type": "json_schema", "schema": request.output_schema}
    if output_config:
        body["output_config"] = output_config
    return "/messages", body


def parse_reply(body: JsonObject) -> Reply:
    texts = [block["text"] for block in body["content"] if block["type"] == "text"]
    return Reply(
        text=texts[-1] if texts else "",
        failure=_FAILURES_BY_STOP_REASON.get(body["stop_reason"], FailureReason.EMPTY),
        served_model=body.get("model"),
        usage=_parse_usage(body["usage"]) if body.get("usage") else None,
    )


def _parse_usage(usage: JsonObject) -> Usage:
    cached_tokens = read_token_count(usage, "cache_read_input_tokens")
    cache_write_tokens = read_token_count(usage, "cache_creation_input_tokens")
    return Usage(
        input_tokens=read_token_count(usage, "input_tokens") + cached_tokens + cache_write_tokens,
        output_tokens=read_token_count(usage, "output_tokens"),
        cached_tokens=cached_tokens,
        reasoning_tokens=read_token_count(usage, "output_tokens_details", "thinking_tokens"),
    )
