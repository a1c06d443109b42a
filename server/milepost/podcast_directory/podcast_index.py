"""Reads a directory from the Podcast Index SQLite dump."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

from milepost.podcast_directory.entries import (
    DirectoryEntry,
    DirectoryFileError,
    InvalidEntryError,
    create_entry,
)

TEXT_COLUMNS = ["url", "title", "itunesAuthor", "imageUrl"] + [f"category{n}" for n in range(1, 11)]


def read_podcast_index(path: Path) -> Iterator[DirectoryEntry]:
    """Yield the live feeds of the dump at `path`, most popular first."""
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)) as dump:
            # The dump holds publishers' text as crawled, which is not always valid UTF-8.
            dump.text_factory = lambda value: value.decode(errors="replace")
            for url, title, author, image_url, *categories in dump.execute(_build_query(dump)):
                try:
                    yield create_entry(
                        feed_url=url,
                        title=title,
                        author=author,
                        artwork_url=image_url,
                        categories=categories,
                    )
                except InvalidEntryError:
                    # A crawl includes feeds without a title, which the operator cannot correct.
                    continue
    except sqlite3.Error as error:
        raise DirectoryFileError(f"{path} is not a readable Podcast Index dump: {error}") from error


def _build_query(dump: sqlite3.Connection) -> str:
    # INTEGER columns hold '' for an unknown value, which SQLite sorts above every number.
    condition = "CAST(dead AS INTEGER) IS NOT 1"
    column_names = {row[1] for row in dump.execute("PRAGMA table_info(podcasts)")}
    if "duplicateOf" in column_names:
        condition += " AND coalesce(CAST(duplicateOf AS INTEGER), 0) IN (0, id)"
    return f"""
        SELECT {", ".join(f"coalesce({name}, '')" for name in TEXT_COLUMNS)}
        FROM podcasts
        WHERE {condition}
        ORDER BY CAST(popularityScore AS INTEGER) DESC, CAST(episodeCount AS INTEGER) DESC, id
    """
