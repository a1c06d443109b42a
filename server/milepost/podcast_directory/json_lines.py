"""Reads a directory from JSON Lines, plain or gzip-compressed."""

import gzip
import json
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from milepost.podcast_directory.entries import (
    DirectoryEntry,
    DirectoryFileError,
    InvalidEntryError,
    create_entry,
)

MAX_LINE_BYTES = 100_000


def read_json_lines(path: Path) -> Iterator[DirectoryEntry]:
    """Yield the entries of `path` in line order, which is their popularity order."""
    line_number = 1
    try:
        with gzip.open(path) if path.suffix.lower() == ".gz" else path.open("rb") as file:
            while line := file.readline(MAX_LINE_BYTES + 1):
                if line.strip():
                    yield _parse_line(line)
                line_number += 1
    except (InvalidEntryError, UnicodeDecodeError, OSError, EOFError, zlib.error) as error:
        raise DirectoryFileError(f"{path}, line {line_number}: {error}") from error


def _parse_line(line: bytes) -> DirectoryEntry:
    if len(line) > MAX_LINE_BYTES:
        raise InvalidEntryError(f"the line is longer than {MAX_LINE_BYTES} bytes")
    text = line.decode("utf-8-sig")
    try:
        record = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise InvalidEntryError(f"invalid JSON ({getattr(error, 'msg', error)})") from error
    if not isinstance(record, dict):
        raise InvalidEntryError("expected a JSON object")
    return create_entry(
        feed_url=_get_string(record, "feed_url"),
        title=_get_string(record, "title"),
        author=_get_string(record, "author"),
        artwork_url=_get_string(record, "artwork_url"),
        categories=_get_categories(record),
    )


def _get_string(record: dict[str, Any], field_name: str) -> str:
    value = record.get(field_name)
    if not isinstance(value, str | None):
        raise InvalidEntryError(f"{field_name} must be a string")
    return value or ""


def _get_categories(record: dict[str, Any]) -> list[str]:
    categories = record.get("categories") or []
    if not isinstance(categories, list) or not all(isinstance(name, str) for name in categories):
        raise InvalidEntryError("categories must be an array of strings")
    return categories
