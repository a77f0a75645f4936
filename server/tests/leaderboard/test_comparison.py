import pytest

from tickwell.leaderboard import comparison
from tickwell.ledger.queries import get_current_ledger
from tickwell.market.shared_cache import Lookup


def request_comparison(client, *bots, path="/public/comparison", period="all"):
    return client.get(f"{path}?period={period}&botIds={','.join(bot.id for bot in bots)}")


def test_lines_run_from_zero_to_each_bots_roi(create_public_bot, visitor_client):
    winner = create_public_bot("Winner", realized_pnl_usd=100, transfers_usd=5_000)
    loser = create_public_bot("Loser", realized_pnl_usd=-100, starting_equity_usd=2_000)
    bots = request_comparison(visitor_client, winner, loser).json["bots"]
    ends = [(bot["points"][0]["roiPct"], bot["points"][-1]["roiPct"]) for bot in bots]
    assert ends == [(0, 10), (0, -5)]


def test_benchmark_starts_with_the_oldest_bot(create_public_bot, visitor_client):
    bots = create_public_bot("New", age_days=12), create_public_bot("Old", age_days=40)
    body = request_comparison(visitor_client, *bots).json
    assert body["benchmark"]["points"][0] == {"at": body["bots"][1]["points"][0]["at"], "roiPct": 0}


def test_benchmark_is_the_change_of_the_btc_price(create_public_bot, visitor_client, standins):
    bot = create_public_bot("Bot")
    standins.exchange.set_prices({"BTC": "100000"})
    visitor_client.get("/markets")
    ((_, base_price), *_) = comparison.list_benchmark_prices(get_current_ledger(bot.id).started_at)
    benchmark = request_comparison(visitor_client, bot).json["benchmark"]
    assert benchmark["roiPct"] == pytest.approx((100_000 / float(base_price) - 1) * 100)


def test_bots_are_compared_without_candles(create_public_bot, visitor_client, monkeypatch):
    monkeypatch.setattr(comparison, "get_candle_series", lambda *args: Lookup(None))
    body = request_comparison(visitor_client, create_public_bot("Bot")).json
    assert (len(body["bots"]), body["benchmark"]) == (1, None)


def test_owner_compares_a_private_bot_that_never_ran(create_bot, client):
    (entry,) = request_comparison(client, create_bot(), path="/comparison").json["bots"]
    assert (entry["roiPct"], entry["points"]) == (None, [])


def test_private_bot_of_another_owner_is_missing(create_bot, other_client):
    assert request_comparison(other_client, create_bot(), path="/comparison").status_code == 404


def test_one_private_bot_among_public_ones_is_missing(create_bot, visitor_client):
    bots = create_bot(is_public=True), create_bot()
    assert request_comparison(visitor_client, *bots).status_code == 404


def test_bots_are_listed_once_in_the_requested_order(create_public_bot, visitor_client):
    first, second = create_public_bot("First"), create_public_bot("Second")
    bots = request_comparison(visitor_client, second, first, second).json["bots"]
    assert [bot["name"] for bot in bots] == ["Second", "First"]


def test_fifth_bot_is_refused(create_bot, visitor_client):
    bots = [create_bot(is_public=True) for _ in range(5)]
    response = request_comparison(visitor_client, *bots)
    assert response.json["fields"] == {"botIds": "Compare 1 to 4 bots"}
