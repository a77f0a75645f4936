from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from tickwell.accounts.models import SignInLink, UserSession
from tickwell.accounts.sessions import revoke_sessions
from tickwell.database import utc_now
from tickwell.extensions import db

# An expired link is kept for a day, so that opening it says "expired" instead of "not valid".
EXPIRED_LINK_RETENTION = timedelta(days=1)


@shared_task
def purge_expired_sign_ins() -> None:
    now = utc_now()
    db.session.execute(
        delete(SignInLink).where(SignInLink.expires_at < now - EXPIRED_LINK_RETENTION)
    )
    revoke_sessions(UserSession.expires_at < now)
