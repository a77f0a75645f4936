import pytest

from tickwell.bots import service
from tickwell.bots.settings import BotSettings

MINIMAL_BOT = {
    "name": "Trend Rider",
    "prompt": "Trade with the 4h trend only. When in doubt, hold.",
    "symbols": ["BTC"],
}


@pytest.fixture
def create_bot(user):
    """Store a stopped bot. Keyword arguments are BotSettings fields."""

    def create_bot(owner=user, **settings):
        return service.create_bot(owner, BotSettings(**MINIMAL_BOT | settings))

    return create_bot
