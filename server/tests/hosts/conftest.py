from datetime import UTC, datetime

import pytest
import time_machine

from tests.hosts.driven_device import DrivenDevice, EventLoop


@pytest.fixture
def loop(app):
    """The clock is frozen at 12:00 UTC until the test advances it."""
    start = datetime.now(UTC).replace(hour=12, minute=0, second=0, microsecond=0)
    with time_machine.travel(start, tick=False) as traveller:
        yield EventLoop(traveller)


@pytest.fixture
def start_device(loop, client):
    """Start a real runner and let it register."""
    devices = []

    def start_device(kind, name, runs_in_background=True):
        description = {"kind": kind, "name": name, "runsInBackground": runs_in_background}
        devices.append(DrivenDevice(loop, client, description))
        loop.advance(0)
        return devices[-1]

    yield start_device
    for device in devices:
        device.kill()


@pytest.fixture
def register_device(loop, client):
    """Register a device that has no runner, and return its id."""

    def register_device(kind, name="Device", **fields):
        return client.post("/devices", json={"kind": kind, "name": name, **fields}).json["id"]

    return register_device
