"""Generates the strings that differ from a term by one typing error."""

from functools import cache

from milepost.podcast_directory.tokenizer import tokenize_query

# A shorter term is one edit away from too many unrelated words.
MIN_CORRECTABLE_LENGTH = 4
MAX_CORRECTABLE_LENGTH = 24
# The basic letters of an alphabet lie within one aligned range of this many code points.
CODE_POINT_RANGE_SIZE = 128


def is_correctable(term: str) -> bool:
    return MIN_CORRECTABLE_LENGTH <= len(term) <= MAX_CORRECTABLE_LENGTH


def generate_edits(term: str) -> set[str]:
    """Return every deletion, transposition, substitution and insertion of one character."""
    alphabet = _get_alphabet(ord(max(term)) // CODE_POINT_RANGE_SIZE)
    edits = {term + letter for letter in alphabet}
    for index, character in enumerate(term):
        head, tail = term[:index], term[index + 1 :]
        edits.add(head + tail)
        edits.add(head + tail[:1] + character + tail[1:])
        edits.update(head + letter + tail for letter in alphabet)
        edits.update(head + letter + character + tail for letter in alphabet)
    return edits - {term}


@cache
def _get_alphabet(range_index: int) -> list[str]:
    """Return the characters of a code point range that can occur in a term."""
    start = range_index * CODE_POINT_RANGE_SIZE
    characters = map(chr, range(start, start + CODE_POINT_RANGE_SIZE))
    return [character for character in characters if tokenize_query(character) == [character]]
