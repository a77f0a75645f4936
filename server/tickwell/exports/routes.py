from collections.abc import Callable, Iterator

from flask import Response, stream_with_context

from tickwell.accounts.authentication import get_current_user, limit_outbound_calls, require_sign_in
from tickwell.api import Blueprint
from tickwell.bots.service import get_owned_bot
from tickwell.exports import service

blueprint = Blueprint("exports", __name__)

document_csv_response = blueprint.response(200, {"type": "string"}, content_type="text/csv")


def create_csv_response(bot_id: str, stream_rows: Callable[[str], Iterator[str]]) -> Response:
    bot = get_owned_bot(get_current_user(), bot_id, include_deleted=True)
    return Response(
        stream_with_context(stream_rows(bot.id)),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment"},
    )


@blueprint.route("/bots/<bot_id>/decisions.csv")
@require_sign_in
@limit_outbound_calls
@document_csv_response
def export_decisions(bot_id: str) -> Response:
    """Export a bot's whole timeline, without dry runs."""
    return create_csv_response(bot_id, service.stream_decisions)


@blueprint.route("/bots/<bot_id>/fills.csv")
@require_sign_in
@limit_outbound_calls
@document_csv_response
def export_fills(bot_id: str) -> Response:
    """Export a bot's fills."""
    return create_csv_response(bot_id, service.stream_fills)
