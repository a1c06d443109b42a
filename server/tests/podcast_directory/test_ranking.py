def test_matches_are_in_popularity_order(import_records, search_titles):
    import_records("World History", "History Hour", "Art History")

    assert search_titles("history") == ["World History", "History Hour", "Art History"]


def test_exact_title_precedes_more_popular_matches(import_records, search_titles):
    import_records(*(f"Serial {number}" for number in range(30)), "Serial!")

    assert search_titles("serial")[:2] == ["Serial!", "Serial 0"]


def test_exact_title_with_a_typo_precedes_more_popular_matches(import_records, search_titles):
    import_records("Serial Killers", "Serial")

    assert search_titles("seriel") == ["Serial", "Serial Killers"]


def test_only_three_exact_titles_precede_a_more_popular_match(import_records, search_titles):
    import_records("World History", *["History"] * 30)

    assert search_titles("history").index("World History") == 3


def test_match_as_typed_precedes_more_popular_correction(import_records, search_titles):
    import_records("Planet Money", "Plant Care")

    assert search_titles("plant") == ["Plant Care", "Planet Money"]


def test_thirty_matches_give_twenty_results(import_records, search_titles):
    import_records(*(f"News {number}" for number in range(30)))

    assert search_titles("news") == [f"News {number}" for number in range(20)]


def test_matches_on_both_sides_of_a_tier_boundary_are_returned(import_records, search_titles):
    import_records(*["Unrelated"] * 4999, "Zebra One", "Zebra Two")

    assert search_titles("zebra") == ["Zebra One", "Zebra Two"]


def test_matches_on_many_table_pages_give_the_twenty_most_popular(import_records, search_titles):
    titles = [f"News {number} {'x' * (number * 37 % 400)}".strip() for number in range(500)]
    import_records(*titles)

    assert search_titles("news") == titles[:20]
