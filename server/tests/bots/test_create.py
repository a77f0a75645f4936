import pytest

from tests.support.bots import MINIMAL_BOT


def post_bot(client, headers=None, **changes):
    return client.post("/bots", json=MINIMAL_BOT | changes, headers=headers)


def test_new_bot_is_stopped_and_private(client):
    bot = post_bot(client).json
    assert (bot["state"], bot["isPublic"], bot["version"]) == ("stopped", False, 1)


def test_short_prompt_is_refused_at_its_field(client):
    response = post_bot(client, prompt="0123456789")
    assert response.status_code == 422
    assert response.json["fields"] == {"prompt": "Prompt must be at least 20 characters"}


@pytest.mark.parametrize(("length", "expected_status"), [(8000, 201), (8001, 422)])
def test_prompt_length_counts_code_points(client, length, expected_status):
    assert post_bot(client, prompt="📈" * length).status_code == expected_status


def test_emoji_survive_storage(client):
    bot_id = post_bot(client, name="Rocket 🚀").json["id"]
    assert client.get(f"/bots/{bot_id}").json["name"] == "Rocket 🚀"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("maxLeverage", 2.5),
        ("maxLeverage", 51),
        ("maxLeverage", True),
        ("stopLossPct", None),
        ("stopLossPct", "NaN"),
        ("sizingValue", 5),
        ("frequencyMin", 7),
        ("timeframes", ["2h"]),
        ("symbols", []),
        ("indicatorPeriods", {"rsi": [0]}),
        ("providerKeyId", "unknown"),
        ("model", "two words"),
    ],
)
def test_invalid_setting_is_refused_at_its_field(client, field_name, value):
    response = post_bot(client, **{field_name: value})
    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_one_side_must_be_allowed(client):
    assert "allowLong" in post_bot(client, allowLong=False, allowShort=False).json["fields"]


def test_selections_ignore_case_order_and_repeats(client):
    assert post_bot(client, timeframes=["4H", "5m", " 4h"]).json["timeframes"] == ["5m", "4h"]


def test_repeated_request_creates_one_bot(client):
    for _ in range(2):
        post_bot(client, headers={"Idempotency-Key": "first-attempt"})
    assert len(client.get("/bots").json["items"]) == 1


def test_bot_count_is_limited(client, override_settings):
    override_settings(max_bots_per_user=1)
    post_bot(client)
    assert post_bot(client).json["code"] == "too_many_bots"


def test_another_user_cannot_read_the_bot(other_client, create_bot):
    assert other_client.get(f"/bots/{create_bot().id}").status_code == 404


def test_copy_of_a_public_bot_is_a_private_draft_without_a_key(other_client, create_bot):
    source = create_bot(is_public=True)
    copy = other_client.post(f"/bots/{source.id}/copy").json
    assert (copy["state"], copy["isPublic"], copy["providerKeyId"]) == ("draft", False, None)
    assert (copy["prompt"], copy["copiedFromBotId"]) == (source.prompt, source.id)


def test_another_users_private_bot_cannot_be_copied(other_client, create_bot):
    assert other_client.post(f"/bots/{create_bot().id}/copy").status_code == 404


def test_bot_that_was_read_can_be_sent_back_with_a_change(client):
    bot = post_bot(client).json
    response = client.patch(f"/bots/{bot['id']}", json=bot | {"name": "Renamed"})
    assert (response.status_code, response.json["name"]) == (200, "Renamed")


def test_read_only_fields_have_no_effect(client):
    bot = post_bot(client, state="running", startingEquityUsd=1, version=7).json
    assert (bot["state"], bot["startingEquityUsd"], bot["version"]) == ("stopped", None, 1)


def test_misspelled_limit_is_refused_instead_of_taking_its_default(client):
    assert list(post_bot(client, stopLossPercent=1).json["fields"]) == ["stopLossPercent"]


def test_model_has_a_readable_name(client):
    response = post_bot(client, model="anthropic/claude-sonnet-5-6")
    assert response.json["modelName"] == "Claude Sonnet 5.6"
