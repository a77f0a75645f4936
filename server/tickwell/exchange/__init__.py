"""Hyperliquid perpetuals: value types, rounding, signing, HTTP client and rate limiter."""
