"""Local servers that speak the protocols of the services Tickwell calls."""

from .server import Standins, start_standins

__all__ = ["Standins", "start_standins"]
