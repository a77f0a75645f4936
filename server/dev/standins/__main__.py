"""Run the stand-ins until SIGINT or SIGTERM."""

import argparse
import os
import signal
import threading
from pathlib import Path

from . import start_standins


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.standins", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8100)
    parser.add_argument("--smtp-port", type=int, default=8125)
    parser.add_argument("--state-file", type=Path, help="keeps exchange accounts across restarts")
    parser.add_argument(
        "--weight-limit", type=int, default=os.environ.get("EXCHANGE_WEIGHT_LIMIT") or 1200
    )
    arguments = parser.parse_args()

    interrupted = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: interrupted.set())
    standins = start_standins(
        arguments.port, arguments.smtp_port, arguments.host, arguments.state_file
    )
    exchange = standins.exchange
    exchange.default_options = exchange.set_options(weight_limit=arguments.weight_limit)
    print(f"Stand-ins at {standins.url}, SMTP on port {standins.smtp_port}", flush=True)
    interrupted.wait()
    standins.stop()


if __name__ == "__main__":
    main()
