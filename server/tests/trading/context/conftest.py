from datetime import timedelta

import pytest

from tests.support.market_source import START_TIME
from tests.trading.context.builders import LONG_TEXT
from tickwell.market.feed_parsing import MAX_TITLE_LENGTH, FeedItem
from tickwell.market.feeds import MAX_ITEM_COUNT, FeedDigest
from tickwell.trading.context import snapshot


@pytest.fixture
def set_feeds(market_source, monkeypatch):
    """Sets the news and the calendar. Both start full, with titles of the maximum length."""

    def set_digest(digest):
        monkeypatch.setattr(snapshot, "get_news", lambda: digest)
        monkeypatch.setattr(snapshot, "get_calendar", lambda: digest)

    items = [
        FeedItem(LONG_TEXT[:MAX_TITLE_LENGTH], START_TIME + timedelta(minutes=index))
        for index in range(MAX_ITEM_COUNT)
    ]
    set_digest(FeedDigest("fresh", START_TIME, items))
    return set_digest
