"""Admits a socket to its owner's room. Clients cannot name a room."""

from typing import Any

from flask import request
from flask_socketio import join_room
from sqlalchemy import delete

from tickwell.accounts.models import SessionSocket
from tickwell.accounts.sessions import resume_session
from tickwell.extensions import db, socketio
from tickwell.live import get_user_room


def get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]


def handle_connect(auth: Any = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = resume_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    db.session.add(SessionSocket(socket_id=get_socket_id(), session_id=session.id))
    db.session.commit()
    join_room(get_user_room(session.user_id))
    return True


def handle_disconnect(reason: str) -> None:
    db.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == get_socket_id()))
    db.session.commit()


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
