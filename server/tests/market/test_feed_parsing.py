from datetime import UTC, datetime

import pytest

from tests.market.documents import RECENT_DATE, build_calendar, build_rss
from tickwell.market.feed_parsing import MAX_TITLE_LENGTH, FeedItem, parse_calendar, parse_news
from tickwell.market.shared_cache import FeedError


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("<![CDATA[<b>BTC</b> &amp; ETH rise]]>", "BTC & ETH rise"),
        ("Rates\n\n   hold\u202e steady", "Rates hold steady"),
        ("CPI &lt; 3% while wages &gt; 4%", "CPI < 3% while wages > 4%"),
        ("x" * 500, "x" * (MAX_TITLE_LENGTH - 1) + "…"),
    ],
)
def test_headline_is_one_line_of_plain_text(title, expected):
    assert parse_news(build_rss((title, RECENT_DATE)))[0].title == expected


def test_undated_headline_is_dropped():
    assert parse_news(build_rss(("Old story", ""))) == []


def test_atom_time_is_converted_to_utc():
    document = b"""<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Jobs</title>
        <updated>2027-01-12T08:30:00-05:00</updated></entry></feed>"""

    assert parse_news(document) == [FeedItem("Jobs", datetime(2027, 1, 12, 13, 30, tzinfo=UTC))]


@pytest.mark.parametrize("parse", [parse_news, parse_calendar])
@pytest.mark.parametrize(
    "document",
    [b"", b"<html>Access denied</html>", b'<rss version="2.0"><chan', b"BEGIN:VCALENDAR\r\nBEG"],
)
def test_broken_document_is_an_error_and_not_an_empty_feed(parse, document):
    with pytest.raises(FeedError):
        parse(document)


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        (";TZID=US-Eastern:20270113T083000", "01-13 13:30"),
        (";TZID=US-Eastern:20270713T083000", "07-13 12:30"),
        (":20270113T133000Z", "01-13 13:30"),
    ],
)
def test_event_time_is_converted_to_utc(start, expected):
    (event,) = parse_calendar(build_calendar(("CPI", start)))

    assert f"{event.at:%m-%d %H:%M}" == expected


def test_date_without_a_time_is_all_day():
    assert parse_calendar(build_calendar(("Holiday", ";VALUE=DATE:20270118")))[0].is_all_day


def test_event_without_a_time_zone_is_an_error():
    with pytest.raises(FeedError, match="time zone"):
        parse_calendar(build_calendar(("CPI", ":20270113T083000")))


def test_cancelled_event_is_dropped():
    assert parse_calendar(build_calendar(("CPI", ":20270113T133000Z\r\nSTATUS:CANCELLED"))) == []
