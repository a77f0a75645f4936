"""When a bot decides. Each bot has a fixed offset in its interval, which spreads the load."""

import zlib
from datetime import datetime, timedelta

from tickwell.bots.models import Bot
from tickwell.exchange.timestamps import EPOCH


def get_interval(bot: Bot) -> timedelta:
    return timedelta(minutes=bot.frequency_min)


def compute_latest_tick(bot: Bot, now: datetime) -> datetime:
    """Return the bot's last scheduled tick that is not after `now`."""
    offset = timedelta(milliseconds=zlib.crc32(bot.id.encode()))
    return now - (now - EPOCH - offset) % get_interval(bot)


def compute_next_tick(bot: Bot, tick_at: datetime, now: datetime) -> datetime:
    """Return the tick after `tick_at`.

    The tick of a Start is off the schedule, so the next one is at least half an interval later.
    """
    interval = get_interval(bot)
    return compute_latest_tick(bot, max(now, tick_at + interval / 2)) + interval
