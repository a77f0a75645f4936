"""Session tokens: signed references to a row that expires unless it is used."""

from datetime import timedelta

import jwt
from sqlalchemy import ColumnElement, delete, select

from tickwell.accounts.models import SessionSocket, User, UserSession
from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.extensions import db, socketio

IDLE_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(hours=1)
ALGORITHM = "HS256"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().session_secret, ALGORITHM)


def create_session_token(user: User) -> str:
    session = UserSession(user=user, expires_at=utc_now() + IDLE_LIFETIME)
    db.session.add(session)
    db.session.commit()
    return jwt.encode({"sid": session.id}, load_signing_key(), ALGORITHM)


def decode_session_id(token: str) -> str | None:
    """Return None unless `token` has a valid signature. The session may have ended."""
    try:
        claims = jwt.decode(token, load_signing_key(), [ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        return None
    return claims["sid"]


def resume_session(token: str) -> UserSession | None:
    """Return the session of `token` and extend it, or None if it is invalid, revoked or expired."""
    now = utc_now()
    session_id = decode_session_id(token)
    session = db.session.get(UserSession, session_id) if session_id else None
    if session is None or session.expires_at <= now:
        return None
    if session.expires_at < now + IDLE_LIFETIME - RENEWAL_INTERVAL:
        session.expires_at = now + IDLE_LIFETIME
        db.session.commit()
    return session


def revoke_session(session: UserSession) -> None:
    revoke_sessions(UserSession.id == session.id)


def revoke_user_sessions(user: User) -> None:
    revoke_sessions(UserSession.user_id == user.id)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    # The lock blocks the insert of a connecting socket, which would be missed below and stay open.
    db.session.execute(select(UserSession.id).where(condition).with_for_update())
    socket_ids = db.session.scalars(
        select(SessionSocket.socket_id).join(UserSession).where(condition)
    ).all()
    db.session.execute(delete(UserSession).where(condition))
    db.session.commit()
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)
