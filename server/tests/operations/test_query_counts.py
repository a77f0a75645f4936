"""The route benchmark's calls, without its timing."""

from threading import Thread
from types import SimpleNamespace

import pytest
from werkzeug.serving import make_server

from benchmarks.support.accounts import AccountSize, create_account
from benchmarks.support.query_counter import add_query_counter
from benchmarks.support.route_calls import MEASURED_OPERATIONS, RouteCaller
from benchmarks.support.route_scenario import run_round
from dev.stack_client import Owner

SMALL_ACCOUNT = AccountSize(
    bot_count=5, decision_count=0, notification_count=2, position_count=1, simulated_days=1
)
LARGER_ACCOUNT = AccountSize(
    bot_count=15, decision_count=600, notification_count=60, position_count=3, simulated_days=1
)


@pytest.fixture
def count_queries(app, standins):
    """Return a function that maps each operation to its highest query count on a new account."""
    server = make_server("127.0.0.1", 0, add_query_counter(app))
    Thread(target=server.serve_forever, daemon=True).start()
    stack = SimpleNamespace(api_url=f"http://127.0.0.1:{server.port}", standins_url=standins.url)

    def count_queries(size):
        caller = RouteCaller(create_account(Owner(stack), size))
        run_round(caller)
        return {
            operation: max(sample.query_count for sample in samples)
            for operation, samples in caller.samples.items()
        }

    yield count_queries
    server.shutdown()


def test_no_route_runs_more_queries_for_more_rows(count_queries):
    small, larger = count_queries(SMALL_ACCOUNT), count_queries(LARGER_ACCOUNT)

    growth = {
        operation: (small[operation], larger[operation])
        for operation in MEASURED_OPERATIONS
        if larger[operation] > small[operation]
    }
    assert growth == {}
