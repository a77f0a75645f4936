"""Decides when each account is synchronized between cycles, and runs those checks."""
