"""A private MySQL or MariaDB server with durable commits, which the run can kill."""

import getpass
import shutil
import subprocess
from collections.abc import Mapping
from pathlib import Path

from dev.ports import LOOPBACK
from dev.prerequisites import check_mysql
from dev.processes import ManagedProcess, StackError
from dev.settings import read_environment


def build_database_url(port: int) -> str:
    return f"mysql+pymysql://root@{LOOPBACK}:{port}/tickwell"


def create_database_server(directory: Path, port: int) -> ManagedProcess:
    """Initialize a data directory under `directory` and return the server, not yet started."""
    environment = read_environment()
    executable = find_executable(environment)
    arguments = ["--no-defaults", f"--user={getpass.getuser()}", f"--datadir={directory}/data"]
    # A starting server deletes the temporary tables of every other server in its `tmpdir`.
    arguments += [f"--tmpdir={directory}"]
    version = subprocess.run([executable, "--version"], capture_output=True, text=True).stdout
    if "MariaDB" in version:
        initialize = ["mariadb-install-db", *arguments, "--auth-root-authentication-method=normal"]
    else:
        initialize = [executable, *arguments, "--initialize-insecure"]
        # Only the initialization skips fsync.
        initialize += ["--innodb-flush-method=nosync"]
        arguments += ["--skip-mysqlx"]
    result = subprocess.run(initialize, capture_output=True, text=True)
    if result.returncode:
        raise StackError(f"{initialize[0]} could not initialize {directory}: {result.stderr}")

    arguments += [f"--bind-address={LOOPBACK}", f"--port={port}", f"--socket={directory}/socket"]
    arguments += ["--innodb-flush-log-at-trx-commit=1", "--skip-log-bin"]
    arguments += ["--skip-performance-schema"]
    return ManagedProcess("mysql", [executable, *arguments], environment, lambda: is_serving(port))


def find_executable(environment: Mapping[str, str]) -> str:
    name = environment.get("MYSQLD_PATH", "mysqld")
    if executable := shutil.which(name):
        return executable
    raise StackError(f"{name} was not found. Set MYSQLD_PATH to a MySQL or MariaDB server.")


def is_serving(port: int) -> bool:
    try:
        check_mysql(build_database_url(port))
    except StackError:
        return False
    return True
