from datetime import timedelta

import pytest
import time_machine

from tests.support.trading import OPEN_BTC
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.leaderboard.refresh import refresh_stale_rankings
from tickwell.leaderboard.tasks import delete_ineligible_rankings, refresh_rankings
from tickwell.ledger.queries import get_current_ledger

SORTS = ["roi", "pnl", "volume", "trades", "age"]


def test_acceptance_check_1_visitor_gets_an_empty_leaderboard(visitor_client):
    assert visitor_client.get("/leaderboard").json == {"items": [], "nextCursor": None}


def test_acceptance_check_1_visitor_gets_the_public_bots(create_public_bot, create_bot, list_names):
    create_public_bot("Shown")
    create_bot(name="Private")
    assert list_names() == ["Shown"]


def test_row_agrees_with_the_owners_results(create_trader, connect_exchange, list_rows):
    trader = create_trader(connect_exchange().account_address, is_public=True)
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "101000"})
    trader.run_tick({"action": "close", "symbol": "BTC"})
    refresh_rankings.delay()

    (row,), stats = list_rows(period="all"), trader.client.get(f"{trader.url}/stats").json
    names = ("roiPct", "pnlUsd", "volumeUsd")
    assert [row[name] for name in names] == pytest.approx([stats[name] for name in names])


@pytest.mark.parametrize("sort", SORTS)
def test_each_sort_has_its_own_leader(create_public_bot, list_names, sort):
    create_public_bot("roi", realized_pnl_usd=100)
    create_public_bot("pnl", realized_pnl_usd=200, starting_equity_usd=10_000)
    create_public_bot("volume", volume_usd=50_000)
    create_public_bot("trades", trade_count=9)
    create_public_bot("age", age_days=90)
    assert list_names(sort=sort)[0] == sort


def test_period_counts_from_the_equity_at_its_start(create_public_bot, list_rows):
    earlier = {"realized_pnl_usd": 250, "volume_usd": 4_000, "trade_count": 2}
    create_public_bot("Bot", earlier=earlier, realized_pnl_usd=375, volume_usd=5_000, trade_count=5)
    (row,) = list_rows(period="7d")
    assert (row["roiPct"], row["pnlUsd"], row["volumeUsd"], row["trades"]) == (10, 125, 1_000, 3)


def test_sparkline_runs_from_zero_to_the_periods_pnl(create_public_bot, list_rows):
    create_public_bot("Bot", earlier={"realized_pnl_usd": 250}, realized_pnl_usd=375)
    sparkline = list_rows(period="all")[0]["sparkline"]
    assert (sparkline[0], sparkline[30], sparkline[-1]) == (0, 250, 375)


@pytest.mark.parametrize(("deposit_usd", "expected"), [(250, False), (251, True), (-900, False)])
def test_deposits_above_a_quarter_of_the_base_are_labelled(
    create_public_bot, list_rows, deposit_usd, expected
):
    create_public_bot("Bot", transfers_usd=deposit_usd)
    assert list_rows()[0]["hasLargeDeposits"] is expected


def test_deposit_before_the_period_is_part_of_its_base(create_public_bot, list_rows):
    create_public_bot("Bot", earlier={"transfers_usd": 1_000}, realized_pnl_usd=100)
    (row,) = list_rows(period="7d")
    assert (row["roiPct"], row["hasLargeDeposits"]) == (5, False)


def test_labelled_bots_follow_losers_and_precede_bots_without_roi(create_public_bot, list_names):
    create_public_bot("Labelled", transfers_usd=9_000, realized_pnl_usd=900)
    create_public_bot("No base", earlier={"transfers_usd": -1_000})
    create_public_bot("Loser", realized_pnl_usd=-900)
    assert list_names(period="7d") == ["Loser", "Labelled", "No base"]


def test_testnet_bot_never_ranks(create_public_bot, list_names):
    create_public_bot("Bot", network="testnet", realized_pnl_usd=100)
    assert list_names() == []


