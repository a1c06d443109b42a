import sqlite3
from contextlib import closing

import pytest

DEFAULT_ROW = {
    "itunesAuthor": "",
    "imageUrl": "",
    "dead": 0,
    "episodeCount": 1,
    "popularityScore": 0,
    **{f"category{number}": "" for number in range(1, 11)},
}


@pytest.fixture
def import_dump(run_command, tmp_path):
    """Import a dump whose columns are those of DEFAULT_ROW and of the first row."""

    def run_import(*rows):
        records = [
            {"id": row_id, "url": f"https://example.com/{row_id}", **DEFAULT_ROW, **row}
            for row_id, row in enumerate(rows, start=1)
        ]
        path = tmp_path / "podcastindex_feeds.db"
        with closing(sqlite3.connect(path)) as dump, dump:
            dump.execute(f"CREATE TABLE podcasts ({', '.join(records[0])})")
            placeholders = ", ".join(f":{name}" for name in records[0])
            dump.executemany(f"INSERT INTO podcasts VALUES ({placeholders})", records)
        result = run_command("import", path)
        assert result.exit_code == 0, result.output

    return run_import


def test_dump_columns_map_to_result_fields(import_dump, client):
    import_dump(
        {
            "title": "Rome",
            "itunesAuthor": "Ann",
            "imageUrl": "https://example.com/a.png",
            "category10": "history",
        }
    )

    assert client.get("/search?q=history").json == [
        {
            "feedUrl": "https://example.com/1",
            "title": "Rome",
            "author": "Ann",
            "artworkUrl": "https://example.com/a.png",
        }
    ]


def test_rows_rank_by_popularity_score_with_unknown_last(import_dump, search_titles):
    import_dump(
        {"title": "Unknown Show", "popularityScore": ""},
        {"title": "Small Show", "popularityScore": 2},
        {"title": "Big Show", "popularityScore": 10},
    )

    assert search_titles("show") == ["Big Show", "Small Show", "Unknown Show"]


@pytest.mark.parametrize("fields", [{"dead": 1}, {"url": "example"}, {"title": ""}])
def test_dead_or_invalid_feed_is_skipped(import_dump, search_titles, fields):
    import_dump({"title": "Live Show"}, {"title": "Other", "itunesAuthor": "Show", **fields})

    assert search_titles("show") == ["Live Show"]


def test_feed_marked_as_duplicate_is_skipped(import_dump, search_titles):
    import_dump({"title": "Live Show", "duplicateOf": ""}, {"title": "Copy Show", "duplicateOf": 1})

    assert search_titles("show") == ["Live Show"]
