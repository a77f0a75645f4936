"""The context over HTTP, from the exchange and feed stand-ins."""

from tests.trading.context.builders import ALL_INPUT_SETTINGS, build_settings, build_view
from tickwell.market.timeframes import TIMEFRAMES
from tickwell.trading.context.rendering import render_model_input
from tickwell.trading.context.snapshot import build_snapshot


def test_every_source_arrives_fresh(app):
    settings = build_settings(timeframes=list(TIMEFRAMES), **ALL_INPUT_SETTINGS)

    user_text = render_model_input(build_snapshot(settings, build_view()), settings).user

    assert "MISSING" not in user_text
    assert "STALE" not in user_text
    assert user_text.count("<untrusted>") == 2
