import pytest
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from dev.ports import reserve_port


@pytest.fixture
def disconnect_redis(app, monkeypatch):
    def disconnect_redis():
        redis = Redis("127.0.0.1", reserve_port(), retry=Retry(NoBackoff(), 0))
        monkeypatch.setitem(app.extensions, "redis", redis)

    return disconnect_redis
