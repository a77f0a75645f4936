from datetime import timedelta

import pytest

from tests.market.documents import RECENT_DATE, build_calendar, build_rss
from tests.support.market_source import START_TIME
from tickwell.market.feed_download import MAX_FEED_BYTES
from tickwell.market.feeds import MAX_ITEM_COUNT, FeedDigest, get_calendar, get_news

NEWS = build_rss(("Rates hold", RECENT_DATE))


@pytest.fixture(autouse=True)
def configure_feeds(server, market_source, override_settings):
    override_settings(
        news_feed_urls=(f"{server.url}/news",),
        calendar_feed_urls=(f"{server.url}/calendar",),
        contact_email="operator@tickwell.test",
    )


def list_titles(digest):
    return [item.title for item in digest.items]


def test_feed_is_downloaded_once_for_all_readers(server):
    server.queue_response(NEWS)

    assert [list_titles(get_news()) for _ in range(2)] == [["Rates hold"]] * 2
    assert len(server.requests) == 1


def test_request_names_the_operator(server):
    server.queue_response(NEWS)
    get_news()

    assert "operator@tickwell.test" in server.requests[0].headers["User-Agent"]


def test_unchanged_feed_stays_fresh(server, market_source):
    server.queue_response(NEWS, headers={"ETag": '"v1"'})
    server.queue_response(b"", status=304)
    get_news()
    market_source.clock.shift(timedelta(hours=1))

    news = get_news()

    assert server.requests[1].headers["If-None-Match"] == '"v1"'
    assert (news.status, list_titles(news)) == ("fresh", ["Rates hold"])


def test_failed_refresh_keeps_the_last_copy_and_reports_its_age(server, market_source):
    server.queue_response(NEWS)
    server.queue_disconnect()
    get_news()
    market_source.clock.shift(timedelta(hours=1))

    news = get_news()

    assert (news.status, news.fetched_at) == ("stale", START_TIME)
    assert list_titles(news) == ["Rates hold"]


@pytest.mark.parametrize(
    ("body", "status"), [(NEWS, 403), (NEWS + b" " * MAX_FEED_BYTES, 200)], ids=["403", "oversized"]
)
def test_failed_first_download_is_missing(server, body, status):
    server.queue_response(body, status)

    assert get_news() == FeedDigest("missing", None, [])


def test_news_without_a_configured_feed_is_missing(override_settings):
    override_settings(news_feed_urls=())

    assert get_news().status == "missing"


def test_one_failed_feed_of_two_is_partial(server, override_settings):
    override_settings(news_feed_urls=(f"{server.url}/first", f"{server.url}/second"))
    server.queue_response(NEWS)
    server.queue_response(b"", status=500)

    assert get_news().status == "partial"


def test_news_omits_old_future_and_repeated_headlines(server):
    server.queue_response(
        build_rss(
            ("Future", "Wed, 13 Jan 2027 14:00:00 GMT"),
            ("Second", RECENT_DATE),
            ("First", "Tue, 12 Jan 2027 09:00:00 GMT"),
            ("Second", "Tue, 12 Jan 2027 08:00:00 GMT"),
            ("Old", "Sun, 10 Jan 2027 14:00:00 GMT"),
        )
    )

    assert list_titles(get_news()) == ["First", "Second"]


def test_calendar_covers_today_and_the_coming_week(server):
    server.queue_response(
        build_calendar(
            ("Past", ":20270111T133000Z"),
            ("Holiday", ";VALUE=DATE:20270112"),
            ("Just released", ":20270112T133000Z"),
            ("Distant", ":20270120T133000Z"),
        )
    )

    assert list_titles(get_calendar()) == ["Holiday", "Just released"]


def test_major_release_displaces_minor_ones(server):
    minor_events = [(f"Survey {index}", ":20270113T150000Z") for index in range(MAX_ITEM_COUNT)]
    server.queue_response(build_calendar(*minor_events, ("FOMC statement", ":20270118T190000Z")))

    titles = list_titles(get_calendar())

    assert (len(titles), titles[-1]) == (MAX_ITEM_COUNT, "FOMC statement")
