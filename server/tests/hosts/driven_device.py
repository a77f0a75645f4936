"""The real runner, in a Node process, against the real application on a controlled clock."""

import heapq
import json
import subprocess
from dataclasses import dataclass
from functools import partial
from itertools import count
from pathlib import Path

from tickwell.database import utc_now
from tickwell.hosts.tasks import check_hosts
from tickwell.trading.tasks import dispatch_due_ticks

RUNNER_SCRIPT = Path(__file__).with_name("runner_process.mjs")
# The interval of Android's service.
TICK_INTERVAL_SECONDS = 5
REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Delivery:
    """What the network does to one request. A delay of None loses the message."""

    request_delay: float | None = 0
    response_delay: float | None = 0


class EventLoop:
    """Runs callbacks in time order and moves the server's clock with them."""

    def __init__(self, traveller):
        self._traveller = traveller
        self._events = []
        self._sequence = count()
        self.now = utc_now().timestamp()

    def call_later(self, delay_seconds, callback):
        heapq.heappush(self._events, (self.now + delay_seconds, next(self._sequence), callback))

    def call_every(self, interval_seconds, callback):
        def run_and_reschedule():
            callback()
            self.call_later(interval_seconds, run_and_reschedule)

        self.call_later(0, run_and_reschedule)

    def advance(self, seconds):
        end = self.now + seconds
        while self._events and self._events[0][0] <= end:
            at, _, callback = heapq.heappop(self._events)
            self._move_to(at)
            callback()
        self._move_to(end)

    def advance_until(self, is_done, timeout_seconds=600):
        """Return the seconds that passed until `is_done()`."""
        for elapsed_seconds in range(timeout_seconds):
            if is_done():
                return elapsed_seconds
            self.advance(1)
        raise TimeoutError(f"The condition was false for timeout_seconds={timeout_seconds}")

    def start_beat(self, interval_seconds):
        self.call_every(interval_seconds, check_hosts.run)
        self.call_every(interval_seconds, dispatch_due_ticks.run)

    def _move_to(self, timestamp):
        self.now = timestamp
        self._traveller.move_to(timestamp)


class DrivenDevice:
    def __init__(self, loop, client, description):
        self._loop, self._client, self._description = loop, client, description
        self._process = None
        self._stored = None
        self.clock_skew_seconds = 0
        self.choose_delivery = Delivery
        self.is_connected = True
        self.is_ticking = True
        self.status = None
        self.notifications = []
        self.boot()
        loop.call_every(TICK_INTERVAL_SECONDS, lambda: self.is_ticking and self.call("tick"))

    @property
    def id(self):
        return self.status["deviceId"]

    @property
    def bot_ids(self):
        return self.status["botIds"]

    def boot(self):
        """Start a new runner, which knows only what the previous one stored."""
        self._process = self._process or subprocess.Popen(
            ["node", RUNNER_SCRIPT], stdin=subprocess.PIPE, stdout=subprocess.PIPE, text=True
        )
        self._send_command(type="boot", device=self._description, stored=self._stored)

    def kill(self):
        if self._process is not None:
            self._process.kill()
            self._process.communicate()
            self._process = None

    def call(self, method):
        self._send_command(type="call", method=method)

    def _send_command(self, **command):
        if self._process is None:
            return
        now_ms = (self._loop.now + self.clock_skew_seconds) * 1000
        print(json.dumps({**command, "now": now_ms}), file=self._process.stdin, flush=True)
        reply = json.loads(self._process.stdout.readline())
        assert reply["errors"] == []
        self.status, self._stored = reply["status"], reply["stored"]
        self.notifications += reply["notifications"]
        for request in reply["requests"]:
            self._transmit_request(request)

    def _transmit_request(self, request):
        delivery = self.choose_delivery() if self.is_connected else Delivery(request_delay=None)
        respond = partial(self._send_command, type="respond", id=request["id"])
        delays = (delivery.request_delay, delivery.response_delay)
        is_answered = None not in delays and sum(delays) < REQUEST_TIMEOUT_SECONDS

        def deliver_request():
            response = self._client.open(
                request["path"], method=request["method"], json=request["body"]
            )
            if is_answered:
                answer = {"status": response.status_code, "body": response.get_json(silent=True)}
                self._loop.call_later(delivery.response_delay, lambda: respond(response=answer))

        # A request can reach the server long after its sender has timed out.
        if delivery.request_delay is not None:
            self._loop.call_later(delivery.request_delay, deliver_request)
        if not is_answered:
            self._loop.call_later(REQUEST_TIMEOUT_SECONDS, lambda: respond(response=None))
