"""Writes openapi.json from the routes and schemas. It needs no database."""

import click

from dev.processes import SERVER_DIRECTORY
from dev.settings import build_command_settings
from tickwell.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    app = create_app(build_command_settings())
    api = app.extensions["flask-smorest"]["apis"][""]["ext_obj"]
    return app.json.dumps(api.spec.to_dict(), indent=2, sort_keys=True) + "\n"


@click.command()
@click.option("--check", is_flag=True, help="Fail if the file is out of date; write nothing.")
def write_openapi(check: bool) -> None:
    if not check:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        raise click.ClickException("server/openapi.json is out of date. Run: npm run generate")


if __name__ == "__main__":
    write_openapi()
