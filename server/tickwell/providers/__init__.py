"""HTTP clients for the model providers. Imports neither Flask nor the database."""

from tickwell.providers.client import ProviderClient
from tickwell.providers.errors import FailureReason, ProviderError
from tickwell.providers.types import (
    DEFAULT_BASE_URLS,
    PROVIDER_NAMES,
    Generation,
    GenerationRequest,
    ModelInfo,
    ModelPrice,
    Provider,
    ReasoningEffort,
    Usage,
)

__all__ = [
    "DEFAULT_BASE_URLS",
    "PROVIDER_NAMES",
    "FailureReason",
    "Generation",
    "GenerationRequest",
    "ModelInfo",
    "ModelPrice",
    "Provider",
    "ProviderClient",
    "ProviderError",
    "ReasoningEffort",
    "Usage",
]
