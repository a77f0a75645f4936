"""The process's exchange client, configured from the settings."""

from functools import lru_cache
from typing import cast

from redis import Redis

from tickwell.config import get_settings
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.rate_limiter import RateLimiter
from tickwell.exchange.transport import Transport
from tickwell.exchange.types import Network
from tickwell.extensions import get_redis


def get_exchange_client() -> ExchangeClient:
    settings = get_settings()
    transport = _get_transport(
        get_redis(), settings.exchange_url, settings.egress_name, settings.exchange_weight_limit
    )
    return ExchangeClient(transport, cast(Network, settings.exchange_network))


@lru_cache(maxsize=1)
def _get_transport(redis: Redis, url: str, egress_name: str, weight_limit: int) -> Transport:
    return Transport(url, RateLimiter(redis, egress_name, weight_limit))
