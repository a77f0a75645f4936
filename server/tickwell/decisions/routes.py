from typing import Any

from tickwell.accounts.authentication import get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.bots.service import get_owned_bot
from tickwell.decisions import queries, views
from tickwell.decisions.schemas import DecisionDetailSchema, DecisionQuerySchema, DecisionSchema
from tickwell.paging import Page

blueprint = Blueprint("decisions", __name__)


@blueprint.route("/bots/<bot_id>/decisions")
@require_sign_in
@blueprint.arguments(DecisionQuerySchema, location="query")
@blueprint.response(200, create_list_schema(DecisionSchema))
def list_decisions(query: dict[str, Any], bot_id: str) -> Page:
    """List a bot's timeline: its decisions, and events such as a stop being hit."""
    bot = get_owned_bot(get_current_user(), bot_id, include_deleted=True)
    page = queries.list_decisions(bot.id, **query)
    return Page(views.describe_decisions(page.items), page.next_cursor)


@blueprint.route("/decisions/<decision_id>")
@require_sign_in
@blueprint.response(200, DecisionDetailSchema)
def get_decision(decision_id: str) -> dict[str, Any]:
    """Get a decision with what the model saw and answered."""
    decision = queries.get_owned_decision(get_current_user().id, decision_id)
    return views.describe_decision_detail(decision)
