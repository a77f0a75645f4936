import pytest

from tests.support.bots import MINIMAL_BOT
from tickwell.bots import service
from tickwell.extensions import db


def patch_draft(client, values, base_values=None, bot=None):
    body = {"values": values, "baseValues": base_values or {}, "baseVersion": bot and bot.version}
    return client.patch(f"/drafts/{bot.id if bot else 'new'}", json=body)


def save_bot(bot, **changes):
    service.update_bot(bot, bot.version, changes)
    db.session.commit()


def test_draft_keeps_invalid_values_as_typed(client):
    values = {"prompt": " short 📈\n", "sizingValue": "1,0,0", "providerKeyId": None}
    patch_draft(client, values)
    assert client.get("/drafts/new").json["values"] == values


def test_edits_to_different_fields_merge(client):
    patch_draft(client, {"name": "Phone"})
    draft = patch_draft(client, {"prompt": "Computer"}).json
    assert (draft["values"], draft["conflicts"]) == ({"name": "Phone", "prompt": "Computer"}, [])


def test_conflict_reports_both_values_and_keeps_the_stored_one(client):
    patch_draft(client, {"prompt": "Phone"})
    draft = patch_draft(client, {"prompt": "Computer"}).json
    assert draft["values"] == {"prompt": "Phone"}
    assert draft["conflicts"] == [
        {"fieldName": "prompt", "storedValue": "Phone", "submittedValue": "Computer"}
    ]


def test_repeated_request_is_not_a_conflict(client):
    patch_draft(client, {"prompt": "Phone"})
    assert patch_draft(client, {"prompt": "Phone"}).json["conflicts"] == []


def test_discard_keeps_an_edit_that_the_device_has_not_seen(client):
    patch_draft(client, {"name": "Seen", "prompt": "Unseen"})
    assert patch_draft(client, {}, {"name": "Seen"}).json["values"] == {"prompt": "Unseen"}


@pytest.mark.parametrize(
    "values",
    [
        {"state": "running"},
        {"prompt": "x" * 32_001},
        {"name": "x" * 1001},
        {"name": "\ud83d"},
        {"maxLeverage": float("nan")},
        {"symbols": [[["BTC"]]]},
    ],
)
def test_unstorable_draft_is_refused(client, values):
    assert patch_draft(client, values).status_code == 422


def test_draft_on_a_stale_version_is_refused(client, create_bot):
    bot = create_bot()
    save_bot(bot, name="Renamed")
    response = client.patch(f"/drafts/{bot.id}", json={"values": {}, "baseVersion": 1})
    assert (response.status_code, response.json["code"]) == (409, "version_conflict")


def test_new_bot_draft_is_private(client, other_client):
    patch_draft(client, {"prompt": "Secret"})
    assert other_client.get("/drafts/new").json["values"] == {}


def test_draft_of_another_users_bot_is_missing(other_client, create_bot):
    assert other_client.get(f"/drafts/{create_bot().id}").status_code == 404


def test_edit_is_published_to_its_owner(client, user, published_changes):
    patch_draft(client, {"name": "Phone"})
    assert published_changes == [(f"user:{user.id}", "draft", "new")]


def test_creating_a_bot_clears_its_draft(client):
    revision = patch_draft(client, {"name": "Phone"}).json["revision"]
    bot = client.post("/bots", json=MINIMAL_BOT | {"draftRevision": revision}).json
    draft = client.get("/drafts/new").json
    assert (draft["values"], draft["createdBotId"]) == ({}, bot["id"])


def test_save_clears_the_draft(client, create_bot):
    bot = create_bot()
    revision = patch_draft(client, {"name": "Renamed"}, bot=bot).json["revision"]
    save_bot(bot, name="Renamed", draft_revision=revision)
    assert client.get(f"/drafts/{bot.id}").json["values"] == {}


def test_save_keeps_a_draft_that_was_edited_meanwhile(client, create_bot):
    bot = create_bot()
    revision = patch_draft(client, {"name": "Renamed"}, bot=bot).json["revision"]
    patch_draft(client, {"prompt": "Later"}, bot=bot)
    save_bot(bot, name="Renamed", draft_revision=revision)
    assert client.get(f"/drafts/{bot.id}").json["values"]["prompt"] == "Later"


def test_field_saved_elsewhere_is_reported_as_outdated(client, create_bot):
    bot = create_bot()
    patch_draft(client, {"name": "Drafted", "prompt": "Drafted"}, bot=bot)
    save_bot(bot, name="Saved elsewhere")
    assert client.get(f"/drafts/{bot.id}").json["outdatedFields"] == ["name"]
