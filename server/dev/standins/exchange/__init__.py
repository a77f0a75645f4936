"""A Hyperliquid simulator. It imports nothing from `tickwell`, so it checks the real client."""
