"""Feed documents. The clock of `market_source` starts at 2027-01-12 14:32 UTC."""

RECENT_DATE = "Tue, 12 Jan 2027 14:00:00 GMT"


def build_rss(*items):
    body = "".join(
        f"<item><title>{title}</title><pubDate>{date}</pubDate></item>" for title, date in items
    )
    return f'<rss version="2.0"><channel><title>News</title>{body}</channel></rss>'.encode()


def build_calendar(*events):
    body = "".join(
        f"BEGIN:VEVENT\r\nSUMMARY:{title}\r\nDTSTART{start}\r\nEND:VEVENT\r\n"
        for title, start in events
    )
    return f"BEGIN:VCALENDAR\r\nVERSION:2.0\r\n{body}END:VCALENDAR\r\n".encode()
