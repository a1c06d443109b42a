"""Turns titles, authors and queries into terms.

PostgreSQL's own parser depends on the database locale and cannot segment CJK text, so the index
and the queries are both tokenized here. A change to this module needs a new import.
"""

import unicodedata
from collections.abc import Iterable

import regex

# Both limits keep a value inside the maximum size of a PostgreSQL index entry.
MAX_TERM_LENGTH = 40
MAX_KEY_LENGTH = 200

# No term contains this character, so a prefix of a word never matches a category.
CATEGORY_MARKER = "#"

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
# Other combining marks (Indic and Thai vowels, Japanese voicing) distinguish words and are kept.
OPTIONAL_MARKS = regex.compile(
    r"[\u0300-\u036f\u0640\p{Default_Ignorable_Code_Point}[\p{Mn}&&[\u0590-\u06ff]]]", regex.V1
)
# Letters that have no Unicode decomposition, and apostrophe variants.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "\u0131": "i"}
    | dict.fromkeys("\u2018\u2019\u02bc", "'")
)
UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}ー\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
WORD_CHARACTERS = r"\p{L}\p{M}\p{N}"
SPACED_WORD = regex.compile(rf"[[{WORD_CHARACTERS}]--[{UNSPACED_SCRIPTS}]]+", regex.V1)
UNSPACED_RUN = regex.compile(rf"[[{WORD_CHARACTERS}]&&[{UNSPACED_SCRIPTS}]]+", regex.V1)
SEPARATORS = regex.compile(rf"[^{WORD_CHARACTERS}]+")
# Compatibility decomposition would turn these into letters that join the preceding word.
TRADEMARK_SIGNS = regex.compile("[™℠]")


def fold_text(text: str) -> str:
    """Remove the differences of case, accent and character width."""
    decomposed = unicodedata.normalize("NFKD", TRADEMARK_SIGNS.sub(" ", text)).casefold()
    unaccented = OPTIONAL_MARKS.sub("", decomposed).translate(CHARACTER_REPLACEMENTS)
    return unicodedata.normalize("NFC", unaccented)


def build_key(text: str) -> str:
    """Return a value that is equal for texts that differ only in folding and punctuation."""
    return SEPARATORS.sub("", fold_text(text))[:MAX_KEY_LENGTH]


def build_category_term(category: str) -> str:
    return CATEGORY_MARKER + build_key(category)


def tokenize_query(query: str) -> list[str]:
    """Return the distinct terms of `query`, each of which must be a prefix of a document term."""
    folded = fold_text(query)
    terms = _split_words(folded.replace("'", ""))
    for run in UNSPACED_RUN.findall(folded):
        terms += _split_bigrams(run) or [run]
    return list(dict.fromkeys(terms))


def tokenize_document(text: str) -> set[str]:
    """Return the terms under which `text` is indexed."""
    folded = fold_text(text)
    terms = set(_split_words(folded))
    if "'" in folded:
        # "L'Heure" is found by "heure" and by "lheure".
        terms.update(_split_words(folded.replace("'", "")))
    for run in UNSPACED_RUN.findall(folded):
        # The last character starts no bigram, so a one-character query needs it as a term.
        terms.update(_split_bigrams(run), run[-1])
    return terms


def format_tsvector(terms: Iterable[str]) -> str:
    """Return a tsvector literal. Terms hold no quote or backslash, so none needs escaping."""
    return " ".join(f"'{term}'" for term in terms)


def _split_words(folded: str) -> list[str]:
    return [word[:MAX_TERM_LENGTH] for word in SPACED_WORD.findall(folded)]


def _split_bigrams(run: str) -> list[str]:
    return [run[index : index + 2] for index in range(len(run) - 1)]
