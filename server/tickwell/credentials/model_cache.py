"""Model lists and measured response times, in Redis. Both rebuild themselves when lost."""

import json
from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from typing import Any, cast

from tickwell.credentials.models import ProviderKey
from tickwell.extensions import get_redis
from tickwell.providers import ModelInfo, ModelPrice, ReasoningEffort

MODEL_LIST_TTL = timedelta(hours=1)
LATENCY_TTL = timedelta(days=30)
# Weight of the newest call in the exponential moving average.
LATENCY_SMOOTHING = 0.25


def find_models(provider_key: ProviderKey) -> list[ModelInfo] | None:
    content = cast(bytes | None, get_redis().get(f"model-list:{provider_key.id}"))
    return None if content is None else [_parse_model(item) for item in json.loads(content)]


def store_models(provider_key: ProviderKey, models: list[ModelInfo]) -> None:
    content = json.dumps([asdict(model) for model in models], default=str)
    get_redis().set(f"model-list:{provider_key.id}", content, ex=MODEL_LIST_TTL)


def delete_models(provider_key: ProviderKey) -> None:
    get_redis().delete(f"model-list:{provider_key.id}")


def get_latencies(provider_key: ProviderKey) -> dict[str, int]:
    """Return the owner's average response time in milliseconds, by model id."""
    latencies = cast(dict[bytes, bytes], get_redis().hgetall(_build_latency_key(provider_key)))
    return {model.decode(): int(latency_ms) for model, latency_ms in latencies.items()}


def record_latency(provider_key: ProviderKey, model: str, latency_ms: int) -> None:
    previous_ms = get_latencies(provider_key).get(model, latency_ms)
    average_ms = round(previous_ms + LATENCY_SMOOTHING * (latency_ms - previous_ms))
    redis_key = _build_latency_key(provider_key)
    pipeline = get_redis().pipeline()
    pipeline.hset(redis_key, model, str(average_ms))
    pipeline.expire(redis_key, LATENCY_TTL)
    pipeline.execute()


def _build_latency_key(provider_key: ProviderKey) -> str:
    return f"model-latency:{provider_key.user_id}:{provider_key.provider}"


def _parse_model(item: dict[str, Any]) -> ModelInfo:
    amounts = {name: Decimal(usd) for name, usd in (item["price"] or {}).items() if usd is not None}
    return ModelInfo(
        id=item["id"],
        name=item["name"],
        price=ModelPrice(**amounts) if amounts else None,
        reasoning_efforts=tuple(map(ReasoningEffort, item["reasoning_efforts"])),
    )
