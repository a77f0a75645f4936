"""A Redis outage is the server's own failure, so it never moves a bot toward `error`."""

import pytest
from redis import RedisError

from tests.support.trading import OPEN_BTC
from tickwell.exchange.rate_limiter import RateLimiter


@pytest.fixture
def disconnect_rate_limiter(monkeypatch):
    def raise_redis_error(*args, **kwargs):
        raise RedisError

    return lambda: monkeypatch.setattr(RateLimiter, "_run_script", raise_redis_error)


def test_cycles_without_the_rate_limiter_leave_the_bot_running(trader, disconnect_rate_limiter):
    trader.start()
    disconnect_rate_limiter()

    reasons = [trader.run_tick()["failureReason"] for _ in range(3)]

    assert reasons == ["server_error"] * 3
    assert trader.get_bot()["state"] == "running"


def test_an_entry_without_the_rate_limiter_is_skipped(trader, disconnect_rate_limiter, monkeypatch):
    def disconnect_and_permit_entry(decision):
        disconnect_rate_limiter()
        return True

    monkeypatch.setattr("tickwell.trading.acting.may_send_entry", disconnect_and_permit_entry)

    decision = trader.start(OPEN_BTC)

    assert (decision["status"], decision["action"][0]["outcome"]) == ("completed", "skipped")
    assert trader.get_account()["orders"] == []
