"""Acceptance checks 7, 8 and 9, and related cases, with real runners."""

from datetime import datetime
from itertools import pairwise

import pytest

MINUTE = 60


@pytest.fixture
def trader(loop, create_trader, connect_exchange):
    loop.start_beat(interval_seconds=5)
    return create_trader(connect_exchange().account_address, frequency_min=1)


@pytest.fixture
def start_on_device(loop, trader):
    def start_on_device(device, **options):
        body = {"hostDeviceId": device.id, **options}
        assert trader.client.post(f"{trader.url}/start", json=body).status_code == 200
        device.call("refresh")
        loop.advance(0)
        return device

    return start_on_device


@pytest.fixture
def phone(start_device):
    return start_device("phone", "Pixel")


@pytest.fixture
def computer(start_device, phone, client):
    computer = start_device("computer", "Studio PC")
    client.patch(f"/devices/{computer.id}", json={"backupDeviceId": phone.id})
    return computer


@pytest.fixture
def iphone(start_device):
    return start_device("phone", "iPhone", runs_in_background=False)


def list_decision_times(trader):
    entries = reversed(trader.list_decisions(limit=100))
    return [
        datetime.fromisoformat(entry["at"]).timestamp()
        for entry in entries
        if entry["event"] is None and entry["status"] == "completed"
    ]


def list_host_events(trader):
    events = (entry["event"] or "" for entry in reversed(trader.list_decisions(limit=100)))
    return [event for event in events if event.startswith("host")]


def get_lease(trader):
    (lease,) = trader.client.get("/leases").json["items"]
    return lease


def suspend_runner(device):
    device.call("suspend")
    device.is_ticking = False


def test_acceptance_check_7_locked_phone_keeps_deciding_at_the_set_frequency(
    loop, trader, start_on_device, phone
):
    start_on_device(phone)

    loop.advance(10 * MINUTE)

    _, *scheduled_times = list_decision_times(trader)
    assert len(scheduled_times) >= 9
    assert all(abs(later - earlier - MINUTE) <= 5 for earlier, later in pairwise(scheduled_times))
    assert phone.bot_ids == [trader.bot.id]


def test_acceptance_check_8_bot_runs_again_within_2_minutes_of_a_reboot(
    loop, trader, start_on_device, phone
):
    start_on_device(phone).kill()
    loop.advance(45)
    decision_count = len(list_decision_times(trader))

    phone.boot()

    assert loop.advance_until(lambda: phone.bot_ids == [trader.bot.id]) <= 5
    assert loop.advance_until(lambda: len(list_decision_times(trader)) > decision_count) <= 70
    assert len(trader.client.get("/devices").json["items"]) == 1


def test_acceptance_check_9_phone_takes_over_after_90_seconds_and_hands_back_after_60(
    loop, trader, start_on_device, phone, computer
):
    start_on_device(computer).kill()

    assert 90 <= loop.advance_until(lambda: phone.bot_ids) <= 100
    decision_count = len(list_decision_times(trader))
    loop.advance(2 * MINUTE)
    assert len(list_decision_times(trader)) >= decision_count + 2

    computer.boot()

    assert 60 <= loop.advance_until(lambda: computer.bot_ids) <= 70
    assert loop.advance_until(lambda: not phone.bot_ids) <= 10
    assert list_host_events(trader) == ["hostTakeover", "hostHandback"]


def test_computer_that_returns_briefly_does_not_get_its_bot_back(
    loop, start_on_device, phone, computer
):
    start_on_device(computer).kill()
    loop.advance_until(lambda: phone.bot_ids)

    computer.boot()
    loop.advance(40)
    computer.kill()
    loop.advance(MINUTE)

    assert phone.bot_ids


def test_phone_takes_over_at_its_next_heartbeat_when_the_computer_quits(
    loop, start_on_device, phone, computer
):
    suspend_runner(start_on_device(computer))

    assert loop.advance_until(lambda: phone.bot_ids) <= 30


def test_offline_phone_pauses(loop, trader, start_on_device, phone):
    start_on_device(phone).is_connected = False

    loop.advance(5 * MINUTE)

    assert (phone.status["state"], len(list_decision_times(trader))) == ("waitingForNetwork", 1)


def test_reconnected_phone_replays_no_missed_tick(loop, trader, start_on_device, phone):
    start_on_device(phone).is_connected = False
    loop.advance(5 * MINUTE)

    phone.is_connected = True
    loop.advance(20)

    assert len(list_decision_times(trader)) <= 2
    assert get_lease(trader)["silentSince"] is None


def test_silent_phone_is_noted_once_and_its_owner_is_told(
    loop, trader, start_on_device, phone, computer
):
    start_on_device(phone).kill()

    loop.advance(4 * MINUTE)

    assert get_lease(trader)["silentSince"] is not None
    assert list_host_events(trader) == ["hostOffline"]
    assert [item["title"] for item in computer.notifications] == ["Pixel is offline"]


def test_server_covers_a_suspended_iphone(loop, trader, start_on_device, iphone):
    suspend_runner(start_on_device(iphone, hasServerCover=True))

    loop.advance(3 * MINUTE)

    assert len(list_decision_times(trader)) >= 3


def test_server_hands_back_to_a_resumed_iphone(loop, trader, start_on_device, iphone):
    suspend_runner(start_on_device(iphone, hasServerCover=True))
    loop.advance(3 * MINUTE)

    iphone.is_ticking = True
    iphone.call("refresh")

    assert 60 <= loop.advance_until(lambda: iphone.bot_ids) <= 70
    assert list_host_events(trader) == ["hostTakeover", "hostHandback"]


def test_server_covers_an_iphone_that_could_not_release_its_lease(
    loop, trader, start_on_device, iphone
):
    start_on_device(iphone, hasServerCover=True).kill()

    assert 90 <= loop.advance_until(lambda: get_lease(trader)["isOnServer"]) <= 95


def test_bot_without_cover_pauses_until_the_iphone_is_opened(loop, trader, start_on_device, iphone):
    suspend_runner(start_on_device(iphone))
    loop.advance(3 * MINUTE)
    assert len(list_decision_times(trader)) == 1

    iphone.call("refresh")
    loop.advance(0)

    assert (iphone.bot_ids, get_lease(trader)["silentSince"]) == ([trader.bot.id], None)
