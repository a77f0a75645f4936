import os
from pathlib import Path

import pytest


@pytest.fixture(scope="session")
def recordings_directory():
    directory = os.environ.get("RECORDINGS_DIRECTORY")
    if not directory:
        pytest.skip("RECORDINGS_DIRECTORY is not set")
    return Path(directory)
