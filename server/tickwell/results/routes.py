from tickwell.accounts.authentication import get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.bots.models import Bot
from tickwell.bots.service import get_owned_bot
from tickwell.ledger.schemas import TradeSchema
from tickwell.paging import Page
from tickwell.results import equity, overview, overview_history, positions, schemas, stats
from tickwell.results.periods import Period

blueprint = Blueprint("results", __name__)


def get_readable_bot(bot_id: str) -> Bot:
    return get_owned_bot(get_current_user(), bot_id, include_deleted=True)


@blueprint.route("/overview")
@require_sign_in
@blueprint.response(200, schemas.OverviewSchema)
def get_overview() -> overview.Overview:
    """Get the account's equity and each bot's day."""
    return overview.get_overview(get_current_user())


@blueprint.route("/overview/history")
@require_sign_in
@blueprint.response(200, schemas.OverviewHistorySchema)
def get_overview_history() -> overview_history.OverviewHistory:
    """Get the past 7 days' PnL of each bot that has run, and their sum."""
    return overview_history.get_overview_history(get_current_user())


@blueprint.route("/bots/<bot_id>/stats")
@require_sign_in
@blueprint.arguments(schemas.LedgerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.StatsSchema)
def get_stats(bot_id: str, ledger_id: str | None) -> stats.Stats:
    """Get a bot's results since its first start."""
    bot = get_readable_bot(bot_id)
    return stats.get_stats(bot, stats.find_ledger(bot, ledger_id))


@blueprint.route("/bots/<bot_id>/equity")
@require_sign_in
@blueprint.arguments(schemas.EquityQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.EquityChartSchema)
def get_equity_chart(bot_id: str, ledger_id: str | None, period: Period) -> equity.EquityChart:
    """Get a bot's equity chart and its PnL over one period."""
    return equity.get_equity_chart(stats.find_ledger(get_readable_bot(bot_id), ledger_id), period)


@blueprint.route("/bots/<bot_id>/positions")
@require_sign_in
@blueprint.response(200, schemas.ExposureSchema)
def get_exposure(bot_id: str) -> positions.Exposure:
    """Get a bot's positions, resting entries and use of its limits."""
    return positions.get_exposure(get_readable_bot(bot_id))


@blueprint.route("/bots/<bot_id>/trades")
@require_sign_in
@blueprint.arguments(schemas.TradeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(TradeSchema))
def list_closed_trades(bot_id: str, ledger_id: str | None, cursor: str | None, limit: int) -> Page:
    """List a bot's closed trades."""
    ledger = stats.find_ledger(get_readable_bot(bot_id), ledger_id)
    return positions.list_closed_trades(ledger, cursor, limit)


@blueprint.route("/bots/<bot_id>/version-results")
@require_sign_in
@blueprint.response(200, create_list_schema(schemas.VersionResultSchema))
def list_version_results(bot_id: str) -> Page:
    """List each version's decisions, closed trades and their PnL."""
    return Page(stats.list_version_results(get_readable_bot(bot_id)))


@blueprint.route("/bots/<bot_id>/ledgers")
@require_sign_in
@blueprint.response(200, create_list_schema(schemas.LedgerSchema))
def list_ledgers(bot_id: str) -> Page:
    """List the accounts that a bot has traded on."""
    return Page(stats.list_ledgers(get_readable_bot(bot_id)))
