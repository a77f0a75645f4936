"""The models that each provider serves, and its model list in that provider's shape."""

from decimal import Decimal
from typing import Any, NamedTuple

Json = dict[str, Any]

CREATED_AT = 1_790_000_000
EFFORTS = ("low", "medium", "high")


class Price(NamedTuple):
    """USD per million tokens."""

    input: float
    output: float

    def compute_cost(self, input_tokens: int, output_tokens: int) -> float:
        return (input_tokens * self.input + output_tokens * self.output) / 1e6


MODELS = {
    "openai": {
        "gpt-6.3-astra": Price(8, 40),
        "gpt-6.2-sol": Price(2, 10),
        "gpt-6-luna": Price(0.1, 0.5),
    },
    "anthropic": {
        "claude-opus-5-6": Price(4, 20),
        "claude-sonnet-5-6": Price(2, 10),
        "claude-haiku-5-5": Price(0.1, 0.5),
    },
    "gemini": {
        "gemini-4-neon": Price(3, 15),
        "gemini-helium": Price(1.5, 7.5),
        "gemini-3.5-flash-lite": Price(0.3, 2.5),
    },
    "deepseek": {"deepseek-v4-pro": Price(0.66, 1.98), "deepseek-flash": Price(0.15, 0.6)},
    "xai": {"grok-4.7": Price(2, 6), "grok-4.3": Price(1.25, 2.5)},
}
OPENROUTER_VENDORS = {"gemini": "google", "xai": "x-ai"}
MODELS["openrouter"] = {
    f"{OPENROUTER_VENDORS.get(provider, provider)}/{model}": price
    for provider, prices in MODELS.items()
    for model, price in prices.items()
}

# Listed like the real ones, so that a client has to filter them out.
OPENAI_NON_TEXT_MODELS = ("text-embedding-3-small", "whisper-1", "tts-1")
GEMINI_EMBEDDING_MODEL = {
    "name": "models/gemini-embedding-001",
    "displayName": "Gemini Embedding 001",
    "supportedGenerationMethods": ["embedContent"],
}


def build_model_list(provider: str) -> Json:
    models = MODELS[provider]
    if provider == "anthropic":
        ids = list(models)
        entries = [_describe_anthropic_model(model) for model in ids]
        return {"data": entries, "has_more": False, "first_id": ids[0], "last_id": ids[-1]}
    if provider == "gemini":
        return {"models": [*map(_describe_gemini_model, models), GEMINI_EMBEDDING_MODEL]}
    if provider == "openrouter":
        return {"data": [_describe_openrouter_model(*item) for item in models.items()]}
    ids = [*models, *(OPENAI_NON_TEXT_MODELS if provider == "openai" else ())]
    return {"object": "list", "data": [_describe_model(provider, model) for model in ids]}


def build_xai_language_models() -> Json:
    models = [
        {
            **_describe_model("xai", model),
            "aliases": [],
            "input_modalities": ["text"],
            "output_modalities": ["text"],
            "prompt_text_token_price": round(price.input * 10_000),
            "completion_text_token_price": round(price.output * 10_000),
        }
        for model, price in MODELS["xai"].items()
    ]
    return {"models": models}


def _format_display_name(model: str) -> str:
    name = model.rpartition("/")[2].replace("-5-", " 5.").replace("-", " ").title()
    return name.replace("Gpt ", "GPT-").replace("Deepseek", "DeepSeek")


def _describe_model(provider: str, model: str) -> Json:
    return {"id": model, "object": "model", "created": CREATED_AT, "owned_by": provider}


def _describe_anthropic_model(model: str) -> Json:
    supported = {"supported": True}
    effort = {**supported, **dict.fromkeys((*EFFORTS, "max"), supported)}
    return {
        "type": "model",
        "id": model,
        "display_name": _format_display_name(model),
        "created_at": "2026-10-01T00:00:00Z",
        "max_input_tokens": 1_000_000,
        "max_tokens": 128_000,
        "capabilities": {"structured_outputs": supported, "effort": effort},
    }


def _describe_gemini_model(model: str) -> Json:
    return {
        "name": f"models/{model}",
        "displayName": _format_display_name(model),
        "inputTokenLimit": 1_048_576,
        "outputTokenLimit": 65_536,
        "supportedGenerationMethods": ["generateContent", "countTokens"],
        "thinking": True,
    }


def _describe_openrouter_model(model: str, price: Price) -> Json:
    prompt_price, completion_price = (f"{Decimal(str(value)).scaleb(-6):f}" for value in price)
    return {
        "id": model,
        "name": _format_display_name(model),
        "created": CREATED_AT,
        "context_length": 400_000,
        "expiration_date": None,
        "architecture": {"input_modalities": ["text"], "output_modalities": ["text"]},
        "pricing": {"prompt": prompt_price, "completion": completion_price},
        "reasoning": {"supported_efforts": list(EFFORTS)},
        "supported_parameters": [
            "max_tokens",
            "reasoning",
            "response_format",
            "structured_outputs",
        ],
    }
