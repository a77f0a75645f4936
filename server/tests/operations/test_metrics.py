from datetime import timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import update

from tests.support.trading import OPEN_BTC
from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.exchange.rate_limiter import RateLimiter
from tickwell.extensions import db, get_redis
from tickwell.ledger.models import Trade
from tickwell.observability.cycles import record_tick_lag

TOKEN = "metrics-token-of-at-least-32-characters"


@pytest.fixture
def scrape_metrics(visitor_client, override_settings):
    """Return each sample's value by its name, followed by its label values."""
    override_settings(metrics_token=TOKEN)

    def scrape_metrics():
        response = visitor_client.get("/metrics", headers={"Authorization": f"Bearer {TOKEN}"})
        return {
            " ".join([sample.name.removeprefix("tickwell_"), *sample.labels.values()]): sample.value
            for family in text_string_to_metric_families(response.text)
            for sample in family.samples
        }

    return scrape_metrics


def test_metrics_are_off_without_a_configured_token(visitor_client):
    assert visitor_client.get("/metrics").status_code == 404


def test_neither_a_visitor_nor_a_user_can_read_metrics(visitor_client, client, override_settings):
    override_settings(metrics_token=TOKEN)

    assert visitor_client.get("/metrics").status_code == 401
    assert client.get("/metrics").status_code == 401


def test_tick_lag_is_a_cumulative_histogram(scrape_metrics):
    for lag_seconds in (0.1, 0.9, 100):
        record_tick_lag(lag_seconds)

    metrics = scrape_metrics()

    bounds = ("0.25", "1.0", "60.0", "+Inf")
    assert [metrics[f"tick_lag_seconds_bucket {bound}"] for bound in bounds] == [1, 2, 2, 3]
    assert metrics["tick_lag_seconds_sum"] == pytest.approx(101)


def test_a_cycle_records_its_tick_lag(trader, scrape_metrics):
    trader.start()

    assert scrape_metrics()["tick_lag_seconds_count"] == 1


def test_a_tick_that_nothing_dispatches_is_overdue(trader, scrape_metrics):
    trader.start()
    db.session.execute(update(Bot).values(next_tick_at=utc_now() - timedelta(minutes=10)))

    assert scrape_metrics()["overdue_tick_seconds"] == pytest.approx(600, abs=30)


def test_exchange_weight_is_reported_for_each_egress_name(scrape_metrics):
    RateLimiter(get_redis(), "second-machine", 1200).acquire_weight(20)

    metrics = scrape_metrics()

    assert metrics["exchange_weight default"] == 0
    assert metrics["exchange_weight second-machine"] == 20


def test_a_position_with_a_stop_is_not_counted(trader, scrape_metrics):
    trader.start(OPEN_BTC)

    assert scrape_metrics()["unprotected_positions"] == 0


def test_an_unprotected_position_is_reported_while_redis_is_down(
    trader, scrape_metrics, disconnect_redis
):
    trader.start(OPEN_BTC)
    db.session.execute(update(Trade).values(unprotected_since=utc_now() - timedelta(minutes=10)))
    disconnect_redis()

    metrics = scrape_metrics()

    assert (metrics["unprotected_positions"], metrics["redis_up"]) == (1, 0)
    assert metrics["unprotected_position_seconds"] == pytest.approx(600, abs=30)
