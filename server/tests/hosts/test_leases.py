from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.trading import OPEN_BTC
from tickwell.database import utc_now
from tickwell.hosts.tasks import check_hosts
from tickwell.trading import acting, execution
from tickwell.trading.tasks import dispatch_due_ticks

SILENCE_SECONDS = 90


@pytest.fixture
def trader(loop, trader):
    return trader


@pytest.fixture
def phone_id(register_device):
    return register_device("phone")


@pytest.fixture
def computer_id(client, register_device, phone_id):
    computer_id = register_device("computer", "Studio PC")
    client.patch(f"/devices/{computer_id}", json={"backupDeviceId": phone_id})
    return computer_id


@pytest.fixture
def lease_token(trader, computer_id):
    """The token of a bot that has been started on the computer."""
    start_on_device(trader, computer_id)
    return claim_lease(trader, computer_id).json["leaseToken"]


def start_on_device(trader, device_id):
    return trader.client.post(f"{trader.url}/start", json={"hostDeviceId": device_id})


def claim_lease(trader, device_id):
    return trader.client.post(f"{trader.url}/lease", json={"deviceId": device_id})


def release_lease(trader, device_id):
    return trader.client.delete(f"{trader.url}/lease", json={"deviceId": device_id})


def request_cycle(trader, device_id, lease_token):
    body = {"deviceId": device_id, "leaseToken": lease_token}
    return trader.client.post(f"{trader.url}/cycles", json=body)


def move_to_server(trader):
    return trader.client.put(f"{trader.url}/host", json={"hostType": "server"})


def advance_to_next_tick(loop, trader):
    loop.advance((trader.bot.next_tick_at - utc_now()).total_seconds() + 1)


def count_decisions(trader):
    return sum(entry["event"] is None for entry in trader.list_decisions())


def test_start_on_a_computer_sets_its_backup_and_decides_at_once(trader, computer_id, phone_id):
    bot = start_on_device(trader, computer_id).json

    assert (bot["hostType"], bot["backupDeviceId"]) == ("computer", phone_id)
    assert count_decisions(trader) == 1


def test_start_on_a_silent_device_is_refused(loop, trader, computer_id):
    loop.advance(SILENCE_SECONDS)

    assert start_on_device(trader, computer_id).json["code"] == "host_offline"


def test_browser_cannot_host(trader, register_device):
    assert "hostDeviceId" in start_on_device(trader, register_device("browser")).json["fields"]


@pytest.mark.usefixtures("lease_token")
def test_server_does_not_dispatch_a_bot_that_a_device_holds(loop, trader):
    advance_to_next_tick(loop, trader)

    dispatch_due_ticks.delay()

    assert count_decisions(trader) == 1


def test_holder_that_claims_again_keeps_its_token(trader, computer_id, lease_token):
    assert claim_lease(trader, computer_id).json["leaseToken"] == lease_token


@pytest.mark.usefixtures("lease_token")
@pytest.mark.parametrize(("seconds", "expected"), [(89, 409), (90, 200)])
def test_backup_can_claim_only_after_the_silence(loop, trader, phone_id, seconds, expected):
    loop.advance(seconds)

    assert claim_lease(trader, phone_id).status_code == expected


@pytest.mark.usefixtures("lease_token")
def test_device_that_is_not_the_backup_cannot_claim(loop, trader, register_device):
    loop.advance(SILENCE_SECONDS)

    assert claim_lease(trader, register_device("phone", "Other")).status_code == 409


@pytest.mark.usefixtures("lease_token")
@pytest.mark.parametrize(("kind", "expected"), [("phone", 200), ("browser", 409)])
def test_released_lease_can_be_claimed_by_any_host(
    trader, computer_id, register_device, kind, expected
):
    release_lease(trader, computer_id)

    assert claim_lease(trader, register_device(kind, "Other")).status_code == expected


@pytest.mark.usefixtures("lease_token")
def test_heartbeat_lists_a_bot_that_the_device_holds_without_being_its_host(
    client, trader, computer_id, register_device
):
    other_id = register_device("phone", "Other")
    release_lease(trader, computer_id)
    claim_lease(trader, other_id)

    assignments = client.post(f"/devices/{other_id}/heartbeat").json["bots"]

    assert [assignment["botId"] for assignment in assignments] == [trader.bot.id]


def test_released_token_starts_no_cycle(trader, computer_id, lease_token):
    release_lease(trader, computer_id)

    assert request_cycle(trader, computer_id, lease_token).json["code"] == "lease_stale"


def test_stale_token_starts_no_cycle(loop, trader, computer_id, phone_id, lease_token):
    advance_to_next_tick(loop, trader)
    claim_lease(trader, phone_id)

    assert request_cycle(trader, computer_id, lease_token).json["code"] == "lease_stale"
    assert count_decisions(trader) == 1


