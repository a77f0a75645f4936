"""Generation requests of the four wire formats, parsed into one shape and checked."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from .catalog import Json
from .errors import ProviderError

OPENAI_MINIMUM_OUTPUT_TOKENS = 16
SAMPLING_PARAMETERS = ("temperature", "top_p", "top_k")
UNSUPPORTED_SCHEMA_KEYWORDS = {
    "openai": {"oneOf", "uniqueItems", "patternProperties"},
    "anthropic": {"minimum", "maximum", "multipleOf", "minLength", "maxLength", "oneOf", "not"},
}


@dataclass(frozen=True)
class Prompt:
    provider: str
    api_key: str
    model: str
    system: str
    user: str
    schema: Json | None
    max_output_tokens: int | None
    body: Json


def parse_prompt(provider: str, api_key: str, path: str, body: Json) -> Prompt:
    try:
        prompt = Prompt(provider, api_key, body=body, **_read_fields(path, body))
    except (KeyError, TypeError, AttributeError) as error:
        raise ProviderError("invalidRequest", f"Missing or invalid parameter: {error}") from error
    _validate_prompt(prompt)
    return prompt


def _read_fields(path: str, body: Json) -> Json:
    if path == "responses":
        return {
            "model": body["model"],
            "system": body.get("instructions") or "",
            "user": _join_text(body["input"]),
            "schema": body.get("text", {}).get("format", {}).get("schema"),
            "max_output_tokens": body.get("max_output_tokens"),
        }
    if path == "chat/completions":
        messages = body["messages"]
        return {
            "model": body["model"],
            "system": _join_text([item for item in messages if item["role"] == "system"]),
            "user": _join_text([item for item in messages if item["role"] != "system"]),
            "schema": body.get("response_format", {}).get("json_schema", {}).get("schema"),
            "max_output_tokens": body.get("max_tokens"),
        }
    if path == "messages":
        return {
            "model": body["model"],
            "system": _join_text(body.get("system", "")),
            "user": _join_text(body["messages"]),
            "schema": body.get("output_config", {}).get("format", {}).get("schema"),
            "max_output_tokens": body["max_tokens"],
        }
    config = body.get("generationConfig", {})
    return {
        "model": path.removeprefix("models/").removesuffix(":generateContent"),
        "system": _join_text(body.get("systemInstruction", "")),
        "user": _join_text(body["contents"]),
        "schema": config.get("responseJsonSchema"),
        "max_output_tokens": config.get("maxOutputTokens"),
    }


def _join_text(content: Any) -> str:
    """Concatenate the text of a string, a message, a content block, or a list of them."""
    if isinstance(content, str):
        return content
    if isinstance(content, list):
        return "\n".join(_join_text(item) for item in content)
    return _join_text(content.get("content") or content.get("parts") or content.get("text", ""))


def _validate_prompt(prompt: Prompt) -> None:
    if prompt.provider not in UNSUPPORTED_SCHEMA_KEYWORDS:
        return
    for name in SAMPLING_PARAMETERS:
        if name in prompt.body:
            raise ProviderError("invalidRequest", f"Unsupported parameter: '{name}'.")
    limit = prompt.max_output_tokens
    if prompt.provider == "openai" and limit is not None and limit < OPENAI_MINIMUM_OUTPUT_TOKENS:
        raise ProviderError("invalidRequest", f"max_output_tokens is below the minimum: {limit}.")
    for schema in _walk_schema(prompt.schema or {}):
        if keywords := UNSUPPORTED_SCHEMA_KEYWORDS[prompt.provider] & schema.keys():
            raise ProviderError("invalidRequest", f"Unsupported in a schema: {sorted(keywords)}.")
        if schema.get("type") != "object":
            continue
        if schema.get("additionalProperties") is not False:
            raise ProviderError("invalidRequest", "additionalProperties must be false.")
        optional_names = set(schema.get("properties", {})) - set(schema.get("required", []))
        if prompt.provider == "openai" and optional_names:
            raise ProviderError("invalidRequest", f"required lacks {sorted(optional_names)}.")


def _walk_schema(schema: Json) -> Iterator[Json]:
    yield schema
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    if "items" in schema:
        children.append(schema["items"])
    for child in children:
        yield from _walk_schema(child)
