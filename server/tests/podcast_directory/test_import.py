import gzip

import pytest

from milepost.podcast_directory import importer
from milepost.podcast_directory.json_lines import read_json_lines

VALID_LINE = b'{"feed_url": "https://example.com/new", "title": "New Show"}'


def test_import_replaces_the_previous_index(import_records, search_titles):
    import_records("Old Show")
    import_records("New Show")

    assert search_titles("show") == ["New Show"]


def test_import_prints_progress_and_count(run_command, write_records, monkeypatch):
    monkeypatch.setattr(importer, "PROGRESS_INTERVAL_ROWS", 2)

    lines = run_command("import", write_records("A", "B", "C")).output.splitlines()

    assert (lines[0], lines[-1]) == ("Read 2 podcasts", "Imported 3 podcasts.")


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("compressed.jsonl.gz", gzip.compress(VALID_LINE, mtime=0)),
        ("bom.jsonl", b"\xef\xbb\xbf" + VALID_LINE),
        ("blank_lines.jsonl", b"\r\n" + VALID_LINE + b"\r\n\r\n"),
    ],
)
def test_compressed_or_resaved_file_is_imported(
    run_command, search_titles, tmp_path, file_name, content
):
    (tmp_path / file_name).write_bytes(content)

    run_command("import", tmp_path / file_name)

    assert search_titles("show") == ["New Show"]


def test_repeated_feed_url_keeps_the_first_record(import_records, search_titles):
    import_records("First Show", {"title": "Second Show", "feed_url": "https://example.com/0"})

    assert search_titles("show") == ["First Show"]


def test_nul_and_unpaired_surrogate_are_removed_from_title(import_records, search_titles):
    import_records("New\x00 Show\ud83d")

    assert search_titles("show") == ["New Show"]


def test_overlong_title_is_truncated(import_records, search_titles):
    import_records("ﷺ" * 5000)

    assert search_titles("ﷺ") == ["ﷺ" * 500]


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        (b'{"title": ', "invalid JSON"),
        (b"[]", "expected a JSON object"),
        (b'{"title": "A"}', "feed_url must be an http or https URL"),
        (b'{"feed_url": "file:///a", "title": "A"}', "feed_url must be an http or https URL"),
        (b'{"feed_url": "https://example.com", "title": " "}', "title must not be empty"),
        (b'{"feed_url": "https://example.com", "title": 1}', "title must be a string"),
        (b'{"categories": "News"}', "categories must be an array of strings"),
        (b'{"title": "Caf\xe9"}', "'utf-8' codec can't decode"),
        pytest.param(b"[" * 50_000, "invalid JSON", id="deep nesting"),
        pytest.param(b"x" * 200_000, "the line is longer than", id="long line"),
    ],
)
def test_invalid_record_fails_with_line_and_cause(run_command, tmp_path, line, expected_cause):
    (tmp_path / "invalid.jsonl").write_bytes(VALID_LINE + b"\n\n" + line)

    result = run_command("import", tmp_path / "invalid.jsonl")

    assert result.exit_code == 1
    assert f"invalid.jsonl, line 3: {expected_cause}" in result.output


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("invalid.jsonl", VALID_LINE + b"\n{", "line 2"),
        ("empty.jsonl", b"", "contains no podcasts"),
        ("truncated.jsonl.gz", gzip.compress(VALID_LINE + b"\n", mtime=0)[:-4], "ended before"),
        ("text.db", VALID_LINE, "is not a readable Podcast Index dump"),
        ("feeds.db.tgz", b"", "extract it"),
    ],
)
def test_invalid_file_leaves_the_index_unchanged(
    run_command, import_records, search_titles, tmp_path, file_name, content, expected_message
):
    import_records("Old Show")
    (tmp_path / file_name).write_bytes(content)

    result = run_command("import", tmp_path / file_name)

    assert expected_message in result.output
    assert search_titles("show") == ["Old Show"]


def test_search_during_import_reads_old_index(app, import_records, write_records, search_titles):
    import_records("Old Show")
    titles_by_step = []

    with app.app_context():
        importer.replace_index(
            read_json_lines(write_records("New Show")),
            report_progress=lambda message: titles_by_step.append(tuple(search_titles("show"))),
        )

    assert set(titles_by_step) == {("Old Show",)}


def test_seed_on_empty_directory_loads_starter_index(run_command, search_titles):
    run_command("seed")

    assert "The Rest Is History" in search_titles("history")


def test_seed_keeps_an_imported_directory(run_command, import_records, search_titles):
    import_records("Imported History")

    run_command("seed")

    assert search_titles("history") == ["Imported History"]


def test_first_ranked_file_precedes_starter_index(app, write_records, search_titles):
    path = write_records({"title": "Long Ago Today", "categories": ["History"]})

    with app.app_context():
        importer.import_starter_index(path)

    assert search_titles("history")[:2] == ["Long Ago Today", "The Rest Is History"]
