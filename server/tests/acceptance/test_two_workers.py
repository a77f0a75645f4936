"""Two workers that leave through different addresses, as on two machines."""

from dataclasses import replace

import pytest
from celery import Celery
from redis import Redis
from sqlalchemy import NullPool, create_engine, update

from dev.databases import create_temporary_database
from dev.processes import wait_until
from dev.settings import read_environment
from dev.stack import DevelopmentStack, StackOptions
from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.exchange.rate_limiter import WEIGHTS_KEY_PREFIX, RateLimiter

WEIGHT_LIMIT = 1_000_000
WORKER_NAMES = ("worker", "worker2")
DUPLICATE_COUNT = 10


class TwoEgressStack(DevelopmentStack):
    """Each process has its own name as its EGRESS_NAME."""

    def _define_processes(self, state_directory):
        return [
            replace(process, environment={**process.environment, "EGRESS_NAME": process.name})
            for process in super()._define_processes(state_directory)
        ]


@pytest.fixture(scope="module")
def stack():
    with create_temporary_database(read_environment()["DATABASE_URL"]) as database_url:
        overrides = {"DATABASE_URL": database_url, "EXCHANGE_WEIGHT_LIMIT": str(WEIGHT_LIMIT)}
        options = StackOptions(has_private_redis=True, worker_count=2, overrides=overrides)
        with TwoEgressStack(options) as stack:
            celery = create_celery_client(stack)
            wait_until(lambda: len(celery.control.ping(limit=2)) == 2)
            yield stack


@pytest.fixture
def bot_id(connected_owner):
    """A stopped daily bot whose model holds."""
    connected_owner.control.call("POST", "/providers", {"tradeProbability": 0})
    return connected_owner.create_bot(frequencyMin=1440)


@pytest.fixture
def exhaust_budget(stack):
    redis = Redis.from_url(stack.environment["REDIS_URL"])
    yield lambda name: RateLimiter(redis, name, WEIGHT_LIMIT).add_weight(WEIGHT_LIMIT)
    redis.delete(*(WEIGHTS_KEY_PREFIX + name for name in WORKER_NAMES))


def create_celery_client(stack):
    return Celery(broker=stack.environment["REDIS_URL"], set_as_current=False)


def send_duplicates(stack, task_name, *args):
    celery = create_celery_client(stack)
    for _ in range(DUPLICATE_COUNT):
        celery.send_task(task_name, args)


def make_tick_due(stack, bot_id):
    with create_engine(stack.environment["DATABASE_URL"], poolclass=NullPool).begin() as connection:
        connection.execute(update(Bot).filter_by(id=bot_id).values(next_tick_at=utc_now()))


def test_worker_runs_cycles_while_the_budget_of_the_other_is_spent(
    connected_owner, bot_id, exhaust_budget
):
    exhaust_budget("worker")
    statuses = set()

    def run_cycle_until_both_workers_had_one():
        statuses.add(connected_owner.start_bot(bot_id)["status"])
        connected_owner.api.call("POST", f"/bots/{bot_id}/stop")
        return len(statuses) > 1

    wait_until(run_cycle_until_both_workers_had_one)

    assert statuses == {"completed", "skipped"}


def test_tick_that_both_workers_receive_runs_once(stack, connected_owner, bot_id):
    owner = connected_owner
    owner.start_bot(bot_id)
    requests_path = f"/providers/requests?apiKey={owner.api_key}"
    initial_request_count = len(owner.control.call("GET", requests_path)["items"])
    hold = '{"summary": "Hold.", "actions": []}'
    owner.control.call("POST", "/replies", {"apiKey": owner.api_key, "text": hold, "delayMs": 2000})

    make_tick_due(stack, bot_id)
    send_duplicates(stack, "tickwell.trading.tasks.dispatch_due_ticks")
    (decision,) = wait_until(
        lambda: [row for row in owner.list_decisions(bot_id) if row["status"] == "pending"]
    )
    send_duplicates(stack, "tickwell.trading.cycle.run_cycle", decision["id"])
    owner.wait_for_decision(decision["id"])

    assert len(owner.control.call("GET", requests_path)["items"]) == initial_request_count + 1
