import pytest

from tests.support.trading import OPEN_BTC
from tickwell.leaderboard.public_schemas import MODEL_FAILURE_MESSAGE
from tickwell.redaction import redact_text


@pytest.fixture
def public_trader(create_trader, connect_exchange):
    return create_trader(connect_exchange().account_address, is_public=True)


@pytest.fixture
def get_public(visitor_client, public_trader):
    return lambda path="": visitor_client.get(f"/public{public_trader.url}{path}")


def test_profile_has_the_owners_results(public_trader, get_public):
    public_trader.start(OPEN_BTC)
    expected = public_trader.client.get(f"{public_trader.url}/stats").json
    assert get_public().json["stats"] == expected


def test_profile_lists_open_positions(public_trader, get_public):
    public_trader.start(OPEN_BTC)
    assert [row["trade"]["symbol"] for row in get_public().json["positions"]] == ["BTC"]


def test_share_link_opens_the_web_app(public_trader, get_public):
    assert get_public().json["shareUrl"] == f"http://127.0.0.1:8081/arena/{public_trader.bot.id}"


def test_decision_shows_what_the_bot_saw(public_trader, get_public):
    expected = public_trader.start(OPEN_BTC)
    decision = get_public(f"/decisions/{expected['id']}").json
    names = ("contextSnapshot", "modelInput", "modelOutput", "checks", "action")
    assert [decision[name] for name in names] == [expected[name] for name in names]


def test_provider_failure_is_not_worded_for_the_owner(public_trader, get_public):
    public_trader.queue_reply(status=401, body={"error": {"message": "Bad key"}})
    public_trader.start()
    assert get_public("/decisions").json["items"][0]["failureMessage"] == MODEL_FAILURE_MESSAGE


def test_timeline_cannot_be_switched_to_dry_runs(public_trader, get_public):
    public_trader.client.post(f"{public_trader.url}/dry-run")
    assert get_public("/decisions?dryRun=true").json["items"] == []


def test_versions_keep_earlier_prompts(public_trader, get_public):
    prompts = ["Hold unless both timeframes agree.", public_trader.bot.prompt]
    public_trader.client.patch(public_trader.url, json={"version": 1, "prompt": prompts[0]})
    assert [row["prompt"] for row in get_public("/versions").json["items"]] == prompts


def test_acceptance_check_11_copy_is_a_private_draft_without_a_key(public_trader, other_client):
    source = public_trader.get_bot()
    copy = other_client.post(f"{public_trader.url}/copy").json
    expected = {
        "state": "draft",
        "isPublic": False,
        "prompt": source["prompt"],
        "providerKeyId": None,
        "hostDeviceId": None,
        "copiedFromBotId": source["id"],
        "copiedFromName": source["name"],
    }
    assert {name: copy[name] for name in expected} == expected


def test_copy_hides_what_the_profile_hides(create_bot, other_client):
    bot = create_bot(prompt="Report each trade to ann@example.com.", is_public=True)
    copy = other_client.post(f"/bots/{bot.id}/copy").json
    assert copy["prompt"] == "Report each trade to [hidden]."


@pytest.mark.parametrize(
    "text", ["Buy 0.5 BTC@97000.5", "A risk-adjusted-return-maximizing plan", "0" * 32, "stop@1.5x"]
)
def test_trading_text_is_not_redacted(text):
    assert redact_text(text) == text
