from typing import Any

from tickwell.accounts.authentication import get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.bots import drafts, service
from tickwell.bots.draft_schemas import DraftSchema, DraftUpdateSchema
from tickwell.bots.models import Bot
from tickwell.bots.schemas import (
    BotCreateSchema,
    BotSchema,
    BotVersionSchema,
    IdempotencyHeaderSchema,
)
from tickwell.bots.settings import BotSettings
from tickwell.bots.validation import resolve_symbols
from tickwell.paging import Page, PageQuerySchema

blueprint = Blueprint("bots", __name__)


@blueprint.route("/bots")
@require_sign_in
@blueprint.response(200, create_list_schema(BotSchema))
def list_bots() -> Page:
    """List the user's bots."""
    return Page(service.list_bots(get_current_user()))


@blueprint.route("/bots", methods=["POST"])
@require_sign_in
@blueprint.arguments(BotCreateSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(201, BotSchema)
def create_bot(body: dict[str, Any], idempotency_key: str | None) -> Bot:
    """Create a bot. An omitted limit takes its Cautious value."""
    draft_revision = body.pop("draft_revision", None)
    body["symbols"] = resolve_symbols(body["symbols"])
    settings = BotSettings(**body)
    return service.create_bot(get_current_user(), settings, idempotency_key, draft_revision)


@blueprint.route("/bots/<bot_id>")
@require_sign_in
@blueprint.response(200, BotSchema)
def get_bot(bot_id: str) -> Bot:
    """Get one of the user's bots."""
    return service.get_owned_bot(get_current_user(), bot_id)


@blueprint.route("/bots/<bot_id>/copy", methods=["POST"])
@require_sign_in
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(201, BotSchema)
def copy_bot(bot_id: str, idempotency_key: str | None) -> Bot:
    """Copy an own or public bot into a private draft."""
    return service.copy_bot(get_current_user(), bot_id, idempotency_key)


@blueprint.route("/bots/<bot_id>/versions")
@require_sign_in
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(BotVersionSchema))
def list_versions(bot_id: str, cursor: str | None, limit: int) -> Page:
    """List a bot's saved settings."""
    return service.list_versions(service.get_owned_bot(get_current_user(), bot_id), cursor, limit)


@blueprint.route("/bots/<bot_id>/versions/<int(max=2147483647):version>")
@require_sign_in
@blueprint.response(200, BotVersionSchema)
def get_version(bot_id: str, version: int) -> dict[str, Any]:
    """Get the settings that one Save left."""
    bot = service.get_owned_bot(get_current_user(), bot_id)
    return service.describe_version(service.get_version(bot, version))


@blueprint.route("/drafts/<draft_key>")
@require_sign_in
@blueprint.response(200, DraftSchema)
def get_draft(draft_key: str) -> drafts.DraftView:
    """Get the unsaved edits of a bot. The key is the bot's id, or `new`."""
    user = get_current_user()
    return drafts.get_draft(user, service.get_draft_bot(user, draft_key))


@blueprint.route("/drafts/<draft_key>", methods=["PATCH"])
@require_sign_in
@blueprint.arguments(DraftUpdateSchema, as_kwargs=True)
@blueprint.response(200, DraftSchema)
def update_draft(draft_key: str, **body: Any) -> drafts.DraftView:
    """Merge edits into a draft, field by field. Empty `values` discard it."""
    user = get_current_user()
    return drafts.update_draft(user, service.get_draft_bot(user, draft_key), **body)
