"""The `flask directory` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup
from sqlalchemy import exists, select

from milepost.extensions import db
from milepost.podcast_directory.entries import DirectoryFileError
from milepost.podcast_directory.importer import (
    import_starter_index,
    read_directory_file,
    replace_index,
)
from milepost.podcast_directory.tables import podcasts

directory_cli = AppGroup("directory", help="Manage the podcast directory index.")


@directory_cli.command("seed")
def seed_directory() -> None:
    """Load the bundled starter index if the directory is empty."""
    with db.engine.connect() as connection:
        has_podcasts = connection.scalar(select(exists().select_from(podcasts)))
    if has_podcasts:
        click.echo("The directory already has podcasts and is unchanged.")
    else:
        click.echo(f"Imported {import_starter_index():,} podcasts.")


@directory_cli.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_directory(path: Path) -> None:
    """Replace the index with PATH: JSON Lines (plain or .gz) or a Podcast Index dump (.db)."""
    try:
        podcast_count = replace_index(read_directory_file(path), click.echo)
    except DirectoryFileError as error:
        raise click.ClickException(f"{error}. The directory is unchanged.") from error
    click.echo(f"Imported {podcast_count:,} podcasts.")
