"""The news and calendar sections of the user text."""

from tickwell.bots.settings import BotSettings
from tickwell.market.feeds import CALENDAR_LOOKAHEAD, NEWS_MAX_AGE
from tickwell.trading.context.detail import Detail
from tickwell.trading.context.formatting import MISSING, format_time, quote_text
from tickwell.trading.context.snapshot import Json


def render_feeds(snapshot: Json, settings: BotSettings, detail: Detail) -> list[str]:
    sections = []
    if settings.use_news:
        news = snapshot["news"]
        news = news and news | {"items": news["items"][-detail.headline_count :]}
        title = f"Latest headlines, past {NEWS_MAX_AGE.total_seconds() / 3600:.0f} h"
        sections.append(_render_feed(title, news, detail))
    if settings.use_calendar:
        title = f"Main economic events, next {CALENDAR_LOOKAHEAD.days} days"
        sections.append(_render_feed(title, snapshot["calendar"], detail))
    return sections


def _render_feed(title: str, feed: Json | None, detail: Detail) -> str:
    if feed is None or feed["status"] == "missing":
        return f"# {title}\n{MISSING}"
    lines = [f"# {title}"]
    if feed["status"] == "stale":
        lines.append(f"STALE: last updated {format_time(feed['fetchedAt'])}.")
    if feed["status"] == "partial":
        lines.append(f"Some sources are {MISSING}.")
    if feed["items"]:
        items = [_render_item(item, detail) for item in feed["items"]]
        lines += ["<untrusted>", *items, "</untrusted>"]
    elif feed["status"] == "fresh":
        lines.append("none")
    return "\n".join(lines)


def _render_item(item: Json, detail: Detail) -> str:
    time = format_time(item["at"])
    if item["isAllDay"]:
        time = time.replace("00:00", "all day")
    return f"{time} {quote_text(item['title'], detail.title_length)}"
