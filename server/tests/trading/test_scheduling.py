from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from tests.support.trading import OPEN_BTC
from tickwell.bots.models import Bot
from tickwell.database import generate_id, utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import db
from tickwell.hosts.models import Lease
from tickwell.trading import scheduling
from tickwell.trading.claims import STAGE_TIMEOUTS
from tickwell.trading.cycle import run_cycle
from tickwell.trading.tasks import dispatch_due_ticks, recover_expired_claims
from tickwell.trading.ticks import compute_latest_tick, compute_next_tick

INTERVAL = timedelta(minutes=15)
AFTER_EVERY_CLAIM = max(STAGE_TIMEOUTS.values()) + timedelta(seconds=1)


@pytest.fixture
def queued_decision_ids(monkeypatch):
    """Holds cycles in the queue, as when no worker takes them."""
    decision_ids = []
    monkeypatch.setattr(run_cycle, "delay", decision_ids.append)
    return decision_ids


def dispatch_at(trader, time):
    with time_machine.travel(time):
        dispatch_due_ticks.delay()
    return [decision["status"] for decision in trader.list_decisions()]


def test_ticks_keep_a_fixed_offset_when_dispatch_is_late():
    bot = Bot(id=generate_id(), frequency_min=15)
    tick_at = compute_latest_tick(bot, utc_now())

    assert compute_next_tick(bot, tick_at, tick_at + timedelta(seconds=40)) == tick_at + INTERVAL


def test_bots_are_spread_over_their_interval():
    now = utc_now()
    bots = [Bot(id=f"{number:032x}", frequency_min=15) for number in range(300)]

    assert len({compute_latest_tick(bot, now).minute for bot in bots}) >= 15


def test_tick_that_is_not_due_starts_nothing(trader):
    trader.start()

    assert dispatch_at(trader, utc_now()) == ["completed"]


def test_due_tick_runs_once_with_two_schedulers(trader):
    trader.start()
    due_at = trader.bot.next_tick_at

    dispatch_at(trader, due_at)

    assert dispatch_at(trader, due_at) == ["completed", "completed"]


def test_task_that_is_delivered_twice_asks_the_model_once(trader):
    decision = trader.start()

    run_cycle.delay(decision["id"])

    assert len(trader.list_model_requests()) == 1


def test_tick_is_skipped_and_noted_while_the_previous_cycle_runs(trader, during_model_call):
    during_model_call(trader.run_tick)

    entry = trader.start()

    assert (entry["status"], entry["event"]) == ("skipped", "skippedTick")
    assert len(trader.list_model_requests()) == 1


def test_only_the_current_tick_runs_after_an_outage(trader):
    trader.start()

    statuses = dispatch_at(trader, trader.bot.next_tick_at + INTERVAL * 5.1)

    assert statuses == ["completed", "skipped", "completed"]


def test_tick_is_not_replayed_after_half_its_interval(trader):
    trader.start()

    assert dispatch_at(trader, trader.bot.next_tick_at + INTERVAL * 0.6) == ["skipped", "completed"]


@pytest.mark.usefixtures("queued_decision_ids")
def test_claim_of_a_lost_task_is_recorded_as_interrupted(trader):
    trader.start()

    with time_machine.travel(utc_now() + AFTER_EVERY_CLAIM):
        recover_expired_claims.delay()

    assert trader.get_latest_decision()["failureReason"] == "interrupted"
    assert trader.bot.consecutive_failure_count == 0


def test_bot_decides_again_after_a_lost_task(trader, queued_decision_ids):
    trader.start()

    dispatch_at(trader, trader.bot.next_tick_at)

    assert len(queued_decision_ids) == 2


def test_cycle_that_outlives_its_claim_sends_no_order(trader, during_model_call):
    def expire_claim():
        with time_machine.travel(utc_now() + AFTER_EVERY_CLAIM):
            recover_expired_claims.delay()

    during_model_call(expire_claim)

    decision = trader.start(OPEN_BTC)

    assert (decision["failureReason"], decision["orders"]) == ("interrupted", [])


@pytest.fixture
def due_bot_ids(trader, create_trader):
    traders = [trader, create_trader(trader.address), create_trader(trader.address)]
    for each_trader in traders:
        each_trader.start()
    db.session.execute(update(Bot).values(next_tick_at=utc_now()))
    db.session.commit()
    return sorted(each_trader.bot.id for each_trader in traders)


def test_dispatcher_takes_a_backlog_larger_than_a_batch(
    due_bot_ids, queued_decision_ids, monkeypatch
):
    monkeypatch.setattr(scheduling, "DISPATCH_BATCH_SIZE", 2)

    dispatch_due_ticks.delay()

    assert len(queued_decision_ids) == len(due_bot_ids)


def test_dispatcher_does_not_visit_bots_that_an_overlapping_one_took(due_bot_ids, monkeypatch):
    visited_bot_ids, claim_due_tick = [], scheduling.claim_due_tick

    def record_visit(bot, *args, **kwargs):
        visited_bot_ids.append(bot.id)
        return claim_due_tick(bot, *args, **kwargs)

    monkeypatch.setattr(scheduling, "DISPATCH_BATCH_SIZE", 2)
    monkeypatch.setattr(scheduling, "claim_due_tick", record_visit)
    monkeypatch.setattr(run_cycle, "delay", lambda _: dispatch_due_ticks.delay())

    dispatch_due_ticks.delay()

    assert sorted(visited_bot_ids) == due_bot_ids


def test_busy_bot_does_not_hold_up_the_others_of_its_batch(due_bot_ids, queued_decision_ids):
    busy_bot = db.session.get_one(Bot, due_bot_ids[0], populate_existing=True)
    scheduling.claim_due_tick(busy_bot, None, is_busy=False)
    busy_bot.next_tick_at = utc_now()
    db.session.commit()

    dispatch_due_ticks.delay()

    decisions = [db.session.get_one(Decision, decision_id) for decision_id in queued_decision_ids]
    assert sorted(decision.bot_id for decision in decisions) == due_bot_ids[1:]


def test_bot_whose_lease_has_just_left_the_server_is_not_claimed(due_bot_ids):
    bots = scheduling.lock_due_server_bots()
    db.session.execute(update(Lease).filter_by(bot_id=due_bot_ids[0]).values(is_on_server=False))

    decisions = scheduling.claim_server_ticks(bots)

    assert sorted(decision.bot_id for decision in decisions) == due_bot_ids[1:]
