"""Loopback ports for the processes that a development run, a test or a benchmark starts."""

import contextlib
import socket

LOOPBACK = "127.0.0.1"
# Below the range from which the kernel assigns ports, so no outgoing connection takes one.
RESERVABLE_PORTS = range(20_000, 28_000)

# A UDP socket on the same port number is the reservation. It lasts until this process exits.
_reservations: list[socket.socket] = []


def reserve_port() -> int:
    """Return a free TCP port that no other call returns, in this process or another."""
    for port in RESERVABLE_PORTS:
        with contextlib.suppress(OSError), contextlib.ExitStack() as cleanup:
            reservation = cleanup.enter_context(socket.socket(type=socket.SOCK_DGRAM))
            reservation.bind((LOOPBACK, port))
            socket.create_server((LOOPBACK, port)).close()
            cleanup.pop_all()
            _reservations.append(reservation)
            return port
    raise OSError(f"No port in {RESERVABLE_PORTS} is free")


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK, port)) == 0
