from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine
from redis import Redis

from dev.ports import reserve_port
from tickwell.exchange.errors import NotSentError, RateLimitedError
from tickwell.exchange.rate_limiter import BACKOFF_SECONDS, PRIORITY_BACKOFF_SECONDS, RateLimiter


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 12, 0, 30, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def disconnected_limiter():
    return RateLimiter(Redis("127.0.0.1", reserve_port(), retry=None), "test", 1200)


def try_acquire(rate_limiter, weight, is_priority=False):
    try:
        rate_limiter.acquire_weight(weight, is_priority=is_priority)
    except RateLimitedError:
        return False
    return True


def test_ordinary_calls_stop_at_80_pct_of_the_limit(rate_limiter):
    assert [try_acquire(rate_limiter, weight) for weight in (960, 1)] == [True, False]


def test_priority_calls_use_the_reserve_up_to_the_limit(rate_limiter):
    rate_limiter.acquire_weight(960)

    assert [try_acquire(rate_limiter, w, is_priority=True) for w in (240, 1)] == [True, False]


def test_refused_call_records_no_weight(rate_limiter):
    try_acquire(rate_limiter, 961)

    assert rate_limiter.get_used_weight() == 0


def test_weight_counts_for_a_full_minute_across_the_minute_boundary(rate_limiter, clock):
    rate_limiter.acquire_weight(960)
    clock.shift(60)

    assert not try_acquire(rate_limiter, 1)


def test_retry_after_names_the_time_at_which_the_weight_fits(rate_limiter, clock):
    rate_limiter.acquire_weight(500)
    clock.shift(20)
    rate_limiter.acquire_weight(460)
    with pytest.raises(RateLimitedError) as raised:
        rate_limiter.acquire_weight(100)

    clock.shift(raised.value.retry_after_seconds - 1)
    assert not try_acquire(rate_limiter, 100)
    clock.shift(1)
    assert try_acquire(rate_limiter, 100)


def test_weight_added_after_a_response_counts(rate_limiter):
    rate_limiter.add_weight(960)

    assert not try_acquire(rate_limiter, 1)


def test_concurrent_workers_share_one_budget(redis):
    limiters = [RateLimiter(redis, "test", 1200) for _ in range(100)]

    with ThreadPoolExecutor(10) as executor:
        results = list(executor.map(lambda limiter: try_acquire(limiter, 20), limiters))

    assert sum(results) == 48


def test_each_egress_name_has_its_own_budget(rate_limiter, redis):
    rate_limiter.acquire_weight(960)

    assert try_acquire(RateLimiter(redis, "other", 1200), 960)


@pytest.mark.parametrize(
    ("is_priority", "seconds"), [(False, BACKOFF_SECONDS), (True, PRIORITY_BACKOFF_SECONDS)]
)
def test_backoff_pauses_calls_for_a_limited_time(rate_limiter, clock, is_priority, seconds):
    rate_limiter.start_backoff()

    clock.shift(seconds - 0.5)
    assert not try_acquire(rate_limiter, 1, is_priority)
    clock.shift(0.5)
    assert try_acquire(rate_limiter, 1, is_priority)


def test_ordinary_call_is_not_sent_without_redis(disconnected_limiter):
    with pytest.raises(NotSentError):
        disconnected_limiter.acquire_weight(1)


def test_priority_call_is_sent_without_redis(disconnected_limiter):
    assert try_acquire(disconnected_limiter, 1, is_priority=True)


@pytest.fixture
def sleep_durations(monkeypatch, clock):
    """Each sleep of the limiter moves the clock instead, and is listed."""
    durations = []

    def shift_clock(seconds):
        durations.append(seconds)
        clock.shift(seconds)

    monkeypatch.setattr("tickwell.exchange.rate_limiter.time.sleep", shift_clock)
    return durations


def test_wait_ends_when_the_weight_fits(rate_limiter, clock, sleep_durations):
    rate_limiter.acquire_weight(960)
    clock.shift(41)

    rate_limiter.wait_for_weight(100, timeout_seconds=30)

    assert sleep_durations == [20]


def test_wait_that_would_exceed_the_timeout_does_not_start(rate_limiter, sleep_durations):
    rate_limiter.acquire_weight(960)

    rate_limiter.wait_for_weight(100, timeout_seconds=30)

    assert sleep_durations == []


def test_wait_records_no_weight(rate_limiter):
    rate_limiter.wait_for_weight(100, timeout_seconds=30)

    assert rate_limiter.get_used_weight() == 0


def test_wait_without_redis_is_zero(disconnected_limiter):
    assert disconnected_limiter.get_wait_seconds(100) == 0
