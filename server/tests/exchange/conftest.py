import json

import pytest
from redis import Redis

from tests.providers.conftest import server  # noqa: F401
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.rate_limiter import RateLimiter
from tickwell.exchange.transport import Transport


@pytest.fixture
def redis(redis_url):
    client = Redis.from_url(redis_url)
    client.flushdb()
    return client


@pytest.fixture
def rate_limiter(redis):
    return RateLimiter(redis, "test", weight_limit=1200)


@pytest.fixture
def exchange_client(server, rate_limiter):  # noqa: F811
    return ExchangeClient(Transport(server.url, rate_limiter), "mainnet")


@pytest.fixture
def load_recording(recordings_directory):
    return lambda name: json.loads((recordings_directory / "exchange" / name).read_text())
