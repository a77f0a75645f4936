"""Unsaved edits that follow their owner between devices. `bot` is None for a new bot."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from tickwell.accounts.models import User
from tickwell.bots.models import NEW_BOT_DRAFT_KEY, Bot, BotVersion, Draft
from tickwell.bots.validation import validate_version
from tickwell.extensions import db

FormValues = dict[str, Any]

ABSENT = object()


@dataclass(frozen=True)
class Conflict:
    field_name: str
    stored_value: Any
    submitted_value: Any


@dataclass(frozen=True)
class DraftView:
    """A draft together with the saved bot that its values overlay."""

    bot: Bot | None
    revision: int
    base_version: int | None
    values: FormValues
    outdated_fields: list[str]
    created_bot_id: str | None
    conflicts: list[Conflict]


def get_draft(user: User, bot: Bot | None) -> DraftView:
    if bot is not None:
        # The shared lock keeps a Save from committing between the reads of bot and draft.
        db.session.refresh(bot, with_for_update={"read": True})
    return build_view(load_draft(user, bot), bot, [])


def update_draft(
    user: User,
    bot: Bot | None,
    base_version: int | None,
    base_values: FormValues,
    values: FormValues,
) -> DraftView:
    # A Save locks the same row: the bot's, or the user's for a new bot.
    db.session.refresh(bot or user, with_for_update=True)
    if bot is not None:
        validate_version(bot, base_version)
    draft = load_draft(user, bot)
    draft.values, conflicts = merge_values(base_values, values, draft.values)
    draft.base_version = bot.version if bot else None
    draft.revision += 1
    db.session.add(draft)
    db.session.commit()
    return build_view(draft, bot, conflicts)


def clear_saved_draft(bot: Bot, draft_key: str, saved_revision: int | None) -> None:
    """Empty the draft that a Save was made from, unless it was edited after `saved_revision`."""
    draft = db.session.get(Draft, (bot.user_id, draft_key))
    if draft is None or draft.revision != saved_revision:
        return
    draft.values = {}
    draft.revision += 1
    if draft_key == NEW_BOT_DRAFT_KEY:
        draft.created_bot_id = bot.id


def merge_values(
    base: FormValues, submitted: FormValues, stored: FormValues
) -> tuple[FormValues, list[Conflict]]:
    """Apply the changes from `base` to `submitted` on `stored`, whose value wins a conflict."""
    merged, conflicts = dict(stored), []
    for name in sorted(base.keys() | submitted.keys()):
        base_value, value = base.get(name, ABSENT), submitted.get(name, ABSENT)
        if value == base_value:
            continue
        if stored.get(name, ABSENT) not in (base_value, value):
            conflicts.append(Conflict(name, stored.get(name), submitted.get(name)))
        elif value is ABSENT:
            merged.pop(name, None)
        else:
            merged[name] = value
    return merged, conflicts


def load_draft(user: User, bot: Bot | None) -> Draft:
    """Return the stored draft, or an empty one that is not in the session."""
    key = bot.id if bot else NEW_BOT_DRAFT_KEY
    return db.session.get(Draft, (user.id, key)) or Draft(
        user_id=user.id, key=key, bot_id=bot.id if bot else None, revision=0, values={}
    )


def find_outdated_fields(draft: Draft, bot: Bot | None) -> list[str]:
    if bot is None or not draft.values or draft.base_version == bot.version:
        return []
    base_settings, saved_settings = db.session.scalars(
        select(BotVersion.settings_json)
        .where(
            BotVersion.bot_id == bot.id, BotVersion.version.in_((draft.base_version, bot.version))
        )
        .order_by(BotVersion.version)
    )
    return [name for name in draft.values if base_settings.get(name) != saved_settings.get(name)]


def build_view(draft: Draft, bot: Bot | None, conflicts: list[Conflict]) -> DraftView:
    return DraftView(
        bot=bot,
        revision=draft.revision,
        base_version=draft.base_version,
        values=draft.values,
        outdated_fields=find_outdated_fields(draft, bot),
        created_bot_id=draft.created_bot_id,
        conflicts=conflicts,
    )
