"""Runs the seeded fault run and prints its report. The exit status is 1 if it failed."""

import argparse
import logging
import os
import signal
import sys
import tempfile
from pathlib import Path

from dev.faults.report import format_report
from dev.faults.run import RunOptions, logger, run_faults
from dev.processes import StackError


def parse_options() -> RunOptions:
    parser = argparse.ArgumentParser(prog="npm run faults --", description=__doc__)
    parser.add_argument("--seed", type=int, default=RunOptions.seed)
    parser.add_argument("--bot-count", type=int, default=RunOptions.bot_count)
    parser.add_argument("--fault-count", type=int, default=RunOptions.fault_count)
    parser.add_argument("--timeout-seconds", type=int, default=RunOptions.timeout_seconds)
    arguments = vars(parser.parse_args())
    if min(arguments[name] for name in ("bot_count", "fault_count", "timeout_seconds")) < 1:
        parser.error("--bot-count, --fault-count and --timeout-seconds must be at least 1")
    return RunOptions(log_directory=Path(tempfile.mkdtemp(prefix="tickwell-faults-")), **arguments)


def main() -> None:
    options = parse_options()
    # SIGTERM then stops the child processes, as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    logging.basicConfig(format="%(asctime)s %(message)s", datefmt="%X")
    logger.setLevel(logging.INFO)
    logger.info("Seed %d. The processes log to %s", options.seed, options.log_directory)
    try:
        report = run_faults(options)
    except StackError as error:
        sys.exit(str(error))
    print(format_report(report))
    print(f"Load average: {os.getloadavg()[1]:.1f} on {os.cpu_count()} cores")
    if report.fault_counts.total() < options.fault_count or report.list_missing_kinds():
        sys.exit("Too few faults took effect in time. Raise --timeout-seconds.")
    sys.exit(bool(report.list_violations()))


if __name__ == "__main__":
    main()
