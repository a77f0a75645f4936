from datetime import UTC, datetime

import feedparser
import icalendar
import pytest
import requests
import time_machine


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(datetime(2028, 5, 4, 10, 30, tzinfo=UTC), tick=False):
        yield


def fetch_feed(standins, name, headers=None):
    return requests.get(f"{standins.url}/feeds/{name}", headers=headers, timeout=5)


def test_newest_headline_is_from_the_current_hour(standins):
    feed = feedparser.parse(fetch_feed(standins, "news.rss").content)

    assert feed.entries[0].published_parsed[:4] == (2028, 5, 4, 10)


def test_calendar_has_an_event_tomorrow(standins):
    calendar = icalendar.Calendar.from_ical(fetch_feed(standins, "calendar.ics").content)

    assert "2028-05-05" in [f"{event['DTSTART'].dt:%F}" for event in calendar.events]


@pytest.mark.parametrize("name", ["news.rss", "calendar.ics"])
def test_unchanged_feed_answers_304(standins, name):
    etag = fetch_feed(standins, name).headers["ETag"]

    assert fetch_feed(standins, name, {"If-None-Match": etag}).status_code == 304
