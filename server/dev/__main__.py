"""The development entry: `python -m dev`."""

import contextlib
import os
import signal
import sys
import time
from typing import Any

import click

from dev.memory.stack import MemoryStack
from dev.prerequisites import find_lan_address
from dev.process_control import start_control_server
from dev.processes import StackError
from dev.seed import TEST_LOGIN_EMAIL, seed_database, seed_public_bots
from dev.stack import DevelopmentStack, StackOptions
from tickwell.app import create_app
from tickwell.config import ConfigurationError, Settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
SUPERVISION_INTERVAL_SECONDS = 0.5


def handle_stop_signal(signal_number: int, frame: object) -> None:
    # A second signal must not interrupt the shutdown and leave processes behind.
    # With SIG_IGN, Python would print an error for one that is already pending.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    raise KeyboardInterrupt


def print_addresses(stack: DevelopmentStack, is_seeded: bool) -> None:
    rows = {
        "Web app": stack.environment["WEB_APP_URL"],
        "API": stack.api_url,
        "Mail inbox": f"{stack.standins_url}/inbox",
    }
    if lan_address := stack.options.lan_address:
        rows["API, phone"] = stack.environment["API_URL"]
        rows["Inbox, phone"] = f"http://{lan_address}:{stack.options.standins_port}/inbox"
    if is_seeded:
        rows["Test login"] = TEST_LOGIN_EMAIL
    click.echo("\nTickwell's server is ready, with a simulated exchange and simulated models.")
    for label, value in rows.items():
        click.echo(f"  {label:<13} {value}")


def supervise_processes(stack: DevelopmentStack) -> None:
    while True:
        for process in stack.processes.values():
            if process.has_crashed:
                raise StackError(f"Process {process.name!r} exited; see its output above.")
        time.sleep(SUPERVISION_INTERVAL_SECONDS)


@click.command(context_settings={"show_default": True})
@click.option("--api-port", default=8000)
@click.option("--standins-port", default=8100)
@click.option("--web-port", default=8081, help="Port of the web app, for links and CORS.")
@click.option("--control-port", type=int, help="Serve POST /<process>/<start|stop|kill|restart>.")
@click.option("--lan", is_flag=True, help="Accept phones on the local network.")
@click.option("--database", "database_name", help="Replace the database name of DATABASE_URL.")
@click.option("--fresh", "has_fresh_database", is_flag=True, help="Drop the database first.")
@click.option("--private-redis", "has_private_redis", is_flag=True, help="Start an own Redis.")
@click.option("--memory", is_flag=True, help="Use temporary storage in place of MySQL and Redis.")
@click.option("--seed/--no-seed", default=True, help="Create the test login and its bots.")
@click.option("--ready-fd", type=int, help="File descriptor that receives a line when ready.")
def run_stack(
    control_port: int | None,
    lan: bool,
    memory: bool,
    seed: bool,
    ready_fd: int | None,
    **options: Any,
) -> None:
    """Run the stand-ins, API, worker and beat until Ctrl-C or SIGTERM."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    lan_address = find_lan_address() if lan else None
    stack_class = MemoryStack if memory else DevelopmentStack
    stack = stack_class(StackOptions(lan_address=lan_address, keeps_exchange_state=True, **options))
    settings = Settings.from_environment(stack.environment)
    with contextlib.suppress(KeyboardInterrupt), stack:
        if seed:
            with create_app(settings).app_context():
                # First, because with --memory its writes would block the test login's running bot.
                seed_public_bots()
                seed_database(stack.standins_url)
        if control_port:
            start_control_server(stack.processes, control_port)
        print_addresses(stack, is_seeded=seed)
        if ready_fd:
            os.write(ready_fd, b"ready\n")
        supervise_processes(stack)


if __name__ == "__main__":
    try:
        run_stack()
    except (StackError, ConfigurationError) as error:
        sys.exit(str(error))