def test_bot_that_moves_to_testnet_loses_its_rank(create_public_bot, list_names):
    get_current_ledger(create_public_bot("Bot").id).network = "testnet"
    db.session.commit()
    delete_ineligible_rankings.delay()
    assert list_names() == []


def test_changed_pnl_is_ranked_by_the_next_refresh(create_public_bot, list_rows):
    get_current_ledger(create_public_bot("Bot").id).unrealized_pnl_usd = 20
    db.session.commit()
    refresh_rankings.delay()
    assert list_rows()[0]["roiPct"] == 2


def test_unchanged_bot_is_not_refreshed(create_public_bot):
    create_public_bot("Bot", realized_pnl_usd=100)
    assert refresh_stale_rankings() == 0


def test_idle_bots_gain_leaves_the_period(create_public_bot, list_rows):
    create_public_bot("Bot", realized_pnl_usd=100)
    with time_machine.travel(utc_now() + timedelta(days=8)):
        refresh_stale_rankings()
    assert list_rows(period="7d")[0]["pnlUsd"] == 0


@pytest.mark.parametrize("search", ["cafe", "  TREND\u200b café ", "sonnet 5.6", "100%"])
def test_search_finds_text_as_people_type_it(create_public_bot, list_names, search):
    create_public_bot("Café Trend 100%", model="claude-sonnet-5-6")
    create_public_bot("Other 1000")
    assert list_names(search=search) == ["Café Trend 100%"]


def test_model_filter_matches_the_whole_id(create_public_bot, list_names):
    create_public_bot("Full", model="gpt-5.4")
    create_public_bot("Mini", model="gpt-5.4-mini")
    assert list_names(model="gpt-5.4") == ["Full"]


@pytest.mark.parametrize("sort", SORTS)
def test_pages_list_each_bot_once_despite_ties(create_public_bot, visitor_client, list_names, sort):
    for number in range(5):
        create_public_bot(f"Bot {number}", realized_pnl_usd=number // 3, starting_equity_usd=300)
    names, query = [], {"sort": sort, "limit": 2}
    for _ in range(3):
        page = visitor_client.get("/leaderboard", query_string=query).json
        names += [row["botName"] for row in page["items"]]
        query["cursor"] = page["nextCursor"]
    assert (names, query["cursor"]) == (list_names(sort=sort), None)


def test_new_leader_does_not_shift_the_next_page(create_public_bot, visitor_client, list_names):
    create_public_bot("First", realized_pnl_usd=20)
    create_public_bot("Second", realized_pnl_usd=10)
    cursor = visitor_client.get("/leaderboard?limit=1").json["nextCursor"]
    create_public_bot("Newcomer", realized_pnl_usd=30)
    assert list_names(cursor=cursor) == ["Second"]


def test_empty_parameters_mean_the_defaults(create_public_bot, list_rows):
    create_public_bot("Only")
    assert [row["period"] for row in list_rows(sort="", period="")] == ["30d"]


@pytest.mark.parametrize("query", ["sort=name", "period=24h", "cursor=1", "search=" + "a" * 81])
def test_bad_query_is_refused(visitor_client, query):
    assert visitor_client.get(f"/leaderboard?{query}").status_code == 422


def list_medians(client):
    rows = client.get("/leaderboard/models").json["items"]
    return [(row["model"], row["medianRoiPct"], row["botCount"]) for row in rows]


def test_models_are_ranked_by_median_roi(create_public_bot, visitor_client):
    for model, amounts in {"odd": (-10, 20, 900), "even": (-500, 30, 50, 60)}.items():
        for pnl_usd in amounts:
            create_public_bot("Bot", model=model, realized_pnl_usd=pnl_usd)
    assert list_medians(visitor_client) == [("even", 4, 4), ("odd", 2, 3)]


def test_labelled_bot_is_in_no_median(create_public_bot, visitor_client):
    create_public_bot("Bot", model="mixed", realized_pnl_usd=-10)
    for model in ("mixed", "labelled"):
        create_public_bot("Bot", model=model, realized_pnl_usd=900, transfers_usd=9_000)
    assert list_medians(visitor_client) == [("mixed", -1, 1), ("labelled", None, 0)]
