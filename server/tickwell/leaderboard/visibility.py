"""Which bots other people can read. Nothing here is cached, so a change applies at once."""

from sqlalchemy import and_, or_, select

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.errors import ApiError
from tickwell.extensions import db

IS_PUBLIC_BOT = and_(Bot.is_public, Bot.deleted_at.is_(None))


def list_visible_bots(bot_ids: list[str], viewer: User | None = None) -> list[Bot]:
    """Return public bots and those of `viewer`, each once, in the order of `bot_ids`.

    A private bot and a missing one raise the same error.
    """
    condition = IS_PUBLIC_BOT
    if viewer is not None:
        condition = or_(condition, and_(Bot.user_id == viewer.id, Bot.deleted_at.is_(None)))
    query = select(Bot).where(Bot.id.in_(bot_ids), condition)
    bots = {bot.id: bot for bot in db.session.scalars(query)}
    if bots.keys() != set(bot_ids):
        raise ApiError(404, "not_found", "This bot is private or no longer exists.")
    return [bots[bot_id] for bot_id in dict.fromkeys(bot_ids)]


def get_public_bot(bot_id: str) -> Bot:
    return list_visible_bots([bot_id])[0]
