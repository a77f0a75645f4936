"""A news feed and an economic calendar with invented entries, dated from the current time."""

from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from xml.sax.saxutils import escape

from flask import Blueprint, Response, request
from werkzeug.wrappers import Response as BaseResponse

NEWS_ITEM_COUNT = 8
HEADLINES = (
    "Bitcoin funds record a third day of net inflows",
    "Ether staking queue grows to a six-month high",
    "Solana network fees rise as exchange volume picks up",
    "Dollar steadies before this week's inflation report",
    "Funding rates cool after a wave of long liquidations",
    "Stablecoin supply expands for the fifth week in a row",
    "Options traders price a quieter month for Bitcoin & Ether",
    "Treasury yields ease as traders weigh rate cuts",
    "Open interest in altcoin futures nears its quarterly peak",
    "Miners sell less as hash price recovers",
    "Equity futures drift lower in thin overnight trading",
)
RELEASES = (
    "Consumer Price Index",
    "Real Earnings",
    "Producer Price Index",
    "Employment Situation",
    "Job Openings and Labor Turnover Survey",
    "Gross Domestic Product",
    "Personal Income and Outlays",
)

blueprint = Blueprint("feeds", __name__, url_prefix="/feeds")


@blueprint.get("/news.rss")
def get_news() -> BaseResponse:
    current_hour = datetime.now(UTC).replace(minute=0, second=0, microsecond=0)
    items = "".join(
        _render_news_item(current_hour - timedelta(hours=age)) for age in range(NEWS_ITEM_COUNT)
    )
    document = (
        '<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel>'
        "<title>Sample Market News</title><link>https://news.example/</link>"
        f"<description>Invented headlines for development</description>{items}</channel></rss>"
    )
    return _respond_conditionally(document, "application/rss+xml", current_hour)


@blueprint.get("/calendar.ics")
def get_calendar() -> BaseResponse:
    today = datetime.now(UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Tickwell//Stand-in calendar//EN"]
    for day_offset in range(-2, 15):
        day = today + timedelta(days=day_offset)
        lines += [
            "BEGIN:VEVENT",
            f"UID:{day:%Y%m%d}@calendar.example",
            # The Bureau of Labor Statistics uses this zone name, which is not an IANA name.
            f"DTSTART;TZID=US-Eastern:{day:%Y%m%d}T083000",
            "DURATION:PT0M",
            f"SUMMARY:{RELEASES[day.toordinal() % len(RELEASES)]}",
            "END:VEVENT",
        ]
    return _respond_conditionally(
        "\r\n".join([*lines, "END:VCALENDAR", ""]), "text/calendar", today
    )


def _render_news_item(published_at: datetime) -> str:
    hour_index = int(published_at.timestamp()) // 3600
    link = f"https://news.example/{hour_index}"
    return (
        f"<item><title>{escape(HEADLINES[hour_index % len(HEADLINES)])}</title>"
        f"<link>{link}</link><guid>{link}</guid>"
        f"<pubDate>{format_datetime(published_at, usegmt=True)}</pubDate></item>"
    )


def _respond_conditionally(document: str, mimetype: str, modified_at: datetime) -> BaseResponse:
    response = Response(document, mimetype=mimetype)
    response.last_modified = modified_at
    response.add_etag()
    return response.make_conditional(request)
