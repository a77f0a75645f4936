from dataclasses import asdict, replace

import pytest
from sqlalchemy import func, select

from dev.seed.public_bots import SAMPLE_BOTS, build_settings, seed_public_bots
from tickwell.bots.schemas import BotSettingsSchema
from tickwell.extensions import db
from tickwell.ledger.models import Fill, FundingPayment

SAMPLE = replace(next(bot for bot in SAMPLE_BOTS if bot.deposit_usd), age_days=30)


def test_settings_pass_the_editors_validation():
    schema = BotSettingsSchema()
    errors = [schema.validate(schema.dump(asdict(build_settings(bot)))) for bot in SAMPLE_BOTS]
    assert errors == [{}] * len(SAMPLE_BOTS)


def test_ranked_pnl_is_the_cash_flow_of_the_fills(app, list_rows, visitor_client):
    seed_public_bots((SAMPLE,))
    (row,) = list_rows(period="all")
    trades = visitor_client.get(f"/public/bots/{row['botId']}/trades?limit=100").json["items"]
    directions = {trade["id"]: 1 if trade["side"] == "long" else -1 for trade in trades}
    cash_flow_usd = db.session.scalar(select(func.sum(FundingPayment.amount_usd))) + sum(
        -directions[fill.trade_id] * fill.size_change * fill.price - fill.fee_usd
        for fill in db.session.scalars(select(Fill))
    )
    assert row["pnlUsd"] == pytest.approx(float(cash_flow_usd), abs=0.005)


def test_second_run_adds_nothing(app, list_rows):
    for _ in range(2):
        seed_public_bots((replace(SAMPLE, age_days=3),))
    assert len(list_rows()) == 1
