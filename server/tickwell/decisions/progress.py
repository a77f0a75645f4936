from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import db


def has_cycle_in_progress(bot: Bot) -> bool:
    """A cycle of an earlier run does not count: it can no longer send an order."""
    query = select(Decision.id).where(
        Decision.claim_expires_at > utc_now(),
        Decision.bot_id == bot.id,
        Decision.run_id == bot.run_id,
    )
    return db.session.scalar(query.limit(1)) is not None
