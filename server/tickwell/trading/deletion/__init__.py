"""Deleting an account, and purging data whose retention has ended."""
