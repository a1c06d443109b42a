"""Builds the tsquery values of a search.

GIN skips through the entries of a whole word, but reads every entry of a prefix, however few rows
the other terms leave. These functions keep common prefixes out of the index lookup.
"""

from typing import NamedTuple

from milepost.podcast_directory.tokenizer import build_category_term

COMMON_TERM_MATCH_COUNT = 3000
# Reading a table row costs about as much as reading this many index entries.
ROW_TO_INDEX_ENTRY_COST_RATIO = 15


class QueryTerm(NamedTuple):
    spelling: str
    match_count: int
    corrections: tuple[str, ...] = ()

    @property
    def is_common(self) -> bool:
        return self.match_count >= COMMON_TERM_MATCH_COUNT


class TextQuery(NamedTuple):
    """Two tsquery literals: `indexed` selects candidates, and `complete` filters them."""

    indexed: str
    complete: str


def build_popular_query(terms: list[QueryTerm], category_keys: list[str]) -> TextQuery:
    """Match every spelling and every correction as a prefix."""
    clauses = {term: _format_clause([term.spelling, *term.corrections], []) for term in terms}
    return _join_clauses(clauses, _choose_indexed_terms(terms), category_keys)


def build_long_tail_query(terms: list[QueryTerm], category_keys: list[str]) -> TextQuery:
    """Match corrections, and the finished words of a query with no rare term, as whole words."""
    clauses = {term: _format_clause([term.spelling], list(term.corrections)) for term in terms}
    finished_terms = terms[:-1]
    has_rare_term = not all(term.is_common for term in terms)
    if has_rare_term or len(finished_terms) < 2:
        return _join_clauses(clauses, _choose_indexed_terms(terms), category_keys)
    for term in finished_terms:
        clauses[term] = _format_clause([], [term.spelling, *term.corrections])
    return _join_clauses(clauses, finished_terms, category_keys)


def sort_rarest_first(terms: list[QueryTerm]) -> list[QueryTerm]:
    return sorted(terms, key=lambda term: term.match_count)


def _choose_indexed_terms(terms: list[QueryTerm]) -> list[QueryTerm]:
    """Return the rarest term, and the next one unless it is cheaper to check on the rows."""
    rarest_terms = sort_rarest_first(terms)[:2]
    max_match_count = rarest_terms[0].match_count * ROW_TO_INDEX_ENTRY_COST_RATIO
    return [term for term in rarest_terms if term.match_count <= max_match_count]


def _format_clause(prefixes: list[str], words: list[str]) -> str:
    alternatives = [f"'{prefix}':*" for prefix in prefixes] + [f"'{word}'" for word in words]
    return f"({' | '.join(alternatives)})"


def _join_clauses(
    clauses: dict[QueryTerm, str], indexed_terms: list[QueryTerm], category_keys: list[str]
) -> TextQuery:
    category_clause = _format_clause([], [build_category_term(key) for key in category_keys])
    return TextQuery(
        indexed=f"{' & '.join(clauses[term] for term in indexed_terms)} | {category_clause}",
        complete=f"{' & '.join(clauses.values())} | {category_clause}",
    )