def test_stale_token_releases_nothing(trader, computer_id, phone_id, lease_token):
    body = {"deviceId": computer_id, "leaseToken": lease_token - 1}

    trader.client.delete(f"{trader.url}/lease", json=body)

    assert claim_lease(trader, phone_id).status_code == 409


def test_concurrent_requests_for_one_tick_start_one_cycle(
    app, loop, create_client, user, trader, computer_id, lease_token
):
    advance_to_next_tick(loop, trader)
    url, body = f"{trader.url}/cycles", {"deviceId": computer_id, "leaseToken": lease_token}

    def post_cycle(client):
        with app.app_context():
            return client.post(url, json=body).json["decisionId"]

    with ThreadPoolExecutor(4) as pool:
        decision_ids = list(pool.map(post_cycle, [create_client(user) for _ in range(4)]))

    assert sum(decision_id is not None for decision_id in decision_ids) == 1


def test_cycle_whose_lease_goes_stale_during_the_model_call_sends_no_order(
    trader, computer_id, during_model_call
):
    trader.queue_actions(OPEN_BTC)
    during_model_call(lambda: move_to_server(trader))

    start_on_device(trader, computer_id)

    assert trader.get_account()["positions"] == []
    assert any("changed host" in "".join(entry["notes"]) for entry in trader.list_decisions())


def test_cycle_whose_lease_goes_stale_just_before_its_entry_sends_no_order(
    trader, computer_id, monkeypatch
):
    execute_plans = execution.execute_plans

    def move_then_execute(*args, **kwargs):
        move_to_server(trader)
        return execute_plans(*args, **kwargs)

    monkeypatch.setattr(execution, "execute_plans", move_then_execute)
    trader.queue_actions(OPEN_BTC)

    start_on_device(trader, computer_id)

    assert (trader.get_bot()["hostType"], trader.get_account()["positions"]) == ("server", [])


def test_cycle_whose_lease_goes_stale_while_prices_are_read_sends_no_exit(
    loop, trader, computer_id, monkeypatch
):
    trader.queue_actions(OPEN_BTC)
    start_on_device(trader, computer_id)
    lease_token = claim_lease(trader, computer_id).json["leaseToken"]
    read_market_state = acting.read_market_state

    def move_then_read(*args):
        move_to_server(trader)
        return read_market_state(*args)

    monkeypatch.setattr(acting, "read_market_state", move_then_read)
    trader.queue_actions({"action": "close", "symbol": "BTC"})
    advance_to_next_tick(loop, trader)

    request_cycle(trader, computer_id, lease_token)

    assert (trader.get_bot()["hostType"], len(trader.get_account()["positions"])) == ("server", 1)


@pytest.mark.usefixtures("lease_token")
def test_bot_that_is_moved_to_the_server_goes_on_deciding(loop, trader):
    move_to_server(trader)
    advance_to_next_tick(loop, trader)

    dispatch_due_ticks.delay()

    assert count_decisions(trader) == 2


@pytest.mark.usefixtures("lease_token")
def test_timeline_names_no_device(loop, trader, phone_id):
    loop.advance(SILENCE_SECONDS)
    claim_lease(trader, phone_id)

    entry = trader.list_decisions()[0]

    assert entry["event"] == "hostTakeover"
    assert "Studio PC" not in entry["summary"]


@pytest.mark.parametrize(("seconds", "expected"), [(89, False), (90, True)])
def test_public_profile_is_paused_while_the_host_is_silent(
    loop, trader, phone_id, seconds, expected
):
    trader.client.patch(trader.url, json={"version": 1, "isPublic": True})
    start_on_device(trader, phone_id)
    loop.advance(seconds)

    check_hosts.delay()

    assert trader.client.get(f"/public{trader.url}").json["isPaused"] is expected


def test_stopped_bot_starts_no_cycle(trader, computer_id, lease_token):
    trader.client.post(f"{trader.url}/stop")

    assert request_cycle(trader, computer_id, lease_token).json["code"] == "bot_not_running"


@pytest.mark.usefixtures("lease_token")
@pytest.mark.parametrize(("should_move", "expected"), [(False, "stopped"), (True, "running")])
def test_removing_a_host_stops_or_moves_its_bots(trader, computer_id, should_move, expected):
    trader.client.delete(f"/devices/{computer_id}?moveBotsToServer={should_move}")

    bot = trader.get_bot()

    assert (bot["state"], bot["hostType"], bot["hostDeviceId"]) == (expected, "server", None)


@pytest.mark.usefixtures("lease_token")
def test_removing_a_backup_returns_its_bots_to_the_computer(loop, trader, computer_id, phone_id):
    loop.advance(SILENCE_SECONDS)
    claim_lease(trader, phone_id)

    trader.client.delete(f"/devices/{phone_id}")

    assert trader.client.get("/leases").json["items"][0]["deviceId"] == computer_id
