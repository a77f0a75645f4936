import threading

import pytest

from tests.providers.scripted_server import API_KEY, ScriptedServer
from tickwell.providers import Provider, ProviderClient


@pytest.fixture
def server():
    with ScriptedServer() as scripted_server:
        threading.Thread(target=scripted_server.serve_forever, args=[0.001], daemon=True).start()
        yield scripted_server
        scripted_server.finished.set()
        scripted_server.shutdown()


@pytest.fixture
def create_provider_client(server):
    def create_client(provider="openai", api_key=API_KEY):
        return ProviderClient(Provider(provider), api_key, server.url)

    return create_client
