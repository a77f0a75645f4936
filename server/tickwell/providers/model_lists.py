"""Lists the models of each provider that can produce schema-constrained text."""

import re
from collections.abc import Callable, Iterator
from datetime import UTC, datetime
from decimal import Decimal
from urllib.parse import urlencode

from tickwell.providers import catalog
from tickwell.providers.types import JsonObject, ModelInfo, ModelPrice, Provider, ReasoningEffort

# Sends a GET request for a URL path and returns the JSON body.
FetchJson = Callable[[str], JsonObject]

PAGE_SIZE = 1000
XAI_PRICE_UNITS_PER_USD = 10_000

# These lists have no capability field, so other kinds of model are recognized by id. GPT-3.5 and
# GPT-4 predate structured output.
_OPENAI_EXCLUDED_IDS = re.compile(
    r"embedding|tts|whisper|transcribe|audio|realtime|image|dall-e|sora|moderation|search"
    r"|instruct|davinci|babbage|computer-use|-live-|^gpt-3\.5|^gpt-4(-|$)|^gpt-4o-2024-05-13$"
)
_GEMINI_EXCLUDED_IDS = re.compile(
    r"tts|image|banana|lyria|omni|robotics|deep-research|computer-use|antigravity|transcribe"
    r"|genie"
)


def list_models(provider: Provider, fetch_json: FetchJson) -> list[ModelInfo]:
    """Return the models sorted by name, those with a known price first."""
    models = _MODEL_LISTERS[provider](fetch_json)
    return sorted(models, key=lambda model: (model.price is None, model.name.lower()))


def _build_model(
    provider: Provider,
    model_id: str,
    name: str | None = None,
    price: ModelPrice | None = None,
    efforts: tuple[ReasoningEffort, ...] = (),
) -> ModelInfo:
    """Complete what the provider reports with the catalog."""
    return ModelInfo(
        id=model_id,
        name=name or catalog.format_model_name(model_id),
        price=price or catalog.get_price(provider, model_id),
        reasoning_efforts=efforts or catalog.get_reasoning_efforts(provider, model_id),
    )


def _list_openai_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    today = datetime.now(UTC).date().isoformat()
    for item in fetch_json("/models")["data"]:
        is_retired = item.get("shutdown_date") and item["shutdown_date"] <= today
        if not is_retired and not _OPENAI_EXCLUDED_IDS.search(item["id"]):
            yield _build_model(Provider.OPENAI, item["id"])


def _list_anthropic_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    query = {"limit": PAGE_SIZE}
    while True:
        page = fetch_json(f"/models?{urlencode(query)}")
        for item in page["data"]:
            capabilities = item.get("capabilities") or {}
            if (capabilities.get("structured_outputs") or {}).get("supported") is False:
                continue
            effort_support = capabilities.get("effort") or {}
            efforts = tuple(
                effort
                for effort in ReasoningEffort
                if (effort_support.get(effort) or {}).get("supported")
            )
            name = item.get("display_name")
            yield _build_model(Provider.ANTHROPIC, item["id"], name, efforts=efforts)
        if not page.get("has_more"):
            return
        query["after_id"] = page["last_id"]


def _list_gemini_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    query = {"pageSize": PAGE_SIZE}
    while True:
        page = fetch_json(f"/models?{urlencode(query)}")
        for item in page["models"]:
            model_id = item["name"].removeprefix("models/")
            generates_content = "generateContent" in item.get("supportedGenerationMethods", [])
            if generates_content and not _GEMINI_EXCLUDED_IDS.search(model_id):
                yield _build_model(Provider.GEMINI, model_id, item.get("displayName"))
        if not page.get("nextPageToken"):
            return
        query["pageToken"] = page["nextPageToken"]


def _list_deepseek_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    for item in fetch_json("/models")["data"]:
        yield _build_model(Provider.DEEPSEEK, item["id"])


def _list_xai_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    page = fetch_json("/language-models")
    # /language-models and /models describe a model alike, under different keys.
    for item in page["models"] if "models" in page else page["data"]:
        if "text" not in item.get("output_modalities", ["text"]) or "-imag" in item["id"]:
            continue
        price = _parse_price(
            item.get("prompt_text_token_price"),
            item.get("completion_text_token_price"),
            factor=Decimal(1) / XAI_PRICE_UNITS_PER_USD,
        )
        yield _build_model(Provider.XAI, item["id"], price=price)


def _list_openrouter_models(fetch_json: FetchJson) -> Iterator[ModelInfo]:
    for item in fetch_json("/models")["data"]:
        has_structured_output = "structured_outputs" in (item.get("supported_parameters") or [])
        if not has_structured_output or item["id"].endswith(":batch"):
            continue
        pricing = item.get("pricing") or {}
        price = _parse_price(
            pricing.get("prompt"),
            pricing.get("completion"),
            factor=Decimal(catalog.TOKENS_PER_PRICE_UNIT),
        )
        efforts = catalog.sort_efforts((item.get("reasoning") or {}).get("supported_efforts") or [])
        yield _build_model(Provider.OPENROUTER, item["id"], item.get("name"), price, efforts)


def _parse_price(
    input_price: str | int | None, output_price: str | int | None, factor: Decimal
) -> ModelPrice | None:
    if input_price is None or output_price is None:
        return None
    price = ModelPrice(Decimal(input_price) * factor, Decimal(output_price) * factor)
    # OpenRouter's routers report -1: the price depends on the model that they select.
    return price if price.input_usd >= 0 and price.output_usd >= 0 else None


_MODEL_LISTERS = {
    Provider.OPENAI: _list_openai_models,
    Provider.ANTHROPIC: _list_anthropic_models,
    Provider.GEMINI: _list_gemini_models,
    Provider.DEEPSEEK: _list_deepseek_models,
    Provider.XAI: _list_xai_models,
    Provider.OPENROUTER: _list_openrouter_models,
}
