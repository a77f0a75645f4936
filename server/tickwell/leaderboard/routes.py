from typing import Any

from tickwell.accounts.authentication import get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.bots.service import list_versions
from tickwell.decisions.queries import list_decisions
from tickwell.decisions.views import describe_decisions
from tickwell.leaderboard import profiles, public_schemas, rankings, schemas
from tickwell.leaderboard.comparison import compare_bots
from tickwell.leaderboard.visibility import get_public_bot, list_visible_bots
from tickwell.ledger.queries import get_current_ledger
from tickwell.paging import Page, PageQuerySchema
from tickwell.results.equity import EquityChart, get_equity_chart
from tickwell.results.periods import Period
from tickwell.results.positions import list_closed_trades

blueprint = Blueprint("leaderboard", __name__)


@blueprint.route("/leaderboard")
@blueprint.arguments(schemas.LeaderboardQuerySchema, location="query")
@blueprint.response(200, create_list_schema(schemas.LeaderboardRowSchema))
def list_rankings(query: dict[str, Any]) -> Page:
    """Rank the public bots that trade on real accounts."""
    return rankings.list_rankings(**query)


@blueprint.route("/leaderboard/models")
@blueprint.arguments(schemas.RankedPeriodQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(schemas.ModelRankingSchema))
def list_model_rankings(period: Period) -> Page:
    """Rank models by the median ROI of their public bots."""
    return Page(rankings.list_model_rankings(period))


@blueprint.route("/public/bots/<bot_id>")
@blueprint.response(200, public_schemas.PublicProfileSchema)
def get_profile(bot_id: str) -> dict[str, Any]:
    """Get a public bot's settings, results and positions."""
    return profiles.describe_profile(get_public_bot(bot_id))


@blueprint.route("/public/bots/<bot_id>/versions")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(public_schemas.PublicVersionSchema))
def list_public_versions(bot_id: str, cursor: str | None, limit: int) -> Page:
    """List a public bot's saved settings."""
    return list_versions(get_public_bot(bot_id), cursor, limit)


@blueprint.route("/public/bots/<bot_id>/equity")
@blueprint.arguments(schemas.PeriodQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, public_schemas.PublicEquityChartSchema)
def get_public_equity_chart(bot_id: str, period: Period) -> EquityChart:
    """Get a public bot's equity chart and its PnL over one period."""
    return get_equity_chart(get_current_ledger(get_public_bot(bot_id).id), period)


@blueprint.route("/public/bots/<bot_id>/trades")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(public_schemas.PublicTradeSchema))
def list_public_trades(bot_id: str, cursor: str | None, limit: int) -> Page:
    """List a public bot's closed trades."""
    return list_closed_trades(get_current_ledger(get_public_bot(bot_id).id), cursor, limit)


@blueprint.route("/public/bots/<bot_id>/decisions")
@blueprint.arguments(schemas.PublicDecisionQuerySchema, location="query")
@blueprint.response(200, create_list_schema(public_schemas.PublicDecisionSchema))
def list_public_decisions(query: dict[str, Any], bot_id: str) -> Page:
    """List a public bot's timeline, which has no dry runs."""
    page = list_decisions(get_public_bot(bot_id).id, **query)
    return Page(describe_decisions(page.items), page.next_cursor)


@blueprint.route("/public/bots/<bot_id>/decisions/<decision_id>")
@blueprint.response(200, public_schemas.PublicDecisionDetailSchema)
def get_public_decision(bot_id: str, decision_id: str) -> dict[str, Any]:
    """Get a public bot's decision with what the model saw and answered."""
    return profiles.describe_public_decision(get_public_bot(bot_id), decision_id)


@blueprint.route("/public/comparison")
@blueprint.arguments(schemas.ComparisonQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ComparisonSchema)
def compare_public_bots(bot_ids: list[str], period: Period) -> dict[str, Any]:
    """Compare public bots with each other and with holding BTC."""
    return compare_bots(list_visible_bots(bot_ids), period)


@blueprint.route("/comparison")
@require_sign_in
@blueprint.arguments(schemas.ComparisonQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ComparisonSchema)
def compare_visible_bots(bot_ids: list[str], period: Period) -> dict[str, Any]:
    """Compare own and public bots with each other and with holding BTC."""
    return compare_bots(list_visible_bots(bot_ids, get_current_user()), period)
