"""Mark prices and the asset list: one exchange request every 10 s, and a check before an entry."""

from collections.abc import Callable, Collection
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from typing import Any

from redis import RedisError

from tickwell.database import utc_now
from tickwell.exchange.errors import ExchangeError, NotSentError, RateLimitedError
from tickwell.exchange.transport import DEFAULT_TIMEOUT_SECONDS
from tickwell.exchange.types import Asset, MarginTier, Market, MarketSnapshot
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.shared_cache import MAX_WAIT_WITH_COPY_SECONDS, SharedCache

REFRESH_INTERVAL = timedelta(seconds=10)
STALE_AGE = timedelta(seconds=30)


class PricesUnavailableError(NotSentError):
    """The exchange gave no prices and Redis holds no earlier copy."""


def get_market_snapshot(max_age: timedelta = REFRESH_INTERVAL) -> MarketSnapshot:
    """Return prices at most max_age old or, if the refresh fails, the last copy.

    Raises ExchangeError without any copy.
    """
    return _get_snapshot(
        lambda snapshot: abs(utc_now() - snapshot.fetched_at) < max_age, MAX_WAIT_WITH_COPY_SECONDS
    )


def fetch_new_market_snapshot() -> MarketSnapshot:
    """Like get_market_snapshot, with prices that were requested after this call began."""
    requested_at = utc_now()
    return _get_snapshot(
        lambda snapshot: snapshot.fetched_at >= requested_at, DEFAULT_TIMEOUT_SECONDS
    )


def fetch_snapshot_at_mid_prices(
    symbols: Collection[str], tolerance_pct: Decimal
) -> MarketSnapshot | None:
    """Return the shared snapshot with new mid prices as the mark prices of `symbols`.

    They cost a tenth of new mark prices. Returns None unless each is within `tolerance_pct` of a
    shared mark price that is not stale.
    """
    client, requested_at = get_exchange_client(), utc_now()
    snapshot = _cache.read_value(client.network)
    if snapshot is None or is_snapshot_stale(snapshot):
        return None
    try:
        mid_prices = client.fetch_mid_prices()
    except ExchangeError:
        return None
    markets = dict(snapshot.markets)
    for symbol in markets.keys() & symbols:
        mark_price, mid_price = markets[symbol].mark_price, mid_prices.get(symbol)
        if mid_price is None or abs(mid_price - mark_price) > mark_price * tolerance_pct / 100:
            return None
        markets[symbol] = replace(markets[symbol], mark_price=mid_price)
    return MarketSnapshot(markets, requested_at)


def _get_snapshot(
    is_current: Callable[[MarketSnapshot], bool], max_wait_seconds: float
) -> MarketSnapshot:
    # Stops and closes are priced from this request, so it may use the reserved budget.
    client = get_exchange_client().with_priority()
    lookup = _cache.get_value(
        client.network, is_current, lambda _: client.fetch_market_snapshot(), max_wait_seconds
    )
    if lookup.value:
        return lookup.value
    if lookup.is_rate_limited:
        raise RateLimitedError(_cache.retry_delay.total_seconds())
    raise PricesUnavailableError("The exchange gave no prices and none are cached")


def get_cached_mark_prices() -> dict[str, Decimal]:
    """Return the shared mark prices without a request, or {} if there is no fresh copy."""
    try:
        snapshot = _cache.read_value(get_exchange_client().network)
    except RedisError:
        return {}
    if snapshot is None or is_snapshot_stale(snapshot):
        return {}
    return {symbol: market.mark_price for symbol, market in snapshot.markets.items()}


def is_snapshot_stale(snapshot: MarketSnapshot) -> bool:
    return utc_now() - snapshot.fetched_at > STALE_AGE


def list_active_markets() -> list[Market]:
    """Return the markets that are not delisted, by descending 24-hour volume."""
    markets = get_market_snapshot().markets.values()
    active_markets = [market for market in markets if not market.asset.is_delisted]
    return sorted(active_markets, key=lambda market: market.volume_24h_usd, reverse=True)


def _encode_market(market: Market) -> dict[str, Any]:
    tiers = [(str(tier.lower_bound_usd), tier.max_leverage) for tier in market.asset.margin_tiers]
    amounts = {name: str(value) for name, value in vars(market).items() if name != "asset"}
    return {"asset": {**vars(market.asset), "margin_tiers": tiers}, "amounts": amounts}


def _decode_market(row: Any) -> Market:
    tiers = tuple(MarginTier(Decimal(usd), limit) for usd, limit in row["asset"]["margin_tiers"])
    amounts = {name: Decimal(value) for name, value in row["amounts"].items()}
    return Market(Asset(**{**row["asset"], "margin_tiers": tiers}), **amounts)


def _encode_snapshot(snapshot: MarketSnapshot) -> list[Any]:
    return [snapshot.fetched_at, [_encode_market(m) for m in snapshot.markets.values()]]


def _decode_snapshot(payload: Any) -> MarketSnapshot:
    fetched_at, rows = payload
    return MarketSnapshot({m.asset.symbol: m for m in map(_decode_market, rows)}, fetched_at)


_cache = SharedCache(
    "prices",
    _encode_snapshot,
    _decode_snapshot,
    retry_delay=timedelta(seconds=2),
    # A killed holder suspends the price watch for this long.
    lock_timeout=timedelta(seconds=DEFAULT_TIMEOUT_SECONDS + 1),
)
