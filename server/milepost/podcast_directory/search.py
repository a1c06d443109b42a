"""Finds and orders the podcasts that match a query."""

from sqlalchemy import Connection

from milepost.podcast_directory.queries import (
    SearchResult,
    configure_planner,
    select_by_title_keys,
    select_match_counts,
    select_matches,
)
from milepost.podcast_directory.spelling import generate_edits, is_correctable
from milepost.podcast_directory.text_query import (
    QueryTerm,
    build_long_tail_query,
    build_popular_query,
    sort_rarest_first,
)
from milepost.podcast_directory.tokenizer import build_key, tokenize_query

MAX_RESULTS = 20
# Many obscure shows share a title such as "History", and must not displace the popular matches.
MAX_EXACT_RESULTS = 3
MIN_SINGLE_TERM_RESULTS = 3
MAX_CORRECTED_TERMS = 2
MAX_CORRECTIONS_PER_TERM = 30


def search_podcasts(connection: Connection, query: str) -> list[SearchResult]:
    """Return exact titles, then prefix matches by popularity, then matches with a typo."""
    query_key = build_key(query)
    if not query_key:
        return []
    configure_planner(connection)
    exact_results = select_by_title_keys(connection, [query_key], MAX_EXACT_RESULTS)
    terms = _load_terms(connection, query)
    results = _merge_results(exact_results, _find_matches(connection, terms, [query_key]))
    # One mistyped word can match a few shows by chance, which is unlikely beside other words.
    min_result_count = MIN_SINGLE_TERM_RESULTS if len(terms) == 1 else 1
    if exact_results or len(results) >= min_result_count:
        return results
    return _merge_results(results, _find_corrected_matches(connection, terms, query_key))


def _load_terms(connection: Connection, query: str) -> list[QueryTerm]:
    spellings = tokenize_query(query)
    match_counts = select_match_counts(connection, spellings)
    return [QueryTerm(spelling, match_counts.get(spelling, 0)) for spelling in spellings]


def _find_matches(
    connection: Connection, terms: list[QueryTerm], query_keys: list[str]
) -> list[SearchResult]:
    """Return the most popular podcasts that match every term or have a key as their category."""
    popular_query = build_popular_query(terms, query_keys)
    long_tail_query = build_long_tail_query(terms, query_keys)
    return select_matches(connection, popular_query, long_tail_query, MAX_RESULTS)


def _find_corrected_matches(
    connection: Connection, terms: list[QueryTerm], query_key: str
) -> list[SearchResult]:
    """Search again with alternative spellings of the likeliest typos."""
    suspect_terms = _choose_suspect_terms(terms)
    corrected_terms = [
        _add_corrections(connection, term) if term in suspect_terms else term for term in terms
    ]
    corrected_keys = [
        query_key.replace(term.spelling, correction, 1)
        for term in corrected_terms
        for correction in term.corrections
    ]
    if not corrected_keys:
        return []
    exact_results = select_by_title_keys(connection, corrected_keys, MAX_EXACT_RESULTS)
    return exact_results + _find_matches(connection, corrected_terms, corrected_keys)


def _choose_suspect_terms(terms: list[QueryTerm]) -> list[QueryTerm]:
    suspect_terms = [term for term in sort_rarest_first(terms) if is_correctable(term.spelling)]
    if suspect_terms and suspect_terms[0].match_count == 0:
        # An unknown word explains the miss, and alternatives to a common word are slow to look up.
        suspect_terms = [term for term in suspect_terms if not term.is_common]
    return suspect_terms[:MAX_CORRECTED_TERMS]


def _add_corrections(connection: Connection, term: QueryTerm) -> QueryTerm:
    match_counts = select_match_counts(connection, generate_edits(term.spelling))
    by_frequency = sorted(match_counts, key=lambda spelling: (-match_counts[spelling], spelling))
    corrections = tuple(by_frequency[:MAX_CORRECTIONS_PER_TERM])
    added_match_count = sum(match_counts[correction] for correction in corrections)
    return QueryTerm(term.spelling, term.match_count + added_match_count, corrections)


def _merge_results(first: list[SearchResult], second: list[SearchResult]) -> list[SearchResult]:
    return list(dict.fromkeys(first + second))[:MAX_RESULTS]
