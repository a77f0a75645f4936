"""What a model sees: a stored snapshot of market and bot, and its rendering as text."""
