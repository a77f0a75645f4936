"""Serves the app's web export: `gunicorn 'tickwell.web:create_web_app("dist/web")'`.

It reads only API_URL, so this process holds no secret.
"""

import os
import re
from collections.abc import Iterable
from pathlib import Path
from urllib.parse import urlsplit
from wsgiref.headers import Headers
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import NotFound
from whitenoise import WhiteNoise

# Expo puts a content hash in the name of each bundle and asset.
HASHED_FILE_PATTERN = r"[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$"
ASSET_PATH = re.compile(r"/(_expo|assets)/")


def build_content_security_policy(api_url: str) -> str:
    api = urlsplit(api_url)
    socket_scheme = "wss" if api.scheme == "https" else "ws"
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        # react-native-web and expo-font insert style elements at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data:",
        "font-src 'self'",
        f"connect-src 'self' {api.scheme}://{api.netloc} {socket_scheme}://{api.netloc}",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)


def create_web_app(export_directory: str) -> WSGIApplication:
    if not Path(export_directory, "index.html").is_file():
        raise FileNotFoundError(f"export_directory={export_directory!r} has no index.html")
    policy = build_content_security_policy(os.environ["API_URL"])

    def add_security_headers(headers: Headers, path: str, url: str) -> None:
        headers["Content-Security-Policy"] = policy
        headers["X-Content-Type-Options"] = "nosniff"
        # The address of the sign-in screen holds a token.
        headers["Referrer-Policy"] = "no-referrer"

    def serve_app_route(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # HTML in place of an earlier release's bundle would fail as a syntax error.
        if ASSET_PATH.match(environ["PATH_INFO"]):
            return NotFound()(environ, start_response)
        return files({**environ, "PATH_INFO": "/index.html"}, start_response)

    files = WhiteNoise(
        serve_app_route,
        root=export_directory,
        max_age=0,
        immutable_file_test=HASHED_FILE_PATTERN,
        allow_all_origins=False,
        add_headers_function=add_security_headers,
    )
    return files
