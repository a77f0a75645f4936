from typing import Any

from tickwell.accounts.authentication import get_current_user, limit_outbound_calls, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.notifications import feed, preferences, schemas, service
from tickwell.notifications.messenger import delivery, links
from tickwell.paging import Page, PageQuerySchema

blueprint = Blueprint("notifications", __name__)


@blueprint.route("/notifications")
@require_sign_in
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_list_schema(schemas.NotificationSchema))
def list_notifications(cursor: str | None, limit: int) -> Page:
    """List every notification, including those whose channels are turned off."""
    return service.list_notifications(get_current_user().id, cursor, limit)


@blueprint.route("/notifications/unread-count")
@require_sign_in
@blueprint.response(200, schemas.UnreadCountSchema)
def count_unread() -> dict[str, int]:
    """Count the unread notifications."""
    return {"unread_count": service.count_unread(get_current_user().id)}


@blueprint.route("/notifications/read", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.ReadMarkSchema, as_kwargs=True)
@blueprint.response(204)
def mark_read(newest_id: str) -> None:
    """Mark a notification and all older ones as read."""
    service.mark_read(get_current_user().id, newest_id)


@blueprint.route("/notifications/feed")
@require_sign_in
@blueprint.arguments(schemas.FeedQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.NotificationBatchSchema)
def read_feed(cursor: str | None) -> feed.NotificationBatch:
    """Get the push notifications after a cursor. A phone receives them with its heartbeat."""
    return feed.read_notifications_after(get_current_user().id, cursor)


@blueprint.route("/notification-preferences")
@require_sign_in
@blueprint.response(200, create_list_schema(schemas.NotificationPreferenceSchema))
def list_preferences() -> Page:
    """List the channels of each event."""
    return Page(list(preferences.get_preferences(get_current_user().id).values()))


@blueprint.route("/notification-preferences", methods=["PATCH"])
@require_sign_in
@blueprint.arguments(schemas.NotificationPreferenceUpdateSchema)
@blueprint.response(204)
def update_preference(body: dict[str, Any]) -> None:
    """Turn channels of one event on or off."""
    preferences.update_preference(get_current_user().id, **body)


@blueprint.route("/messenger")
@require_sign_in
@blueprint.response(200, schemas.MessengerSchema)
def get_messenger() -> dict[str, Any]:
    """Get the state of the Telegram link."""
    return {"status": links.get_status(get_current_user())}


@blueprint.route("/messenger/code", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.response(201, schemas.MessengerCodeSchema)
def create_link_code() -> links.LinkCode:
    """Create a one-time code to send to the Telegram bot. It replaces the previous code."""
    return links.create_link_code(get_current_user().id)


@blueprint.route("/messenger/test", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.response(204)
def send_test_message() -> None:
    """Send a test message to the linked chat."""
    delivery.send_test_message(get_current_user())


@blueprint.route("/messenger", methods=["DELETE"])
@require_sign_in
@blueprint.response(204)
def unlink_messenger() -> None:
    """Unlink the chat and discard its pending messages."""
    links.unlink_chat(get_current_user())
