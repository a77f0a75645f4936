"""Real runners against the real application, under seeded schedules of faults.

A schedule plans one tick interval of a bot that has a computer and a backup phone. Its partitions,
outages and delayed requests can last for minutes, so they overlap with the following schedules.
"""

import random
from collections import Counter
from dataclasses import asdict
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from tests.hosts.driven_device import Delivery
from tickwell.bots.models import Bot, BotState, HostType
from tickwell.bots.settings import BotSettings
from tickwell.decisions.models import Decision, TimelineEvent
from tickwell.decisions.timeline import complete_decision
from tickwell.extensions import db
from tickwell.hosts.leases import Host, get_lease_token
from tickwell.hosts.models import Device
from tickwell.trading.cycle import run_cycle
from tickwell.trading.starting import begin_run
from tickwell.trading.ticks import compute_latest_tick

SEEDS = range(4)
SCHEDULES_PER_SEED = 250
INTERVAL_SECONDS = 60
MAX_FAULT_SECONDS = 240
FAULT_PROBABILITY = 0.4


class FaultInjector:
    def __init__(self, loop, device, generator):
        self._loop, self._device, self._random = loop, device, generator

    def plan_schedule(self):
        if self._random.random() < FAULT_PROBABILITY:
            faults = (
                self.partition_network,
                self.suspend_device,
                self.restart_device,
                self.skew_clock,
                self.delay_requests,
            )
            start = self._random.uniform(0, INTERVAL_SECONDS)
            self._loop.call_later(start, self._random.choice(faults))

    def partition_network(self):
        self._set_temporarily("is_connected", False, True)

    def suspend_device(self):
        if self._random.random() < 0.5:
            self._device.call("suspend")
        self._loop.call_later(self._set_temporarily("is_ticking", False, True), self.restart_device)

    def restart_device(self):
        self._device.boot()

    def skew_clock(self):
        magnitude = self._random.choice((10, 100, 86_400))
        self._device.clock_skew_seconds = self._random.uniform(-magnitude, magnitude)

    def delay_requests(self):
        self._set_temporarily("choose_delivery", self._choose_delivery, Delivery)

    def _choose_delivery(self):
        delays = (None, 0, 0, self._random.uniform(0, 9), self._random.uniform(0, 150))
        return Delivery(self._random.choice(delays), self._random.choice(delays))

    def _set_temporarily(self, name, value, normal_value):
        """Return the fault's duration in seconds."""
        duration = self._random.uniform(0, MAX_FAULT_SECONDS)
        setattr(self._device, name, value)
        self._loop.call_later(duration, partial(setattr, self._device, name, normal_value))
        return duration


def start_bot(user, computer_id, seed):
    # The id sets the bot's offset in its interval, so it is seeded too.
    settings = asdict(BotSettings(name="Simulated", frequency_min=1))
    bot = Bot(id=f"{seed:032x}", user_id=user.id, state=BotState.STOPPED, **settings)
    db.session.add(bot)
    begin_run(bot, Host(HostType.COMPUTER, db.session.get_one(Device, computer_id)))
    bot.next_tick_at = compute_latest_tick(bot, bot.next_tick_at) + timedelta(minutes=1)
    db.session.commit()
    return bot


@pytest.mark.parametrize("seed", SEEDS)
def test_no_tick_gets_two_decisions(seed, loop, start_device, client, user, monkeypatch):
    generator = random.Random(seed)
    phone, computer = start_device("phone", "Pixel"), start_device("computer", "Studio PC")
    client.patch(f"/devices/{computer.id}", json={"backupDeviceId": phone.id})
    bot = start_bot(user, computer.id, seed)

    def finish_cycle(decision_id):
        complete_decision(db.session.get_one(Decision, decision_id))
        db.session.commit()

    def start_cycle(decision_id):
        decision = db.session.get_one(Decision, decision_id)
        assert decision.lease_token == get_lease_token(decision.bot_id)
        loop.call_later(generator.uniform(0, 40), partial(finish_cycle, decision_id))

    monkeypatch.setattr(run_cycle, "delay", start_cycle)
    loop.start_beat(INTERVAL_SECONDS)
    injectors = [FaultInjector(loop, device, generator) for device in (phone, computer)]

    for _ in range(SCHEDULES_PER_SEED):
        for injector in injectors:
            injector.plan_schedule()
        loop.advance(INTERVAL_SECONDS)
    # The last fault and its delayed requests end, and the handback follows.
    loop.advance(MAX_FAULT_SECONDS + 300)

    entries = db.session.scalars(select(Decision)).all()
    # By start time: the unique index on `tick_at` would hide a second decision with another label.
    decisions_by_tick = Counter(
        compute_latest_tick(bot, entry.at) for entry in entries if entry.event is None
    )
    assert max(decisions_by_tick.values()) == 1
    assert len(decisions_by_tick) > SCHEDULES_PER_SEED / 2
    assert sum(entry.event == TimelineEvent.HOST_TAKEOVER for entry in entries) >= 5
    assert (computer.bot_ids, phone.bot_ids) == ([bot.id], [])
