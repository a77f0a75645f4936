"""Sample data for development, created through the product's own services."""

from .public_bots import seed_public_bots
from .sample_owner import TEST_LOGIN_EMAIL, seed_database

__all__ = ["TEST_LOGIN_EMAIL", "seed_database", "seed_public_bots"]
