"""Which bots other people can read. Nothing here is cached, so a change applies at once."""

from sqlalchemy import and_, or_, select

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.errors import ApiError
from tickwell.extensions import db

IS_PUBLIC_BOT = and_(Bot.is_public, Bot.deleted_at.is_(None))


def get_visible_bot(bot_id: str, viewer: User | None = None) -> Bot:
    """Return a public bot, or one of `viewer`. A private bot and a missing one answer alike."""
    condition = IS_PUBLIC_BOT
    if viewer is not None:
        condition = or_(condition, and_(Bot.user_id == viewer.id, Bot.deleted_at.is_(None)))
    bot = db.session.scalar(select(Bot).where(Bot.id == bot_id, condition))
    if bot is None:
        raise ApiError(404, "not_found", "This bot is private or no longer exists.")
    return bot
