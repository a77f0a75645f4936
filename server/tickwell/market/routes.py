from tickwell.api import Blueprint, create_list_schema
from tickwell.market.indicator_catalog import INDICATORS
from tickwell.market.prices import list_active_markets
from tickwell.market.schemas import IndicatorSchema, MarketSchema
from tickwell.paging import Page

blueprint = Blueprint("market", __name__)


@blueprint.route("/markets")
@blueprint.response(200, create_list_schema(MarketSchema))
def list_markets() -> Page:
    """List the exchange's markets, the most traded first."""
    return Page(list_active_markets())


@blueprint.route("/indicators")
@blueprint.response(200, create_list_schema(IndicatorSchema))
def list_indicators() -> Page:
    """List the indicators that a bot can use, with the defaults and bounds of their periods."""
    return Page(list(INDICATORS.values()))
