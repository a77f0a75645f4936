"""Warns owners before their API wallet expires, and once more when it has."""

from datetime import datetime, timedelta

from sqlalchemy import select

from tickwell.credentials.models import ExchangeConnection
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification

WARNING_DAYS = (0, 1, 3, 14)


def record_expiry_warnings() -> None:
    now = utc_now()
    is_near_expiry = ExchangeConnection.api_wallet_expires_at.between(
        now - timedelta(days=1), now + timedelta(days=max(WARNING_DAYS))
    )
    for connection in db.session.scalars(select(ExchangeConnection).where(is_near_expiry)).all():
        assert connection.api_wallet_expires_at is not None
        record_expiry_warning(connection.user_id, connection.api_wallet_expires_at)
        db.session.commit()


def record_expiry_warning(user_id: str, expires_at: datetime) -> None:
    remaining = expires_at - utc_now()
    warning_days = min(days for days in WARNING_DAYS if remaining <= timedelta(days=days))
    if warning_days == 0:
        title = "API wallet expired"
        body = "Your bots cannot trade or move stops until you connect a new API wallet."
    else:
        title = "API wallet expires soon"
        body = (
            f"It expires on {expires_at:%b} {expires_at.day} at {expires_at:%H:%M} UTC. "
            "Connect a new one before then to keep your bots trading."
        )
    record_notification(
        user_id,
        NotificationEvent.API_WALLET_EXPIRING,
        title,
        body,
        deduplication_key=f"wallet-expiry:{expires_at.isoformat()}:{warning_days}",
    )
