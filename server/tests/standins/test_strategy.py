import json

import pytest

from dev.standins.providers.prompts import Prompt
from dev.standins.providers.strategy import write_reply
from tickwell.bots.settings import BotSettings
from tickwell.trading.context.system_text import render_system_text

LONG_POSITION = "BTC long 0.01 at 100000, 2x, since 01-10 12:00, PnL 0, stop 98000"


def choose_actions(mark_price, position="none", notice="", average=100_000, **settings):
    system_text = render_system_text(BotSettings(symbols=["BTC"], **settings))
    user_text = (
        f"Time: 2027-01-10 12:00\n\n# Your positions\n{position}\n\n"
        f"# BTC\nMark {mark_price}, 24h change 1%\n{notice}"
        f"## BTC 15m: 2 candles to 01-10 12:00\nclose {average},{average}"
    )
    prompt = Prompt("openai", "dev-key", "gpt-6-luna", system_text, user_text, {}, None, {})
    return json.loads(write_reply(prompt, trade_probability=None))["actions"]


@pytest.mark.parametrize(("price", "expected"), [(100_500, "open_long"), (99_500, "open_short")])
def test_opens_with_the_trend_when_flat(price, expected):
    assert choose_actions(price)[0]["action"] == expected


def test_opens_only_an_allowed_side():
    assert choose_actions(99_500, allow_short=False)[0]["action"] == "open_long"


def test_uses_a_limit_order_when_market_orders_are_not_allowed():
    [action] = choose_actions(100_000, allowed_order_types=["limit"])

    assert (action["order_type"], action["price"]) == ("limit", 99_970)


def test_waits_during_a_cooldown():
    assert choose_actions(100_500, notice="Cooldown: no entry until 01-10 12:10.\n") == []


def test_holds_a_position_that_has_hardly_moved():
    assert choose_actions(100_050, LONG_POSITION) == []


def test_closes_at_the_target():
    assert choose_actions(102_100, LONG_POSITION)[0]["action"] == "close"


def test_closes_a_loser_when_the_trend_turns():
    assert choose_actions(99_000, LONG_POSITION)[0]["action"] == "close"


def test_moves_the_stop_to_the_entry_before_the_target():
    replies = [choose_actions(price, LONG_POSITION) for price in range(100_100, 102_000, 100)]

    first_action = next(actions[0] for actions in replies if actions)
    assert (first_action["action"], first_action["price"]) == ("move_stop", 100_030)
