import gzip

import pytest
from werkzeug.test import Client
from whitenoise import compress

from tickwell.web import create_web_app

CONTENT_HASH = "85cc81f107d9b7b831fa633a7b6bcb0b"
BUNDLE_PATH = f"/_expo/static/js/web/index-{CONTENT_HASH}.js"
IMAGE_PATH = f"/assets/icon.{CONTENT_HASH}@2x.png"
PAGE = "<!DOCTYPE html><title>Tickwell</title>"
BUNDLE = "console.log('bundle');" * 100


@pytest.fixture
def browser(tmp_path, monkeypatch):
    for path, content in {"/index.html": PAGE, BUNDLE_PATH: BUNDLE, IMAGE_PATH: "image"}.items():
        file = tmp_path / path.lstrip("/")
        file.parent.mkdir(parents=True, exist_ok=True)
        file.write_text(content)
    compress.main(["--quiet", str(tmp_path)])
    monkeypatch.setenv("API_URL", "https://api.example.com/v1")
    return Client(create_web_app(str(tmp_path)))


@pytest.mark.parametrize("path", ["/", "/bots/42", "/sign-in?token=1", "/../pyproject.toml"])
def test_an_app_route_gets_the_page_which_is_revalidated(browser, path):
    response = browser.get(path, buffered=True)

    assert response.text == PAGE
    assert response.cache_control.max_age == 0


def test_the_policy_allows_only_own_scripts_and_connections_to_the_api(browser):
    policy = browser.get("/bots/42", buffered=True).content_security_policy

    assert policy.default_src == "'none'"
    assert policy.script_src == "'self'"
    assert policy.connect_src == "'self' https://api.example.com wss://api.example.com"
    assert policy.frame_ancestors == "'none'"


@pytest.mark.parametrize("path", [BUNDLE_PATH, IMAGE_PATH])
def test_a_hashed_file_is_immutable(browser, path):
    assert browser.get(path, buffered=True).cache_control.immutable


def test_the_bundle_is_compressed(browser):
    response = browser.get(BUNDLE_PATH, headers={"Accept-Encoding": "gzip"}, buffered=True)

    assert gzip.decompress(response.data).decode() == BUNDLE


def test_a_missing_bundle_is_not_found(browser):
    assert browser.get("/_expo/static/js/web/index-0.js").status_code == 404


def test_a_directory_without_an_export_is_refused(tmp_path):
    with pytest.raises(FileNotFoundError, match=r"has no index\.html"):
        create_web_app(str(tmp_path))
