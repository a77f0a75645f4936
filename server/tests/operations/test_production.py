"""Runs the commands of docs/deployment.md, with only their ports and directories replaced."""

import json
import re
import subprocess
from dataclasses import replace

import pytest
import requests
from celery import Celery

from dev.databases import create_temporary_database
from dev.live_client import LiveSocket
from dev.ports import is_port_open, reserve_port
from dev.processes import SERVER_DIRECTORY, ManagedProcess, wait_until
from dev.settings import DEFAULTS, read_environment
from dev.stack import DevelopmentStack, StackOptions
from dev.stack_client import Owner
from tests.support.trading import OPEN_BTC, build_reply
from tickwell.worker import DEFAULT_QUEUE, PROTECTION_QUEUE

MANUAL = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()
COMMANDS = dict(re.findall(r"(?m)^# (\w+)\b.*\n(\.venv/bin/.+)$", MANUAL))
METRICS_TOKEN = "metrics-token-of-at-least-32-characters"


class ProductionStack(DevelopmentStack):
    def __init__(self, options, directory):
        super().__init__(options)
        self.directory = directory
        self.log_path = directory / "log"

    def build_command(self, name):
        command = (
            COMMANDS[name]
            .replace("127.0.0.1:8000", f"127.0.0.1:{self.options.api_port}")
            .replace("127.0.0.1:8080", f"127.0.0.1:{self.options.web_port}")
            .replace("/var/lib/tickwell", str(self.directory))
        )
        return ["sh", "-c", f"exec {command} >>{self.log_path} 2>&1"]

    def read_records(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    def _migrate_database(self):
        command = ["sh", "-c", COMMANDS["Migration"]]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment, check=True)

    def _define_processes(self, state_directory):
        (self.directory / "web").mkdir()
        (self.directory / "web/index.html").write_text("<title>Tickwell</title>")
        web_environment = {"API_URL": self.api_url}
        web_port = self.options.web_port
        names = ("API", "Worker", "Protection", "Beat")
        commands = {name.lower(): self.build_command(name) for name in names}
        return [
            ManagedProcess(
                "web", self.build_command("Web"), web_environment, lambda: is_port_open(web_port)
            ),
            *(
                replace(process, command=commands.get(process.name, process.command))
                for process in super()._define_processes(state_directory)
            ),
        ]


@pytest.fixture(scope="module")
def stack(tmp_path_factory):
    with create_temporary_database(read_environment()["DATABASE_URL"]) as database_url:
        # An empty value selects the production default in place of the development one.
        overrides = dict.fromkeys(DEFAULTS.keys() - {"REDIS_URL"}, "")
        overrides |= {"DATABASE_URL": database_url, "METRICS_TOKEN": METRICS_TOKEN}
        options = StackOptions(
            has_private_redis=True,
            has_protection_worker=True,
            web_port=reserve_port(),
            overrides=overrides,
        )
        with ProductionStack(options, tmp_path_factory.mktemp("production")) as stack:
            yield stack


@pytest.fixture(scope="module")
def owner(stack):
    owner = Owner(stack)
    owner.sign_in()
    owner.add_provider_key()
    owner.connect_exchange()
    return owner


@pytest.fixture(scope="module")
def decision(owner):
    owner.queue_actions(OPEN_BTC)
    return owner.start_bot(owner.create_bot())


def test_a_bot_opens_a_position(owner, decision):
    assert decision["status"] == "completed"
    assert len(owner.get_exchange_account()["positions"]) == 1


def test_each_queue_has_a_worker_of_its_own(stack):
    celery = Celery(broker=stack.environment["REDIS_URL"], set_as_current=False)
    wait_until(lambda: len(celery.control.ping(limit=2)) == 2)

    workers = celery.control.inspect(limit=2, timeout=30).active_queues()

    queue_names = sorted([queue["name"] for queue in queues] for queues in workers.values())
    assert queue_names == [[DEFAULT_QUEUE], [PROTECTION_QUEUE]]


def test_a_socket_receives_changes(stack, owner):
    with LiveSocket(stack.api_url, owner.api) as socket:
        bot_id = owner.create_bot(name="Second bot")

        assert wait_until(lambda: any(change["id"] == bot_id for change in socket.changes))


def test_the_web_app_is_served_with_its_policy(stack):
    response = requests.get(f"http://127.0.0.1:{stack.options.web_port}/bots", timeout=30)

    assert response.text == "<title>Tickwell</title>"
    assert stack.api_url in response.headers["Content-Security-Policy"]


def test_the_api_serves_the_tick_lag_of_the_worker(stack, decision):
    headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}

    response = requests.get(f"{stack.api_url}/metrics", headers=headers, timeout=30)

    assert re.search(r"(?m)^tickwell_tick_lag_seconds_count [1-9]", response.text)


def test_every_log_line_is_json_and_a_cycle_has_its_id(stack, decision):
    assert wait_until(
        lambda: any(record.get("cycle_id") == decision["id"] for record in stack.read_records())
    )


def test_no_process_logs_a_query_string(stack):
    response = requests.get(f"{stack.api_url}/auth/link?token=planted", timeout=30)

    log_text = stack.log_path.read_text()

    assert response.headers["X-Request-Id"] in log_text
    assert "planted" not in log_text


def test_a_worker_finishes_its_cycle_after_sigterm(stack, owner):
    bot_id = owner.create_bot(name="Slow bot", symbols=["ETH"])
    reply = {"apiKey": owner.api_key, "text": build_reply(), "delayMs": 2000}
    owner.control.call("POST", "/replies", reply)
    owner.api.call("POST", f"/bots/{bot_id}/start")
    wait_until(lambda: any(item["stage"] == "askingModel" for item in owner.list_decisions(bot_id)))

    stack.processes["worker"].restart()

    assert owner.list_decisions(bot_id)[-1]["status"] == "completed"


def test_an_owner_can_stop_a_bot_while_redis_is_down(stack, owner, decision):
    stack.processes["redis"].kill()
    try:
        health = owner.api.send("GET", "/health")
        bot = owner.api.call("POST", f"/bots/{decision['botId']}/stop")
    finally:
        stack.processes["redis"].start()

    assert (health.status_code, bot["state"]) == (503, "stopped")
