"""Flask extensions, bound to an application by `create_app`."""

from flask import current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from redis import Redis

from tickwell.database import Model

# Objects stay readable after a commit, so code can release its connection before an outbound call.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
socketio = SocketIO()
limiter = Limiter(key_func=get_remote_address)


def get_redis() -> Redis:
    """Return the Redis client. Its replies are bytes."""
    return current_app.extensions["redis"]
