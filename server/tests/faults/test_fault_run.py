"""A short fault run on the real processes. `npm run faults` is the long one."""

import pytest

from dev.faults.plan import Kind
from dev.faults.report import format_report
from dev.faults.run import RunOptions, run_faults


@pytest.fixture(scope="module")
def report(tmp_path_factory):
    options = RunOptions(
        log_directory=tmp_path_factory.mktemp("faults"),
        # Its first round aims at steps that most cycles reach, so one round is usually enough.
        seed=197,
        bot_count=8,
        fault_count=len(Kind),
        count_per_round=dict.fromkeys(Kind, 1),
        worker_count=1,
        spread_seconds=5,
        round_seconds=120,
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
