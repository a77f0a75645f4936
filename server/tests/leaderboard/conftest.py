from datetime import timedelta
from decimal import Decimal

import pytest

from tickwell.database import generate_id, utc_now
from tickwell.extensions import db
from tickwell.leaderboard.tasks import refresh_rankings
from tickwell.ledger.models import Ledger
from tickwell.ledger.valuation import record_equity_point


@pytest.fixture
def create_public_bot(create_bot):
    """Store a public bot whose ledger starts with $1,000.

    `totals` are Ledger columns as of now, and `earlier` are those of ten days ago.
    """

    def create_public_bot(name, *, age_days=20, model="gpt-6-luna", earlier=None, **totals):
        bot = create_bot(name=name, model=model, is_public=True)
        started_at = utc_now() - timedelta(days=age_days)
        ledger = Ledger(
            user_id=bot.user_id,
            bot_id=bot.id,
            account_id=generate_id(),
            address="0x" + "a" * 40,
            network="mainnet",
            started_at=started_at,
            starting_equity_usd=Decimal(1_000),
            day_started_at=started_at,
            day_start_account_equity_usd=Decimal(1_000),
        )
        db.session.add(ledger)
        db.session.commit()
        for columns, days_ago in ((earlier or {}, 10), (totals, 0)):
            for column, value in columns.items():
                setattr(ledger, column, value)
            record_equity_point(ledger, ledger.equity_usd, utc_now() - timedelta(days=days_ago))
        db.session.commit()
        refresh_rankings.delay()
        return bot

    return create_public_bot


@pytest.fixture
def list_rows(visitor_client):
    return lambda **query: visitor_client.get("/leaderboard", query_string=query).json["items"]


@pytest.fixture
def list_names(list_rows):
    return lambda **query: [row["botName"] for row in list_rows(**query)]
