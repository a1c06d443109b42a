from milepost.podcast_directory.text_query import (
    QueryTerm,
    build_long_tail_query,
    build_popular_query,
)

COMMON_TERMS = [QueryTerm("my", 50_000), QueryTerm("life", 90_000), QueryTerm("ra", 200_000)]


def test_common_term_beside_a_rare_term_is_not_looked_up_in_the_index():
    query = build_popular_query([QueryTerm("the", 900_000), QueryTerm("zebra", 40)], ["thezebra"])

    assert query.indexed == "('zebra':*) | ('#thezebra')"


def test_common_terms_are_prefixes_for_popular_shows():
    query = build_popular_query(COMMON_TERMS, ["mylifera"])

    assert query.complete == "('my':*) & ('life':*) & ('ra':*) | ('#mylifera')"


def test_only_the_last_of_three_common_terms_is_a_prefix_for_the_long_tail():
    query = build_long_tail_query(COMMON_TERMS, ["mylifera"])

    assert query.complete == "('my') & ('life') & ('ra':*) | ('#mylifera')"


def test_correction_is_a_whole_word_for_the_long_tail():
    query = build_long_tail_query([QueryTerm("zebar", 40, ("zebra",))], ["zebra"])

    assert query.complete == "('zebar':* | 'zebra') | ('#zebra')"
