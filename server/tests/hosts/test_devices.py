import pytest

from tickwell.accounts.sessions import create_session_token


def list_devices(client):
    return client.get("/devices").json["items"]


@pytest.fixture
def phone_id(register_device):
    return register_device("phone", "Pixel")


def test_repeated_registration_adds_one_device(client, register_device):
    assert register_device("phone", "Pixel") == register_device("phone", "Pixel")


def test_name_is_cleaned(client, phone_id):
    response = client.patch(f"/devices/{phone_id}", json={"name": "  Work \n phone "})

    assert response.json["name"] == "Work phone"


@pytest.mark.parametrize("name", ["", "  ", "x" * 61])
def test_invalid_name_is_refused_at_its_field(client, phone_id, name):
    assert "name" in client.patch(f"/devices/{phone_id}", json={"name": name}).json["fields"]


def test_heartbeat_does_not_undo_a_rename(client, phone_id):
    client.patch(f"/devices/{phone_id}", json={"name": "Work phone"})

    client.post(f"/devices/{phone_id}/heartbeat", json={"kind": "phone", "name": "Pixel"})

    assert list_devices(client)[0]["name"] == "Work phone"


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/heartbeat")]
)
def test_device_of_another_user_does_not_exist(other_client, phone_id, method, suffix):
    response = other_client.open(f"/devices/{phone_id}{suffix}", method=method, json={})

    assert response.status_code == 404


@pytest.mark.parametrize(("seconds", "expected"), [(89, True), (90, False)])
def test_device_is_online_until_the_silence_timeout(loop, client, phone_id, seconds, expected):
    loop.advance(seconds)

    assert list_devices(client)[0]["isOnline"] is expected


@pytest.mark.parametrize(("seconds", "expected_count"), [(30, 0), (120, 1)])
def test_heartbeat_is_published_only_after_a_silence(
    loop, client, phone_id, published_changes, seconds, expected_count
):
    loop.advance(seconds)

    client.post(f"/devices/{phone_id}/heartbeat")

    assert len(published_changes) == expected_count


def test_heartbeat_interval_is_a_setting(client, phone_id, override_settings):
    override_settings(heartbeat_interval_seconds=10)

    assert client.post(f"/devices/{phone_id}/heartbeat").json["nextHeartbeatInMs"] == 10_000


def test_backup_learns_that_it_must_stay_awake(client, register_device, phone_id):
    client.patch(f"/devices/{register_device('computer')}", json={"backupDeviceId": phone_id})

    assert client.post(f"/devices/{phone_id}/heartbeat").json["isBackup"] is True


def test_iphone_cannot_be_a_backup(client, register_device):
    body = {"backupDeviceId": register_device("phone", runsInBackground=False)}

    response = client.patch(f"/devices/{register_device('computer')}", json=body)

    assert "backupDeviceId" in response.json["fields"]


def test_removal_signs_the_device_out(client, user, phone_id):
    headers = {"Authorization": f"Bearer {create_session_token(user)}"}
    client.post(f"/devices/{phone_id}/heartbeat", headers=headers)

    client.delete(f"/devices/{phone_id}")

    assert client.get("/me", headers=headers).status_code == 401
    assert list_devices(client) == []
