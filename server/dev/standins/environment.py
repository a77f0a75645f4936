"""The server settings that point Tickwell at the stand-ins."""

from urllib.parse import urlsplit

from .messenger import BOT_USERNAME
from .providers.catalog import MODELS


def build_environment(standins_url: str, smtp_port: int) -> dict[str, str]:
    return {
        "EXCHANGE_URL": standins_url,
        # The simulator verifies mainnet signatures by default, because only mainnet bots rank.
        "EXCHANGE_NETWORK": "mainnet",
        **{f"{name.upper()}_URL": f"{standins_url}/providers/{name}" for name in MODELS},
        "SMTP_HOST": urlsplit(standins_url).hostname or "",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "SMTP_PASSWORD": "",
        "MAIL_SENDER": "Tickwell <sign-in@tickwell.test>",
        "TELEGRAM_URL": f"{standins_url}/telegram",
        "TELEGRAM_BOT_TOKEN": "dev-telegram-token",
        "TELEGRAM_BOT_USERNAME": BOT_USERNAME,
        "NEWS_FEED_URLS": f"{standins_url}/feeds/news.rss",
        "CALENDAR_FEED_URLS": f"{standins_url}/feeds/calendar.ics",
        "CONTACT_EMAIL": "operator@tickwell.test",
    }
