from decimal import Decimal

import pytest

from tickwell.bots.service import update_bot
from tickwell.errors import ApiError


def test_each_change_is_a_version_listed_newest_first(client, create_bot):
    bot = create_bot()
    update_bot(bot, 1, {"stop_loss_pct": Decimal("1.1")})
    versions = client.get(f"/bots/{bot.id}/versions").json["items"]
    assert [(row["version"], row["stopLossPct"]) for row in versions] == [(2, 1.1), (1, 2)]


def test_unchanged_settings_make_no_version(create_bot):
    bot = create_bot()
    update_bot(bot, 1, {"stop_loss_pct": Decimal("2.0")})
    assert bot.version == 1


def test_stale_version_is_a_conflict(create_bot):
    with pytest.raises(ApiError, match="409 version_conflict"):
        update_bot(create_bot(), 0, {"name": "Renamed"})


def test_cursor_continues_after_the_previous_page(client, create_bot):
    bot = create_bot()
    update_bot(bot, 1, {"name": "Renamed"})
    cursor = client.get(f"/bots/{bot.id}/versions?limit=1").json["nextCursor"]
    page = client.get(f"/bots/{bot.id}/versions?limit=1&cursor={cursor}").json
    assert ([row["version"] for row in page["items"]], page["nextCursor"]) == ([1], None)


def test_earlier_version_is_readable_by_number(client, create_bot):
    bot = create_bot(name="First name")
    update_bot(bot, 1, {"name": "Second name"})
    assert client.get(f"/bots/{bot.id}/versions/1").json["name"] == "First name"


def test_another_user_cannot_read_a_version(other_client, create_bot):
    assert other_client.get(f"/bots/{create_bot().id}/versions/1").status_code == 404
