import csv
import io
from decimal import Decimal

import pytest

from tests.support.trading import OPEN_BTC
from tickwell.database import utc_now
from tickwell.decisions.models import Decision, DecisionStatus
from tickwell.exports import service
from tickwell.extensions import db


@pytest.fixture
def bot(create_bot):
    return create_bot()


def add_decisions(bot, summaries, **columns):
    columns = {"status": DecisionStatus.COMPLETED, "at": utc_now()} | columns
    db.session.add_all(
        Decision(user_id=bot.user_id, bot_id=bot.id, summary=summary, **columns)
        for summary in summaries
    )
    db.session.commit()


def read_rows(client, path):
    return list(csv.DictReader(io.StringIO(client.get(path).data.decode("utf-8-sig"))))


def list_summaries(client, bot):
    return [row["Summary"] for row in read_rows(client, f"/bots/{bot.id}/decisions.csv")]


def test_empty_export_has_a_byte_order_mark_and_headers(client, bot):
    assert client.get(f"/bots/{bot.id}/fills.csv").data.startswith(b"\xef\xbb\xbfTime (UTC),Market")


def test_model_text_stays_text(client, bot):
    add_decisions(bot, ['=1+1, "größer" 🚀'])

    assert list_summaries(client, bot) == ['\'=1+1, "größer" 🚀']


def test_batches_hold_each_row_once_when_times_are_equal(client, bot, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    add_decisions(bot, "abcde")

    assert sorted(list_summaries(client, bot)) == list("abcde")


def test_rows_are_read_only_as_the_download_advances(bot, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    add_decisions(bot, "abcde")

    line_counts = [
        (chunk.count("\r\n"), db.session().in_transaction())
        for chunk in service.stream_decisions(bot.id)
    ]

    assert line_counts == [(1, False), (2, False), (2, False), (1, False)]


def test_dry_runs_and_other_bots_are_left_out(client, bot, create_bot):
    add_decisions(bot, ["real"])
    add_decisions(bot, ["dry run"], dry_run=True)
    add_decisions(create_bot(name="Other"), ["other bot"])

    assert list_summaries(client, bot) == ["real"]


def test_decision_names_its_actions(trader):
    trader.start(OPEN_BTC)

    (row,) = read_rows(trader.client, f"{trader.url}/decisions.csv")

    assert row["Actions"] == "open_long BTC (accepted)"


def test_losing_exit_is_a_negative_number(trader):
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "99000"})
    trader.run_tick({"action": "close", "symbol": "BTC"})

    rows = read_rows(trader.client, f"{trader.url}/fills.csv")

    results = [(row["Order role"], Decimal(row["Realized PnL (USD)"])) for row in rows]
    assert results == [("exit", Decimal("-9.95")), ("entry", 0)]


@pytest.mark.parametrize("file_name", ["decisions.csv", "fills.csv"])
def test_another_users_export_is_not_found(other_client, bot, file_name):
    assert other_client.get(f"/bots/{bot.id}/{file_name}").status_code == 404
