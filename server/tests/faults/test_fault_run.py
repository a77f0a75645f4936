"""A short fault run on the real processes. `npm run faults` is the long one."""

import pytest

from dev.faults.plan import Kind
from dev.faults.report import format_report
from dev.faults.run import RunOptions, run_faults

COUNT_PER_ROUND = {
    **dict.fromkeys(Kind, 1),
    Kind.TIMEOUT: 3,
    Kind.LOST_REQUEST: 3,
    Kind.LOST_RESPONSE: 6,
    Kind.PARTIAL_FILL: 4,
}


@pytest.fixture(scope="module")
def report(tmp_path_factory):
    options = RunOptions(
        log_directory=tmp_path_factory.mktemp("faults"),
        # Its first round aims at steps that most cycles reach, so one round is usually enough.
        seed=10,
        bot_count=8,
        fault_count=len(Kind),
        count_per_round=COUNT_PER_ROUND,
        worker_count=1,
        round_seconds=20,
        advances_final_schedule=True,
    )
    report = run_faults(options)
    print(f"Logs are in {options.log_directory}\n{format_report(report)}")
    return report


def test_every_kind_of_fault_takes_effect(report):
    assert report.list_missing_kinds() == []


def test_no_order_is_duplicated_or_over_a_limit(report):
    assert report.order_violations == []


def test_every_position_has_a_stop_within_15_seconds_of_recovery(report):
    assert report.stop_violations == []


def test_no_fill_is_lost_or_doubled(report):
    assert report.fill_count > 0
    assert report.fill_violations == []


def test_every_running_bot_decides_again(report):
    assert report.liveness_violations == []
