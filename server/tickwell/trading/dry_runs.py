"""Checks a request for a dry run and queues its variants."""

from dataclasses import replace
from typing import Any

from marshmallow import ValidationError

from tickwell.bots.models import Bot
from tickwell.bots.service import get_version, settings_schema
from tickwell.bots.settings import BotSettings
from tickwell.bots.validation import resolve_symbols, validate_settings
from tickwell.decisions.models import Decision, DecisionStage
from tickwell.decisions.queries import get_owned_decision
from tickwell.decisions.snapshots import load_snapshot
from tickwell.errors import ApiError, convert_validation_messages
from tickwell.extensions import db
from tickwell.trading.claims import set_stage
from tickwell.trading.dry_run_tasks import load_settings, prepare_dry_run

# A dry run needs no name, so that a new bot can be tried before it has one.
DRY_RUN_NAME = "Dry run"


def start_dry_run(
    user_id: str,
    bot: Bot | None,
    changes: dict[str, Any],
    variants: list[dict[str, Any]],
    replay_decision_id: str | None,
) -> list[str]:
    """Return the ids of the pending decisions, one for each variant."""
    if replay_decision_id is not None:
        check_replayable(user_id, replay_decision_id)
    base_settings = apply_changes(bot, changes)

    settings_by_decision_id = {}
    for variant in variants or [{}]:
        settings = apply_variant(base_settings, variant, bot)
        settings_json = dump_checked_settings(user_id, settings)
        has_saved_prompt = bot is not None and settings.prompt == bot.prompt
        decision = Decision(
            user_id=user_id,
            bot_id=bot.id if bot else None,
            bot_version=variant.get("version", bot.version if bot and has_saved_prompt else None),
            dry_run=True,
            model=settings.model,
            replayed_decision_id=replay_decision_id,
        )
        set_stage(decision, DecisionStage.QUEUED)
        db.session.add(decision)
        db.session.flush()
        settings_by_decision_id[decision.id] = settings_json
    db.session.commit()

    prepare_dry_run.delay(settings_by_decision_id)
    return list(settings_by_decision_id)


def apply_changes(bot: Bot | None, changes: dict[str, Any]) -> BotSettings:
    """Return the saved or default settings with the editor's unsaved changes."""
    saved = bot.settings if bot else BotSettings()
    settings = replace(saved, **changes)
    if settings.symbols == saved.symbols:
        return settings
    return replace(settings, symbols=resolve_symbols(settings.symbols, saved.symbols))


def check_replayable(user_id: str, decision_id: str) -> None:
    if load_snapshot(get_owned_decision(user_id, decision_id).id).context_snapshot is None:
        raise ApiError.for_field("replayDecisionId", "No model saw the market for this entry.")


def apply_variant(settings: BotSettings, variant: dict[str, Any], bot: Bot | None) -> BotSettings:
    changes = dict(variant)
    if "version" in changes:
        if bot is None:
            raise ApiError.for_field("variants", "Save this bot before you compare its versions.")
        changes["prompt"] = get_version(bot, changes.pop("version")).settings_json["prompt"]
    if changes.get("model", settings.model) != settings.model:
        # Another model may not accept the effort that was chosen for the bot's own.
        changes.setdefault("reasoning_effort", None)
    return replace(settings, **changes)


def dump_checked_settings(user_id: str, settings: BotSettings) -> dict[str, Any]:
    """Return the settings as task arguments, after the checks that a Save would make."""
    settings_json = settings_schema.dump(replace(settings, name=DRY_RUN_NAME))
    try:
        validate_settings(user_id, load_settings(settings_json))
    except ValidationError as error:
        raise convert_validation_messages(error.normalized_messages()) from None
    if settings.provider_key_id is None:
        raise ApiError.for_field("providerKeyId", "Choose an AI key for the dry run")
    if settings.model is None:
        raise ApiError.for_field("model", "Choose a model for the dry run")
    return settings_json
