import pytest

from tickwell.extensions import socketio


@pytest.fixture
def published_changes(app, monkeypatch):
    """The (room, resource, id) of each change that is published during the test."""
    changes = []

    def record_emit(event_name, payload, to):
        changes.extend((to, change["resource"], change["id"]) for change in payload["changes"])

    monkeypatch.setattr(socketio, "emit", record_emit)
    return changes
