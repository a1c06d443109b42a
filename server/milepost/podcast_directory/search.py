"""Finds and orders the podcasts that match a query."""

from typing import NamedTuple

from sqlalchemy import Connection

from milepost.podcast_directory.queries import (
    SearchResult,
    TextQuery,
    configure_planner,
    select_by_title_keys,
    select_in_tier,
    select_match_counts,
)
from milepost.podcast_directory.spelling import generate_edits, is_correctable
from milepost.podcast_directory.tables import RANK_TIERS
from milepost.podcast_directory.tokenizer import build_category_term, build_key, tokenize_query

MAX_RESULTS = 20
# Many obscure shows share a title such as "History", and must not displace the popular matches.
MAX_EXACT_RESULTS = 3
MIN_RESULTS_WITHOUT_CORRECTION = 3
MAX_CORRECTED_TERMS = 2
MAX_CORRECTIONS_PER_TERM = 12
MAX_INDEXED_TERMS = 3
# Reading a table row costs about as much as reading this many index entries.
ROW_TO_INDEX_ENTRY_COST_RATIO = 30


class QueryTerm(NamedTuple):
    """A term of the query, which matches a word that starts with any of its `spellings`."""

    spellings: list[str]
    match_count: int


def search_podcasts(connection: Connection, query: str) -> list[SearchResult]:
    """Return exact titles, then prefix matches by popularity, then matches with a typo."""
    query_key = build_key(query)
    if not query_key:
        return []
    configure_planner(connection)
    exact_results = select_by_title_keys(connection, [query_key], MAX_EXACT_RESULTS)
    terms = _load_terms(connection, query)
    results = _merge_results(exact_results, _find_matches(connection, terms, [query_key]))
    if exact_results or len(results) >= MIN_RESULTS_WITHOUT_CORRECTION:
        return results
    return _merge_results(results, _find_corrected_matches(connection, terms, query_key))


def _load_terms(connection: Connection, query: str) -> list[QueryTerm]:
    """Return the terms of `query`, rarest first."""
    tokens = tokenize_query(query)
    match_counts = select_match_counts(connection, tokens)
    terms = [QueryTerm([token], match_counts.get(token, 0)) for token in tokens]
    return sorted(terms, key=lambda term: term.match_count)


def _find_matches(
    connection: Connection, terms: list[QueryTerm], query_keys: list[str]
) -> list[SearchResult]:
    """Return the most popular podcasts that match every term or have a key as their category."""
    text_query = TextQuery(
        indexed=_format_tsquery(_choose_indexed_terms(terms), query_keys),
        complete=_format_tsquery(terms, query_keys),
    )
    results: list[SearchResult] = []
    for tier_condition in RANK_TIERS:
        results += select_in_tier(connection, tier_condition, text_query, MAX_RESULTS)
        if len(results) >= MAX_RESULTS:
            break
    return results


def _choose_indexed_terms(terms: list[QueryTerm]) -> list[QueryTerm]:
    """Omit the terms that are cheaper to check on the rarest term's rows than in the index.

    GIN reads every entry of a prefix, however few rows the other terms leave.
    """
    rarest_terms = sorted(terms, key=lambda term: term.match_count)[:MAX_INDEXED_TERMS]
    max_match_count = rarest_terms[0].match_count * ROW_TO_INDEX_ENTRY_COST_RATIO
    return [term for term in rarest_terms if term.match_count <= max_match_count]


def _format_tsquery(terms: list[QueryTerm], category_keys: list[str]) -> str:
    term_queries = [" | ".join(f"'{spelling}':*" for spelling in term.spellings) for term in terms]
    all_terms_query = " & ".join(f"({term_query})" for term_query in term_queries)
    category_queries = [f"'{build_category_term(key)}'" for key in category_keys]
    return " | ".join([all_terms_query, *category_queries])


def _find_corrected_matches(
    connection: Connection, terms: list[QueryTerm], query_key: str
) -> list[SearchResult]:
    """Search again with alternative spellings of the rarest terms, the likeliest typos."""
    suspect_terms = [term for term in terms if is_correctable(term.spellings[0])]
    corrected_terms = list(terms)
    corrected_keys = []
    for term in suspect_terms[:MAX_CORRECTED_TERMS]:
        corrected_term = _add_corrections(connection, term)
        corrected_terms[terms.index(term)] = corrected_term
        typed_spelling, *corrections = corrected_term.spellings
        corrected_keys += [query_key.replace(typed_spelling, word, 1) for word in corrections]
    if not corrected_keys:
        return []
    exact_results = select_by_title_keys(connection, corrected_keys, MAX_EXACT_RESULTS)
    return exact_results + _find_matches(connection, corrected_terms, corrected_keys)


def _add_corrections(connection: Connection, term: QueryTerm) -> QueryTerm:
    match_counts = select_match_counts(connection, generate_edits(term.spellings[0]))
    by_frequency = sorted(match_counts, key=lambda spelling: (-match_counts[spelling], spelling))
    corrections = by_frequency[:MAX_CORRECTIONS_PER_TERM]
    return QueryTerm(
        spellings=term.spellings + corrections,
        match_count=term.match_count + sum(match_counts[spelling] for spelling in corrections),
    )


def _merge_results(first: list[SearchResult], second: list[SearchResult]) -> list[SearchResult]:
    return list(dict.fromkeys(first + second))[:MAX_RESULTS]
