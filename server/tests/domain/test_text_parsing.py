import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kirkit.domain.phones import normalize_phone
from kirkit.domain.search import build_search_text, fold_text, get_search_terms
from tests.support.cases import load_cases

TURKISH_WORDS = st.text("abcçdefgğhıijklmnoöprsştuüvyzâ", min_size=1)


@pytest.mark.parametrize("case", load_cases("phone_numbers"), ids=str)
def test_phone_number_matches_the_shared_case(case):
    assert normalize_phone(case["input"]) == case["expected"]


def test_phone_number_copied_with_direction_marks_is_accepted():
    assert normalize_phone("\u202a+90\u00a0532\u2011000\u201100\u201101\u202c") == "+905320000001"


@given(st.from_regex(r"532[0-9]{7}", fullmatch=True), st.sampled_from(["", "0", "90", "+90", "0090"]))
def test_every_prefix_gives_the_same_phone_number(digits, prefix):
    assert normalize_phone(f"{prefix} {digits[:3]} {digits[3:]}") == f"+90{digits}"


@given(st.text())
def test_any_text_gives_a_number_or_none(text):
    assert (normalize_phone(text) or "+").startswith("+")


@given(TURKISH_WORDS)
def test_folding_ignores_turkish_case_and_unicode_form(word):
    upper_case = unicodedata.normalize("NFD", word.replace("i", "İ").upper())

    assert fold_text(upper_case) == fold_text(word)


@given(st.lists(TURKISH_WORDS, min_size=1, max_size=4))
def test_name_is_found_with_its_words_reversed(words):
    search_text = build_search_text(" ".join(words), "+905321234567")

    assert all(term in search_text for term in get_search_terms(" ".join(reversed(words))))
