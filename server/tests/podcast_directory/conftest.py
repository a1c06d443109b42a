import json

import pytest


@pytest.fixture
def run_command(app):
    """Run `flask directory` with the given arguments."""
    return lambda *arguments: app.test_cli_runner().invoke(args=["directory", *map(str, arguments)])


@pytest.fixture
def write_records(tmp_path):
    """Write a JSON Lines file. A record is a title or a dictionary, and gets a feed URL."""

    def write(*records):
        path = tmp_path / "podcasts.jsonl"
        with path.open("w") as file:
            for index, record in enumerate(records):
                fields = {"title": record} if isinstance(record, str) else record
                print(json.dumps({"feed_url": f"https://example.com/{index}", **fields}), file=file)
        return path

    return write


@pytest.fixture
def import_records(run_command, write_records):
    """Import records, most popular first."""

    def run_import(*records):
        result = run_command("import", write_records(*records))
        assert result.exit_code == 0, result.output

    return run_import


@pytest.fixture
def search_titles(client):
    def search(query):
        response = client.get("/search", query_string={"q": query})
        assert response.status_code == 200
        return [podcast["title"] for podcast in response.json]

    return search
