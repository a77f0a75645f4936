"""RSS, Atom and iCalendar documents, reduced to titles and times."""

import calendar
import html
import io
import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time

import feedparser
import icalendar

from tickwell.market.shared_cache import FeedError

MAX_TITLE_LENGTH = 140
HTML_TAG = re.compile(r"</?[A-Za-z][^<>]*>")


@dataclass(frozen=True)
class FeedItem:
    title: str
    at: datetime
    is_all_day: bool = False


def clean_text(text: str, max_length: int) -> str:
    """Return text on one line, without control or invisible characters, at most max_length long."""
    line = " ".join(text.split())
    if not line.isprintable():
        line = "".join(character for character in line if character.isprintable())
    return line if len(line) <= max_length else line[: max_length - 1].rstrip() + "…"


def parse_news(document: bytes) -> list[FeedItem]:
    """Return the dated headlines. An undated one could be of any age, so it is dropped."""
    # Given bytes, feedparser would first try them as a file name.
    feed = feedparser.parse(io.BytesIO(document))
    if not feed.get("version") or (feed.bozo and not feed.entries):
        raise FeedError("The document is not valid RSS or Atom")
    items = []
    for entry in feed.entries:
        # An entry's own get() warns when it substitutes one of these keys for the other.
        published = dict(entry).get("published_parsed") or dict(entry).get("updated_parsed")
        text = html.unescape(HTML_TAG.sub("", entry.get("title", "")))
        title = clean_text(text, MAX_TITLE_LENGTH)
        if published and title:
            items.append(FeedItem(title, datetime.fromtimestamp(calendar.timegm(published), UTC)))
    return items


def parse_calendar(document: bytes) -> list[FeedItem]:
    if b"BEGIN:VCALENDAR" not in document:
        raise FeedError("The document is not iCalendar")
    # The Bureau of Labor Statistics uses a zone name that is not in the IANA database.
    document = document.replace(b"TZID=US-Eastern", b"TZID=America/New_York")
    try:
        events = icalendar.Calendar.from_ical(document).walk("VEVENT")
        return [
            _build_event(str(event["SUMMARY"]), event.decoded("DTSTART"))
            for event in events
            if "SUMMARY" in event and event.get("STATUS") != "CANCELLED"
        ]
    except (ValueError, KeyError, AttributeError) as error:
        raise FeedError(f"The calendar is invalid: {error!r}") from error


def _build_event(summary: str, start: date) -> FeedItem:
    title = clean_text(summary, MAX_TITLE_LENGTH)
    if not isinstance(start, datetime):
        return FeedItem(title, datetime.combine(start, time(), UTC), is_all_day=True)
    if start.tzinfo is None:
        raise ValueError(f"DTSTART of {title!r} has no known time zone")
    return FeedItem(title, start.astimezone(UTC))
