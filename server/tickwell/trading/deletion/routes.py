from contextlib import suppress

from kombu.exceptions import OperationalError

from tickwell.accounts.authentication import get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.ledger.schemas import TradeSchema
from tickwell.paging import Page
from tickwell.trading.deletion import accounts, purge, tasks
from tickwell.trading.deletion.schemas import DeletedBotSchema
from tickwell.trading.schemas import DisconnectionSchema

blueprint = Blueprint("deletion", __name__)


@blueprint.route("/deleted-bots")
@require_sign_in
@blueprint.response(200, create_list_schema(DeletedBotSchema))
def list_deleted_bots() -> Page:
    """List the deleted bots whose decisions are still readable."""
    return Page(purge.list_deleted_bots(get_current_user().id))


@blueprint.route("/open-trades")
@require_sign_in
@blueprint.response(200, create_list_schema(TradeSchema))
def list_open_trades() -> Page:
    """List the positions and resting entries of all the user's bots."""
    return Page(accounts.list_open_trades(get_current_user().id))


@blueprint.route("/me", methods=["DELETE"])
@require_sign_in
@blueprint.response(200, DisconnectionSchema)
def delete_account() -> dict[str, list[str]]:
    """Stop every bot, delete all keys and end every sign-in. Positions stay open."""
    user = get_current_user()
    notes = accounts.delete_account(user)
    # If Redis is down, `purge_deleted_accounts` enqueues it later.
    with suppress(OperationalError):
        tasks.purge_account.delay(user.id)
    return {"notes": notes}
