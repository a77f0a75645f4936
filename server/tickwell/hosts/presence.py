"""Whether a device is online, judged by the server's clock alone."""

from datetime import datetime, timedelta

from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.hosts.models import Device


def get_heartbeat_interval() -> timedelta:
    return timedelta(seconds=get_settings().heartbeat_interval_seconds)


def get_silence_timeout() -> timedelta:
    return timedelta(seconds=get_settings().takeover_after_seconds)


def compute_takeover_time(device: Device) -> datetime:
    """Return when the device counts as silent, unless it sends a heartbeat first."""
    return device.last_heartbeat_at + get_silence_timeout()


def is_silent(device: Device) -> bool:
    return compute_takeover_time(device) <= utc_now()


def compute_handback_time(device: Device) -> datetime | None:
    """Return when the device will have sent heartbeats for long enough to get its bots back."""
    if device.online_since is None or is_silent(device):
        return None
    return device.online_since + timedelta(seconds=get_settings().handback_after_seconds)


def is_ready_for_handback(device: Device) -> bool:
    handback_at = compute_handback_time(device)
    return handback_at is not None and handback_at <= device.last_heartbeat_at
