"""A public bot's profile and decisions, for the public schemas to dump."""

from typing import Any

from tickwell.bots.models import Bot
from tickwell.config import get_settings
from tickwell.decisions.models import Decision
from tickwell.decisions.views import describe_decision_detail
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.hosts.leases import is_paused
from tickwell.ledger.queries import get_current_ledger
from tickwell.results.positions import get_exposure
from tickwell.results.stats import get_stats


def describe_profile(bot: Bot) -> dict[str, Any]:
    ledger = get_current_ledger(bot.id)
    return {
        **vars(bot.settings),
        "id": bot.id,
        "version": bot.version,
        "state": bot.state,
        "is_paused": is_paused(bot),
        "is_testnet": ledger is not None and ledger.network != "mainnet",
        "share_url": f"{get_settings().web_app_url.rstrip('/')}/arena/{bot.id}",
        "stats": get_stats(bot, ledger),
        "positions": get_exposure(bot).positions,
    }


def describe_public_decision(bot: Bot, decision_id: str) -> dict[str, Any]:
    decision = db.session.get(Decision, decision_id)
    if decision is None or decision.bot_id != bot.id or decision.dry_run:
        raise ApiError.for_missing("decision")
    return describe_decision_detail(decision)
