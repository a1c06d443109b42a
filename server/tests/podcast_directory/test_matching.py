import pytest

from milepost.podcast_directory import text_query


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Hardcore History", "hist"),
        ("Hardcore History", "HARD hist"),
        ("Hardcore History", "history hardcore"),
        ("Café da Manhã", "cafe manha"),
        ("Cafe da Manha", "café manhã"),
        ("Die Straße der Zeit", "strasse"),
        ("Søndag i Łódź", "sondag lodz"),
        ("İstanbul Günlükleri", "istanbul"),
        ("Что случилось", "СЛУЧ"),
        ("You\u2019re Wrong About", "you're wrong"),
        ("You're Wrong About", "youre wrong"),
        ("L'Heure du Monde", "heure monde"),
        ("99% Invisible", "99"),
        ("Radiolab", "radio lab"),
        ("Money™ Talk Show", "talk money show"),
        ("\uff26\uff2d Tokyo", "fm"),
    ],
)
def test_variant_spelling_or_prefix_finds_title(import_records, search_titles, title, query):
    import_records("Unrelated", title)

    assert search_titles(query) == [title]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("歴史を面白く学ぶコテンラジオ", "コテン"),
        ("歴史を面白く学ぶコテンラジオ", "面白く学ぶ"),
        ("忽左忽右", "左"),
        ("忽左忽右", "右"),
        ("故事FM", "fm"),
        ("故事FM", "事f"),
        ("김현정의 뉴스쇼", "스쇼"),
        ("เล่าเรื่องประวัติศาสตร์", "ประวัติ"),
        ("हिंदी कहानियाँ", "कहानि"),
        ("تَارِيخ الأندلس", "تاريخ الاندلس"),
    ],
)
def test_part_of_non_latin_title_finds_title(import_records, search_titles, title, query):
    import_records("Unrelated", title)

    assert search_titles(query) == [title]


@pytest.mark.parametrize(("title", "query"), [("काम", "कम"), ("ガス", "カス"), ("ป่า", "ป้า")])
def test_different_vowel_or_tone_mark_does_not_match(import_records, search_titles, title, query):
    import_records(title)

    assert search_titles(query) == []


@pytest.mark.parametrize(
    "query", ["histroy", "hstory", "hisstory", "jistory", "histro", "hardcore histiry", "hrad hist"]
)
def test_query_with_one_typo_finds_title(import_records, search_titles, query):
    import_records("Unrelated", "Hardcore History")

    assert search_titles(query) == ["Hardcore History"]


@pytest.mark.parametrize(("title", "query"), [("Закат империи", "импирии"), ("कहानी", "कहनी")])
def test_non_latin_query_with_one_typo_finds_title(import_records, search_titles, title, query):
    import_records(title)

    assert search_titles(query) == [title]


def test_typo_that_spells_another_indexed_word_finds_title(import_records, search_titles):
    import_records("Plant Care", "Planet Money")

    assert search_titles("plant money") == ["Planet Money"]


def test_common_word_beside_an_unknown_word_is_not_corrected(
    import_records, search_titles, monkeypatch
):
    monkeypatch.setattr(text_query, "COMMON_TERM_MATCH_COUNT", 2)
    import_records("Planet Money", "Planet Earth", "Planer Money")

    assert search_titles("planet mxney") == ["Planet Money"]


def test_word_with_two_typos_finds_nothing(import_records, search_titles):
    import_records("Hardcore History")

    assert search_titles("jistroy") == []


def test_query_with_an_unmatched_word_finds_nothing(import_records, search_titles):
    import_records("Hardcore History", "Gardening")

    assert search_titles("hardcore gardening") == []


def test_common_word_beside_a_rare_word_must_also_match(import_records, search_titles):
    import_records(*(f"Show {number}" for number in range(100)), "Zebra Facts", "Zebra Fan Show")

    assert search_titles("zebra show") == ["Zebra Fan Show"]


def test_author_name_finds_title(import_records, search_titles):
    import_records("Unrelated", {"title": "Revolutions", "author": "Mike Duncan"})

    assert search_titles("mike dunc") == ["Revolutions"]


def test_category_name_finds_title(import_records, search_titles):
    import_records("Unrelated", {"title": "Serial", "categories": ["True Crime"]})

    assert search_titles("true crime") == ["Serial"]


def test_prefix_of_category_name_finds_nothing(import_records, search_titles):
    import_records({"title": "Serial", "categories": ["True Crime"]})

    assert search_titles("tr") == []
