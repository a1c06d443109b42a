"""The record that every directory file format is read into."""

import re
from typing import NamedTuple

HTTP_URL = re.compile(r"https?://[^\s/?#]+.*", re.IGNORECASE)
# PostgreSQL text holds neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MAX_TEXT_LENGTH = 500


class DirectoryFileError(Exception):
    """A directory file cannot be imported. The message names the cause."""


class InvalidEntryError(ValueError):
    """One record of a directory file does not describe a podcast."""


class DirectoryEntry(NamedTuple):
    feed_url: str
    title: str
    author: str
    artwork_url: str | None
    categories: list[str]


def create_entry(
    *, feed_url: str, title: str, author: str, artwork_url: str, categories: list[str]
) -> DirectoryEntry:
    """Clean and validate raw field values, where an empty string means unknown."""
    entry = DirectoryEntry(
        feed_url=_clean_value(feed_url),
        title=_clean_value(title)[:MAX_TEXT_LENGTH],
        author=_clean_value(author)[:MAX_TEXT_LENGTH],
        artwork_url=_clean_value(artwork_url) if HTTP_URL.match(artwork_url.strip()) else None,
        categories=[category for category in categories if category],
    )
    if not HTTP_URL.fullmatch(entry.feed_url):
        raise InvalidEntryError("feed_url must be an http or https URL")
    if not entry.title:
        raise InvalidEntryError("title must not be empty")
    return entry


def _clean_value(value: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", value).strip()
