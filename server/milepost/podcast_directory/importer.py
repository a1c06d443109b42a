"""Builds a new directory index beside the current one, then swaps the two."""

from collections.abc import Callable, Iterable, Iterator
from itertools import chain
from pathlib import Path
from typing import cast

import psycopg
from sqlalchemy import Connection, text
from sqlalchemy.schema import CreateSchema, CreateTable, DropSchema

from milepost.extensions import db
from milepost.podcast_directory.entries import DirectoryEntry, DirectoryFileError
from milepost.podcast_directory.json_lines import read_json_lines
from milepost.podcast_directory.podcast_index import read_podcast_index
from milepost.podcast_directory.tables import MAX_POPULAR_RANK, podcasts, prefixes
from milepost.podcast_directory.tokenizer import (
    CATEGORY_MARKER,
    build_category_term,
    build_key,
    format_tsvector,
    tokenize_document,
)

ProgressCallback = Callable[[str], None]

STARTER_INDEX_PATH = Path(__file__).with_name("starter_index.jsonl")
STAGING_SCHEMA = "directory_staging"
# A search locks the tables in this order too, so the swap cannot deadlock with it.
TABLES = (podcasts, prefixes)
PROGRESS_INTERVAL_ROWS = 100_000
COMMON_PREFIX_MATCH_COUNT = 500

DELETE_REPEATED_FEEDS = f"""
    DELETE FROM {STAGING_SCHEMA}.{podcasts.name} AS podcast
    USING (
        SELECT feed_url, min(rank) AS best_rank FROM {STAGING_SCHEMA}.{podcasts.name}
        GROUP BY feed_url HAVING count(*) > 1
    ) AS repeated
    WHERE podcast.feed_url = repeated.feed_url AND podcast.rank > repeated.best_rank
"""
INSERT_PREFIXES = f"""
    INSERT INTO {STAGING_SCHEMA}.{prefixes.name} (prefix, match_count)
    SELECT left(term, prefix_length), sum(podcast_count)
    FROM (
        SELECT term, count(*) AS podcast_count, min(rank) AS best_rank
        FROM (
            SELECT unnest(tsvector_to_array(terms)) COLLATE "C" AS term, rank
            FROM {STAGING_SCHEMA}.{podcasts.name}
        ) AS occurrences
        WHERE NOT starts_with(term, '{CATEGORY_MARKER}')
        GROUP BY term
    ) AS vocabulary, generate_series(1, length(term)) AS prefix_length
    GROUP BY 1
    HAVING bool_or(prefix_length = length(term))
        OR sum(podcast_count) >= {COMMON_PREFIX_MATCH_COUNT}
        OR min(best_rank) <= {MAX_POPULAR_RANK}
"""


def read_directory_file(path: Path) -> Iterator[DirectoryEntry]:
    """Read `path` in the format that its extension names."""
    file_name = path.name.lower()
    if file_name.endswith((".tgz", ".tar.gz")):
        raise DirectoryFileError(f"{path} is an archive: extract it and import the .db file")
    if file_name.endswith((".db", ".sqlite", ".sqlite3")):
        return read_podcast_index(path)
    return read_json_lines(path)


def import_starter_index(first_ranked_path: Path | None = None) -> int:
    """Replace the index with the bundled shows, ranked after those in `first_ranked_path`."""
    first_entries = read_directory_file(first_ranked_path) if first_ranked_path else ()
    return replace_index(chain(first_entries, read_json_lines(STARTER_INDEX_PATH)))


def replace_index(
    entries: Iterable[DirectoryEntry], report_progress: ProgressCallback = lambda message: None
) -> int:
    """Replace the index with `entries`, most popular first, and return the podcast count.

    One transaction covers every step, so a failure leaves the current index unchanged.
    """
    with db.engine.begin() as connection:
        connection.execution_options(schema_translate_map={None: STAGING_SCHEMA})
        _create_staging_tables(connection)
        podcast_count = _copy_entries(connection, entries, report_progress)
        if podcast_count == 0:
            raise DirectoryFileError("the file contains no podcasts")
        report_progress("Removing repeated feeds")
        podcast_count -= connection.execute(text(DELETE_REPEATED_FEEDS)).rowcount
        report_progress("Counting prefixes")
        connection.execute(text(INSERT_PREFIXES))
        _create_indexes(connection, report_progress)
        _swap_tables(connection)
    return podcast_count


def _create_staging_tables(connection: Connection) -> None:
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    connection.execute(text("SET LOCAL work_mem = '128MB'"))
    connection.execute(text("SET LOCAL maintenance_work_mem = '256MB'"))
    # A concurrent import waits here until this transaction ends.
    connection.execute(CreateSchema(STAGING_SCHEMA))
    for table in TABLES:
        connection.execute(CreateTable(table))


def _copy_entries(
    connection: Connection, entries: Iterable[DirectoryEntry], report_progress: ProgressCallback
) -> int:
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    # FREEZE spares the first searches from rewriting every page that they read.
    statement = f"COPY {STAGING_SCHEMA}.{podcasts.name} FROM STDIN (FREEZE)"
    rank = 0
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for rank, entry in enumerate(entries, start=1):
            copy.write_row(_build_row(rank, entry))
            if rank % PROGRESS_INTERVAL_ROWS == 0:
                report_progress(f"Read {rank:,} podcasts")
    return rank


def _build_row(rank: int, entry: DirectoryEntry) -> tuple[int | str | None, ...]:
    """Return the values in the column order of `podcasts`."""
    terms = tokenize_document(f"{entry.title} {entry.author}")
    terms.update(build_category_term(category) for category in entry.categories)
    return (
        rank,
        entry.feed_url,
        entry.title,
        entry.author,
        entry.artwork_url,
        build_key(entry.title),
        format_tsvector(terms),
    )


def _create_indexes(connection: Connection, report_progress: ProgressCallback) -> None:
    for table in TABLES:
        for index in sorted(table.indexes, key=lambda index: str(index.name)):
            report_progress(f"Building {index.name}")
            index.create(connection)
        connection.execute(text(f"ANALYZE {STAGING_SCHEMA}.{table.name}"))


def _swap_tables(connection: Connection) -> None:
    live_schema = connection.scalar(text("SELECT quote_ident(current_schema())"))
    for table in TABLES:
        connection.execute(text(f"DROP TABLE {table.name}"))
        connection.execute(
            text(f"ALTER TABLE {STAGING_SCHEMA}.{table.name} SET SCHEMA {live_schema}")
        )
    connection.execute(DropSchema(STAGING_SCHEMA))
