"""Admits a socket to its owner's room. Clients cannot name a room."""

from typing import Any

from flask import request
from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import delete, select

from tickwell.accounts.models import SessionSocket, UserSession
from tickwell.accounts.sessions import decode_session_id, resume_session
from tickwell.errors import HTTP_ERRORS
from tickwell.extensions import db, socketio
from tickwell.live import get_user_room
from tickwell.socket_limits import consume_socket_allowance

MAX_SOCKETS_PER_USER = 20


def get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]


def handle_connect(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = decode_session_id(token) if isinstance(token, str) else None
    # One connection can carry any number of attempts, which the limit per address does not see.
    # They are counted before the database is read, so also for a session that has ended.
    if session_id and not consume_socket_allowance(f"session:{session_id}"):
        code, reason = HTTP_ERRORS[429]
        raise ConnectionRefusedError(reason, {"code": code})
    session = resume_session(token) if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError("Sign in to continue.", {"code": "signed_out"})
    db.session.add(SessionSocket(socket_id=get_socket_id(), session_id=session.id))
    db.session.commit()
    join_room(get_user_room(session.user_id))
    close_excess_sockets(session.user_id)


def close_excess_sockets(user_id: str) -> None:
    """Close the oldest: a refusal of the newest would count a killed process's rows forever."""
    socket_ids = db.session.scalars(
        select(SessionSocket.socket_id)
        .join(UserSession)
        .where(UserSession.user_id == user_id)
        .order_by(SessionSocket.created_at.desc())
    ).all()
    if excess_ids := socket_ids[MAX_SOCKETS_PER_USER:]:
        db.session.execute(delete(SessionSocket).where(SessionSocket.socket_id.in_(excess_ids)))
    db.session.commit()
    for socket_id in excess_ids:
        socketio.server.disconnect(socket_id)


def handle_disconnect(reason: str) -> None:
    db.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == get_socket_id()))
    db.session.commit()


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
