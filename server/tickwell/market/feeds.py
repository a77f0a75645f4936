"""News and economic calendar from the operator's feeds, downloaded once for all bots."""

import hashlib
import re
from collections.abc import Callable, Sequence
from dataclasses import astuple, dataclass, replace
from datetime import datetime, timedelta
from typing import Any, Literal

from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.market.feed_download import download_feed
from tickwell.market.feed_parsing import FeedItem, parse_calendar, parse_news
from tickwell.market.shared_cache import SharedCache

MAX_ITEM_COUNT = 6
NEWS_REFRESH_INTERVAL = timedelta(minutes=5)
CALENDAR_REFRESH_INTERVAL = timedelta(hours=1)
# A copy is stale once it is this many refresh intervals old.
STALE_INTERVAL_COUNT = 3
NEWS_MAX_AGE = timedelta(hours=24)
CLOCK_TOLERANCE = timedelta(minutes=10)
CALENDAR_LOOKBACK = timedelta(hours=6)
CALENDAR_LOOKAHEAD = timedelta(days=7)
# Publishers flag minor releases as important too, so only the title ranks an event.
MAJOR_EVENT_TITLE = re.compile(
    r"FOMC|Federal Open Market|Consumer Price Index|Producer Price Index|^Employment Situation"
    r"|Gross Domestic Product|\bGDP\b|Personal Income and Outlays",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class FeedDigest:
    """The items of all feeds of one kind, oldest first. Partial: some feed has no copy."""

    status: Literal["fresh", "partial", "stale", "missing"]
    fetched_at: datetime | None  # Of the oldest copy.
    items: Sequence[FeedItem]


@dataclass(frozen=True)
class _FeedCopy:
    items: Sequence[FeedItem]
    conditions: dict[str, str]
    fetched_at: datetime


def get_news() -> FeedDigest:
    """Return the newest headlines of the last day."""
    digest = _merge_feeds(get_settings().news_feed_urls, parse_news, NEWS_REFRESH_INTERVAL)
    now = utc_now()
    recent = [i for i in digest.items if now - NEWS_MAX_AGE <= i.at <= now + CLOCK_TOLERANCE]
    latest_by_title = {item.title: item for item in recent}
    return replace(digest, items=_sort_by_time(list(latest_by_title.values()))[-MAX_ITEM_COUNT:])


def get_calendar() -> FeedDigest:
    """Return the events of the last hours and the coming week; major releases take precedence."""
    urls = get_settings().calendar_feed_urls
    digest = _merge_feeds(urls, parse_calendar, CALENDAR_REFRESH_INTERVAL)
    now = utc_now()
    events = [
        event
        for event in digest.items
        if event.at + timedelta(days=event.is_all_day) >= now - CALENDAR_LOOKBACK
        and event.at <= now + CALENDAR_LOOKAHEAD
    ]
    events.sort(key=lambda event: not MAJOR_EVENT_TITLE.search(event.title))
    return replace(digest, items=_sort_by_time(events[:MAX_ITEM_COUNT]))


def _merge_feeds(
    urls: Sequence[str], parse: Callable[[bytes], list[FeedItem]], refresh_interval: timedelta
) -> FeedDigest:
    copies = [copy for url in urls if (copy := _get_feed_copy(url, parse, refresh_interval))]
    if not copies:
        return FeedDigest("missing", None, [])
    fetched_at = min(copy.fetched_at for copy in copies)
    items = _sort_by_time(list(dict.fromkeys(item for copy in copies for item in copy.items)))
    if utc_now() - fetched_at > STALE_INTERVAL_COUNT * refresh_interval:
        return FeedDigest("stale", fetched_at, items)
    return FeedDigest("fresh" if len(copies) == len(urls) else "partial", fetched_at, items)


def _get_feed_copy(
    url: str, parse: Callable[[bytes], list[FeedItem]], refresh_interval: timedelta
) -> _FeedCopy | None:
    def fetch_copy(previous: _FeedCopy | None) -> _FeedCopy:
        conditions = previous.conditions if previous else {}
        download = download_feed(url, conditions, get_settings().contact_email)
        if download:
            return _FeedCopy(parse(download.document), download.conditions, utc_now())
        return _FeedCopy(previous.items if previous else [], conditions, utc_now())

    def is_current(copy: _FeedCopy) -> bool:
        return utc_now() - copy.fetched_at < refresh_interval

    key = hashlib.sha256(url.encode()).hexdigest()[:16]
    return _cache.get_value(key, is_current, fetch_copy).value


def _sort_by_time(items: list[FeedItem]) -> list[FeedItem]:
    return sorted(items, key=lambda item: item.at)


def _encode_copy(copy: _FeedCopy) -> list[Any]:
    return [[astuple(item) for item in copy.items], copy.conditions, copy.fetched_at]


def _decode_copy(payload: Any) -> _FeedCopy:
    rows, conditions, fetched_at = payload
    return _FeedCopy([FeedItem(*row) for row in rows], conditions, fetched_at)


_cache = SharedCache("feeds", _encode_copy, _decode_copy, timedelta(minutes=1))
