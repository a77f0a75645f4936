"""Whether a bot's current run has a cycle in progress.

A cycle of an earlier run does not count: it can no longer send an order.
"""

from collections.abc import Sequence

from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import db


def has_cycle_in_progress(bot: Bot) -> bool:
    return bot.id in list_busy_bot_ids([bot])


def list_busy_bot_ids(bots: Sequence[Bot]) -> set[str]:
    query = (
        select(Decision.bot_id, Decision.run_id)
        .where(Decision.claim_expires_at > utc_now(), Decision.bot_id.in_([bot.id for bot in bots]))
        # It holds only pending decisions in this range; an index by bot holds its whole history.
        .with_hint(Decision, "FORCE INDEX (ix_decisions_claim_expires_at_bot_id_run_id)", "mysql")
    )
    busy_runs = {(row.bot_id, row.run_id) for row in db.session.execute(query)}
    return {bot.id for bot in bots if bot.run_id is not None and (bot.id, bot.run_id) in busy_runs}
