"""Timeline entries and notifications about hosts.

A timeline can be public, so its entries name no device.
"""

from tickwell.bots.models import Bot, HostType
from tickwell.decisions.models import TimelineEvent
from tickwell.decisions.timeline import record_timeline_event
from tickwell.hosts.models import Device
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification

HOST_NAMES = {
    HostType.SERVER: "the server",
    HostType.CLIENT: "the phone",
    HostType.COMPUTER: "the computer",
}


def record_move(bot: Bot) -> None:
    text = f"Moved to {HOST_NAMES[bot.host_type]}."
    record_timeline_event(bot, TimelineEvent.HOST_MOVED, text)


def record_server_cover(bot: Bot) -> None:
    text = f"The server took over while {HOST_NAMES[bot.host_type]} is away."
    record_timeline_event(bot, TimelineEvent.HOST_TAKEOVER, text)


def record_claim_by_other_device(bot: Bot) -> None:
    text = f"Another device took over while {HOST_NAMES[bot.host_type]} is away."
    record_timeline_event(bot, TimelineEvent.HOST_TAKEOVER, text)


def record_handback(bot: Bot) -> None:
    text = f"Running on {HOST_NAMES[bot.host_type]} again."
    record_timeline_event(bot, TimelineEvent.HOST_HANDBACK, text)


def record_takeover(bot: Bot, computer: Device, phone: Device) -> None:
    text = "The computer went offline, so its backup phone took over."
    record_timeline_event(bot, TimelineEvent.HOST_TAKEOVER, text)
    body = f"{phone.name} runs its bots until it is back."
    notify_once_per_outage(bot, computer, "takeover", body)


def record_silence(bot: Bot, device: Device) -> None:
    text = f"Waiting for network: the {device.kind} is not responding. Stops stay in place."
    record_timeline_event(bot, TimelineEvent.HOST_OFFLINE, text)
    body = (
        "Its bots are paused, and open positions keep their stops. "
        "Open Tickwell on it, or move the bots to the server."
    )
    notify_once_per_outage(bot, device, "pause", body)


def notify_once_per_outage(bot: Bot, device: Device, consequence: str, body: str) -> None:
    record_notification(
        bot.user_id,
        NotificationEvent.HOST_OFFLINE,
        f"{device.name} is offline",
        body,
        bot_id=bot.id,
        deduplication_key=f"{consequence}:{device.id}:{device.last_heartbeat_at.isoformat()}",
    )
