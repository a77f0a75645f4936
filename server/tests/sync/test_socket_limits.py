"""Sockets on the real API. Each test forwards a client address of its own, as a proxy would."""

import json
from contextlib import ExitStack
from itertools import count

import pytest
import websocket
from socketio import Manager

from dev.stack_client import Owner
from tickwell.accounts.sockets import MAX_SOCKETS_PER_USER
from tickwell.extensions import socketio
from tickwell.socket_limits import list_unauthenticated_connections

ALLOWED_COUNT = MAX_SOCKETS_PER_USER + 2
TIMEOUT_SECONDS = 60
# The prefixes of Engine.IO and Socket.IO packets.
CLOSE, PING, PONG = "1", "2", "3"
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"

client_addresses = (f"127.1.0.{number}" for number in count(1))


@pytest.fixture(scope="module")
def stack_settings():
    return {"SOCKET_RATE_LIMIT": f"{ALLOWED_COUNT} per hour", "TRUSTED_PROXY_COUNT": "1"}


@pytest.fixture
def owner(stack):
    owner = Owner(stack)
    owner.sign_in()
    return owner


@pytest.fixture
def open_connection(stack):
    url = f"{stack.api_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    def open_connection(client_address=None):
        header = {"X-Forwarded-For": client_address or next(client_addresses)}
        connection = websocket.create_connection(url, TIMEOUT_SECONDS, header=header)
        connections.callback(connection.shutdown)
        connection.recv()
        return connection

    with ExitStack() as connections:
        yield open_connection


def receive_packet(connection):
    while (packet := connection.recv()) == PING:
        connection.send(PONG)
    return packet


def send_token(connection, owner):
    token = owner.api.headers["Authorization"].removeprefix("Bearer ")
    connection.send(CONNECT + json.dumps({"token": token}))
    return receive_packet(connection)


def open_sockets(open_connection, owner, socket_count):
    connections = [open_connection() for _ in range(socket_count)]
    for connection in connections:
        assert send_token(connection, owner).startswith(CONNECT)
    return connections


def use_address_allowance(open_connection):
    client_address = next(client_addresses)
    for _ in range(ALLOWED_COUNT):
        open_connection(client_address)
    return client_address


def test_handshake_over_the_limit_of_an_address_is_refused(open_connection):
    client_address = use_address_allowance(open_connection)

    with pytest.raises(websocket.WebSocketBadStatusException) as raised:
        open_connection(client_address)

    refusal = raised.value
    assert (refusal.status_code, json.loads(refusal.resp_body)["code"]) == (429, "rate_limited")


def test_another_address_has_its_own_allowance(open_connection, owner):
    use_address_allowance(open_connection)

    assert send_token(open_connection(), owner).startswith(CONNECT)


def test_attempt_over_the_limit_of_a_session_is_refused(open_connection, owner):
    open_sockets(open_connection, owner, ALLOWED_COUNT)

    packet = send_token(open_connection(), owner)

    assert json.loads(packet.removeprefix(CONNECT_ERROR))["data"] == {"code": "rate_limited"}


def test_attempts_with_an_ended_session_are_limited_too(open_connection, owner):
    owner.api.call("DELETE", "/auth/session")
    connection = open_connection()

    packets = [send_token(connection, owner) for _ in range(ALLOWED_COUNT + 1)]

    codes = [json.loads(packet.removeprefix(CONNECT_ERROR))["data"]["code"] for packet in packets]
    assert codes == ["signed_out"] * ALLOWED_COUNT + ["rate_limited"]


def test_socket_over_the_limit_of_a_user_closes_only_the_oldest(open_connection, owner):
    connections = open_sockets(open_connection, owner, MAX_SOCKETS_PER_USER + 1)

    owner.api.call("POST", "/devices", {"kind": "phone", "name": "Phone"})

    packet_types = [receive_packet(connection)[:2] for connection in connections]
    assert packet_types == [DISCONNECT] + [EVENT] * MAX_SOCKETS_PER_USER


def test_only_a_connection_without_a_session_times_out(open_connection, owner):
    (authenticated,) = open_sockets(open_connection, owner, 1)

    assert receive_packet(open_connection()) == CLOSE

    owner.api.call("POST", "/devices", {"kind": "phone", "name": "Phone"})
    assert receive_packet(authenticated).startswith(EVENT)


def test_connection_in_the_middle_of_an_attempt_has_no_session(app, monkeypatch):
    manager = Manager()
    manager.set_server(socketio.server)
    monkeypatch.setattr(socketio.server, "manager", manager)
    monkeypatch.setattr(socketio.server.eio, "sockets", {"connection": None})

    manager.pre_connect("connection", "/")

    assert list_unauthenticated_connections() == {"connection"}
