import click
from flask.cli import with_appcontext

from tickwell.credentials.encryption import rotate_secrets


@click.command("rotate-keys")
@with_appcontext
def rotate_keys() -> None:
    """Re-encrypt all stored secrets with the first key of ENCRYPTION_KEYS.

    Put a new key first, restart every process, run this command, then remove the old key.
    """
    result = rotate_secrets()
    click.echo(f"Re-encrypted {result.rotated_count} secrets.")
    if result.unreadable_rows:
        rows = ", ".join(result.unreadable_rows)
        raise click.ClickException(f"No key in ENCRYPTION_KEYS decrypts: {rows}")
