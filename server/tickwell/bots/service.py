"""Stored bots and their versions. Starting, stopping and deleting belong to `trading`."""

from dataclasses import asdict, replace
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm.interfaces import ORMOption

from tickwell.accounts.models import User
from tickwell.bots import drafts
from tickwell.bots.models import NEW_BOT_DRAFT_KEY, Bot, BotState, BotVersion, Draft
from tickwell.bots.schemas import BotSettingsSchema
from tickwell.bots.settings import BotSettings, find_changed_settings
from tickwell.bots.validation import resolve_symbols, validate_settings, validate_version
from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.live import Change, publish_after_commit
from tickwell.paging import Page, fetch_page
from tickwell.redaction import redact_text

settings_schema = BotSettingsSchema()


def get_owned_bot(user: User, bot_id: str, *, include_deleted: bool = False) -> Bot:
    bot = db.session.get(Bot, bot_id)
    if bot is None or bot.user_id != user.id or (bot.deleted_at and not include_deleted):
        raise ApiError.for_missing("bot")
    return bot


def get_draft_bot(user: User, draft_key: str) -> Bot | None:
    return None if draft_key == NEW_BOT_DRAFT_KEY else get_owned_bot(user, draft_key)


def list_bots(user: User, *options: ORMOption) -> list[Bot]:
    query = select(Bot).where(Bot.user_id == user.id, Bot.deleted_at.is_(None)).options(*options)
    return sorted(db.session.scalars(query), key=lambda bot: bot.created_at, reverse=True)


def create_bot(
    user: User,
    settings: BotSettings,
    idempotency_key: str | None = None,
    draft_revision: int | None = None,
) -> Bot:
    validate_settings(user.id, settings)
    bot = Bot(**asdict(settings), state=BotState.STOPPED)
    return insert_bot(user, bot, idempotency_key, draft_revision)


def copy_bot(user: User, source_id: str, idempotency_key: str | None = None) -> Bot:
    """Copy an own or public bot's settings into a private draft with no key and no host."""
    source = db.session.get(Bot, source_id)
    if source is None or source.deleted_at or not (source.is_public or source.user_id == user.id):
        raise ApiError.for_missing("bot")
    settings = replace(source.settings, provider_key_id=None, is_public=False)
    if source.user_id != user.id:
        settings = replace(
            settings, name=redact_text(settings.name), prompt=redact_text(settings.prompt)
        )
    bot = Bot(
        **asdict(settings),
        state=BotState.DRAFT,
        copied_from_bot_id=source.id,
        copied_from_name=settings.name,
    )
    return insert_bot(user, bot, idempotency_key)


def insert_bot(
    user: User, bot: Bot, idempotency_key: str | None, draft_revision: int | None = None
) -> Bot:
    # Locking the user's row serializes concurrent repeats and the count check.
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update())
    if idempotency_key is not None:
        existing = db.session.scalar(
            select(Bot).where(Bot.user_id == user.id, Bot.idempotency_key == idempotency_key)
        )
        if existing is not None:
            return existing
    validate_bot_count(user)
    bot.user_id = user.id
    bot.idempotency_key = idempotency_key
    db.session.add(bot)
    db.session.flush()
    record_version(bot)
    drafts.clear_saved_draft(bot, NEW_BOT_DRAFT_KEY, draft_revision)
    db.session.commit()
    return bot


def validate_bot_count(user: User) -> None:
    max_bot_count = get_settings().max_bots_per_user
    bot_count = db.session.execute(
        select(func.count()).where(Bot.user_id == user.id, Bot.deleted_at.is_(None))
    ).scalar_one()
    if bot_count >= max_bot_count:
        raise ApiError(
            422, "too_many_bots", f"You can have up to {max_bot_count} bots. Delete one first."
        )


def update_bot(bot: Bot, base_version: int, changes: dict[str, Any]) -> set[str]:
    """Apply `changes` as a new version and return the names of the settings that changed.

    The bot's row stays locked and the caller commits, so that it can stop a running bot in the
    same transaction. `changes` is what BotUpdateSchema loads, without `version`.
    """
    changes = dict(changes)
    draft_revision = changes.pop("draft_revision", None)
    if changes.get("symbols", bot.symbols) != bot.symbols:
        changes["symbols"] = resolve_symbols(changes["symbols"], current_symbols=bot.symbols)
    db.session.refresh(bot, with_for_update=True)
    validate_version(bot, base_version)
    validate_settings(bot.user_id, replace(bot.settings, **changes))
    changed_names = find_changed_settings(bot.settings, changes)
    if bot.state == BotState.DRAFT:
        bot.state = BotState.STOPPED
    if changed_names:
        for name in changed_names:
            setattr(bot, name, changes[name])
        bot.version += 1
        bot.updated_at = utc_now()
        record_version(bot)
        # The draft's answer includes the saved settings.
        publish_after_commit(Change(bot.user_id, Draft.resource_name, bot.id, bot.id))
    drafts.clear_saved_draft(bot, bot.id, draft_revision)
    return changed_names


def record_version(bot: Bot) -> None:
    settings_json = settings_schema.dump(bot)
    db.session.add(BotVersion(bot_id=bot.id, version=bot.version, settings_json=settings_json))


def load_version_settings(version: BotVersion) -> BotSettings:
    return BotSettings(**settings_schema.load(version.settings_json))


def get_version(bot: Bot, version_number: int) -> BotVersion:
    version = db.session.scalar(
        select(BotVersion).where(BotVersion.bot_id == bot.id, BotVersion.version == version_number)
    )
    if version is None:
        raise ApiError.for_missing("version")
    return version


def list_versions(bot: Bot, cursor: str | None, limit: int) -> Page:
    query = select(BotVersion).where(BotVersion.bot_id == bot.id)
    page = fetch_page(query, BotVersion.created_at, cursor, limit)
    return Page([describe_version(row) for row in page.items], page.next_cursor)


def describe_version(version: BotVersion) -> dict[str, Any]:
    settings = asdict(load_version_settings(version))
    return {**settings, "version": version.version, "created_at": version.created_at}
