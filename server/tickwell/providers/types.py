from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Any

JsonObject = dict[str, Any]


class Provider(StrEnum):
    OPENAI = "openai"
    ANTHROPIC = "anthropic"
    GEMINI = "gemini"
    DEEPSEEK = "deepseek"
    XAI = "xai"
    OPENROUTER = "openrouter"


PROVIDER_NAMES = {
    Provider.OPENAI: "OpenAI",
    Provider.ANTHROPIC: "Anthropic",
    Provider.GEMINI: "Gemini",
    Provider.DEEPSEEK: "DeepSeek",
    Provider.XAI: "xAI",
    Provider.OPENROUTER: "OpenRouter",
}

DEFAULT_BASE_URLS = {
    Provider.OPENAI: "https://api.openai.com/v1",
    Provider.ANTHROPIC: "https://api.anthropic.com/v1",
    Provider.GEMINI: "https://generativelanguage.googleapis.com/v1beta",
    Provider.DEEPSEEK: "https://api.deepseek.com",
    Provider.XAI: "https://api.x.ai/v1",
    Provider.OPENROUTER: "https://openrouter.ai/api/v1",
}


class ReasoningEffort(StrEnum):
    """Declared in ascending order."""

    NONE = "none"
    MINIMAL = "minimal"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    XHIGH = "xhigh"
    MAX = "max"


@dataclass(frozen=True)
class GenerationRequest:
    model: str
    system_prompt: str
    user_prompt: str
    # JSON Schema that constrains the reply. None requests free text.
    output_schema: JsonObject | None = None
    # None uses the model's default.
    reasoning_effort: str | None = None
    # Reasoning tokens count against this limit.
    max_output_tokens: int = 16_000
    # Total duration of the call, from DNS lookup to the last byte.
    timeout_seconds: float = 120


@dataclass(frozen=True)
class Usage:
    # Includes cached_tokens.
    input_tokens: int
    # Includes reasoning_tokens.
    output_tokens: int
    cached_tokens: int = 0
    reasoning_tokens: int = 0


@dataclass(frozen=True)
class Generation:
    text: str
    # The model that the provider reports. It can differ from the requested one.
    served_model: str
    usage: Usage | None
    # None when the provider reports no cost and the price or the usage is unknown.
    cost_usd: Decimal | None
    latency_ms: int


@dataclass(frozen=True)
class ModelPrice:
    """USD per million tokens."""

    input_usd: Decimal
    output_usd: Decimal
    cached_input_usd: Decimal | None = None


@dataclass(frozen=True)
class ModelInfo:
    id: str
    name: str
    price: ModelPrice | None
    # Empty when the model is not known to accept an effort.
    reasoning_efforts: tuple[ReasoningEffort, ...]
