"""The generateContent API of Gemini."""

from urllib.parse import quote

from tickwell.providers.errors import FailureReason
from tickwell.providers.formats.reply import Reply, read_token_count
from tickwell.providers.types import GenerationRequest, JsonObject, Usage

_FAILURES_BY_FINISH_REASON = {
    "STOP": None,
    "MAX_TOKENS": FailureReason.TRUNCATED,
    "CONTINUATION": FailureReason.TRUNCATED,
    "SAFETY": FailureReason.REFUSED,
    "RECITATION": FailureReason.REFUSED,
    "BLOCKLIST": FailureReason.REFUSED,
    "PROHIBITED_CONTENT": FailureReason.REFUSED,
    "SPII": FailureReason.REFUSED,
}


def build_headers(api_key: str) -> dict[str, str]:
    return {"x-goog-api-key": api_key}


def build_request(request: GenerationRequest) -> tuple[str, JsonObject]:
    config: JsonObject = {"maxOutputTokens": request.max_output_tokens}
    if request.reasoning_effort:
        config["thinkingConfig"] = {"thinkingLevel": request.reasoning_effort}
    if request.output_schema:
        config["responseMimeType"] = "application/json"
        config["responseJsonSchema"] = request.output_schema
    # Owners can type the model name, so it must remain one path segment.
    model_segment = quote(request.model.removeprefix("models/"), safe="")
    return f"/models/{model_segment}:generateContent", {
        "systemInstruction": {"parts": [{"text": request.system_prompt}]},
        "contents": [{"role": "user", "parts": [{"text": request.user_prompt}]}],
        "generationConfig": config,
    }


def parse_reply(body: JsonObject) -> Reply:
    parts: list[JsonObject]
    failure: FailureReason | None
    if (body.get("promptFeedback") or {}).get("blockReason"):
        parts, failure = [], FailureReason.REFUSED
    else:
        candidate = body["candidates"][0]
        parts = (candidate.get("content") or {}).get("parts") or []
        failure = _FAILURES_BY_FINISH_REASON.get(candidate.get("finishReason"), FailureReason.EMPTY)
    return Reply(
        text="".join(part.get("text", "") for part in parts if not part.get("thought")),
        failure=failure,
        served_model=body.get("modelVersion"),
        usage=_parse_usage(body["usageMetadata"]) if body.get("usageMetadata") else None,
    )


def _parse_usage(usage: JsonObject) -> Usage:
    reasoning_tokens = read_token_count(usage, "thoughtsTokenCount")
    return Usage(
        input_tokens=read_token_count(usage, "promptTokenCount"),
        output_tokens=read_token_count(usage, "candidatesTokenCount") + reasoning_tokens,
        cached_tokens=read_token_count(usage, "cachedContentTokenCount"),
        reasoning_tokens=reasoning_tokens,
    )
