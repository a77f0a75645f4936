import socket
import subprocess
import sys

from dev.ports import LOOPBACK, reserve_port
from dev.processes import SERVER_DIRECTORY


def test_reserved_port_accepts_a_server():
    port = reserve_port()
    with socket.create_server((LOOPBACK, port)) as server:
        assert server.getsockname() == (LOOPBACK, port)


def test_another_process_gets_another_port():
    port = reserve_port()
    command = [sys.executable, "-c", "from dev.ports import reserve_port; print(reserve_port())"]
    assert int(subprocess.check_output(command, cwd=SERVER_DIRECTORY)) != port
