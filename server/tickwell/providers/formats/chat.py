"""The Chat Completions API, as served by OpenRouter."""

from decimal import Decimal

from tickwell.providers.errors import FailureReason
from tickwell.providers.formats.reply import Reply, read_cost, read_token_count
from tickwell.providers.formats.responses import build_headers
from tickwell.providers.types import GenerationRequest, JsonObject, Usage

__all__ = ["build_headers", "build_request", "parse_reply"]

_FAILURES_BY_FINISH_REASON = {
    "stop": None,
    "length": FailureReason.TRUNCATED,
    "content_filter": FailureReason.REFUSED,
}


def build_request(request: GenerationRequest) -> tuple[str, JsonObject]:
    body: JsonObject = {
        "model": request.model,
        "messages": [
            {"role": "system", "content": request.system_prompt},
            {"role": "user", "content": request.user_prompt},
        ],
        "max_tokens": request.max_output_tokens,
    }
    if request.reasoning_effort:
        body["reasoning"] = {"effort": request.reasoning_effort}
    if request.output_schema:
        body["response_format"] = {
            "type": "json_schema",
            "json_schema": {"name": "decision", "strict": True, "schema": request.output_schema},
        }
        # Without it OpenRouter may route to an upstream that ignores the schema.
        body["provider"] = {"require_parameters": True}
    return "/chat/completions", body


def parse_reply(body: JsonObject) -> Reply:
    choice = body["choices"][0]
    failure = _FAILURES_BY_FINISH_REASON.get(choice.get("finish_reason"), FailureReason.EMPTY)
    usage = body.get("usage") or {}
    return Reply(
        text=choice["message"].get("content") or "",
        failure=FailureReason.REFUSED if choice["message"].get("refusal") else failure,
        served_model=body.get("model"),
        usage=_parse_usage(usage) if usage else None,
        reported_cost_usd=_parse_cost(usage),
    )


def _parse_usage(usage: JsonObject) -> Usage:
    return Usage(
        input_tokens=read_token_count(usage, "prompt_tokens"),
        output_tokens=read_token_count(usage, "completion_tokens"),
        cached_tokens=read_token_count(usage, "prompt_tokens_details", "cached_tokens"),
        reasoning_tokens=read_token_count(usage, "completion_tokens_details", "reasoning_tokens"),
    )


def _parse_cost(usage: JsonObject) -> Decimal | None:
    cost_usd = read_cost(usage.get("cost"))
    if cost_usd is None or not usage.get("is_byok"):
        return cost_usd
    # With the owner's own upstream key, `cost` is only OpenRouter's fee.
    upstream_cost_usd = read_cost((usage.get("cost_details") or {}).get("upstream_inference_cost"))
    return None if upstream_cost_usd is None else cost_usd + upstream_cost_usd
