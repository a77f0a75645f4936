"""The Responses API of OpenAI, also served by xAI and DeepSeek."""

from tickwell.providers.errors import FailureReason
from tickwell.providers.formats.reply import Reply, read_cost, read_token_count
from tickwell.providers.types import GenerationRequest, JsonObject, Usage

XAI_TICKS_PER_USD = 10**10


def build_headers(api_key: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {api_key}"}


def build_request(request: GenerationRequest) -> tuple[str, JsonObject]:
    body: JsonObject = {
        "model": request.model,
        "instructions": request.system_prompt,
        "input": [{"role": "user", "content": request.user_prompt}],
        "max_output_tokens": request.max_output_tokens,
        "store": False,
    }
    if request.reasoning_effort:
        body["reasoning"] = {"effort": request.reasoning_effort}
    if request.output_schema:
        body["text"] = {
            "format": {
                "type": "json_schema",
                "name": "decision",
                "strict": True,
                "schema": request.output_schema,
            }
        }
    return "/responses", body


def parse_reply(body: JsonObject) -> Reply:
    parts = [
        part
        for item in body["output"]
        if item["type"] == "message" and item.get("phase") != "commentary"
        for part in item["content"]
    ]
    usage = body.get("usage") or {}
    return Reply(
        text="".join(part["text"] for part in parts if part["type"] == "output_text"),
        failure=_classify_status(body, parts),
        served_model=body.get("model"),
        usage=_parse_usage(usage) if usage else None,
        reported_cost_usd=read_cost(usage.get("cost_in_usd_ticks"), XAI_TICKS_PER_USD),
    )


def _classify_status(body: JsonObject, parts: list[JsonObject]) -> FailureReason | None:
    incomplete_reason = (body.get("incomplete_details") or {}).get("reason")
    if incomplete_reason == "content_filter" or any(part["type"] == "refusal" for part in parts):
        return FailureReason.REFUSED
    if body.get("status") == "incomplete":
        return FailureReason.TRUNCATED
    return None if body.get("status") == "completed" else FailureReason.EMPTY


def _parse_usage(usage: JsonObject) -> Usage:
    return Usage(
        input_tokens=read_token_count(usage, "input_tokens"),
        output_tokens=read_token_count(usage, "output_tokens"),
        cached_tokens=read_token_count(usage, "input_tokens_details", "cached_tokens"),
        reasoning_tokens=read_token_count(usage, "output_tokens_details", "reasoning_tokens"),
    )
