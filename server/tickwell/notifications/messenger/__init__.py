"""Notifications in a Telegram chat."""
