"""Acceptance check 9 with two runner processes and the whole stack, on shortened timeouts."""

import os
from contextlib import ExitStack
from pathlib import Path

import pytest

from dev.processes import ManagedProcess, wait_until

RUNNER_SCRIPT = Path(__file__).with_name("standalone_runner.mjs")


@pytest.fixture(scope="module")
def stack_settings():
    return {
        "HEARTBEAT_INTERVAL_SECONDS": "1",
        "TAKEOVER_AFTER_SECONDS": "4",
        "HANDBACK_AFTER_SECONDS": "2",
    }


@pytest.fixture
def runners(stack, connected_owner, tmp_path):
    token = connected_owner.api.headers["Authorization"].removeprefix("Bearer ")
    processes = {
        kind: ManagedProcess(
            kind,
            ["node", str(RUNNER_SCRIPT), stack.api_url, kind, str(tmp_path / kind)],
            {**os.environ, "SESSION_TOKEN": token},
        )
        for kind in ("computer", "phone")
    }
    with ExitStack() as cleanup:
        for process in processes.values():
            cleanup.callback(process.kill)
            process.start()
        yield processes


def test_acceptance_check_9_phone_process_takes_over_from_a_killed_computer_process(
    connected_owner, runners
):
    api = connected_owner.api

    def get_devices():
        return {device["kind"]: device for device in api.call("GET", "/devices")["items"]}

    wait_until(lambda: len(get_devices()) == 2)
    computer_id, phone_id = (get_devices()[kind]["id"] for kind in ("computer", "phone"))
    api.call("PATCH", f"/devices/{computer_id}", {"backupDeviceId": phone_id})
    bot_id = connected_owner.create_bot()
    api.call("POST", f"/bots/{bot_id}/start", {"hostType": "computer", "hostDeviceId": computer_id})

    runners["computer"].kill()
    wait_until(lambda: get_devices()["phone"]["runningBotIds"] == [bot_id])
    runners["computer"].start()
    wait_until(lambda: get_devices()["computer"]["runningBotIds"] == [bot_id])

    events = [entry["event"] for entry in reversed(connected_owner.list_decisions(bot_id))]
    transfers = [event for event in events if event in ("hostTakeover", "hostHandback")]
    assert transfers == ["hostTakeover", "hostHandback"]
    assert get_devices()["computer"]["id"] == computer_id
