"""The exact text that a model receives: a pure function of a snapshot and settings."""

import re
from dataclasses import dataclass
from datetime import datetime

from tickwell.bots.settings import BotSettings
from tickwell.trading.context.bot_text import render_bot
from tickwell.trading.context.detail import DETAIL_LEVELS, Detail, get_character_budget
from tickwell.trading.context.feed_text import render_feeds
from tickwell.trading.context.market_text import render_markets
from tickwell.trading.context.snapshot import Json
from tickwell.trading.context.system_text import render_system_text

# Byte-pair tokenizers give about one token to a short word, to up to three digits, to a
# punctuation mark and to a character of a non-Latin script.
_TOKEN_PATTERN = re.compile(r"[A-Za-z]{1,8}|[0-9]{1,3}|\S|\n")


@dataclass(frozen=True)
class ModelInput:
    system: str
    user: str

    def estimate_token_count(self) -> int:
        """Estimate without a provider's tokenizer. One that splits every digit counts more."""
        return len(_TOKEN_PATTERN.findall(self.system)) + len(_TOKEN_PATTERN.findall(self.user))


def render_model_input(snapshot: Json, settings: BotSettings) -> ModelInput:
    """Render what settings select. They can differ from the settings that built snapshot."""
    system_text = render_system_text(settings)
    user_budget = get_character_budget(settings) - (len(system_text) - len(settings.prompt))
    for detail in DETAIL_LEVELS:
        user_text = _render_user_text(snapshot, settings, detail)
        if len(user_text) <= user_budget:
            break
    return ModelInput(system_text, user_text)


def _render_user_text(snapshot: Json, settings: BotSettings, detail: Detail) -> str:
    heading = f"Time: {datetime.fromisoformat(snapshot['takenAt']):%Y-%m-%d %H:%M}"
    if not detail.has_opens:
        heading += ". Each candle opens near the previous close."
    return "\n\n".join(
        [
            heading,
            *render_bot(snapshot, settings, detail),
            *render_markets(snapshot, settings, detail),
            *render_feeds(snapshot, settings, detail),
        ]
    )
