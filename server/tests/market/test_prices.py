from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from decimal import Decimal
from threading import Barrier

import pytest

from tickwell.exchange.errors import OutcomeUnknownError, RateLimitedError
from tickwell.extensions import get_redis
from tickwell.market import prices
from tickwell.market.prices import PricesUnavailableError, get_market_snapshot, is_snapshot_stale


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(9, 1), (10, 2)])
def test_prices_are_fetched_every_10_seconds(market_source, age_seconds, expected_count):
    get_market_snapshot()
    market_source.clock.shift(age_seconds)
    get_market_snapshot()

    assert len(market_source.requests) == expected_count


def test_concurrent_readers_cause_one_request(market_source, app):
    barrier = Barrier(20)

    def read_prices(_):
        with app.app_context():
            barrier.wait()
            return get_market_snapshot()

    with ThreadPoolExecutor(20) as executor:
        snapshots = list(executor.map(read_prices, range(20)))

    assert len(market_source.requests) == 1
    assert all("BTC" in snapshot.markets for snapshot in snapshots)


def test_another_process_reads_the_same_snapshot_from_redis(market_source):
    expected = get_market_snapshot()
    prices._cache._decoded_by_key.clear()

    assert get_market_snapshot() == expected
    assert len(market_source.requests) == 1


def test_prices_are_fetched_again_after_a_redis_flush(market_source):
    get_market_snapshot()
    get_redis().flushdb()

    assert "BTC" in get_market_snapshot().markets
    assert len(market_source.requests) == 2


def test_reader_with_a_copy_does_not_wait_for_a_stalled_worker(market_source, monkeypatch):
    monkeypatch.setattr(prices, "MAX_WAIT_WITH_COPY_SECONDS", 0)
    expected = get_market_snapshot()
    market_source.clock.shift(15)
    get_redis().set("market:prices:mainnet:lock", "fetching")

    assert get_market_snapshot() == expected


@pytest.mark.parametrize(("age_seconds", "expected"), [(30, 97_000), (31, None)])
def test_cached_marks_are_fresh_or_absent_and_never_fetched(market_source, age_seconds, expected):
    get_market_snapshot()
    market_source.clock.shift(age_seconds)

    assert prices.get_cached_mark_prices().get("BTC") == expected
    assert len(market_source.requests) == 1


def test_lock_of_a_killed_worker_expires(market_source):
    get_redis().set("market:prices:mainnet:lock", "fetching", px=50)

    assert "BTC" in get_market_snapshot().markets


@pytest.mark.parametrize(("age_seconds", "expected"), [(15, False), (31, True)])
def test_last_copy_becomes_stale_while_the_exchange_fails(market_source, age_seconds, expected):
    get_market_snapshot()
    market_source.errors_by_type["metaAndAssetCtxs"] = OutcomeUnknownError()
    market_source.clock.shift(timedelta(seconds=age_seconds))

    assert is_snapshot_stale(get_market_snapshot()) is expected


@pytest.mark.parametrize(
    ("error", "expected_class"),
    [(OutcomeUnknownError(), PricesUnavailableError), (RateLimitedError(1), RateLimitedError)],
)
def test_failure_without_a_copy_is_shared_by_all_readers(market_source, error, expected_class):
    market_source.errors_by_type["metaAndAssetCtxs"] = error

    for _ in range(3):
        with pytest.raises(expected_class):
            get_market_snapshot()

    assert len(market_source.requests) == 1


def fetch_btc_mid_price(market_source, mark_age_seconds=5):
    get_market_snapshot()
    market_source.clock.shift(mark_age_seconds)
    snapshot = prices.fetch_snapshot_at_mid_prices({"BTC"}, tolerance_pct=Decimal("0.1"))
    return snapshot and snapshot.markets["BTC"].mark_price


def test_mid_price_near_the_mark_stands_for_it(market_source):
    market_source.mid_prices["BTC"] = "97097"

    assert fetch_btc_mid_price(market_source) == 97_097


@pytest.mark.parametrize("mid_prices", [{"BTC": "97098"}, {"BTC": "96902"}, {}])
def test_distant_or_missing_mid_price_gives_no_snapshot(market_source, mid_prices):
    market_source.mid_prices = mid_prices

    assert fetch_btc_mid_price(market_source) is None


def test_failed_request_for_mid_prices_gives_no_snapshot(market_source):
    market_source.errors_by_type["allMids"] = OutcomeUnknownError()

    assert fetch_btc_mid_price(market_source) is None


def test_mid_prices_are_not_read_while_the_marks_are_stale(market_source):
    assert fetch_btc_mid_price(market_source, mark_age_seconds=31) is None
    assert market_source.list_requests("allMids") == []


def test_move_of_another_symbol_is_ignored(market_source):
    market_source.mid_prices["ETH"] = "4000"

    assert fetch_btc_mid_price(market_source) == 97_000


def test_mid_price_never_enters_the_shared_marks(market_source):
    market_source.mid_prices["BTC"] = "97097"

    fetch_btc_mid_price(market_source)

    assert get_market_snapshot().markets["BTC"].mark_price == 97_000
