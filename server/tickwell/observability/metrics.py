"""Prometheus metrics of the whole installation, read from MySQL and Redis at each scrape."""

import hmac
from collections.abc import Iterator
from datetime import datetime

from flask import Blueprint, Response, abort, request
from prometheus_client import generate_latest
from prometheus_client.core import GaugeMetricFamily, HistogramMetricFamily, Metric
from prometheus_client.exposition import CONTENT_TYPE_PLAIN_0_0_4
from prometheus_client.registry import Collector
from prometheus_client.utils import floatToGoString
from redis import RedisError
from sqlalchemy import exists, false, func, select

from tickwell.bots.models import Bot, BotState
from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.exchange.rate_limiter import RateLimiter, list_egress_names
from tickwell.extensions import db, get_redis
from tickwell.hosts.models import Lease
from tickwell.ledger.models import Trade, TradeStatus
from tickwell.observability.cycles import read_tick_lag

# A plain Flask blueprint, which keeps the route out of the app's API description.
blueprint = Blueprint("metrics", __name__)


@blueprint.route("/metrics")
def get_metrics() -> Response:
    expected_token = get_settings().metrics_token
    if not expected_token:
        abort(404)
    token = (request.authorization and request.authorization.token) or ""
    if not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise ApiError(401, "token_invalid", "Send METRICS_TOKEN as a bearer token.")
    return Response(generate_latest(InstallationCollector()), content_type=CONTENT_TYPE_PLAIN_0_0_4)


class InstallationCollector(Collector):
    def collect(self) -> Iterator[Metric]:
        yield from collect_bot_metrics()
        yield from collect_position_metrics()
        # Unprotected positions matter most while Redis is down, so the scrape still succeeds.
        try:
            redis_metrics = [collect_tick_lag(), *collect_exchange_weight()]
        except RedisError:
            redis_metrics = []
        yield from redis_metrics
        yield create_gauge("redis_up", "Whether Redis answered.", bool(redis_metrics))


def create_gauge(name: str, description: str, value: float) -> Metric:
    return GaugeMetricFamily(f"tickwell_{name}", description, value)


def get_age_seconds(since: datetime | None) -> float:
    return max(0.0, (utc_now() - since).total_seconds()) if since else 0.0


def collect_bot_metrics() -> Iterator[Metric]:
    is_on_device = exists().where(Lease.bot_id == Bot.id, Lease.is_on_server == false())
    bot_count, oldest_tick_at = db.session.execute(
        select(func.count(), func.min(Bot.next_tick_at)).where(
            Bot.state == BotState.RUNNING, ~is_on_device
        )
    ).one()
    yield create_gauge("server_bots", "Running bots that the server hosts.", bot_count)
    yield create_gauge(
        "overdue_tick_seconds",
        "Age of the oldest due tick that is not dispatched.",
        get_age_seconds(oldest_tick_at),
    )


def collect_position_metrics() -> Iterator[Metric]:
    position_count, oldest_since = db.session.execute(
        select(func.count(), func.min(Trade.unprotected_since)).where(
            Trade.status == TradeStatus.OPEN, Trade.unprotected_since.is_not(None)
        )
    ).one()
    yield create_gauge("unprotected_positions", "Open positions without a stop.", position_count)
    yield create_gauge(
        "unprotected_position_seconds",
        "Longest time for which an open position has had no stop.",
        get_age_seconds(oldest_since),
    )


def collect_tick_lag() -> Metric:
    counts_by_bound, lag_sum_seconds = read_tick_lag()
    return HistogramMetricFamily(
        "tickwell_tick_lag_seconds",
        "Time from a scheduled tick to the start of its cycle.",
        buckets=[(floatToGoString(bound), count) for bound, count in counts_by_bound.items()],
        sum_value=lag_sum_seconds,
    )


def collect_exchange_weight() -> Iterator[Metric]:
    settings, redis = get_settings(), get_redis()
    weight_limit = settings.exchange_weight_limit
    used_weight = GaugeMetricFamily(
        "tickwell_exchange_weight", "Request weight used in the last minute.", labels=["egress"]
    )
    for name in sorted({settings.egress_name, *list_egress_names(redis)}):
        used_weight.add_metric([name], RateLimiter(redis, name, weight_limit).get_used_weight())
    yield used_weight
    yield create_gauge("exchange_weight_limit", "Request weight allowed a minute.", weight_limit)
