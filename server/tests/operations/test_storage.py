"""Outages of MySQL and Redis, and the number of connections to Redis."""

from concurrent.futures import ThreadPoolExecutor
from queue import Queue
from threading import Event

import pytest
from redis import Redis
from sqlalchemy import create_engine

from dev.ports import reserve_port
from tickwell.app import REDIS_POOL_SIZE
from tickwell.database import utc_now
from tickwell.extensions import db, get_redis, socketio
from tickwell.socket_queue import MAX_PUBLISHER_COUNT

THREAD_COUNT = 150
UNAVAILABLE = {
    "code": "unavailable",
    "reason": "The service is temporarily unavailable. Try again in a moment.",
    "fields": {},
}


@pytest.mark.parametrize("path", ["/health", "/bots"])
def test_a_database_outage_is_a_503(client, monkeypatch, path):
    engine = create_engine(f"mysql+pymysql://root@127.0.0.1:{reserve_port()}/tickwell")
    monkeypatch.setitem(db.engines, None, engine)

    response = client.get(path)

    assert (response.status_code, response.json) == (503, UNAVAILABLE)


@pytest.mark.parametrize("path", ["/health", "/markets"])
def test_a_redis_outage_is_a_503(client, disconnect_redis, path):
    disconnect_redis()

    response = client.get(path)

    assert (response.status_code, response.json) == (503, UNAVAILABLE)


def count_new_connections(call):
    """Make THREAD_COUNT calls overlap, by pausing Redis while they start."""
    redis = get_redis()
    initial_count = redis.info("stats")["total_connections_received"]
    redis.client_pause(300)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        list(executor.map(lambda _: call(), range(THREAD_COUNT)))
    return redis.info("stats")["total_connections_received"] - initial_count


def test_simultaneous_commands_share_a_bounded_pool(app):
    assert count_new_connections(get_redis().ping) <= REDIS_POOL_SIZE


def test_simultaneous_events_share_a_bounded_pool(app):
    def publish_event():
        socketio.server.manager.emit("changes", {}).result()

    assert count_new_connections(publish_event) <= MAX_PUBLISHER_COUNT


def test_commit_does_not_wait_for_a_stalled_publish(user, monkeypatch):
    commit_returned, observations = Event(), Queue()

    def stall_publish(*args):
        observations.put(commit_returned.wait(timeout=30))

    monkeypatch.setattr(Redis, "publish", stall_publish)
    user.risk_accepted_at = utc_now()

    db.session.commit()
    commit_returned.set()

    assert observations.get(timeout=60)
