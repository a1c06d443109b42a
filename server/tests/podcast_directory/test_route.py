import logging
import random

import pytest


def test_result_has_feed_url_title_author_and_artwork_url(client, import_records):
    import_records({"title": "Serial", "author": "Ann", "artwork_url": "https://example.com/a.png"})

    assert client.get("/search?q=serial").json == [
        {
            "feedUrl": "https://example.com/0",
            "title": "Serial",
            "author": "Ann",
            "artworkUrl": "https://example.com/a.png",
        }
    ]


def test_unknown_author_is_empty_and_unknown_artwork_is_null(client, import_records):
    import_records({"title": "Serial", "author": None, "artwork_url": None})

    (podcast,) = client.get("/search?q=serial").json

    assert (podcast["author"], podcast["artworkUrl"]) == ("", None)


def test_empty_directory_gives_no_results(search_titles):
    assert search_titles("history") == []


@pytest.mark.parametrize("query_string", ["", "q=", "q=" + "a" * 201])
def test_missing_empty_or_overlong_query_answers_422(client, query_string):
    response = client.get(f"/search?{query_string}")

    assert (response.status_code, list(response.json["fields"])) == (422, ["q"])


@pytest.mark.parametrize(
    "query",
    ["serial\x00", "'serial'", '"serial"', "!serial", "serial:* & (", "serial\\", "#serial"],
)
def test_syntax_characters_are_ignored(import_records, search_titles, query):
    import_records("Unrelated", "Serial Killers")

    assert search_titles(query) == ["Serial Killers"]


@pytest.mark.parametrize("query", [" ", "\x00", "%_", "<-> | &", "\u0301", "🎙"])
def test_query_without_letters_or_digits_gives_no_results(import_records, search_titles, query):
    import_records("Serial", "🎧")

    assert search_titles(query) == []


def test_invalid_utf8_in_query_answers_200(client):
    assert client.get("/search?q=%ff%ed%a0%80").status_code == 200


def test_random_unicode_title_is_found_by_itself(import_records, search_titles):
    generator = random.Random(1)
    titles = [
        f"{number}x" + "".join(chr(generator.randrange(1, 0xD800)) for _ in range(length)) + "x"
        for number, length in enumerate(generator.choices([1, 5, 20, 190], k=100))
    ]
    import_records(*titles)

    assert [title for title in titles if title not in search_titles(title)] == []


def test_request_past_the_rate_limit_answers_429(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SEARCH_RATE_LIMIT", "2/hour")

    assert [client.get("/search?q=ab").status_code for _ in range(3)] == [200, 200, 429]


def test_rate_limit_of_one_address_does_not_affect_another(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SEARCH_RATE_LIMIT", "1/hour")
    client.get("/search?q=ab")

    response = client.get("/search?q=ab", environ_base={"REMOTE_ADDR": "127.0.0.2"})

    assert response.status_code == 200


def test_query_is_absent_from_logs(app, client, caplog, monkeypatch):
    monkeypatch.setitem(app.config, "SEARCH_RATE_LIMIT", "1/hour")

    with caplog.at_level(logging.DEBUG), caplog.at_level(logging.INFO, "sqlalchemy.engine"):
        client.get("/search?q=confidential")
        client.get("/search?q=confidential")

    assert "directory_podcasts" in caplog.text
    assert "confidential" not in caplog.text
