import pytest

from tests.support.trading import OPEN_BTC, RESTING_ETH

CLOSE_BTC = {"action": "close", "symbol": "BTC"}
# The entry is 0.00995 BTC at 100,000 and the exit is at 101,000, each with a 0.045% fee.
FEES_USD = (995 + 1004.95) * 0.00045
PNL_USD = 9.95 - FEES_USD


@pytest.fixture
def winning_trader(trader):
    trader.start(OPEN_BTC)
    trader.standins.exchange.set_prices({"BTC": "101000"})
    trader.run_tick(CLOSE_BTC)
    return trader


def get_json(trader, path):
    return trader.client.get(f"{trader.url}/{path}").json


def test_bot_that_never_ran_has_no_roi(trader):
    stats = get_json(trader, "stats")
    assert (stats["roiPct"], stats["pnlUsd"], stats["winRatePct"]) == (None, 0, None)


def test_stats_derive_from_the_fills(winning_trader):
    stats = get_json(winning_trader, "stats")
    expected = {
        "pnlUsd": PNL_USD,
        "roiPct": PNL_USD / 100,
        "feesUsd": FEES_USD,
        "volumeUsd": 1999.95,
        "tradeCount": 1,
        "winRatePct": 100,
    }
    assert {name: stats[name] for name in expected} == pytest.approx(expected, abs=1e-5)


def test_model_cost_is_the_sum_over_decisions(winning_trader):
    expected = sum(decision["costUsd"] for decision in winning_trader.list_decisions())
    assert get_json(winning_trader, "stats")["modelCostUsd"] == pytest.approx(expected)


def test_closed_trade_links_to_both_decisions(winning_trader):
    (trade,) = get_json(winning_trader, "trades")["items"]
    decision_ids = [decision["id"] for decision in winning_trader.list_decisions()]
    assert [trade["closingDecisionId"], trade["openingDecisionId"]] == decision_ids


def test_trade_counts_for_the_version_that_opened_it(trader):
    trader.start(OPEN_BTC)
    trader.client.patch(trader.url, json={"version": 1, "name": "Renamed"})
    trader.run_tick(CLOSE_BTC)
    results = get_json(trader, "version-results")["items"]
    counts = [(row["version"], row["decisionCount"], row["tradeCount"]) for row in results]
    assert counts == [(2, 1, 0), (1, 1, 1)]


def test_open_position_shows_its_confirmed_stop(trader):
    trader.start(OPEN_BTC)
    (position,) = get_json(trader, "positions")["positions"]
    assert (position["isStopConfirmed"], position["trade"]["stopPrice"]) == (True, 98_000)


def test_resting_entry_counts_as_exposure(trader):
    trader.start(RESTING_ETH)
    exposure = get_json(trader, "positions")
    assert exposure["exposureUsd"] == pytest.approx(exposure["positions"][0]["restingSize"] * 1_900)


def test_overview_sums_the_day_of_every_bot(winning_trader, create_trader):
    create_trader()
    overview = winning_trader.client.get("/overview").json
    assert [bot["todayPnlUsd"] for bot in overview["bots"]] == pytest.approx([0, PNL_USD], abs=1e-5)
    assert overview["accountEquityUsd"] == pytest.approx(10_000 + PNL_USD)


def test_overview_leaves_out_dry_runs(trader):
    decision = trader.start()
    trader.client.post(f"{trader.url}/dry-run")
    assert trader.client.get("/overview").json["bots"][0]["lastDecision"]["id"] == decision["id"]


def test_overview_chart_ends_at_the_sum_of_every_bot(winning_trader, create_trader):
    create_trader()
    points = winning_trader.client.get("/overview/history").json["points"]
    assert points[-1]["pnlUsd"] == pytest.approx(PNL_USD, abs=1e-5)


def test_sparkline_ends_at_the_current_pnl(winning_trader):
    [bot] = winning_trader.client.get("/overview/history").json["bots"]
    assert winning_trader.url == f"/bots/{bot['botId']}"
    assert bot["sparkline"][-1] == pytest.approx(PNL_USD, abs=1e-5)
