"""Market data, indicators and feeds, fetched once and shared by all bots through Redis."""
