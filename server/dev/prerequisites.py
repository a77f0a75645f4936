"""Checks of what the development stack needs. Each failure is one line that says what to do."""

import ipaddress
import socket

import psutil
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.ports import is_port_open
from dev.processes import StackError

# Interfaces of containers, virtual machines and VPNs, which a phone cannot reach.
VIRTUAL_INTERFACE_PREFIXES = ("docker", "br-", "bridge", "veth", "virbr", "vmnet", "tun", "utun")


def check_mysql(database_url: str) -> None:
    try:
        url = make_url(database_url).set(database="")
        create_engine(url, poolclass=NullPool).connect().close()
    except (ArgumentError, ImportError, ValueError):
        raise StackError(
            "DATABASE_URL must have the form mysql+pymysql://user:password@host:3306/name."
        ) from None
    except OperationalError as error:
        raise StackError(
            f"Start MySQL or set DATABASE_URL in .env: cannot connect to {url}: {error.orig}"
        ) from None


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=5).ping()
    except (RedisError, ValueError) as error:
        raise StackError(f"Start Redis or set REDIS_URL in .env: {error}") from None


def check_ports_free(*ports: int) -> None:
    for port in ports:
        if is_port_open(port):
            raise StackError(f"Port {port} is in use. Stop the program that listens on it.")


def find_lan_address() -> str | None:
    """Return this machine's first private IPv4 address on a physical interface."""
    for name, addresses in psutil.net_if_addrs().items():
        for address in addresses:
            if address.family == socket.AF_INET and not name.startswith(VIRTUAL_INTERFACE_PREFIXES):
                ip = ipaddress.ip_address(address.address)
                if ip.is_private and not ip.is_loopback and not ip.is_link_local:
                    return address.address
    return None
