"""MySQL, Redis and the stand-ins, private to one pytest process."""

import os
import subprocess

import pytest
from redis import Redis
from redis.backoff import ConstantBackoff
from redis.retry import Retry

from dev.databases import create_temporary_database
from dev.ports import reserve_port
from dev.standins import start_standins

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/tickwell"


@pytest.fixture(scope="session")
def database_url():
    """A new database on the server that DATABASE_URL names."""
    with create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)) as url:
        yield url


@pytest.fixture(scope="session")
def redis_url():
    port = reserve_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
        Redis("127.0.0.1", port, retry=Retry(ConstantBackoff(0.05), 200)).ping()
        yield f"redis://127.0.0.1:{port}/0"
        process.terminate()


@pytest.fixture(scope="session")
def standin_server():
    server = start_standins()
    yield server
    server.stop()


@pytest.fixture
def standins(standin_server):
    standin_server.reset()
    return standin_server
